import {
  fill,
  mirror,
  placed,
  type Move,
  type Part,
  type Piece,
  type Point,
  type Pose,
  type Shape,
} from './drawing'
import { cheeks, muzzle, nose } from './face'
import { SPARK } from './ornaments'
import { COAT, DEEP, GOLD } from './palette'

const skull = fill(
  COAT,
  'M106 31C102 27 102 22 104 19C107 22 111 24 115 24C115 17 122 12 132 13C128 17 129 25 135 31C161 35 176 52 179 78C180 90 187 98 186 112C184 138 153 149 120 149C87 149 56 138 54 112C53 98 60 90 61 78C64 52 79 35 106 31Z',
)

/** The gold flecks of lapis lazuli. */
const flecks = ([x, y]: Point): Shape =>
  fill(GOLD, placed(SPARK, [x, y], 0.7) + placed(SPARK, [x + 9, y - 13], 0.4))

const ear =
  (path: string, fleckedAt: Point) =>
  (turn: number, bounce: number[]): Part => ({
    pivot: [78, 42],
    turn,
    move: { turn: bounce },
    pieces: [fill(DEEP, path), flecks(fleckedAt)],
  })

/** Ears are drawn for the left of the picture; a positive turn lifts them. */
export const floppyEar = ear(
  'M92 35C76 24 56 31 44 49C35 62 24 78 24 97C24 120 49 127 60 110C68 98 70 82 73 66C76 52 82 42 92 35Z',
  [41, 100],
)
export const perkedEar = ear(
  'M94 35C84 17 62 15 46 25C32 34 17 44 17 63C17 83 40 88 51 74C57 66 64 64 69 58C76 48 82 40 94 35Z',
  [34, 63],
)

interface Head extends Pose {
  eyes: Piece[]
  mouth: Piece[]
  /** How far the face slides across the skull, which makes him look that way. */
  facing?: Point
  ears: [left: Part, right: Part]
  move?: Move
}

export const head = ({ eyes, mouth, facing, ears: [left, right], ...pose }: Head): Part => ({
  ...pose,
  pivot: [120, 136],
  pieces: [
    skull,
    { pivot: [0, 0], shift: facing, pieces: [...eyes, muzzle, ...mouth, ...cheeks, ...nose] },
    left,
    mirror(right),
  ],
})
