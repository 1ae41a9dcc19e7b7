import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react'
import { ScrollView } from 'react-native'

export interface Extent {
  offset: number
  visible: number
  content: number
}

export interface ViewportHandle {
  scrollTo(y: number, animated: boolean): void
}

export interface ViewportProps {
  children: ReactNode
  /** Whether the keyboard stops here. */
  focusable: boolean
  /** It takes all the height that is offered, and its content fills it at least. Otherwise it fits its content. */
  fills: boolean
  onMeasure: (change: Partial<Extent>) => void
  ref: Ref<ViewportHandle>
}

/** The platform's own vertical scrolling. */
export function Viewport({ children, focusable, fills, onMeasure, ref }: ViewportProps): ReactNode {
  const view = useRef<ScrollView>(null)
  useImperativeHandle(ref, () => ({ scrollTo: (y, animated) => view.current?.scrollTo({ y, animated }) }))
  const growth = { flexGrow: Number(fills) }
  return (
    <ScrollView
      ref={view}
      tabIndex={focusable ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollEventThrottle={32}
      style={growth}
      contentContainerStyle={growth}
      onLayout={({ nativeEvent }) => onMeasure({ visible: nativeEvent.layout.height })}
      onContentSizeChange={(_, content) => onMeasure({ content })}
      onScroll={({ nativeEvent }) => onMeasure({ offset: nativeEvent.contentOffset.y })}
    >
      {children}
    </ScrollView>
  )
}
