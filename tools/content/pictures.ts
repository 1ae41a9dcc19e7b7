import { icons } from '@iconify-json/fluent-emoji-flat'
import { parsePicture } from '@lapis/curriculum'

export function pictureSvg(name: string): string {
  const icon = icons.icons[icons.aliases?.[name]?.parent ?? name]
  if (!icon) throw new Error(`There is no picture named "${name}"`)
  const box = `0 0 ${icon.width ?? icons.width} ${icon.height ?? icons.height}`
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${box}">${icon.body}</svg>`
}

/** Name → SVG for each of these pictures. */
export function pictureSvgs(pictures: string[]): Record<string, string> {
  return Object.fromEntries(pictures.map(parsePicture).map(({ name }) => [name, pictureSvg(name)]))
}
