import { chromium } from '@playwright/test'
import formatOne from '../packages/rules/fixtures/format-1.json'
import { App, expect, test, times } from './app'
import { items } from './content'
import { storedAfter } from './seed'

const withFifty = { profiles: [{ played: [['g1-vowels', 1]] }] }

const session = items.filter(({ topicId, level }) => topicId === 'g1-vowels' && level === 1).slice(0, 5)
const eight = {
  profiles: Array.from({ length: 8 }, (_, n) => ({ ...withFifty.profiles[0], name: `Nome ${n}` })),
}

/** From now on the database takes no value, also after a reload, as when the disk is full. It still removes keys. */
async function fillStorage(app) {
  const fill = () => {
    const { put } = IDBObjectStore.prototype
    window.full = true
    IDBObjectStore.prototype.put = function (...request) {
      if (window.full) throw new DOMException('Full', 'QuotaExceededError')
      return put.apply(this, request)
    }
  }
  await expect.poll(() => app.page.evaluate(() => localStorage.profiles)).toBeUndefined()
  await expect.poll(async () => (await app.stored()).journal).toBeUndefined()
  await app.page.addInitScript(fill)
  await app.page.evaluate(fill)
}

/** From the next load on, and until `window.failing` is cleared, reading keys that start like this fails. */
function failReads(page, start) {
  return page.addInitScript((failing) => {
    window.failing = failing
    for (const method of ['get', 'getAll']) {
      const read = IDBObjectStore.prototype[method]
      IDBObjectStore.prototype[method] = function (key = window.failing) {
        if (window.failing && key.startsWith(window.failing)) throw new DOMException('Lost', 'UnknownError')
        return read.call(this, key)
      }
    }
  }, start)
}

async function openMoved(app, play) {
  await app.openWith(play)
  await app.id('home-points').waitFor()
  await expect.poll(async () => (await app.stored()).profiles).toBeDefined()
}

test('points survive a kill of the whole browser half a second after Result', async ({
  baseURL,
  launchOptions,
  viewport,
}, testInfo) => {
  const launch = async () => {
    const options = { ...launchOptions, viewport, serviceWorkers: 'block' }
    const context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), options)
    return new App(context.pages()[0], baseURL)
  }
  const first = await launch()
  await first.openWith({ profiles: [{ session }] })
  await first.tap('home-continue')
  const devtools = await first.page.context().browser().newBrowserCDPSession()
  const { processInfo } = await devtools.send('SystemInfo.getProcessInfo')
  await first.play(times(5))
  await first.id('result-points').waitFor()
  await first.page.waitForTimeout(500)
  const closed = first.page.context().waitForEvent('close')
  // Playwright starts the browser as the leader of its own process group.
  process.kill(-processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL')
  await closed
  const second = await launch()
  await second.expectPoints(50)
  await second.open('/topic/g1-vowels')
  await second.expectStars('level-stars-1', 3)
  await second.page.context().close()
})

test('format 1 moves out of localStorage whole, and what a kill leaves there is not moved again', async ({
  app,
  page,
}) => {
  await app.openStored(formatOne)
  await expect(app.id('home-greeting')).toHaveText('¡Hola, Gio!')
  await expect.poll(() => page.evaluate(() => localStorage.profiles)).toBeUndefined()
  expect(Object.keys(await app.stored())).toEqual(expect.arrayContaining(Object.keys(formatOne)))
  await page.evaluate(
    (profiles) => (localStorage.profiles = profiles),
    formatOne.profiles.replace('280', '5'),
  )
  await app.expectPoints(280)
})

test('while the move fails, progress is kept where it was, and moves later', async ({ app, page }) => {
  await page.addInitScript(() => {
    if (!sessionStorage.mended) IDBObjectStore.prototype.put = null
  })
  await app.openWith({ profiles: [{ session }] })
  await app.tap('home-continue')
  await app.play(['first'])
  await app.expectPoints(10)
  expect(await app.stored()).toEqual({})
  await page.evaluate(() => (sessionStorage.mended = true))
  await app.open()
  await app.tap('home-continue')
  await app.play(['first'])
  await expect.poll(() => page.evaluate(() => localStorage.profiles)).toBeUndefined()
  await app.expectPoints(20)
})

