import { motion } from '@lapis/theme'
import type { View } from 'react-native'
import { Gesture, type PanGesture } from 'react-native-gesture-handler'
import type { CarrierHandle } from './Carrier'
import { placeAt, type Box, type DraggingStore, type Point } from './dragging'

export interface DragHandlers {
  /** The slot that the tile is dragged out of. */
  fromSlot?: number
  onTap: () => void
  onLift: () => void
  /** The place is null when the drop missed. */
  onDrop: (place: number | null) => void
}

interface Finger {
  absoluteX: number
  absoluteY: number
}

const START_DISTANCE = 4
/** A finger that slid less than this was tapping. */
const WOBBLE = 16
/** A browser sends a click after a drag ends. It comes within this time. */
const CLICK_MS = 50
const NOWHERE: Point = { x: 0, y: 0 }

/** One tile's drags. */
export class Drag {
  private boxes = new Map<number, Box>()
  private handlers: DragHandlers | null = null
  private seat: View | null = null
  private carrier: CarrierHandle | null = null
  /** Where the finger came down, as the gesture reports it and as views are measured. */
  private start = NOWHERE
  private startInWindow = NOWHERE
  private busyUntil = 0

  constructor(private readonly dragging: DraggingStore) {}

  readonly sitOn = (seat: View | null): void => void (this.seat = seat)

  readonly carryWith = (carrier: CarrierHandle | null): void => void (this.carrier = carrier)

  readonly press = (): void => {
    if (Date.now() > this.busyUntil) this.handlers?.onTap()
  }

  reportTo(handlers: DragHandlers): void {
    this.handlers = handlers
  }

  pan(enabled: boolean, sidewaysOnly: boolean): PanGesture {
    // Callbacks written inline here would be compiled to worklets, which have no `this`.
    const pan = Gesture.Pan()
      .runOnJS(true)
      .enabled(enabled)
      .maxPointers(1)
      .onBegin(this.begin)
      .onStart(this.lift)
      .onUpdate(this.follow)
      .onEnd(this.end)
    return sidewaysOnly
      ? pan.activeOffsetX([-START_DISTANCE, START_DISTANCE])
      : pan.minDistance(START_DISTANCE)
  }

  private readonly begin = ({ x, y, absoluteX, absoluteY }: Finger & Point): void => {
    this.start = { x: absoluteX, y: absoluteY }
    const seat = this.seat?.getBoundingClientRect() ?? NOWHERE
    this.startInWindow = { x: seat.x + x, y: seat.y + y }
    const { targets } = this.dragging.getState()
    this.boxes = new Map([...targets].map(([place, view]) => [place, view.getBoundingClientRect()]))
  }

  /** From absolute positions, because a pan's own translation starts late. */
  private travel({ absoluteX, absoluteY }: Finger): Point {
    return { x: absoluteX - this.start.x, y: absoluteY - this.start.y }
  }

  private placeAfter({ x, y }: Point): number | null {
    return placeAt({ x: this.startInWindow.x + x, y: this.startInWindow.y + y }, this.boxes)
  }

  private readonly lift = (): void => {
    this.busyUntil = Infinity
    this.dragging.setState({ lifted: this, liftedSlot: this.handlers?.fromSlot ?? null })
    setTimeout(() => this.handlers?.onLift(), motion.lag)
  }

  private readonly follow = (finger: Finger): void => {
    const travel = this.travel(finger)
    this.carrier?.moveTo(travel)
    const hovered = this.placeAfter(travel)
    if (hovered !== this.dragging.getState().hovered) this.dragging.setState({ hovered })
  }

  /** The finger was not released when the system took the gesture away. */
  private readonly end = (finger: Finger, released: boolean): void => {
    this.busyUntil = Date.now() + CLICK_MS
    this.carrier?.moveTo(NOWHERE)
    this.dragging.setState({ hovered: null, lifted: null, liftedSlot: null })
    if (!released) return
    const travel = this.travel(finger)
    if (Math.hypot(travel.x, travel.y) < WOBBLE) this.handlers?.onTap()
    else this.handlers?.onDrop(this.placeAfter(travel))
  }
}
