import { TOPICS } from '@/content/catalog'
import { localDate } from '@/services/clock'
import { newId } from '@/services/identity'
import { storage, warmUpStorage } from '@/services/storage'
import {
  activeProfileOf,
  Persistence,
  newLearner,
  NOT_OPENED,
  type AppEvent,
  type PersistenceState,
  type Learner,
  type LearnerEvent,
  type EventContext,
  type Profile,
} from '@lapis/rules'
import { create } from 'zustand'

const NO_LEARNER = newLearner()
const FIRST_RETRY_MS = 1000
const SLOWEST_RETRY_MS = 15_000

warmUpStorage()

export const useSaved = create<PersistenceState>(() => NOT_OPENED)

function now(): EventContext {
  const date = new Date()
  return { at: date.toISOString(), date: localDate(date), topics: TOPICS, newId }
}

let persistence: Persistence | undefined

let retry: ReturnType<typeof setTimeout> | undefined
let retryMs = FIRST_RETRY_MS

export function retryStorage(): void {
  void persistence?.sync()
}

/** A failed read or write is tried again at each change, and also unasked, at growing intervals. */
function scheduleRetry({ unread, notSaved }: PersistenceState): void {
  clearTimeout(retry)
  if (!unread && !notSaved) retryMs = FIRST_RETRY_MS
  else
    retry = setTimeout(() => {
      retryMs = Math.min(retryMs * 2, SLOWEST_RETRY_MS)
      retryStorage()
    }, retryMs)
}

/** Reads the stored data afresh, and resolves once that has succeeded or failed. No event is taken before this. */
export function openSaved(): Promise<void> {
  return new Promise((opened, failed) => {
    persistence = new Persistence(storage, now, (state) => {
      useSaved.setState(state)
      scheduleRetry(state)
      opened()
    })
    persistence.sync().catch(failed)
  })
}

export function dispatch(event: AppEvent): void {
  void persistence?.dispatch(event)
}

function learnerOf({ saved }: PersistenceState): Learner {
  return saved.learners[activeProfileOf(saved)?.id ?? ''] ?? NO_LEARNER
}

export function activeProfileId(): string | undefined {
  return activeProfileOf(useSaved.getState().saved)?.id
}

export function activeLearner(): Learner {
  return learnerOf(useSaved.getState())
}

export function dispatchForLearner(event: LearnerEvent): void {
  const profileId = activeProfileId()
  if (profileId) dispatch({ ...event, profileId })
}

export function useProfile(): Profile | undefined {
  return useSaved(({ saved }) => activeProfileOf(saved))
}

export function useProfileId(): string | undefined {
  return useSaved(({ saved }) => activeProfileOf(saved)?.id)
}

export function useLearner<K extends keyof Learner>(collection: K): Learner[K] {
  return useSaved((state) => learnerOf(state)[collection])
}
