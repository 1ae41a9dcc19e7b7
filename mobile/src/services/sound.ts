export type Sound = { clip: string } | { effect: 'right' | 'finished' }

interface Playback {
  stop: AbortSignal
  /** 1 is the sound's own speed. The pitch stays the same. */
  rate?: number
  /** Told how many seconds into the sound the player is, when it starts and now and then after. */
  onPosition?: (seconds: number) => void
}

/**
 * Resolves when the sound ends or `stop` aborts, and rejects when it can't be played.
 * It gives "interrupted" when the system paused it, for a call or for headphones that were pulled out.
 */
export type Play = (sound: Sound, playback: Playback) => Promise<'interrupted' | void>
