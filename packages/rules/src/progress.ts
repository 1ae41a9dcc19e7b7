import { LEVELS, type Grade, type Level, type Topic } from '@lapis/curriculum'
import type { TopicProgress } from './records'

/** What the rules need of a topic. Lists of them are in teaching order. */
export type TopicRef = Pick<Topic, 'id' | 'grade'>

export function levelProgress(
  progress: TopicProgress[],
  topicId: string,
  level: Level,
): TopicProgress | undefined {
  return progress.find((record) => record.topicId === topicId && record.level === level)
}

export function playedLevels(progress: TopicProgress[], topicId: string): Level[] {
  return LEVELS.filter((level) => levelProgress(progress, topicId, level))
}

export function isPlayed(progress: TopicProgress[], topicId: string): boolean {
  return progress.some((record) => record.topicId === topicId)
}

export function topicStars(progress: TopicProgress[], topicId: string): number {
  return Math.max(
    0,
    ...progress.filter((record) => record.topicId === topicId).map(({ bestStars }) => bestStars),
  )
}

/** The first-try accuracy of the last session of each level played, averaged. */
export function topicAccuracy(progress: TopicProgress[], topicId: string): number | null {
  const records = progress.filter((record) => record.topicId === topicId)
  return records.length
    ? records.reduce((sum, record) => sum + record.lastAccuracy, 0) / records.length
    : null
}

export function topicsOfGrade<T extends TopicRef>(topics: T[], grade: Grade): T[] {
  return topics.filter((topic) => topic.grade === grade)
}

/** Levels played out of the levels of these topics, from 0 to 1. */
export function completion(progress: TopicProgress[], topics: TopicRef[]): number {
  const played = topics.reduce((sum, { id }) => sum + playedLevels(progress, id).length, 0)
  return played / (topics.length * LEVELS.length)
}

export function allPlayed(progress: TopicProgress[], topics: TopicRef[]): boolean {
  return topics.every(({ id }) => isPlayed(progress, id))
}

/** The first level not yet played, else the one with the fewest stars. */
export function suggestedLevel(progress: TopicProgress[], topicId: string): Level {
  const stars = (level: Level): number => levelProgress(progress, topicId, level)?.bestStars ?? -1
  return LEVELS.reduce((best, level) => (stars(level) < stars(best) ? level : best))
}

/** The topic that Continue opens when no session is saved. `progress` is in order of play. */
export function topicToContinue<T extends TopicRef>(
  progress: TopicProgress[],
  topics: T[],
  startGrade: Grade,
): T {
  const fromStart = [...topics].sort((a, b) => Number(a.grade < startGrade) - Number(b.grade < startGrade))
  const latestFirst = [...progress]
    .reverse()
    .flatMap(({ topicId }) => topics.find(({ id }) => id === topicId) ?? [])
  return (
    latestFirst.find(({ id }) => playedLevels(progress, id).length < LEVELS.length) ??
    fromStart.find(({ id }) => !isPlayed(progress, id)) ??
    fromStart.find(({ id }) => progress.some((record) => record.topicId === id && record.bestStars < 3)) ??
    fromStart[0]!
  )
}

export type NextStep = { to: 'level'; level: Level } | { to: 'topic'; topicId: string } | { to: 'map' }

export function stepAfter(topic: TopicRef, level: Level, topics: TopicRef[]): NextStep {
  const harder = LEVELS.find((candidate) => candidate > level)
  if (harder) return { to: 'level', level: harder }
  const following = topics[topics.findIndex(({ id }) => id === topic.id) + 1]
  return following?.grade === topic.grade ? { to: 'topic', topicId: following.id } : { to: 'map' }
}
