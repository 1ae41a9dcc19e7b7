import type { Grade, Item, ItemType } from '@lapis/curriculum'
import type { TopicRef } from '../progress'
import type { Damage, Preferences, Profile, Session, Settings } from '../records'
import type { Move } from '../session/play'
import type { Learner } from './collections'

export { newLearner, type Learner } from './collections'

export interface Saved {
  profiles: Profile[]
  settings: Partial<Settings>
  damage: Damage[]
  learners: Record<string, Learner>
}

/** Everything of one child. */
export interface Child {
  profile: Profile
  learner: Learner
}

export const NOTHING_SAVED: Saved = { profiles: [], settings: {}, damage: [], learners: {} }

export function activeProfileOf({ profiles, settings }: Saved): Profile | undefined {
  return profiles.find(({ id }) => id === settings.activeProfileId) ?? profiles[0]
}

/** What was chosen for the active child, or for the device while it has no profile. */
export function chosenPreferences(saved: Saved): Partial<Preferences> {
  return saved.learners[activeProfileOf(saved)?.id ?? '']?.preferences ?? saved.settings
}

export function devicePreferences(settings: Saved['settings']): Partial<Preferences> {
  const preferences = { ...settings }
  delete preferences.activeProfileId
  return preferences
}

export interface ProfileFields {
  name: string
  avatarColor: number
  startGrade: Grade
}

export type LearnerEvent =
  | { type: 'dayOpened' | 'progressReset' | 'gameFinished' }
  | { type: 'sessionStarted'; session: Session }
  | { type: 'sessionPaused' | 'sessionResumed' | 'sessionDropped'; sessionId: string }
  | { type: 'played'; sessionId: string; item: Item; move: Move }
  | { type: 'demoSeen'; itemType: ItemType }
  | { type: 'preferencesChanged'; changes: Partial<Preferences> }
  | { type: 'gameScored'; points: number }

export type DeviceEvent =
  | { type: 'profileCreated' | 'profileEdited'; id: string; fields: ProfileFields }
  | { type: 'profileDeleted'; id: string }
  | { type: 'settingsChanged'; changes: Partial<Settings> }
  | { type: 'childrenRestored'; children: Child[] }
  | { type: 'damageFound'; damage: Omit<Damage, 'dismissed'> }
  | { type: 'damageDismissed' }

export type AppEvent = DeviceEvent | (LearnerEvent & { profileId: string })

/** What the rules are told of the world when an event happens. */
export interface EventContext {
  /** An ISO timestamp. */
  at: string
  /** The local day, as YYYY-MM-DD. */
  date: string
  topics: TopicRef[]
  newId: () => string
}
