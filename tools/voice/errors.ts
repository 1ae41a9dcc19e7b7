import { isMark, toScript } from './script'

/** The words of a text as they are said, so that "B" and "bi" match. Accents and punctuation are ignored. */
export function spokenWords(text: string): string[] {
  return toScript(text)
    .join(' ')
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .split(/[ ']/)
    .filter((word) => word !== '' && !isMark(word))
}

/** The fewest words to change, add or drop to turn what was expected into what was heard. */
export function wordErrors(expected: string[], heard: string[]): number {
  let costs = Array.from({ length: heard.length + 1 }, (_, index) => index)
  expected.forEach((word, row) => {
    const next = [row + 1]
    heard.forEach((other, column) => {
      const [diagonal = 0, above = 0] = costs.slice(column)
      next.push(Math.min(diagonal + (word === other ? 0 : 1), above + 1, (next[column] ?? 0) + 1))
    })
    costs = next
  })
  return costs.at(-1) ?? 0
}
