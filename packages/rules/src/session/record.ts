import { GRADES, LEVELS } from '@lapis/curriculum'
import * as v from 'valibot'
import { count, id } from '../fields'
import { firstTryRecord } from '../learning/record'

const placement = v.array(v.nullable(count))

/** What a session is of. */
const planRecord = v.variant('kind', [
  v.object({ kind: v.literal('topic'), topicId: id, level: v.picklist(LEVELS) }),
  v.object({ kind: v.literal('review'), grade: v.picklist(GRADES) }),
  v.object({ kind: v.literal('final') }),
  v.object({ kind: v.literal('warmup') }),
  v.object({ kind: v.literal('game') }),
])

const runRecord = v.object({
  id,
  profileId: id,
  /** Picks the praise, so that it varies and yet comes back the same after a pause. */
  seed: count,
  itemIds: v.pipe(v.array(id), v.nonEmpty()),
  /** For each item: its topic, a fingerprint of its content and the order of its options. */
  dealt: v.array(v.object({ topicId: id, fingerprint: id, order: v.array(count) })),
  index: count,
  triesOnCurrent: v.pipe(count, v.maxValue(2)),
  correctFirstTry: count,
  status: v.picklist(['active', 'paused', 'done']),
  outcomes: v.array(v.picklist(['first', 'second', 'shown'])),
  /** The items, by index, whose clue was given before their first try. */
  clued: v.array(count),
  firstTries: v.array(firstTryRecord),
  /** The unfinished answer: where each option of the current item is. */
  placed: placement,
  /** The sort card that waits for its group. */
  selected: v.nullable(count),
  /** The answer of the first wrong try, from which the hint and the tried marks follow. */
  missed: v.nullable(placement),
  /** What the last tap on Lapis brought, until the next Check. */
  help: v.nullable(v.picklist(['hint', 'clue', 'offer', 'instruction'])),
  /** How far the lesson of the current item's level has got, while it is on screen. */
  lessonAt: v.nullable(count),
})

export const sessionRecord = v.pipe(
  v.intersect([planRecord, runRecord]),
  v.check(
    ({ itemIds, dealt, index, outcomes }) =>
      dealt.length === itemIds.length && index < itemIds.length && [0, 1].includes(outcomes.length - index),
  ),
  v.check(
    ({ outcomes, correctFirstTry }) =>
      correctFirstTry === outcomes.filter((outcome) => outcome === 'first').length,
  ),
)

export type Plan = v.InferOutput<typeof planRecord>
export type Session = v.InferOutput<typeof sessionRecord>
export type SessionOf<Kind extends Plan['kind']> = Extract<Session, { kind: Kind }>
export type Outcome = Session['outcomes'][number]