test('a torn list of eight children keeps them all', async ({ app }) => {
  const stored = await storedAfter(eight)
  await app.openStored({ ...stored, profiles: stored.profiles.slice(0, -3) }, '/settings')
  await app.passGate()
  for (let n = 0; n < 8; n++) await expect(app.id(`profile-row-${n}`)).toContainText(`Nome ${n}50 points`)
  await expect(app.id('storage-notice')).toContainText('All that could be read has been kept.')
})

test('a child whose points are null stays, and the notice says what became of them', async ({ app }) => {
  const stored = await storedAfter(withFifty)
  await app.openStored(
    { ...stored, profiles: stored.profiles.replace('"points":50', '"points":null') },
    '/topic/g1-vowels',
  )
  await app.expectStars('level-stars-1', 3)
  await app.openSettings()
  await expect(app.id('storage-notice')).toContainText('Gio: the points were lost')
})

test('unread profiles are not First launch, and are tried again unasked', async ({ app, page }) => {
  await openMoved(app, withFifty)
  await failReads(page, 'profiles')
  await page.reload()
  await expect(app.id('storage-unread')).toBeVisible()
  await expect(app.id('profile-create')).toHaveCount(0)
  await page.evaluate(() => (window.failing = undefined))
  await expect(app.id('home-points')).toHaveText('50')
})

test('Settings tells of unread progress, and saves no copy without it', async ({ app, page }) => {
  await openMoved(app, withFifty)
  await failReads(page, 'progress')
  await app.openSettings()
  await expect(app.id('storage-notice')).toContainText('could not be read')
  await app.tap('copy-save')
  await expect(app.id('copy-problem')).toContainText('until all saved data can be read')
  await page.evaluate(() => (window.failing = undefined))
  await expect(app.id('storage-notice')).toHaveCount(0, { timeout: 30_000 })
})

test('a child who is deleted while storage is full is still gone after a restart', async ({ app }) => {
  await openMoved(app, { profiles: [{ name: 'Ada' }, { name: 'Leo' }] })
  await fillStorage(app)
  await app.openSettings()
  await app.tap('profile-delete-1', 'dialog-confirm')
  await app.id('storage-notice').waitFor()
  await app.openSettings()
  await expect(app.id('profile-row-0')).toContainText('Ada')
  await expect(app.id('profile-row-1')).toHaveCount(0)
})

test.describe('a copy', () => {
  async function save(app) {
    const download = app.page.waitForEvent('download')
    await app.tap('copy-save')
    return (await download).path()
  }

  async function pick(app, file) {
    const chooser = app.page.waitForEvent('filechooser')
    await app.tap('copy-restore')
    await (await chooser).setFiles(file)
  }

  test('carries the children to an empty device, and replaces one only when that is ticked', async ({
    app,
  }) => {
    await app.openWith({ ...withFifty, settings: { font: 'dyslexic' } }, '/settings')
    await app.passGate()
    const file = await save(app)
    await app.openStored({}, '/settings')
    await app.passGate()
    await pick(app, file)
    await app.tap('dialog-confirm')
    await expect(app.id('font-dyslexic')).toHaveAttribute('aria-pressed', 'true')
    await app.tap('reset-progress', 'dialog-confirm')
    await pick(app, file)
    await expect(app.id('restore-child-0')).toContainText('Replaces Gio (0 points)')
    await expect(app.id('dialog-confirm')).toBeDisabled()
    await app.tap('restore-child-0', 'dialog-confirm')
    await expect(app.id('copy-restored')).toHaveText('Restored: Gio')
    await expect.poll(async () => (await app.stored()).profiles).toContain('"points":50')
    await app.expectPoints(50)
  })

  test('adds no ninth child', async ({ app }) => {
    await app.openStored(formatOne, '/settings')
    await app.passGate()
    const file = await save(app)
    await app.openWith({ profiles: eight.profiles.slice(2) }, '/settings')
    await app.passGate()
    await pick(app, file)
    await expect(app.id('dialog-confirm')).toBeDisabled()
    await app.tap('restore-child-0', 'dialog-confirm')
    await expect(app.id('profile-row-7')).toContainText("Zoë D'Angelo")
  })

  test('that is no good is refused with the cause, and changes nothing', async ({ app }) => {
    await openMoved(app, withFifty)
    await app.openSettings()
    const before = await app.stored()
    for (const [text, cause] of [
      ['{"kind":"lapis-progress","vers', 'is damaged'],
      ['%PDF-1.7', 'not a copy from this app'],
      ['{"kind":"lapis-progress","version":99}', 'newer version'],
      [' '.repeat(6e6), 'too large'],
    ]) {
      await pick(app, { name: 'copy.json', mimeType: 'application/json', buffer: Buffer.from(text) })
      await expect(app.id('copy-problem')).toContainText(cause)
      await app.tap('dialog-cancel')
    }
    expect(await app.stored()).toEqual(before)
  })
})

