import { pictureSvg } from '@/content/chunks'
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

interface Props {
  picture: string
  /** Its height. */
  size: number
  /** Several of a thing are drawn smaller where they would be wider than this. */
  widest?: number
}

export const Picture = memo(function Picture({ picture, size, widest = Infinity }: Props): ReactNode {
  const { name, count } = parsePicture(picture)
  const { each, width } = pictureBox(picture, Math.min(size, widest / pictureBox(picture, 1).width))
  const svg = pictureSvg(name)
  return (
    <View
      pointerEvents="none"
      className="flex-row flex-wrap content-center justify-center"
      style={{ width: Math.ceil(width) + 1, height: size }}
    >
      {svg && Array.from({ length: count }, (_, copy) => <Drawing key={copy} svg={svg} size={each} />)}
    </View>
  )
})
