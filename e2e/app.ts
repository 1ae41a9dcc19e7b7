import type { Item } from '@lapis/curriculum'
import { solutionOf, type Outcome, type Placement } from '@lapis/rules'
import { test as base, expect, type Locator, type Page } from '@playwright/test'
import { itemById, pressesOf, wrongPlacement } from './content'
import { storedAfter, type Play } from './seed'

/** Uses the app as a child or a grown-up does, through its test IDs. */
export class App {
  constructor(
    readonly page: Page,
    readonly origin = '',
  ) {}

  id(testId: string): Locator {
    return this.page.getByTestId(testId)
  }

  async tap(...testIds: string[]): Promise<void> {
    for (const testId of testIds) await this.id(testId).click()
  }

  async open(path = '/'): Promise<void> {
    await this.page.goto(this.origin + path)
  }

  /** Opens the app on a device that has stored this play (see `storedAfter`), and nothing else. */
  async openWith(play: Play, path = '/'): Promise<void> {
    await this.openStored(await storedAfter(play), path)
  }

  /** The data goes to localStorage, from where the app moves it to its database. */
  async openStored(stored: Record<string, string>, path = '/'): Promise<void> {
    await this.page.addInitScript(
      ([entries, once]) => {
        if (window !== top || sessionStorage[once]) return
        sessionStorage[once] = true
        indexedDB.deleteDatabase('lapis')
        localStorage.clear()
        Object.assign(localStorage, entries)
      },
      [stored, crypto.randomUUID()] as const,
    )
    await this.open(path)
  }

  /** What the app's database holds now. */
  stored(): Promise<Record<string, string>> {
    return this.page.evaluate(async () => {
      const answer = <T>(request: IDBRequest<T>): Promise<T> =>
        new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)))
      const database = await answer(indexedDB.open('lapis'))
      const store = database.transaction('saved').objectStore('saved')
      const [keys, values] = await Promise.all([answer(store.getAllKeys()), answer(store.getAll())])
      database.close()
      return Object.fromEntries(keys.map((key, index) => [key, values[index]]))
    })
  }

  async createProfile(name = 'Gio', grade = 2): Promise<void> {
    await this.id('profile-name').fill(name)
    await this.tap(`profile-grade-${grade}`, 'profile-create')
  }

  async passGate(): Promise<void> {
    await this.id('gate-hold').hover()
    await this.page.mouse.down()
    await this.id('gate-sum').waitFor()
    await this.page.mouse.up()
    const [a = 0, b = 0] = (await this.id('gate-sum').innerText()).split('+').map(Number)
    await this.id('gate-answer').fill(String(a + b))
    await this.tap('gate-submit')
  }

  async openSettings(): Promise<void> {
    await this.open('/settings')
    await this.passGate()
  }

  async startLevel(topicId: string, level = 1): Promise<void> {
    await this.open(`/topic/${topicId}`)
    await this.tap(`level-${level}`)
  }

  /** The item on screen, after skipping its lesson and its demonstration. */
  async item(): Promise<Item> {
    const shown = this.page.locator('[data-testid^="item-"]')
    for (const skip of ['lesson-skip', 'demo-skip']) {
      await shown.or(this.id(skip)).or(this.id('demo-skip')).waitFor()
      if (await this.id(skip).isVisible()) await this.tap(skip)
    }
    return itemById((await shown.getAttribute('data-testid'))!.slice('item-'.length))
  }

  /** The test IDs to press, in order, to turn what is on screen into this answer. */
  async pressesFor(item: Item, placed: Placement): Promise<string[]> {
    const chosen = await this.page
      .locator('[data-testid^="option-"][aria-pressed="true"]')
      .evaluateAll((tiles) => tiles.map((tile) => tile.dataset.testid!))
    const presses = pressesOf(item, placed)
    return item.type === 'sort' ? presses : [...chosen, ...presses]
  }

  async give(item: Item, placed: Placement): Promise<void> {
    await this.tap(...(await this.pressesFor(item, placed)))
  }

  /** Drags with the mouse, from the middle of one part to the middle of another. */
  async drag(from: string, to: string, steps = 8): Promise<void> {
    const [start, end] = [await this.middleOf(from), await this.middleOf(to)]
    await this.page.mouse.move(start.x, start.y)
    await this.page.mouse.down()
    await this.page.mouse.move(end.x, end.y, { steps })
    await this.page.mouse.up()
  }

  /** Real touches, each a list of all the fingers that are down. */
  async touchScreen(): Promise<(type: string, ...fingers: object[]) => Promise<unknown>> {
    const devtools = await this.page.context().newCDPSession(this.page)
    return (type, ...touchPoints) => devtools.send('Input.dispatchTouchEvent', { type, touchPoints } as never)
  }

  async swipe(start: { x: number; y: number }, end: { x: number; y: number }): Promise<void> {
    const touch = await this.touchScreen()
    await touch('touchStart', start)
    for (const share of [0.1, 0.3, 0.6, 0.9, 1])
      await touch('touchMove', {
        x: start.x + (end.x - start.x) * share,
        y: start.y + (end.y - start.y) * share,
      })
    await touch('touchEnd')
  }

  async tapWithThumbResting(point: { x: number; y: number }): Promise<void> {
    const touch = await this.touchScreen()
    const [thumb, finger] = [
      { x: 1, y: 300, id: 1 },
      { ...point, id: 2 },
    ]
    await touch('touchStart', thumb)
    await touch('touchStart', thumb, finger)
    await touch('touchEnd', finger)
    await touch('touchEnd')
  }

  async middleOf(testId: string): Promise<{ x: number; y: number }> {
    const { x, y, width, height } = (await this.id(testId).boundingBox())!
    return { x: x + width / 2, y: y + height / 2 }
  }

  async answer(right: boolean): Promise<Item> {
    const item = await this.item()
    const tries = await this.id('hint').count()
    await this.give(item, right ? solutionOf(item) : wrongPlacement(item, tries))
    await this.tap('check')
    return item
  }

  /** Plays an item for each outcome: 'first', 'second' or 'shown'. Gives the items. */
  async play(outcomes: Outcome[]): Promise<Item[]> {
    const played = []
    for (const outcome of outcomes) {
      if (outcome !== 'first') await this.answer(false)
      played.push(await this.answer(outcome !== 'shown'))
      await this.tap('next')
    }
    return played
  }

  /** How many parts of Lapis, or of anything else, are in motion. */
  moving(): Promise<number> {
    return this.page.evaluate(() => document.getAnimations().length)
  }

  async expectPoints(points: number): Promise<void> {
    await this.open('/')
    await expect(this.id('home-points')).toHaveText(String(points))
  }

  expectStars(testId: string, stars: number): Promise<void> {
    return expect(this.id(testId)).toHaveAccessibleName(new RegExp(`^${stars} `))
  }
}

export const times = (count: number, outcome: Outcome = 'first'): Outcome[] => Array(count).fill(outcome)

/** Every test fails on an uncaught error or on a request to another origin. */
export const test = base.extend<{ app: App }>({
  app: async ({ page, context }, provide) => {
    const faults: unknown[] = []
    context.on('weberror', (error) => faults.push(error.error().stack))
    context.on('request', (request) => {
      if (!/^(data:|blob:|http:\/\/127\.0\.0\.1:)/.test(request.url())) faults.push(request.url())
    })
    await provide(new App(page))
    expect(faults).toEqual([])
  },
})

export { expect }
