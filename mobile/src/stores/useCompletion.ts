import { TOPICS } from '@/content/catalog'
import { useLearner } from '@/stores/saved'
import type { Grade } from '@lapis/curriculum'
import { completion, sharePlayed, topicsOfGrade } from '@lapis/rules'

/** The shares of a grade's levels that are learned and that are played, as a progress bar takes them. */
export function useCompletion(grade: Grade): { share: number; lighter: number } {
  const topics = topicsOfGrade(TOPICS, grade)
  return {
    share: completion(useLearner('mastery'), topics),
    lighter: sharePlayed(useLearner('progress'), topics),
  }
}
