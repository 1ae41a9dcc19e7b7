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
})

test('profiles are added up to eight, switched, and edited by a long press', async ({ app, page }) => {
  await app.openWith({ profiles: Array.from({ length: 7 }, (_, index) => ({ name: `Nome ${index}` })) })
  await app.openSettings()
  await app.tap('profile-add')
  await app.createProfile('Otto')
  await app.tap('profile-add')
  await expect(page.getByRole('alert')).toContainText('already 8 profiles')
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
  await expect(app.id('progress-g1-vowels')).toContainText('Right on the first try: 100%')
  await app.tap('back', 'reset-progress', 'dialog-cancel')
  await expect(app.id('profile-row-0')).toContainText('150 points')
  await app.tap('reset-progress', 'dialog-confirm')
  await expect(app.id('profile-row-0')).toContainText('0 points')
  await app.tap('open-progress')
  await expect(app.id('progress-grade-1')).toHaveText('0% complete')
  await app.tap('back', 'profile-delete-0', 'dialog-confirm')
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
