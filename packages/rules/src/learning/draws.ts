import { answersOf, hasTwoAnswers, type Item } from '@lapis/curriculum'
import { levelProgress, type LevelRef } from '../progress'
import { shuffled, type Random } from '../random'
import type { Draw } from '../records'

export const SESSION_LENGTH = 5
const SEEN_KEPT = 60

type History = Pick<Draw, 'itemIds' | 'seen'>

/** An id without its topic, which is all that `seen` stores of it. */
function numberOf(itemId: string): string {
  return itemId.slice(itemId.lastIndexOf('-') + 1)
}

function seenIn({ itemIds, seen }: History): string[] {
  return [...(seen?.split(' ') ?? []), ...itemIds.map(numberOf)]
}

/** The draws with this one as its level's last. */
export function withDraw(draws: Draw[], { topicId, level, itemIds }: LevelRef & History): Draw[] {
  const last = levelProgress(draws, topicId, level)
  const seen = last && [...new Set(seenIn(last))].slice(-SEEN_KEPT).join(' ')
  return [...draws.filter((draw) => draw !== last), { topicId, level, itemIds, ...(seen && { seen }) }]
}

/** An item's answer, the same at the start of a sentence as within one. */
export function answerText(item: Item): string {
  return answersOf(item).join().toLowerCase()
}

/** Swaps one item if need be, so that giving one answer every time can't pass a two-answer level. */
function withBothAnswers(drawn: Item[], spare: Item[]): Item[] {
  const twoWay = drawn.filter(hasTwoAnswers)
  const answers = new Set(twoWay.map(answerText))
  if (twoWay.length < 2 || answers.size > 1) return drawn
  const other = spare.find((item) => hasTwoAnswers(item) && !answers.has(answerText(item)))
  return other ? drawn.map((item) => (item === twoWay.at(-1) ? other : item)) : drawn
}

/** Five different items at random: unseen ones first, and those of the last draw only when the others run out. */
export function drawItems(pool: Item[], history: History | undefined, random: Random): Item[] {
  const seen = history ? seenIn(history) : []
  const isRecent = ({ id }: Item): boolean => history?.itemIds.includes(id) ?? false
  const staleness = (item: Item): number => Number(seen.includes(numberOf(item.id))) + Number(isRecent(item))
  const ranked = shuffled(pool, random).sort((a, b) => staleness(a) - staleness(b))
  const drawn = ranked.slice(0, SESSION_LENGTH)
  // A recent item is repeated for balance only where one answer would otherwise earn three stars.
  const mayRepeat = drawn.every(hasTwoAnswers)
  return withBothAnswers(
    drawn,
    ranked.slice(SESSION_LENGTH).filter((item) => mayRepeat || !isRecent(item)),
  )
}
