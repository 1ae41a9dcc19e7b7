import {
  fill,
  line,
  mirror,
  oval,
  paired,
  type Move,
  type Part,
  type Piece,
  type Point,
  type Pose,
} from './drawing'
import { COAT, CREAM, DEEP, GOLD, INK, MOUTH, PINK, WHITE } from './palette'

const skull = fill(
  COAT,
  'M104 29C103 23 105 18 108 15C110 19 113 21 116 22C117 15 123 10 131 10C128 15 129 22 134 28C161 32 176 50 179 78C180 90 186 98 185 111C183 137 153 149 120 149C87 149 57 137 55 111C54 98 60 90 61 78C64 51 78 34 104 29Z',
)

const muzzle = fill(
  CREAM,
  'M120 48C127 48 124 72 128 88C131 103 159 103 159 125C159 142 139 149 120 149C101 149 81 142 81 125C81 103 109 103 112 88C116 72 113 48 120 48Z',
)

const nose = [
  fill(
    INK,
    'M120 100C128 100 132 102 132 106C132 111 125 116 120 116C115 116 108 111 108 106C108 102 112 100 120 100Z',
  ),
  oval(WHITE, 116, 104, 3.5, 1.6),
]

/** The ear on the left of the picture; a positive turn lifts it. */
export const ear = (turn: number, move?: Move): Part => ({
  pivot: [76, 40],
  turn,
  move,
  pieces: [
    fill(
      DEEP,
      'M90 33C74 22 52 29 41 49C32 65 21 87 26 105C31 123 53 126 62 110C69 97 66 80 71 63C74 51 81 40 90 33Z',
    ),
    fill(
      GOLD,
      'M43 91Q44 97 50 98Q44 99 43 105Q42 99 36 98Q42 97 43 91ZM52 80L55 83L52 86L49 83ZM41 76L43 78L41 80L39 78Z',
    ),
  ],
})

const eye = (x: number, [dx, dy]: Point): Piece[] => [
  oval(WHITE, x, 86, 15, 17),
  oval(INK, x + dx, 86 + dy, 12, 14),
  oval(WHITE, x + dx + 4, 80 + dy, 4.6),
  oval(WHITE, x + dx - 4, 93 + dy, 2),
]

/** Open eyes that look along the gaze and blink once. */
export const openEyes = ([dx, dy]: Point): Part => ({
  pivot: [120, 90],
  move: { height: [0, 0, 0, 0, 0, -90, 0, 0] },
  pieces: [...eye(92, [dx + 1, dy]), ...eye(148, [dx - 1, dy])],
})

export const laughingEyes = line(INK, 5.5, paired('M80 91C83 76 101 76 104 91'))
export const sleepingEyes = line(INK, 5, paired('M79 88C84 99 99 99 104 88'))

export const brows = (path: string): Piece => line(DEEP, 4.5, path)

/** The jaw hangs behind the upper lip, so that changing its height opens and closes the mouth. */
export const mouth = (open: number): Piece[] => [
  {
    pivot: [120, 120],
    height: open,
    speech: [85, 35, 100, 45, 75],
    pieces: [
      fill(MOUTH, 'M103 120L137 120C136 136 129 144 120 144C111 144 104 136 103 120Z'),
      fill(PINK, 'M110 139C112 130 128 130 130 139C125 146 115 146 110 139Z'),
    ],
  },
  fill(CREAM, 'M98 118C102 127 116 128 120 119C124 128 138 127 142 118Z'),
  line(INK, 3, 'M98 118C102 127 116 128 120 119C124 128 138 127 142 118M120 114L120 119'),
]

export interface Head extends Pose {
  face: Piece[]
  ears: [left: Part, right: Part]
  move?: Move
}

export const head = ({ face, ears: [left, right], ...pose }: Head): Part => ({
  ...pose,
  pivot: [120, 140],
  pieces: [skull, muzzle, ...face, ...nose, left, mirror(right)],
})
