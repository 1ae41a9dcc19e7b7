import { Drawing } from '@/components/Drawing'
import type { Mood } from '@lapis/rules'
import { motion } from '@lapis/theme'
import { useEffect, useState, type ReactNode } from 'react'
import stills from '../../../assets/guide/stills.json'
import { Animation } from './Animation'
import { ANIMATIONS, type Act } from './moves'

export interface FigureProps {
  mood: Mood
  size: number
  /** Null keeps him still. */
  act: Act | null
  onMoved: () => void
}

export function Figure({ mood, size, act, onMoved }: FigureProps): ReactNode {
  const [source, setSource] = useState<object>()
  const acting = act !== null
  useEffect(() => {
    if (!acting) return
    // The still answers the tap; the animation is set up once that is on screen.
    const timer = setTimeout(() => setSource(ANIMATIONS[mood]()), motion.fast)
    return () => clearTimeout(timer)
  }, [mood, acting])
  const still = <Drawing svg={stills[mood]} size={size} />
  if (!source || !act) return still
  return <Animation source={source} act={act} size={size} still={still} onMoved={onMoved} />
}
