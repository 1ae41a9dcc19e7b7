import { fill, line, placed, type Part, type Point, type Shape } from './drawing'
import { AMBER, COAT, ROSE } from './palette'

export const SPARK = 'M0 -10Q2 -2 10 0Q2 2 0 10Q-2 2 -10 0Q-2 -2 0 -10Z'
const STAR = 'M0 -10L3 -4L10 -3L5 2L6 9L0 6L-6 9L-5 2L-10 -3L-3 -4Z'
const HEART = 'M0 9C-5 6 -10 2 -10 -3C-10 -9 -2 -10 0 -5C2 -10 10 -9 10 -3C10 2 5 6 0 9Z'
const ZED = 'M-5 -5L5 -5L-5 5L5 5'

/** An ornament that drifts up a little and comes back. */
export const floating = (...pieces: Shape[]): Part => ({ pivot: [0, 0], move: { rise: [4] }, pieces })

export const spark = (at: Point, scale: number): Shape => fill(AMBER, placed(SPARK, at, scale))
export const heart = (at: Point, scale: number): Shape => fill(ROSE, placed(HEART, at, scale))
export const zed = (at: Point, scale: number): Shape => line(COAT, 3.5, placed(ZED, at, scale, 10))
export const stars = (...places: Point[]): Shape => ({
  ...fill(AMBER, places.map((at) => placed(STAR, at)).join('')),
  stroke: { colour: AMBER, width: 3 },
})
