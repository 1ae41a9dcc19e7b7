import {
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs'
import { once } from 'node:events'
import { createServer } from 'node:http'
import path from 'node:path'
import sirv from 'sirv'
import { writeOfflineFiles } from '../tools/build/offline'
import { App, test as base, expect } from './app'
import { CHECKS } from './checks'
import { topics } from './content'

const DIST = process.env.DIST ?? 'dist'
const SAVING = { timeout: 180_000 }

const test = base.extend({
  /** Serves a folder as the plainest host does, with index.html for whatever is missing, files too. */
  host: async ({ app }, provide) => {
    const asked = []
    const server = createServer((request) => asked.push(request.url))
    const stop = () => server.close().closeAllConnections()
    await provide(async (folder) => {
      server.on('request', sirv(folder, { dev: true, single: true, ignores: false }))
      await once(server.listen(0, '127.0.0.1'), 'listening')
      return { app: new App(app.page, `http://127.0.0.1:${server.address().port}`), asked, stop }
    })
    stop()
  },

  /** A copy of the built app with three clips and two worksheets, which a test may change. */
  site: async ({ browserName }, provide, { outputDir }) => {
    const folder = path.join(outputDir, browserName)
    cpSync(DIST, folder, { recursive: true, filter: (file) => !/(voice|packs|worksheets)$/.test(file) })
    const at = (file) => path.join(folder, file)
    const some = (kind, ending, count) => {
      mkdirSync(at(kind))
      const names = readdirSync(path.join(DIST, kind)).filter((name) => name.endsWith(ending))
      const files = names.slice(0, count).map((name) => `/${kind}/${name}`)
      files.forEach((file) => cpSync(path.join(DIST, file), at(file)))
      return files
    }
    const media = { clips: some('voice', '.mp3', 3), sheets: some('worksheets', '.pdf', 2) }
    await writeOfflineFiles(folder)
    await provide({ folder, at, ...media })
    rmSync(folder, { recursive: true })
  },
})

test.use({ serviceWorkers: 'allow' })

async function expectAllThere(app) {
  await app.openSettings()
  await expect(app.id('offline-ready')).toContainText('Everything is on this device', SAVING)
}

/** Closes the app and opens a new tab, in which nothing is loaded yet. */
async function relaunch(app) {
  const page = await app.page.context().newPage()
  await app.page.close()
  return new App(page, app.origin)
}

async function fetched(app, url, headers = {}) {
  const { bytes, ...response } = await app.page.evaluate(
    async ([url, headers]) => {
      const response = await fetch(url, { headers })
      const bytes = new Uint8Array(await response.arrayBuffer())
      return { status: response.status, type: response.headers.get('content-type'), bytes }
    },
    [url, headers],
  )
  return { ...response, body: Buffer.from(bytes) }
}

const savedMedia = (app) =>
  app.page.evaluate(async () => (await (await caches.open('media')).keys()).map(({ url }) => url).sort())

const listedMedia = (app, site) =>
  JSON.parse(readFileSync(site.at('media.json'), 'utf8'))
    .map(({ url }) => app.origin + url)
    .sort()

test('after one visit, every acceptance check passes with the server stopped', async ({ host, context }) => {
  test.setTimeout(900_000)
  const visit = await host(DIST)
  let { app } = visit
  await expectAllThere(app)
  visit.stop()
  await context.setOffline(true)
  const failures = []
  context.on('requestfailed', (request) => {
    // Leaving a page or stopping a clip cancels its request.
    if (request.failure().errorText !== 'net::ERR_ABORTED') failures.push(request.url())
  })
  for (const [name, check] of Object.entries(CHECKS)) {
    app = await relaunch(app)
    await app.open('/manifest.json')
    await app.page.evaluate(() => localStorage.clear())
    await test.step(name, () => check(app))
  }
  await expectAllThere(app)
  // A clip that was never synthesised is for `npm run voice:missing` to report.
  const isUnmadeClip = (file) => file.startsWith('/voice/') && !existsSync(path.join(DIST, file))
  expect(failures.filter((url) => !isUnmadeClip(new URL(url).pathname))).toEqual([])
})

test('offline, Settings has its gate and dialogs, and unopened worksheets and clips are whole', async ({
  host,
}) => {
  const visit = await host(DIST)
  await visit.app.openWith({})
  await expectAllThere(visit.app)
  visit.stop()
  const media = visit.asked.filter((url) => url.includes('?v=')).map((url) => url.split('/')[1])
  expect(media.lastIndexOf('worksheets') + 1).toBe(media.indexOf('packs'))

  const app = await relaunch(visit.app)
  await app.openSettings()
  await app.tap('profile-delete-0')
  await expect(app.id('dialog')).toContainText('Delete')

  await app.open('/worksheets')
  await app.tap('filter-grade-2', 'worksheet-g2-gender-3')
  const download = app.page.waitForEvent('download')
  await app.tap('worksheet-share')
  const sheet = readFileSync(path.join(DIST, 'worksheets/g2-gender-3.pdf'))
  expect(readFileSync(await (await download).path()).equals(sheet)).toBe(true)

  const clip = `/voice/${path.basename(topics.at(-1).audioFile)}`
  for (const url of [clip, '/sounds/right.mp3']) {
    const audio = readFileSync(path.join(DIST, url))
    expect(await fetched(app, url)).toEqual({ status: 200, type: 'audio/mpeg', body: audio })
    expect(await fetched(app, url, { range: 'bytes=10-99' })).toEqual({
      status: 206,
      type: 'audio/mpeg',
      body: audio.subarray(10, 100),
    })
    await app.page.evaluate((url) => new Audio(url).play(), url)
  }
})

test('a file that the server lacks is not saved as its index.html, and follows later', async ({
  host,
  site,
}) => {
  const [sheet] = site.sheets
  renameSync(site.at(sheet), site.at('aside'))
  const { app, asked, stop } = await host(site.folder)
  await app.openSettings()
  const rest = listedMedia(app, site).filter((url) => !url.includes(sheet))
  await expect.poll(() => savedMedia(app), SAVING).toEqual(rest)
  await expect(app.id('offline-fetching')).toHaveText(/: \d\d?%/)

  renameSync(site.at('aside'), site.at(sheet))
  asked.length = 0
  await expectAllThere(app)
  expect(asked.filter((url) => url.includes('?v='))).toEqual([expect.stringContaining(sheet)])
  stop()
  expect((await fetched(app, sheet)).body.equals(readFileSync(site.at(sheet)))).toBe(true)
})

test('an update waits for the next launch, and then replaces and removes media', async ({ host, site }) => {
  const visit = await host(site.folder)
  let { app } = visit
  await app.openWith({})
  await expectAllThere(app)
  await app.startLevel('g1-vowels')
  await app.play(['first'])
  const item = await app.item()

  const [redone, dropped, kept] = site.clips
  const before = readFileSync(site.at(redone))
  const after = readFileSync(site.at(dropped))
  renameSync(site.at(dropped), site.at(redone))
  rmSync(site.at(site.sheets[0]))
  const page = readFileSync(site.at('index.html'), 'utf8')
  writeFileSync(site.at('index.html'), page.replace('<body>', '<body data-testid="updated">'))
  await writeOfflineFiles(site.folder)
  await app.page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()))
  await expect
    .poll(() => app.page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state), SAVING)
    .toBe('installed')

  await expect(app.id(`item-${item.id}`)).toBeVisible()
  await app.play(['first'])
  await app.expectPoints(20)
  await expect(app.id('updated')).toHaveCount(0)
  expect((await fetched(app, redone)).body.equals(before)).toBe(true)

  // A tab that opens in the same instant as the last one closes still joins the old version.
  await expect(async () => {
    app = await relaunch(app)
    await app.page.waitForTimeout(1000)
    await app.open()
    expect(await app.id('updated').count()).toBe(1)
  }).toPass({ timeout: 60_000 })
  await expect(app.id('home-points')).toHaveText('20')
  await expectAllThere(app)
  await expect.poll(() => savedMedia(app)).toEqual(listedMedia(app, site))
  visit.stop()
  expect((await fetched(app, redone)).body.equals(after)).toBe(true)
  expect((await fetched(app, kept)).body.equals(readFileSync(site.at(kept)))).toBe(true)
})

