import type { Mood } from '@lapis/rules'
import type { ReactNode } from 'react'

/** Each animation holds a brief move and then a loop in which only the mouth moves. */
export const FRAMES: Record<'move' | 'talk', [number, number]> = { move: [0, 36], talk: [36, 60] }

export const ANIMATIONS: Record<Mood, () => Promise<{ default: object }>> = {
  greeting: () => import('../../../assets/guide/greeting.json'),
  explaining: () => import('../../../assets/guide/explaining.json'),
  calm: () => import('../../../assets/guide/calm.json'),
  thinking: () => import('../../../assets/guide/thinking.json'),
  encouraging: () => import('../../../assets/guide/encouraging.json'),
  happy: () => import('../../../assets/guide/happy.json'),
  celebrating: () => import('../../../assets/guide/celebrating.json'),
  resting: () => import('../../../assets/guide/resting.json'),
}

export interface AnimationProps {
  source: object
  part: keyof typeof FRAMES
  size: number
  /** Shown until the animation can draw. */
  still: ReactNode
  onMoved: () => void
}
