import { withDraw } from '../learning/draws'
import { afterPractice } from '../learning/mastery'
import type { Session } from '../records'
import { allAnswered, play } from '../session/play'
import { pointsBetween } from '../session/scoring'
import { resetLearner } from './collections'
import { finishSession, openDay, reward, type LearnerContext } from './crediting'
import type { Learner, LearnerEvent } from './state'

function start(learner: Learner, session: Session, { date }: LearnerContext): Learner {
  const { session: replaced, mastery, draws } = learner
  return {
    ...learner,
    session,
    // What was missed in a session that is given up comes back too.
    mastery: replaced && !allAnswered(replaced) ? afterPractice(mastery, replaced, date) : mastery,
    draws: session.kind === 'topic' ? withDraw(draws, session) : draws,
  }
}

function inSession(
  learner: Learner,
  event: LearnerEvent & { sessionId: string },
  context: LearnerContext,
): Learner {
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
  return { ...(justFinished ? finishSession(learner, session, context) : learner), session }
}

export function reduceLearner(learner: Learner, event: LearnerEvent, context: LearnerContext): Learner {
  switch (event.type) {
    case 'dayOpened':
      return openDay(learner, context)
    case 'progressReset':
      return openDay(resetLearner(learner), context)
    case 'sessionStarted':
      return start(learner, event.session, context)
    case 'demoSeen':
      return learner.demos.includes(event.itemType)
        ? learner
        : { ...learner, demos: [...learner.demos, event.itemType] }
    case 'preferencesChanged':
      return { ...learner, preferences: { ...learner.preferences, ...event.changes } }
    case 'gameScored':
      return learner
    case 'gameFinished':
      return reward(learner, { game: 1 }, ['game'], context)
    default:
      return inSession(learner, event, context)
  }
}

/** The points that an event pays. */
export function pointsEarned(before: Learner, after: Learner, event: LearnerEvent): number {
  // A total that is not a whole number would make the profile invalid, and lose all of its points.
  if (event.type === 'gameScored') return Number.isSafeInteger(event.points) ? Math.max(0, event.points) : 0
  if (event.type !== 'played' || !before.session || !after.session) return 0
  return pointsBetween(before.session, after.session)
}
