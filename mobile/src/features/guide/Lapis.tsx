import { Drawing } from '@/components/Drawing'
import { View } from '@/components/primitives'
import { useSettings } from '@/stores/settings'
import { useVoice } from '@/stores/voice'
import type { Mood } from '@lapis/rules'
import { motion } from '@lapis/theme'
import { useEffect, useState, type ReactNode } from 'react'
import stills from '../../../assets/guide/stills.json'
import { Animation } from './Animation'
import { ANIMATIONS } from './moves'

interface Props {
  mood: Mood
  size: number
}

function Lively({ mood, size, still }: Props & { still: ReactNode }): ReactNode {
  const speaking = useVoice(({ saying }) => saying !== null)
  const [moved, setMoved] = useState(mood === 'calm')
  const [source, setSource] = useState<object>()
  useEffect(() => {
    // The still answers the tap; the animation is set up once that is on screen. Without it, the still stays.
    const timer = setTimeout(
      () =>
        ANIMATIONS[mood]().then(
          (file) => setSource(file.default),
          () => {},
        ),
      motion.fast,
    )
    return () => clearTimeout(timer)
  }, [mood])
  if (!source || (moved && !speaking)) return still
  return (
    <Animation
      source={source}
      part={moved ? 'talk' : 'move'}
      size={size}
      still={still}
      onMoved={() => setMoved(true)}
    />
  )
}

/** He moves briefly when his mood changes, moves his mouth while he speaks, and otherwise keeps still. */
export function Lapis({ mood, size }: Props): ReactNode {
  const animations = useSettings((settings) => settings.animations)
  const still = <Drawing svg={stills[mood]} size={size} />
  return (
    <View testID={`mood-${mood}`} aria-hidden style={{ width: size, height: size, pointerEvents: 'none' }}>
      {animations ? <Lively key={mood} mood={mood} size={size} still={still} /> : still}
    </View>
  )
}
