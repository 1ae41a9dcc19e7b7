import { TOPICS } from '@/content/catalog'
import type { Grade } from '@lapis/curriculum'
import { allPlayed, topicsOfGrade, type TopicProgress } from '@lapis/rules'

/** A grade's review opens once all its topics are played. The final, which has no grade, is always open. */
export function isAssessmentOpen(grade: Grade | null, progress: TopicProgress[]): boolean {
  return grade === null || allPlayed(progress, topicsOfGrade(TOPICS, grade))
}
