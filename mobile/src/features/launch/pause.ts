import { create } from 'zustand'

/** The session that was paused since the app started. Lapis rests by it, and greets the child back to any other. */
export const usePausedHere = create<{ sessionId: string | null }>(() => ({ sessionId: null }))
