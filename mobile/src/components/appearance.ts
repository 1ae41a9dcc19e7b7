import letterWidths from '@/generated/letter-widths.json'
import type { Direction } from '@/services/accessibility'
import type { Settings } from '@lapis/rules'
import { LINE_HEIGHT, textSizes, type TextSize } from '@lapis/theme'
import { createContext, useContext } from 'react'

export interface Appearance {
  font: Settings['font']
  /** The Text size setting times the system's own, and a little more on a tablet. */
  textScale: number
  /** How much larger than on a phone pictures and text are drawn. */
  zoom: number
  language: string
  direction: Direction
  /** The width of the centred column, inside its margins. */
  width: number
  /** The width between the screen's safe edges. */
  screenWidth: number
  /** The height between the status bar and the home bar. */
  height: number
}

export const AppearanceContext = createContext<Appearance | null>(null)

export function useAppearance(): Appearance {
  return useContext(AppearanceContext)!
}

export function fontSizeOf({ textScale }: Appearance, size: TextSize): number {
  return textSizes[size] * textScale
}

export function lineHeightOf(look: Appearance, size: TextSize): number {
  return fontSizeOf(look, size) * LINE_HEIGHT
}

export function isDefaultText({ font, textScale, zoom }: Appearance): boolean {
  return font === 'standard' && textScale <= zoom
}

/** The width of a line of text, for choosing a layout before anything is drawn. Layouts still wrap if it falls short. */
export function textWidth(look: Appearance, text: string, size: TextSize, heavy = false): number {
  const widths: Record<string, number> = letterWidths[look.font][heavy ? 'heavy' : 'regular']
  let ems = 0
  for (const letter of text) ems += widths[letter] ?? (letter > '\u2e7f' ? 1 : widths.n!)
  return Math.ceil(ems * fontSizeOf(look, size))
}

export function widest(look: Appearance, texts: string[], size: TextSize, heavy = false): number {
  return Math.max(...texts.map((text) => textWidth(look, text, size, heavy)))
}

/** How many lines a text takes when it wraps at this width. */
export function lineCount(
  look: Appearance,
  text: string,
  size: TextSize,
  heavy: boolean,
  width: number,
): number {
  if (text.includes('\n'))
    return text.split('\n').reduce((sum, line) => sum + lineCount(look, line, size, heavy, width), 0)
  if (textWidth(look, text, size, heavy) <= width) return 1
  const space = textWidth(look, ' ', size, heavy)
  let lines = 0
  let left = 0
  for (const word of text.split(' ')) {
    const needed = textWidth(look, word, size, heavy)
    if (needed > left) {
      lines += Math.ceil(needed / width)
      left = Math.ceil(needed / width) * width
    }
    left -= needed + space
  }
  return lines
}

/** Whether text is so large for the screen that things which share a row should stack. */
export function isCramped(look: Appearance): boolean {
  return textWidth(look, 'CONSONANTE', 'label', true) > look.width / 2 - 8
}
