// A sheet's schema stands above its questions, so it must not print their answers.
import {
  answersOf,
  buildsWord,
  isStatement,
  writtenOut,
  type Item,
  type MarkedText,
  type SchemaRow,
} from '@lapis/curriculum'
import {
  hasGapInWord,
  lower,
  quotedIn,
  sentencesOf,
  solvedWords,
  wordsOf,
} from '@lapis/curriculum/src/lint/text'
import type { PrintedRow } from './schema'

/** A sheet with fewer items is not worth printing. */
export const FEWEST_ITEMS = 7
/** An option that this many of a level's items offer is a form that the level teaches, such as «ha». */
const OFFERS_OF_A_FORM = 3
/** A word to spell that is no longer than this is a form too, such as «è» or «qui». */
const LONGEST_SPELT_FORM = 3

/** Words between spaces, so that one phrase includes another only as whole words. "ca-sa" is "casa". */
const phrase = (text: string): string => ` ${wordsOf(text.replace(/(?<=\p{L})-(?=\p{L})/gu, '')).join(' ')} `
const countOf = (text: string): number => wordsOf(text).length
const isLetter = (text: string): boolean => /^\p{L}$/u.test(text)

/** What each mark lies on, widened to whole words. */
function markedWords({ text, marks }: MarkedText): string[] {
  return marks.map(({ start, end }) => {
    const before = /[\p{L}-]*$/u.exec(text.slice(0, start))![0]
    return before + text.slice(start, end) + /^[\p{L}-]*/u.exec(text.slice(end))![0]
  })
}

/** The words that the prompt asks about: marked, quoted, or the whole of a one-word prompt. */
function askedIn({ promptIt, look = [] }: Item): string[] {
  return [...look, ...quotedIn(promptIt), ...(countOf(promptIt) === 1 ? [promptIt] : [])]
}

/** Whether these rows print the item's very answer: a sentence, a word or a pair that it asks. */
export function printsAnswer(rows: PrintedRow[], item: Item, pool: Item[]): boolean {
  const examples = rows.flatMap(({ example }) => example ?? [])
  const teaching = rows.flatMap(({ termIt, testIt }) => [termIt, testIt]).map(phrase)
  const inExample = (text: string): boolean =>
    examples.some((example) => phrase(example.text).includes(phrase(text)))
  const inTeaching = (text: string): boolean => teaching.some((each) => each.includes(phrase(text)))
  const isMarked = (text: string): boolean => examples.flatMap(markedWords).map(phrase).includes(phrase(text))
  const isForm = (text: string): boolean =>
    phrase(text).trim().length <= 2 ||
    inTeaching(text) ||
    pool.filter(({ options }) => options.map(lower).includes(lower(text))).length >= OFFERS_OF_A_FORM
  const isSpeltForm = (word: string): boolean =>
    word.length <= LONGEST_SPELT_FORM || rows.some(({ termIt }) => phrase(termIt).includes(phrase(word)))

  const answers = answersOf(item)
  const asked = askedIn(item)
  const decided = item.groups ? item.options : answers
  const sentences = [...sentencesOf(writtenOut(item)), ...decided].filter((text) => countOf(text) > 1)
  const spelt = hasGapInWord(item) || buildsWord(item) ? solvedWords(item) : []
  const words = [...(isStatement(item) || spelt.length > 0 ? [] : decided), ...asked]
  // A chart of letters sets each beside its partner: "A a", or the alphabet in order.
  const letters = asked.filter(isLetter)
  const pairs = letters.flatMap((letter, index) =>
    [...answers.filter(isLetter), ...letters.slice(index + 1)].flatMap((other) => [
      `${letter} ${other}`,
      `${other} ${letter}`,
    ]),
  )
  return (
    sentences.some((text) => !isForm(text) && inExample(text)) ||
    spelt.some((word) => !isSpeltForm(word) && (inExample(word) || inTeaching(word))) ||
    words.some((text) => !isForm(text) && isMarked(text)) ||
    pairs.some(inExample)
  )
}

/** The rows and the items that can share a sheet. Items give way first, and examples if too few items would be left. */
export function withoutGiveaways(schema: SchemaRow[], pool: Item[]): { rows: PrintedRow[]; items: Item[] } {
  const unanswered = (rows: PrintedRow[]): Item[] => pool.filter((item) => !printsAnswer(rows, item, pool))
  const items = unanswered(schema)
  if (items.length >= FEWEST_ITEMS) return { rows: schema, items }
  const bare = schema.map((row) => ({ ...row, example: undefined }))
  const wanted = unanswered(bare).length
  const rows = schema.map((row, index) => {
    const withThisExample = schema.map((_, other) => (other === index ? row : bare[other]!))
    return unanswered(withThisExample).length < wanted ? bare[index]! : row
  })
  return { rows, items: unanswered(rows) }
}
