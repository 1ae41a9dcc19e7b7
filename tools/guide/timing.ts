export const FRAME_RATE = 30
/** Players stop a frame short of a segment's end, so the move settles before speech starts. */
export const MOVE_END = 34
export const SPEECH_START = 36
export const SPEECH_END = 60
/** The control points of the curve from each step of a track to the next. */
export const EASE = { o: { x: 0.4, y: 0 }, i: { x: 0.6, y: 1 } }

/** A track's values: from rest, through the steps, and back. No steps make no track. */
export const track = (rest: number, steps?: number[]): number[] => (steps ? [rest, ...steps, rest] : [])

export const moveTrack = (rest: number, offsets?: number[]): number[] =>
  track(
    rest,
    offsets?.map((offset) => rest + offset),
  )
