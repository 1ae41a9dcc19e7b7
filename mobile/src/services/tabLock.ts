/** Resolves once this copy of the app is the only one that may write. On a phone it always is. */
export const acquireTabLock: (onWaiting: () => void) => Promise<void> = () => Promise.resolve()
