import { fill, line, oval, paired, type Move, type Part, type Piece } from './drawing'
import { AMBER, COAT, CREAM, INK, ORANGE, PAW, PINK, SHADE, TAN } from './palette'

export const trunk: Piece[] = [
  fill(SHADE, 'M120 176L92 182C72 182 62 202 70 222L170 222C178 202 168 182 148 182Z'),
  fill(PAW, paired('M56 222C56 210 84 206 92 218C95 225 90 228 84 228L64 228C59 228 56 226 56 222Z')),
  fill(COAT, 'M94 138C86 160 84 190 90 210C94 228 146 228 150 210C156 190 154 160 146 138Z'),
  fill(CREAM, 'M104 150C98 176 104 208 120 208C136 208 142 176 136 150Z'),
]

export const neckerchief: Piece[] = [
  fill(
    AMBER,
    'M88 138L152 138C156 142 156 148 152 152C144 163 132 172 120 177C108 172 96 163 88 152C84 148 84 142 88 138Z',
  ),
  fill(ORANGE, 'M88 138L152 138L154 146C136 158 104 158 86 146Z'),
]

/** His tail ends in a sharpened pencil. */
export const tail = (turn: number, wag: number[]): Part => ({
  pivot: [80, 204],
  turn,
  move: { turn: wag },
  pieces: [
    fill(TAN, 'M31 178L34 150L51 172Z'),
    fill(INK, 'M33 160L34 150L40 158Z'),
    fill(COAT, 'M80 214C52 214 36 198 31 178L51 172C55 186 64 196 80 196Z'),
  ],
})

export const standingLeg: Piece[] = [
  line(COAT, 22, 'M100 168L103 214'),
  fill(PAW, 'M88 223C88 207 117 207 117 223C117 229 112 231 102 231C93 231 88 229 88 223Z'),
  line(TAN, 2, 'M98 224L98 230M107 224L107 230'),
]

export const raisedLeg = (turn: number, move?: Move): Part => ({
  pivot: [98, 168],
  turn,
  move,
  pieces: [line(COAT, 22, 'M98 168Q70 168 58 146'), oval(PAW, 56, 141, 14), oval(PINK, 56, 143, 6, 5)],
})
