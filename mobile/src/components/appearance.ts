import letterWidths from '@/generated/letter-widths.json'
import type { Direction } from '@/services/access'
import type { Settings } from '@lapis/rules'
import { textSizes, type TextSize } from '@lapis/theme'
import { createContext, useContext } from 'react'

export interface Appearance {
  font: Settings['font']
  /** The Text size setting, and a little more on a tablet. */
  textScale: number
  /** The system's own text size, which phones apply on top. */
  systemScale: number
  /** How much larger than on a phone pictures and text are drawn. */
  zoom: number
  language: string
  direction: Direction
  /** The width of the centred column, inside its margins. */
  width: number
  /** The height between the status bar and the home bar. */
  height: number
}

export const AppearanceContext = createContext<Appearance | null>(null)

export function useAppearance(): Appearance {
  return useContext(AppearanceContext)!
}

export function fontSizeOf({ textScale, systemScale }: Appearance, size: TextSize): number {
  return textSizes[size] * textScale * systemScale
}

/** The width of a line of text, for choosing a layout before anything is drawn. Layouts still wrap if it falls short. */
export function textWidth(look: Appearance, text: string, size: TextSize, heavy = false): number {
  const widths: Record<string, number> = letterWidths[look.font][heavy ? 'heavy' : 'regular']
  let ems = 0
  for (const letter of text) ems += widths[letter] ?? (letter > '\u2e7f' ? 1 : widths.n!)
  return Math.ceil(ems * fontSizeOf(look, size))
}

/** How many lines a text takes when it wraps at this width. */
export function lineCount(
  look: Appearance,
  text: string,
  size: TextSize,
  heavy: boolean,
  width: number,
): number {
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
