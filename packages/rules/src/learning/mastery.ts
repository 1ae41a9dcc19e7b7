import { LEVELS, type Level } from '@lapis/curriculum'
import { levelProgress, type LevelRef, type TopicRef } from '../progress'
import type { Session, SessionOf } from '../session/record'
import { starsFor } from '../session/scoring'
import { countConfusions } from './confusions'
import { estimateAfter, LEARNED_ESTIMATE } from './estimate'
import type { FirstTry, Mastery } from './record'
import { daysAfter, rescheduled } from './schedule'

/** A session with fewer stars than this is weak. */
export const GOOD_STARS = 2
const WEAK_BEFORE_LESSON = 2
const SESSIONS_BEFORE_REST = 3
/** Each rest is longer, so that two hard levels can't take turns for weeks and keep all others out. */
const DAYS_OF_REST = [1, 3, 7]
const LEVELS_TO_WORK_ON = 3

export function isLearned(record: Mastery | undefined): boolean {
  return record !== undefined && record.estimate === undefined
}

export function learnedLevels(mastery: Mastery[], topicId: string): Level[] {
  return LEVELS.filter((level) => isLearned(levelProgress(mastery, topicId, level)))
}

/** Levels learned out of the levels of these topics, from 0 to 1. */
export function completion(mastery: Mastery[], topics: TopicRef[]): number {
  const ids = new Set(topics.map(({ id }) => id))
  const learned = mastery.filter((record) => ids.has(record.topicId) && isLearned(record))
  return learned.length / (topics.length * LEVELS.length)
}

/** After two weak sessions running. A child who stays stuck gets one session in three without it. */
export function needsLessonAgain(record: Mastery | undefined): boolean {
  const weak = record?.weak ?? 0
  return weak >= WEAK_BEFORE_LESSON && weak % SESSIONS_BEFORE_REST !== 1
}

/** Whether a level that was set aside is still within its days of rest. A clock set back ends them. */
export function restsOnDay({ restedOn, rests = 1 }: Mastery, today: string): boolean {
  if (restedOn === undefined || today < restedOn) return false
  return today < daysAfter(restedOn, DAYS_OF_REST[rests - 1] ?? DAYS_OF_REST.at(-1)!)
}

export function startsWithLesson(mastery: Mastery[], { topicId, level }: LevelRef): boolean {
  const record = levelProgress(mastery, topicId, level)
  return !record || needsLessonAgain(record)
}

/** The record with these tries in its schedule and its confusions, which last while there is work to do. */
function practised(record: Omit<Mastery, 'dueOn'>, tries: FirstTry[], today: string): Mastery {
  const next = { ...record, ...rescheduled(record, tries, today) }
  const confusions = isLearned(next) && !next.missed ? [] : countConfusions(record.confusions ?? [], tries)
  const fields = Object.entries({ ...next, confusions: confusions.length > 0 ? confusions : undefined })
  return Object.fromEntries(fields.filter(([, value]) => value !== undefined)) as Mastery
}

/** Every level's record after a finished session of one of them. They stay in order of play, the latest last. */
export function afterLevel(mastery: Mastery[], session: SessionOf<'topic'>, today: string): Mastery[] {
  const { topicId, level, firstTries, correctFirstTry, itemIds } = session
  const before = levelProgress(mastery, topicId, level)
  const estimate = estimateAfter(before?.estimate, firstTries)
  const learned = isLearned(before) || correctFirstTry === itemIds.length || estimate >= LEARNED_ESTIMATE
  const hadItsRest = before?.restedOn !== undefined && before.restedOn !== today
  const run = (hadItsRest ? 0 : (before?.run ?? 0)) + 1
  const record = {
    ...before,
    topicId,
    level,
    estimate: learned ? undefined : Number(estimate.toPrecision(3)),
    weak: starsFor(correctFirstTry) < GOOD_STARS ? (before?.weak ?? 0) + 1 : undefined,
    run: learned ? undefined : run,
    rests: learned ? undefined : run === SESSIONS_BEFORE_REST ? (before?.rests ?? 0) + 1 : before?.rests,
    restedOn: !learned && run >= SESSIONS_BEFORE_REST ? today : undefined,
  }
  return [...mastery.filter((other) => other !== before), practised(record, firstTries, today)]
}

/**
 * The records after a warm-up, an assessment or a session that was given up. These decide what comes back in the
 * warm-up, and never what is learned. A level that the child has not played yet stays out of it.
 */
export function afterPractice(mastery: Mastery[], session: Session, today: string): Mastery[] {
  if (session.firstTries.length === 0) return mastery
  return mastery.map((record) => {
    const tries = session.firstTries.filter(
      ({ topicId, level }) => topicId === record.topicId && level === record.level,
    )
    // A warm-up asks for a level's misses, and stands for those that it had no room for.
    const asked = session.kind === 'warmup' ? { ...record, missed: undefined } : record
    return tries.length > 0 ? practised(asked, tries, today) : record
  })
}

/** Levels not yet learned, the least known first, and then learned ones with misses to make good. */
export function levelsToWorkOn(mastery: Mastery[], topics: TopicRef[]): Mastery[] {
  const standing = ({ estimate, missed = [] }: Mastery): number => estimate ?? 1 + 1 / missed.length
  return mastery
    .filter(
      (record) => (!isLearned(record) || record.missed) && topics.some(({ id }) => id === record.topicId),
    )
    .sort((a, b) => standing(a) - standing(b))
    .slice(0, LEVELS_TO_WORK_ON)
}
