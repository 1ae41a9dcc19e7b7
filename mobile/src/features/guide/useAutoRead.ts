import { useSettings } from '@/stores/settings'
import { saySoon, type Effect } from '@/stores/voice'
import { useEffect, useEffectEvent } from 'react'

interface Options {
  effect?: Effect
  /** What is said when auto-read is off. */
  anyway?: () => string[]
}

/** Each time `cue` changes: stops the voice, plays the effect, and says the texts if auto-read is on. */
export function useAutoRead(cue: string, texts: string[], { effect, anyway }: Options = {}): void {
  const read = useEffectEvent(() =>
    saySoon(useSettings.getState().autoRead ? texts : (anyway?.() ?? []), effect),
  )
  useEffect(() => read(), [cue])
}
