import { solvedPrompt } from '../gaps'
import { answersOf } from '../items'
import { buildsWord, isStatement } from '../itemTypes'
import { ACCEPTED_WORDS, type Lexicon } from './lexicon'
import { when, type ItemRule } from './rule'
import { hasGapInWord, lower, quotedIn, wordsOf } from './text'

const ELIDED =
  /^(l|un|[cdmstv]|(d[ae]|a|ne|su)ll|(que|be)ll|quest|quant|nessun|dov|com|cos|senz|tutt|mezz|di|fa|va|sta)'/i
const TOKEN = /[\p{L}_-]+(?:'[\p{L}_-]*)?/gu
const ONE_SYLLABLE = /^[b-df-hj-np-tv-z]*[aeiou]{0,3}[b-df-hj-np-tv-z]*$/

/** Grammar talks about parts of words: a letter, "-are", «gn», or the «gatt» of a "gatto" nearby. */
function isFragment(token: string, marked: boolean, neighbours: string[]): boolean {
  const word = lower(token)
  if (/^-|-$|_|^.$|^[^aeiouàèéìòù]+$/.test(word)) return true
  const inLongerWord = neighbours.some((other) => other !== word && other.includes(word))
  return marked ? ONE_SYLLABLE.test(word) || inLongerWord : ONE_SYLLABLE.test(word) && inLongerWord
}

function isSpeltRight(token: string, { isWord }: Lexicon): boolean {
  const afterElision = token.replace(ELIDED, '')
  if (afterElision === '' || isWord(token) || isWord(token.replaceAll('-', ''))) return true
  return afterElision.split('-').every((part) => part.length === 1 || isWord(part))
}

export function misspeltIn(texts: string[], lexicon: Lexicon, allowed: string[] = []): string[] {
  const neighbours = texts.flatMap(wordsOf)
  const unknown = texts.flatMap((text) => {
    const quoted = quotedIn(text)
    return (text.match(TOKEN) ?? []).filter((token) => {
      const marked = quoted.includes(token) || (token === token.toUpperCase() && text !== text.toUpperCase())
      return (
        !allowed.includes(lower(token)) &&
        !isSpeltRight(token, lexicon) &&
        !isFragment(token, marked, neighbours)
      )
    })
  })
  return [...new Set(unknown)].map(
    (word) =>
      `"${word}" is not in the dictionary (if it is right, add it to packages/curriculum/${ACCEPTED_WORDS})`,
  )
}

/** Wrong options are checked too: a child may see a misspelling only where the item declares one. */
export const spellingIsRight: ItemRule = (item, { lexicon }) => {
  const tilesAreParts = buildsWord(item) || hasGapInWord(item)
  const shown = [
    solvedPrompt(item),
    ...(item.groups ?? []),
    ...(buildsWord(item) ? [answersOf(item).join('')] : []),
    ...(tilesAreParts ? [] : item.options.map((option) => (option.length > 3 ? option : `«${option}»`))),
  ]
  const told = [item.explanationIt, item.sayIt ?? '']
  const parts = tilesAreParts ? item.options.map(lower) : []
  const declared = (item.misspelt ?? []).flatMap((text) => lower(text).match(TOKEN) ?? [])
  return [
    ...new Set([
      ...misspeltIn([...shown, ...told], lexicon, [...parts, ...declared]),
      ...(declared.length > 0 ? misspeltIn(told, lexicon, parts) : []),
    ]),
  ]
}

export const misspellingsAreAllowed: ItemRule = (item, { grade }) =>
  (item.misspelt ?? []).flatMap((text) => [
    ...when(
      ![item.promptIt, ...item.options].some((shown) => lower(shown).includes(lower(text))),
      `misspelt names "${text}", which the item does not show`,
    ),
    ...when(grade === 1 || isStatement(item), `grade 1 and trueFalse never show a misspelling: "${text}"`),
  ])
