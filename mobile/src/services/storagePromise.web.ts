import type * as Phone from './storagePromise'

async function answerTo(question: 'persist' | 'persisted'): Promise<boolean> {
  try {
    return await navigator.storage[question]()
  } catch {
    // The API is missing without HTTPS and in some browsers, and refuses when site data is blocked.
    return false
  }
}

export const isStoragePromised: typeof Phone.isStoragePromised = () => answerTo('persisted')

export const requestStoragePromise: typeof Phone.requestStoragePromise = () => answerTo('persist')
