import type { Item } from '@lapis/curriculum'
import { router } from 'expo-router'

export interface GameProps {
  /** The played items that suit the game. */
  items: Item[]
  /** Credits points as they are earned, and the game itself with its last ones. */
  onScore: (points: number, finished: boolean) => void
  onEnd: () => void
}

export function leaveGame(): void {
  router.dismissTo('/games')
}
