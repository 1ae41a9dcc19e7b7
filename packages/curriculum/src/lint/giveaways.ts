import { answersOf } from '../items'
import { isStatement } from '../itemTypes'
import type { Item } from '../types'
import { when, type ItemRule, type Rule } from './rule'
import { hintKeysOf, isChoiceOrGap, lower, nameOf, quote, quotedIn, wordsOf, wrongOptions } from './text'

/** Shares say nothing about a handful of items. */
const ENOUGH_ITEMS = 10

function lengths(item: Item): { key: number; rival: number } | undefined {
  const [key, ...more] = answersOf(item)
  if (!isChoiceOrGap(item) || key === undefined || more.length > 0) return undefined
  return { key: key.length, rival: Math.max(...wrongOptions(item).map((option) => option.length)) }
}

export const keyIsNotGlaring: ItemRule = (item) => {
  const size = lengths(item)
  return when(
    size && size.rival > 0 && size.key >= size.rival * 1.5 && size.key >= size.rival + 12,
    'the key is far longer than every wrong option',
  )
}

export const keyIsNotUsuallyLongest: Rule<Item[]> = (items) => {
  const sizes = items.flatMap((item) => lengths(item) ?? [])
  const longest = sizes.filter(({ key, rival }) => key >= rival + 2).length
  return when(
    sizes.length >= ENOUGH_ITEMS && longest > sizes.length * 0.6,
    `the key is clearly the longest option in ${longest} of ${sizes.length} choice and gap items`,
  )
}

/** Between 40% and 60%, with more room for a small set. */
export const halfAreTrue: Rule<Item[]> = (items) => {
  const statements = items.filter(isStatement)
  const right = statements.filter((item) => item.answer === 'Vero').length
  return when(
    Math.abs(right - statements.length / 2) > Math.max(1.5, statements.length / 10),
    `${right} of ${statements.length} trueFalse items are true; about half should be`,
  )
}

/** Short words occur in any sentence, so a hint names them only in «…». */
function names(hint: string, option: string, quotedOnly: boolean): boolean {
  const phrase = (text: string): string => ` ${wordsOf(text).join(' ')} `
  if (quotedIn(hint).map(lower).includes(lower(option))) return true
  return !quotedOnly && phrase(option).trim().length >= 5 && phrase(hint).includes(phrase(option))
}

/** One telling word is enough: "pronomi" mentions the option "Pronome relativo". */
function mentions(hint: string, option: string, answers: string[]): boolean {
  const stemsOf = (text: string): string[] =>
    wordsOf(text).flatMap((word) => (word.length >= 4 ? word.slice(0, -1) : []))
  const telling = stemsOf(option).filter((stem) => !answers.flatMap(stemsOf).includes(stem))
  return names(hint, option, false) || telling.some((stem) => stemsOf(hint).includes(stem))
}

/** The answers that a text singles out: it names them, and no other option. */
export function answersNamedIn(text: string, item: Item): string[] {
  const named = answersOf(item).filter((answer) => names(text, answer, !isChoiceOrGap(item)))
  const wrong = wrongOptions(item)
  return wrong.length > 0 && !wrong.some((option) => mentions(text, option, named)) ? named : []
}

export const hintsKeepTheAnswer: ItemRule = (item, { strings }) =>
  isStatement(item)
    ? []
    : [...new Set(hintKeysOf(item))].flatMap((key) => {
        const named = answersNamedIn(strings[key] ?? '', item)
        return when(
          named.length > 0,
          `hint "${nameOf(key)}" names the answer ${quote(named)} and no other option`,
        )
      })
