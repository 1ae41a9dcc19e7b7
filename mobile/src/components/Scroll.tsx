import { useSettings } from '@/stores/settings'
import { t } from 'i18next'
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react'
import { useAppearance } from './appearance'
import { IconButton } from './Button'
import { View } from './primitives'
import { Viewport, type Extent, type ViewportHandle } from './Viewport'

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
  const view = useRef<ViewportHandle>(null)
  const extent = useRef<Extent>({ offset: 0, visible: Infinity, content: 0 })
  const [moreBelow, setMoreBelow] = useState(false)
  const [scrolls, setScrolls] = useState(false)
  const measure = (change: Partial<Extent>): void => {
    const { offset, visible, content } = Object.assign(extent.current, change)
    setMoreBelow(content - offset - visible > SLACK)
    setScrolls(content > visible)
  }
  useImperativeHandle(ref, () => ({
    scrollTo: (y) => {
      if (y !== extent.current.offset) view.current?.scrollTo(y, false)
    },
  }))
  const pageDown = (): void => {
    const { offset, visible } = extent.current
    view.current?.scrollTo(offset + visible * 0.7, useSettings.getState().animations)
  }
  return (
    <View className="flex-1">
      {/* A page of text with no control in it must still scroll by keyboard. */}
      <Viewport ref={view} focusable={scrolls} onMeasure={cue ? measure : undefined}>
        <Column className={`grow ${className ?? ''}`}>{children}</Column>
      </Viewport>
      {moreBelow && (
        <View className="absolute bottom-1 self-end px-1">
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
