import type { ViewStyle } from '@/components/primitiveProps'
import { View } from '@/components/primitives'
import { colors, spacing, tones, type Tone } from '@lapis/theme'
import type { ReactNode } from 'react'

interface Props {
  tone?: Tone
  /** The edge whose tail points at Lapis, and how far along it the tail is. */
  tail: { edge: 'left' | 'top'; at: number }
  className?: string
  style?: ViewStyle
  children: ReactNode
}

const TAIL = spacing[3]
const OUTSIDE = -TAIL / 2 - 2

export function SpeechBubble({ tone = 'plain', tail, className, style, children }: Props): ReactNode {
  const surface = {
    backgroundColor: tones[tone].face,
    borderColor: tone === 'plain' ? colors.line : tones[tone].edge,
  }
  const along = tail.at - TAIL / 2
  const tip =
    tail.edge === 'top'
      ? { top: OUTSIDE, left: along, transform: 'rotate(135deg)' }
      : { top: along, left: OUTSIDE, transform: 'rotate(45deg)' }
  return (
    <View className={`rounded-md border-2 ${className ?? ''}`} style={{ ...surface, ...style }}>
      <View className="absolute h-3 w-3 border-b-2 border-l-2" style={{ ...surface, ...tip }} />
      {children}
    </View>
  )
}
