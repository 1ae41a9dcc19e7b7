import { useImperativeHandle, useRef, type ReactNode } from 'react'
import type { CarrierProps } from './Carrier'

/** react-native-web's Animated would render it again on every frame. */
export function Carrier({ children, ref }: CarrierProps): ReactNode {
  const view = useRef<HTMLDivElement>(null)
  useImperativeHandle(
    ref,
    () => ({
      // The third axis gives a travelling tile its own layer, which moves without being painted again.
      moveTo: ({ x, y }) => (view.current!.style.transform = x || y ? `translate3d(${x}px,${y}px,0)` : ''),
    }),
    [],
  )
  return (
    <div ref={view} className="view grow">
      {children}
    </div>
  )
}
