import type { Item } from '@lapis/curriculum'
import { firstTryOf } from '../learning/confusions'
import type { Outcome, Session } from './record'
import { changeDraft, type AnswerMove } from './answering'
import { hasGroups, isComplete, judge, solutionOf } from './grading'

export type Move =
  | AnswerMove
  | { type: 'hint' | 'check' | 'next' }
  /** Opens the lesson or moves within it; null closes it. */
  | { type: 'lesson'; at: number | null }

type ItemState = Pick<Session, 'triesOnCurrent' | 'placed' | 'selected' | 'missed' | 'help' | 'lessonAt'>

export function freshItemState(order: number[]): ItemState {
  return {
    triesOnCurrent: 0,
    placed: order.map(() => null),
    selected: null,
    missed: null,
    help: null,
    lessonAt: null,
  }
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
  return session.missed && !hasGroups(item) ? judge(item, session.missed).wrong : []
}

/** Check waits for a complete answer. A wrong sort stays on the board, so there it also waits for a card to move. */
export function canCheck({ placed, missed }: Session, item: Item): boolean {
  const unmoved = hasGroups(item) && placed.every((place, option) => place === missed?.[option])
  return isComplete(item, placed) && !unmoved
}

/** Each tap on Lapis goes one rung up the ladder of help, and the last leads back to where it began. */
function askHelp(session: Session): Session {
  const ladder: Session['help'][] = [
    'hint',
    'clue',
    'offer',
    ...(session.missed ? ['instruction' as const] : []),
  ]
  const help = ladder[ladder.indexOf(session.help) + 1] ?? null
  const firstClue = help === 'clue' && !session.missed && !session.clued.includes(session.index)
  return { ...session, help, clued: firstClue ? [...session.clued, session.index] : session.clued }
}

function check(session: Session, item: Item): Session {
  if (!canCheck(session, item)) return session
  const firstTry = session.triesOnCurrent === 0
  const firstTries = firstTry
    ? [...session.firstTries, firstTryOf(item, session.placed, session.clued.includes(session.index))]
    : session.firstTries
  const tried = {
    ...session,
    firstTries,
    triesOnCurrent: session.triesOnCurrent + 1,
    selected: null,
    help: null,
  }
  const ended = (outcome: Outcome): Session => ({ ...tried, outcomes: [...session.outcomes, outcome] })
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
  return { ...session, index: session.index + 1, ...freshItemState(following.order) }
}

/** The session after a move on its current item. A move that doesn't apply returns the same session. */
export function play(session: Session, item: Item, move: Move): Session {
  if (session.status === 'done' || session.itemIds[session.index] !== item.id) return session
  // Back from the lesson, the child finds the instruction again, or the hint for a mistake.
  if (move.type === 'lesson') return { ...session, lessonAt: move.at, help: null }
  if (session.lessonAt !== null) return session
  if (currentOutcome(session)) return move.type === 'next' ? next(session) : session
  switch (move.type) {
    case 'next':
      return session
    case 'check':
      return check(session, item)
    case 'hint':
      return askHelp(session)
    default:
      return { ...session, ...changeDraft(item, session, move) }
  }
}
