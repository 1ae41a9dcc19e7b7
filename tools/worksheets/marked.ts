// Text with the marks that the screen shows: a box for "look here", and a box with a shape for a sign.
import type { Mark, MarkedText } from '@lapis/curriculum'
import { colors, signs } from '@lapis/theme'
import { column, highlighted, line, packed, row, type Block } from './blocks'
import type { Type } from './fonts'
import { signShape } from './pictures'

/** A word, or a line break. */
const WORD = /[^ \n]+|\n/g

function markedRun(words: string, { sign }: Mark, type: Type): Block {
  const text = line(words, { ...type, heavy: true })
  if (!sign) return highlighted(text, colors.marker)
  return highlighted(row([signShape(sign, type.size * 0.8), text], 2), signs[sign].tint)
}

function markedLine({ text, marks }: MarkedText, from: number, to: number, type: Type): Block {
  const cuts = [...new Set([from, to, ...marks.flatMap(({ start, end }) => [start, end])])]
    .filter((at) => at >= from && at <= to)
    .sort((a, b) => a - b)
  return row(
    cuts.slice(1).map((end, index) => {
      const start = cuts[index]!
      const mark = marks.find((each) => each.start <= start && end <= each.end)
      return mark ? markedRun(text.slice(start, end), mark, type) : line(text.slice(start, end), type)
    }),
  )
}

/** Broken at its spaces, like a plain paragraph. */
export function markedParagraph(marked: MarkedText, type: Type, width: number, leading = 0): Block {
  const lineOf = (words: RegExpExecArray[]): Block => {
    const last = words.at(-1)!
    return markedLine(marked, words[0]!.index, last.index + last[0].length, type)
  }
  const isBreak = ([word]: RegExpExecArray): boolean => word === '\n'
  const lines = packed(
    [...marked.text.matchAll(WORD)],
    (words) => !words.some(isBreak) && lineOf(words).width <= width,
  )
  return column(lines.filter((words) => !words.some(isBreak)).map(lineOf), leading)
}
