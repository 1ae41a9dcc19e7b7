import { reduce } from '../saved/reduce'
import { NOTHING_SAVED, type AppEvent, type EventContext, type Saved } from '../saved/state'
import { Disk, type KeyValueStore } from './disk'
import { encode } from './format'
import { collectionOf, JOURNAL_KEY, ownerOf, toEntries } from './keys'
import { load, type Loaded } from './load'

export interface PersistenceState {
  saved: Saved
  /** Some stored value could not be read, so `saved` may show less than there is. */
  unread: boolean
  /** Some change is only in memory, because a read or a write failed. */
  notSaved: boolean
  /** Some stored value comes from a newer version, and is left as it is. */
  newerData: boolean
}

export const NOT_OPENED: PersistenceState = {
  saved: NOTHING_SAVED,
  unread: false,
  notSaved: false,
  newerData: false,
}

/** An unread key looks empty, so an event that clears it or draws on it would seem to have nothing to do with it. */
function dependsOn(event: AppEvent, key: string): boolean {
  switch (event.type) {
    case 'progressReset':
      return ownerOf(key) === event.profileId
    case 'childrenRestored':
      return event.children.some(({ profile }) => ownerOf(key) === profile.id)
    case 'profileCreated':
    case 'profileDeleted':
      return ['settings', 'preferences'].includes(collectionOf(key))
    default:
      return false
  }
}

/**
 * Holds the state in memory and keeps storage in step with it. An event takes effect at once. It is
 * pending until every key that it changes has been read, and is run again on whatever a late read brings.
 */
export class Persistence {
  private state = NOT_OPENED
  /** What the disk stands for, before the pending events. */
  private stored: Loaded
  private pendingEvents: [AppEvent, EventContext][] = []
  private readonly newer = new Set<string>()
  private queue: Promise<void> = Promise.resolve()
  private readonly disk: Disk

  constructor(
    store: KeyValueStore,
    private readonly now: () => EventContext,
    private readonly onChange: (state: PersistenceState) => void,
  ) {
    this.disk = new Disk(store, (raw) =>
      this.pendingEvents.unshift([{ type: 'damageFound', damage: { key: JOURNAL_KEY, raw } }, now()]),
    )
    this.stored = load(this.disk.snapshot)
  }

  dispatch(event: AppEvent): Promise<void> {
    const context = this.now()
    const saved = reduce(this.state.saved, event, context)
    this.pendingEvents.push([event, context])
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
    if (await this.disk.read()) this.reload()
    const committed = this.commit()
    await this.disk.flush()
    this.update({ notSaved: !committed || this.disk.behind })
  }

  private update(changes: Partial<PersistenceState>): void {
    const { journal } = this.disk
    this.state = {
      ...this.state,
      ...changes,
      unread: this.stored.unread.length > 0 || journal === 'unread',
      newerData: this.newer.size > 0 || journal === 'newer',
    }
    this.onChange(this.state)
  }

  private reload(): void {
    this.stored = load(this.disk.snapshot)
    this.stored.newer.forEach((key) => this.newer.add(key))
    const repaired = this.stored.repairs.reduce(
      (saved, event) => reduce(saved, event, this.now()),
      this.stored.saved,
    )
    this.update({
      saved: this.pendingEvents.reduce((saved, [event, context]) => reduce(saved, event, context), repaired),
    })
  }

  /** While the list of profiles can't be written, the keys of a new profile would belong to no one. */
  private mayWrite(key: string): boolean {
    return !this.newer.has(key) && !(this.newer.has('profiles') && ownerOf(key))
  }

  /** Hands the pending changes to the disk, unless one of them involves a key that could not be read. */
  private commit(): boolean {
    const { saved, stale, unread, repairs } = this.stored
    const before = toEntries(saved)
    const after = toEntries(this.state.saved)
    const changed = [...new Set([...before.keys(), ...after.keys()])].filter(
      (key) => before.get(key) !== after.get(key) || stale.includes(key),
    )
    const events = [...repairs, ...this.pendingEvents.map(([event]) => event)]
    const involved = (key: string): boolean =>
      changed.includes(key) || events.some((event) => dependsOn(event, key))
    if (this.disk.journal !== 'resumed' || unread.some(involved)) return events.length === 0
    for (const key of changed) {
      const text = after.has(key) ? encode(after.get(key)) : undefined
      if (this.mayWrite(key)) this.disk.queueWrite(key, text)
      else this.disk.remember(key, text)
    }
    this.stored = { ...this.stored, saved: this.state.saved, stale: [], repairs: [] }
    this.pendingEvents = []
    return true
  }
}
