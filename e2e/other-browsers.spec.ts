import { solutionOf } from '@lapis/rules'
import { motion } from '@lapis/theme'
import { expect, test } from '@playwright/test'
import { setTimeout as sleep } from 'node:timers/promises'
import { itemById, pressesOf, topics } from './content'
import { firefox, webKit } from './drivers'
import { DIST, hostFolder } from './host'

const PATIENCE = { timeout: 90_000 }
const id = (testId) => `[data-testid="${testId}"]`
const find = (selector) => `document.querySelector('${selector}')`

/** Notes each sound whose playing has really advanced. */
const LISTEN = `void (HTMLMediaElement.prototype.play = ((play) => function () {
  this.ontimeupdate = () => this.currentTime > 0 && (window.heard ??= new Set()).add(new URL(this.src).pathname)
  return play.call(this)
})(HTMLMediaElement.prototype.play))`

function use(browser) {
  const until = (expression) => expect.poll(() => browser.evaluate(expression), PATIENCE)
  const shown = async (selector) => {
    await until(`${find(selector)} !== null`).toBe(true)
    return browser.evaluate(`${find(selector)}.dataset.testid`)
  }
  const tap = async (...testIds) => {
    for (const testId of testIds) {
      await shown(`${id(testId)}:not([disabled])`)
      // The app takes a quick second tap for the same one.
      await sleep(motion.doubleTap)
      await browser.click(id(testId))
    }
  }
  const item = async () => {
    const testId = await shown(`${id('lesson-skip')},${id('demo-skip')},[data-testid^="item-"]`)
    if (testId.startsWith('item-')) return itemById(testId.slice('item-'.length))
    await tap(testId)
    return item()
  }
  return { until, shown, tap, item }
}

for (const [name, launch] of Object.entries({ WebKitGTK: webKit, Firefox: firefox })) {
  test(`${name} plays a session with sound, offline`, async () => {
    test.skip(process.platform !== 'linux', 'These browsers are driven on Linux only')
    const { origin, stop } = await hostFolder(DIST)
    const topic = topics.find(({ grade }) => grade === 2)
    const groups = await (await fetch(`${origin}/media.json`)).json()
    const { revision, files } = groups.find((group) => group.topic?.id === topic.id)
    const browser = await launch()
    try {
      const { until, shown, tap, item } = use(browser)
      await browser.open(origin)
      await shown(id('profile-name'))
      await browser.type(id('profile-name'), 'Gio')
      await tap('profile-grade-2', 'profile-create')
      await until(`caches.match('/saved-groups.json').then((saved) => saved?.json() ?? [])`).toContain(
        revision,
      )
      stop()

      await browser.open(`${origin}/topic/${topic.id}`)
      await browser.evaluate(LISTEN)
      const heard = until('[...(window.heard ?? [])]')
      await tap('listen')
      await heard.not.toHaveLength(0)
      expect(Object.keys(files)).toContain(await browser.evaluate('[...window.heard][0]'))
      await tap('level-1')
      for (let count = 0; count < 5; count++) {
        const asked = await item()
        await tap(...pressesOf(asked, solutionOf(asked)), 'check')
        await heard.toContain('/sounds/right.mp3')
        await tap('next')
        await until(`${find(id(`item-${asked.id}`))} === null`).toBe(true)
      }
      await until(`${find(id('result-points'))}?.textContent`).toContain('50')
      await tap('result-map')
      await browser.open(origin)
      await until(`${find(id('home-points'))}?.textContent`).toBe('50')
    } finally {
      stop()
      await browser.close()
    }
  })
}
