import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactNode } from 'react'
import type { ViewportProps } from './Viewport'

export function Viewport({ children, focusable, fills, onMeasure, ref }: ViewportProps): ReactNode {
  const view = useRef<HTMLDivElement>(null)
  const content = useRef<HTMLDivElement>(null)
  useImperativeHandle(ref, () => ({
    scrollTo: (top, animated) => view.current?.scrollTo({ top, behavior: animated ? 'smooth' : 'instant' }),
  }))
  const resized = useEffectEvent(() => {
    if (view.current && content.current)
      onMeasure({ visible: view.current.offsetHeight, content: content.current.offsetHeight })
  })
  useEffect(() => {
    const observer = new ResizeObserver(() => resized())
    observer.observe(view.current!)
    observer.observe(content.current!)
    return () => observer.disconnect()
  }, [])
  return (
    <div
      ref={view}
      className={fills ? 'view viewport flex-1' : 'view viewport shrink'}
      // An area that can scroll costs time in every frame, so it can only while it must.
      style={focusable ? undefined : { overflow: 'clip' }}
      tabIndex={focusable ? 0 : undefined}
      onScroll={({ currentTarget }) => onMeasure({ offset: currentTarget.scrollTop })}
    >
      <div ref={content} className="view grow">
        {children}
      </div>
    </div>
  )
}