test('a second tab waits, and reads again before it takes over', async ({ app, context }) => {
  await app.openWith({}, '/topic/g1-vowels')
  await app.id('rule').waitFor()
  const other = new App(await context.newPage())
  await other.open('/topic/g1-nouns')
  await expect(other.id('open-elsewhere')).toBeVisible()
  await app.page.bringToFront()
  await app.tap('level-1')
  await app.play(times(5))
  await app.page.close()
  await other.tap('level-1')
  await other.play(['first'])
  await other.expectPoints(60)
})

test('damaged data is set aside, with a notice that stays until it is dismissed', async ({ app }) => {
  await app.openStored({
    ...(await storedAfter(withFifty)),
    'progress:profile-0': '{"version":1,"data":[{"bro',
  })
  await app.id('home-points').waitFor()
  await app.expectPoints(50)
  await app.openSettings()
  await expect(app.id('storage-notice')).toContainText('damaged')
  await app.tap('notice-dismiss')
  await app.openSettings()
  await expect(app.id('language-it')).toBeVisible()
  await expect(app.id('storage-notice')).toHaveCount(0)
})

test('while storage is full play goes on, Settings says Not saved, and the next change saves it all', async ({
  app,
  page,
}) => {
  await openMoved(app, { profiles: [{ ...withFifty.profiles[0], session }] })
  await fillStorage(app)
  await app.tap('home-continue')
  await app.play(times(2))
  await app.tap('pause', 'open-settings')
  await app.passGate()
  await expect(app.id('storage-notice')).toContainText('Not saved')
  await page.evaluate(() => void (window.full = false))
  await app.tap('toggle-sounds')
  await expect(app.id('storage-notice')).toHaveCount(0)
  await app.expectPoints(70)
})

test('a screen that fails shows Lapis and a way Home, loses nothing, and opens on the next try', async ({
  app,
  page,
}) => {
  await page.route('**/g1-nouns-*.js', (route) => route.abort(), { times: 1 })
  await app.openWith(withFifty, '/topic/g1-nouns')
  await expect(app.id('crashed').getByTestId('mood-encouraging')).toBeVisible()
  await app.tap('crash-home')
  await expect(app.id('home-points')).toHaveText('50')
  await app.tap('grade-1', 'stone-g1-nouns')
  await expect(app.id('rule')).toBeVisible()
})

test('an unknown address leads Home', async ({ app, page }) => {
  await app.openWith({})
  for (const path of [
    '/nowhere',
    '/topic/constructor',
    '/grade/9',
    '/game/chess',
    '/game/memory',
    '/session',
    '/worksheet/x',
    '/_sitemap',
  ]) {
    await app.open(path)
    await expect(app.id('home-greeting'), path).toBeVisible()
    await expect(page).toHaveURL('/')
  }
  await app.openStored({}, '/rewards')
  await expect(app.id('profile-create')).toBeVisible()
})

test('Back after a reload does not lock the tab out of its own data', async ({ app, page }) => {
  await app.openWith(withFifty)
  await app.tap('grade-1', 'stone-g1-vowels')
  await app.id('rule').waitFor()
  await page.reload()
  await app.id('rule').waitFor()
  await page.goBack()
  await expect(app.id('stone-review')).toBeAttached()
  await page.goBack()
  await expect(app.id('home-points')).toHaveText('50')
})
