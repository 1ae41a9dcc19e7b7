import { spawn, spawnSync } from 'node:child_process'
import { once } from 'node:events'
import { cpSync, mkdirSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

// A copy laid out as a packed one is: the commands and a built app, with no sources.
let packed, server, address
const at = (file) => path.join(packed, file)
const needNode = (version) =>
  writeFileSync(at('package.json'), JSON.stringify({ engines: { node: version } }))
const options = (PORT) => ({ env: { ...process.env, PORT }, encoding: 'utf8', timeout: 60_000 })
const start = (port) => spawnSync(process.execPath, [at('bin/start.mjs')], options(port))

beforeAll(async () => {
  packed = mkdtempSync(path.join(tmpdir(), 'lapis-'))
  cpSync(__dirname, at('bin'), { recursive: true })
  symlinkSync(path.join(__dirname, '../node_modules'), at('node_modules'), 'junction')
  mkdirSync(at('dist/worksheets'), { recursive: true })
  writeFileSync(at('dist/index.html'), 'the app')
  writeFileSync(at('dist/worksheets/a.pdf'), 'a sheet')
  needNode('>=20.9.0')
  server = spawn(process.execPath, [at('bin/start.mjs')], options('0'))
  address = new URL(String(await once(server.stdout, 'data')).match(/http\S+/)[0])
})

afterAll(() => {
  server.kill()
  rmSync(packed, { recursive: true })
})

test.each([
  ['/', 'the app'],
  ['/topic/g1-vowels', 'the app'],
  ['/worksheets', 'the app'],
  ['/worksheets/a.pdf', 'a sheet'],
])('the printed address serves %s', async (route, body) => {
  expect(await (await fetch(new URL(route, address))).text()).toBe(body)
})

test.each(['/voice/none.mp3', '/_expo/[id]-0.js'])('the missing file %s is a 404', async (file) => {
  expect((await fetch(new URL(file, address))).status).toBe(404)
})

test.each([
  ['bytes=2-4', 206, 'she', 'bytes 2-4/7'],
  ['bytes=0-0', 206, 'a', 'bytes 0-0/7'],
  ['bytes=-3', 206, 'eet', 'bytes 4-6/7'],
  ['bytes=4-', 206, 'eet', 'bytes 4-6/7'],
  ['bytes=5-1', 416, '', 'bytes */7'],
  ['bytes=500-', 416, '', 'bytes */7'],
])('Range: %s is answered %i', async (range, status, body, contentRange) => {
  const response = await fetch(new URL('/worksheets/a.pdf', address), { headers: { range } })
  expect([response.status, await response.text(), response.headers.get('content-range')]).toEqual([
    status,
    body,
    contentRange,
  ])
})

test('an address that is not valid is refused, and the server goes on', async () => {
  expect((await fetch(new URL('/%E0%A4.mp3', address))).status).toBe(400)
  expect((await fetch(address)).status).toBe(200)
})

test('a port in use is named', () => {
  expect(start(address.port)).toMatchObject({
    status: 1,
    stderr: `Port ${address.port} is already in use. Set PORT to another one.\n`,
  })
})

test.each(['abc', '-1', '80.5', '65536'])('PORT=%s is refused', (port) => {
  expect(start(port)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^PORT must be a whole number/),
  })
})

test('too old a Node is told which one it takes', () => {
  needNode('>=100.0.0')
  expect(start('0')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^Lapis needs Node 100.0.0 or newer/),
  })
})
