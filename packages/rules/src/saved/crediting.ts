import { breakdownOf } from '../assessment'
import { creditMissions, missionsOn, withMissionsFor, type Work } from '../missions'
import { isPlayed, levelProgress } from '../progress'
import type { AssessmentResult, Badge, Session } from '../records'
import { starsFor } from '../session/scoring'
import type { Learner, Occasion } from './state'

const RESULTS_KEPT = 10

export interface Turn extends Occasion {
  profileId: string
}

export function openDay(learner: Learner, turn: Turn): Learner {
  const missions = withMissionsFor(learner.missions, { ...turn, progress: learner.progress })
  return missions === learner.missions ? learner : { ...learner, missions }
}

/** Counts finished work towards the missions of the day on which it ends, and gives its badges once. */
export function reward(learner: Learner, work: Work, earned: Badge['code'][], turn: Turn): Learner {
  const missions = creditMissions(openDay(learner, turn).missions, turn.date, work)
  const fullDay = missionsOn(missions, turn.date).every(({ state }) => state === 'done')
  const badges = [...earned, ...(fullDay ? (['missionDay'] as const) : [])]
    .filter((code) => !learner.badges.some((badge) => badge.code === code))
    .map((code) => ({ id: turn.newId(), profileId: turn.profileId, code, earnedAt: turn.at }))
  return { ...learner, missions, badges: [...learner.badges, ...badges] }
}

function finishAssessment(
  learner: Learner,
  session: Session,
  kind: AssessmentResult['kind'],
  turn: Turn,
): Learner {
  const result: AssessmentResult = {
    profileId: turn.profileId,
    kind,
    grade: session.grade,
    score: session.correctFirstTry,
    total: session.itemIds.length,
    perTopic: Object.fromEntries(
      breakdownOf(session, turn.topics).map(({ topicId, right, total }) => [topicId, right / total]),
    ),
    takenAt: turn.at,
  }
  const alike = (other: AssessmentResult): boolean => other.kind === kind && other.grade === result.grade
  const results = [
    ...learner.results.filter((other) => !alike(other)),
    ...[...learner.results.filter(alike), result].slice(-RESULTS_KEPT),
  ]
  return { ...reward(learner, { sessions: 1 }, [kind], turn), results }
}

/** Records a session whose last item has just ended. */
export function finishSession(learner: Learner, session: Session, turn: Turn): Learner {
  const { kind, topicId, level } = session
  if (kind === 'review' || kind === 'final') return finishAssessment(learner, session, kind, turn)
  if (topicId === null || level === null) return learner
  const stars = starsFor(session.correctFirstTry)
  const before = levelProgress(learner.progress, topicId, level)
  const record = {
    profileId: turn.profileId,
    topicId,
    level,
    bestStars: Math.max(stars, before?.bestStars ?? 0),
    attempts: (before?.attempts ?? 0) + 1,
    lastAccuracy: session.correctFirstTry / session.itemIds.length,
    updatedAt: turn.at,
  }
  const work = { sessions: 1, stars, newTopic: isPlayed(learner.progress, topicId) ? 0 : 1 }
  return {
    ...reward(learner, work, stars === 3 ? ['session', 'threeStars'] : ['session'], turn),
    progress: [...learner.progress.filter((other) => other !== before), record],
  }
}
