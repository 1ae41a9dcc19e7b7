import type { Appearance } from '@/components/appearance'
import { frame } from '@lapis/theme'

export type Zones = Record<keyof typeof frame, number>

/** The frame's heights. They depend on the screen and the settings, never on the item, so nothing moves. */
export function zonesFor({ height, zoom, font, textScale, systemScale }: Appearance): Zones {
  const spare = Math.max(0, height - Object.values(frame).reduce((sum, part) => sum + part * zoom, 0))
  const largeText = font === 'dyslexic' || textScale * systemScale > zoom
  const shares = largeText
    ? { instruction: 0.6, content: 0.2, answers: 0.2 }
    : { instruction: 0.25, content: 0.3, answers: 0.45 }
  const grown = (zone: keyof typeof shares): number => Math.floor(frame[zone] * zoom + spare * shares[zone])
  return {
    top: frame.top * zoom,
    instruction: grown('instruction'),
    content: grown('content'),
    answers: grown('answers'),
    button: frame.button * zoom,
  }
}
