// What can be wrong with a layout. Each rule returns a sentence for each fault.
import { sizes } from '@lapis/theme'
import { isScroll, linesOf } from './boxes'
import { current } from './devices'
import {
  ancestors,
  centreOf,
  contains,
  descendants,
  hitTest,
  isWithin,
  rectOf,
  scrollIntoView,
} from './geometry'

/** Rounding to pixels moves an edge by less than this. */
export const SLACK = 1.5

const MIN_PREVIEW = 2 * sizes.target

const textOf = (box) => box.runs?.map(({ text }) => text).join('')

/** A box by its test ID, or else by its words and the nearest test ID around it. */
export function nameOf(box) {
  if (box.testID) return box.testID
  const words = [box, ...descendants(box)].map(textOf).find(Boolean)
  const around = ancestors(box).find(({ testID }) => testID)
  return `${box.type}${words ? ` "${words.slice(0, 24)}"` : ''}${around ? ` in ${around.testID}` : ''}`
}

const sizeOf = ({ width, height }) => `${Math.round(width)}×${Math.round(height)}`

const isControl = ({ type, props }) => type === 'TextInput' || !!props.onResponderRelease

function leavesParent(box) {
  const { parent, style, frame, node } = box
  if (!parent || style.position === 'absolute' || parent.style.display === 'contents') return
  // A pointing hand is centred under a letter that may be narrower than it.
  if (parent.style.position === 'absolute' && parent.props.pointerEvents === 'none') return
  const along = isScroll(parent) ? (parent.props.horizontal ? 'x' : 'y') : undefined
  const beyond = [
    along === 'x' ? 0 : -frame.x,
    -frame.y,
    along === 'x' ? 0 : frame.x + frame.width - parent.width,
    along === 'y' ? 0 : frame.y + frame.height - parent.height,
  ]
  // A negative margin reaches out on purpose.
  const most = Math.max(
    ...beyond.map((by, edge) => (by > SLACK ? by + Math.min(0, node.getComputedMargin(edge)) : by)),
  )
  if (most > SLACK) return `leaves its parent by ${Math.round(most)} px`
}

function textIsCut(box) {
  // Text for screen readers only is kept in a box of one pixel.
  if (box.type !== 'Text' || [box, ...ancestors(box)].some(({ style }) => style.width === 1)) return
  const { lines } = linesOf(box)
  const cut = lines.find((line) => line.cut)
  if (cut) return `breaks inside a word, after "${cut.pieces.map(({ text }) => text).join('')}"`
  const height = lines.reduce((sum, line) => sum + line.height, 0)
  if (height > box.height + SLACK)
    return `has ${Math.round(box.height)} px for ${Math.round(height)} px of text`
}

function hasNoRoom(box) {
  const least = isScroll(box) ? Math.min(sizes.target, box.children[0].height) : MIN_PREVIEW
  const scrolls = isScroll(box) || box.type === 'Pdf'
  if (scrolls && box.height < least - SLACK) return `scrolls in only ${Math.round(box.height)} px`
}

function isTooSmall(box) {
  if (isControl(box) && Math.min(box.width, box.height) < sizes.target - 0.5) return `is only ${sizeOf(box)}`
}

/** The middle of a control and four points around it, as far out as a thumb reaches. */
function touchPoints(box) {
  const { x, y, width, height } = rectOf(box)
  const [across, down] = [width / 2 - 8, Math.min(height, sizes.target) / 2 - 8]
  return [
    [0, 0],
    [-1, -1],
    [1, -1],
    [-1, 1],
    [1, 1],
  ].map(([right, below]) => ({
    x: x + width / 2 + right * across,
    y: y + height / 2 + below * down,
  }))
}

function isOutOfReach(box) {
  if (!isControl(box)) return
  const holders = [box, ...ancestors(box)]
  // A demonstration's tiles are only there to be watched.
  if (holders.some(({ props, style }) => (props.pointerEvents ?? style.pointerEvents) === 'none')) return
  // A sort's lane and a question's card take the touches that miss what lies on them.
  if (box.style.position === 'absolute' && (box.style.inset ?? box.style.top) === 0) return
  const scrollBack = scrollIntoView(box)
  const points = touchPoints(box)
  const hits = points.map((point) => hitTest(holders.at(-1), point))
  scrollBack()
  const { width, height, insets } = current
  const safe = {
    x: insets.left,
    y: insets.top,
    width: width - insets.left - insets.right,
    height: height - insets.top - insets.bottom,
  }
  if (!points.every((point) => contains(safe, point))) return 'is outside the safe area'
  const cover = hits.find((hit) => !isWithin(hit, box))
  if (!cover) return
  const control = [cover, ...ancestors(cover)].find(isControl)
  return isWithin(box, cover) ? 'is cut off' : `lies under ${nameOf(control ?? cover)}`
}

/** A child who can't read follows the hand, and won't scroll to look for it. */
function handIsHidden(box) {
  if (box.testID !== 'hand') return
  const middle = centreOf(rectOf(box.children[0]))
  const areas = ancestors(box).filter(isScroll)
  if (!areas.every((area) => contains(rectOf(area), middle))) return 'is scrolled out of sight'
}

function hasNoWayOut(box) {
  if (box.testID !== 'dialog') return
  const controls = descendants(box).filter(isControl)
  if (controls.every((control) => ancestors(control).some(isScroll)))
    return 'has no button that stays in view'
}

const RULES = [leavesParent, textIsCut, hasNoRoom, isTooSmall, isOutOfReach, handIsHidden, hasNoWayOut]

/** The faults of the frontmost layer: a dialog if there is one, or else the window. */
export function faultsOf({ layers }) {
  const faults = []
  for (const box of descendants(layers.at(-1))) {
    for (const rule of RULES) {
      const fault = rule(box)
      if (fault) faults.push(`${nameOf(box)} ${fault}`)
    }
  }
  return faults
}
