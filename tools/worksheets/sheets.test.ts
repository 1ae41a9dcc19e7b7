import { answersOf, WORKSHEET_FOLDER, worksheetsOf } from '@lapis/curriculum'
import { loadCurriculum } from '@lapis/curriculum/src/load'
import { existsSync, readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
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
    items.length < 7 ||
    more.length > 0 ||
    numbers([...first, ...second]) !== numbers(key) ||
    !textOf(key).startsWith('Soluzioni')
  expect(idsWhere(faulty)).toEqual([])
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
