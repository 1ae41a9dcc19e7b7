import { expect, test } from './app'

const languageFile = (language) => `**/_expo/**/${language}-*.js`

async function expectPlayable(app) {
  await app.open()
  await app.createProfile()
  await expect(app.id('home-greeting')).toBeVisible()
}

test('a language file that fails once is fetched again', async ({ app, page }) => {
  await page.route(languageFile('en'), (route) => route.abort(), { times: 1 })
  await expectPlayable(app)
  await expect(app.id('home-greeting')).toHaveText('Hello, Gio!')
})

test('a language file that keeps failing gives way to another language', async ({ app, page }) => {
  await page.route(languageFile('en'), (route) => route.abort())
  await expectPlayable(app)
  await expect(app.id('home-greeting')).toHaveText('Ciao, Gio!')
})

for (const api of ['storage', 'locks', 'serviceWorker', 'connection']) {
  test(`a browser without navigator.${api} starts`, async ({ app, page }) => {
    await page.addInitScript((name) => delete Navigator.prototype[name], api)
    await expectPlayable(app)
  })
}

test('a browser that blocks site data starts', async ({ app, page }) => {
  // What Chromium does under "Don't allow sites to save data".
  await page.addInitScript(() => {
    const deny = () => {
      throw new DOMException('Access is denied', 'SecurityError')
    }
    for (const name of ['localStorage', 'sessionStorage']) Object.defineProperty(window, name, { get: deny })
    IDBFactory.prototype.open = deny
    LockManager.prototype.request = LockManager.prototype.query = async () => deny()
    ServiceWorkerContainer.prototype.register = ServiceWorkerContainer.prototype.getRegistration = async () =>
      deny()
  })
  await app.open()
  await expect(app.id('splash')).toHaveCount(0)
  await expect(page.getByRole('main').getByRole('button').first()).toBeVisible()
})

test('when the app’s script does not arrive, the first picture offers another try', async ({ app, page }) => {
  await page.route('**/entry-*.js', (route) => route.abort(), { times: 1 })
  await app.open()
  await app.tap('splash-retry')
  await expect(app.id('profile-name')).toBeVisible()
})

for (const path of ['/', '/rewards']) {
  test(`the missions on ${path} are renewed when midnight passes`, async ({ app, page }) => {
    await page.clock.install({ time: new Date('2020-01-01T23:50:00+01:00') })
    await app.openWith({ profiles: [{ played: [['g1-vowels', 1]] }] }, path)
    await expect(app.id('mission-sessions')).toContainText('1 of 2')
    await page.clock.fastForward('11:00')
    await expect(app.id('mission-sessions')).toContainText('0 of 2')
  })
}

test('an address that needs a child leads to First launch, from a tab or a screen over them', async ({
  app,
}) => {
  for (const path of ['/games', '/topic/g1-vowels']) {
    await app.open(path)
    await expect(app.id('profile-name')).toBeVisible()
  }
})
