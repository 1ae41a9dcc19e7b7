import { TOPICS } from '@/content/catalog'
import { localDate } from '@/services/clock'
import { newId } from '@/services/identity'
import { storage } from '@/services/storage'
import {
  activeProfileOf,
  Keeper,
  newLearner,
  NOTHING_SAVED,
  type AppEvent,
  type Kept,
  type Learner,
  type LearnerEvent,
  type Occasion,
  type Profile,
} from '@lapis/rules'
import { create } from 'zustand'

const NO_LEARNER = newLearner()

export const useSaved = create<Kept>(() => ({ saved: NOTHING_SAVED, notSaved: false, newerData: false }))

function now(): Occasion {
  const moment = new Date()
  return { at: moment.toISOString(), date: localDate(moment), topics: TOPICS, newId }
}

let keeper: Keeper | undefined

/** Reads the stored data afresh. No event is taken before this. */
export function openSaved(): Promise<void> {
  keeper = new Keeper(storage, now, useSaved.setState)
  return keeper.sync()
}

export function dispatch(event: AppEvent): void {
  void keeper?.dispatch(event)
}

function learnerOf({ saved }: Kept): Learner {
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
  return useSaved((kept) => learnerOf(kept)[collection])
}
