import { GAP } from '../../packages/curriculum/src'
import { shareOut } from './errors'
import { isMark, toScript } from './script'

/** What the engine times: the words of a script, and its gaps. */
function timedWords(text: string): string[] {
  return toScript(text)
    .flatMap((sentence) => sentence.split(' '))
    .filter((word) => word === '…' || !isMark(word))
}

/** A mark that stands apart is silent within a text, though alone it would be named. */
const saidFor = (token: string): string[] =>
  /[\p{L}\d]/u.test(token) ? timedWords(token) : token.includes(GAP) || token.includes('…') ? ['…'] : []

/**
 * Turns the engine's times (the seconds at which each timed word starts, then the clip's length) into the
 * hundredths of a second at which each shown token starts. "CA-RO-TA" is one token, and three timed words.
 */
export function shownStarts(text: string, times: number[]): number[] {
  const words = timedWords(text)
  if (times.length !== words.length + 1)
    throw new Error(
      `${JSON.stringify(text)} has another number of words than its phonemes: see corrections.yaml`,
    )
  let said = 0
  return shareOut(text.split(/\s+/).map(saidFor), words).map((share) => {
    const start = times[said] ?? 0
    said += share.length
    return Math.round(100 * start)
  })
}
