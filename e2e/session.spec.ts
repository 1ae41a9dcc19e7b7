import { ITEM_TYPES } from '@lapis/curriculum'
import { hasSlots, solutionOf } from '@lapis/rules'
import { expect, test, times } from './app'
import { items, strings } from './content'
import { frameBoxes } from './inspect'
import { storedAfter } from './seed'

const gradeOne = (type, count = 1) =>
  items.filter((item) => item.topicId.startsWith('g1') && item.type === type).slice(0, count)
const oneOfEach = ITEM_TYPES.flatMap((type) => gradeOne(type))
const openSession = (app, session, more = {}) =>
  app.openWith({ profiles: [{ session, ...more }] }, '/session')

const dropsOf = (item) =>
  solutionOf(item).flatMap((place, option) =>
    place === null ? [] : [[`option-${option}`, `${item.type === 'sort' ? 'group' : 'slot'}-${place}`]],
  )

/** Reaches a control with Tab alone, and presses it with Enter or Space. */
async function pressByKeys(app, testId, key = 'Enter') {
  await expect(app.id(testId)).toBeEnabled()
  for (
    let tabs = 0;
    !(await app.id(testId).evaluate((control) => control === document.activeElement));
    tabs++
  ) {
    expect(tabs, `Tab reaches ${testId}`).toBeLessThan(30)
    await app.page.keyboard.press('Tab')
  }
  await app.page.keyboard.press(key)
}

const byDrags = (drag) => async (app, item) => {
  if (item.type !== 'sort' && !hasSlots(item)) return app.give(item, solutionOf(item))
  for (const [from, to] of dropsOf(item)) await drag(app, from, to)
}

const WAYS = {
  taps: (app, item) => app.give(item, solutionOf(item)),
  'mouse drags': byDrags((app, from, to) => app.drag(from, to)),
  'touch drags': byDrags(async (app, from, to) =>
    app.swipe(await app.middleOf(from), await app.middleOf(to)),
  ),
  keyboard: async (app, item) => {
    for (const testId of await app.pressesFor(item, solutionOf(item))) await pressByKeys(app, testId, 'Space')
  },
}

test.describe('with a touch screen', () => {
  test.use({ hasTouch: true })

  for (const [way, solve] of Object.entries(WAYS)) {
    test(`every item type is played by ${way}, in a frame that never moves`, async ({ app, page }) => {
      const press = (testId) => (way === 'keyboard' ? pressByKeys(app, testId) : app.tap(testId))
      await openSession(app, oneOfEach)
      await app.item()
      const frame = await page.evaluate(frameBoxes)
      expect(frame).toHaveLength(6)
      for (const item of oneOfEach) {
        await expect(app.id(`item-${item.id}`)).toBeVisible()
        await expect(app.id('check')).toBeDisabled()
        await press('guide')
        await expect(app.id('hint')).toHaveText(strings.en[item.hintKey])
        expect(await page.evaluate(frameBoxes)).toEqual(frame)
        await solve(app, item)
        await press('check')
        await expect(app.id('praise')).toBeVisible()
        expect(await page.evaluate(frameBoxes)).toEqual(frame)
        await press('next')
      }
      await expect(app.id('result-points')).toHaveText('+60')
    })
  }
})

test('a missed drop is no try, and a placed tile can be dragged to another slot or back', async ({ app }) => {
  await openSession(app, gradeOne('syllable'))
  const { options } = await app.item()
  await app.drag('option-0', 'guide')
  await expect(app.id('option-0')).toHaveAttribute('aria-pressed', 'false')
  await app.drag('option-0', 'slot-0')
  await app.drag('slot-0', 'slot-1')
  await expect(app.id('slot-1')).toHaveText(options[0])
  await expect(app.id('slot-0')).toHaveText('')
  await app.drag('slot-1', 'guide')
  await expect(app.id('slot-1')).toHaveText('')
  await expect(app.id('hint')).toHaveCount(0)
})

