import { useSettings } from '@/stores/settings'
import { hush, say, type Effect } from '@/stores/voice'
import { useEffect, useEffectEvent } from 'react'

const AFTER_FRAME_MS = 40

/** Each time `moment` changes: stops the voice, plays the effect, and says the texts if auto-read is on. */
export function useAutoRead(moment: string, texts: string[], effect?: Effect): void {
  const read = useEffectEvent(() => {
    const { autoRead } = useSettings.getState()
    if (autoRead || effect) void say(autoRead ? texts : [], effect)
  })
  useEffect(() => {
    hush()
    // Starting a sound takes a few milliseconds, which the frame that answers the tap should not wait for.
    const timer = setTimeout(read, AFTER_FRAME_MS)
    return () => clearTimeout(timer)
  }, [moment])
}
