import { expect, test } from './app'
import { items, strings } from './content'

test('a tap does not open the gate, and a wrong sum only brings another', async ({ app, page }) => {
  await page.clock.install()
  await app.openWith({}, '/settings')
  await app.tap('gate-hold')
  await page.clock.runFor(5000)
  await expect(app.id('gate-sum')).toHaveCount(0)
  await app.id('gate-hold').hover()
  await page.mouse.down()
  await app.id('gate-answer').fill('7')
  await page.mouse.up()
  await app.tap('gate-submit')
  await expect(page.getByRole('alert')).toHaveText('That is not the answer. Here is a new sum.')
  await expect(app.id('language-it')).toHaveCount(0)
})

const showPage = (page, state) =>
  page.evaluate((visibilityState) => {
    Object.defineProperty(document, 'visibilityState', { value: visibilityState, configurable: true })
    document.dispatchEvent(new Event('visibilitychange'))
  }, state)

test('the gate closes when the app is left, with any dialog behind it', async ({ app, page }) => {
  await app.openWith({})
  await app.openSettings()
  await app.tap('profile-delete-0')
  await showPage(page, 'hidden')
  await showPage(page, 'visible')
  await expect(app.id('gate-hold')).toBeVisible()
  await expect(app.id('dialog')).toHaveCount(0)
})

test('the gate stays open while it is used, and closes after three idle minutes', async ({ app, page }) => {
  await page.clock.install()
  await app.openWith({})
  await app.openSettings()
  await page.clock.fastForward('02:00')
  await page.keyboard.press('Tab')
  await app.tap('open-progress')
  await page.clock.fastForward('02:00')
  await expect(app.id('progress-grade-1')).toBeVisible()
  await page.clock.fastForward('01:05')
  await expect(app.id('gate-hold')).toBeVisible()
})

test("a Review's gate starts again when the app is left half-way through it", async ({ app, page }) => {
  await app.openWith({}, '/grade/1')
  await app.tap('stone-review')
  await app.id('gate-hold').click({ delay: 3500 })
  await app.id('gate-sum').waitFor()
  await showPage(page, 'hidden')
  await expect(app.id('gate-hold')).toBeVisible()
})

test('each child keeps their own settings, and a second one in grade 1 gets auto-read', async ({ app }) => {
  await app.openWith({ profiles: [{ name: 'Ada', grade: 3 }] })
  await app.openSettings()
  await app.tap('profile-add')
  await app.createProfile('Leo', 1)
  await expect(app.id('toggle-autoRead')).toHaveAttribute('aria-pressed', 'true')
  await app.tap('voice-speed-slow', 'language-ar', 'profile-row-0')
  await expect(app.id('toggle-autoRead')).toHaveAttribute('aria-pressed', 'false')
  await expect(app.id('voice-speed-normal')).toHaveAttribute('aria-pressed', 'true')
  await app.tap('back')
  await expect(app.id('home-greeting')).toHaveText('Hello, Ada!')
  await app.openSettings()
  await app.tap('profile-row-1')
  await expect(app.id('preferences-of')).toHaveText(
    strings.ar['settings.preferencesOf'].replace('{{name}}', 'Leo'),
  )
  await expect(app.id('voice-speed-slow')).toHaveAttribute('aria-pressed', 'true')
})

test('only Settings asks the browser to keep data, and a refusal is told at the start and there', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    window.asked = 0
    navigator.storage.persisted = async () => false
    navigator.storage.persist = async () => ++window.asked > 1
  })
  await app.open()
  await expect(app.id('storage-unpromised')).toContainText('Add to Home Screen')
  await app.createProfile()
  await app.tap('open-settings')
  expect(await page.evaluate(() => window.asked)).toBe(0)
  await app.passGate()
  await expect(app.id('storage-unpromised')).toContainText('save a copy')
  await app.tap('open-progress', 'back')
  await expect.poll(() => page.evaluate(() => window.asked)).toBe(2)
  await expect(app.id('storage-unpromised')).toHaveCount(0)
})

test('names show as typed after a restart', async ({ app, page }) => {
  const names = ["D'Angelo", '{{x}}', '$t(x)', '<b>', 'محمد', '👨‍👩‍👧‍👦'.repeat(20)]
  for (const name of names) {
    await app.openStored({})
    await app.createProfile(`  ${name} `)
    await app.id('home-greeting').waitFor()
    await page.reload()
    await expect(app.id('home-greeting')).toHaveText(`Hello, ${name}!`)
  }
})

