import { Control } from '@/components/Control'
import { View } from '@/components/primitives'
import { afterPaint } from '@/services/afterPaint'
import { useSettings } from '@/stores/settings'
import { useVoice } from '@/stores/voice'
import type { Mood } from '@lapis/rules'
import { memo, useEffect, useState, type ReactNode } from 'react'
import { Figure } from './Figure'

interface Props {
  mood: Mood
  size: number
}

const InMood = memo(function InMood({ mood, size }: Props): ReactNode {
  const animations = useSettings((settings) => settings.animations)
  const speaking = useVoice(({ saying }) => saying !== null)
  const [moved, setMoved] = useState(mood === 'calm')
  const act = moved ? (speaking ? 'talk' : null) : 'move'
  return (
    <View testID={`mood-${mood}`} aria-hidden pointerEvents="none" style={{ width: size, height: size }}>
      <Figure mood={mood} size={size} act={animations ? act : null} onMoved={() => setMoved(true)} />
    </View>
  )
})

/** He moves briefly when his mood changes, moves his mouth while he speaks, and otherwise keeps still. */
export function Lapis({ mood, size }: Props): ReactNode {
  const [shown, setShown] = useState(mood)
  // A new pose is costly to draw, so the words that answer a tap go first.
  useEffect(() => afterPaint(() => setShown(mood)), [mood])
  return <InMood key={shown} mood={shown} size={size} />
}

export interface LapisTap {
  label: string
  onPress: () => void
}

export function LapisButton({ mood, size, ...tap }: Props & LapisTap): ReactNode {
  return (
    <Control testID="guide" className="rounded-lg" {...tap}>
      <Lapis mood={mood} size={size} />
    </Control>
  )
}
