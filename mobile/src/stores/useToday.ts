import { localDate } from '@/services/clock'
import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

/** One timer set for midnight would miss a sleeping device, and a change of clock or zone. */
const LOOK_EVERY_MS = 10_000

function watchClock(look: () => void): () => void {
  const timer = setInterval(look, LOOK_EVERY_MS)
  const foreground = AppState.addEventListener('change', look)
  return () => {
    clearInterval(timer)
    foreground.remove()
  }
}

const today = (): string => localDate(new Date())

/** The local day, kept current while a screen stays open. */
export function useToday(): string {
  return useSyncExternalStore(watchClock, today)
}
