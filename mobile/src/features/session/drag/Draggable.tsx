import { ControlIdContext } from '@/components/Control'
import { guardControl, useDoubleTapGuard } from '@/components/doubleTapGuard'
import type { Box, Measurable, ViewStyle } from '@/components/primitiveProps'
import { View } from '@/components/primitives'
import { useScrollArea } from '@/components/Scroll'
import { afterPaint } from '@/services/afterPaint'
import { useEffect, useId, useRef, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { NO_DRAG, useDrags } from './DragLayer'
import { landingOf, type Landing, type Point } from './landing'
import { Pan } from './Pan'

interface Props {
  enabled: boolean
  /** The places that it can go to are lanes, which it already lies over. */
  lanes?: boolean
  /** Draws the copy that follows the finger, at the tile's own size. */
  ghost: (size: Pick<Box, 'width' | 'height'>) => ReactNode
  style?: ViewStyle
  onLift: () => void
  /** The finger only wobbled. */
  onTap: () => void
  onDrop: (place: number) => void
  /** The tile was let go far from any place. Without this, the finger is taken to have meant to scroll. */
  onMiss?: () => void
  /** The tile's own control, which takes taps and keys. */
  children: ReactNode
}

export function Draggable({ enabled, lanes = false, ghost, style, children, ...handlers }: Props): ReactNode {
  const id = useId()
  const view = useRef<Measurable>(null)
  const { store, targets, travel } = useDrags()
  const area = useScrollArea()
  const [, tap] = useDoubleTapGuard(id)
  const lifted = useStore(store, ({ drag }) => drag?.id === id)
  // Another finger can end the item in mid-drag.
  useEffect(() => (lifted ? () => store.setState(NO_DRAG) : undefined), [store, lifted])

  const landing = (offset: Point): Landing => {
    const { drag } = store.getState()
    return drag?.id === id ? landingOf({ ...drag, travel: offset, lanes }) : 'slip'
  }
  const lift = (): void => {
    const tile = view.current?.getBoundingClientRect()
    if (!tile) return
    const boxes = [...targets].map(([target, place]) => ({ place, box: target.getBoundingClientRect() }))
    store.setState({ drag: { id, tile, targets: boxes, ghost: ghost(tile) } })
    afterPaint(handlers.onLift)
  }
  const hover = (offset: Point): void => {
    const over = landing(offset)
    store.setState({ hovered: typeof over === 'object' ? over.place : null })
  }
  const release = (offset: Point, letGo: boolean): void => {
    const end = letGo ? landing(offset) : 'slip'
    store.setState(NO_DRAG)
    if (end === 'tap') return tap(handlers.onTap)
    // A browser sends the tile a click after a drag.
    guardControl(id)
    if (typeof end === 'object') handlers.onDrop(end.place)
    else if (end === 'miss' && handlers.onMiss) handlers.onMiss()
    else if (end === 'miss') area?.scrollBy(-offset.y)
  }

  return (
    <Pan
      enabled={enabled}
      travel={travel}
      style={{ maxWidth: '100%', opacity: lifted ? 0.3 : 1, ...style }}
      onLift={lift}
      onMove={hover}
      onEnd={release}
    >
      <View ref={view}>
        <ControlIdContext value={id}>{children}</ControlIdContext>
      </View>
    </Pan>
  )
}
