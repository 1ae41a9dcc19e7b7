import { masteryFromStars, milestonesFromFormat1 } from '../learning/migrate'
import type { Learner, LearnerCollection } from '../saved/collections'
import { devicePreferences, type Saved } from '../saved/state'
import { sessionFromFormat1 } from '../session/migrate'
import type { CollectionName } from './keys'

type Sources = Learner & Pick<Saved, 'settings'>

/** Gives one of the same child's collections, or the device's settings, already in the current format. */
export type ReadSource = <Name extends keyof Sources>(name: Name) => Sources[Name]

interface Migration {
  /** Converts a stored value from the format before. What it gives is validated afterwards. */
  changed: { [Name in CollectionName]?: (data: unknown) => unknown }
  /** Makes a new collection for a child who lacks it. A collection that starts empty needs no entry. */
  added: { [Name in LearnerCollection]?: (read: ReadSource) => Learner[Name] }
}

/** The first step leads from format 1 to format 2, and so on. A step that has been released is never edited. */
const MIGRATIONS: Migration[] = [
  {
    changed: { session: sessionFromFormat1 },
    added: {
      preferences: (read) => devicePreferences(read('settings')),
      mastery: (read) => masteryFromStars(read('progress')),
      milestones: (read) => milestonesFromFormat1(read('progress')),
    },
  },
]

export const FORMAT_VERSION = MIGRATIONS.length + 1

export const ADDED_COLLECTIONS: Migration['added'] = Object.assign(
  {},
  ...MIGRATIONS.map(({ added }) => added),
)

export function migrate(name: CollectionName, version: number, data: unknown): unknown {
  return MIGRATIONS.slice(version - 1).reduce(
    (older, { changed }) => (changed[name] ? changed[name](older) : older),
    data,
  )
}
