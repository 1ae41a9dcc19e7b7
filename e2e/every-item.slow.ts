// Draws every item in every feedback state. `npm run test:items`; UI_LANGUAGE=de picks another interface language.
import { solutionOf } from '@lapis/rules'
import { expect, test } from './app'
import { items, pressesOf, topics, wrongPlacement } from './content'
import { hurry } from './hurry'
import { clippedTexts, frameBoxes } from './inspect'

const uiLanguage = process.env.UI_LANGUAGE ?? 'it'
const SCREENS = {
  '360×640': { width: 360, settings: {}, steady: true },
  '320×640, dyslexic font at 1.5×': {
    width: 320,
    settings: { font: 'dyslexic', textScale: 1.5 },
    steady: false,
  },
}

async function faultsInSession({ plans, steady }) {
  const { press, clippedTexts, frameBoxes } = window
  const faults = []
  let frame
  await press('zone-answers')
  await document.fonts.ready
  for (let left = Object.keys(plans).length; left > 0; left--) {
    const id = document.querySelector('[data-testid^="item-"]').dataset.testid.slice('item-'.length)
    const look = (state) => {
      frame ??= frameBoxes().join()
      faults.push(...clippedTexts().map((text) => `${id}, ${state}: "${text}" is clipped`))
      if (steady && frameBoxes().join() !== frame)
        faults.push(`${id}, ${state}: the frame moved to ${frameBoxes().slice(2, 5)}`)
    }
    const give = async (presses) => {
      const placed = plans[id].sort
        ? []
        : document.querySelectorAll('[data-testid^="option-"][aria-pressed="true"]')
      for (const testId of [...[...placed].map((tile) => tile.dataset.testid), ...presses, 'check'])
        await press(testId)
    }
    look('asking')
    await press('guide')
    look('hint on a tap')
    await give(plans[id].wrong)
    look('hint after a miss')
    await give(plans[id].right)
    look('explanation')
    await press('next')
  }
  return faults
}

for (const [screen, { width, settings, steady }] of Object.entries(SCREENS)) {
  for (const topic of topics) {
    test(`${topic.id} fits ${screen}`, async ({ app, page }) => {
      const session = items.filter(({ topicId }) => topicId === topic.id)
      const plans = Object.fromEntries(
        session.map((item) => [
          item.id,
          {
            sort: item.type === 'sort',
            wrong: pressesOf(item, wrongPlacement(item)),
            right: pressesOf(item, solutionOf(item)),
          },
        ]),
      )
      await page.setViewportSize({ width, height: 640 })
      await page.addInitScript(
        `${hurry}; window.clippedTexts = ${clippedTexts}; window.frameBoxes = ${frameBoxes}`,
      )
      await app.openWith(
        { profiles: [{ session }], settings: { ...settings, uiLanguage, animations: false, sounds: false } },
        '/session',
      )
      expect(await page.evaluate(faultsInSession, { plans, steady })).toEqual([])
    })
  }
}
