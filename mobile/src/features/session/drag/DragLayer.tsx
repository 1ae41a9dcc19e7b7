import type { Box, Measurable } from '@/components/primitiveProps'
import { View } from '@/components/primitives'
import { createContext, useContext, useEffect, useRef, useState, type ReactNode, type RefObject } from 'react'
import { createStore, useStore, type StoreApi } from 'zustand'
import { Follower, useSharedPoint, type SharedPoint } from './Pan'
import type { Target } from './landing'

interface Drag {
  /** The `Draggable` that is being dragged. */
  id: string
  tile: Box
  targets: Target[]
  /** The copy of the tile that follows the finger. */
  ghost: ReactNode
}

interface Drags {
  store: StoreApi<{ drag: Drag | null; hovered: number | null }>
  /** The views that take a drop, each with its slot or group. */
  targets: Map<Measurable, number>
  /** How far the finger has gone. */
  travel: SharedPoint
}

export const NO_DRAG = { drag: null, hovered: null }

const DragsContext = createContext<Drags | null>(null)

export function useDrags(): Drags {
  return useContext(DragsContext)!
}

/** Makes a view take drops, and gives whether a tile is over its place. */
export function useDropTarget(view: RefObject<Measurable | null>, place: number): boolean {
  const { store, targets } = useDrags()
  useEffect(() => {
    const target = view.current!
    targets.set(target, place)
    return () => void targets.delete(target)
  }, [targets, view, place])
  return useStore(store, ({ hovered }) => hovered === place)
}

function Ghost({
  drag: { tile, ghost },
  layer,
}: {
  drag: Drag
  layer: RefObject<Measurable | null>
}): ReactNode {
  const { travel } = useDrags()
  const [origin] = useState(() => layer.current!.getBoundingClientRect())
  return (
    <View
      testID="dragged"
      aria-hidden
      pointerEvents="none"
      className="absolute"
      style={{ left: tile.x - origin.x, top: tile.y - origin.y, width: tile.width }}
    >
      <Follower offset={travel}>{ghost}</Follower>
    </View>
  )
}

function Ghosts({ layer }: { layer: RefObject<Measurable | null> }): ReactNode {
  const drag = useStore(useDrags().store, (state) => state.drag)
  return drag && <Ghost key={drag.id} drag={drag} layer={layer} />
}

/** A zone that scrolls would cut off a tile that leaves it, so a copy travels in this layer, over all of them. */
export function DragLayer({ children }: { children: ReactNode }): ReactNode {
  const layer = useRef<Measurable>(null)
  const travel = useSharedPoint()
  const [drags] = useState((): Drags => ({
    store: createStore(() => NO_DRAG),
    targets: new Map(),
    travel,
  }))
  return (
    <DragsContext value={drags}>
      <View ref={layer} className="flex-1" style={{ direction: 'ltr' }}>
        {children}
        <Ghosts layer={layer} />
      </View>
    </DragsContext>
  )
}
