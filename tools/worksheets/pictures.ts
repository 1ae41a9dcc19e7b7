import { parsePicture, type Sign } from '@lapis/curriculum'
import { signs } from '@lapis/theme'
import stills from '../../mobile/assets/guide/stills.json'
import { pictureSvg } from '../content/pictures'
import { CENTRE, column, drawing, row, space, type Block } from './blocks'

/** The pictures are flat colour, and yellow or white would vanish from a photocopy without a line around them. */
function outlined(svg: string): string {
  return svg.replace(
    /(?<=^<svg[^>]*>)(.*)(?=<\/svg>$)/s,
    '<g stroke="#222" stroke-width=".3" stroke-linejoin="round">$1</g>',
  )
}

export const lapis = (size: number): Block => drawing(stills.explaining, size)

export function signShape(sign: Sign, size: number): Block {
  const { path, color } = signs[sign]
  const shape = `<path d="${path}" fill="${color}"/>`
  return drawing(outlined(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">${shape}</svg>`), size)
}

/** Several of a thing stand in one row up to three, and in two rows beyond. */
export function picture(named: string | undefined, size: number): Block {
  if (!named) return space(0)
  const { name, count } = parsePicture(named)
  const one = drawing(outlined(pictureSvg(name)), count === 1 ? size : size * 0.62)
  const rows = count <= 3 ? [count] : [Math.ceil(count / 2), Math.floor(count / 2)]
  return column(
    rows.map((length) => row(Array<Block>(length).fill(one), 1)),
    1,
    CENTRE,
  )
}
