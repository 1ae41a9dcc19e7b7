import type { Item } from '@lapis/curriculum'
import type { Session } from '../records'
import { judge, type Placement } from './grading'
import { currentOutcome } from './play'
import { starsFor } from './scoring'

export type Mood =
  'greeting' | 'explaining' | 'calm' | 'thinking' | 'encouraging' | 'happy' | 'celebrating' | 'resting'

/** What Lapis shows and says. `lead` is the key of a short line that comes before the rest. */
export type GuideState =
  | { phase: 'asking'; mood: Mood; lead?: string }
  | { phase: 'hinting'; mood: Mood; lead?: string; hintKey: string }
  | { phase: 'right' | 'shown'; mood: Mood; lead: string }

const WORDINGS = { 'lapis.praise.first': 6, 'lapis.praise.second': 4, 'lapis.retry': 3, 'lapis.shown': 3 }

/** One of a line's wordings, never the same on two items running. */
function varied(line: keyof typeof WORDINGS, { seed, index }: Session): string {
  return `${line}.${((seed + index) % WORDINGS[line]) + 1}`
}

function afterMiss(session: Session, item: Item, missed: Placement): GuideState {
  const { wrong, right, missing } = judge(item, missed)
  const forThisMistake = wrong.map((option) => item.wrongHints?.[item.options[option]!]).find(Boolean)
  const lead = (): string => {
    if (item.type === 'sort') return `lapis.move.${wrong.length}`
    if (right === 0) return varied('lapis.retry', session)
    // The hint is then about the wrong word, not about the one still to find.
    if (item.type !== 'tapWord' || (wrong.length > 0 && missing > 0)) return 'lapis.partlyRight'
    if (missing === 0) return 'lapis.tooMany'
    return missing === 1 ? 'lapis.findOne' : 'lapis.findMore'
  }
  return { phase: 'hinting', mood: 'encouraging', lead: lead(), hintKey: forThisMistake ?? item.hintKey }
}

export function guideInSession(session: Session, item: Item, justResumed: boolean): GuideState {
  const outcome = currentOutcome(session)
  if (outcome === 'shown') return { phase: 'shown', mood: 'explaining', lead: varied('lapis.shown', session) }
  if (outcome) return { phase: 'right', mood: 'happy', lead: varied(`lapis.praise.${outcome}`, session) }
  if (session.hintAsked) return { phase: 'hinting', mood: 'thinking', hintKey: item.hintKey }
  if (session.missed) return afterMiss(session, item, session.missed)
  if (justResumed) return { phase: 'asking', mood: 'greeting', lead: 'lapis.resumed' }
  const last = session.index === session.itemIds.length - 1
  return { phase: 'asking', mood: 'calm', ...(last && { lead: 'lapis.last' }) }
}

export interface ResultAdvice {
  mood: Mood
  /** The key of the line that says what went well. */
  praise: string
  suggestion: 'again' | 'next'
  repeatRule: boolean
}

export function guideAtResult(session: Session): ResultAdvice {
  if (session.kind !== 'topic') {
    return { mood: 'celebrating', praise: 'lapis.result.assessment', suggestion: 'next', repeatRule: false }
  }
  const stars = starsFor(session.correctFirstTry)
  const corrected = stars < 2 && session.outcomes.includes('second')
  return {
    mood: stars > 0 ? 'celebrating' : 'encouraging',
    praise: corrected ? 'lapis.result.corrected' : `lapis.result.${stars}`,
    suggestion: stars >= 2 ? 'next' : 'again',
    repeatRule: stars === 0,
  }
}
