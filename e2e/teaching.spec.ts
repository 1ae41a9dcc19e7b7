import { solutionOf } from '@lapis/rules'
import { expect, test, times } from './app'
import { itemById, lessons, strings } from './content'

const lesson = lessons.find(({ topicId, level }) => topicId === 'g3-spelling-h' && level === 1)
const item = itemById('g3-spelling-h-101')
const openItem = (app) => app.openWith({ profiles: [{ session: [item] }] }, '/session')
const marked = (app) => app.id('zone-content').locator('.underlined')

test("a level's first session opens with its lesson, which pauses, can't go wrong, pays nothing and replaces the demonstration", async ({
  app,
  page,
}) => {
  await app.openWith({ profiles: [{ demos: true }] }, '/topic/g3-spelling-h')
  await app.tap('level-1')
  for (const { sayIt, show } of lesson.steps) {
    await expect(app.id('lesson-say')).toHaveText(sayIt)
    await expect(app.id('zone-answers')).toContainText(show.text.replace('___', ''))
    await expect(page.locator('[data-testid^="item-"], [data-testid^="option-"]')).toHaveCount(0)
    await app.tap('lesson-next')
  }
  await app.tap('pause')
  await page.reload()
  await app.tap('home-continue')
  await expect(app.id('lesson-say')).toHaveText(lesson.practice.sayIt)
  await app.id('zone-answers').locator('button:not([data-testid="lesson-target"])').first().click()
  await expect(app.id('lesson-next')).toBeDisabled()
  await app.tap('lesson-target')
  await expect(app.id('lesson-say')).toHaveText(lesson.practice.item.explanationIt)
  await app.tap('lesson-next')
  await expect(app.id('lesson')).toHaveCount(0)
  await expect.poll(async () => (await app.stored())['demos:profile-0']).toContain(lesson.practice.item.type)
  await app.play(times(5))
  await expect(app.id('result-points')).toHaveText('+50')
  await app.tap('result-again')
  await expect(app.id('check').or(app.id('demo-skip'))).toBeVisible()
})

test('at the largest text a long lesson scrolls to where the hand points', async ({ app, page }) => {
  const { topicId, steps } = lessons.find(
    ({ topicId, level }) => topicId === 'g5-reported-speech' && level === 3,
  )
  await page.setViewportSize({ width: 360, height: 568 })
  await app.openWith({ settings: { font: 'dyslexic', textScale: 1.5 } }, `/lesson/${topicId}/3`)
  for (const testId of [...times(steps.length, 'lesson-next'), 'lesson-target']) {
    await expect(app.id('hand').locator('svg')).toBeInViewport({ ratio: 0.9 })
    await app.tap(testId)
  }
})

test('a lesson is seen again from the topic card, by keyboard, and leaves the saved session alone', async ({
  app,
  page,
}) => {
  await app.openWith({ profiles: [{ session: [itemById('g1-vowels-101')] }] }, '/topic/g3-spelling-h')
  await expect(app.id('schema')).toContainText(lesson.schema[0].testIt)
  for (const testId of [
    'lesson-open',
    ...times(lesson.steps.length, 'lesson-next'),
    'lesson-target',
    'lesson-next',
  ]) {
    await expect(app.id(testId)).toBeEnabled()
    await app.id(testId).focus()
    await page.keyboard.press('Enter')
  }
  await expect(app.id('rule')).toBeVisible()
  await app.open()
  await expect(app.id('home-next')).toContainText('Question 1 of 1')
})

test('taps on Lapis bring the hint, the clue with its words marked, the offer and the instruction, all free', async ({
  app,
}) => {
  await openItem(app)
  await app.tap('guide')
  await expect(app.id('hint')).toHaveText(strings.en[item.hintKey])
  await expect(marked(app)).toHaveCount(0)
  await app.tap('guide')
  await expect(app.id('clue')).toHaveText(item.clueIt)
  await expect(app.id('prompt')).toHaveAccessibleDescription(`Marked: ${item.clueMarks.join(', ')}`)
  await expect(marked(app)).toHaveText(item.clueMarks.flatMap((phrase) => phrase.split(' ')))
  await app.tap('guide')
  await expect(app.id('offer-lesson')).toBeVisible()
  await app.tap('guide')
  await expect(app.id('instruction')).toHaveText(strings.en[item.instructionKey])
  await app.answer(true)
  await app.expectPoints(10)
})

test('the schema and the lesson open from a question, and keep its answer', async ({ app }) => {
  await openItem(app)
  await app.give(item, solutionOf(item))
  await app.tap('schema-open')
  for (const { termIt } of lesson.schema) await expect(app.id('schema')).toContainText(termIt)
  await app.tap('schema-close', 'schema-open', 'lesson-again', 'lesson-next', 'lesson-skip', 'check')
  await expect(app.id('praise')).toBeVisible()
})

test('a miss on a two-answer item brings the clue, and the end brings the signs without moving a word', async ({
  app,
}) => {
  await openItem(app)
  const word = () => app.id('zone-content').getByText('aquilone').last().boundingBox()
  const { y } = await word()
  await app.answer(false)
  await expect(app.id('hint')).toBeVisible()
  await expect(app.id('clue')).toBeVisible()
  await expect(app.id('sign-verbo')).toHaveCount(0)
  await app.answer(true)
  await expect(app.id('praise')).toHaveText(/^Yes, (it was the other one|this is the one)\.$/)
  await expect(app.id('zone-content').getByTestId('sign-verbo')).toBeVisible()
  expect(Math.abs((await word()).y - y)).toBeLessThan(2)
})

test('every part of a sentence takes a label, and keeps its sign', async ({ app }) => {
  const labelled = itemById('g5-minimal-sentence-306')
  await app.openWith({ profiles: [{ session: [labelled] }] }, '/session')
  await app.answer(true)
  for (const [slot, sign] of labelled.answer.entries())
    await expect(app.id(`slot-${slot}`).getByTestId(`sign-${sign}`)).toBeVisible()
})
