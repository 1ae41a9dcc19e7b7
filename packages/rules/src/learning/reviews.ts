import { GRADES, type Grade } from '@lapis/curriculum'
import { allPlayed, topicsOfGrade, type TopicRef } from '../progress'
import type { AssessmentResult, TopicProgress } from '../records'
import type { Plan } from '../session/record'
import type { Milestones } from './record'

export type AssessmentPlan = Extract<Plan, { kind: 'review' | 'final' }>

interface Opened {
  progress: TopicProgress[]
  milestones: Milestones
}

/** A grade's Review opens once all its topics are played, and stays open. The final is always open. */
export function isAssessmentOpen(
  plan: AssessmentPlan,
  { progress, milestones }: Opened,
  topics: TopicRef[],
): boolean {
  if (plan.kind === 'final' || milestones.openReviews?.includes(plan.grade)) return true
  return allPlayed(progress, topicsOfGrade(topics, plan.grade))
}

/** The milestones, with every Review that is open now put on record. */
export function withOpenReviews(learner: Opened, topics: TopicRef[]): Milestones {
  const { milestones } = learner
  const openReviews = GRADES.filter((grade) => isAssessmentOpen({ kind: 'review', grade }, learner, topics))
  return openReviews.length > (milestones.openReviews?.length ?? 0)
    ? { ...milestones, openReviews }
    : milestones
}

export function gradeOf(plan: AssessmentPlan): Grade | null {
  return plan.kind === 'review' ? plan.grade : null
}

/** The topics that a green button leads through before this assessment. */
export function topicsBefore<T extends TopicRef>(plan: AssessmentPlan, topics: T[]): T[] {
  return topicsOfGrade(topics, gradeOf(plan) ?? GRADES.at(-1)!)
}

export function lastResult(results: AssessmentResult[], plan: AssessmentPlan): AssessmentResult | undefined {
  return results.findLast(({ grade }) => grade === gradeOf(plan))
}
