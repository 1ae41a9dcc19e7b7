// For runs of thousands of steps: plays from inside the page, without waiting for the double-tap guard.
import type { Item } from '@lapis/curriculum'
import { solutionOf } from '@lapis/rules'
import { motion } from '@lapis/theme'
import { pressesOf } from './content'

/** An init script that ends the double-tap guard at once, or holds it from `holdGuard` until `releaseGuard`. */
export const fastPlay = `{
  const wait = window.setTimeout
  let held = null
  window.holdGuard = () => (held = [])
  window.releaseGuard = () => {
    held?.forEach((run) => run())
    held = null
  }
  window.setTimeout = (run, ms, ...rest) =>
    ms === ${motion.doubleTap} && held ? void held.push(run) : wait(run, ms === ${motion.doubleTap} ? 0 : ms, ...rest)
  window.press = async (id) => {
    const find = () => document.querySelector('[data-testid="' + id + '"]:not([aria-disabled])')
    const pause = () => new Promise((resolve) => {
      const { port1, port2 } = new MessageChannel()
      port1.onmessage = () => resolve(port1.close())
      port2.postMessage(null)
    })
    for (const deadline = Date.now() + 10000; !find(); await new Promise((resolve) => wait(resolve))) {
      if (Date.now() > deadline) throw new Error('Nothing to press: ' + id)
    }
    await pause()
    find().click()
    await pause()
  }
}`

declare const press: (testId: string) => Promise<void>

/** Item id → the presses that solve it. */
export function tapPlans(items: Item[]): Record<string, string[]> {
  return Object.fromEntries(items.map((item) => [item.id, pressesOf(item, solutionOf(item))]))
}

/** Runs in the page: solves the session on screen. */
export async function playInPage(plans: Record<string, string[]>): Promise<void> {
  while (!document.querySelector('[data-testid="result-points"]')) {
    await press('zone-answers')
    if (document.querySelector('[data-testid="lesson"]')) await press('lesson-skip')
    const id = document
      .querySelector<HTMLElement>('[data-testid^="item-"]')!
      .dataset.testid!.slice('item-'.length)
    for (const testId of [...plans[id]!, 'check', 'next']) await press(testId)
  }
}
