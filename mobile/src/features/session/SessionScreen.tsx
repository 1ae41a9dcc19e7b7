import { usePacks, type Pack } from '@/content/packs'
import { AssessmentResult } from '@/features/assessment/AssessmentResult'
import { GoHome, goHome } from '@/features/shell/GoHome'
import { dispatch, useLearner } from '@/stores/saved'
import type { Item } from '@lapis/curriculum'
import { itemsOfSession, type Session } from '@lapis/rules'
import { useEffect, useState, type ReactNode } from 'react'
import { Exercise } from './Exercise'
import { usePausedHere } from './pause'
import { TopicResult } from './TopicResult'

function Playing({ session, items }: { session: Session; items: Item[] }): ReactNode {
  const { id: sessionId, profileId, index } = session
  const [resumedAt] = useState(session.status === 'paused' ? index : null)
  const item = items[index]!
  useEffect(() => {
    if (resumedAt !== null) dispatch({ type: 'sessionResumed', profileId, sessionId })
    // Leaving in any way, Back included, is a pause.
    return () => {
      dispatch({ type: 'sessionPaused', profileId, sessionId })
      usePausedHere.setState({ sessionId })
    }
  }, [profileId, sessionId, resumedAt])
  return (
    <Exercise
      session={session}
      item={item}
      justResumed={resumedAt === index}
      onMove={(move) => dispatch({ type: 'played', profileId, sessionId, item, move })}
      onLeave={goHome}
    />
  )
}

function Checked({ session, packs }: { session: Session; packs: Pack[] }): ReactNode {
  const [items] = useState(() =>
    itemsOfSession(
      session,
      packs.flatMap((pack) => pack.items),
    ),
  )
  if (!items) return <GoHome />
  if (session.status !== 'done') return <Playing session={session} items={items} />
  return session.kind === 'topic' ? <TopicResult session={session} /> : <AssessmentResult session={session} />
}

/** The saved session, and its result once it is done. */
export function SessionScreen(): ReactNode {
  const session = useLearner('session')
  const packs = usePacks(session?.dealt.map(({ topicId }) => topicId) ?? [])
  if (!session) return <GoHome />
  return packs && <Checked key={session.id} session={session} packs={packs} />
}
