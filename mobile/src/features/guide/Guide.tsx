import { AppearanceContext, isCramped, useAppearance } from '@/components/appearance'
import { View } from '@/components/primitives'
import { inLanguage, liveRegion } from '@/services/accessibility'
import type { Mood } from '@lapis/rules'
import { sizes, spacing } from '@lapis/theme'
import type { ReactNode } from 'react'
import { Lapis, LapisButton, type LapisTap } from './Lapis'
import { SpeechBubble } from './SpeechBubble'

interface Props {
  mood: Mood
  size?: keyof typeof sizes.guide
  /** Makes him a button. */
  tap?: LapisTap
  children: ReactNode
}

/** Lapis and his one speech bubble. He points to the right, so he is on the left in every language. */
export function Guide({ mood, size = 'small', tap, children }: Props): ReactNode {
  const look = useAppearance()
  const stacked = isCramped(look)
  const side = Math.min(sizes.guide[stacked ? 'tiny' : size] * look.zoom, look.width * 0.4)
  return (
    <View
      className={stacked ? 'items-start gap-1' : 'flex-row items-start gap-1'}
      style={{ direction: 'ltr' }}
      {...inLanguage(look.language, 'ltr')}
    >
      {tap ? <LapisButton mood={mood} size={side} {...tap} /> : <Lapis mood={mood} size={side} />}
      <SpeechBubble
        tail={{ edge: stacked ? 'top' : 'left', at: side / 2 }}
        className={`justify-center self-stretch px-2 py-1 ${stacked ? '' : 'flex-1'}`}
      >
        <View {...liveRegion} style={{ direction: look.direction }}>
          <AppearanceContext value={{ ...look, width: look.width - (stacked ? 0 : side + spacing[1]) }}>
            {children}
          </AppearanceContext>
        </View>
      </SpeechBubble>
    </View>
  )
}
