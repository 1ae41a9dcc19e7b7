// The session's frame, which must hold still, and whether anything inside it scrolls.
import { isScroll } from './boxes'
import { nameOf, SLACK } from './faults'
import { rectOf, scrollRange } from './geometry'

const MAIN_BUTTONS = ['check', 'next', 'demo-skip', 'lesson-next']
const PARTS = new Set(['pause', 'guide', 'zone-instruction', 'zone-content', 'zone-answers', ...MAIN_BUTTONS])

/** Each part of the frame that is on the screen → its place and size. */
export function frameOf({ all }) {
  const frame = {}
  for (const box of all) {
    if (!PARTS.has(box.testID)) continue
    const { x, y, width, height } = rectOf(box)
    frame[MAIN_BUTTONS.includes(box.testID) ? 'the main button' : box.testID] = [x, y, width, height]
      .map(Math.round)
      .join()
  }
  return frame
}

export const movedParts = (before, after) =>
  Object.keys({ ...before, ...after })
    .filter((part) => before[part] !== after[part])
    .map((part) => `${part} moves from ${before[part]} to ${after[part]}`)

export const scrolling = ({ all }) =>
  all
    .filter((box) => isScroll(box) && scrollRange(box).y > SLACK)
    .map((box) => `${nameOf(box)} scrolls by ${Math.round(scrollRange(box).y)} px`)