test('a bad name is refused with its reason, and nothing typed is lost', async ({ app, page }) => {
  await app.open()
  await app.createProfile('   ', 3)
  await expect(page.getByRole('alert')).toHaveText('Type a name.')
  await app.createProfile('a'.repeat(21), 3)
  await expect(page.getByRole('alert')).toHaveText('A name can have at most 20 characters.')
  await expect(app.id('profile-name')).toHaveValue('a'.repeat(21))
  await expect(app.id('profile-grade-3')).toHaveAttribute('aria-pressed', 'true')
  await app.id('profile-name').fill('Ada')
  await expect(page.getByRole('alert')).toHaveCount(0)
})

test('profiles are added up to eight, switched, and edited by a long press', async ({ app, page }) => {
  await app.openWith({ profiles: Array.from({ length: 7 }, (_, index) => ({ name: `Nome ${index}` })) })
  await app.openSettings()
  await app.tap('profile-add')
  await app.createProfile('Otto')
  await app.tap('profile-add')
  await expect(page.getByRole('alert')).toContainText('already 8 profiles')
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 })
  await app.tap('dialog-cancel')
  await app.id('profile-row-2').click({ delay: 900 })
  await app.tap('menu-edit')
  await app.id('profile-name').fill('Ada')
  await app.tap('profile-save', 'profile-row-2', 'back')
  await expect(app.id('home-greeting')).toHaveText('Hello, Ada!')
})

test('Progress shows what was played, a reset clears it, and deleting the last profile leads to First launch', async ({
  app,
}) => {
  await app.openWith({ profiles: [{ played: [1, 2, 3].map((level) => ['g1-vowels', level]) }] })
  await app.openSettings()
  await app.tap('open-progress')
  await expect(app.id('progress-grade-1')).toHaveText('13% complete')
  await expect(app.id('progress-g1-vowels-2')).toContainText('Latest session: 100% on the first try')
  await app.tap('back', 'reset-progress', 'dialog-cancel')
  await app.tap('reset-progress')
  await expect(app.id('dialog-child')).toHaveText('Gio150 points')
  await app.tap('dialog-confirm')
  await expect(app.id('profile-row-0')).toHaveText('Gio0 points · In use')
  await app.tap('open-progress')
  await expect(app.id('progress-grade-1')).toHaveText('0% complete')
  await app.tap('back', 'profile-delete-0')
  await expect(app.id('dialog-child')).toHaveText('Gio0 points')
  await app.tap('dialog-confirm')
  await expect(app.id('profile-create')).toBeVisible()
})

test.describe('on a device set to Mexican Spanish and reduced motion', () => {
  test.use({ locale: 'es-MX', contextOptions: { reducedMotion: 'reduce' } })

  test('the defaults follow the device, and only its language is loaded', async ({ app, page }) => {
    const languages = []
    page.on('request', (request) =>
      languages.push(...(request.url().match(/(?<=\/web\/)[a-z]{2}(?=-)/) ?? [])),
    )
    await app.open()
    await expect(app.id('profile-create')).toHaveText(strings.es['profile.create'])
    expect(languages).toEqual(['es'])
    await app.createProfile('Gio', 1)
    await app.openSettings()
    await expect(app.id('toggle-animations')).toHaveAttribute('aria-pressed', 'false')
    await expect(app.id('toggle-autoRead')).toHaveAttribute('aria-pressed', 'true')
  })
})

test('Arabic menus run right to left, and Italian content does not', async ({ app }) => {
  const sentence = items.find(({ type }) => type === 'tapWord')
  const leftOf = async (a, b) => (await app.middleOf(a)).x < (await app.middleOf(b)).x
  await app.openWith({ profiles: [{ session: [sentence] }], settings: { uiLanguage: 'ar' } })
  await app.id('tab-games').waitFor()
  expect(await leftOf('tab-games', 'tab-index')).toBe(true)
  await app.tap('home-continue')
  await expect(app.id('instruction')).toHaveCSS('direction', 'rtl')
  expect(await leftOf('option-0', 'option-1')).toBe(true)
})
