import { LEVELS } from '@lapis/curriculum'
import { tones } from '@lapis/theme'
import released from '../packages/rules/fixtures/released-ids.json'
import { expect, test, times, type App } from './app'
import { strings, topics } from './content'
import { clippedTexts } from './inspect'

/** The day of the play that `openWith` stores, and the one after. */
const SEEDED_DAY = new Date('2020-01-01T12:00:00Z')
const NEXT_DAY = new Date('2020-01-02T12:00:00Z')
const gradeOne = topics.filter(({ grade }) => grade === 1)

/** There is one green button, and all of it is in view. */
async function expectGreen(app: App, testId: string): Promise<void> {
  await expect(app.id(testId)).toBeInViewport({ ratio: 1 })
  const green = await app.page.locator('.face:visible').evaluateAll((faces, colour) => {
    const probe = new Option()
    probe.style.color = colour
    return faces
      .filter((face) => face.style.backgroundColor === probe.style.color)
      .map((face) => face.parentElement.dataset.testid)
  }, tones.go.face)
  expect(green).toEqual([testId])
}

async function struggle(app: App, { lesson }: { lesson: boolean }): ReturnType<App['play']> {
  await expect(lesson ? app.id('lesson') : app.page.locator(`[data-testid^="item-"]`)).toBeVisible()
  return app.play(times(5, 'second'))
}

test.beforeEach(({ page }) => page.clock.setFixedTime(SEEDED_DAY))

test('a weak level brings its lesson again, then a rest, a warm-up, and advice for a grown-up', async ({
  app,
}) => {
  await app.openWith({ profiles: [{ grade: 3 }] }, '/topic/g3-spelling-h')
  await app.tap('level-1')
  await struggle(app, { lesson: true })
  await expectGreen(app, 'result-again')
  await app.tap('result-again')
  await struggle(app, { lesson: false })
  await expect(app.page.getByText(strings.en['lapis.step.lesson']).first()).toBeVisible()
  await app.tap('result-again')
  const missed = await struggle(app, { lesson: true })
  await expectGreen(app, 'result-step')
  const step = await app.id('result-next-step').innerText()
  await app.tap('result-map')
  await expectGreen(app, 'map-continue')
  await expect(app.id('map-continue')).toHaveAccessibleDescription(step)
  await app.tap('stone-g3-spelling-h')
  await expectGreen(app, 'topic-continue')
  await app.open('/')
  await expect(app.id('home-next')).toHaveText(step)
  await expect(app.id('home-warmup')).toBeHidden()

  await app.page.clock.setFixedTime(NEXT_DAY)
  await app.open('/')
  await expectGreen(app, 'home-warmup')
  await app.tap('home-warmup', 'pause')
  await expectGreen(app, 'home-continue')
  await app.tap('home-continue')
  const asked = await app.play(times(5))
  expect(asked.map(({ id }) => id)).toContain(missed.at(-1).id)
  await expect(app.id('result-points')).toHaveText('+50')
  await expect(app.id('result-stars')).toBeHidden()
  await app.expectPoints(125)
  await expect(app.id('home-warmup')).toBeHidden()

  await app.openSettings()
  await app.tap('open-progress')
  await expect(app.id('work-0')).toContainText(/Level 1Chose «.+» for «.+»/)
  await expect(app.id('progress-grade-3')).toHaveText('0% complete')
  await expect(app.id('progress-g3-spelling-h-1')).toContainText('Not learned yet')
  await app.tap('work-sheet-0')
  await expect(app.page).toHaveURL('/worksheet/g3-spelling-h-1')
})

test('green leads to the Review and past it, and its breakdown can be seen again', async ({ app }) => {
  const played = gradeOne.flatMap(({ id }) => LEVELS.map((level) => [id, level]))
  await app.openWith({ profiles: [{ played }] }, '/grade/1')
  await expect(app.id('stone-review')).toBeInViewport()
  await app.tap('map-continue')
  await app.play(['shown', ...times(14)])
  const rows = app.page.locator('[data-testid^="breakdown-"]')
  await expect(rows).toHaveCount(gradeOne.length)
  const breakdown = await rows.allInnerTexts()
  await expect(app.id('result-next-step')).toContainText(strings.en[topics[gradeOne.length].titleKey])
  await app.open('/grade/1')
  await app.tap('last-review')
  await expect(rows).toHaveText(breakdown, { useInnerText: true })
})

test('a Review that format 1 had opened stays open beside the new topics', async ({ app }) => {
  const at = SEEDED_DAY.toISOString()
  const profile = { id: 'gio', name: 'Gio', avatarColor: 0, startGrade: 3, points: 90, playerLevel: 1 }
  const progress = Object.keys(released)
    .filter((id) => id.startsWith('g3') && !/gn-gli|spelling-sc/.test(id))
    .map((topicId) => ({
      profileId: 'gio',
      topicId,
      level: 1,
      bestStars: 2,
      attempts: 1,
      lastAccuracy: 0.6,
      updatedAt: at,
    }))
  const stored = (data: unknown): string => JSON.stringify({ version: 1, data })
  await app.openStored(
    { profiles: stored([{ ...profile, createdAt: at }]), 'progress:gio': stored(progress) },
    '/grade/3',
  )
  await expect(app.id('stone-g3-spelling-sc')).toHaveAccessibleDescription(/learned: 0 of 3/)
  await expect(app.id('stone-g3-spelling-h')).toHaveAccessibleDescription(/learned: 1 of 3/)
  await app.tap('stone-review')
  await expect(app.id('pause')).toBeVisible()
})

for (const viewport of [
  { width: 320, height: 568 },
  { width: 844, height: 390 },
]) {
  test(`green is in view at the largest text on ${viewport.width}×${viewport.height}`, async ({ app }) => {
    const look = async (green: string): Promise<void> => {
      await expectGreen(app, green)
      expect(await app.page.evaluate(clippedTexts)).toEqual([])
    }
    await app.page.setViewportSize(viewport)
    await app.page.clock.setFixedTime(new Date('2020-02-01T12:00:00Z'))
    const settings = { font: 'dyslexic', textScale: 1.5, uiLanguage: 'it' }
    await app.openWith({ profiles: [{ played: [['g1-vowels', 1]] }], settings })
    await look('home-warmup')
    await app.tap('home-warmup')
    await app.play(times(5))
    await look('result-step')
    await app.tap('result-map')
    await look('map-continue')
    await app.tap('map-continue')
    await look('level-2')
  })
}
