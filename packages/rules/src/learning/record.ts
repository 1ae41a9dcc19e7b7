import { GRADES, LEVELS } from '@lapis/curriculum'
import * as v from 'valibot'
import { between, count, day, id, ids, share } from '../fields'

const level = v.picklist(LEVELS)

/** What the child gave, and what was wanted in its place. */
const confusion = { given: id, wanted: id }

/** What an item's first Check showed. A session collects these, so that its end needs no content. */
export const firstTryRecord = v.object({
  itemId: id,
  topicId: id,
  level,
  right: v.boolean(),
  /** The chance of being right by guessing, or null when the clue came first. */
  guess: v.nullable(share),
  confusion: v.optional(v.object(confusion)),
})

/** The FSRS scheduler's state for a level, and the day on which it was last updated. */
const memoryRecord = v.object({
  stability: between(0.001, Number.MAX_VALUE),
  difficulty: between(1, 10),
  on: day,
})

/** What Lapis remembers of one level that has been played. Fields with nothing to say are left out. */
export const masteryRecord = v.object({
  topicId: id,
  level,
  /** The chance that the child knows the level. It is dropped once the level is learned, which is for good. */
  estimate: v.optional(share),
  /** Weak sessions running. */
  weak: v.optional(count),
  /** Sessions played without learning the level, since it last had a rest. */
  run: v.optional(count),
  /** The day on which the level was set aside, until it is played again. */
  restedOn: v.optional(day),
  /** How often it has been set aside. */
  rests: v.optional(count),
  /** The day from which the warm-up may ask it. */
  dueOn: day,
  memory: v.optional(memoryRecord),
  /** Items missed on the first try and not yet made good, the latest last. */
  missed: v.optional(ids),
  confusions: v.optional(v.array(v.object({ ...confusion, times: count }))),
})

export const milestonesRecord = v.object({
  /** The grades whose Review has been open. Topics that an update adds don't close it again. */
  openReviews: v.array(v.picklist(GRADES)),
  /** The day of the last finished warm-up. */
  warmedUpOn: day,
})

export type FirstTry = v.InferOutput<typeof firstTryRecord>
export type Mastery = v.InferOutput<typeof masteryRecord>
export type Milestones = Partial<v.InferOutput<typeof milestonesRecord>>
export type Confusion = NonNullable<Mastery['confusions']>[number]
