import { solutionOf, tapsFor } from '@lapis/rules'
import { test as base, expect } from '@playwright/test'
import { itemById, wrongPlacement } from './content'
import { storedAfter } from './seed'

/** Uses the app as a child or a grown-up does, through its test IDs. */
export class App {
  constructor(page, origin = '') {
    this.page = page
    this.origin = origin
  }

  id(testId) {
    return this.page.getByTestId(testId)
  }

  async tap(...testIds) {
    for (const testId of testIds) await this.id(testId).click()
  }

  open(path = '/') {
    return this.page.goto(this.origin + path)
  }

  /** Opens the app on a device that has stored this play (see `storedAfter`), and nothing else. */
  async openWith(play, path = '/') {
    await this.openStored(await storedAfter(play), path)
  }

  async openStored(stored, path = '/') {
    await this.page.addInitScript(
      ([entries, once]) => {
        if (window !== top || sessionStorage[once]) return
        sessionStorage[once] = true
        localStorage.clear()
        Object.assign(localStorage, entries)
      },
      [stored, crypto.randomUUID()],
    )
    await this.open(path)
  }

  async createProfile(name = 'Gio', grade = 2) {
    await this.id('profile-name').fill(name)
    await this.tap(`profile-grade-${grade}`, 'profile-create')
  }

  async passGate() {
    await this.id('gate-hold').hover()
    await this.page.mouse.down()
    await this.id('gate-sum').waitFor()
    await this.page.mouse.up()
    const [a, b] = (await this.id('gate-sum').textContent()).split('+').map(Number)
    await this.id('gate-answer').fill(String(a + b))
    await this.tap('gate-submit')
  }

  async openSettings() {
    await this.open('/settings')
    await this.passGate()
  }

  async startLevel(topicId, level = 1) {
    await this.open(`/topic/${topicId}`)
    await this.tap(`level-${level}`)
  }

  /** The item on screen, after skipping its demonstration. */
  async item() {
    const shown = this.page.locator('[data-testid^="item-"]')
    await shown.or(this.id('demo-skip')).waitFor()
    if (await this.id('demo-skip').isVisible()) await this.tap('demo-skip')
    return itemById((await shown.getAttribute('data-testid')).slice('item-'.length))
  }

  /** The test IDs to press, in order, to turn what is on screen into this answer. */
  async pressesFor(item, placed) {
    const chosen = await this.page
      .locator('[data-testid^="option-"][aria-pressed="true"]')
      .evaluateAll((tiles) => tiles.map((tile) => tile.dataset.testid))
    const presses = tapsFor(item, placed).map((move) =>
      move.type === 'tap' ? `option-${move.option}` : `group-${move.group}`,
    )
    return item.type === 'sort' ? presses : [...chosen, ...presses]
  }

  async give(item, placed) {
    await this.tap(...(await this.pressesFor(item, placed)))
  }

  async answer(right) {
    const item = await this.item()
    await this.give(item, right ? solutionOf(item) : wrongPlacement(item))
    await this.tap('check')
    return item
  }

  /** Plays an item for each outcome: 'first', 'second' or 'shown'. Gives the items. */
  async play(outcomes) {
    const played = []
    for (const outcome of outcomes) {
      if (outcome !== 'first') await this.answer(false)
      played.push(await this.answer(outcome !== 'shown'))
      await this.tap('next')
    }
    return played
  }

  async expectPoints(points) {
    await this.open('/')
    await expect(this.id('home-points')).toHaveText(String(points))
  }

  expectStars(testId, stars) {
    return expect(this.id(testId)).toHaveAccessibleName(new RegExp(`^${stars} `))
  }
}

export const times = (count, outcome = 'first') => Array(count).fill(outcome)

/** Every test fails on an uncaught error or on a request to another origin. */
export const test = base.extend({
  app: async ({ page, context }, provide) => {
    const faults = []
    context.on('weberror', (error) => faults.push(error.error().stack))
    context.on('request', (request) => {
      if (!/^(data:|blob:|http:\/\/127\.0\.0\.1:)/.test(request.url())) faults.push(request.url())
    })
    await provide(new App(page))
    expect(faults).toEqual([])
  },
})

export { expect }