test('the hint answers the mistake, and comes back with the option order after a kill', async ({
  app,
  page,
}) => {
  const item = items.find(
    ({ type, options, wrongHints }) => type === 'choice' && options.length > 2 && wrongHints,
  )
  const [wrong, hintKey] = Object.entries(item.wrongHints)[0]
  const shown = () => app.id('zone-answers').innerText()
  await openSession(app, [item])
  await app.tap(`option-${item.options.indexOf(wrong)}`, 'check')
  await expect(app.id('hint')).toHaveText(strings.en[hintKey])
  const before = await shown()
  await app.open()
  await app.tap('home-continue')
  await expect(app.id('hint')).toHaveText(strings.en[hintKey])
  await expect(page.getByRole('button', { name: wrong, exact: true })).toHaveAccessibleDescription(
    'Already tried',
  )
  expect(await shown()).toBe(before)
  await app.answer(true)
  await app.expectPoints(5)
})

test('Lapis demonstrates each type once, on another example, and again on request', async ({ app }) => {
  const [first, second] = gradeOne('gapDrag', 2)
  await openSession(app, [first, second], { demos: true })
  await expect(app.id('hand')).toBeVisible()
  await expect(app.id('demo').getByTestId('mark-right')).toBeVisible()
  await expect(app.id(`item-${first.id}`)).toHaveCount(0)
  await app.play(['first'])
  await expect(app.id(`item-${second.id}`)).toBeVisible()
  await expect(app.id('lead')).toHaveText('This is the last one.')
  await app.tap('schema-open', 'demo-again', 'demo-skip')
  await expect(app.id(`item-${second.id}`)).toBeVisible()
})

test('zero stars brings a warm word, the rule, and Again with five other items', async ({ app }) => {
  await app.openWith({}, '/topic/g1-plural')
  await app.tap('level-1')
  const played = await app.play(times(5, 'shown'))
  await app.expectStars('result-stars', 0)
  await expect(app.id('mood-encouraging')).toBeVisible()
  await expect(app.id('rule')).toBeVisible()
  await app.tap('result-again')
  const replayed = await app.play(times(5))
  expect(replayed.filter((item) => played.includes(item))).toEqual([])
  await app.tap('result-next')
  expect((await app.item()).level).toBe(2)
})

test('Back keeps the session, the same level resumes it, and another asks first', async ({ app, page }) => {
  await app.openWith({}, '/topic/g1-verbs')
  await app.tap('level-1')
  await app.play(['first'])
  const second = await app.item()
  await page.goBack()
  await app.tap('level-1')
  await expect(app.id(`item-${second.id}`)).toBeVisible()
  await expect(app.id('lead')).toHaveText('We carry on from here.')
  await page.goBack()
  await app.tap('level-3')
  await expect(app.id('dialog')).toContainText('its place is lost')
  await expect(app.id('replace-resume').locator('.face')).toHaveCSS('background-color', 'rgb(88, 204, 2)')
  await app.tap('replace-start')
  expect((await app.item()).level).toBe(3)
  await app.expectPoints(10)
})

test('a saved session whose item an update removed is dropped quietly', async ({ app }) => {
  const gone = { ...gradeOne('choice')[0], id: 'g1-alphabet-999' }
  await app.openStored(await storedAfter({ profiles: [{ played: [['g1-vowels', 1]], session: [gone] }] }))
  await app.tap('home-continue')
  await expect(app.id('level-1')).toBeVisible()
  await app.expectPoints(50)
  await app.openSettings()
  await expect(app.id('language-it')).toBeVisible()
  await expect(app.id('storage-notice')).toHaveCount(0)
})

test('a session that names an unknown topic is not offered on Home, and its address leads Home', async ({
  app,
}) => {
  const stored = await storedAfter({ profiles: [{ session: gradeOne('choice') }] })
  const key = 'session:profile-0'
  stored[key] = stored[key].replace('"topicId":"g1-alphabet","level"', '"topicId":"g1-gone","level"')
  expect(stored[key]).toContain('g1-gone')
  await app.openStored(stored, '/session')
  await expect(app.id('home-next')).toContainText('The alphabet')
  await expect(app.id('home-next')).not.toContainText('Question')
})

