// Draws every item in every feedback state, and every step of every lesson, where they are most likely not to fit.
// `npm run test:items` does so at every size, font and text size. UI_LANGUAGE=de picks another interface language.
import { solutionOf } from '@lapis/rules'
import { expect, test } from './app'
import { items, lessons, pressesOf, wrongPlacement } from './content'
import { fastPlay } from './fastPlay'
import { clippedTexts, frameBoxes, scrollingZones } from './inspect'

const uiLanguage = process.env.UI_LANGUAGE ?? 'it'
const everything = !!process.env.SLOW
const SIZES = [
  [360, 568],
  [375, 647],
  [390, 763],
  [844, 390],
  [320, 568],
]
const SCREENS = SIZES.flatMap(([width, height]) =>
  ['standard', 'dyslexic'].flatMap((font) =>
    [1, 1.25, 1.5].map((textScale) => ({ width, height, font, textScale })),
  ),
)
const nameOf = ({ width, height, font, textScale }) => `${width}×${height} ${font} ${textScale}×`
const TIGHTEST = ['360×568 standard 1×', '320×568 dyslexic 1.5×']
const mustNotScroll = ({ width, font, textScale }) => width >= 360 && font === 'standard' && textScale === 1

/** Runs in the page: plays each item to a shown answer, or every other one to a right retry. */
async function faultsInSession({ plans, lessonsAt }) {
  const { press, clippedTexts, frameBoxes, scrollingZones } = window
  const find = (id) => document.querySelector(`[data-testid="${id}"]`)
  const faults = []
  const scrolling = []
  let frame
  const look = (place) => {
    const boxes = frameBoxes().join()
    if (boxes !== (frame ??= boxes)) faults.push(`${place}: the frame moved to ${boxes}`)
    faults.push(...clippedTexts({ beforeFrame: true }).map((text) => `${place}: "${text}" is clipped`))
    scrolling.push(...scrollingZones().map((zone) => `${place}: ${zone} scrolls`))
  }
  await press('zone-answers')
  await document.fonts.ready
  for (let left = Object.keys(plans).length; left > 0; left--) {
    const id = document.querySelector('[data-testid^="item-"]').dataset.testid.slice('item-'.length)
    const give = async (presses) => {
      const placed = plans[id].sort
        ? []
        : document.querySelectorAll('[data-testid^="option-"][aria-pressed="true"]')
      for (const testId of [...[...placed].map((tile) => tile.dataset.testid), ...presses, 'check'])
        await press(testId)
    }
    look(`${id}, asking`)
    for (const help of ['hint', 'clue']) {
      await press('guide')
      look(`${id}, ${help}`)
    }
    if (lessonsAt.includes(id)) {
      await press('guide')
      look(`${id}, offer`)
      await press('offer-lesson')
      for (let step = 1; find('lesson'); step++) {
        look(`${id}, lesson ${step}`)
        await press(find('lesson-target') ? 'lesson-target' : 'lesson-next')
      }
    }
    await give(plans[id].wrong)
    look(`${id}, miss`)
    await give(plans[id].last)
    look(`${id}, over`)
    if (left > 1) await press('next')
  }
  return { faults, scrolling }
}

async function sweep(app, session, { width, height, ...settings }) {
  const plans = Object.fromEntries(
    session.map((item, index) => [
      item.id,
      {
        sort: item.type === 'sort',
        wrong: pressesOf(item, wrongPlacement(item)),
        last: pressesOf(item, index % 2 ? solutionOf(item) : wrongPlacement(item, 1)),
      },
    ]),
  )
  const lessonsAt = lessons.flatMap(
    (lesson) =>
      session.find(({ topicId, level }) => topicId === lesson.topicId && level === lesson.level)?.id ?? [],
  )
  await app.page.setViewportSize({ width, height })
  await app.page.addInitScript(
    [
      fastPlay,
      ...[clippedTexts, frameBoxes, scrollingZones].map((run) => `window.${run.name} = ${run}`),
    ].join(';'),
  )
  await app.openWith(
    { profiles: [{ session }], settings: { ...settings, uiLanguage, animations: false, sounds: false } },
    '/session',
  )
  return app.page.evaluate(faultsInSession, { plans, lessonsAt })
}

const length = ({ promptIt, options }) => promptIt.length + options.join('').length
const longestOfEachType = [
  ...new Map([...items].sort((a, b) => length(a) - length(b)).map((item) => [item.type, item])).values(),
]
const byTopic = [...new Set(items.map(({ topicId }) => topicId))].map((id) => [
  id,
  items.filter(({ topicId }) => topicId === id),
])

for (const screen of SCREENS) {
  const groups =
    everything || TIGHTEST.includes(nameOf(screen))
      ? byTopic
      : [['the longest item of each type', longestOfEachType]]
  for (const [group, session] of groups) {
    test(`${group} fits ${nameOf(screen)}`, async ({ app }) => {
      const { faults, scrolling } = await sweep(app, session, screen)
      expect([...faults, ...(mustNotScroll(screen) ? scrolling : [])]).toEqual([])
      await expect.poll(() => app.page.evaluate(clippedTexts)).toEqual([])
    })
  }
}
