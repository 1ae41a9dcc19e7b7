import { solvedPrompt } from '../gaps'
import { answersOf } from '../items'
import { isStatement } from '../itemTypes'
import type { Grade } from '../types'
import { when, type ItemRule } from './rule'
import { countWords, hasGapInWord, lower, quotedIn, sentencesOf, unreadable, wordsOf } from './text'

const MOST_WORDS: Record<Grade, number> = { 1: 4, 2: 6, 3: 8, 4: 10, 5: 12 }
/** A question or a statement about a word needs room for grammar terms. */
const EXTRA_WORDS_FOR_TASK = 3
const COMMON_WORDS = ['che', 'con', 'del', 'gli', 'non', 'per', 'una', 'uno']

export const sentencesSuitGrade: ItemRule = (item, { grade }) =>
  [item.promptIt, ...item.options].flatMap(sentencesOf).flatMap((sentence) => {
    const isTask = isStatement(item) || /\?$|«|:/.test(sentence)
    const limit = MOST_WORDS[grade] + (isTask ? EXTRA_WORDS_FOR_TASK : 0)
    const words = countWords(sentence)
    return when(words > limit, `"${sentence}" has ${words} words, at most ${limit} suit grade ${grade}`)
  })

/** A lone small letter is allowed, for matching A to a. */
export function notInCapitals(name: string, text: string): string[] {
  return when(/\p{Ll}\p{L}|\p{L}\p{Ll}/u.test(text), `${name} must be in capitals in grade 1: "${text}"`)
}

export const capitalsInGradeOne: ItemRule = (item, { grade }) =>
  grade === 1
    ? [
        ...notInCapitals('prompt', item.promptIt),
        ...(isStatement(item) ? [] : item.options).flatMap((text) => notInCapitals('option', text)),
        ...(item.groups ?? []).flatMap((text) => notInCapitals('group', text)),
        ...notInCapitals('explanation', item.explanationIt),
      ]
    : []

export const sayWhereNeeded: ItemRule = (item) =>
  item.sayIt
    ? []
    : [
        ...when(item.picture, 'needs "say" to name its picture'),
        ...when(!item.promptIt, 'needs "say", as it has no prompt'),
        ...when(hasGapInWord(item), 'needs "say", as a gap is inside a word'),
      ]

export const explanationIsPlain: ItemRule = ({ explanationIt }) => [
  ...when(/\bsbagliat[oaie]\b/i.test(explanationIt), 'explanation says "sbagliato"'),
  ...when(sentencesOf(explanationIt).length > 2, 'explanation has more than 2 sentences'),
  ...unreadable('explanation', explanationIt),
]

/** Words such as "il" and "che" are in every sentence, so they count only as the key or in «…». */
export const explanationUsesItemWords: ItemRule = (item) => {
  const keys = answersOf(item)
  const text = [solvedPrompt(item), item.sayIt ?? '', ...item.options, keys.join('')].join(' ')
  const own = [...wordsOf(text), ...item.options.map(lower)]
  const isTelling = (word: string): boolean =>
    keys.map(lower).includes(word) ||
    (word.length > 2 && !COMMON_WORDS.includes(word)) ||
    own.every((other) => other.length <= 2)
  const used = [...wordsOf(item.explanationIt).filter(isTelling), ...quotedIn(item.explanationIt).map(lower)]
  const akin = (a: string, b: string): boolean => a === b || (a.length > 4 && b.includes(a))
  return when(
    !used.some((word) => own.some((other) => akin(word, other) || akin(other, word))),
    "explanation uses none of the item's words",
  )
}
