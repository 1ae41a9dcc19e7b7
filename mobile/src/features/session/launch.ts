import { TOPICS } from '@/content/catalog'
import { loadItems } from '@/content/packs'
import { newId } from '@/services/identity'
import { activeLearner, activeProfileId, dispatchForLearner } from '@/stores/saved'
import type { Grade, Item, Level } from '@lapis/curriculum'
import {
  dealSession,
  drawAssessment,
  drawItems,
  finalTopics,
  itemsOfSession,
  reviewTopics,
  type Session,
} from '@lapis/rules'
import { router } from 'expo-router'

export type Plan = Pick<Session, 'kind' | 'topicId' | 'level' | 'grade'>

export function levelPlan(topicId: string, level: Level): Plan {
  return { kind: 'topic', topicId, level, grade: null }
}

/** A grade's review, or without a grade the final assessment. */
export function assessmentPlan(grade: Grade | null): Plan {
  return { kind: grade ? 'review' : 'final', topicId: null, level: null, grade }
}

export function isUnfinished(session: Session | null): session is Session {
  return session !== null && session.status !== 'done'
}

export function isSessionOf(session: Session, { kind, topicId, level, grade }: Plan): boolean {
  return (
    session.kind === kind && session.topicId === topicId && session.level === level && session.grade === grade
  )
}

/** The saved session, if it can go on. One whose items an update has changed is dropped quietly. */
export async function savedSession(): Promise<Session | null> {
  const { session } = activeLearner()
  if (!isUnfinished(session)) return null
  if (itemsOfSession(session, await loadItems(session.dealt.map(({ topicId }) => topicId)))) return session
  dispatchForLearner({ type: 'sessionDropped', sessionId: session.id })
  return null
}

export function resumeSession(session: Session): void {
  // A session that was cut short never got its pause. Lapis welcomes the child back to a paused one.
  dispatchForLearner({ type: 'sessionPaused', sessionId: session.id })
  router.navigate('/session')
}

async function draw(plan: Plan): Promise<Item[]> {
  const { draws, progress } = activeLearner()
  if (plan.topicId) {
    const last = draws.find(({ topicId, level }) => topicId === plan.topicId && level === plan.level)
    const pool = (await loadItems([plan.topicId])).filter(({ level }) => level === plan.level)
    return drawItems(pool, last?.itemIds ?? [], Math.random)
  }
  const topicIds = plan.grade
    ? reviewTopics(TOPICS, plan.grade, Math.random)
    : finalTopics(TOPICS, Math.random)
  return drawAssessment(topicIds, await loadItems(topicIds), progress, Math.random)
}

export async function startSession(plan: Plan): Promise<void> {
  const profileId = activeProfileId()
  if (!profileId) return
  const items = await draw(plan)
  const session = dealSession({ id: newId(), profileId, ...plan }, items, Math.random)
  dispatchForLearner({ type: 'sessionStarted', session })
}
