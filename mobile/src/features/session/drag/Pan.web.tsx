// Pointer events do in a browser what gesture handler and Reanimated do on a phone, without their 200 KB.
import {
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type PointerEvent,
  type ReactNode,
} from 'react'
import { createStore, type StoreApi } from 'zustand'
import { START_DISTANCE, type Point } from './landing'
import type * as Phone from './Pan'

type WatchedPoint = Phone.SharedPoint & Pick<StoreApi<Point>, 'subscribe'>

export function useSharedPoint(): WatchedPoint {
  return useState(() => {
    const { getState, setState, subscribe } = createStore<Point>(() => ({ x: 0, y: 0 }))
    return { get: getState, set: setState, subscribe }
  })[0]
}

export const Pan: typeof Phone.Pan = function Pan({
  enabled,
  travel,
  style,
  onLift,
  onMove,
  onEnd,
  children,
}) {
  const finger = useRef<(Point & { id: number; lifted: boolean }) | null>(null)
  const travelOf = ({ pointerId, clientX, clientY }: PointerEvent): Point | undefined =>
    finger.current?.id === pointerId
      ? { x: clientX - finger.current.x, y: clientY - finger.current.y }
      : undefined
  const begin = (event: PointerEvent): void => {
    if (!enabled || event.button !== 0 || finger.current?.lifted) return
    finger.current = { id: event.pointerId, x: event.clientX, y: event.clientY, lifted: false }
    // A mouse is followed outside the tile, as a finger is by itself.
    ;(event.target as Element).setPointerCapture(event.pointerId)
  }
  const move = (event: PointerEvent): void => {
    const gone = travelOf(event)
    if (!gone || (!finger.current!.lifted && Math.hypot(gone.x, gone.y) < START_DISTANCE)) return
    travel.set(gone)
    if (!finger.current!.lifted) onLift()
    finger.current!.lifted = true
    onMove(gone)
  }
  const end = (event: PointerEvent): void => {
    const gone = travelOf(event)
    if (!gone) return
    if (finger.current!.lifted) onEnd(gone, event.type === 'pointerup')
    finger.current = null
  }
  return (
    <div
      className="view"
      style={{ ...style, touchAction: enabled ? 'none' : undefined } as CSSProperties}
      onPointerDown={begin}
      onPointerMove={move}
      onPointerUp={end}
      onPointerCancel={end}
    >
      {children}
    </div>
  )
}

export function Follower({ offset, children }: { offset: WatchedPoint; children: ReactNode }): ReactNode {
  const view = useRef<HTMLDivElement>(null)
  useLayoutEffect(() => {
    // The third axis gives the tile its own layer, which moves without being painted again.
    const move = ({ x, y }: Point): void =>
      void (view.current!.style.transform = `translate3d(${x}px,${y}px,0)`)
    move(offset.get())
    return offset.subscribe(move)
  }, [offset])
  return (
    <div ref={view} className="view">
      {children}
    </div>
  )
}
