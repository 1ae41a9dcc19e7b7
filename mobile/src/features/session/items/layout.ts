import { lineCount, lineHeightOf, textWidth, type Appearance } from '@/components/appearance'
import { pictureBox } from '@/components/Picture'
import type { Item } from '@lapis/curriculum'
import { borders, sizes, spacing, type TextSize } from '@lapis/theme'

const TILE_GAP = spacing[2]
/** What a tile's borders and padding take from its width. */
export const TILE_INSET = 18
const TILE_EDGES = borders.side + borders.edge
const LEAST_GAP = spacing[0.5]

/** Letters, syllables and marks are what the child must look at closely, so they are drawn larger. */
export function tileTextSize({ options }: Item): TextSize {
  const longest = Math.max(...options.map((text) => text.length))
  if (longest <= 2) return 'display'
  return longest <= 5 && options.length <= 4 ? 'title' : 'answer'
}

/** The width that a text's small picture takes beside it. */
export function pictureWidth(look: Appearance, { pictures }: Item, text: string): number {
  const picture = pictures?.[text]
  return picture ? Math.ceil(pictureBox(picture, sizes.picture.small * look.zoom).width) + spacing[1] + 1 : 0
}

/** How wide a tile must be for any of these texts on one line. */
export function tileWidth(look: Appearance, item: Item, texts: string[], size: TextSize): number {
  const widths = texts.map((text) => textWidth(look, text, size) + pictureWidth(look, item, text))
  return Math.max(sizes.target, Math.max(...widths) + TILE_INSET)
}

/** How high a tile is whose text has this much width. */
export function tileHeight(
  look: Appearance,
  text: string,
  size: TextSize,
  room: number,
  heavy = false,
): number {
  return Math.max(
    sizes.target,
    lineCount(look, text, size, heavy, room) * lineHeightOf(look, size) + TILE_EDGES,
  )
}

export function columnWidth(look: Appearance, columns: number): number {
  return Math.floor((look.width - TILE_GAP * (columns - 1)) / columns)
}

/** How many rows tiles of these widths take when they wrap. */
export function rowCount(look: Appearance, widths: number[], gap: number = TILE_GAP): number {
  let [rows, left] = [0, 0]
  for (const width of widths) {
    if (width > left) [rows, left] = [rows + 1, look.width]
    left -= width + gap
  }
  return rows
}

/** Spreads rows that need these heights over the room: first the gaps grow to their usual size, then the rows. */
export function spreadRows(
  needs: number[],
  room: number,
  tallest: number,
): { rowGap: number; minHeight: number } {
  const spare = room - needs.reduce((sum, need) => sum + need, 0)
  // A row that doesn't fit will scroll, and then there is no point in squeezing it.
  const overflows = spare < LEAST_GAP * (needs.length - 1)
  const rowGap = overflows
    ? TILE_GAP
    : Math.max(LEAST_GAP, Math.min(TILE_GAP, Math.floor(spare / (needs.length + 1))))
  const even = Math.floor((room - rowGap * (needs.length + 1)) / needs.length)
  return {
    rowGap,
    minHeight: even >= Math.max(...needs) ? Math.max(sizes.target, Math.min(tallest, even)) : sizes.target,
  }
}
