import { useSettings } from '@/stores/settings'
import { sizes, spacing } from '@lapis/theme'
import {
  createContext,
  useContext,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react'
import { useAppearance } from './appearance'
import { guardEveryControl } from './doubleTapGuard'
import { Icon } from './Icon'
import type { Measurable } from './primitiveProps'
import { View } from './primitives'
import { Viewport, type Extent, type ViewportHandle } from './Viewport'

type End = 'top' | 'bottom'

export interface ScrollHandle {
  scrollTo(y: number): void
  scrollBy(distance: number): void
  /** Scrolls as little as it takes for a view inside to be seen. Of one that is too high, `first` is shown. */
  reveal(view: Measurable, first: End): void
}

interface Props {
  children: ReactNode
  /** It is only as high as its content, while there is room for that. */
  fitsContent?: boolean
  onScroll?: (offset: number) => void
  ref?: Ref<ScrollHandle>
}

/** Rounding can make content that fits seem this much too high. */
const SLACK = 1.5
const PAGE = 0.7

const ScrollContext = createContext<{ handle: ScrollHandle; scrolls: boolean } | null>(null)

/** The nearest area around this component, if it has more content than it shows. */
export function useScrollArea(): ScrollHandle | undefined {
  const area = useContext(ScrollContext)
  return area?.scrolls ? area.handle : undefined
}

/** Brings a view into sight when `wanted` turns true, and again if the screen is turned or the text resized. */
export function useReveal(view: RefObject<Measurable | null>, wanted: boolean, first: End = 'top'): void {
  const area = useScrollArea()
  const { width, font, textScale } = useAppearance()
  useEffect(() => {
    if (wanted && view.current) area?.reveal(view.current, first)
  }, [area, view, wanted, first, width, font, textScale])
}

export function Column({ className, children }: { className?: string; children: ReactNode }): ReactNode {
  return (
    <View className={`self-center ${className ?? ''}`} style={{ width: useAppearance().width }}>
      {children}
    </View>
  )
}

/** Scrolls what doesn't fit. The arrow that says so has a strip of its own, and so covers nothing. */
export function Scroll({ children, fitsContent = false, onScroll, ref }: Props): ReactNode {
  const frame = useRef<Measurable>(null)
  const view = useRef<ViewportHandle>(null)
  // A scroll is reported late, so places in the content are measured from its start.
  const start = useRef<Measurable>(null)
  const extent = useRef<Extent>({ offset: 0, visible: Infinity, content: 0 })
  const [cue, setCue] = useState<'down' | 'up' | null>(null)
  const scrolls = cue !== null
  const measure = (change: Partial<Extent>): void => {
    const { offset, visible, content } = Object.assign(extent.current, change)
    if (change.offset !== undefined) onScroll?.(offset)
    const whole = frame.current?.getBoundingClientRect().height ?? visible
    if (content <= whole + SLACK) setCue(null)
    else setCue(content - offset - visible > spacing[1] ? 'down' : 'up')
  }
  const [handle] = useState((): ScrollHandle => {
    const move = (y: number, animated: boolean): void => {
      const to = Math.max(0, y)
      if (to === extent.current.offset) return
      guardEveryControl()
      if (!animated) extent.current.offset = to
      view.current?.scrollTo(to, animated)
    }
    return {
      scrollTo: (y) => move(y, false),
      scrollBy: (distance) => move(extent.current.offset + distance, useSettings.getState().animations),
      reveal: (target, first) => {
        const { y, height } = target.getBoundingClientRect()
        const top = y - start.current!.getBoundingClientRect().y
        const visible = frame.current!.getBoundingClientRect().height - sizes.scrollCue
        const showing = { top: top - spacing[1], bottom: top + height - visible }
        const nearest = Math.min(showing.top, Math.max(showing.bottom, extent.current.offset))
        move(showing.bottom > showing.top ? showing[first] : nearest, false)
      },
    }
  })
  useImperativeHandle(ref, () => handle, [handle])
  const area = useMemo(() => ({ handle, scrolls }), [handle, scrolls])
  return (
    <View ref={frame} className={fitsContent ? 'shrink' : 'flex-1'}>
      {/* A page of text with no control in it must still scroll by keyboard. */}
      <Viewport ref={view} focusable={scrolls} fills={!fitsContent} onMeasure={measure}>
        <View ref={start} />
        <ScrollContext value={area}>{children}</ScrollContext>
      </Viewport>
      {cue && (
        <View
          testID="scroll-cue"
          aria-hidden
          className="items-center justify-center"
          style={{ height: sizes.scrollCue }}
          onTouchEnd={() => handle.scrollBy(extent.current.visible * (cue === 'down' ? PAGE : -PAGE))}
        >
          <View className="own-colors h-full justify-center rounded-pill bg-sky-deep px-5">
            <Icon name={cue} size="small" color="white" />
          </View>
        </View>
      )}
    </View>
  )
}
