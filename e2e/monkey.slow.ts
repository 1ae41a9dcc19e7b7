import { expect, test } from './app'
import { hurry } from './hurry'

const RUNS = 5
const STEPS_PER_RUN = 1000
/** Erasing is the one way to lose points, and it is behind the gate and a confirmation.  */
const SPARED = ['dialog-confirm']
/** Favoured, so that a run gets through sessions to their results. */
const ONWARD = /^(option|group|card)-|^(check|next|demo-skip|level-\d|home-continue)$/

function seeded(seed) {
  return () => (seed = (seed * 48271) % 2147483647) / 2147483647
}

/** Runs in the page: waits for a screen with something to press, and describes it. */
async function survey() {
  const controls = () => [
    ...(document.querySelector('[aria-modal]') ?? document).querySelectorAll('button:not([disabled]), input'),
  ]
  for (
    const deadline = Date.now() + 15000;
    !document.querySelector('[role=main] :is(button, [role=heading])') && Date.now() < deadline;
  ) {
    await new Promise((resolve) => setTimeout(resolve, 10))
  }
  window.controls = controls()
  const profiles = JSON.parse(localStorage.profiles).data
  return {
    ids: window.controls.map((control) => control.dataset.testid ?? ''),
    crashed: !!document.querySelector('[data-testid="crashed"]'),
    points: profiles.reduce((sum, { points }) => sum + points, 0),
    place: location.pathname.split('/')[1],
  }
}

function middleOfControl(index) {
  window.controls[index].scrollIntoView({ block: 'nearest' })
  const { x, y, width, height } = window.controls[index].getBoundingClientRect()
  return { x: x + width / 2, y: y + height / 2 }
}

for (let run = 1; run <= RUNS; run++) {
  test(`${STEPS_PER_RUN} random taps, drags, Backs and reloads do no harm (seed ${run})`, async ({
    app,
    page,
  }) => {
    test.setTimeout(900_000)
    const random = seeded(run * 7919)
    const pick = (values) => values[Math.floor(random() * values.length)]
    // The system's print dialog would hold the page until a person closed it.
    await page.addInitScript(`${hurry}; window.print = () => {}; Math.random = (${seeded})(${run})`)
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
      if (!page.url().startsWith('http')) await app.open()
      const screen = await page.evaluate(survey)
      const where = `step ${step} at ${page.url()}`
      expect(screen.crashed, where).toBe(false)
      expect(screen.ids.length, where).toBeGreaterThan(0)
      expect(screen.points, where).toBeGreaterThanOrEqual(points)
      points = screen.points
      places.add(screen.place)
      const allowed = screen.ids
        .map((_, index) => index)
        .filter((index) => !SPARED.includes(screen.ids[index]))
      const onward = allowed.filter((index) => ONWARD.test(screen.ids[index]))
      const chance = random()
      if (chance < 0.008) await page.reload()
      else if (chance < 0.03) await page.goBack()
      else if (chance < 0.04) await app.open(pick(['/', '/games', '/worksheets']))
      else if (screen.ids.includes('gate-hold') && chance < 0.12) await app.passGate()
      else {
        const from = await page.evaluate(
          middleOfControl,
          pick(onward.length > 0 && random() < 0.8 ? onward : allowed),
        )
        await page.mouse.move(from.x, from.y)
        await page.mouse.down()
        if (chance < 0.2) await page.mouse.move(random() * 360, random() * 640, { steps: 2 })
        await page.mouse.up()
      }
    }
    expect(points).toBeGreaterThan(100)
    expect(places.size).toBeGreaterThanOrEqual(7)
  })
}
