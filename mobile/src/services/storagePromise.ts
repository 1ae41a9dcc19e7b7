/** Whether the system promises not to erase the app's data by itself. A phone always does. */
export const isStoragePromised = (): Promise<boolean> => Promise.resolve(true)

/** Asks for that promise. A browser may put the question to the user, so this is for a grown-up's screen. */
export const requestStoragePromise = (): Promise<boolean> => isStoragePromised()
