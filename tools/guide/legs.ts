import { paw } from './body'
import { fill, line, placed, type Move, type Part, type Piece, type Point, type Shape } from './drawing'
import { COAT, PINK, SHADE, TAN } from './palette'

// Every front leg is drawn for the left of the picture.

const MITT = 'M-11 8C-18 -2 -11 -14 0 -14C11 -14 18 -2 11 8C7 14 -7 14 -11 8Z'
const PADS = fill(PINK, 'M0 -1C5 -1 10 8 3 8L-3 8C-10 8 -5 -1 0 -1Z')
const BEANS = line(PINK, 5.5, 'M0 -8L0 -7M-8 -4L-7 -3M8 -4L7 -3')
const TOES = line(TAN, 2, 'M-5 -13L-4 -6M5 -13L4 -6')

const mitt = (at: Point, turn: number, ...marks: Shape[]): Part => ({
  pivot: [0, 0],
  shift: at,
  turn,
  pieces: [paw(MITT), ...marks],
})

const leg =
  (pieces: Piece[]) =>
  (move?: Move): Part => ({ pivot: [96, 166], move, pieces })

export const standing = leg([
  fill(COAT, 'M90 156L101 158C104 178 116 190 116 216L92 216C90 196 82 176 90 156Z'),
  paw('M97 231C85 231 87 211 103 211C119 211 122 231 110 231Z'),
  line(TAN, 2, 'M99 224L99 230M108 224L108 230'),
])

// The next three go behind the trunk, so that the shoulder has no seam.

export const raised = leg([
  fill(COAT, 'M98 152C80 160 68 155 54 141L37 155C50 175 72 186 98 184Z'),
  mitt([43, 145], -32, PADS, BEANS),
])

export const pointing = leg([
  fill(COAT, 'M98 152C82 158 66 157 52 151L46 172C62 181 80 184 98 183Z'),
  paw(
    'M49 149C43 145 37 146 33 147L24 145C15 143 13 154 21 157L29 159C26 169 35 176 46 174C57 172 59 155 49 149Z',
  ),
  line(TAN, 2, 'M29 159L36 161M31 168L37 168'),
])

export const thumbUp = leg([
  fill(COAT, 'M98 153C84 164 70 167 55 160L48 181C64 190 84 189 98 184Z'),
  paw('M42 156C40 150 39 143 45 142C52 141 52 151 56 157C64 167 60 182 47 182L39 182C28 182 27 156 36 156Z'),
  line(TAN, 2, 'M31 165L39 165M31 173L39 173'),
])

/** A leg bent in front of him; the darker line parts it from the trunk. */
const bent = (path: string): Shape[] => [line(SHADE, 22, placed(path, [0, 2])), line(COAT, 22, path)]

export const toChin = leg([...bent('M94 163C78 186 92 196 101 166'), mitt([103, 157], 15, TOES)])

/** The paw is apart from its leg, so that what he hugs can lie between them. */
export const hugging = bent('M95 162C80 178 82 190 92 196')
export const huggingPaw = mitt([97, 199], 60, TOES)
