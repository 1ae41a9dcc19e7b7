import { wordStartsOf } from '@/content/chunks'
import { afterPaint } from '@/services/afterPaint'
import { play } from '@/services/player'
import type { Sound } from '@/services/sound'
import { clipName } from '@lapis/curriculum'
import { create } from 'zustand'
import { useSettings } from './settings'

export type Effect = Extract<Sound, { effect: string }>['effect']

interface Voice {
  /** The texts being said, joined, so that a button can tell whether they are its own. */
  saying: string | null
  /** The text whose clip is sounding, and which of its words. A clip without timings has no word. */
  reading: { text: string; word: number | null } | null
  /** The last clip failed, or the browser blocked it. */
  failed: boolean
}

const RATES = { normal: 1, slow: 0.8 }

export const useVoice = create<Voice>(() => ({ saying: null, reading: null, failed: false }))

let current: AbortController | undefined
let cancelNext: (() => void) | undefined

function dropNext(): void {
  cancelNext?.()
  cancelNext = undefined
}

export function stopVoice(): void {
  dropNext()
  current?.abort()
  current = undefined
  useVoice.setState({ saying: null, reading: null, failed: false })
}

/** Plays one text's clip. Between the player's reports of its position, a timer moves the mark from word to word. */
async function readAloud(text: string, stop: AbortSignal): ReturnType<typeof play> {
  const clip = clipName(text)
  const starts = wordStartsOf(clip)
  const rate = RATES[useSettings.getState().voiceSpeed]
  let timer: ReturnType<typeof setTimeout> | undefined
  let reached = -1
  const onPosition = (seconds: number): void => {
    if (stop.aborted) return
    // A late report never takes the mark back.
    const word = Math.max(0, reached, starts?.findLastIndex((start) => start <= seconds) ?? 0)
    if (word > reached) useVoice.setState({ reading: { text, word: starts ? word : null } })
    reached = word
    clearTimeout(timer)
    const next = starts?.[word + 1]
    if (next !== undefined) timer = setTimeout(() => onPosition(next), ((next - seconds) * 1000) / rate)
  }
  try {
    return await play({ clip }, { stop, rate, onPosition })
  } finally {
    clearTimeout(timer)
    if (!stop.aborted) useVoice.setState({ reading: null })
  }
}

/** Says Italian texts one after another, after a soft effect if Sounds is on. It cancels what was playing. */
export async function say(texts: string[], effect?: Effect): Promise<void> {
  stopVoice()
  const { signal: stop } = (current = new AbortController())
  const chime = effect && useSettings.getState().sounds
  let outcome = chime ? await play({ effect }, { stop }).catch(() => {}) : undefined
  let failed = false
  for (const text of texts) {
    if (stop.aborted || outcome === 'interrupted') break
    useVoice.setState({ saying: texts.join() })
    // The rest is still worth hearing when one clip fails.
    outcome = await readAloud(text, stop).catch(() => void (failed = true))
  }
  if (stop.aborted) return
  current = undefined
  useVoice.setState({ saying: null, failed })
}

/** Changes what is said once the frame that answers a tap is drawn, unless the child asks for something first. */
export function saySoon(texts: string[], effect?: Effect): () => void {
  dropNext()
  cancelNext = afterPaint(() => void say(texts, effect))
  return dropNext
}

/** What is being said is about to be replaced. */
export function isOutdated(): boolean {
  return cancelNext !== undefined
}
