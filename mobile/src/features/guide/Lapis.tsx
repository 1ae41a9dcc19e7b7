import { View } from '@/components/primitives'
import { useLagging } from '@/components/useLagging'
import { useSettings } from '@/stores/settings'
import { useVoice } from '@/stores/voice'
import type { Mood } from '@lapis/rules'
import { memo, useState, type ReactNode } from 'react'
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
    <View testID={`mood-${mood}`} aria-hidden style={{ width: size, height: size, pointerEvents: 'none' }}>
      <Figure mood={mood} size={size} act={animations ? act : null} onMoved={() => setMoved(true)} />
    </View>
  )
})

/** He moves briefly when his mood changes, moves his mouth while he speaks, and otherwise keeps still. */
export function Lapis({ mood, size }: Props): ReactNode {
  const shown = useLagging(mood)
  return <InMood key={shown} mood={shown} size={size} />
}
