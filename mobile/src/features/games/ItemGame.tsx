import { Exercise } from '@/features/session/Exercise'
import { allAnswered, dealSession, drawItems, play, pointsBetween, type Move } from '@lapis/rules'
import { useState, type ReactNode } from 'react'
import { createStore, useStore } from 'zustand'
import { leaveGame, type GameProps } from './game'

const PLAN = { id: 'game', profileId: '', kind: 'game' } as const

/** Article match and word sort run in the session's own frame, on a session that is never saved. */
export function ItemGame({ items, onScore, onEnd }: GameProps): ReactNode {
  const [game] = useState(() =>
    createStore(() => dealSession(PLAN, drawItems(items, undefined, Math.random), Math.random)),
  )
  const session = useStore(game)
  const item = items.find(({ id }) => id === session.itemIds[session.index])!
  const onMove = (move: Move): void => {
    const before = game.getState()
    const after = play(before, item, move)
    game.setState(after)
    if (after.outcomes !== before.outcomes) onScore(pointsBetween(before, after), allAnswered(after))
    if (after.status === 'done') onEnd()
  }
  return <Exercise session={session} item={item} onMove={onMove} onLeave={leaveGame} />
}
