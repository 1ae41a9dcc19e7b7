// The browser and the phone share their screens but not their layout engine. Here the two are compared, box by box.
import { ITEM_TYPES } from '@lapis/curriculum'
import { solutionOf } from '@lapis/rules'
import { execFileSync } from 'node:child_process'
import { readFileSync, writeFileSync } from 'node:fs'
import { expect, test } from './app'
import { items, pressesOf } from './content'
import { storedAfter } from './seed'

/** The engines round differently, and the differences add up along a page. */
const TOLERANCE = 3

/** Yoga grows a chip from its minimum width and CSS from its text's, so a row's spare room is shared out differently. */
const toleranceOf = (testID, side) => (testID.startsWith('filter-') && side % 2 === 0 ? 24 : TOLERANCE)

const SETUPS = [
  { size: '360x568', font: 'standard', scale: 1 },
  { size: '390x763', font: 'dyslexic', scale: 1.5 },
  { size: '844x390', font: 'standard', scale: 1 },
]

const SCREENS = [
  ...['/', '/grade/2', '/topic/g2-gender', '/games', '/rewards', '/worksheets', '/settings'].map((path) => ({
    path,
    taps: [],
  })),
  ...ITEM_TYPES.map((type) => {
    const item = items.find((each) => each.type === type && each.topicId.startsWith('g2'))
    return { path: '/session', session: [item], taps: [...pressesOf(item, solutionOf(item)), 'check'] }
  }),
]

/** Runs in the page. Like the phone's boxes, these are from before any scrolling. */
function boxesInPage() {
  return [...document.querySelectorAll('[data-testid]')].map((element) => {
    const { x, top, width, height } = element.getBoundingClientRect()
    let y = top
    for (let above = element.parentElement; above; above = above.parentElement) y += above.scrollTop
    return [element.dataset.testid, [x, y, width, height]]
  })
}

function differences(phone, browser) {
  const left = [...browser]
  return phone.flatMap(([testID, box]) => {
    const at = left.findIndex(([other]) => other === testID)
    if (at < 0) return `${testID} is only on the phone`
    const [[, other]] = left.splice(at, 1)
    const apart = box.some((value, side) => Math.abs(value - other[side]) > toleranceOf(testID, side))
    return apart ? `${testID} is ${box.map(Math.round)} on the phone and ${other.map(Math.round)} here` : []
  })
}

for (const setup of SETUPS) {
  test(`Yoga and Chromium agree on ${setup.size}, ${setup.font} font at ${setup.scale}×`, async ({
    app,
    page,
  }, info) => {
    const settings = { font: setup.font, textScale: setup.scale, animations: false }
    const cases = await Promise.all(
      SCREENS.map(async ({ session, ...screen }) => {
        const stored = await storedAfter({
          profiles: [{ grade: 2, played: [['g2-gender', 1]], session }],
          settings,
        })
        return { ...setup, ...screen, stored }
      }),
    )
    const files = { CASES: info.outputPath('cases.json'), BOXES: info.outputPath('boxes.json') }
    writeFileSync(files.CASES, JSON.stringify(cases))
    const jest = [
      require.resolve('jest/bin/jest'),
      '-i',
      '--selectProjects',
      'ios',
      '--testMatch',
      '**/boxes.dump.ts',
    ]
    execFileSync(process.execPath, jest, { env: { ...process.env, ...files }, stdio: 'pipe' })
    const onPhone = JSON.parse(readFileSync(files.BOXES, 'utf8'))

    const [width, height] = setup.size.split('x').map(Number)
    await page.setViewportSize({ width, height })
    for (const [at, { stored, path, taps }] of cases.entries()) {
      await app.openStored(stored, path)
      await app.tap(...taps)
      expect(onPhone[at].length).toBeGreaterThan(1)
      await expect
        .configure({ soft: true })
        .poll(async () => differences(onPhone[at], await page.evaluate(boxesInPage)), {
          message: `${path} ${taps}`,
          timeout: 5000,
        })
        .toEqual([])
    }
  })
}
