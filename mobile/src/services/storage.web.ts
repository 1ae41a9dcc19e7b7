// Browsers write localStorage to the disk up to a minute late, so progress lives in IndexedDB. Format 1's release used
// localStorage. Its data stays there, and is read from there, until one transaction has moved all of it.
import { isStorageKey, type Snapshot } from '@lapis/rules'
import type * as Phone from './storage'
import { readDatabase, withDatabase, writeDatabase } from './storageDatabase.web'

type Changes = Parameters<typeof writeDatabase>[0]

/** Whether localStorage is still where the data lives. */
let unmoved = false

const hasDatabase = (): boolean => !!globalThis.indexedDB

function readLocal(): Snapshot {
  // Firefox gives null when localStorage is switched off.
  const keys = Object.keys(localStorage ?? {}).filter(isStorageKey)
  return new Map(keys.map((key) => [key, localStorage.getItem(key)]))
}

function writeLocal(changes: Changes): void {
  for (const [key, text] of changes) {
    if (text === null) localStorage.removeItem(key)
    else localStorage.setItem(key, text)
  }
}

/** Leaves no second copy, in which a deleted child's name would live on. */
function clearLocal(): void {
  try {
    writeLocal([...readLocal().keys()].map((key) => [key, null]))
  } catch {
    // It is never read again once the database holds anything, and the next launch clears it.
  }
}

async function write(changes: Changes): Promise<void> {
  if (!unmoved) return writeDatabase(changes)
  try {
    await writeDatabase([...readLocal(), ...changes])
  } catch {
    return writeLocal(changes)
  }
  unmoved = false
  clearLocal()
}

export const storage: typeof Phone.storage = {
  async readAll() {
    const stored: Snapshot = hasDatabase() ? await readDatabase() : new Map()
    if (stored.size > 0) {
      unmoved = false
      clearLocal()
      return stored
    }
    const local = readLocal()
    unmoved = local.size > 0 || !hasDatabase()
    return local
  },
  set: (key, text) => write([[key, text]]),
  remove: (keys) => write(keys.map((key) => [key, null])),
}

export const warmUpStorage: typeof Phone.warmUpStorage = () => {
  // A failure shows again when the database is read.
  withDatabase(async () => {}).catch(() => {})
}
