import { str as crc32 } from 'crc-32'
import { MAX_COPY_BYTES, readCopy, writeCopy } from '..'
import formatOne from '../../fixtures/format-1.json'
import { App } from '../testing/app'
import { MemoryStore } from '../testing/store'

let old, text
beforeAll(async () => {
  old = await App.open(new MemoryStore(formatOne))
  text = writeCopy(old.saved, '2025-03-11')
})

const restore = (app, children = readCopy(text).children) =>
  app.dispatch({ type: 'childrenRestored', children })

/** A copy whose data was changed, with a checksum to match. */
function edited(change) {
  const file = JSON.parse(text)
  change(file.data)
  return JSON.stringify({ ...file, checksum: crc32(JSON.stringify(file.data)) })
}

test('a copy brings every child to a new device, with settings and paused session', async () => {
  const app = await App.open()
  await restore(app)
  const { profiles, learners } = (await app.restart()).saved
  expect([profiles, learners]).toEqual([old.saved.profiles, old.saved.learners])
})

test('restoring one child replaces that child only', async () => {
  const app = await old.restart()
  for (const { id } of app.saved.profiles) await app.send('gameScored', { profileId: id, points: 10 })
  await restore(app, readCopy(text).children.slice(1, 2))
  expect(app.saved.profiles.map(({ points }) => points)).toEqual([290, 235, 10])
})

test('a restore that is killed at any write has happened wholly or not at all', async () => {
  const app = await App.with('ada')
  const stores = await app.killedAtEachWrite((dying) => restore(dying))
  expect(stores.length).toBeGreaterThan(20)
  for (const [writes, store] of stores.entries())
    expect((await App.open(store)).saved.learners).toEqual({
      ...app.saved.learners,
      ...(writes && old.saved.learners),
    })
})

test('a copy that an editor has reformatted still opens', () => {
  expect(readCopy(`\uFEFF${JSON.stringify(JSON.parse(text), null, 2)}\r\n`)).toEqual(readCopy(text))
})

test.each([
  ['an empty file', 'foreign', () => ''],
  ['a PDF', 'foreign', () => '%PDF-1.7'],
  ["another app's JSON", 'foreign', () => '{"version":2,"data":{}}'],
  ['a copy that was cut short', 'damaged', () => text.slice(0, -3)],
  ['a changed digit', 'damaged', () => text.replace('"points":280', '"points":230')],
  ['an invalid record', 'damaged', () => edited((data) => (data.profiles[0].points = null))],
  ['an endless name', 'damaged', () => edited((data) => (data.profiles[0].name = 'a'.repeat(500)))],
  ['a child listed twice', 'damaged', () => edited((data) => data.profiles.push(data.profiles[0]))],
  [
    'endless nesting',
    'damaged',
    () => text.replace('"data":{', `"data":{"a":${'['.repeat(1e5)}${']'.repeat(1e5)},`),
  ],
  ['a later format', 'newer', () => '{"kind":"lapis-progress","version":99}'],
  ['an oversized file', 'tooLarge', () => text.padEnd(MAX_COPY_BYTES + 1)],
])('%s is refused as %s', (_, problem, file) => {
  expect(readCopy(file())).toEqual({ problem })
})
