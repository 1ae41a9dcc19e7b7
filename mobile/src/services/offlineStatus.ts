import { create } from 'zustand'

export type OfflineStatus =
  /** The worker has not answered yet. */
  | { stage: 'checking' }
  /** The app itself is not on this device. */
  | { stage: 'unavailable' }
  | { stage: 'saving'; percent: number }
  /** What the child needs is saved, and the rest takes a grown-up's word. */
  | { stage: 'waiting'; percent: number; megabytesLeft: number }
  | { stage: 'complete' }

export const useOfflineStatus = create<OfflineStatus>(() => ({ stage: 'checking' }))
