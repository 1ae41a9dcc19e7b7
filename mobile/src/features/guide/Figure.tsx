import { Drawing } from '@/components/Drawing'
import type { Mood } from '@lapis/rules'
import type { ReactNode } from 'react'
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
  const still = <Drawing svg={stills[mood]} size={size} />
  if (!act) return still
  return <Animation source={ANIMATIONS[mood]()} act={act} size={size} still={still} onMoved={onMoved} />
}