test('the page can reach its own origin only', async ({ app, host, site }) => {
  const other = await host(site.folder)
  await app.page.addInitScript(() => {
    window.refused = []
    addEventListener('securitypolicyviolation', (event) => window.refused.push(event.effectiveDirective))
  })
  const refused = () => app.page.evaluate(() => window.refused.toSorted())
  await app.openWith({}, '/topic/g1-vowels')
  await app.tap('level-1')
  await app.play(['second'])
  expect(await refused()).toEqual([])

  await app.page.evaluate((url) => {
    fetch(url).catch(() => {})
    for (const tag of ['img', 'script', 'iframe', 'audio'])
      document.body.append(Object.assign(document.createElement(tag), { src: url }))
  }, `${other.app.origin}/elsewhere`)
  await expect.poll(refused).toEqual(['connect-src', 'frame-src', 'img-src', 'media-src', 'script-src-elem'])
  expect(other.asked).toEqual([])
})

test('Lapis is there before any script, and the worker only after the first screen', async ({ app }) => {
  let sendScripts
  const sending = new Promise((resolve) => (sendScripts = resolve))
  await app.page.route('**/*.js', async (route) => route.continue(await sending))
  await app.page.goto('/', { waitUntil: 'commit' })
  await expect(app.id('splash').locator('svg')).toBeInViewport({ ratio: 1 })
  await expect(app.id('splash')).toHaveText('')
  expect(await app.page.evaluate(() => navigator.serviceWorker.getRegistrations())).toEqual([])
  sendScripts()
  await expect(app.id('profile-name')).toBeVisible()
  await expect(app.id('splash')).toHaveCount(0)
  await app.page.evaluate(async () => void (await navigator.serviceWorker.ready))
})

test('the app can be installed to a home screen with its name and icons', async ({ app, context }) => {
  await app.open()
  const devtools = await context.newCDPSession(app.page)
  const { errors, data } = await devtools.send('Page.getAppManifest')
  expect(errors).toEqual([])
  const manifest = JSON.parse(data)
  expect(manifest).toMatchObject({ name: 'Lapis', start_url: '/', display: 'standalone' })
  const sizes = await app.page.evaluate(
    (icons) =>
      Promise.all(
        icons.map(async ({ src }) => {
          const { width, height } = await createImageBitmap(await (await fetch(src)).blob())
          return `${width}x${height}`
        }),
      ),
    manifest.icons,
  )
  expect(sizes).toEqual(['192x192', '512x512', '512x512'])
})
