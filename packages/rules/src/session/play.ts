import type { Item } from '@lapis/curriculum'
import type { Outcome, Session } from '../records'
import { changeDraft, type AnswerMove } from './answering'
import { isComplete, judge, solutionOf } from './grading'

export type Move = AnswerMove | { type: 'hint' | 'check' | 'next' }

type Turn = Pick<Session, 'triesOnCurrent' | 'placed' | 'held' | 'missed' | 'hintAsked'>

export function freshTurn(order: number[]): Turn {
  return { triesOnCurrent: 0, placed: order.map(() => null), held: null, missed: null, hintAsked: false }
}

/** How the current item ended, or undefined while it is open. */
export function currentOutcome(session: Session): Outcome | undefined {
  return session.outcomes[session.index]
}

export function allAnswered(session: Session): boolean {
  return session.outcomes.length === session.itemIds.length
}

/** The options marked as tried. A sort has none, since marking its wrong cards would solve it. */
export function triedOptions(session: Session, item: Item): number[] {
  return session.missed && item.type !== 'sort' ? judge(item, session.missed).wrong : []
}

function check(session: Session, item: Item): Session {
  if (!isComplete(item, session.placed)) return session
  const tried = { ...session, triesOnCurrent: session.triesOnCurrent + 1, held: null, hintAsked: false }
  const ended = (outcome: Outcome): Session => ({ ...tried, outcomes: [...session.outcomes, outcome] })
  const firstTry = session.triesOnCurrent === 0
  if (judge(item, session.placed).correct) {
    return firstTry ? { ...ended('first'), correctFirstTry: session.correctFirstTry + 1 } : ended('second')
  }
  if (!firstTry) return { ...ended('shown'), placed: solutionOf(item) }
  const retry = { ...tried, missed: session.placed }
  const back = triedOptions(retry, item)
  return { ...retry, placed: session.placed.map((place, option) => (back.includes(option) ? null : place)) }
}

function next(session: Session): Session {
  const following = session.dealt[session.index + 1]
  if (!following) return { ...session, status: 'done' }
  return { ...session, index: session.index + 1, ...freshTurn(following.order) }
}

/** The session after a move on its current item. A move that doesn't apply returns the same session. */
export function play(session: Session, item: Item, move: Move): Session {
  if (session.status === 'done' || session.itemIds[session.index] !== item.id) return session
  if (currentOutcome(session)) return move.type === 'next' ? next(session) : session
  switch (move.type) {
    case 'next':
      return session
    case 'check':
      return check(session, item)
    case 'hint':
      // After a wrong try, asking again brings back the hint for that mistake.
      return { ...session, hintAsked: !(session.hintAsked && session.missed) }
    default:
      return { ...session, ...changeDraft(item, session, move) }
  }
}
