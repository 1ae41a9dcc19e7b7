import { reduce } from '../saved/reduce'
import { NOTHING_SAVED, type AppEvent, type Occasion, type Saved } from '../saved/state'
import { Disk, type KeyValueStore, type Reading } from './disk'
import { fromEntries, JOURNAL_KEY, toEntries, type Entries } from './format'

export interface Kept {
  saved: Saved
  /** Some change is only in memory, because a read or a write failed. */
  notSaved: boolean
  /** Some stored value comes from a newer version, and is left as it is. */
  newerData: boolean
}

/** An unread key looks empty, so an event that clears something in it would seem to leave it alone. */
function keysCleared(event: AppEvent): string[] {
  if (event.type === 'progressReset') return [`session:${event.profileId}`]
  return event.type === 'profileDeleted' ? ['settings'] : []
}

/**
 * Holds the state in memory and keeps storage in step with it. An event takes effect at once. It is
 * held until every key that it changes has been read, and is run again on whatever a late read brings.
 */
export class Keeper {
  private state: Kept = { saved: NOTHING_SAVED, notSaved: false, newerData: false }
  /** The keys that have been read, with their values before the held events. */
  private readonly known: Entries = new Map()
  /** Every key of the state that `known` stands for, whether it was read or not. */
  private expected = toEntries(fromEntries(this.known))
  private held: [AppEvent, Occasion][] = []
  private readonly repaired = new Set<string>()
  private readonly newer = new Set<string>()
  private journalRead = false
  private queue: Promise<void> = Promise.resolve()
  private readonly disk: Disk

  constructor(
    store: KeyValueStore,
    private readonly now: () => Occasion,
    private readonly onChange: (state: Kept) => void,
  ) {
    this.disk = new Disk(store)
  }

  dispatch(event: AppEvent): Promise<void> {
    const occasion = this.now()
    const saved = reduce(this.state.saved, event, occasion)
    this.held.push([event, occasion])
    this.update({ saved })
    return this.sync()
  }

  /** Reads what is still unread and writes what is still unwritten, after any earlier call has ended. */
  sync(): Promise<void> {
    // A listener that throws fails its own call only. It must not stop all later saving.
    const catchUp = (): Promise<void> => this.catchUp()
    this.queue = this.queue.then(catchUp, catchUp)
    return this.queue
  }

  private async catchUp(): Promise<void> {
    if (await this.readMissing()) {
      const replayed = this.held.reduce(
        (saved, [event, occasion]) => reduce(saved, event, occasion),
        fromEntries(this.known),
      )
      this.update({ saved: replayed })
    }
    const committed = this.commit()
    await this.disk.flush()
    this.update({ notSaved: !committed || this.disk.behind, newerData: this.newer.size > 0 })
  }

  private update(changes: Partial<Kept>): void {
    this.state = { ...this.state, ...changes }
    this.onChange(this.state)
  }

  private restate(): void {
    this.expected = toEntries(fromEntries(this.known))
  }

  private unreadKeys(): string[] {
    return [...this.expected.keys()].filter((key) => !this.known.has(key))
  }

  private note(key: string, { state, raw }: Reading): void {
    if (state === 'newer') this.newer.add(key)
    if (state === 'damaged') this.held.unshift([{ type: 'damageFound', key, raw: raw ?? '' }, this.now()])
  }

  private async readJournal(): Promise<boolean> {
    const journal = await this.disk.read(JOURNAL_KEY)
    if (!journal) return false
    this.note(JOURNAL_KEY, journal)
    if (journal.state === 'newer') return false
    this.disk.resume(journal).forEach((key) => this.known.delete(key))
    this.restate()
    this.journalRead = true
    return true
  }

  /** Gives whether anything new was read. */
  private async readMissing(): Promise<boolean> {
    let learnt = !this.journalRead && (await this.readJournal())
    const tried = new Set<string>()
    // Reading the profiles brings each profile's own keys into the second round.
    for (
      let keys = this.unreadKeys();
      keys.length > 0;
      keys = this.unreadKeys().filter((key) => !tried.has(key))
    ) {
      await Promise.all(
        keys.map(async (key) => {
          tried.add(key)
          const reading = await this.disk.read(key)
          if (!reading) return
          learnt = true
          this.known.set(key, reading.value)
          this.note(key, reading)
          if (reading.state === 'damaged') this.repaired.add(key)
        }),
      )
      this.restate()
    }
    return learnt
  }

  /** While the list of profiles can't be written, the keys of a new profile would belong to no one. */
  private mayWrite(key: string): boolean {
    return !this.newer.has(key) && !(this.newer.has('profiles') && key.includes(':'))
  }

  /** Hands the held events' changes to the disk, unless one of them is to a key that could not be read. */
  private commit(): boolean {
    const before = this.expected
    const after = toEntries(this.state.saved)
    const changed = [...new Set([...before.keys(), ...after.keys()])].filter(
      (key) => before.get(key) !== after.get(key) || this.repaired.has(key),
    )
    const cleared = this.held.flatMap(([event]) => keysCleared(event))
    const unread = this.unreadKeys()
    if (!this.journalRead || [...changed, ...cleared].some((key) => unread.includes(key))) return false
    for (const key of changed) {
      if (after.has(key)) this.known.set(key, after.get(key))
      else this.known.delete(key)
      if (this.mayWrite(key)) this.disk.owe(key, after.get(key))
    }
    this.expected = after
    this.held = []
    this.repaired.clear()
    return true
  }
}
