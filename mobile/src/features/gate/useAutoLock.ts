import { reportingUse } from '@/services/activity'
import { useSaved } from '@/stores/saved'
import { GATE_IDLE_MS } from '@lapis/rules'
import { useEffect, useEffectEvent } from 'react'
import { AppState } from 'react-native'

const CHECK_EVERY_MS = 5000

let lastUse = 0
let systemSheetOpen = false

/** A sleeping device runs no timers, so idleness goes by the clock. A clock that was set back counts too. */
const isIdle = (): boolean => Math.abs(Date.now() - lastUse) >= GATE_IDLE_MS

/** The first touch after a long sleep must not count as having been there all along. */
function noteUse(): void {
  if (!isIdle()) lastUse = Date.now()
}

/** Android shows a file picker or a share sheet by sending the app to the background, which is not leaving it. */
export async function withSystemSheet<T>(show: () => Promise<T>): Promise<T> {
  systemSheetOpen = true
  try {
    return await show()
  } finally {
    systemSheetOpen = false
  }
}

/**
 * While `open`, calls `close` when the app is left or has not been used for a while. The props that it gives go on a
 * view around what is open.
 */
export function useAutoLock(open: boolean, close: () => void): object {
  const lock = useEffectEvent(close)
  useEffect(() => {
    if (!open) return
    lastUse = Date.now()
    const timer = setInterval(() => isIdle() && lock(), CHECK_EVERY_MS)
    const appState = AppState.addEventListener('change', (state) => {
      if (isIdle() || (state === 'background' && !systemSheetOpen)) lock()
      // Older browsers never tell that their picker was cancelled.
      if (state === 'active') systemSheetOpen = false
    })
    // A phone's screen reader makes no touches, so a change counts as use too.
    const unsubscribe = useSaved.subscribe(({ saved }, before) => saved !== before.saved && noteUse())
    return () => {
      clearInterval(timer)
      appState.remove()
      unsubscribe()
    }
  }, [open])
  return reportingUse(noteUse)
}
