// A finger on the laid-out screen. It reaches only what a phone's would: the frontmost view at its point, and then
// that view's responder, the pan gestures around it, or the scroll view that takes the touch from them.
import { act } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'
import { State } from 'react-native-gesture-handler'
import { isScroll } from './layout/boxes'
import { ancestors, hitTest, rectOf, scrollRange, setScroll } from './layout/geometry'
import { rootFiber, settle } from './layout/native'

/** How far a finger moves before a scroll view, or a pan with no settings, takes it for a drag. */
const SLOP = 10

const TOUCHES = { down: 1, up: 3, cancelled: 4 }

/** The fibers from a view up to the root. They are found from the root, as a fiber's `return` can be out of date. */
function fibersAbove(host, fiber = rootFiber()) {
  if (fiber.stateNode === host) return [fiber]
  for (let child = fiber.child; child; child = child.sibling) {
    const below = fibersAbove(host, child)
    if (below) return [...below, fiber]
  }
}

function gesturesAround({ host }, kind) {
  const fibers = fibersAbove(host) ?? []
  const gestures = new Set(fibers.flatMap((fiber) => fiber.memoizedProps?.gesture?.toGestureArray() ?? []))
  return [...gestures].filter(
    ({ handlerName, config }) => handlerName === `${kind}GestureHandler` && config.enabled !== false,
  )
}

/** Whether a pan starts or gives up after this move, by the rules of PanGestureHandler.kt and RNPanHandler.m. */
function panVerdict({ config }, { x, y }) {
  const beyond = (kind) =>
    x < config[`${kind}OffsetXStart`] ||
    x > config[`${kind}OffsetXEnd`] ||
    y < config[`${kind}OffsetYStart`] ||
    y > config[`${kind}OffsetYEnd`]
  if (config.manualActivation || config.activateAfterLongPress)
    throw new Error('The test finger knows only pans that start by distance')
  const hasOffsets = Object.keys(config).some((name) => name.startsWith('activeOffset'))
  if (beyond('fail')) return State.FAILED
  const far = Math.hypot(x, y) >= (config.minDist ?? (hasOffsets ? Infinity : SLOP))
  return far || beyond('active') ? State.ACTIVE : State.BEGAN
}

export class Finger {
  /** Comes down at a point of the window. While another is `resting`, the responder stays with that one. */
  constructor(point, resting) {
    this.resting = resting
    this.start = this.point = point
    this.target = hitTest(settle().layers.at(-1), point)
    this.path = [this.target, ...ancestors(this.target)]
    this.pans = new Map(gesturesAround(this.target, 'Pan').map((pan) => [pan, State.UNDETERMINED]))
    this.observers = gesturesAround(this.target, 'Manual')
    act(() => {
      this.bubble('onTouchStart')
      this.observe(TOUCHES.down)
      if (!resting)
        this.responder = this.path.find(({ host }) => host.props.onStartShouldSetResponder?.(this.event()))
      this.respond('onResponderGrant')
      for (const pan of this.pans.keys()) this.setPanState(pan, State.BEGAN)
    })
  }

  moveTo(point) {
    const step = point.y - this.point.y
    this.point = point
    act(() => {
      if (!this.taken) this.decide()
      if (this.scroll) setScroll(this.scroll, { y: this.scroll.scrolled.y - step })
      else if (this.pan)
        DeviceEventEmitter.emit('onGestureHandlerEvent', this.panEvent(this.pan, State.ACTIVE))
      else {
        this.bubble('onTouchMove')
        this.respond('onResponderMove')
      }
    })
    settle()
  }

  lift() {
    act(() => {
      for (const pan of this.pans.keys()) this.setPanState(pan, pan === this.pan ? State.END : State.FAILED)
      if (this.taken) return
      this.observe(TOUCHES.up)
      this.bubble('onTouchEnd')
      this.respond('onResponderRelease')
    })
  }

  /** The system takes the touch away, as for a call. */
  cancel() {
    act(() => this.takeOver())
  }

  decide() {
    const moved = { x: this.point.x - this.start.x, y: this.point.y - this.start.y }
    for (const pan of this.pans.keys()) {
      const verdict = panVerdict(pan, moved)
      if (verdict === State.FAILED) this.setPanState(pan, verdict)
      if (verdict !== State.ACTIVE) continue
      this.pan = pan
      this.takeOver(pan)
      // A pan counts its translation from where it became active.
      this.origin = this.point
      return this.setPanState(pan, verdict)
    }
    if (Math.abs(moved.y) < SLOP) return
    this.scroll = this.path.find(
      (box) => isScroll(box) && box.props.scrollEnabled !== false && scrollRange(box).y > 0,
    )
    if (this.scroll) this.takeOver()
  }

  /** When native code takes a touch, it is cancelled for everything else. */
  takeOver(winner) {
    for (const pan of this.pans.keys()) if (pan !== winner) this.setPanState(pan, State.CANCELLED)
    if (this.taken) return
    this.taken = true
    this.observe(TOUCHES.cancelled)
    this.bubble('onTouchCancel')
    this.respond('onResponderTerminate')
  }

  panEvent({ handlerTag }, state) {
    const { point, origin = point } = this
    const corner = rectOf(this.responder ?? this.target)
    const place = { x: point.x - corner.x, y: point.y - corner.y, absoluteX: point.x, absoluteY: point.y }
    const translation = { translationX: point.x - origin.x, translationY: point.y - origin.y }
    return { handlerTag, state, numberOfPointers: 1, velocityX: 0, velocityY: 0, ...place, ...translation }
  }

  setPanState(pan, state) {
    const oldState = this.pans.get(pan)
    if (state === State.BEGAN || state === State.ACTIVE) this.pans.set(pan, state)
    else this.pans.delete(pan)
    DeviceEventEmitter.emit('onGestureHandlerStateChange', { ...this.panEvent(pan, state), oldState })
  }

  observe(eventType) {
    const changedTouches = [{ id: 0, absoluteX: this.point.x, absoluteY: this.point.y }]
    for (const { handlerTag } of this.observers)
      DeviceEventEmitter.emit('onGestureHandlerEvent', {
        handlerTag,
        eventType,
        changedTouches,
        allTouches: changedTouches,
      })
  }

  event(box = this.target) {
    const touch = { identifier: 0, pageX: this.point.x, pageY: this.point.y, timestamp: Date.now() }
    const { x, y, width, height } = rectOf(box)
    const view = { measure: (report) => report(0, 0, width, height, x, y) }
    const nativeEvent = {
      ...touch,
      touches: this.resting ? [{ identifier: 1 }, touch] : [touch],
      changedTouches: [touch],
    }
    return { nativeEvent, target: view, currentTarget: view, persist() {} }
  }

  bubble(name) {
    for (const box of this.path) box.host.props[name]?.(this.event(box))
  }

  respond(name) {
    this.responder?.host.props[name]?.(this.event(this.responder))
  }
}
