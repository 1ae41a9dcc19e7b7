import { create } from 'zustand'

/** How much of the voice and worksheets is on this device, from 0 to 1. Null until the app itself is. */
export const useOfflineShare = create<{ share: number | null }>(() => ({ share: null }))
