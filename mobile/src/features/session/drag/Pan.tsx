// On a phone a dragged tile follows the finger on the UI thread, however busy JavaScript is.
import type { ViewStyle } from '@/components/primitiveProps'
import { View } from '@/components/primitives'
import type { ReactNode } from 'react'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { START_DISTANCE, type Point } from './landing'

/** A point that a drag writes and a `Follower` reads, with no rendering. */
export interface SharedPoint {
  get(): Point
  set(point: Point): void
}

export function useSharedPoint(): SharedPoint {
  return useSharedValue({ x: 0, y: 0 })
}

interface Props {
  enabled: boolean
  /** Kept at how far the finger has gone. */
  travel: SharedPoint
  style: ViewStyle
  onLift: () => void
  onMove: (travel: Point) => void
  /** The finger did not let go when the system took the gesture away. */
  onEnd: (travel: Point, letGo: boolean) => void
  children: ReactNode
}

/** Reports a finger that comes down on its children and moves. */
export function Pan({ enabled, travel, style, onLift, onMove, onEnd, children }: Props): ReactNode {
  // A pan's own translation starts late, so the travel is taken from absolute positions.
  const start = useSharedPoint()
  const pan = Gesture.Pan()
    .enabled(enabled)
    .minDistance(START_DISTANCE)
    .onBegin(({ absoluteX, absoluteY }) => start.set({ x: absoluteX, y: absoluteY }))
    .onStart(({ absoluteX, absoluteY }) => {
      travel.set({ x: absoluteX - start.get().x, y: absoluteY - start.get().y })
      scheduleOnRN(onLift)
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      travel.set({ x: absoluteX - start.get().x, y: absoluteY - start.get().y })
      scheduleOnRN(onMove, travel.get())
    })
    .onEnd(({ absoluteX, absoluteY }, letGo) =>
      scheduleOnRN(onEnd, { x: absoluteX - start.get().x, y: absoluteY - start.get().y }, letGo),
    )
  return (
    <GestureDetector gesture={pan}>
      <View style={style}>{children}</View>
    </GestureDetector>
  )
}

export function Follower({ offset, children }: { offset: SharedPoint; children: ReactNode }): ReactNode {
  const style = useAnimatedStyle(() => {
    const { x, y } = offset.get()
    return { transform: [{ translateX: x }, { translateY: y }] }
  })
  return <Animated.View style={style}>{children}</Animated.View>
}
