import type { WorkerRequest } from './offlineMessages'

const LOOK_AGAIN_MS = 500

const onHome = (): boolean => location.pathname === '/'

/** A screen that has been up for longer is being looked at, and must not blink. */
const LAUNCH_MS = 30_000

let untouched = false

/** True for a moment after a launch or reload on Home, until the first touch or key. */
export const mayUpdate = (): boolean => untouched && performance.now() < LAUNCH_MS

export function watchForUse(): void {
  untouched = onHome()
  for (const use of ['pointerdown', 'keydown', 'click'])
    addEventListener(use, () => (untouched = false), { capture: true, once: true })
}

/** A child may have set off in the moment that the change took. They keep their screen until they are Home again. */
function reloadOnHome(): void {
  if (onHome()) location.reload()
  else setTimeout(reloadOnHome, LOOK_AGAIN_MS)
}

/** Switches to a version that is saved and waiting, if nobody has begun to use this one. Tells whether it does. */
export function applyUpdate({ waiting }: ServiceWorkerRegistration): boolean {
  if (!waiting || !mayUpdate()) return false
  waiting.addEventListener('statechange', () => waiting.state === 'activated' && reloadOnHome())
  waiting.postMessage({ type: 'takeOver' } satisfies WorkerRequest)
  return true
}
