import { expect, test } from './app'
import { fastPlay } from './fastPlay'

const RUNS = 5
const STEPS_PER_RUN = 1000
/** Erasing is the one way to lose points, and it is behind the gate and a confirmation.  */
const SPARED = ['dialog-confirm']
/** Favoured, so that a run gets through sessions to their results. */
const ONWARD =
  /^(option|group|card)-|^(check|next|demo-skip|lesson-(next|target|skip)|schema-close|level-\d|home-continue)$/

function seeded(seed) {
  return () => (seed = (seed * 48271) % 2147483647) / 2147483647
}

/** Runs in the page: waits for a screen with something to press, and describes it. */
async function survey() {
  const controls = () => [
    ...(document.querySelector('[aria-modal]') ?? document).querySelectorAll(
      'button:not([disabled], [aria-hidden]), input',
    ),
  ]
  for (
    const deadline = Date.now() + 15000;
    !document.querySelector('[role=main] :is(button, [role=heading])') && Date.now() < deadline;
  ) {
    await new Promise((resolve) => setTimeout(resolve, 10))
  }
  window.controls = controls()
  return {
    ids: window.controls.map((control) => control.dataset.testid ?? ''),
    crashed: !!document.querySelector('[data-testid="crashed"]'),
    place: location.pathname.split('/')[1],
  }
}

async function lookAround(app) {
  await app.page.waitForLoadState()
  return { ...(await app.page.evaluate(survey)), stored: await app.stored() }
}

/** Back, unless that would leave the app. */
async function back(page) {
  if (await page.evaluate(() => window.navigation.canGoBack)) await page.goBack()
}

function middleOfControl(index) {
  window.controls[index].scrollIntoView({ block: 'nearest' })
  const { x, y, width, height } = window.controls[index].getBoundingClientRect()
  return { x: x + width / 2, y: y + height / 2 }
}

test.use({ hasTouch: true })

/** Taps twice inside the guard's time, which is made endless so that a slow machine changes nothing. */
async function doubleTap(app, point, where) {
  const { page } = app
  const saved = async () => {
    let [before, now] = [null, await app.stored()]
    while (JSON.stringify(before) !== JSON.stringify(now)) {
      await page.waitForTimeout(80)
      ;[before, now] = [now, await app.stored()]
    }
    return now
  }
  await page.waitForFunction(() => !document.querySelector('[aria-disabled]:not([disabled])'))
  await page.evaluate(() => {
    window.holdGuard()
    window.clicked = false
    addEventListener('click', () => (window.clicked = true), { capture: true, once: true })
  })
  await page.touchscreen.tap(point.x, point.y)
  const afterFirst = await saved()
  // The browser itself swallows a tap that stops a swipe's fling, and the next would then be the first.
  if (await page.evaluate(() => window.clicked)) await page.touchscreen.tap(point.x, point.y)
  expect(await saved(), `a second tap, ${where}`).toEqual(afterFirst)
  await page.evaluate(() => window.releaseGuard())
}

for (let run = 1; run <= RUNS; run++) {
  test(`${STEPS_PER_RUN} random taps, double taps, resting thumbs, swipes, Backs and reloads do no harm (seed ${run})`, async ({
    app,
    page,
  }) => {
    test.setTimeout(900_000)
    const random = seeded(run * 7919)
    const pick = (values) => values[Math.floor(random() * values.length)]
    // The system's print dialog would hold the page until a person closed it.
    await page.addInitScript(`${fastPlay}; window.print = () => {}; Math.random = (${seeded})(${run})`)
    await app.openWith({
      profiles: [
        {
          grade: run,
          demos: true,
          played: [
            ['g1-articles', 1],
            ['g2-gender', 1],
          ],
        },
      ],
      settings: { autoRead: run === 1, animations: run === 1 },
    })
    const places = new Set()
    let points = 0
    for (let step = 0; step < STEPS_PER_RUN; step++) {
      // After a reload, going back loads the page again, which can cut a survey short.
      const screen = await lookAround(app).catch(() => lookAround(app))
      const where = `step ${step} at ${page.url()}`
      expect(screen.crashed, where).toBe(false)
      expect(screen.ids.length, where).toBeGreaterThan(0)
      const { profiles = '{"data":[]}' } = screen.stored
      const total = JSON.parse(profiles).data.reduce((sum, profile) => sum + profile.points, 0)
      expect(total, where).toBeGreaterThanOrEqual(points)
      points = total
      places.add(screen.place)
      const allowed = screen.ids
        .map((_, index) => index)
        .filter((index) => !SPARED.includes(screen.ids[index]))
      const onward = allowed.filter((index) => ONWARD.test(screen.ids[index]))
      const chance = random()
      if (chance < 0.008) await page.reload()
      else if (chance < 0.03) await back(page)
      else if (chance < 0.04) await app.open(pick(['/', '/games', '/worksheets']))
      else if (screen.ids.includes('gate-hold') && chance < 0.12) await app.passGate()
      else {
        const from = await page.evaluate(
          middleOfControl,
          pick(onward.length > 0 && random() < 0.8 ? onward : allowed),
        )
        if (chance < 0.14) await app.swipe(from, { x: from.x + random() * 40 - 20, y: random() * 640 })
        else if (chance < 0.22) await app.swipe(from, { x: random() * 360, y: random() * 640 })
        else if (chance < 0.32) await doubleTap(app, from, where)
        else if (chance < 0.4) await app.tapWithThumbResting(from)
        else await page.mouse.click(from.x, from.y)
      }
    }
    expect(points).toBeGreaterThan(100)
    expect(places.size).toBeGreaterThanOrEqual(7)
  })
}
