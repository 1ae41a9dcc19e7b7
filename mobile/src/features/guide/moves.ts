import type { Mood } from '@lapis/rules'

export type Act = 'move' | 'talk'

/** Each animation holds a brief move and then a loop in which only the mouth moves. */
export const FRAMES: Record<Act, [number, number]> = { move: [0, 36], talk: [36, 60] }

export const ANIMATIONS: Record<Mood, () => object> = {
  greeting: () => require('../../../assets/guide/greeting.json'),
  explaining: () => require('../../../assets/guide/explaining.json'),
  calm: () => require('../../../assets/guide/calm.json'),
  thinking: () => require('../../../assets/guide/thinking.json'),
  encouraging: () => require('../../../assets/guide/encouraging.json'),
  happy: () => require('../../../assets/guide/happy.json'),
  celebrating: () => require('../../../assets/guide/celebrating.json'),
  resting: () => require('../../../assets/guide/resting.json'),
}
