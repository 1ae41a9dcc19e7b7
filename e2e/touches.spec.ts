// Children tap twice, rest a thumb and swipe on whatever is there.
import { solutionOf } from '@lapis/rules'
import { expect, test, times } from './app'
import { items, wrongPlacement } from './content'
import { fastPlay } from './fastPlay'

test.use({ hasTouch: true })

const firstOf = (type) => items.find((item) => item.type === type)
const longestSort = items
  .filter(({ type }) => type === 'sort')
  .sort((a, b) => b.options.join().length - a.options.join().length)[0]
const openItem = (app, item, settings) =>
  app.openWith({ profiles: [{ session: [item, item] }], settings }, '/session')
const expectPlaced = (app, option, placed) =>
  expect(app.id(`option-${option}`)).toHaveAttribute('aria-pressed', String(placed))

/** Taps a control, waits for what that brings, and taps the same spot again inside the guard's time. */
async function tapRepeatedly(app, testId, brings, count = 2) {
  await app.id(testId).click({ trial: true })
  const { x, y } = await app.middleOf(testId)
  await app.page.evaluate(() => window.holdGuard())
  await app.page.touchscreen.tap(x, y)
  await app.id(brings).waitFor()
  for (let tap = 1; tap < count; tap++) await app.page.touchscreen.tap(x, y)
  await app.page.evaluate(() => window.releaseGuard())
}

test.describe('a repeated tap is one tap', () => {
  test.beforeEach(({ page }) => page.addInitScript(fastPlay))

  for (const type of ['gapDrag', 'syllable']) {
    test(`on a ${type} tile`, async ({ app }) => {
      await openItem(app, firstOf(type))
      await tapRepeatedly(app, 'option-0', 'slot-0')
      await expectPlaced(app, 0, true)
    })
  }

  test("on a sort's lane, into which the card slides under the finger", async ({ app, page }) => {
    await openItem(app, firstOf('sort'))
    await app.tap('option-0')
    await expect(app.id('option-0')).toBeEnabled()
    const card = await app.id('option-0').boundingBox()
    await page.evaluate(() => window.holdGuard())
    for (let tap = 0; tap < 2; tap++) await page.touchscreen.tap(card.x - 30, card.y + card.height / 2)
    await expect(app.id('option-0')).toHaveAccessibleDescription(firstOf('sort').groups[0])
    await expect(app.id('mark-chosen')).toHaveCount(0)
  })

  test('on a Memory card, also the second of a turn', async ({ app }) => {
    await app.openWith({ profiles: [{ played: [['g1-nouns', 1]] }] }, '/game/memory')
    for (const card of ['card-0', 'card-1']) await tapRepeatedly(app, card, card)
    for (const card of ['card-0', 'card-1']) await expect(app.id(card)).not.toHaveAccessibleName(/face down/)
  })

  test('on Check, six times after a wrong sort, and twice after a right one', async ({ app }) => {
    const item = firstOf('sort')
    await openItem(app, item)
    await app.give(item, wrongPlacement(item))
    await tapRepeatedly(app, 'check', 'hint', 6)
    await expect(app.id('lead')).toHaveText('Move one card.')
    await expect(app.id('check')).toBeDisabled()
    await app.give(item, solutionOf(item))
    await tapRepeatedly(app, 'check', 'praise')
    await expect(app.id('explanation')).toHaveText(item.explanationIt)
    await app.expectPoints(5)
  })

  test('on a stone, a level and Next level: the second starts and answers nothing', async ({ app }) => {
    await app.openWith({}, '/grade/1')
    await tapRepeatedly(app, 'stone-g1-nouns', 'rule')
    await expect(app.id('rule')).toBeVisible()
    await tapRepeatedly(app, 'level-1', 'lesson')
    await expect(app.id('dots')).toHaveAccessibleName(/^Step 1 /)
    await app.play(times(5))
    await tapRepeatedly(app, 'result-next', 'lesson')
    await expect(app.id('dots')).toHaveAccessibleName(/^Step 1 /)
  })

  test("on a dialog's button and on Save: what they uncover is left alone", async ({ app }) => {
    await app.openWith({ profiles: [{ name: 'Ada' }, { name: 'Leo' }, { name: 'Gio' }] })
    await app.openSettings()
    await expect(app.id('profile-add')).toBeEnabled()
    const before = await app.stored()
    await app.tap('profile-delete-0')
    await tapRepeatedly(app, 'dialog-cancel', 'profile-add')
    await app.tap('profile-edit-0')
    await tapRepeatedly(app, 'profile-save', 'profile-add')
    await expect(app.id('dialog')).toHaveCount(0)
    await expect(app.id('profile-add')).toBeEnabled()
    expect(await app.stored()).toEqual(before)
  })
})

