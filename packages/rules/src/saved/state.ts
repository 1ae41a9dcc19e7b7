import type { Grade, Item, ItemType } from '@lapis/curriculum'
import type { TopicRef } from '../progress'
import type {
  AssessmentResult,
  Badge,
  Damage,
  Draw,
  Mission,
  Profile,
  Session,
  Settings,
  TopicProgress,
} from '../records'
import type { Move } from '../session/play'

/** All that is stored for one profile, apart from the profile itself. */
export interface Learner {
  /** In order of play, the latest last. */
  progress: TopicProgress[]
  session: Session | null
  results: AssessmentResult[]
  missions: Mission[]
  badges: Badge[]
  draws: Draw[]
  /** The item types whose demonstration has been seen. */
  demos: ItemType[]
}

export interface Saved {
  profiles: Profile[]
  /** Only what was chosen. The rest follows the device. */
  settings: Partial<Settings>
  damage: Damage[]
  learners: Record<string, Learner>
}

export function newLearner(): Learner {
  return { progress: [], session: null, results: [], missions: [], badges: [], draws: [], demos: [] }
}

export const NOTHING_SAVED: Saved = { profiles: [], settings: {}, damage: [], learners: {} }

export function activeProfileOf({ profiles, settings }: Saved): Profile | undefined {
  return profiles.find(({ id }) => id === settings.activeProfileId) ?? profiles[0]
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
  | { type: 'gameScored'; points: number }

export type DeviceEvent =
  | { type: 'profileCreated' | 'profileEdited'; id: string; fields: ProfileFields }
  | { type: 'profileDeleted'; id: string }
  | { type: 'settingsChanged'; changes: Partial<Settings> }
  | { type: 'damageFound'; key: string; raw: string }
  | { type: 'damageDismissed' }

export type AppEvent = DeviceEvent | (LearnerEvent & { profileId: string })

/** What the rules are told of the world when an event happens. */
export interface Occasion {
  /** An ISO timestamp. */
  at: string
  /** The local day, as YYYY-MM-DD. */
  date: string
  topics: TopicRef[]
  newId: () => string
}
