import { stepAfter, type TopicRef } from '../progress'
import type { Mood } from '../session/guide'
import { isSamePlan } from '../session/plans'
import type { Plan, Session } from '../session/record'
import { starsFor } from '../session/scoring'
import { GOOD_STARS } from './mastery'

export interface ResultAdvice {
  mood: Mood
  /** The key of the line that says what went well. */
  praise: `lapis.result.${0 | 1 | 2 | 3 | 'corrected' | 'assessment'}`
  repeatRule: boolean
}

export function guideAtResult(session: Session): ResultAdvice {
  if (session.kind !== 'topic')
    return { mood: 'celebrating', praise: 'lapis.result.assessment', repeatRule: false }
  const stars = starsFor(session.correctFirstTry) as 0 | 1 | 2 | 3
  const correctedAll = stars < GOOD_STARS && !session.outcomes.includes('shown')
  return {
    mood: stars > 0 ? 'celebrating' : 'encouraging',
    praise: correctedAll ? 'lapis.result.corrected' : `lapis.result.${stars}`,
    repeatRule: stars === 0,
  }
}

/** Which of Result's buttons leads to the step: Again, Next level, or one of the step's own. */
export function greenAtResult(finished: Plan, step: Plan, topics: TopicRef[]): 'again' | 'next' | 'step' {
  if (isSamePlan(finished, step)) return 'again'
  if (finished.kind !== 'topic') return 'step'
  const topic = topics.find(({ id }) => id === finished.topicId)!
  const after = stepAfter(topic, finished.level, topics)
  const leadsThere =
    after.to === 'topic'
      ? step.kind === 'topic' && step.topicId === after.topicId
      : isSamePlan(
          step,
          after.to === 'level' ? { ...finished, level: after.level } : { kind: 'review', grade: topic.grade },
        )
  return leadsThere ? 'next' : 'step'
}