test('the guard starts again with each tap, and ends by itself', async ({ app, page }) => {
  await page.clock.install()
  await openItem(app, firstOf('gapDrag'))
  await app.id('option-0').click({ trial: true })
  await page.clock.pauseAt(Date.now() + 60_000)
  const { x, y } = await app.middleOf('option-0')
  for (const wait of [300, 300, 300, 450]) {
    await page.touchscreen.tap(x, y)
    await expectPlaced(app, 0, true)
    await page.clock.runFor(wait)
  }
  await page.touchscreen.tap(x, y)
  await expectPlaced(app, 0, false)
})

test('a sideways swipe is not taken for Back', async ({ app, page }) => {
  await openItem(app, firstOf('choice'))
  const { y } = await app.middleOf('zone-instruction')
  await app.swipe({ x: 90, y }, { x: 350, y })
  await page.waitForTimeout(1000)
  await expect(page).toHaveURL(/session$/)
})

test('a thumb that rests on the edge blocks no tap', async ({ app }) => {
  const item = firstOf('gapDrag')
  await openItem(app, item)
  for (const testId of [`option-${solutionOf(item).indexOf(0)}`, 'check', 'next']) {
    await expect(app.id(testId)).toBeEnabled()
    await app.tapWithThumbResting(await app.middleOf(testId))
  }
  await expect(app.id('dots')).toHaveAccessibleName('Question 2 of 2')
  await app.expectPoints(10)
})

test('a card held by its edge lands where most of it is, and a slip or a swipe up answers nothing', async ({
  app,
}) => {
  await openItem(app, longestSort)
  const { x, y } = await app.middleOf('option-0')
  for (const [dx, dy] of [
    [25, 0],
    [10, -120],
    [0, 90],
  ]) {
    await app.swipe({ x, y }, { x: x + dx, y: y + dy })
    await expectPlaced(app, 0, false)
  }
  const edge = (await app.id('option-0').boundingBox()).x + 12
  await app.swipe({ x: edge, y }, { x: edge + 50, y })
  await expect(app.id('option-0')).toHaveAccessibleDescription(longestSort.groups[1])
})

test('at the largest text a swipe on a card scrolls, and a drag that starts straight up lands', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 568 })
  await openItem(app, longestSort, { font: 'dyslexic', textScale: 1.5, animations: false })
  const first = app.id('zone-answers').locator('[data-testid^="option-"]').first()
  await first.scrollIntoViewIfNeeded()
  const testId = await first.getAttribute('data-testid')
  const start = await app.middleOf(testId)
  const touch = await app.touchScreen()
  await touch('touchStart', start)
  for (const [dx, dy] of [
    [0, -20],
    [0, -40],
    [60, -40],
    [80, -10],
  ])
    await touch('touchMove', { x: start.x + dx, y: start.y + dy })
  await touch('touchEnd')
  await expect(first).toHaveAccessibleDescription(longestSort.groups[1])
  const held = await app.middleOf(testId)
  await app.swipe(held, { x: held.x, y: held.y - 100 })
  await expect.poll(async () => (await app.middleOf(testId)).y).toBeLessThan(held.y - 50)
  await expect(first).toHaveAccessibleDescription(longestSort.groups[1])
})

test('at the largest text the shown answer comes into view, and the instruction can be read again', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 763 })
  const item = items.find(
    ({ topicId, level, type }) => topicId === 'g5-reported-speech' && level === 3 && type === 'choice',
  )
  await openItem(app, item, { font: 'dyslexic', textScale: 1.5 })
  await app.tap(...times(4, 'guide'))
  await expect(app.id('instruction')).toBeInViewport()
  await app.answer(false)
  await expect(app.id('mark-tried')).toBeInViewport()
  await app.answer(false)
  await expect(app.id('mark-right')).toBeInViewport()
  await expect(app.id('lead')).toBeInViewport()
})
