import { toContours } from './contours'
import { isPart, SIZE, type Part, type Piece, type Shape } from './drawing'
import { EASE, FRAME_RATE, MOVE_END, moveTrack, SPEECH_END, SPEECH_START, track } from './timing'

const ROUND = 2

type Json = Record<string, unknown>
type Key = [frame: number, value: number]

const fixed = (value: unknown): Json => ({ a: 0, k: value })

/** Spreads a track's values evenly between two frames. */
const spread = (values: number[], first: number, last: number): Key[] =>
  values.map((value, index) => [Math.round(first + ((last - first) * index) / (values.length - 1)), value])

const moveKeys = (rest: number, offsets?: number[]): Key[] => spread(moveTrack(rest, offsets), 0, MOVE_END)

function property(rest: number, keys: Key[], toValue: (value: number) => number | number[]): Json {
  if (keys.length === 0) return fixed(toValue(rest))
  return { a: 1, k: keys.map(([t, value]) => ({ t, s: [toValue(value)].flat(), ...EASE })) }
}

function transform(part: Omit<Part, 'pieces'>): Json {
  const { pivot, turn = 0, shift: [dx, dy] = [0, 0], height = 100, move = {}, speech } = part
  const heights = [
    ...moveKeys(height, move.height),
    ...spread(track(height, speech), SPEECH_START, SPEECH_END),
  ]
  return {
    a: fixed(pivot),
    p: property(0, moveKeys(0, move.rise), (rise) => [pivot[0] + dx, pivot[1] + dy - rise]),
    s: property(height, heights, (value) => [100, value]),
    r: property(turn, moveKeys(turn, move.turn), (value) => value),
    o: fixed(100),
  }
}

const AT_REST = transform({ pivot: [0, 0] })

function solid(colour: string): Json {
  // Rounded up, because players round each channel down.
  const channel = (at: number): number => Math.ceil(parseInt(colour.slice(at, at + 2), 16) / 0.255) / 1000
  return { c: fixed([channel(1), channel(3), channel(5), 1]), o: fixed(100) }
}

const paints = ({ fill, stroke }: Shape): Json[] => [
  ...(stroke ? [{ ty: 'st', ...solid(stroke.colour), w: fixed(stroke.width), lc: ROUND, lj: ROUND }] : []),
  ...(fill ? [{ ty: 'fl', ...solid(fill), r: 1 }] : []),
]

const geometry = ({ outline }: Shape): Json[] =>
  'path' in outline
    ? toContours(outline.path).map((contour) => ({ ty: 'sh', ks: fixed(contour) }))
    : [{ ty: 'el', d: 1, p: fixed(outline.centre), s: fixed(outline.radii.map((radius) => radius * 2)) }]

/** Lottie lists a group's content from front to back. */
const group = (piece: Piece): Json => ({
  ty: 'gr',
  it: isPart(piece)
    ? [...piece.pieces.map(group).reverse(), { ty: 'tr', ...transform(piece) }]
    : [...geometry(piece), ...paints(piece), { ty: 'tr', ...AT_REST }],
})

/** The drawing as one shape layer: its move, then its speech loop. */
export const toLottie = (name: string, drawing: Part): Json => ({
  v: '5.7.0',
  nm: name,
  fr: FRAME_RATE,
  ip: 0,
  op: SPEECH_END,
  w: SIZE,
  h: SIZE,
  ddd: 0,
  assets: [],
  layers: [
    {
      ty: 4,
      nm: name,
      ind: 1,
      ddd: 0,
      sr: 1,
      st: 0,
      ip: 0,
      op: SPEECH_END + 1,
      ks: { ...AT_REST, a: fixed([0, 0, 0]), p: fixed([0, 0, 0]), s: fixed([100, 100, 100]) },
      shapes: [group(drawing)],
    },
  ],
})
