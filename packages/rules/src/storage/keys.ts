import { buildLearner, LEARNER_COLLECTION_NAMES, type LearnerCollection } from '../saved/collections'
import { NOTHING_SAVED, type Saved } from '../saved/state'

export const JOURNAL_KEY = 'journal'
export const DEVICE_KEYS = ['profiles', 'settings', 'damage'] as const

export type CollectionName = (typeof DEVICE_KEYS)[number] | LearnerCollection | typeof JOURNAL_KEY

export function keysOf(profileId: string): string[] {
  return LEARNER_COLLECTION_NAMES.map((name) => `${name}:${profileId}`)
}

export function collectionOf(key: string): CollectionName {
  return key.split(':')[0] as CollectionName
}

/** The id of the profile that a key belongs to, if it is one of a child's keys. */
export function ownerOf(key: string): string | undefined {
  const name = LEARNER_COLLECTION_NAMES.find((candidate) => key.startsWith(`${candidate}:`))
  return (name && key.slice(name.length + 1)) || undefined
}

export function isStorageKey(key: string): boolean {
  return [...DEVICE_KEYS, JOURNAL_KEY].includes(key) || ownerOf(key) !== undefined
}

/** Storage key → its value. */
export type Entries = Map<string, unknown>

export function toEntries(saved: Saved): Entries {
  return new Map<string, unknown>([
    ...DEVICE_KEYS.map((name) => [name, saved[name]] as const),
    ...Object.entries(saved.learners).flatMap(([profileId, learner]) =>
      LEARNER_COLLECTION_NAMES.map((name) => [`${name}:${profileId}`, learner[name]] as const),
    ),
  ])
}

/** The state that decoded entries stand for. A key that is not among them counts as empty. */
export function fromEntries(entries: Entries): Saved {
  const device = Object.fromEntries(
    DEVICE_KEYS.map((name) => [name, entries.get(name) ?? NOTHING_SAVED[name]]),
  ) as Omit<Saved, 'learners'>
  const learners = device.profiles.map(({ id }) => [
    id,
    buildLearner((name, { empty }) => entries.get(`${name}:${id}`) ?? empty),
  ])
  return { ...device, learners: Object.fromEntries(learners) }
}
