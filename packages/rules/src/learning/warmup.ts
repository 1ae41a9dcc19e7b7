import type { Item } from '@lapis/curriculum'
import type { TopicRef } from '../progress'
import { shuffled, type Random } from '../random'
import { SESSION_LENGTH } from './draws'
import type { Mastery, Milestones } from './record'

/**
 * The levels of today's warm-up, or none when it is done or nothing is due. Those with a miss come first, and
 * then those that have waited longest. However long the child has been away, there are at most five.
 */
export function warmupLevels(
  { mastery, milestones }: { mastery: Mastery[]; milestones: Milestones },
  topics: TopicRef[],
  today: string,
): Mastery[] {
  if (milestones.warmedUpOn === today) return []
  const known = new Set(topics.map(({ id }) => id))
  return mastery
    .filter(({ dueOn, topicId }) => dueOn <= today && known.has(topicId))
    .sort((a, b) => Number(!a.missed) - Number(!b.missed) || Date.parse(a.dueOn) - Date.parse(b.dueOn))
    .slice(0, SESSION_LENGTH)
}

/** A level's items: the missed ones, then their like, which share a strategy hint with one, then the rest. */
function byNeed({ topicId, level, missed = [] }: Mastery, items: Item[], random: Random): Item[] {
  const pool = items.filter((item) => item.topicId === topicId && item.level === level)
  const hints = pool.filter(({ id }) => missed.includes(id)).map(({ hintKey }) => hintKey)
  const need = ({ id, hintKey }: Item): number =>
    Number(missed.includes(id)) + Number(hints.includes(hintKey))
  return shuffled(pool, random).sort((a, b) => need(b) - need(a))
}

/** Five items, taken from each level in turn. */
export function drawWarmup(levels: Mastery[], items: Item[], random: Random): Item[] {
  const queues = levels.map((level) => byNeed(level, items, random))
  return Array.from({ length: SESSION_LENGTH }, (_, turn) => queues.flatMap((queue) => queue[turn] ?? []))
    .flat()
    .slice(0, SESSION_LENGTH)
}
