import { answersOf } from '../items'
import { buildsWord } from '../itemTypes'
import { when, type ItemRule } from './rule'
import { lower, rightTextsOf } from './text'

const VOWEL = '[aeiouàèéìòù]'
const STRONG = /[aeoàèéìòù]{2}/
/** Consonants that can begin a syllable together. */
const ONSET = /^(s(?!s))?(ch|gh|gn|gl|ps|[bcdfgptv][lr]|.)$/
const COUNTS = ['una', 'due', 'tre', 'quattro', 'cinque']

/** Where a word must break, and where it may: beside I and U only the stress decides (pie-de, zi-o). */
function breaksOf(word: string): { must: number[]; may: number[] } {
  const must: number[] = []
  const may: number[] = []
  for (const match of word.matchAll(new RegExp(`${VOWEL}(?=(.*?)${VOWEL})`, 'g'))) {
    const start = match.index + 1
    const consonants = match[1] ?? ''
    if (consonants) must.push(start + [...consonants].findIndex((_, at) => ONSET.test(consonants.slice(at))))
    else if (STRONG.test(word.slice(start - 1, start + 1))) must.push(start)
    else if (!/(qu|gli)$/.test(word.slice(0, start))) may.push(start)
  }
  return { must, may }
}

function wrongSplit(parts: string[]): string[] {
  const { must, may } = breaksOf(lower(parts.join('')))
  const breaks = parts.slice(1).map((_, index) => parts.slice(0, index + 1).join('').length)
  const right =
    must.every((at) => breaks.includes(at)) && breaks.every((at) => [...must, ...may].includes(at))
  return when(!right, `"${parts.join('-')}" breaks the rules for syllables`)
}

export function wrongSplitsIn(text: string): string[] {
  return (text.match(/\p{L}+(-\p{L}+)+/gu) ?? []).flatMap((split) => wrongSplit(split.split('-')))
}

function wrongCountsIn(text: string): string[] {
  return [...lower(text).matchAll(/(\p{L}{3,})»? ha (\p{L}+|\d) sillab/gu)].flatMap(
    ([, word = '', said = '']) => {
      const count = Number(said) || COUNTS.indexOf(said) + 1
      const { must, may } = breaksOf(word)
      const possible = count > must.length && count <= must.length + may.length + 1
      return when(count > 0 && word !== 'parola' && !possible, `"${word}" does not have ${said} syllables`)
    },
  )
}

/** Only items about syllables are judged: elsewhere tiles and hyphens may part a prefix from its root. */
export const syllablesFollowRules: ItemRule = (item, { strings }) => {
  if (!/sillab/i.test([strings[item.instructionKey], strings[`${item.topicId}.title`], item.promptIt].join()))
    return []
  const texts = item.groups ? [item.explanationIt] : rightTextsOf(item)
  return [
    ...new Set([
      ...(buildsWord(item) ? wrongSplit(answersOf(item)) : []),
      ...texts.flatMap((text) => [...wrongSplitsIn(text), ...wrongCountsIn(text)]),
    ]),
  ]
}
