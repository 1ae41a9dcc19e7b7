// A puppet is an SVG drawing whose groups list their own transforms, in `data-move` and `data-talk`.
import { isPart, type Part, type Piece } from './drawing'
import { shapeMarkup, svgDocument } from './svg'
import { EASE, FRAME_RATE, MOVE_END, moveTrack, SPEECH_END, SPEECH_START, track } from './timing'

/** One way in which a part is held and moved. Each has its own group, since their tracks differ in length. */
interface Joint {
  rest: number
  /** The value that changes nothing. */
  neutral: number
  css: (value: number) => string
  tracks: { move: number[]; talk?: number[] }
}

/** From the innermost group outwards. */
function jointsOf({ turn = 0, shift: [dx, dy] = [0, 0], height = 100, move = {}, speech }: Part): Joint[] {
  return [
    {
      rest: height,
      neutral: 100,
      css: (value) => `scaleY(${value / 100})`,
      tracks: { move: moveTrack(height, move.height), talk: track(height, speech) },
    },
    {
      rest: turn,
      neutral: 0,
      css: (value) => `rotate(${value}deg)`,
      tracks: { move: moveTrack(turn, move.turn) },
    },
    {
      rest: -dy,
      neutral: 0,
      css: (value) => `translateY(${-value}px)`,
      tracks: { move: moveTrack(-dy, move.rise) },
    },
    { rest: dx, neutral: 0, css: (value) => `translateX(${value}px)`, tracks: { move: [] } },
  ]
}

function markup(piece: Piece): string {
  if (!isPart(piece)) return shapeMarkup(piece)
  const [x, y] = piece.pivot
  return jointsOf(piece).reduce((content, { rest, neutral, css, tracks }) => {
    const data = Object.entries(tracks)
      .filter(([, values]) => values.length > 0)
      .map(([act, values]) => ` data-${act}="${values.map(css).join(';')}"`)
    if (rest === neutral && data.length === 0) return content
    return `<g style="transform-origin:${x}px ${y}px;transform:${css(rest)}"${data.join('')}>${content}</g>`
  }, piece.pieces.map(markup).join(''))
}

export const toPuppet = (drawing: Part): string => svgDocument(markup(drawing))

const over = (frames: number): { duration: number; easing: string } => ({
  duration: Math.round((frames * 1000) / FRAME_RATE),
  easing: `cubic-bezier(${EASE.o.x},${EASE.o.y},${EASE.i.x},${EASE.i.y})`,
})

export const puppetTiming = { move: over(MOVE_END), talk: over(SPEECH_END - SPEECH_START) }
