import { fill, line, paired, placed, type Part, type Piece, type Shape } from './drawing'
import { SPARK } from './ornaments'
import { AMBER, COAT, CREAM, INK, ORANGE, SHADE, TAN } from './palette'

/** Cream needs a tan edge to show on a white page and on his own chest. */
export const paw = (path: string): Shape => ({ ...line(TAN, 2, path), fill: CREAM })

export const haunches: Piece[] = [
  fill(SHADE, 'M94 184C70 178 58 204 69 225L171 225C182 204 170 178 146 184Z'),
  paw(paired('M62 227C52 227 54 210 70 210C80 210 88 216 88 222Q88 227 82 227Z')),
  line(TAN, 2, paired('M64 221L64 226M72 221L72 226')),
]

export const trunk: Piece[] = [
  fill(
    COAT,
    'M96 138C85 154 83 180 88 202C92 222 104 226 120 226C136 226 148 222 152 202C157 180 155 154 144 138Z',
  ),
  fill(
    CREAM,
    'M120 150C104 150 98 172 98 190C98 208 108 217 120 217C132 217 142 208 142 190C142 172 136 150 120 150Z',
  ),
]

export const neckerchief: Piece[] = [
  fill(
    AMBER,
    'M92 138L148 138C156 142 156 150 151 154C143 164 132 172 123 176Q120 177 117 176C108 172 97 164 89 154C84 150 84 142 92 138Z',
  ),
  fill(ORANGE, 'M92 138L148 138Q154 141 154 147C136 158 104 158 86 147Q86 141 92 138Z'),
  fill(CREAM, placed(SPARK, [120, 165], 0.6)),
]

/** His tail ends in a sharpened pencil; a positive turn lifts it. */
export const tail = (turn: number, wag: number[]): Part => ({
  pivot: [78, 204],
  turn,
  move: { turn: wag },
  pieces: [
    fill(TAN, 'M28 186L28 165L37 162L50 179L42 190Z'),
    fill(INK, 'M28 167L28 157Q29 153 32 156L39 164Q34 168 28 167Z'),
    fill(
      COAT,
      'M80 212C54 218 33 206 28 185Q33 188 36 182Q41 185 43 180Q48 182 50 178C54 190 64 196 80 194Z',
    ),
  ],
})
