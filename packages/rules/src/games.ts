import { answersOf, GAP, spokenOptions, traitsOf, type Item } from '@lapis/curriculum'
import { levelProgress } from './progress'
import { shuffled, type Random } from './random'
import type { TopicProgress } from './records'
import { hasGroups } from './session/grading'

export const GAMES = ['articles', 'sort', 'memory'] as const
export type Game = (typeof GAMES)[number]

const MEMORY_PAIRS = 4
/** One or two words that fit a card, with a last vowel, which a stem or a clipped word lacks. */
const MEMORY_WORD = /^(\p{L}{1,7} )?\p{L}{1,9}[AEIOUÀÈÉÌÒÙ]$/u
const GAP_IN_WORD = new RegExp(`\\p{L}${GAP}|${GAP}\\p{L}`, 'u')
const ARTICLES = ['il', 'lo', 'la', "l'", 'i', 'gli', 'le', 'un', 'uno', 'una', "un'"]

/** Whether an item can be a round of a game. A game never shows a misspelling. */
export function suitsGame(item: Item, game: Game): boolean {
  if (game === 'memory') return true
  if (item.misspelt) return false
  if (game === 'sort') return hasGroups(item)
  const onlyArticles = item.options.every((option) => ARTICLES.includes(option.toLowerCase()))
  return item.topicId.endsWith('-articles') && !hasGroups(item) && onlyArticles
}

export function playedItems(items: Item[], progress: TopicProgress[]): Item[] {
  return items.filter(({ topicId, level }) => levelProgress(progress, topicId, level))
}

export interface MemoryCard {
  word: string
  picture?: string
  /** The text of the clip that says the word. */
  speech: string
  /** `word` is a sentence too long for the card, which shows only its picture. */
  pictureOnly?: true
}

export interface Memory {
  cards: MemoryCard[]
  /** The one or two cards that are face up and not yet matched. */
  turned: number[]
  matched: number[]
}

/** The words of an item that the voice can say by themselves: its picture's name, and its spoken tiles. */
function memoryCardsOf(item: Item): MemoryCard[] {
  // Another tile may be a filler, such as «della», or a real error, such as «aprito».
  const sound = (text: string): boolean =>
    !!item.pictures?.[text] || !!item.groups || answersOf(item).includes(text)
  const tiles =
    traitsOf(item).gaps === 'word' || GAP_IN_WORD.test(item.promptIt) ? [] : spokenOptions(item).filter(sound)
  const named = item.picture && item.sayIt ? [{ speech: item.sayIt, picture: item.picture }] : []
  return [...named, ...tiles.map((speech) => ({ speech, picture: item.pictures?.[speech] }))]
    .map(({ speech, picture }) => ({
      word: speech.replace(/\.$/, '').toUpperCase(),
      speech,
      ...(picture && { picture }),
    }))
    .flatMap((card): MemoryCard[] => {
      if (MEMORY_WORD.test(card.word)) return [card]
      return card.picture && !card.word.includes(GAP) ? [{ ...card, pictureOnly: true }] : []
    })
}

/** Pairs of equal cards, in capitals. Pictured words come first, then other words, then pictures of whole sentences. */
export function dealMemory(items: Item[], random: Random): Memory {
  const faces: MemoryCard[] = []
  const rank = ({ word, picture, pictureOnly }: MemoryCard): number =>
    pictureOnly ? 3 : picture ? 0 : word.split(' ').length
  const candidates = shuffled(items.flatMap(memoryCardsOf), random).sort((a, b) => rank(a) - rank(b))
  for (const card of candidates) {
    const taken = faces.some(
      ({ word, picture }) => word === card.word || (picture && picture === card.picture),
    )
    if (!taken && faces.length < MEMORY_PAIRS) faces.push(card)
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
