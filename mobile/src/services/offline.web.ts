import type * as Phone from './offline'
import type { SavingPlan, SavingReport, WorkerRequest } from './offlineMessages'
import { useOfflineStatus, type OfflineStatus } from './offlineStatus'
import { applyUpdate, mayUpdate, watchForUse } from './offlineUpdate.web'

/** The first screen and its first tap go first. */
const HEAD_START_MS = 1000
const RETRY_MS = 30_000
/** A browser may end a worker in the middle of a step, and then no answer comes. */
const STEP_LIMIT_MS = 120_000
/** While a grown-up makes the first profile, the line is kept free for that child's topic. */
const FIRST_CHILD_MS = 60_000

let need: Parameters<typeof Phone.saveFirst>[0] = { grades: [] }
let askedForAll = false
let wake = (): void => {}

export const saveFirst: typeof Phone.saveFirst = (needed) => {
  need = needed
  wake()
}

export function saveTheRest(): void {
  askedForAll = true
  wake()
}

function currentPlan(): SavingPlan {
  const { connection } = navigator as { connection?: { saveData?: boolean } }
  const childExpected = !need.topicId && performance.now() < FIRST_CHILD_MS
  return { ...need, everything: askedForAll || !(connection?.saveData || childExpected) }
}

/** Registers the worker, and waits while a first or a new version of the app is being saved. */
async function installWorker(): Promise<ServiceWorkerRegistration> {
  const registration = await navigator.serviceWorker.register('/sw.js')
  if (!registration.active) useOfflineStatus.setState({ stage: 'saving', percent: 0 }, true)
  else if (mayUpdate()) await registration.update()
  const { installing } = registration
  while (installing?.state === 'installing')
    await new Promise((resolve) => installing.addEventListener('statechange', resolve, { once: true }))
  return registration
}

function saveStep(worker: ServiceWorker, plan: SavingPlan): Promise<SavingReport | null | 'no answer'> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel()
    port1.onmessage = ({ data }) => resolve(data)
    setTimeout(() => resolve('no answer'), STEP_LIMIT_MS)
    worker.postMessage({ type: 'save', plan } satisfies WorkerRequest, [port2])
  })
}

function statusOf(report: SavingReport | null): OfflineStatus {
  if (!report) return { stage: 'unavailable' }
  const { savedBytes, totalBytes, outcome } = report
  if (savedBytes === totalBytes) return { stage: 'complete' }
  const percent = Math.floor((savedBytes / totalBytes) * 100)
  if (outcome !== 'done') return { stage: 'saving', percent }
  return { stage: 'waiting', percent, megabytesLeft: Math.ceil((totalBytes - savedBytes) / 1e6) }
}

/** Saves until the plan is met or the network fails. */
async function saveAsPlanned(): Promise<void> {
  const registration = await installWorker().catch(() => navigator.serviceWorker.getRegistration())
  if (!registration?.active && !registration?.waiting) throw new Error('The app was not saved')
  await navigator.serviceWorker.ready
  // Between steps only, since a new worker can't take over while the old one is at work.
  while (!applyUpdate(registration)) {
    const plan = currentPlan()
    const report = await saveStep(registration.active!, plan)
    if (report === 'no answer') return
    useOfflineStatus.setState(statusOf(report), true)
    if (report?.outcome !== 'more' && JSON.stringify(plan) === JSON.stringify(currentPlan())) return
  }
}

/** Saves the app and then its media in the background, and goes on checking that they are still there. */
export function keepOffline(): void {
  const unavailable = (): void => useOfflineStatus.setState({ stage: 'unavailable' }, true)
  // A page that is served without HTTPS gets no service worker, and the development server has none.
  if (__DEV__ || !('serviceWorker' in navigator)) return unavailable()
  watchForUse()
  addEventListener('online', () => wake())
  setTimeout(async () => {
    for (;;) {
      await saveAsPlanned().catch(unavailable)
      await new Promise<void>((resolve) => setTimeout((wake = resolve), RETRY_MS))
    }
  }, HEAD_START_MS)
}
