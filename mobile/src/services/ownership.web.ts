/** A page that is reloading lets go of the lock within this time, so a reload shows no message. */
const PATIENCE_MS = 500

/** Resolves once this tab is the only one that may write, and holds the lock until the tab closes. */
export function takeOwnership(onWaiting: () => void): Promise<void> {
  // Browsers offer neither locks nor persistence to a page that is served without HTTPS.
  if (!window.isSecureContext) return Promise.resolve()
  void navigator.storage.persist()
  const waiting = setTimeout(async () => {
    const { pending } = await navigator.locks.query()
    if (pending?.length) onWaiting()
  }, PATIENCE_MS)
  return new Promise((owned) => {
    void navigator.locks.request('writer', () => {
      clearTimeout(waiting)
      owned()
      return new Promise(() => {})
    })
  })
}
