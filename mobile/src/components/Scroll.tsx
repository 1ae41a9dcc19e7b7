import { useSettings } from '@/stores/settings'
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { useAppearance } from './appearance'
import { IconButton } from './Button'
import { View } from './primitives'

export interface ScrollHandle {
  scrollTo(y: number): void
}

interface Props {
  children: ReactNode
  /** Lays out the centred column. */
  className?: string
  /** Shows an arrow while there is more below. */
  cue?: boolean
  ref?: Ref<ScrollHandle>
}

const SLACK = 8

export function Column({ className, children }: Pick<Props, 'className' | 'children'>): ReactNode {
  return (
    <View className={`self-center ${className ?? ''}`} style={{ width: useAppearance().width }}>
      {children}
    </View>
  )
}

export function Scroll({ children, className, cue, ref }: Props): ReactNode {
  const { t } = useTranslation()

  const view = useRef<ScrollView>(null)
  const extent = useRef({ offset: 0, visible: Infinity, content: 0 })
  const [moreBelow, setMoreBelow] = useState(false)
  const [scrolls, setScrolls] = useState(false)
  const measure = (change: Partial<typeof extent.current>): void => {
    const { offset, visible, content } = Object.assign(extent.current, change)
    setMoreBelow(content - offset - visible > SLACK)
    setScrolls(content > visible)
  }
  useImperativeHandle(ref, () => ({
    scrollTo: (y) => {
      if (y !== extent.current.offset) view.current?.scrollTo({ y, animated: false })
    },
  }))
  const pageDown = (): void => {
    const { offset, visible } = extent.current
    view.current?.scrollTo({ y: offset + visible * 0.7, animated: useSettings.getState().animations })
  }
  return (
    <View className="flex-1">
      <ScrollView
        ref={view}
        // A page of text with no control in it must still scroll by keyboard.
        tabIndex={scrolls ? 0 : undefined}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        scrollEventThrottle={100}
        contentContainerStyle={{ flexGrow: 1 }}
        {...(cue && {
          onLayout: ({ nativeEvent }) => measure({ visible: nativeEvent.layout.height }),
          onContentSizeChange: (_, content) => measure({ content }),
          onScroll: ({ nativeEvent }) => measure({ offset: nativeEvent.contentOffset.y }),
        })}
      >
        <Column className={`grow ${className ?? ''}`}>{children}</Column>
      </ScrollView>
      {moreBelow && (
        <View className="absolute inset-x-1 bottom-1 items-end" pointerEvents="box-none">
          <IconButton
            testID="scroll-cue"
            icon="down"
            tone="chosen"
            radius="pill"
            label={t('common.more')}
            onPress={pageDown}
          />
        </View>
      )}
    </View>
  )
}
