import { expect, times } from './app'
import { clippedTexts } from './inspect'
import { strings, topics } from './content'

const levelOnes = (grade) => topics.filter((topic) => topic.grade === grade).map(({ id }) => [id, 1])

/** The owner's acceptance checks. Each starts on a device with nothing stored; the offline test runs them all again. */
export const CHECKS = {
  'a fresh install shows First launch, and a new profile opens Home with 0 points': async (app) => {
    await app.open()
    await expect(app.id('profile-name')).toHaveValue('')
    await expect(app.id('tab-games')).toHaveCount(0)
    await app.createProfile('Gio', 2)
    await expect(app.id('home-greeting')).toHaveText('Hello, Gio!')
    await expect(app.id('home-points')).toHaveText('0')
  },

  'five first tries on Vowels level 1 give 3 stars and 50 points, once': async (app) => {
    await app.open()
    await app.createProfile('Gio', 1)
    await app.tap('grade-1', 'stone-g1-vowels', 'level-1')
    await app.play(times(5))
    await app.expectStars('result-stars', 3)
    await expect(app.id('result-points')).toHaveText('+50')
    await app.page.reload()
    await expect(app.id('result-points')).toHaveText('+50')
    await app.expectPoints(50)
  },

  'two wrong tries show the answer with its explanation, and points never drop': async (app) => {
    await app.openWith({}, '/topic/g1-articles')
    await app.tap('level-1')
    await app.play(['first'])
    await app.answer(false)
    await expect(app.id('hint')).toBeVisible()
    const item = await app.answer(false)
    await expect(app.id('explanation')).toHaveText(item.explanationIt)
    await expect(app.id('hint')).toHaveCount(0)
    await expect(app.id(`option-${item.options.indexOf([item.answer].flat()[0])}`)).toHaveAttribute(
      'aria-pressed',
      'true',
    )
    await app.expectPoints(10)
  },

  'best stars rise from 1 to 3 and stay there': async (app) => {
    const oneStar = ['first', ...times(4, 'second')]
    await app.openWith({})
    for (const [outcomes, earned, best] of [
      [oneStar, 1, 1],
      [times(5), 3, 3],
      [oneStar, 1, 3],
    ]) {
      await app.startLevel('g1-vowels')
      await app.play(outcomes)
      await app.expectStars('result-stars', earned)
      await app.open('/topic/g1-vowels')
      await app.expectStars('level-stars-1', best)
    }
  },

  'Continue resumes a paused session at the same item after the app is reopened': async (app) => {
    await app.openWith({}, '/topic/g1-nouns')
    await app.tap('level-1')
    await app.play(times(2))
    const third = await app.item()
    await app.tap('pause')
    await expect(app.id('mood-resting')).toBeVisible()
    await app.expectPoints(20)
    await app.tap('home-continue')
    await expect(app.id(`item-${third.id}`)).toBeVisible()
    await expect(app.id('dots')).toHaveAccessibleName('Question 3 of 5')
  },

  'a Review asks for all topics first, and then opens 15 items': async (app) => {
    const [[unplayed], ...played] = levelOnes(3)
    await app.openWith({ profiles: [{ grade: 3, played }] }, '/grade/3')
    await expect(app.id('stone-review')).toContainText('Play all topics first')
    await app.tap(`stone-${unplayed}`, 'level-1')
    await app.play(times(5))
    await app.tap('result-map')
    await expect(app.id('stone-review')).not.toContainText('Play all topics first')
    await app.tap('stone-review')
    await expect(app.id('dots')).toHaveAccessibleName('Question 1 of 15')
  },

  'the final assessment shows a breakdown and names the weakest topic': async (app) => {
    await app.openWith({}, '/grade/5')
    await app.tap('stone-final')
    const played = await app.play([...times(9), 'second', ...times(15)])
    const weakest = topics.find(({ id }) => id === played[9].topicId)
    await expect(app.page.locator('[data-testid^="breakdown-"]')).toHaveCount(25)
    await expect(app.id(`breakdown-${weakest.id}`)).toContainText('0 of 1')
    await expect(app.id('result-points')).toHaveText('+245')
    await expect(app.id('weakest-topic')).toHaveText(`Practise next: ${strings.en[weakest.titleKey]}`)
    await app.tap('weakest-topic')
    await expect(app.id('rule')).toHaveText(weakest.explanationIt)
  },

  'Spanish changes menus and instructions, and exercises stay Italian': async (app) => {
    await app.openWith({})
    await app.openSettings()
    await app.tap('language-es', 'back')
    await expect(app.id('home-continue')).toHaveText(strings.es['home.continue'])
    await app.startLevel('g2-adjectives', 2)
    const item = await app.item()
    await expect(app.id('instruction')).toHaveText(strings.es[item.instructionKey])
    await expect(app.id('option-0')).toHaveText(item.options[0])
    await expect(app.id('zone-content')).toContainText(item.promptIt.match(/\p{L}+/u)[0])
  },

  'the dyslexic font at the largest size clips no answer': async (app) => {
    await app.openWith({}, '/topic/g2-gender')
    await app.tap('level-1')
    await app.item()
    const words = app.id('option-0').locator('[lang="it"]')
    const usual = await words.evaluate((text) => parseFloat(getComputedStyle(text).fontSize))
    await app.openSettings()
    await app.tap('font-dyslexic', 'text-scale-1.5', 'back', 'home-continue')
    await expect(words).toHaveCSS('font-family', /OpenDyslexic/)
    await expect(words).toHaveCSS('font-size', `${usual * 1.5}px`)
    expect(
      await app.page.evaluate(async () => (await document.fonts.load('20px OpenDyslexic-Regular')).length),
    ).toBe(1)
    expect(await app.page.evaluate(clippedTexts)).toEqual([])
  },

  'a grade 4 worksheet opens its preview and can be saved': async (app) => {
    await app.openWith({}, '/worksheets')
    await app.tap('filter-grade-4', 'worksheet-g4-adverbs-2')
    await expect(app.id('worksheet-preview').locator('canvas, img').first()).toBeVisible()
    const download = app.page.waitForEvent('download')
    await app.tap('worksheet-share')
    expect((await download).suggestedFilename()).toMatch(/g4-adverbs-2\.pdf$/)
  },

  'deleting the active profile switches to the other, with its data intact': async (app) => {
    await app.openWith({ profiles: [{ name: 'Ada', played: [['g1-vowels', 1]] }, { name: 'Leo' }] })
    await app.openSettings()
    await app.tap('profile-delete-1')
    await expect(app.id('dialog')).toContainText('Delete Leo?')
    await app.tap('dialog-confirm', 'back')
    await expect(app.id('home-greeting')).toHaveText('Hello, Ada!')
    await app.expectPoints(50)
    expect(JSON.stringify(await app.stored())).not.toContain('profile-1')
    await app.open('/topic/g1-vowels')
    await app.expectStars('level-stars-1', 3)
  },
}
