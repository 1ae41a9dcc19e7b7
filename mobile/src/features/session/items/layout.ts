import { textWidth, type Appearance } from '@/components/appearance'
import { pictureBox } from '@/components/Picture'
import type { Item } from '@lapis/curriculum'
import { sizes, spacing, type TextSize } from '@lapis/theme'

export const TILE_GAP = spacing[2]
/** A tile's borders and padding. */
export const TILE_INSET = 22

export function widest(look: Appearance, texts: string[], size: TextSize): number {
  return Math.max(...texts.map((text) => textWidth(look, text, size)))
}

/** Letters, syllables and marks are what the child must look at closely, so they are drawn larger. */
export function tileTextSize({ options }: Item): TextSize {
  const longest = Math.max(...options.map((text) => text.length))
  if (longest <= 2) return 'display'
  return longest <= 5 && options.length <= 4 ? 'title' : 'answer'
}

/** How wide a tile must be for any of these texts, with its small picture beside it. */
export function tileWidth(
  look: Appearance,
  { pictures }: Item,
  texts: string[],
  size: TextSize,
  heavy = false,
): number {
  const pictureWidth = (text: string): number =>
    pictures?.[text] ? pictureBox(pictures[text], sizes.picture.small * look.zoom).width + spacing[1] : 0
  return (
    Math.max(...texts.map((text) => textWidth(look, text, size, heavy) + pictureWidth(text))) + TILE_INSET
  )
}

export function columnWidth(look: Appearance, columns: number): number {
  return Math.floor((look.width - TILE_GAP * (columns - 1)) / columns)
}
