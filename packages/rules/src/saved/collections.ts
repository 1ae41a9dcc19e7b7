import * as v from 'valibot'
import * as records from '../records'
import { fieldsOf, listOf, oneOf, type Collection } from './shapes'

/**
 * What is stored for each child, each under the key `<name>:<profile id>`. One line here is all that a collection
 * needs to be validated, bounded, saved, reset, deleted, copied and restored.
 */
export const LEARNER_COLLECTIONS = {
  /** Only what was chosen. The rest follows the device. */
  preferences: { ...fieldsOf(records.preferencesRecord), survivesReset: true },
  /** In order of play, the latest last. */
  progress: listOf(records.progressRecord),
  /** One for each level played, in order of play. */
  mastery: listOf(records.masteryRecord, { keepLast: 300 }),
  milestones: fieldsOf(records.milestonesRecord),
  session: oneOf(v.nullable(records.sessionRecord), null),
  results: listOf(records.resultRecord),
  missions: listOf(records.missionRecord),
  badges: listOf(records.badgeRecord),
  /** One for each level started. The bound lets the draws of levels that an update removed fall out. */
  draws: listOf(records.drawRecord, { keepLast: 300 }),
  /** The item types whose demonstration has been seen. */
  demos: listOf(records.demoRecord),
}

export type LearnerCollection = keyof typeof LEARNER_COLLECTIONS

/** All that is stored for one profile, apart from the profile itself. */
export type Learner = { [Name in LearnerCollection]: (typeof LEARNER_COLLECTIONS)[Name]['empty'] }

export const LEARNER_COLLECTION_NAMES = Object.keys(LEARNER_COLLECTIONS) as LearnerCollection[]

export function buildLearner(
  valueOf: (name: LearnerCollection, shape: Collection<unknown>) => unknown,
): Learner {
  return Object.fromEntries(
    LEARNER_COLLECTION_NAMES.map((name) => [name, valueOf(name, LEARNER_COLLECTIONS[name])]),
  ) as Learner
}

export function newLearner(): Learner {
  return buildLearner((_, { empty }) => empty)
}

export function resetLearner(learner: Learner): Learner {
  return buildLearner((name, { empty, survivesReset }) => (survivesReset ? learner[name] : empty))
}

export function withinBounds(learner: Learner): Learner {
  return buildLearner((name, { keepLast = Infinity }) => {
    const value = learner[name]
    return Array.isArray(value) && value.length > keepLast ? value.slice(-keepLast) : value
  })
}
