import { LEVELS, type Grade, type Level, type Topic } from '@lapis/curriculum'
import type { TopicProgress } from './records'

/** What the rules need of a topic. Lists of them are in teaching order. */
export type TopicRef = Pick<Topic, 'id' | 'grade' | 'restsOn'>

export interface LevelRef {
  topicId: string
  level: Level
}

/** One level's record, in any list that has a record for each level. */
export function levelProgress<T extends LevelRef>(
  records: T[],
  topicId: string,
  level: Level,
): T | undefined {
  return records.find((record) => record.topicId === topicId && record.level === level)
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

export function topicsOfGrade<T extends TopicRef>(topics: T[], grade: Grade): T[] {
  return topics.filter((topic) => topic.grade === grade)
}

/** Levels played out of the levels of these topics, from 0 to 1. */
export function sharePlayed(progress: TopicProgress[], topics: TopicRef[]): number {
  const played = topics.reduce((sum, { id }) => sum + playedLevels(progress, id).length, 0)
  return played / (topics.length * LEVELS.length)
}

export function allPlayed(progress: TopicProgress[], topics: TopicRef[]): boolean {
  return topics.every(({ id }) => isPlayed(progress, id))
}

type Following = { to: 'level'; level: Level } | { to: 'topic'; topicId: string } | { to: 'map' }

/** Where Result's Next level leads, whatever the child has learned. */
export function stepAfter(topic: TopicRef, level: Level, topics: TopicRef[]): Following {
  const harder = LEVELS.find((candidate) => candidate > level)
  if (harder) return { to: 'level', level: harder }
  const following = topics[topics.findIndex(({ id }) => id === topic.id) + 1]
  return following?.grade === topic.grade ? { to: 'topic', topicId: following.id } : { to: 'map' }
}
