import { decode, encode } from './format'
import { DEVICE_KEYS, JOURNAL_KEY, ownerOf } from './keys'
import { deletedIn } from './load'

/** Every key that exists → its text, or null where reading it failed, which is never the same as absent. */
export type Snapshot = Map<string, string | null>

export interface KeyValueStore {
  /** Rejects if not even the keys can be listed. */
  readAll(): Promise<Snapshot>
  /** Resolves once the value would survive a kill. */
  set(key: string, value: string): Promise<void>
  remove(keys: string[]): Promise<void>
}

/**
 * Makes a change to several keys all or nothing: they go into one journal key first, which is
 * cleared last. A journal that is found on opening is taken up as writes that are still to be made.
 */
export class Disk {
  /** What the store holds, or will hold once the queued writes are made. */
  snapshot: Snapshot = new Map([...DEVICE_KEYS, JOURNAL_KEY].map((key) => [key, null]))
  /** Until the journal has been taken up, nothing may be written. */
  journal: 'unread' | 'newer' | 'resumed' = 'unread'
  /** Key → the text to write, or null to remove it. */
  private readonly queued = new Map<string, string | null>()
  private listed = false
  private journalOnDisk = false

  constructor(
    private readonly store: KeyValueStore,
    private readonly onDamagedJournal: (raw: string) => void,
  ) {}

  get behind(): boolean {
    return this.queued.size > 0
  }

  /** Reads whatever has not been read yet, and gives whether there was any success. */
  async read(): Promise<boolean> {
    const unread = [...this.snapshot.keys()].filter((key) => this.snapshot.get(key) === null)
    const fresh = unread.length > 0 && (await this.store.readAll().catch(() => null))
    if (!fresh) return false
    const found = unread.filter((key) => fresh.get(key) !== null)
    const learnt = !this.listed || found.length > 0
    if (this.listed) found.forEach((key) => this.remember(key, fresh.get(key)))
    else this.snapshot = fresh
    this.listed = true
    if (this.journal === 'unread') this.resumeJournal()
    return learnt
  }

  private resumeJournal(): void {
    const raw = this.snapshot.get(JOURNAL_KEY)
    if (raw === null || (raw !== undefined && this.snapshot.get('profiles') === null)) return
    const { value, state } = decode(JOURNAL_KEY, raw)
    this.journal = state === 'newer' ? 'newer' : 'resumed'
    if (raw === undefined || state === 'newer') return
    this.journalOnDisk = true
    if (state === 'damaged') this.onDamagedJournal(raw)
    // A journal from before a delete on a full store must not bring a part of that child back.
    const deleted = deletedIn(this.snapshot)
    for (const [key, text] of Object.entries(value as Record<string, string | null>))
      if (!deleted.includes(ownerOf(key) ?? '')) this.queueWrite(key, text ?? undefined)
  }

  /** Changes the snapshot only. An undefined text stands for an absent key. */
  remember(key: string, text: string | null | undefined): void {
    if (text === undefined) this.snapshot.delete(key)
    else this.snapshot.set(key, text)
  }

  queueWrite(key: string, text: string | undefined): void {
    this.remember(key, text)
    this.queued.set(key, text ?? null)
  }

  /** Makes the queued writes. After a failure all of them are still queued, and `behind` says so. */
  async flush(): Promise<void> {
    const removals = [...this.queued.keys()].filter((key) => this.queued.get(key) === null)
    await this.writeQueued(removals)
      .catch(async () => {
        if (removals.length === 0) return
        // A full store has no room for the journal, but still removes keys, which is enough for a delete.
        await this.store.remove(removals)
        await this.writeQueued(removals)
      })
      .catch(() => {})
  }

  private async writeQueued(removals: string[]): Promise<void> {
    if (this.queued.size > 1 || this.journalOnDisk) {
      this.journalOnDisk = true
      await this.store.set(JOURNAL_KEY, encode(Object.fromEntries(this.queued)))
    }
    if (removals.length > 0) await this.store.remove(removals)
    // The list goes last, since a listed child with no keys counts as deleted.
    const listLast = [...this.queued].sort(([a], [b]) => Number(a === 'profiles') - Number(b === 'profiles'))
    for (const [key, text] of listLast) if (text !== null) await this.store.set(key, text)
    if (this.journalOnDisk) await this.store.remove([JOURNAL_KEY])
    this.journalOnDisk = false
    this.queued.clear()
  }
}
