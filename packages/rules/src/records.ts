import { GRADES, ITEM_TYPES, LEVELS } from '@lapis/curriculum'
import * as v from 'valibot'

export const AVATAR_COLOR_COUNT = 12
export const TEXT_SCALES = [1, 1.25, 1.5] as const
export const FONTS = ['standard', 'dyslexic'] as const
export const BADGE_CODES = ['session', 'threeStars', 'game', 'review', 'final', 'missionDay'] as const

const id = v.pipe(v.string(), v.nonEmpty())
const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0))
const upTo = (most: number): v.GenericSchema<number> => v.pipe(count, v.maxValue(most))
const share = v.pipe(v.number(), v.minValue(0), v.maxValue(1))
const timestamp = v.pipe(v.string(), v.isoTimestamp())
const grade = v.picklist(GRADES)
const level = v.picklist(LEVELS)
const placement = v.array(v.nullable(count))

export const profileRecord = v.object({
  id,
  name: id,
  avatarColor: upTo(AVATAR_COLOR_COUNT - 1),
  startGrade: grade,
  createdAt: timestamp,
  points: count,
  playerLevel: count,
})

export const settingsRecord = v.object({
  uiLanguage: id,
  font: v.picklist(FONTS),
  textScale: v.picklist(TEXT_SCALES),
  animations: v.boolean(),
  sounds: v.boolean(),
  autoRead: v.boolean(),
  activeProfileId: v.string(),
})

export const progressRecord = v.object({
  profileId: id,
  topicId: id,
  level,
  bestStars: upTo(3),
  attempts: count,
  lastAccuracy: share,
  updatedAt: timestamp,
})

export const sessionRecord = v.pipe(
  v.object({
    id,
    profileId: id,
    kind: v.picklist(['topic', 'review', 'final', 'game']),
    topicId: v.nullable(id),
    level: v.nullable(level),
    grade: v.nullable(grade),
    /** Picks the praise, so that it varies and yet comes back the same after a pause. */
    seed: count,
    itemIds: v.pipe(v.array(id), v.nonEmpty()),
    /** For each item: its topic, a fingerprint of its content and the order of its options. */
    dealt: v.array(v.object({ topicId: id, fingerprint: id, order: v.array(count) })),
    index: count,
    triesOnCurrent: upTo(2),
    correctFirstTry: count,
    status: v.picklist(['active', 'paused', 'done']),
    outcomes: v.array(v.picklist(['first', 'second', 'shown'])),
    /** The unfinished answer: where each option of the current item is. */
    placed: placement,
    /** The sort card that waits for its group. */
    held: v.nullable(count),
    /** The answer of the first wrong try, from which the hint and the tried marks follow. */
    missed: v.nullable(placement),
    hintAsked: v.boolean(),
  }),
  v.check(
    ({ itemIds, dealt, index, outcomes }) =>
      dealt.length === itemIds.length && index < itemIds.length && [0, 1].includes(outcomes.length - index),
  ),
  v.check(
    ({ outcomes, correctFirstTry }) =>
      correctFirstTry === outcomes.filter((outcome) => outcome === 'first').length,
  ),
)

export const resultRecord = v.object({
  profileId: id,
  kind: v.picklist(['review', 'final']),
  grade: v.nullable(grade),
  score: count,
  total: count,
  perTopic: v.record(id, share),
  takenAt: timestamp,
})

export const missionRecord = v.object({
  id,
  profileId: id,
  kind: v.picklist(['sessions', 'stars', 'newTopic', 'game']),
  target: count,
  progress: count,
  date: v.pipe(v.string(), v.isoDate()),
  state: v.picklist(['open', 'done']),
})

export const badgeRecord = v.object({ id, profileId: id, code: v.picklist(BADGE_CODES), earnedAt: timestamp })

export const drawRecord = v.object({ topicId: id, level, itemIds: v.array(id) })

export const demoRecord = v.picklist(ITEM_TYPES)

export const damageRecord = v.object({ key: id, raw: v.string(), dismissed: v.boolean() })

export type Profile = v.InferOutput<typeof profileRecord>
export type Settings = v.InferOutput<typeof settingsRecord>
export type TopicProgress = v.InferOutput<typeof progressRecord>
export type Session = v.InferOutput<typeof sessionRecord>
export type Outcome = Session['outcomes'][number]
export type AssessmentResult = v.InferOutput<typeof resultRecord>
export type Mission = v.InferOutput<typeof missionRecord>
export type Badge = v.InferOutput<typeof badgeRecord>
export type Draw = v.InferOutput<typeof drawRecord>
export type Damage = v.InferOutput<typeof damageRecord>
