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
  onMeasure?: (change: Partial<Extent>) => void
  ref: Ref<ViewportHandle>
}

/** The platform's own vertical scrolling. Its content fills it at least. */
export function Viewport({ children, focusable, onMeasure, ref }: ViewportProps): ReactNode {
  const view = useRef<ScrollView>(null)
  useImperativeHandle(ref, () => ({ scrollTo: (y, animated) => view.current?.scrollTo({ y, animated }) }))
  return (
    <ScrollView
      ref={view}
      tabIndex={focusable ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollEventThrottle={100}
      contentContainerStyle={{ flexGrow: 1 }}
      {...(onMeasure && {
        onLayout: ({ nativeEvent }) => onMeasure({ visible: nativeEvent.layout.height }),
        onContentSizeChange: (_, content) => onMeasure({ content }),
        onScroll: ({ nativeEvent }) => onMeasure({ offset: nativeEvent.contentOffset.y }),
      })}
    >
      {children}
    </ScrollView>
  )
}
