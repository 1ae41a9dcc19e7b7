import { breakdownOf } from '../assessment'
import { afterLevel, afterPractice, completion } from '../learning/mastery'
import { gradeOf, topicsBefore, withOpenReviews } from '../learning/reviews'
import { creditMissions, missionsOn, withMissionsFor, type Work } from '../missions'
import { isPlayed, levelProgress } from '../progress'
import type { AssessmentResult, Badge, Session, SessionOf } from '../records'
import { starsFor } from '../session/scoring'
import type { Learner, EventContext } from './state'

const RESULTS_KEPT = 10

export interface LearnerContext extends EventContext {
  profileId: string
}

export function openDay(learner: Learner, context: LearnerContext): Learner {
  const missions = withMissionsFor(learner.missions, { ...context, progress: learner.progress })
  return missions === learner.missions ? learner : { ...learner, missions }
}

/** Counts finished work towards the missions of the day on which it ends, and gives its badges once. */
export function reward(
  learner: Learner,
  work: Work,
  earned: Badge['code'][],
  context: LearnerContext,
): Learner {
  const missions = creditMissions(openDay(learner, context).missions, context.date, work)
  const fullDay = missionsOn(missions, context.date).every(({ state }) => state === 'done')
  const badges = [...earned, ...(fullDay ? (['missionDay'] as const) : [])]
    .filter((code) => !learner.badges.some((badge) => badge.code === code))
    .map((code) => ({ id: context.newId(), profileId: context.profileId, code, earnedAt: context.at }))
  return { ...learner, missions, badges: [...learner.badges, ...badges] }
}

function finishAssessment(
  learner: Learner,
  session: SessionOf<'review' | 'final'>,
  context: LearnerContext,
): Learner {
  const breakdown = breakdownOf(session, context.topics)
  const result: AssessmentResult = {
    profileId: context.profileId,
    kind: session.kind,
    grade: gradeOf(session),
    score: session.correctFirstTry,
    total: session.itemIds.length,
    perTopic: Object.fromEntries(breakdown.map(({ topicId, right, total }) => [topicId, right / total])),
    asked: Object.fromEntries(breakdown.map(({ topicId, total }) => [topicId, total])),
    ...(completion(learner.mastery, topicsBefore(session, context.topics)) < 1 && { early: true }),
    takenAt: context.at,
  }
  const alike = (other: AssessmentResult): boolean => other.grade === result.grade
  const earlier = learner.results.filter(alike).map((other) => {
    const older = { ...other }
    delete older.asked
    return older
  })
  return {
    ...reward(learner, { sessions: 1 }, [session.kind], context),
    results: [
      ...learner.results.filter((other) => !alike(other)),
      ...[...earlier, result].slice(-RESULTS_KEPT),
    ],
    mastery: afterPractice(learner.mastery, session, context.date),
  }
}

function finishWarmup(learner: Learner, session: Session, context: LearnerContext): Learner {
  return {
    ...reward(learner, { sessions: 1 }, [], context),
    mastery: afterPractice(learner.mastery, session, context.date),
    milestones: { ...learner.milestones, warmedUpOn: context.date },
  }
}

function finishLevel(learner: Learner, session: SessionOf<'topic'>, context: LearnerContext): Learner {
  const { topicId, level } = session
  const stars = starsFor(session.correctFirstTry)
  const before = levelProgress(learner.progress, topicId, level)
  const record = {
    profileId: context.profileId,
    topicId,
    level,
    bestStars: Math.max(stars, before?.bestStars ?? 0),
    attempts: (before?.attempts ?? 0) + 1,
    lastAccuracy: session.correctFirstTry / session.itemIds.length,
    updatedAt: context.at,
  }
  const work = { sessions: 1, stars, newTopic: isPlayed(learner.progress, topicId) ? 0 : 1 }
  const progress = [...learner.progress.filter((other) => other !== before), record]
  return {
    ...reward(learner, work, stars === 3 ? ['session', 'threeStars'] : ['session'], context),
    progress,
    mastery: afterLevel(learner.mastery, session, context.date),
    milestones: withOpenReviews({ ...learner, progress }, context.topics),
  }
}

/** Records a session whose last item has just ended. */
export function finishSession(learner: Learner, session: Session, context: LearnerContext): Learner {
  switch (session.kind) {
    case 'topic':
      return finishLevel(learner, session, context)
    case 'review':
    case 'final':
      return finishAssessment(learner, session, context)
    case 'warmup':
      return finishWarmup(learner, session, context)
    case 'game':
      return learner
  }
}
