import { hasTwoAnswers, traitsOf, type Item } from '@lapis/curriculum'
import { judge, type Placement } from './grading'
import { currentOutcome } from './play'
import type { Session } from './record'

export type Mood =
  'greeting' | 'explaining' | 'calm' | 'thinking' | 'encouraging' | 'happy' | 'celebrating' | 'resting'

/** The lines that Lapis varies, each with its wordings' numbers. */
const WORDINGS = {
  'lapis.praise.first': [1, 2, 3, 4, 5, 6],
  'lapis.praise.second': [1, 2, 3, 4],
  'lapis.praise.other': [1, 2],
  'lapis.retry': [1, 2, 3],
  'lapis.shown': [1, 2, 3],
} as const

type Wordings = typeof WORDINGS
type VariedLine = { [Line in keyof Wordings]: `${Line}.${Wordings[Line][number]}` }[keyof Wordings]

/** The key of a short line that comes before the rest. */
type Lead =
  | VariedLine
  | `lapis.move.${1 | 2 | 3 | 4}`
  | `lapis.${'partlyRight' | 'tooMany' | 'findOne' | 'findMore' | 'resumed' | 'last'}`

/** What Lapis shows and says. */
export type GuideState = { mood: Mood; lead?: Lead } & (
  | { phase: 'asking' | 'offering' | 'right' | 'shown' }
  | { phase: 'helping'; hintKey?: Item['hintKey']; clue: boolean }
)

/** One of a line's wordings, never the same on two items running. */
function varied(line: keyof Wordings, { seed, index }: Session): VariedLine {
  return `${line}.${WORDINGS[line][(seed + index) % WORDINGS[line].length]}` as VariedLine
}

function afterMiss(session: Session, item: Item, missed: Placement): GuideState {
  const { wrong, right, missing } = judge(item, missed)
  const forThisMistake = wrong.map((option) => item.wrongHints?.[item.options[option]!]).find(Boolean)
  const hinting = { phase: 'helping', mood: 'encouraging', hintKey: forThisMistake ?? item.hintKey } as const
  // Only the right tile is left, so the retry teaches nothing unless he performs the test.
  if (hasTwoAnswers(item)) return { ...hinting, clue: true }
  const { place, tilesFromPrompt } = traitsOf(item)
  const lead = (): Lead => {
    if (place === 'group') return `lapis.move.${wrong.length as 1 | 2 | 3 | 4}`
    if (right === 0) return varied('lapis.retry', session)
    // The hint is then about the wrong word, not about the one still to find.
    if (!tilesFromPrompt || (wrong.length > 0 && missing > 0)) return 'lapis.partlyRight'
    if (missing === 0) return 'lapis.tooMany'
    return missing === 1 ? 'lapis.findOne' : 'lapis.findMore'
  }
  return { ...hinting, lead: lead(), clue: false }
}

export function guideInSession(session: Session, item: Item, justResumed: boolean): GuideState {
  const outcome = currentOutcome(session)
  if (outcome === 'shown') return { phase: 'shown', mood: 'explaining', lead: varied('lapis.shown', session) }
  if (outcome) {
    const praise = outcome === 'second' && hasTwoAnswers(item) ? 'other' : outcome
    return { phase: 'right', mood: 'happy', lead: varied(`lapis.praise.${praise}`, session) }
  }
  switch (session.help) {
    case 'hint':
      return { phase: 'helping', mood: 'thinking', hintKey: item.hintKey, clue: false }
    case 'clue':
      return { phase: 'helping', mood: 'explaining', clue: true }
    case 'offer':
      return { phase: 'offering', mood: 'thinking' }
    case 'instruction':
      return { phase: 'asking', mood: 'calm' }
  }
  if (session.missed) return afterMiss(session, item, session.missed)
  if (justResumed) return { phase: 'asking', mood: 'greeting', lead: 'lapis.resumed' }
  const last = session.index === session.itemIds.length - 1
  return { phase: 'asking', mood: 'calm', ...(last && { lead: 'lapis.last' }) }
}

/** The clue's words are marked from the clue or a wrong try on, until the item is over. */
export function showsClueMarks(session: Session): boolean {
  return !currentOutcome(session) && (session.missed !== null || session.clued.includes(session.index))
}
