import { createContext, useContext } from 'react'
import type { View } from 'react-native'
import { createStore, useStore, type StoreApi } from 'zustand'

export interface Point {
  x: number
  y: number
}

export interface Box extends Point {
  width: number
  height: number
}

interface Dragging {
  /** The views that take a drop, by slot or group. */
  targets: Map<number, View>
  hovered: number | null
  /** The drag that is under way. */
  lifted: object | null
  /** The slot whose tile is being dragged, which must then lie above the other zones. */
  liftedSlot: number | null
}

export type DraggingStore = StoreApi<Dragging>

export function newDragging(): DraggingStore {
  return createStore<Dragging>(() => ({ targets: new Map(), hovered: null, lifted: null, liftedSlot: null }))
}

export const DraggingContext = createContext(newDragging())

export function useDragging<T>(select: (dragging: Dragging) => T): T {
  return useStore(useContext(DraggingContext), select)
}

export function useDropTarget(place: number): [ref: (view: View | null) => void, hovered: boolean] {
  const targets = useDragging((dragging) => dragging.targets)
  const register = (view: View | null): void => void (view ? targets.set(place, view) : targets.delete(place))
  return [register, useDragging(({ hovered }) => hovered === place)]
}

/** Small hands miss: a drop this near a target counts. */
const REACH = 28

export function placeAt({ x, y }: Point, boxes: Map<number, Box>): number | null {
  const distance = (box: Box): number =>
    Math.hypot(Math.max(box.x - x, 0, x - box.x - box.width), Math.max(box.y - y, 0, y - box.y - box.height))
  const [nearest] = [...boxes].sort(([, a], [, b]) => distance(a) - distance(b))
  return nearest && distance(nearest[1]) <= REACH ? nearest[0] : null
}
