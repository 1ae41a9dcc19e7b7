import { isDefaultText, lineHeightOf, textWidth, type Appearance } from '@/components/appearance'
import { frame, sizes, spacing } from '@lapis/theme'

type Heights = Record<keyof typeof frame, number>

/** The session frame's measures. They depend on the screen and the settings, never on the item, so nothing moves. */
export interface Layout extends Heights {
  /** Lapis and the question stand beside the answers. */
  sideways: boolean
  /** The width of a zone. */
  width: number
  lapis: number
  /** He has given up his place beside the bubble to large text, and sits in the top bar. */
  lapisInBar: boolean
}

/** What the bubble's borders and padding take from the width of its words. */
export const BUBBLE_INSET = 18
/** A zone's scrolling area is this much wider on each side, for the marks on its tiles' corners. */
export const OVERHANG = spacing[1.5]

/** A bubble too narrow for this on one line has too little room for a hint. */
const SAMPLE_LINE = 'Guarda la prima lettera del nome'
/** The longest that Lapis says at once, a hint with a clue, in sample lines. */
const LONGEST_SPEECH = 6.2
/** Two zones need at least this much width to stand side by side. */
const SIDEWAYS_WIDTH = 600
const TALLEST = { upright: 900, sideways: 520 }

function heightsUpright(look: Appearance, height: number): Heights {
  const least = Object.values(frame).reduce((sum, part) => sum + part * look.zoom, 0)
  const roomy = Math.min(1, Math.max(0, height - least) / 80)
  const top = Math.round((frame.top + 8 * roomy) * look.zoom)
  const button = Math.round((frame.button + 17 * roomy) * look.zoom)
  const rest = height - top - button
  const spare = rest - (frame.instruction + frame.content + frame.answers) * look.zoom
  const grown = (zone: keyof Heights, share: number): number =>
    Math.floor(frame[zone] * look.zoom + spare * share)
  const [instruction, content] = isDefaultText(look)
    ? [grown('instruction', 0.2), grown('content', 0.25)]
    : [Math.floor(rest * 0.35), Math.floor(rest * 0.27)]
  return { top, button, instruction, content, answers: rest - instruction - content }
}

function heightsSideways({ zoom }: Appearance, height: number): Heights {
  const [top, button] = [Math.round(52 * zoom), Math.round(60 * zoom)]
  const instruction = Math.floor((height - top) * 0.56)
  return {
    top,
    button,
    instruction,
    content: height - top - instruction - spacing[1],
    answers: height - button - spacing[1],
  }
}

export function frameLayout(look: Appearance): Layout {
  const { screenWidth, zoom } = look
  const sideways = screenWidth > look.height && screenWidth >= SIDEWAYS_WIDTH
  const height = Math.min(look.height, TALLEST[sideways ? 'sideways' : 'upright'] * zoom)
  const tight = height < 700 || !isDefaultText(look)
  const columns = sideways ? 2 : 1
  const width = Math.min(sizes.column, Math.floor(screenWidth / columns) - 2 * spacing[tight ? 2 : 4])
  const heights = sideways ? heightsSideways(look, height) : heightsUpright(look, height)
  const line = textWidth(look, SAMPLE_LINE, 'body')
  const lines = Math.floor((heights.instruction - spacing[2]) / lineHeightOf(look, 'body'))
  // He is as large as he can be while the longest hint still fits beside him.
  const left =
    width - spacing[1] - BUBBLE_INSET - Math.max(line * 0.9, (line * LONGEST_SPEECH) / Math.max(1, lines))
  const lapisInBar = !isDefaultText(look) && left < sizes.guide.tiny
  const lapis = lapisInBar
    ? sizes.target * zoom
    : Math.min(sizes.guide.small * zoom, Math.max(sizes.guide.tiny, left))
  return { ...heights, sideways, width, lapis: Math.floor(lapis), lapisInBar }
}
