import { GAP, type Grade } from '../types'
import { when, type ItemRule } from './rule'
import { countWords, sentencesOf } from './text'

const MOST_WORDS: Record<Grade, number> = { 1: 4, 2: 6, 3: 8, 4: 10, 5: 12 }
/** A question or a statement about a word needs room for grammar terms. */
const EXTRA_WORDS_FOR_TASK = 3

export const sentencesSuitGrade: ItemRule = (item, { grade }) =>
  [item.promptIt, ...item.options].flatMap(sentencesOf).flatMap((sentence) => {
    const isTask = item.type === 'trueFalse' || /\?$|«|:/.test(sentence)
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
        ...(item.type === 'trueFalse' ? [] : item.options).flatMap((text) => notInCapitals('option', text)),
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
        ...when(
          new RegExp(`\\p{L}${GAP}|${GAP}\\p{L}`, 'u').test(item.promptIt) &&
            item.options.some((o) => /\p{L}/u.test(o)),
          'needs "say", as a gap is inside a word',
        ),
      ]

export const explanationIsPlain: ItemRule = ({ explanationIt }) => [
  ...when(/\bsbagliat[oaie]\b/i.test(explanationIt), 'explanation says "sbagliato"'),
  ...when(sentencesOf(explanationIt).length > 2, 'explanation has more than 2 sentences'),
  ...when(/[→←⇒=+<>/*_|&]/.test(explanationIt), 'explanation has a symbol that a voice cannot read'),
]
