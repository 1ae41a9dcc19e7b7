import { fill, line, oval, paired, placed, type Part, type Piece, type Point, type Shape } from './drawing'
import { SPARK } from './ornaments'
import { COAT, CREAM, DEEP, INK, IRIS, MOUTH, PINK, WHITE } from './palette'

export const muzzle = fill(
  CREAM,
  'M120 52C129 52 124 74 128 90C131 106 160 101 160 123C160 141 140 149 120 149C100 149 80 141 80 123C80 101 109 106 112 90C116 74 111 52 120 52Z',
)

export const cheeks = [oval(PINK, 72, 112, 7.5, 5), oval(PINK, 168, 112, 7.5, 5)]

export const nose = [
  fill(
    INK,
    'M120 101C128 101 132 103 132 107C132 112 125 117 120 117C115 117 108 112 108 107C108 103 112 101 120 101Z',
  ),
  oval(WHITE, 123, 105, 3.5, 1.6),
]

const roundGlint = ([x, y]: Point): Shape => oval(WHITE, x, y, 4.6)
export const starGlint = (at: Point): Shape => fill(WHITE, placed(SPARK, [at[0] - 2, at[1] + 2], 0.8))

const eye = (x: number, [dx, dy]: Point, glint: (at: Point) => Shape): Piece[] => [
  oval(INK, x, 85, 16, 17),
  oval(WHITE, x, 87.5, 15.5, 16),
  oval(INK, x + dx, 86 + dy, 13, 15),
  fill(IRIS, placed('M-10 4C-5 11 5 11 10 4C7 16 -7 16 -10 4Z', [x + dx, 86 + dy])),
  glint([x + dx + 4, 80 + dy]),
  oval(WHITE, x + dx - 5, 90 + dy, 2),
]

/** Open eyes that look along the gaze and blink once. */
export const openEyes = ([dx, dy]: Point, glint: (at: Point) => Shape = roundGlint): Part => ({
  pivot: [120, 92],
  move: { height: [0, 0, 0, 0, 0, -90, 0, 0] },
  pieces: [...eye(92, [dx / 2 + 1, dy], glint), ...eye(148, [dx * 1.5 - 1, dy], glint)],
})

/** Cheeks that a smile pushes up over the bottom of open eyes. */
export const smilingLids = fill(COAT, paired('M76 102Q91 93 108 101L104 106L80 106Z'))

export const laughingEyes = line(INK, 5.5, paired('M79 93C82 77 101 76 105 92'))
export const sleepingEyes = line(INK, 4.5, paired('M79 89C85 99 99 99 105 90'))

export const brows = {
  level: line(DEEP, 4.5, paired('M85 61Q92 56 100 58')),
  raised: line(DEEP, 4.5, paired('M85 58Q92 50 101 54')),
  curious: line(DEEP, 4.5, 'M84 63Q92 59 100 60M139 53Q148 46 156 55'),
  relaxed: line(DEEP, 4.5, paired('M85 72Q92 67 100 68')),
}

/** The upper lip, drawn from corner to corner through the point below the nose. */
export const lips = {
  smile: 'M101 121C105 129 116 129 120 122C124 129 135 129 139 121',
  grin: 'M95 117C100 127 115 128 120 121C125 128 140 127 145 117',
  wondering: 'M106 126C111 128 117 127 120 122C125 127 135 126 138 118',
  dozing: 'M107 124C111 128 117 127 120 122C123 127 129 128 133 124',
}

export const jaws = {
  small: [
    fill(MOUTH, 'M108 123L120 122L132 123C132 135 127 141 120 141C113 141 108 135 108 123Z'),
    fill(PINK, 'M112 137C114 130 126 130 128 137C124 142 116 142 112 137Z'),
  ],
  wide: [
    fill(MOUTH, 'M100 123L120 120L140 123C138 138 130 145 120 145C110 145 102 138 100 123Z'),
    fill(PINK, 'M109 141C110 130 130 130 131 141C125 146 115 146 109 141Z'),
  ],
  panting: [
    fill(MOUTH, 'M100 123L120 120L140 123C138 136 130 142 120 142C110 142 102 136 100 123Z'),
    fill(PINK, 'M110 136C110 129 130 129 130 136C133 157 107 157 110 136Z'),
    line(MOUTH, 1.5, 'M120 132L120 141'),
  ],
}

/** The jaw hangs behind the upper lip, so that changing its height opens and closes the mouth. */
export const mouth = (lip: string, jaw: Shape[], open: number): Piece[] => [
  {
    pivot: [120, 123],
    height: open,
    speech: open > 50 ? [40, 90, 30, 100, 50] : [85, 35, 100, 40, 75],
    pieces: jaw,
  },
  { ...line(INK, 3, lip), fill: CREAM },
  line(INK, 3, 'M120 115L120 121'),
]
