import svgpath from 'svgpath'
import { isPart, SIZE, type Part, type Piece, type Shape } from './drawing'

export function shapeMarkup({ outline, fill, stroke }: Shape): string {
  const paint = [
    fill && `fill="${fill}"`,
    stroke && `stroke="${stroke.colour}" stroke-width="${stroke.width}"`,
  ]
    .filter(Boolean)
    .join(' ')
  if ('path' in outline) return `<path d="${svgpath(outline.path).rel().toString()}" ${paint}/>`
  const [cx, cy] = outline.centre
  const [rx, ry] = outline.radii
  return `<ellipse cx="${cx}" cy="${cy}" rx="${rx}" ry="${ry}" ${paint}/>`
}

function partMarkup({ pivot: [x, y], pieces, turn, shift: [dx, dy] = [0, 0], height = 100 }: Part): string {
  if (height === 0) return ''
  const transform = [
    (dx || dy) && `translate(${dx} ${dy})`,
    turn && `rotate(${turn} ${x} ${y})`,
    height !== 100 && `matrix(1 0 0 ${height / 100} 0 ${(y * (100 - height)) / 100})`,
  ].filter(Boolean)
  const content = pieces.map(markup).join('')
  return transform.length > 0 ? `<g transform="${transform.join(' ')}">${content}</g>` : content
}

const markup = (piece: Piece): string => (isPart(piece) ? partMarkup(piece) : shapeMarkup(piece))

/** An SVG document with no size of its own. */
export const svgDocument = (content: string, viewBox: string = `0 0 ${SIZE} ${SIZE}`): string =>
  `<svg viewBox="${viewBox}" xmlns="http://www.w3.org/2000/svg"><g fill="none" stroke-linecap="round" stroke-linejoin="round">${content}</g></svg>`

/** The drawing at rest. */
export const toSvg = (drawing: Part, viewBox?: string): string => svgDocument(markup(drawing), viewBox)
