import type { Plan, Session } from './record'

/** Equal for two plans of the same level, review or final. */
export function planKey(plan: Plan): string {
  switch (plan.kind) {
    case 'topic':
      return `${plan.topicId} ${plan.level}`
    case 'review':
      return `review ${plan.grade}`
    case 'final':
    case 'warmup':
    case 'game':
      return plan.kind
  }
}

export function isSamePlan(a: Plan, b: Plan): boolean {
  return planKey(a) === planKey(b)
}

/** Every topic that a session names. */
export function topicsOfSession(session: Session): string[] {
  return [...session.dealt, ...(session.kind === 'topic' ? [session] : [])].map(({ topicId }) => topicId)
}

/** The session, if a child can go back to it: its Result has not been seen, and its topics still exist. */
export function unfinished(session: Session | null, topics: { id: string }[]): Session | null {
  const isKnown = (topicId: string): boolean => topics.some(({ id }) => id === topicId)
  return session && session.status !== 'done' && topicsOfSession(session).every(isKnown) ? session : null
}
