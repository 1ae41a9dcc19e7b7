import { TOPICS } from '@/content/catalog'
import { loadItems } from '@/content/chunks'
import { localDate } from '@/services/clock'
import { newId } from '@/services/identity'
import { activeLearner, activeProfileId, dispatchForLearner, useLearner } from '@/stores/saved'
import {
  itemsOfSession,
  prepareSession,
  topicsOfSession,
  unfinished,
  type SavedPlan,
  type Session,
} from '@lapis/rules'
import { router } from 'expo-router'

export function useUnfinishedSession(): Session | null {
  return unfinished(useLearner('session'), TOPICS)
}

/** The saved session, if it can go on. One whose items an update has changed is dropped quietly. */
export async function savedSession(): Promise<Session | null> {
  const session = unfinished(activeLearner().session, TOPICS)
  if (!session) return null
  if (itemsOfSession(session, await loadItems(topicsOfSession(session)))) return session
  dispatchForLearner({ type: 'sessionDropped', sessionId: session.id })
  return null
}

export function resumeSession(session: Session): void {
  // A session that was cut short never got its pause. Lapis welcomes the child back to a paused one.
  dispatchForLearner({ type: 'sessionPaused', sessionId: session.id })
  router.navigate('/session')
}

/** Deals a new session and saves it, unless there is nothing to deal. `show` runs before anything is drawn again. */
export async function startSession(plan: SavedPlan, show?: () => void): Promise<void> {
  const profileId = activeProfileId()
  if (!profileId) return
  const { topicIds, deal } = prepareSession(plan, {
    id: newId(),
    profileId,
    learner: activeLearner(),
    topics: TOPICS,
    today: localDate(new Date()),
    random: Math.random,
  })
  const session = deal(await loadItems(topicIds))
  if (!session) return
  dispatchForLearner({ type: 'sessionStarted', session })
  show?.()
}
