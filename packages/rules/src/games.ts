import { answersOf, GAP, solvedPrompt, type Item } from '@lapis/curriculum'
import { levelProgress } from './progress'
import { shuffled, type Random } from './random'
import type { TopicProgress } from './records'

export const GAMES = ['articles', 'sort', 'memory'] as const
export type Game = (typeof GAMES)[number]

const MEMORY_PAIRS = 4
/** At most 10 letters, to fit a card, and a last vowel, which a stem or a clipped word lacks. */
const MEMORY_WORD = /^\p{L}{2,9}[AEIOUÀÈÉÌÒÙ]$/u
const ARTICLES = ['il', 'lo', 'la', "l'", 'i', 'gli', 'le', 'un', 'uno', 'una', "un'"]

/** Whether an item can be a round of a game. A game never shows a misspelling. */
export function suitsGame(item: Item, game: Game): boolean {
  if (game === 'memory') return true
  if (item.misspelt) return false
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

/** In capitals, without elided words such as "l'". A hyphen stays in, and marks a word that is not whole. */
function wordsIn(text: string): string[] {
  return (
    text
      .toUpperCase()
      .replace(/\p{L}+'/gu, ' ')
      .match(/[\p{L}-]+/gu) ?? []
  )
}

/** The item's words as they stand once it is solved. Tiles that are parts of a word are joined. */
function ownWords(item: Item): string[] {
  const answers = answersOf(item)
  const whole = item.type === 'syllable' ? [answers.join('')] : answers
  const outsidePrompt = item.promptIt.includes(GAP) ? [] : whole
  return [
    solvedPrompt(item),
    item.sayIt ?? '',
    ...outsidePrompt,
    ...(item.type === 'sort' ? item.options : []),
  ].flatMap(wordsIn)
}

/**
 * Cards come from the explanation, which never holds a misspelling. It does name parts of words
 * ("-are", «scie»), so a word that lies inside another of the item is left out, unless it has a picture.
 */
function memoryCardsOf(item: Item): (MemoryCard & { rank: number })[] {
  const pictures = new Map(item.options.map((option) => [wordsIn(option).join(' '), item.pictures?.[option]]))
  if (item.picture) pictures.set(wordsIn(item.sayIt ?? '').join(' '), item.picture)
  const own = ownWords(item)
  const explained = wordsIn(item.explanationIt)
  return explained
    .filter((word) => MEMORY_WORD.test(word))
    .flatMap((word) => {
      const picture = pictures.get(word)
      if (picture) return [{ word, picture, rank: 0 }]
      const isPart = [...own, ...explained].some((other) => other !== word && other.includes(word))
      return isPart || word.length < 4 ? [] : [{ word, rank: own.includes(word) ? 1 : 2 }]
    })
}

/** Pairs of equal cards, in capitals: pictured words first, then the items' own, then those that explain them. */
export function dealMemory(items: Item[], random: Random): Memory {
  const faces: MemoryCard[] = []
  const candidates = shuffled(items.flatMap(memoryCardsOf), random).sort((a, b) => a.rank - b.rank)
  for (const { word, picture } of candidates) {
    const taken = faces.some((face) => face.word === word || (picture && face.picture === picture))
    if (!taken && faces.length < MEMORY_PAIRS) faces.push({ word, ...(picture && { picture }) })
  }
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
