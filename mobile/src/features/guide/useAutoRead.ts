import { useSettings } from '@/stores/settings'
import { hush, say, useVoice, type Effect } from '@/stores/voice'
import { motion } from '@lapis/theme'
import { useEffect, useEffectEvent } from 'react'

/** Each time `moment` changes: stops the voice, plays the effect, and says the texts if auto-read is on. */
export function useAutoRead(moment: string, texts: string[], effect?: Effect): void {
  const read = useEffectEvent(() => {
    // What the child has asked to hear in the meantime goes first.
    if (useVoice.getState().saying !== null) return
    const { autoRead } = useSettings.getState()
    if (autoRead || effect) void say(autoRead ? texts : [], effect)
  })
  useEffect(() => {
    hush()
    const timer = setTimeout(read, motion.lag)
    return () => clearTimeout(timer)
  }, [moment])
}
