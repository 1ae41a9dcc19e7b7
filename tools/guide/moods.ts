import { haunches, neckerchief, tail, trunk } from './body'
import { mirror, oval, type Move, type Part, type Piece } from './drawing'
import {
  brows,
  jaws,
  laughingEyes,
  lips,
  mouth,
  openEyes,
  sleepingEyes,
  smilingLids,
  starGlint,
} from './face'
import { floppyEar, head, perkedEar } from './head'
import { hugging, huggingPaw, pointing, raised, standing, thumbUp, toChin } from './legs'
import { floating, heart, spark, stars, zed } from './ornaments'
import { AMBER } from './palette'

interface Figure {
  tail: Part
  /** Front legs that reach out from behind the trunk. */
  reaching?: Piece[]
  /** Front legs that come out from under the neckerchief. */
  legs?: Piece[]
  head: Part
  /** What lies over the head: a paw at the chin, a heart, ornaments. */
  front?: Piece[]
  move?: Move
}

const figure = ({ tail, reaching = [], legs = [], head, front = [], move }: Figure): Part => ({
  pivot: [120, 230],
  move,
  pieces: [
    tail,
    ...haunches,
    ...reaching,
    ...trunk,
    ...legs,
    { pivot: [0, 0], shift: head.shift, pieces: neckerchief },
    head,
    ...front,
  ],
})

const SITTING = [standing(), mirror(standing())]

export const moods = {
  greeting: figure({
    tail: tail(0, [9, -6, 9, -4]),
    reaching: [mirror(raised({ turn: [-16, 5, -16, 5] }))],
    legs: [standing()],
    head: head({
      turn: -8,
      move: { turn: [-2] },
      ears: [floppyEar(4, [4, -2]), floppyEar(8, [5, -2])],
      eyes: [brows.raised, openEyes([0, 0])],
      mouth: mouth(lips.grin, jaws.wide, 100),
    }),
  }),
  explaining: figure({
    tail: tail(4, [6, -3]),
    reaching: [mirror(pointing({ turn: [7, -2, 5] }))],
    legs: [standing()],
    head: head({
      turn: -3,
      facing: [5, -1],
      move: { rise: [-3, 0, -2] },
      ears: [floppyEar(0, [3, -2]), perkedEar(-4, [4, -2])],
      eyes: [brows.raised, openEyes([2, 0])],
      mouth: mouth(lips.smile, jaws.small, 100),
    }),
  }),
  calm: figure({
    tail: tail(0, [6, -3]),
    legs: SITTING,
    head: head({
      move: { turn: [2] },
      ears: [floppyEar(0, [2]), floppyEar(0, [2])],
      eyes: [brows.level, openEyes([0, 0])],
      mouth: mouth(lips.smile, jaws.small, 0),
    }),
  }),
  thinking: figure({
    tail: tail(6, [-6]),
    legs: [mirror(standing())],
    head: head({
      turn: -9,
      facing: [3, -2],
      move: { turn: [-3] },
      ears: [floppyEar(6, [3]), perkedEar(-12, [6, -2])],
      eyes: [brows.curious, openEyes([2, -2])],
      mouth: mouth(lips.wondering, jaws.small, 0),
    }),
    front: [
      toChin({ turn: [-4, 1, -4] }),
      floating(oval(AMBER, 194, 118, 3.5), oval(AMBER, 206, 106, 5.5), oval(AMBER, 222, 89, 8)),
    ],
  }),
  encouraging: figure({
    tail: tail(0, [7, -4, 7]),
    legs: [...hugging, ...hugging.map(mirror)],
    head: head({
      turn: 9,
      move: { rise: [-4, 0, -4] },
      ears: [floppyEar(-3, [3, -1, 3]), floppyEar(7, [3, -1, 3])],
      eyes: [brows.raised, openEyes([0, 0]), smilingLids],
      mouth: mouth(lips.grin, jaws.wide, 68),
    }),
    front: [heart([120, 187], 2.7), huggingPaw, mirror(huggingPaw)],
  }),
  happy: figure({
    tail: tail(4, [10, -8, 10, -8]),
    reaching: [mirror(thumbUp({ turn: [-8, 4, -6] }))],
    legs: [standing()],
    head: head({
      turn: 5,
      move: { turn: [-4, 1] },
      ears: [floppyEar(10, [4, -5, 3]), floppyEar(16, [4, -5, 3])],
      eyes: [brows.level, laughingEyes],
      mouth: mouth(lips.grin, jaws.panting, 100),
    }),
    front: [floating(spark([221, 146], 1), spark([213, 196], 0.7))],
  }),
  celebrating: figure({
    move: { rise: [0, 7, 0, 5], height: [-4, 1, -4, 0] },
    tail: tail(-14, [8, -6, 8, -6]),
    reaching: [raised({ turn: [-8, 7, -8, 7] }), mirror(raised({ turn: [-8, 7, -8, 7] }))],
    head: head({
      facing: [0, -2],
      ears: [perkedEar(2, [3, -9, 5, -7]), perkedEar(2, [3, -9, 5, -7])],
      eyes: [brows.raised, openEyes([0, 0], starGlint)],
      mouth: mouth(lips.grin, jaws.wide, 112),
    }),
    front: [stars([21, 108], [219, 108], [207, 198])],
  }),
  resting: figure({
    move: { height: [2] },
    tail: tail(-26, [3]),
    legs: SITTING,
    head: head({
      turn: -11,
      shift: [0, 11],
      facing: [0, 1],
      move: { turn: [-2] },
      ears: [floppyEar(3, [1]), floppyEar(-4, [-1])],
      eyes: [brows.relaxed, sleepingEyes],
      mouth: mouth(lips.dozing, jaws.small, 0),
    }),
    front: [floating(zed([197, 42], 1), zed([218, 24], 1.5))],
  }),
}
