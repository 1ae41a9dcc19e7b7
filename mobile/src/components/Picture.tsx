import { pictureSvg } from '@/content/packs'
import { parsePicture } from '@lapis/curriculum'
import { memo, type ReactNode } from 'react'
import { Drawing } from './Drawing'
import { View } from './primitives'

/** Several of a thing stand in one row up to three, and in two rows beyond. */
export function pictureBox(picture: string, size: number): { each: number; width: number } {
  const { count } = parsePicture(picture)
  const each = count === 1 ? size : size * (count <= 3 ? 0.62 : 0.5)
  return { each, width: each * (count <= 3 ? count : Math.ceil(count / 2)) }
}

export const Picture = memo(function Picture({
  picture,
  size,
}: {
  picture: string
  size: number
}): ReactNode {
  const { name, count } = parsePicture(picture)
  const { each, width } = pictureBox(picture, size)
  const svg = pictureSvg(name)
  return (
    <View
      className="flex-row flex-wrap content-center justify-center"
      style={{ width: Math.ceil(width) + 1, height: size }}
    >
      {svg && Array.from({ length: count }, (_, copy) => <Drawing key={copy} svg={svg} size={each} />)}
    </View>
  )
})
