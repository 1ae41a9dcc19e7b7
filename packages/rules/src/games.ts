import { answersOf, type Item } from '@lapis/curriculum'
import { levelProgress } from './progress'
import { shuffled, type Random } from './random'
import type { TopicProgress } from './records'

export const GAMES = ['articles', 'sort', 'memory'] as const
export type Game = (typeof GAMES)[number]

const MEMORY_PAIRS = 4
const LONGEST_MEMORY_WORD = 10
const ARTICLES = ['il', 'lo', 'la', "l'", 'i', 'gli', 'le', 'un', 'uno', 'una', "un'"]

/** Whether an item can be a round of a game. A game never shows a misspelling. */
export function suitsGame(item: Item, game: Game): boolean {
  if (item.misspelt) return false
  if (game === 'memory') return true
  if (game === 'sort') return item.type === 'sort'
  const onlyArticles = item.options.every((option) => ARTICLES.includes(option.toLowerCase()))
  return item.topicId.endsWith('-articles') && item.type !== 'sort' && onlyArticles
}

export function playedItems(items: Item[], progress: TopicProgress[]): Item[] {
  return items.filter(({ topicId, level }) => levelProgress(progress, topicId, level))
}

export interface MemoryCard {
  word: string
  picture?: string
}

export interface Memory {
  cards: MemoryCard[]
  /** The one or two cards that are face up and not yet matched. */
  turned: number[]
  matched: number[]
}

const wordsIn = (text: string): string[] => text.match(/\p{L}+/gu) ?? []

/** The item's words that its explanation repeats, and so are whole and rightly written. */
function memoryCardsOf(item: Item): MemoryCard[] {
  const explained = wordsIn(item.explanationIt.replace(/\p{L}*['-]\p{L}*/gu, '').toLowerCase())
  const pictured = wordsIn(item.sayIt?.toUpperCase() ?? '')
  const candidates: MemoryCard[] = [
    ...(pictured.length === 1 ? pictured.map((word) => ({ word, picture: item.picture })) : []),
    ...(item.type === 'sort' ? item.options : answersOf(item)).map((word) => ({
      word,
      picture: item.pictures?.[word],
    })),
    ...wordsIn(item.promptIt)
      .filter((word) => word.length > 3)
      .map((word) => ({ word })),
  ]
  return candidates.filter(
    ({ word }) => word.length <= LONGEST_MEMORY_WORD && explained.includes(word.toLowerCase()),
  )
}

/** Pairs of equal cards, with a picture where the content has one. */
export function dealMemory(items: Item[], random: Random): Memory {
  const faces = shuffled(items.flatMap(memoryCardsOf), random)
    .sort((a, b) => Number(!a.picture) - Number(!b.picture))
    .filter(
      ({ word }, index, all) =>
        all.findIndex((card) => card.word.toLowerCase() === word.toLowerCase()) === index,
    )
    .slice(0, MEMORY_PAIRS)
  return { cards: shuffled([...faces, ...faces], random), turned: [], matched: [] }
}

/** Two cards that differ stay face up until the next tap: nothing is timed. */
export function turnCard(memory: Memory, card: number): Memory {
  const waiting = memory.turned.length === 1 ? memory.turned[0] : undefined
  if (memory.matched.includes(card) || waiting === card) return memory
  if (waiting === undefined) return { ...memory, turned: [card] }
  return memory.cards[waiting]?.word === memory.cards[card]?.word
    ? { ...memory, turned: [], matched: [...memory.matched, waiting, card] }
    : { ...memory, turned: [waiting, card] }
}
