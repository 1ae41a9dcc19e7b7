// A worksheet's three A4 pages. Printed on both sides, the pupil's two make one leaf and the key another.
import type { Item, Lesson, Topic, Worksheet } from '@lapis/curriculum'
import type { Curriculum } from '@lapis/curriculum/src/load'
import { banded, column, line, moved, paragraph, row, space, within, type Block, type Mark } from './blocks'
import { exercisesOf, type Exercise } from './exercises'
import { withoutGiveaways } from './giveaways'
import { keyOf, readAloud } from './key'
import { lapis } from './pictures'
import { questions } from './questions'
import { schemaTable, type PrintedRow } from './schema'
import { suitsPaper } from './wording'

export interface Sheet {
  title: string
  /** The items that found room, in the printed order. */
  items: Item[]
  pages: Mark[][]
}

export const A4 = { width: 595.28, height: 841.89 }
export const MARGIN = 40
const WIDTH = A4.width - MARGIN * 2
const FOOTER = 28
const HEIGHT = A4.height - MARGIN * 2 - FOOTER
/** How much fuller a page may get to keep an exercise in one piece. */
const SPLIT_COST = 100
const NUMBER = 32
const BETWEEN = { least: 15, most: 36 }
const TYPE_SIZES = { 1: 18, 2: 17, 3: 16, 4: 15, 5: 15 }

/** First-year classes read capitals. */
const cased = (text: string, { grade }: Topic): string => (grade === 1 ? text.toUpperCase() : text)

function nameAndDate(topic: Topic): Block {
  const field = (label: string, length: number): Block =>
    line(`${cased(label, topic)} ${'_'.repeat(length)}`, { size: 14 })
  const date = field('Data', 19)
  return column([space(0, 6), row([within(field('Nome', 38), WIDTH - date.width), date])])
}

function heading(topic: Topic, title: string, rows: PrintedRow[]): Block {
  const dog = lapis(64)
  const width = WIDTH - dog.width - 8
  const words = column([
    paragraph(cased(title, topic), { size: 22, heavy: true }, width),
    paragraph(topic.explanationIt, { size: 13 }, width),
  ])
  return column([nameAndDate(topic), row([dog, words], 8), schemaTable(rows, WIDTH)], 8)
}

function band(text: string, size: number): Block {
  const width = WIDTH - 16
  return banded(within(paragraph(text, { size, heavy: true }, width), width), 8, 4)
}

/** The number stands level with whatever the block starts with: its picture or its first line. */
function numbered(number: number, block: Block, size: number): Block {
  const first = block.marks[0]!
  const middle = first.kind === 'picture' ? block.height / 2 : first.y + first.height / 2
  return row([within(line(`${number}.`, { size, heavy: true }), NUMBER, middle * 2), block], 0, 0)
}

const leastHeightOf = (page: Block[]): number =>
  page.reduce((sum, { height }) => sum + BETWEEN.least + height, -BETWEEN.least)

/** The pupil's two pages, as even as the exercises allow, or undefined if these don't fit. */
function pupilPages(topic: Topic, top: Block, exercises: Exercise[]): Block[][] | undefined {
  const size = TYPE_SIZES[topic.grade]
  const order = exercises.flatMap(({ items }) => items)
  const entries = exercises.flatMap(({ instruction, items }) => {
    const told = band(cased(instruction, topic), 15)
    return questions({ size, width: WIDTH - NUMBER, items }).map((question, index) => {
      const item = items[index]!

      const block = numbered(order.indexOf(item) + 1, question, size)
      return { opening: column([told, block], 12), block, opens: index === 0 }
    })
  })
  // An exercise that runs over repeats its instruction, so that nobody has to turn back for it.
  const set = (page: typeof entries): Block[] =>
    page.map(({ opening, block, opens }, index) => (opens || index === 0 ? opening : block))
  return entries
    .map(({ opens }, turn) => {
      const pages = [[top, ...set(entries.slice(0, turn))], set(entries.slice(turn))]
      const fullest = Math.max(...pages.map(leastHeightOf))
      return { pages, fullest, cost: fullest + (opens ? 0 : SPLIT_COST) }
    })
    .filter(({ fullest }) => fullest <= HEIGHT)
    .sort((a, b) => a.cost - b.cost)[0]?.pages
}

function keyPage({ grade, difficulty }: Worksheet, title: string, items: Item[]): Block {
  const width = WIDTH - NUMBER
  const answers = items.map((item, index) => {
    const said = readAloud(item)
    const notes = [item.explanationIt, ...(said ? [`Da leggere ad alta voce, se serve: ${said}`] : [])]
    const answer = paragraph(keyOf(item), { size: 11.5, heavy: true }, width)
    return numbered(index + 1, column([answer, paragraph(notes.join('\n'), { size: 10 }, width)]), 11.5)
  })
  const about = `Per l'adulto · Classe ${grade} · Livello ${difficulty}`
  return column(
    [paragraph(`Soluzioni: ${title}`, { size: 18, heavy: true }, WIDTH), band(about, 11.5), ...answers],
    8,
  )
}

/** Shares a page's spare height out between its parts. */
function spaced(blocks: Block[]): Block {
  const gap = (HEIGHT - column(blocks).height) / Math.max(1, blocks.length - 1)
  return column(blocks, Math.min(BETWEEN.most, gap))
}

/** One item of each exercise, then a second of each, and so on: what finds no room costs no variety. */
function byTurns(exercises: Exercise[]): string[] {
  return exercises
    .flatMap(({ items }) => items.map(({ id }, turn) => ({ id, turn })))
    .sort((a, b) => a.turn - b.turn)
    .map(({ id }) => id)
}

export function sheetOf(worksheet: Worksheet, { topics, items, lessons, strings }: Curriculum): Sheet {
  const topic = topics.find(({ id }) => id === worksheet.topicId)!
  const title = strings[worksheet.titleKey]!
  // The letter tells the adult the level, and tells the class nothing.
  const code = `${worksheet.grade}${'ABC'[worksheet.difficulty - 1]}`
  const withFooter = (page: Block, index: number): Mark[] => [
    ...moved(page, MARGIN, MARGIN),
    ...moved(
      line(`Lapis · ${title} · ${code} · pagina ${index + 1}`, { size: 9 }),
      MARGIN,
      A4.height - MARGIN - 13,
    ),
  ]
  const isOwn = ({ topicId, level }: Item | Lesson): boolean =>
    topicId === topic.id && level === worksheet.difficulty
  const lesson = lessons.find(isOwn)
  if (!lesson) throw new Error(`${worksheet.id}: the level has no schema`)
  const { rows, items: pool } = withoutGiveaways(lesson.schema, items.filter(isOwn).filter(suitsPaper))
  const top = heading(topic, title, rows)
  const set = (ids: string[]): Sheet | undefined => {
    const exercises = exercisesOf(
      pool.filter(({ id }) => ids.includes(id)),
      strings,
    )
    const printed = exercises.flatMap((exercise) => exercise.items)
    const pages = pupilPages(topic, top, exercises)
    const key = pages && keyPage(worksheet, title, printed)
    if (!key || key.height > HEIGHT) return undefined
    return { title, items: printed, pages: [...pages.map(spaced), key].map(withFooter) }
  }
  const wanted = byTurns(exercisesOf(pool, strings))
  const sheet =
    set(wanted) ?? set(wanted.reduce<string[]>((kept, id) => (set([...kept, id]) ? [...kept, id] : kept), []))
  if (!sheet) throw new Error(`${worksheet.id}: no item fits on the page`)
  return sheet
}
