import { isDefaultText, lineCount, lineHeightOf, useAppearance } from '@/components/appearance'
import { AppText } from '@/components/AppText'
import { ItalianText } from '@/components/ItalianText'
import { View } from '@/components/primitives'
import { ScreenReaderText } from '@/components/ScreenReaderText'
import { Scroll, type ScrollHandle } from '@/components/Scroll'
import { SpeechBubble } from '@/features/guide/SpeechBubble'
import { useTranslation } from '@/i18n'
import { announce, inLanguage, liveRegion } from '@/services/accessibility'
import { borders, sizes, spacing } from '@lapis/theme'
import { useEffect, useRef, type ReactNode } from 'react'
import type { Script } from '../script'
import { BUBBLE_INSET, type Layout } from './layout'

interface Props {
  script: Script
  layout: Layout
  /** Lapis, unless he is in the top bar. */
  lapis?: ReactNode
  /** Stands under his words. */
  children?: ReactNode
}

/** What Lapis says, in a bubble that never changes its size. */
export function Bubble({ script, layout, lapis, children }: Props): ReactNode {
  const { t } = useTranslation()
  const look = useAppearance()
  const scroll = useRef<ScrollHandle>(null)
  const margin = layout.instruction >= 160 ? spacing[1] : spacing[0.5]
  const height = layout.instruction - margin * 2
  const room = layout.width - BUBBLE_INSET - (lapis ? layout.lapis + spacing[1] : 0)
  const all = script.lines.map((line) => ({ ...line, text: 'key' in line ? t(line.key) : line.italian }))
  const fit = (lines: typeof all, size: 'body' | 'label'): boolean => {
    // The estimate leaves out the signs' shapes, so it is made for a narrower bubble.
    const rows = lines.reduce(
      (sum, { text, heavy }) => sum + lineCount(look, text, size, !!heavy, room * 0.88),
      0,
    )
    return rows * lineHeightOf(look, size) <= height - borders.side * 2 - (children ? sizes.stone : 0)
  }
  const needed = all.filter((line) => !line.optional)
  const lines = needed.length < all.length && fit(all, 'body') ? all : needed
  const size = isDefaultText(look) && fit(lines, 'label') ? 'label' : 'body'
  const words = [script.unseen, ...needed.map(({ text }) => text)].filter(Boolean).join(' ')
  useEffect(() => {
    scroll.current?.scrollTo(0)
    announce(words)
  }, [words])
  return (
    <View className="flex-row items-center gap-1" style={{ marginTop: margin }}>
      {lapis}
      <SpeechBubble
        tone={script.tone}
        tail={lapis ? { edge: 'left', at: height / 2 } : { edge: 'top', at: layout.lapis * 1.5 }}
        className="flex-1"
        style={{ height }}
      >
        <Scroll ref={scroll}>
          <View
            className="grow justify-center"
            style={{ direction: look.direction, paddingLeft: 7, paddingRight: 7 }}
            {...inLanguage(look.language, look.direction)}
          >
            <View {...liveRegion}>
              {script.unseen && <ScreenReaderText italian={script.unseen} />}
              {lines.map((line, index) => {
                const { testID, heavy, text } = line
                const props = { testID, heavy, size, color: line.optional ? 'muted' : 'ink' } as const
                return 'key' in line && look.language !== 'it' ? (
                  <AppText key={index} {...props}>
                    {text}
                  </AppText>
                ) : (
                  <ItalianText
                    key={index}
                    {...props}
                    room={room}
                    marks={line.marks}
                    shapes
                    spoken={line.spoken}
                  >
                    {text}
                  </ItalianText>
                )
              })}
            </View>
            {children}
          </View>
        </Scroll>
      </SpeechBubble>
    </View>
  )
}
