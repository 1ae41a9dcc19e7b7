import { solvedPrompt } from '../gaps'
import { answersOf } from '../items'
import { buildsWord, isChoice, traitsOf } from '../itemTypes'
import { GAP, type Item } from '../types'
import { when } from './rule'

export const lower = (text: string): string => text.toLowerCase()

/** Lower-case letters and digits only, for comparing texts whatever their spacing and punctuation. */
export const lettersOf = (text: string): string => lower(text).replace(/[^\p{L}\d]/gu, '')

/** Words as a reader counts them: "l'ape" and a gap are one each, a lone mark is none. */
export function countWords(text: string): number {
  return text.split(/\s+/).filter((word) => /[\p{L}\d_]/u.test(word)).length
}

/** A mark that is quoted by itself, or closes a quotation in mid-sentence, ends no sentence. */
export function sentencesOf(text: string): string[] {
  return text.split(/\n|(?<=[^«\s][.!?…]»?)\s+(?=[«"]?[\p{Lu}_\d])/u).filter((part) => countWords(part) > 0)
}

export function quotedIn(text: string): string[] {
  return [...text.matchAll(/«([^«»]+)»/g)].map(([, quoted = '']) => quoted)
}

export function wrongOptions(item: Item): string[] {
  return item.options.filter((option) => !answersOf(item).includes(option))
}

export function hintKeysOf(item: Item): string[] {
  return [item.hintKey, ...Object.values(item.wrongHints ?? {})]
}

/** The name by which a topic file refers to an instruction or a hint. */
export const nameOf = (key: string): string => key.slice(key.lastIndexOf('.') + 1)

/** Runs of letters, with the apostrophe of an elided word: "l'ape" is "l'" and "ape". */
export const wordsOf = (text: string): string[] => lower(text).match(/\p{L}+'?/gu) ?? []

export const hasGapInWord = (item: Item): boolean =>
  new RegExp(`\\p{L}${GAP}|${GAP}\\p{L}`, 'u').test(item.promptIt) &&
  item.options.some((text) => /\p{L}/u.test(text))

/** The texts that an item presents as good Italian. A false statement may hold a mistake. */
export function rightTextsOf(item: Item): string[] {
  const asked = item.answer === 'Falso' ? [] : [solvedPrompt(item), item.sayIt ?? '']
  const keys = isChoice(item) && !hasGapInWord(item) ? answersOf(item) : []
  return [...asked, ...keys, ...(item.groups ? item.options : []), item.explanationIt]
}

export const isChoiceOrGap = (item: Item): boolean => traitsOf(item).gaps === 'answers'

export const quote = (texts: string[]): string => texts.map((text) => `"${text}"`).join(', ')

/** The words that the child completes or builds, as they are written once the item is solved. */
export function solvedWords(item: Item): string[] {
  const given = wordsOf(item.promptIt)
  const built = buildsWord(item) ? answersOf(item).join('') : solvedPrompt(item)
  return wordsOf(built).filter((word) => !given.includes(word))
}

export const unreadable = (name: string, text: string): string[] =>
  when(
    /[→←⇒=+<>/*_|&]/.test(text.replaceAll(GAP, '')),
    `${name} has a symbol that a voice cannot read: "${text}"`,
  )
