import { answersOf } from './items'
import { traitsOf } from './itemTypes'
import { GAP, type Item } from './types'

/** An elided word joins the next one. A shortened one, such as "po'", keeps its space. */
const SPACE_AFTER_ELISION = /((?:l|\bun|\bd|\bc|st)') (?=\p{L})/giu

export function countGaps(text: string): number {
  return text.split(GAP).length - 1
}

/** Puts the fillers in the gaps, in order. */
function fillGaps(text: string, fillers: string[]): string {
  const [start = '', ...rest] = text.split(GAP)
  return rest.reduce((filled, after, index) => filled + (fillers[index] ?? GAP) + after, start)
}

/** The parts of a sentence that the child labels, one for each gap. */
export function labelledParts(item: Item): string[] {
  return item.promptIt
    .split(GAP)
    .slice(0, -1)
    .map((part) => part.trim())
}

/** The prompt as it stands once the item is solved. */
export function solvedPrompt(item: Item): string {
  if (item.labels) return labelledParts(item).join(' ')
  const { gaps } = traitsOf(item)
  if (gaps === 'word' && countGaps(item.promptIt) === 1)
    return fillGaps(item.promptIt, [answersOf(item).join('')])
  return gaps === 'answers' ? fillGaps(item.promptIt, answersOf(item)) : item.promptIt
}

/** The solved prompt as a child would write it. */
export function writtenOut(item: Item): string {
  return solvedPrompt(item).replace(SPACE_AFTER_ELISION, '$1')
}
