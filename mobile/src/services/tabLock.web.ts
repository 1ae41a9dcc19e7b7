/** A page that is reloading lets go of the lock within this time, so a reload shows no message. */
const PATIENCE_MS = 500

/** Resolves once this tab is the only one that may write, and holds the lock until the tab closes. */
export function acquireTabLock(onWaiting: () => void): Promise<void> {
  // Old browsers have no locks, and none offers them to a page that is served without HTTPS.
  const { locks } = navigator as Partial<Navigator>
  if (!locks) return Promise.resolve()
  const worker = (): ServiceWorker | null | undefined => navigator.serviceWorker?.controller
  const loadedBy = worker()
  const waiting = setTimeout(async () => {
    const { pending } = await locks.query()
    if (pending?.length) onWaiting()
  }, PATIENCE_MS)
  return new Promise<void>((owned) => {
    const hold = (): Promise<never> => {
      // The other tab may have moved to a new version, which has replaced this one's files.
      if (loadedBy && loadedBy !== worker()) location.reload()
      else owned()
      return new Promise(() => {})
    }
    // A browser that blocks site data refuses the lock, and then stores nothing for two tabs to spoil.
    locks.request('writer', hold).catch(() => owned())
  }).finally(() => clearTimeout(waiting))
}
