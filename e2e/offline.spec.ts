import { cpSync, existsSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { globSync } from 'tinyglobby'
import { writeOfflineFiles } from '../tools/build/offline'
import { App, test as base, expect } from './app'
import { CHECKS } from './checks'
import { topics } from './content'
import { DIST, hostFolder } from './host'

const SAVING = { timeout: 600_000 }

const groupsOf = (folder) => JSON.parse(readFileSync(path.join(folder, 'media.json'), 'utf8'))
const filesOf = (groups) => [...new Set(groups.flatMap(({ files }) => Object.keys(files)))].sort()
const isMedia = (url) => /^\/(voice|worksheets)\/.*\.\w+$/.test(url)

const test = base.extend({
  /** The app on a server of the test's own, which it can stop. */
  host: async ({ app }, provide) => {
    let hosted
    await provide(async (folder) => {
      hosted = await hostFolder(folder)
      return { ...hosted, app: new App(app.page, hosted.origin) }
    })
    hosted?.stop()
  },

  /** A copy of the built app with one clip and one worksheet for each topic, which a test may change. */
  site: async ({ browserName }, provide, { outputDir }) => {
    const folder = path.join(outputDir, browserName)
    cpSync(DIST, folder, { recursive: true, filter: (file) => !/(voice|worksheets)$/.test(file) })
    const at = (file) => path.join(folder, file)
    const firstOf = (kind) =>
      groupsOf(DIST).flatMap(({ files }) => Object.keys(files).find((file) => file.startsWith(kind)) ?? [])
    const media = { clips: [...new Set(firstOf('/voice'))], sheets: firstOf('/worksheets') }
    for (const file of Object.values(media).flat()) cpSync(path.join(DIST, file), at(file))
    await writeOfflineFiles(folder)
    await provide({ folder, at, ...media })
    rmSync(folder, { recursive: true })
  },
})

test.use({ serviceWorkers: 'allow' })

/** With no child yet, the app waits a minute before it saves more than the shared clips, unless it is asked. */
async function expectAllThere(app) {
  await app.openSettings()
  await app.id('offline-ready').or(app.id('offline-rest')).waitFor(SAVING)
  if (await app.id('offline-rest').isVisible()) await app.tap('offline-rest')
  await expect(app.id('offline-ready')).toContainText('Everything is on this device', SAVING)
}

/** A child's first visit, which lasts until everything is saved. */
async function savedVisit(host, site) {
  const visit = await host(site.folder)
  await visit.app.openWith({})
  await expectAllThere(visit.app)
  return visit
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

async function savedMedia(app) {
  const paths = await app.page.evaluate(async () =>
    (await (await caches.open('voice-and-worksheets')).keys()).map(({ url }) => new URL(url).pathname),
  )
  return paths.filter(isMedia).sort()
}

const saveData = (app) =>
  app.page
    .context()
    .addInitScript(() => Object.defineProperty(navigator, 'connection', { value: { saveData: true } }))

function deployUpdate(site) {
  const page = readFileSync(site.at('index.html'), 'utf8')
  writeFileSync(site.at('index.html'), page.replace('<body>', '<body data-testid="updated">'))
  return writeOfflineFiles(site.folder)
}

test('any topic is fully spoken within 5 MB of sound and sheets, and the build holds the voice once', () => {
  const [shared, ...ofTopics] = groupsOf(DIST)
  expect(ofTopics).toHaveLength(topics.length)
  expect(shared.bytes + Math.max(...ofTopics.map(({ bytes }) => bytes))).toBeLessThan(5e6)
  const rest = globSync('**', { cwd: DIST, absolute: true, ignore: ['voice', 'worksheets'] })
  expect(rest.reduce((sum, file) => sum + statSync(file).size, 0)).toBeLessThan(20e6)
})

test("with Save-Data, the child's topic comes first, then their grade, and the rest when a grown-up asks", async ({
  host,
  site,
}) => {
  const { app, asked } = await host(site.folder)
  await saveData(app)
  await app.open()
  await app.page.evaluate(async () => void (await navigator.serviceWorker.ready))
  await app.createProfile('Gio', 3)
  await expect(app.id('home-saving')).toHaveText(/^Saved for offline use: [1-9]\d?%/, SAVING)
  const [shared, ...ofTopics] = groupsOf(site.folder)
  const grade = ofTopics.filter(({ topic }) => topic.grade === 3)
  await expect.poll(() => savedMedia(app), SAVING).toEqual(filesOf([shared, ...grade]))
  await app.openSettings()
  await expect(app.id('offline-rest')).toHaveText(/^Save the rest \(\d+ MB\)/)
  const first = filesOf([shared, grade[0]])
  expect(asked.filter(isMedia).slice(0, first.length).sort()).toEqual(first)
  expect(asked.filter(isMedia).sort()).toEqual(filesOf([shared, ...grade]))

  await app.tap('offline-rest')
  await app.id('offline-ready').waitFor(SAVING)
  expect(await savedMedia(app)).toEqual(filesOf([shared, ...ofTopics]))
  await app.tap('back')
  await app.id('home-greeting').waitFor()
  await expect(app.id('home-saving')).toHaveCount(0)
})

test('a clip that has been heard is kept', async ({ host, site }) => {
  const { app, stop } = await host(site.folder)
  await saveData(app)
  await app.openWith({})
  await expect(app.id('home-saving')).toContainText('Saved', SAVING)
  const clip = site.clips.at(-1)
  expect(await savedMedia(app)).not.toContain(clip)
  await app.tap('tab-games')
  await app.page.evaluate((url) => new Audio(url).play(), clip)
  await expect.poll(() => savedMedia(app)).toContain(clip)
  stop()
  expect((await fetched(app, clip)).body.equals(readFileSync(site.at(clip)))).toBe(true)
})

test('after the browser has cleared its caches, all is saved again before Settings says so', async ({
  host,
  site,
}) => {
  const visit = await savedVisit(host, site)
  await visit.app.page.evaluate(async () =>
    Promise.all((await caches.keys()).map((name) => caches.delete(name))),
  )
  await expectAllThere(visit.app)
  visit.stop()
  const app = await relaunch(visit.app)
  await app.startLevel('g4-adverbs')
  await app.play(['first'])
  expect(await savedMedia(app)).toEqual(filesOf(groupsOf(site.folder)))
})

test('a reload on Home brings an update', async ({ host, site }) => {
  const { app } = await savedVisit(host, site)
  await app.tap('back')
  await app.id('home-greeting').waitFor()
  await deployUpdate(site)
  await app.page.reload()
  await expect(app.id('updated')).toHaveCount(1, SAVING)
  await expect(app.id('home-greeting')).toBeVisible()
})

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
    await app.page.evaluate(() => {
      indexedDB.deleteDatabase('lapis')
      localStorage.clear()
    })
    await test.step(name, () => check(app))
  }
  await expectAllThere(app)
  // A clip that was never synthesised is for `npm run voice:missing` to report.
  const isUnmadeClip = (file) => file.startsWith('/voice/') && !existsSync(path.join(DIST, file))
  expect(failures.filter((url) => !isUnmadeClip(new URL(url).pathname))).toEqual([])
})

