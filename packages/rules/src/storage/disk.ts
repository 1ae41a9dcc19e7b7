import { decode, encode, JOURNAL_KEY, type Decoded } from './format'

export interface KeyValueStore {
  get(key: string): Promise<string | null>
  set(key: string, value: string): Promise<void>
  remove(key: string): Promise<void>
}

export interface Reading extends Decoded {
  raw: string | null
}

/**
 * Makes a change to several keys all or nothing: they go into one journal key first, which is
 * cleared last. A journal that is found on opening is taken up as writes still owed.
 */
export class Disk {
  /** Key → the text to write, or null to remove it. */
  private readonly owed = new Map<string, string | null>()
  private journalOnDisk = false

  constructor(private readonly store: KeyValueStore) {}

  get behind(): boolean {
    return this.owed.size > 0
  }

  /** Gives null when the read fails, which is never the same as an empty key. */
  async read(key: string): Promise<Reading | null> {
    try {
      const raw = this.owed.has(key) ? (this.owed.get(key) ?? null) : await this.store.get(key)
      return { raw, ...decode(key, raw) }
    } catch {
      return null
    }
  }

  /** Takes up a journal that was read, and gives the keys that it changes. */
  resume(journal: Reading): string[] {
    const writes = Object.entries(journal.value as Record<string, string | null>)
    writes.forEach(([key, raw]) => this.owed.set(key, raw))
    this.journalOnDisk = journal.raw !== null
    return writes.map(([key]) => key)
  }

  /** An undefined value removes the key. */
  owe(key: string, value: unknown): void {
    this.owed.set(key, value === undefined ? null : encode(value))
  }

  /** Writes what is owed. After a failure all of it is still owed. */
  async flush(): Promise<void> {
    try {
      if (this.owed.size > 1 || this.journalOnDisk) {
        this.journalOnDisk = true
        await this.store.set(JOURNAL_KEY, encode(Object.fromEntries(this.owed)))
      }
      for (const [key, raw] of this.owed)
        await (raw === null ? this.store.remove(key) : this.store.set(key, raw))
      if (this.journalOnDisk) await this.store.remove(JOURNAL_KEY)
      this.journalOnDisk = false
      this.owed.clear()
    } catch {
      // `behind` reports it, and the next flush tries again.
    }
  }
}
