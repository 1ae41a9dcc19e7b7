// A worksheet's three A4 pages. Printed on both sides, the pupil's two make one leaf and the key another.
import type { Item, Topic, Worksheet } from '@lapis/curriculum'
import type { Curriculum } from '@lapis/curriculum/src/load'
import {
  banded,
  column,
  framed,
  line,
  moved,
  paragraph,
  row,
  space,
  tallest,
  within,
  type Block,
  type Mark,
} from './blocks'
import { exercisesOf, type Exercise } from './exercises'
import { keyOf, readAloud } from './key'
import { lapis } from './pictures'
import { questions } from './questions'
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

function heading(topic: Topic, title: string): Block {
  const dog = lapis(72)
  const size = topic.grade === 1 ? 15 : 14
  const width = WIDTH - dog.width - 8 - 24
  const card = column(
    [
      paragraph(topic.explanationIt, { size }, width),
      paragraph(`${cased('Esempio', topic)}: ${topic.exampleIt}`, { size, heavy: true }, width),
    ],
    5,
  )
  return column(
    [
      nameAndDate(topic),
      paragraph(cased(title, topic), { size: 24, heavy: true }, WIDTH),
      row([dog, framed(within(card, width), 12, 8)], 8),
    ],
    8,
  )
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

/** The pupil's two pages, as even as the exercises allow, or undefined if these don't fit. */
function pupilPages(topic: Topic, title: string, exercises: Exercise[]): Block[][] | undefined {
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
  const top = heading(topic, title)
  // An exercise that runs over repeats its instruction, so that nobody has to turn back for it.
  const set = (page: typeof entries): Block[] =>
    page.map(({ opening, block, opens }, index) => (opens || index === 0 ? opening : block))
  return entries
    .map(({ opens }, turn) => {
      const pages = [[top, ...set(entries.slice(0, turn))], set(entries.slice(turn))]
      const fullest = tallest(pages.map((page) => column(page, BETWEEN.least)))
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

export function sheetOf(worksheet: Worksheet, { topics, items, strings }: Curriculum): Sheet {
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
  const pool = items.filter(
    (item) => item.topicId === topic.id && item.level === worksheet.difficulty && suitsPaper(item),
  )
  const set = (ids: string[]): { printed: Item[]; pages?: Block[][] } => {
    const exercises = exercisesOf(
      pool.filter(({ id }) => ids.includes(id)),
      strings,
    )
    return {
      printed: exercises.flatMap((exercise) => exercise.items),
      pages: pupilPages(topic, title, exercises),
    }
  }
  const wanted = byTurns(exercisesOf(pool, strings))
  const whole = set(wanted)
  const { printed, pages } = whole.pages
    ? whole
    : set(wanted.reduce<string[]>((kept, id) => (set([...kept, id]).pages ? [...kept, id] : kept), []))
  if (!pages) throw new Error(`${worksheet.id}: no item fits on the page`)
  return {
    title,
    items: printed,
    pages: [...pages.map(spaced), keyPage(worksheet, title, printed)].map(withFooter),
  }
}
