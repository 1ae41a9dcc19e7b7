import { GRADES, ITEM_TYPES, LEVELS } from '@lapis/curriculum'
import * as v from 'valibot'
import { count, day, id, ids, share, shares, timestamp, upTo } from './fields'

export * from './learning/record'
export * from './session/record'

export const AVATAR_COLOR_COUNT = 12
export const TEXT_SCALES = [1, 1.25, 1.5] as const
export const FONTS = ['standard', 'dyslexic'] as const
export const VOICE_SPEEDS = ['normal', 'slow'] as const
export const BADGE_CODES = ['session', 'threeStars', 'game', 'review', 'final', 'missionDay'] as const

const grade = v.picklist(GRADES)
const level = v.picklist(LEVELS)

export const profileRecord = v.object({
  id,
  name: id,
  avatarColor: upTo(AVATAR_COLOR_COUNT - 1),
  startGrade: grade,
  createdAt: timestamp,
  points: count,
  playerLevel: count,
})

/** What each child has set for themselves. */
export const preferencesRecord = v.object({
  uiLanguage: id,
  font: v.picklist(FONTS),
  textScale: v.picklist(TEXT_SCALES),
  animations: v.boolean(),
  sounds: v.boolean(),
  autoRead: v.boolean(),
  voiceSpeed: v.picklist(VOICE_SPEEDS),
})

/** The device's own preferences are those in force while there is no profile. */
export const settingsRecord = v.object({ ...preferencesRecord.entries, activeProfileId: v.string() })

export const progressRecord = v.object({
  profileId: id,
  topicId: id,
  level,
  bestStars: upTo(3),
  attempts: count,
  lastAccuracy: share,
  updatedAt: timestamp,
})

export const resultRecord = v.object({
  profileId: id,
  kind: v.picklist(['review', 'final']),
  grade: v.nullable(grade),
  score: count,
  total: count,
  perTopic: shares,
  /** How many items each topic had. Only the last result of each assessment keeps this. */
  asked: v.optional(v.record(id, count)),
  /** It was taken before every level that leads to it was learned. */
  early: v.optional(v.literal(true)),
  takenAt: timestamp,
})

export const missionRecord = v.object({
  id,
  profileId: id,
  kind: v.picklist(['sessions', 'stars', 'newTopic', 'game']),
  target: count,
  progress: count,
  date: day,
  state: v.picklist(['open', 'done']),
})

export const badgeRecord = v.object({ id, profileId: id, code: v.picklist(BADGE_CODES), earnedAt: timestamp })

export const drawRecord = v.object({
  topicId: id,
  level,
  itemIds: ids,
  /** The numbers of the items of earlier draws, in one text, which is quicker to validate than a list. */
  seen: v.optional(v.string()),
})

export const demoRecord = v.picklist(ITEM_TYPES)

export const damageRecord = v.object({
  key: id,
  raw: v.string(),
  dismissed: v.boolean(),
  /** For `profiles`: whose points had to be estimated, and whose name, colour or grade had to be made up. */
  rebuilt: v.optional(v.array(v.object({ profileId: id, part: v.picklist(['points', 'details']) }))),
})

export type Profile = v.InferOutput<typeof profileRecord>
export type Preferences = v.InferOutput<typeof preferencesRecord>
export type Settings = v.InferOutput<typeof settingsRecord>
export type TopicProgress = v.InferOutput<typeof progressRecord>
export type AssessmentResult = v.InferOutput<typeof resultRecord>
export type Mission = v.InferOutput<typeof missionRecord>
export type Badge = v.InferOutput<typeof badgeRecord>
export type Draw = v.InferOutput<typeof drawRecord>
export type Damage = v.InferOutput<typeof damageRecord>
