import { isMark, toScript } from './script'
import { unstretched } from './stretch'

/** The words of a text as they are said, so that "B" and "bi" match. Accents and punctuation are ignored. */
export function spokenWords(text: string): string[] {
  return unstretched(toScript(text).join(' '))
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .split(/[ ']/)
    .filter((word) => word !== '' && !isMark(word))
}

/** Row i, column j: the fewest edits that turn the first i expected words into the first j heard. */
function editCosts(expected: string[], heard: string[]): number[][] {
  const rows = [Array.from({ length: heard.length + 1 }, (_, index) => index)]
  expected.forEach((word, row) => {
    const next = [row + 1]
    heard.forEach((other, column) => {
      const [diagonal = 0, above = 0] = rows[row]?.slice(column, column + 2) ?? []
      next.push(Math.min(diagonal + (word === other ? 0 : 1), above + 1, (next[column] ?? 0) + 1))
    })
    rows.push(next)
  })
  return rows
}

/** The fewest words to change, add or drop to turn what was expected into what was heard. */
export function wordErrors(expected: string[], heard: string[]): number {
  return editCosts(expected, heard).at(-1)?.at(-1) ?? 0
}

/** Cuts one transcript of several texts into a part for each, so that their errors add up to the fewest. */
export function shareOut(texts: string[][], heard: string[]): string[][] {
  const [first = [], ...rest] = texts
  if (rest.length === 0) return [heard]
  const before = editCosts(first, heard).at(-1) ?? []
  const after = editCosts(rest.flat().reverse(), [...heard].reverse()).at(-1) ?? []
  const totals = before.map((cost, cut) => cost + (after[heard.length - cut] ?? 0))
  const cut = totals.lastIndexOf(Math.min(...totals))
  return [heard.slice(0, cut), ...shareOut(rest, heard.slice(cut))]
}

export type TimedWord = [word: string, seconds: number]

/**
 * For each shown word, the seconds by which its start (in hundredths) comes after the one that was heard.
 * A word that was not heard is infinitely far off. Gaps and lone marks are left out.
 */
export function timingErrors(text: string, starts: number[], heard: TimedWord[]): number[] {
  const shown = text
    .split(/\s+/)
    .flatMap((token, index) =>
      /[\p{L}\d]/u.test(token) ? [{ token, start: (starts[index] ?? Infinity) / 100 }] : [],
    )
  const parts = heard.flatMap(([word, seconds]) => spokenWords(word).map((part) => ({ part, seconds })))
  const shares = shareOut(
    shown.map(({ token }) => spokenWords(token)),
    parts.map(({ part }) => part),
  )
  return shown.map(({ start }, index) => {
    const [first] = parts.splice(0, shares[index]?.length ?? 0)
    return first ? start - first.seconds : Infinity
  })
}
