import { neckerchief, raisedLeg, standingLeg, tail, trunk } from './body'
import { mirror, type Part, type Piece } from './drawing'
import { ear, head, laughingEyes, mouth, openEyes, sleepingEyes } from './head'
const pup = (turn: number, eyes: Piece, open: number, up: number): Part => ({
  pivot: [120, 230],
  pieces: [
    tail(0, [8, -8, 8]),
    ...trunk,
    ...(up > 1 ? [raisedLeg(0)] : standingLeg),
    ...(up ? [raisedLeg(0, { turn: [10, -10, 10] })] : standingLeg).map(mirror),
    ...neckerchief,
    head({ turn, face: [eyes, ...mouth(open)], ears: [ear(0), ear(0)] }),
  ],
})
export const moods = {
  greeting: pup(-7, openEyes([0, 0]), 100, 1),
  explaining: pup(-3, openEyes([2, 0]), 70, 1),
  calm: pup(0, openEyes([0, 0]), 0, 0),
  thinking: pup(7, openEyes([2, -2]), 0, 0),
  encouraging: pup(5, openEyes([0, 0]), 60, 0),
  happy: pup(4, laughingEyes, 100, 0),
  celebrating: pup(0, laughingEyes, 100, 2),
  resting: pup(9, sleepingEyes, 0, 0),
}
