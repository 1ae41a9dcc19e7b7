import { GRADES, type Grade, type Item } from '@lapis/curriculum'
import { playedLevels, topicsOfGrade, type TopicRef } from './progress'
import { shuffled, type Random } from './random'
import type { AssessmentResult, Session, TopicProgress } from './records'

const REVIEW_LENGTH = 15
const FINAL_TOPICS_PER_GRADE = 5

/** The topic of each item of a review. Every topic comes once before any comes again. */
export function reviewTopics(topics: TopicRef[], grade: Grade, random: Random): string[] {
  const round = shuffled(topicsOfGrade(topics, grade), random)
  return Array.from({ length: REVIEW_LENGTH }, (_, index) => round[index % round.length]!.id)
}

export function finalTopics(topics: TopicRef[], random: Random): string[] {
  return GRADES.flatMap((grade) =>
    shuffled(topicsOfGrade(topics, grade), random).slice(0, FINAL_TOPICS_PER_GRADE),
  ).map(({ id }) => id)
}

/** A different item for each entry of `topicIds`, from the topic's levels played, else from level 1. */
export function drawAssessment(
  topicIds: string[],
  items: Item[],
  progress: TopicProgress[],
  random: Random,
): Item[] {
  return [...new Set(topicIds)].flatMap((topicId) => {
    const played = playedLevels(progress, topicId)
    const levels = played.length > 0 ? played : [1]
    const pool = items.filter((item) => item.topicId === topicId && levels.includes(item.level))
    return shuffled(pool, random).slice(0, topicIds.filter((id) => id === topicId).length)
  })
}

export interface TopicScore {
  topicId: string
  right: number
  total: number
}

/** First tries by topic, in teaching order. A topic that was not drawn is left out. */
export function breakdownOf(session: Session, topics: TopicRef[]): TopicScore[] {
  return topics.flatMap(({ id }) => {
    const outcomes = session.outcomes.filter((_, index) => session.dealt[index]?.topicId === id)
    const right = outcomes.filter((outcome) => outcome === 'first').length
    return outcomes.length > 0 ? [{ topicId: id, right, total: outcomes.length }] : []
  })
}

/** A stored result's breakdown. Format 1 kept shares without counts, so there `counted` is false. */
export function storedBreakdown(
  { perTopic, asked }: AssessmentResult,
  topics: TopicRef[],
): { scores: TopicScore[]; counted: boolean } {
  const scores = topics.flatMap(({ id }) => {
    const share = perTopic[id]
    const total = asked?.[id] ?? 100
    return share === undefined ? [] : [{ topicId: id, right: Math.round(share * total), total }]
  })
  return { scores, counted: asked !== undefined }
}

/** The lowest accuracy; a tie goes to the topic that is taught first. */
export function weakestOf(breakdown: TopicScore[]): TopicScore {
  return breakdown.reduce((weakest, score) =>
    score.right * weakest.total < weakest.right * score.total ? score : weakest,
  )
}
