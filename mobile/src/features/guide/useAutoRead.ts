import { useSettings } from '@/stores/settings'
import { saySoon, type Effect } from '@/stores/voice'
import { useEffect, useEffectEvent } from 'react'

/** Each time `moment` changes: stops the voice, plays the effect, and says the texts if auto-read is on. */
export function useAutoRead(moment: string, texts: string[], effect?: Effect): void {
  const read = useEffectEvent(() => saySoon(useSettings.getState().autoRead ? texts : [], effect))
  useEffect(() => read(), [moment])
}
