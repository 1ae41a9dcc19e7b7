// The native side of views: it answers their questions about layout, and sends them the events that follow from it.
import { act, screen } from '@testing-library/react-native'
import { ScrollView, Text, TextInput, View } from 'react-native'
import { boxOf, isScroll, layOut, linesOf } from './boxes'
import { current } from './devices'
import { rectOf, scrollRange, setScroll } from './geometry'

/** The first native view that a React fiber renders. */
function hostOf(fiber) {
  return fiber.stateNode?.tag === 'INSTANCE' ? fiber.stateNode : fiber.child && hostOf(fiber.child)
}

const rootOf = (fiber) => (fiber.return ? rootOf(fiber.return) : fiber.stateNode)
const containerOf = (fiber) => rootOf(fiber).containerInfo

export const rootFiber = () => rootOf(screen.UNSAFE_root._fiber).current

/** The layout of what is rendered now. */
const layout = () => layOut(containerOf(screen.UNSAFE_root._fiber))

/** The box behind a ref. As on a phone, it is up to date as soon as React has committed. */
function boxOfRef({ _reactInternals: fiber }) {
  layOut(containerOf(fiber))
  const box = boxOf(hostOf(fiber))
  return box?.frame && box
}

const NOWHERE = { x: 0, y: 0, width: 0, height: 0 }

const MEASURING = {
  getBoundingClientRect() {
    const box = boxOfRef(this)
    const { x, y, width, height } = box ? rectOf(box) : NOWHERE
    return { x, y, width, height, left: x, top: y, right: x + width, bottom: y + height }
  },
  measureInWindow(report) {
    const { x, y, width, height } = this.getBoundingClientRect()
    report(x, y, width, height)
  },
  measure(report) {
    const { x, y, width, height } = this.getBoundingClientRect()
    const { frame = NOWHERE } = boxOfRef(this) ?? {}
    report(frame.x, frame.y, width, height, x, y)
  },
  /** Unlike the others, this one leaves scrolling out. */
  measureLayout(ancestor, report, fail) {
    const [box, origin] = [this, ancestor].map(boxOfRef)
    if (box && origin) report(box.x - origin.x, box.y - origin.y, box.width, box.height)
    else fail?.()
  },
}

export function answerMeasurements() {
  for (const { prototype } of [View, Text, TextInput, ScrollView]) Object.assign(prototype, MEASURING)
  Object.assign(ScrollView.prototype, {
    scrollTo(offset) {
      const box = boxOfRef(this)
      if (box) setScroll(box, offset)
    },
    scrollToEnd() {
      this.scrollTo(scrollRange(boxOfRef(this)))
    },
    getNativeScrollRef() {
      return this
    },
    getInnerViewRef() {
      return { _reactInternals: hostOf(this._reactInternals).children.at(-1).internalInstanceHandle }
    },
  })
}

const event = (nativeEvent) => [{ nativeEvent, persist() {} }]
const sizeOf = ({ width, height }) => ({ width, height })

/** Each handler's arguments. It is called whenever they differ from the last time. */
const EVENTS = {
  onLayout: (box) => event({ layout: box.frame }),
  onInsetsChange: (box) => event({ insets: current.insets, frame: rectOf(box) }),
  onContentSizeChange: (box) => isScroll(box) && Object.values(sizeOf(box.children[0])),
  onTextLayout: (box) =>
    event({
      lines: linesOf(box).lines.map((line, at) => ({
        ...sizeOf(line),
        x: 0,
        y: at * line.height,
        text: line.pieces.map(({ text }) => text).join(''),
      })),
    }),
}

function dueEvents(box) {
  const due = []
  for (const name in EVENTS) {
    const values = box.props[name] && EVENTS[name](box)
    const key = values && JSON.stringify(values)
    if (!key || key === box[name]) continue
    box[name] = key
    due.push(() => box.props[name](...values))
  }
  if (!isScroll(box)) return due
  // Content that has shrunk takes the offset back with it.
  setScroll(box, {})
  const { scrolled, reported = { x: 0, y: 0 }, children } = box
  box.reported = scrolled
  if (scrolled.x === reported.x && scrolled.y === reported.y) return due
  const values = { contentOffset: scrolled, contentSize: sizeOf(children[0]), layoutMeasurement: sizeOf(box) }
  return [...due, () => box.props.onScroll?.(...event(values))]
}

const MAX_ROUNDS = 12

/** Lays out and sends the events, over and over until the screen is still. Returns that layout. */
export function settle() {
  for (let round = 0; round < MAX_ROUNDS; round++) {
    const now = layout()
    const due = now.all.flatMap(dueEvents)
    if (due.length === 0) return now
    act(() => due.forEach((send) => send()))
  }
  throw new Error('The layout never settles: each pass changes the next')
}
