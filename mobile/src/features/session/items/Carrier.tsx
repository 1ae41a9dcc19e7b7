import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react'
import { Animated } from 'react-native'
import type { Point } from './dragging'

export interface CarrierHandle {
  moveTo(offset: Point): void
}

export interface CarrierProps {
  children: ReactNode
  ref: Ref<CarrierHandle>
}

/** Moves a tile directly, so nothing is rendered again while the finger travels. */
export function Carrier({ children, ref }: CarrierProps): ReactNode {
  const [offset] = useState(() => new Animated.ValueXY())
  const [style] = useState(() => ({ flexGrow: 1, transform: offset.getTranslateTransform() }))
  useImperativeHandle(ref, () => ({ moveTo: (point) => offset.setValue(point) }), [offset])
  return <Animated.View style={style}>{children}</Animated.View>
}
