import { findTopic } from '@/content/catalog'
import { useChunks, type Chunk } from '@/content/chunks'
import { AssessmentResult } from '@/features/result/AssessmentResult'
import { GoHome, goHome } from '@/components/GoHome'
import { dispatch, useLearner } from '@/stores/saved'
import type { Item } from '@lapis/curriculum'
import { itemsOfSession, topicsOfSession, type Session } from '@lapis/rules'
import { useEffect, useState, type ReactNode } from 'react'
import { Exercise } from './Exercise'
import { usePausedHere } from '@/features/launch/pause'
import { TopicResult } from '@/features/result/TopicResult'
import { WarmupResult } from '@/features/result/WarmupResult'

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

function Checked({ session, chunks }: { session: Session; chunks: Chunk[] }): ReactNode {
  const [items] = useState(() =>
    itemsOfSession(
      session,
      chunks.flatMap((chunk) => chunk.items),
    ),
  )
  if (!items) return <GoHome />
  if (session.status !== 'done') return <Playing session={session} items={items} />
  switch (session.kind) {
    case 'topic':
      return <TopicResult session={session} />
    case 'review':
    case 'final':
      return <AssessmentResult session={session} />
    case 'warmup':
      return <WarmupResult session={session} />
    case 'game':
      return <GoHome />
  }
}

/** The saved session, and its result once it is done. */
export function SessionScreen(): ReactNode {
  const session = useLearner('session')
  const chunks = useChunks(session ? topicsOfSession(session) : [])
  if (!session || !topicsOfSession(session).every(findTopic)) return <GoHome />
  return chunks && <Checked key={session.id} session={session} chunks={chunks} />
}
