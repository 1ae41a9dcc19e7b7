import type { Session } from '../records'
import { allAnswered, play } from '../session/play'
import { pointsBetween } from '../session/scoring'
import { finishSession, openDay, reward, type Turn } from './crediting'
import { newLearner, type Learner, type LearnerEvent } from './state'

function start(learner: Learner, session: Session): Learner {
  const { topicId, level, itemIds } = session
  if (topicId === null || level === null) return { ...learner, session }
  const others = learner.draws.filter((draw) => draw.topicId !== topicId || draw.level !== level)
  return { ...learner, session, draws: [...others, { topicId, level, itemIds }] }
}

function inSession(learner: Learner, event: LearnerEvent & { sessionId: string }, turn: Turn): Learner {
  const before = learner.session
  if (before?.id !== event.sessionId) return learner
  if (event.type === 'sessionDropped') return { ...learner, session: null }
  if (before.status === 'done') return learner
  if (event.type !== 'played') {
    return {
      ...learner,
      session: { ...before, status: event.type === 'sessionPaused' ? 'paused' : 'active' },
    }
  }
  const session = play(before, event.item, event.move)
  const justFinished = allAnswered(session) && !allAnswered(before)
  return { ...(justFinished ? finishSession(learner, session, turn) : learner), session }
}

export function reduceLearner(learner: Learner, event: LearnerEvent, turn: Turn): Learner {
  switch (event.type) {
    case 'dayOpened':
      return openDay(learner, turn)
    case 'progressReset':
      return openDay(newLearner(), turn)
    case 'sessionStarted':
      return start(learner, event.session)
    case 'demoSeen':
      return learner.demos.includes(event.itemType)
        ? learner
        : { ...learner, demos: [...learner.demos, event.itemType] }
    case 'gameScored':
      return learner
    case 'gameFinished':
      return reward(learner, { game: 1 }, ['game'], turn)
    default:
      return inSession(learner, event, turn)
  }
}

/** The points that an event pays. */
export function pointsEarned(before: Learner, after: Learner, event: LearnerEvent): number {
  // A total that is not a whole number would make the profile invalid, and lose all of its points.
  if (event.type === 'gameScored') return Number.isSafeInteger(event.points) ? Math.max(0, event.points) : 0
  if (event.type !== 'played' || !before.session || !after.session) return 0
  return pointsBetween(before.session, after.session)
}
