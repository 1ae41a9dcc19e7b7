import type { Snapshot } from '@lapis/rules'
import { openDB, type IDBPDatabase } from 'idb'
import { readEach } from './storageReading'

const STORE = 'saved'
/** Some Safari versions never answer a request to open a database. */
const PATIENCE_MS = 5000

let connection: Promise<IDBPDatabase> | undefined

function disconnect(): void {
  connection?.then((database) => database.close()).catch(() => {})
  connection = undefined
}

/** After a failure the next call connects afresh, since a browser may drop the connection of a page in the background. */
export async function withDatabase<T>(task: (database: IDBPDatabase) => Promise<T>): Promise<T> {
  let timer: ReturnType<typeof setTimeout> | undefined
  try {
    connection ??= openDB('lapis', 1, {
      upgrade: (database) => void database.createObjectStore(STORE),
      blocking: disconnect,
      terminated: disconnect,
    })
    const late = new Promise<never>((_, reject) => {
      timer = setTimeout(() => reject(new Error('The database does not answer')), PATIENCE_MS)
    })
    return await Promise.race([connection.then(task), late])
  } catch (error) {
    disconnect()
    throw error
  } finally {
    clearTimeout(timer)
  }
}

async function readTogether(database: IDBPDatabase): Promise<Snapshot> {
  const { store, done } = database.transaction(STORE)
  done.catch(() => {})
  const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()])
  return new Map(keys.map((key, index) => [String(key), String(values[index])]))
}

export function readDatabase(): Promise<Snapshot> {
  return withDatabase((database) =>
    readTogether(database).catch(async () =>
      readEach((await database.getAllKeys(STORE)).map(String), async (key) =>
        String(await database.get(STORE, key)),
      ),
    ),
  )
}

/** Writes all of the changes or none, and resolves once they are flushed to the disk. Null removes a key. */
export function writeDatabase(changes: [key: string, text: string | null][]): Promise<void> {
  return withDatabase(async (database) => {
    const transaction = database.transaction(STORE, 'readwrite', { durability: 'strict' })
    const { store } = transaction
    const requests = changes.map(async ([key, text]) => {
      try {
        await (text === null ? store.delete(key) : store.put(text, key))
      } catch (error) {
        // A request that throws at once doesn't abort its transaction, and the others would commit without it.
        transaction.abort()
        throw error
      }
    })
    await Promise.all([transaction.done, ...requests])
  })
}
