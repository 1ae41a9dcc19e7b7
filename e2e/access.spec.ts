import AxeBuilder from '@axe-core/playwright'
import { ITEM_TYPES } from '@lapis/curriculum'
import { solutionOf, solutionText } from '@lapis/rules'
import { expect, test, times } from './app'
import { items } from './content'
import { clippedTexts, smallTargets } from './inspect'

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']

async function expectAccessible(app, shown) {
  await expect(app.id(shown)).toBeVisible()
  const { violations } = await new AxeBuilder({ page: app.page }).withTags(WCAG).analyze()
  expect
    .soft(
      violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
      shown,
    )
    .toEqual([])
  expect.soft(await app.page.evaluate(smallTargets), shown).toEqual([])
  expect.soft(await app.page.evaluate(clippedTexts), shown).toEqual([])
}

for (const type of ITEM_TYPES) {
  test(`every state of a ${type} item is accessible`, async ({ app }) => {
    const session = items.filter((item) => item.type === type).slice(0, 2)
    await app.openWith({ profiles: [{ session, demos: true }], settings: { animations: false } }, '/session')
    await expectAccessible(app, 'demo')
    const item = await app.item()
    await expectAccessible(app, 'instruction')
    await app.tap('guide')
    await app.give(item, solutionOf(item))
    await expectAccessible(app, 'hint')
    await app.tap('guide')
    await expectAccessible(app, 'clue')
    await app.tap('guide')
    await expectAccessible(app, 'offer')
    await app.tap('check')
    await expectAccessible(app, 'praise')
    await app.tap('next')
    await app.answer(false)
    await expectAccessible(app, 'hint')
    await app.answer(false)
    await expectAccessible(app, 'explanation')
    const announced = app.page.locator('[aria-live="polite"]')
    await expect(announced.getByTestId('explanation')).toHaveAttribute('lang', 'it')
    await expect(announced.getByRole('img')).toHaveAccessibleName(`${solutionText(session[1])}.`)
    await expect(app.id('option-0')).toHaveAttribute('lang', 'it')
  })
}

const LOOKS = {
  English: {},
  Arabic: { uiLanguage: 'ar' },
  'German, dyslexic font at 1.5×, 320 px': { uiLanguage: 'de', font: 'dyslexic', textScale: 1.5 },
}

for (const [look, settings] of Object.entries(LOOKS)) {
  test(`every screen is accessible and unclipped: ${look}`, async ({ app, page }) => {
    if (settings.textScale) await page.setViewportSize({ width: 320, height: 640 })
    const visit = async (steps) => {
      for (const [tap, shown] of steps) {
        await app.tap(...tap.split(' '))
        await expectAccessible(app, shown)
      }
    }
    await app.openWith({ profiles: [], settings })
    await app.tap('profile-create')
    await expectAccessible(app, 'profile-name')
    await app.openWith({
      profiles: [{ played: [['g1-nouns', 1]] }],
      settings: { ...settings, animations: false },
    })
    await expectAccessible(app, 'home-greeting')
    await visit([
      ['tab-rewards', 'rewards-points'],
      ['tab-worksheets', 'filter-grade-1'],
      ['worksheet-g1-vowels-1', 'worksheet-preview'],
      ['back tab-games', 'game-memory'],
      ['game-memory card-0', 'card-1'],
      ['back tab-index grade-5', 'stone-final'],
      ['stone-review', 'gate-hold'],
      ['dialog-cancel stone-g5-voice', 'rule'],
      ['level-1', 'lesson'],
      ['lesson-skip schema-open', 'schema-close'],
      ['schema-close pause grade-5 stone-g5-voice level-2', 'replace-start'],
    ])
    await app.tap('replace-start')
    await app.play(times(5))
    await expectAccessible(app, 'result-stars')
    await visit([['result-map back open-settings', 'gate-hold']])
    await app.passGate()
    await expectAccessible(app, 'language-it')
    await visit([
      ['open-progress', 'progress-grade-1'],
      ['back profile-delete-0', 'dialog-confirm'],
    ])
  })
}

test('the result of a Review is accessible', async ({ app }) => {
  await app.openWith({}, '/grade/1')
  await app.tap('stone-review')
  await app.passGate()
  await app.play(times(15))
  await expect(app.id('weakest-topic')).toHaveText('If you like, practise: The alphabet')
  await expectAccessible(app, 'weakest-topic')
})

test('in forced colours the icons take the system’s colour, and Italian is closed to the browser’s translator', async ({
  app,
  page,
}) => {
  await page.emulateMedia({ forcedColors: 'active', colorScheme: 'dark' })
  await app.openWith({ profiles: [{ session: items.slice(0, 2) }] }, '/session')
  await app.answer(true)
  const style = (locator, name) =>
    locator.first().evaluate((part, name) => getComputedStyle(part)[name], name)
  const ground = await style(page.locator('body'), 'backgroundColor')
  for (const id of ['pause', 'speaker'])
    expect(await style(app.id(id).locator('path'), 'fill')).toBe(await style(page.locator('body'), 'color'))
  expect(await style(app.id('mark-right'), 'backgroundColor')).not.toBe(ground)
  expect(await style(app.id('dots').locator('div div'), 'backgroundColor')).not.toBe(ground)
  for (const id of ['explanation', 'option-0', 'prompt'])
    await expect(app.id(id)).toHaveAttribute('translate', 'no')
})

test('the gate is passed by keyboard, and by a screen reader that can only activate', async ({
  app,
  page,
}) => {
  await app.openWith({}, '/settings')
  await app.id('gate-hold').focus()
  await page.keyboard.down('Space')
  await expect(app.id('gate-answer')).toBeFocused()
  await page.keyboard.up('Space')
  const [a, b] = (await app.id('gate-sum').innerText()).split('+').map(Number)
  await page.keyboard.type(`${a + b}\n`)
  await expect(app.id('language-it')).toBeVisible()
  await app.tap('back', 'open-settings')
  await expect(app.id('gate-hold')).toBeEnabled()
  await app.id('gate-hold').dispatchEvent('click')
  await expect(app.id('gate-sum')).toBeVisible()
  await expectAccessible(app, 'gate-sum')
})
