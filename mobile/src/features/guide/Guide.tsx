import { isCramped, useAppearance } from '@/components/appearance'
import { Pressable, View } from '@/components/primitives'
import { inLanguage, liveRegion } from '@/services/access'
import type { Mood } from '@lapis/rules'
import { colors, sizes, spacing, tones, type Tone } from '@lapis/theme'
import type { ReactNode } from 'react'
import { Lapis } from './Lapis'

interface Props {
  mood: Mood
  tone?: Tone
  size?: keyof typeof sizes.guide
  /** Holds Lapis and the bubble at this height, so that neither moves when the words change. */
  height?: number
  /** Makes him a button. */
  tap?: { label: string; onPress: () => void }
  children: ReactNode
}

const TAIL = spacing[3]

/** Lapis and his one speech bubble. He points to the right, so he is on the left in every language. */
export function Guide({ mood, tone = 'plain', size = 'small', height, tap, children }: Props): ReactNode {
  const look = useAppearance()
  const stacked = isCramped(look)
  const side = Math.min(sizes.guide[stacked ? 'small' : size] * look.zoom, look.width * 0.4)
  const seat = stacked ? side : (height ?? side)
  const surface = {
    backgroundColor: tones[tone].face,
    borderColor: tone === 'plain' ? colors.line : tones[tone].edge,
  }
  const tail = stacked
    ? { top: -TAIL / 2 - 2, left: side / 2 }
    : { top: (seat - TAIL) / 2, left: -TAIL / 2 - 2 }
  const lapis = <Lapis mood={mood} size={side} />
  return (
    <View
      className={stacked ? 'gap-1' : 'flex-row gap-1'}
      style={{ direction: 'ltr' }}
      {...inLanguage(look.language, 'ltr')}
    >
      <View className="justify-center" style={{ width: side, height: seat }}>
        {tap ? (
          <Pressable
            testID="guide"
            role="button"
            aria-label={tap.label}
            onPress={tap.onPress}
            className="rounded-lg"
          >
            {lapis}
          </Pressable>
        ) : (
          lapis
        )}
      </View>
      <View
        className={`justify-center rounded-md border-2 px-2 py-1 ${stacked ? '' : 'flex-1'}`}
        style={surface}
      >
        <View
          className="absolute h-3 w-3 border-b-2 border-l-2"
          style={{ ...surface, ...tail, transform: `rotate(${stacked ? 135 : 45}deg)` }}
        />
        <View {...liveRegion} style={{ direction: look.direction }}>
          {children}
        </View>
      </View>
    </View>
  )
}
