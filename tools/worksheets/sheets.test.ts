import { answersOf, lookMarks, WORKSHEET_FOLDER, worksheetsOf } from '@lapis/curriculum'
import { loadCurriculum } from '@lapis/curriculum/src/load'
import { lettersOf } from '@lapis/curriculum/src/lint/text'
import { signs } from '@lapis/theme'
import { existsSync, readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { FEWEST_ITEMS, printsAnswer } from './giveaways'
import { A4, MARGIN, sheetOf } from './pages'
import { fingerprintOf, pdfOf } from './pdf'

// pdfkit requires ES modules, which Node can do and Jest can't.
jest.mock('pdfkit', () => process.getBuiltinModule('node:module').createRequire(__filename)('pdfkit'))

const ROOT = path.join(__dirname, '../..')
const curriculum = loadCurriculum()
const sheets = curriculum.topics
  .flatMap(worksheetsOf)
  .map((worksheet) => ({ ...worksheet, ...sheetOf(worksheet, curriculum) }))

const idsWhere = (fault) => sheets.filter(fault).map(({ id }) => id)
const textOf = (marks) => marks.map(({ text }) => text ?? '').join(' ')
const bundled = (file) => (existsSync(path.join(ROOT, file)) ? readFileSync(path.join(ROOT, file)) : '')

test('every sheet is bundled and up to date', () => {
  const stale = idsWhere((sheet) => !bundled(sheet.file).includes(fingerprintOf(sheet)))
  const spare = readdirSync(path.join(ROOT, WORKSHEET_FOLDER)).filter(
    (file) => !sheets.some(({ id }) => file === `${id}.pdf`),
  )
  expect({ 'run `npm run worksheets` for': [...stale, ...spare] }).toEqual({
    'run `npm run worksheets` for': [],
  })
})

test('all the sheets take at most 15 MB', () => {
  expect(sheets.reduce((bytes, { file }) => bytes + bundled(file).length, 0)).toBeLessThan(15e6)
})

test('the same content gives the same bytes, and a corrected item a new fingerprint', async () => {
  const [sheet] = sheets
  expect((await pdfOf(sheetOf(sheet, curriculum))).equals(await pdfOf(sheet))).toBe(true)
  const items = curriculum.items.map((item) =>
    item.id === sheet.items[0].id ? { ...item, promptIt: 'Q' } : item,
  )
  expect(fingerprintOf(sheetOf(sheet, { ...curriculum, items }))).not.toBe(fingerprintOf(sheet))
})

test('nothing is drawn outside the margins', () => {
  const edge = MARGIN - 0.5
  const outside = ({ x, y, width, height }) =>
    !(x >= edge && y >= edge && x + width <= A4.width - edge && y + height <= A4.height - edge)
  expect(idsWhere(({ pages }) => pages.flat().some(outside))).toEqual([])
})

test('no text or picture lies over another', () => {
  const overlap = (a, b) =>
    Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x) > 0.5 &&
    Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y) > 0.5
  const collides = (page) =>
    page
      .filter(({ kind }) => kind === 'text' || kind === 'picture')
      .some((mark, index, marks) => marks.slice(0, index).some((other) => overlap(mark, other)))
  expect(idsWhere(({ pages }) => pages.some(collides))).toEqual([])
})

test('each sheet has at least seven items on two pages, and their key on a third', () => {
  const numbers = (marks) => marks.flatMap(({ text }) => /^\d+\.$/.exec(text) ?? []).join()
  const faulty = ({ items, pages: [first, second, key, ...more] }) =>
    items.length < FEWEST_ITEMS ||
    more.length > 0 ||
    numbers([...first, ...second]) !== numbers(key) ||
    !textOf(key).startsWith('Soluzioni')
  expect(idsWhere(faulty)).toEqual([])
})

const schemaOf = ({ topicId, difficulty }) =>
  curriculum.lessons.find((lesson) => lesson.topicId === topicId && lesson.level === difficulty).schema
const printsOnTop = ({ pages }, text) => lettersOf(textOf(pages[0])).includes(lettersOf(text))

test("each sheet is headed by its level's schema, with a shape for each sign", () => {
  const lacks = (sheet) => (row) =>
    !printsOnTop(sheet, row.termIt + row.testIt) ||
    (row.sign && !sheet.pages[0].some(({ svg }) => svg?.includes(signs[row.sign].path)))
  expect(idsWhere((sheet) => schemaOf(sheet).some(lacks(sheet)))).toEqual([])
})

test("no example on a sheet gives one of that sheet's answers", () => {
  const givesAway = (sheet) => {
    const rows = schemaOf(sheet).map((row) =>
      printsOnTop(sheet, row.testIt + row.example.text) ? row : { ...row, example: undefined },
    )
    const pool = curriculum.items.filter(
      ({ topicId, level }) => topicId === sheet.topicId && level === sheet.difficulty,
    )
    return sheet.items.some((item) => printsAnswer(rows, item, pool))
  }
  expect(idsWhere(givesAway)).toEqual([])
})

test('the words that a prompt asks about are marked', () => {
  const unmarked = ({ items, pages }) => {
    const marks = pages.slice(0, 2).flat()
    const marked = lettersOf(textOf(marks.filter((_, index) => marks[index - 1]?.kind === 'highlight')))
    return items.some(({ promptIt, look }) =>
      lookMarks(promptIt, look).some(
        ({ start, end }) => !marked.includes(lettersOf(promptIt.slice(start, end))),
      ),
    )
  }
  expect(idsWhere(unmarked)).toEqual([])
})

test("the pupil's pages name neither the level nor a screen", () => {
  const bands = (page) => page.filter((_, index) => page[index - 1]?.kind === 'band')
  expect(idsWhere(({ pages }) => /livello|soluzioni/i.test(textOf(pages.slice(0, 2).flat())))).toEqual([])
  expect(idsWhere(({ pages }) => /tocca|facile|difficile/i.test(textOf(pages.flatMap(bands))))).toEqual([])
})

test('the key is first among the options no more often than chance allows', () => {
  const picked = sheets
    .flatMap(({ items }) => items)
    .filter(({ type }) => ['choice', 'gapDrag'].includes(type))
  const first = picked.filter((item) => item.options[0] === answersOf(item)[0]).length
  const byChance = picked.reduce((sum, { options }) => sum + 1 / options.length, 0)
  expect(Math.abs(first / byChance - 1)).toBeLessThan(0.15)
})
