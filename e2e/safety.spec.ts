import { App, expect, test, times } from './app'
import { storedAfter } from './seed'

const withFifty = { profiles: [{ played: [['g1-vowels', 1]] }] }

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
  await app.openWith(withFifty, '/topic/g1-nouns')
  await app.id('rule').waitFor()
  await page.evaluate(() => {
    window.setItem = Storage.prototype.setItem
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError')
    }
  })
  await app.tap('level-1')
  await app.play(times(2))
  await app.tap('pause', 'open-settings')
  await app.passGate()
  await expect(app.id('storage-notice')).toContainText('Not saved')
  await page.evaluate(() => void (Storage.prototype.setItem = window.setItem))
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
