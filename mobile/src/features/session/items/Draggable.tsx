import { useContext, useLayoutEffect, useMemo, useRef, useState, type ReactNode } from 'react'
import { Animated, View, type ViewStyle } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { DraggingContext, placeAt, type Box, type Point } from './dragging'

interface Props {
  enabled: boolean
  /** The slot that the tile is dragged out of. */
  fromSlot?: number
  /** The tile fills the width of a screen that scrolls, so a finger moving up or down scrolls instead. */
  sidewaysOnly?: boolean
  style?: ViewStyle
  onTap: () => void
  onLift: () => void
  /** The place is null when the drop missed. */
  onDrop: (place: number | null) => void
  children: (onPress: () => void) => ReactNode
}

const START_DISTANCE = 4
/** A finger that slid less than this was tapping. */
const WOBBLE = 16
/** A browser sends a click after a drag ends. It comes within this time. */
const CLICK_MS = 50

export function Draggable(props: Props): ReactNode {
  const { enabled, sidewaysOnly, style, children } = props
  const dragging = useContext(DraggingContext)
  const seat = useRef<View>(null)
  const latest = useRef(props)
  useLayoutEffect(() => void (latest.current = props))
  const [lifted, setLifted] = useState(false)
  const [offset] = useState(() => new Animated.ValueXY())

  const { pan, press } = useMemo(() => {
    const boxes = new Map<number, Box>()
    // Positions are absolute, because a pan's own translation starts late.
    let start: Point = { x: 0, y: 0 }
    let grip = start
    let origin = start
    let busyUntil = 0
    const travel = ({ absoluteX, absoluteY }: { absoluteX: number; absoluteY: number }): Point => ({
      x: absoluteX - start.x,
      y: absoluteY - start.y,
    })
    const placeAfter = ({ x, y }: Point): number | null =>
      placeAt({ x: origin.x + grip.x + x, y: origin.y + grip.y + y }, boxes)
    const gesture = Gesture.Pan()
      .runOnJS(true)
      .enabled(enabled)

      .maxPointers(1)
      .onBegin(({ x, y, absoluteX, absoluteY }) => {
        start = { x: absoluteX, y: absoluteY }
        grip = { x, y }
        seat.current?.measureInWindow((left, top) => (origin = { x: left, y: top }))
        dragging.getState().targets.forEach((view, place) => {
          view.measureInWindow((left, top, width, height) =>
            boxes.set(place, { x: left, y: top, width, height }),
          )
        })
      })
      .onStart(() => {
        busyUntil = Infinity
        setLifted(true)
        dragging.setState({ liftedSlot: latest.current.fromSlot ?? null })
        latest.current.onLift()
      })
      .onUpdate((event) => {
        offset.setValue(travel(event))
        dragging.setState({ hovered: placeAfter(travel(event)) })
      })
      .onEnd((event, released) => {
        busyUntil = Date.now() + CLICK_MS
        offset.setValue({ x: 0, y: 0 })
        setLifted(false)
        dragging.setState({ hovered: null, liftedSlot: null })
        if (!released) return
        const moved = travel(event)
        if (Math.hypot(moved.x, moved.y) < WOBBLE) latest.current.onTap()
        else latest.current.onDrop(placeAfter(moved))
      })
    if (sidewaysOnly) gesture.activeOffsetX([-START_DISTANCE, START_DISTANCE])
    else gesture.minDistance(START_DISTANCE)
    return { pan: gesture, press: (): void => void (Date.now() > busyUntil && latest.current.onTap()) }
  }, [dragging, enabled, offset, sidewaysOnly])

  return (
    <View ref={seat} collapsable={false} style={{ maxWidth: '100%', zIndex: lifted ? 2 : 1, ...style }}>
      <GestureDetector gesture={pan} touchAction={sidewaysOnly ? 'pan-y' : 'none'}>
        <Animated.View style={{ flexGrow: 1, transform: offset.getTranslateTransform() }}>
          {children(press)}
        </Animated.View>
      </GestureDetector>
    </View>
  )
}