test('a level paused on its last feedback comes back to it, and then to its Result', async ({ app }) => {
  await app.openWith({}, '/topic/g1-vowels')
  await app.tap('level-1')
  await app.play(times(4))
  const last = await app.answer(true)
  await app.tap('pause', 'grade-1', 'stone-g1-vowels', 'level-1')
  await expect(app.id('explanation')).toHaveText(last.explanationIt)
  await app.tap('next')
  await expect(app.id('result-points')).toHaveText('+50')
})

test('a grown-up opens a Review early, and the child resumes it without the gate', async ({ app }) => {
  await app.openWith({}, '/grade/2')
  await app.tap('stone-review')
  await app.passGate()
  await app.play(['first'])
  await app.tap('pause', 'grade-2', 'stone-review')
  await expect(app.id('dots')).toHaveAccessibleName('Question 2 of 15')
  await app.play(times(13))
  await app.answer(true)
  await app.tap('pause', 'grade-2', 'stone-review', 'next')
  await expect(app.id('weakest-topic')).toBeVisible()
  await app.tap('result-map', 'stone-review')
  await expect(app.id('gate-hold')).toBeVisible()
})

test('Lapis moves once and then rests, and with animations off he never moves', async ({ app, page }) => {
  await page.addInitScript(() => {
    const { animate } = Element.prototype
    window.moved = []
    Element.prototype.animate = function (...args) {
      window.moved.push(this.closest('[data-testid]').dataset.testid)
      return animate.apply(this, args)
    }
  })
  const moodsMoved = () => page.evaluate(() => [...new Set(window.moved)])
  for (const animations of [false, true]) {
    await app.openWith(
      { profiles: [{ session: gradeOne('choice', 2) }], settings: { animations } },
      '/session',
    )
    await app.answer(true)
    await expect(app.id('mood-happy')).toBeVisible()
    await expect(app.id('next')).toBeEnabled()
    expect(await moodsMoved()).toEqual(animations ? ['mood-happy'] : [])
    await expect.poll(() => app.moving()).toBe(0)
  }
})

test('Lapis holds still for the length of a tap, and then ends his move', async ({ app, page }) => {
  await app.openWith(
    { profiles: [{ session: gradeOne('choice', 2) }], settings: { animations: true } },
    '/session',
  )
  await app.item()
  await page.evaluate(() => {
    const states = () => [...new Set(document.getAnimations().map(({ playState }) => playState))]
    const touchOnceHeMoves = () => {
      const before = states()
      if (before.length === 0) return requestAnimationFrame(touchOnceHeMoves)
      document.body.dispatchEvent(new PointerEvent('pointerdown', { bubbles: true }))
      window.seen = [before, states()]
    }
    touchOnceHeMoves()
  })
  await app.answer(true)
  await expect.poll(() => page.evaluate(() => window.seen)).toEqual([['running'], ['paused']])
  await expect.poll(() => app.moving()).toBe(0)
})

test("a choice's gap is filled in when the item is over, and its picture stays put", async ({ app }) => {
  const session = ['___PE', 'RAN___'].map((prompt) =>
    gradeOne('choice', Infinity).find(({ promptIt }) => promptIt === prompt),
  )
  await app.openWith({ profiles: [{ session }] }, '/session')
  const picture = () => app.id('zone-content').locator('svg').boundingBox()
  const before = await picture()
  await app.answer(false)
  await expect(app.id('zone-content')).toHaveText('PE')
  await app.answer(false)
  await expect(app.id('zone-content')).toHaveText('APE')
  await expect(app.id('prompt')).toHaveAccessibleName('APE')
  expect(await picture()).toEqual(before)
  await app.tap('next')
  await app.answer(true)
  await expect(app.id('zone-content')).toHaveText('RANA')
})
