import type { Direction } from '@/services/access'
import type { Settings } from '@lapis/rules'
import { fonts, textSizes, type TextSize } from '@lapis/theme'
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

/** A generous estimate, for choosing a layout before anything is drawn. Layouts still wrap when it falls short. */
export function textWidth(look: Appearance, text: string, size: TextSize): number {
  const { capital, small } = fonts[look.font]
  const ems = [...text].reduce(
    (sum, letter) => sum + (letter > '\u2e7f' ? 1 : letter === letter.toLowerCase() ? small : capital),
    0,
  )
  return ems * fontSizeOf(look, size)
}

/** Whether text is so large for the screen that things which share a row should stack. */
export function isCramped(look: Appearance): boolean {
  return textWidth(look, 'CONSONANTE', 'label') > look.width / 2 - 16
}
