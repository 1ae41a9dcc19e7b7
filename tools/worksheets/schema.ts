// A level's schema, as the table at the head of its sheet.
import type { MarkedText, SchemaRow } from '@lapis/curriculum'
import { CENTRE, column, framed, paragraph, divider, row, line, widest, within, type Block } from './blocks'
import { markedParagraph } from './marked'
import { picture, signShape } from './pictures'

/** An example that would give the sheet's answers is left out, and the pupil gets a line to write one on. */
export type PrintedRow = Omit<SchemaRow, 'example'> & { example?: MarkedText }

const SIDES = 10
const APART = 10
const EXAMPLE_SHARE = 0.44
const SIZE = 12.5

const figureOf = (each: PrintedRow): Block =>
  each.sign ? signShape(each.sign, 22) : picture(each.picture, 28)

function schemaRow({ termIt, testIt, example }: PrintedRow, figure: Block, width: number): Block {
  const room = width - figure.width - APART * 2
  const exampleWidth = room * EXAMPLE_SHARE
  const termWidth = room - exampleWidth
  const term = column([
    paragraph(termIt, { size: SIZE, heavy: true }, termWidth),
    paragraph(testIt, { size: SIZE - 0.5 }, termWidth),
  ])
  return row(
    [
      figure,
      within(term, termWidth),
      example
        ? markedParagraph(example, { size: SIZE + 0.5 }, exampleWidth)
        : line('_'.repeat(28), { size: SIZE }),
    ],
    APART,
  )
}

export function schemaTable(rows: PrintedRow[], width: number): Block {
  const inside = width - SIDES * 2
  const figures = rows.map(figureOf)
  const parts = rows
    .flatMap((each, index) => [
      divider(inside),
      schemaRow(each, within(figures[index]!, widest(figures), 0, CENTRE), inside),
    ])
    .slice(1)
  return framed(within(column(parts, 3), inside), SIDES, 5)
}
