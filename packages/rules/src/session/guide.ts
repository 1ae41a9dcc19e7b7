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

const PRAISE_LINES = { first: 6, second: 4 }

function afterMiss(item: Item, missed: Placement): GuideState {
  const { wrong, right, missing } = judge(item, missed)
  const forThisMistake = wrong.map((option) => item.wrongHints?.[item.options[option]!]).find(Boolean)
  const lead = (): string => {
    if (item.type === 'sort') return `lapis.move.${wrong.length}`
    if (right === 0) return 'lapis.retry'
    if (item.type !== 'tapWord') return 'lapis.partlyRight'
    if (missing === 0) return 'lapis.tooMany'
    return missing === 1 ? 'lapis.findOne' : 'lapis.findMore'
  }
  return { phase: 'hinting', mood: 'encouraging', lead: lead(), hintKey: forThisMistake ?? item.hintKey }
}

export function guideInSession(session: Session, item: Item, justResumed: boolean): GuideState {
  const outcome = currentOutcome(session)
  if (outcome === 'shown') return { phase: 'shown', mood: 'explaining', lead: 'lapis.shown' }
  if (outcome) {
    const line = ((session.seed + session.index) % PRAISE_LINES[outcome]) + 1
    return { phase: 'right', mood: 'happy', lead: `lapis.praise.${outcome}.${line}` }
  }
  if (session.hintAsked) return { phase: 'hinting', mood: 'thinking', hintKey: item.hintKey }
  if (session.missed) return afterMiss(item, session.missed)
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
    const praise = session.kind === 'game' ? 'lapis.result.game' : 'lapis.result.assessment'
    return { mood: 'celebrating', praise, suggestion: 'next', repeatRule: false }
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