test('offline, Settings has its gate and dialogs, and unopened worksheets and clips are whole', async ({
  host,
  site,
}) => {
  const visit = await savedVisit(host, site)
  visit.stop()

  const app = await relaunch(visit.app)
  await app.openSettings()
  await app.tap('profile-delete-0')
  await expect(app.id('dialog')).toContainText('Delete')

  await app.open('/worksheets')
  await app.tap('filter-grade-2', 'worksheet-g2-gender-1')
  const download = app.page.waitForEvent('download')
  await app.tap('worksheet-share')
  const sheet = readFileSync(path.join(DIST, 'worksheets/g2-gender-1.pdf'))
  expect(readFileSync(await (await download).path()).equals(sheet)).toBe(true)

  const clip = site.clips.at(-1)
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
  await app.openWith({}, '/settings')
  await app.passGate()
  const rest = filesOf(groupsOf(site.folder)).filter((file) => file !== sheet)
  await expect.poll(() => savedMedia(app), SAVING).toEqual(rest)
  await expect(app.id('offline-fetching')).toHaveText(/: \d\d?%/)

  renameSync(site.at('aside'), site.at(sheet))
  asked.length = 0
  await expectAllThere(app)
  expect(asked.filter(isMedia)).toEqual([sheet])
  stop()
  expect((await fetched(app, sheet)).body.equals(readFileSync(site.at(sheet)))).toBe(true)
})

test('an update waits through a session and its reload for a launch on Home, and then replaces and removes media', async ({
  host,
  site,
}) => {
  const visit = await savedVisit(host, site)
  let { app } = visit
  await app.startLevel('g1-vowels')
  await app.play(['first'])
  const item = await app.item()

  const [redone, dropped, kept] = site.clips
  const before = readFileSync(site.at(redone))
  const after = readFileSync(site.at(dropped))
  renameSync(site.at(dropped), site.at(redone))
  rmSync(site.at(site.sheets[0]))
  await deployUpdate(site)
  // It asks again each time, as a request may join a check that the browser began before the update was in place.
  const lookForUpdate = async () => (await (await navigator.serviceWorker.ready).update()).waiting?.state
  await expect.poll(() => app.page.evaluate(lookForUpdate), SAVING).toBe('installed')

  await app.page.reload()
  await expect(app.id(`item-${item.id}`)).toBeVisible()
  await app.play(['first', 'first'])
  await app.tap('pause')
  await expect(app.id('home-points')).toHaveText('30')
  await expect(app.id('updated')).toHaveCount(0)
  expect((await fetched(app, redone)).body.equals(before)).toBe(true)

  app = await relaunch(app)
  await app.open()
  await expect(app.id('updated')).toHaveCount(1, SAVING)
  await expect(app.id('home-points')).toHaveText('30')
  await expectAllThere(app)
  await expect.poll(() => savedMedia(app)).toEqual(filesOf(groupsOf(site.folder)))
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
