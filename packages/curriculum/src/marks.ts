// Marks show a child which words Lapis means. A topic file writes one as <parola>, or <parola:verbo> with a sign.
import { solvedPrompt } from './gaps'
import { answersOf } from './items'
import { traitsOf } from './itemTypes'
import { GAP, SIGNS, type Item, type Mark, type MarkedText, type Sign } from './types'

const MARKUP = /<([^<>:]+|:)(?::([^<>]*))?>/g
const LETTER = /\p{L}/u

export const isSign = (name: string | undefined): name is Sign => SIGNS.some((sign) => sign === name)

/** Markup that names an unknown sign stays in the text, where the linter finds it. */
export function parseMarks(source: string): MarkedText {
  const marks: Mark[] = []
  let removed = 0
  const text = source.replace(MARKUP, (markup, words: string, sign: string | undefined, at: number) => {
    if (sign !== undefined && !isSign(sign)) return markup
    const start = at - removed
    removed += markup.length - words.length
    marks.push({ start, end: start + words.length, ...(sign && { sign }) })
    return words
  })
  return { text, marks }
}

/**
 * Marks each place where a phrase stands in a text as whole words, in any case.
 * A phrase with markup marks only that part of itself: "gatt<o>", or "va <a> casa" for one «a» of two.
 */
export function findMarks(text: string, phrase: string, sign?: Sign): Mark[] {
  const { text: words, marks } = parseMarks(phrase)
  const parts = marks.length > 0 ? marks : [{ start: 0, end: words.length }]
  const [within, wanted] = [text.toLowerCase(), words.toLowerCase()]
  const joins = (left = '', right = ''): boolean => LETTER.test(left) && LETTER.test(right)
  const found: Mark[] = []
  for (let at = within.indexOf(wanted); at >= 0; at = within.indexOf(wanted, at + wanted.length)) {
    if (joins(within[at - 1], wanted[0]) || joins(wanted.at(-1), within[at + wanted.length])) continue
    found.push(
      ...parts.map(({ start, end }) => ({ start: at + start, end: at + end, ...(sign && { sign }) })),
    )
  }
  return found
}

/** The signs of a solved item, placed on its prompt as written. A sign on what fills a gap covers that gap. */
export function promptSigns(item: Item): Mark[] {
  const fillers = traitsOf(item).gaps === 'answers' ? answersOf(item) : []
  let grown = 0
  const gaps = [...item.promptIt.matchAll(new RegExp(GAP, 'g'))]
    .slice(0, fillers.length)
    .map(({ index }, gap) => {
      const start = index + grown
      grown += fillers[gap]!.length - GAP.length
      return { start, end: index + GAP.length + grown, written: index }
    })
  const inPrompt = (at: number, isEnd: boolean): number => {
    const gap = gaps.findLast(({ start }) => (isEnd ? start < at : start <= at))
    if (!gap) return at
    return at < gap.end ? gap.written + (isEnd ? GAP.length : 0) : gap.written + GAP.length + at - gap.end
  }
  return signMarks(solvedPrompt(item), item.signs).map((mark) => ({
    ...mark,
    start: inPrompt(mark.start, false),
    end: inPrompt(mark.end, true),
  }))
}

/** A word as short as «la» or «che» may stand in an explanation in another role, so only a quoted one is signed. */
const SHORT_WORD = 5

export function explanationSigns({ explanationIt, signs }: Item): Mark[] {
  return signMarks(explanationIt, signs).filter(
    ({ start, end }) => end - start > SHORT_WORD || explanationIt[start - 1] === '«',
  )
}

export function lookMarks(text: string, phrases: string[] = []): Mark[] {
  return phrases.flatMap((phrase) => findMarks(text, phrase))
}

export function signMarks(text: string, signs: Record<string, Sign> = {}): Mark[] {
  return Object.entries(signs).flatMap(([phrase, sign]) => findMarks(text, phrase, sign))
}
