export type Sound = { clip: string } | { effect: 'right' | 'finished' }

/** Resolves when the sound ends or `stop` aborts, and rejects when it can't be played. */
export type Play = (sound: Sound, stop: AbortSignal) => Promise<void>
