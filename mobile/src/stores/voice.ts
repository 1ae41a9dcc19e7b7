import { play } from '@/services/player'
import type { Sound } from '@/services/sound'
import { clipName } from '@lapis/curriculum'
import { motion } from '@lapis/theme'
import { create } from 'zustand'
import { useSettings } from './settings'

export type Effect = Extract<Sound, { effect: string }>['effect']

interface Voice {
  /** The texts being said, joined, so that a button can tell whether they are its own. */
  saying: string | null
  /** The last clip failed, or the browser blocked it. */
  failed: boolean
}

export const useVoice = create<Voice>(() => ({ saying: null, failed: false }))

let current: AbortController | undefined
let due: ReturnType<typeof setTimeout> | undefined

function cancelDue(): void {
  clearTimeout(due)
  due = undefined
}

export function hush(): void {
  cancelDue()
  current?.abort()
  current = undefined
  useVoice.setState({ saying: null, failed: false })
}

/** Says Italian texts one after another, after a soft effect if Sounds is on. It cancels what was playing. */
export async function say(texts: string[], effect?: Effect): Promise<void> {
  hush()
  const { signal } = (current = new AbortController())
  if (effect && useSettings.getState().sounds) await play({ effect }, signal).catch(() => {})
  let failed = false
  for (const text of texts) {
    if (signal.aborted) return
    useVoice.setState({ saying: texts.join() })
    // The rest is still worth hearing when one clip fails.
    await play({ clip: clipName(text) }, signal).catch(() => (failed = true))
  }
  if (signal.aborted) return
  current = undefined
  useVoice.setState({ saying: null, failed })
}

/** Changes what is said once the frame that answers a tap is drawn, unless the child asks for something first. */
export function saySoon(texts: string[], effect?: Effect): () => void {
  cancelDue()
  due = setTimeout(() => void say(texts, effect), motion.lag)
  return cancelDue
}

/** What is being said is about to be replaced. */
export function isOutdated(): boolean {
  return due !== undefined
}
