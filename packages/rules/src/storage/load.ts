import * as v from 'valibot'
import { profileRecord, type Damage } from '../records'
import { buildLearner, type LearnerCollection } from '../saved/collections'
import type { DeviceEvent, Saved } from '../saved/state'
import type { Snapshot } from './disk'
import { decode, type Decoded } from './format'
import { collectionOf, DEVICE_KEYS, fromEntries, keysOf, ownerOf, type Entries } from './keys'
import { ADDED_COLLECTIONS, FORMAT_VERSION, type ReadSource } from './migrations'
import { rebuildProfile } from './rebuild'

/** What is left of a profile. */
type Remains = { id: string }

interface Reading extends Decoded {
  unread: boolean
  /** The key is absent, and a migration made its value. */
  added: boolean
}

export interface Loaded {
  /** An unread or newer key counts as empty here. */
  saved: Saved
  /** Events that set the damage aside and finish an interrupted delete. They come before any other. */
  repairs: DeviceEvent[]
  /** The keys whose stored text no longer stands for their value, after a repair or a migration. */
  stale: string[]
  unread: string[]
  newer: string[]
}

/**
 * The children who are still listed but have no key left. When storage is full, removing keys is all that a delete
 * can do. From format 2 on the list is written after a child's keys, so nothing else leaves this state.
 */
export function deletedIn(snapshot: Snapshot): string[] {
  const { value, version, state } = decode('profiles', snapshot.get('profiles') ?? undefined)
  if (version === 1 || state !== 'whole') return []
  return (value as Remains[]).map(({ id }) => id).filter((id) => !keysOf(id).some((key) => snapshot.has(key)))
}

/** Decodes each key once, and makes the collections that a migration adds. */
class Decoder {
  private readonly decoded = new Map<string, Reading>()

  constructor(private readonly snapshot: Snapshot) {}

  read(key: string): Reading {
    const known = this.decoded.get(key)
    if (known) return known
    const raw = this.snapshot.get(key)
    const add = raw === undefined && ADDED_COLLECTIONS[collectionOf(key) as LearnerCollection]
    const result = { ...decode(key, raw ?? undefined), unread: raw === null, added: !!add }
    const readSource = (name: string): unknown => {
      const source = this.read(name === 'settings' ? name : `${name}:${ownerOf(key)}`)
      // What is made from an unread key is as unknown as that key.
      result.unread ||= source.unread
      return source.value
    }
    if (add) result.value = add(readSource as ReadSource)
    this.decoded.set(key, result)
    return result
  }
}

/** The listed children, and then each one who has a sound key but has dropped off the list. */
function findChildren(snapshot: Snapshot, decoder: Decoder): Remains[] {
  const list = decoder.read('profiles')
  if (list.unread || list.state === 'newer') return []
  const children = new Map<string, Remains>()
  for (const remains of list.value as Remains[])
    if (!children.has(remains.id)) children.set(remains.id, remains)
  for (const [key, raw] of snapshot) {
    const id = ownerOf(key)
    if (!id || children.has(id) || raw === null || decoder.read(key).state !== 'whole') continue
    // Format 1's release dropped such a child, but set the damaged list aside.
    const setAside = (decoder.read('damage').value as Damage[])
      .filter((damage) => damage.key === 'profiles')
      .flatMap((damage) => decode(damage.key, damage.raw).value as Remains[])
    children.set(id, setAside.findLast((remains) => remains.id === id) ?? { id })
  }
  return [...children.values()]
}

/** The state that stored texts stand for, migrated and repaired, and what is then left to do on disk. */
export function load(snapshot: Snapshot): Loaded {
  const decoder = new Decoder(snapshot)
  const children = findChildren(snapshot, decoder)
  const keys = [...DEVICE_KEYS, ...children.flatMap(({ id }) => keysOf(id))]
  const entries: Entries = new Map(keys.map((key) => [key, decoder.read(key).value]))

  const mended = children.map((remains) =>
    v.is(profileRecord, remains)
      ? { profile: remains, rebuilt: [] }
      : rebuildProfile(
          remains,
          buildLearner((name) => entries.get(`${name}:${remains.id}`)),
        ),
  )
  const profiles = mended.map(({ profile }) => profile)
  const list = decoder.read('profiles')
  const listed = list.value as Remains[]
  if (profiles.length !== listed.length || profiles.some((profile, index) => profile !== listed[index]))
    list.state = 'damaged'
  const saved = fromEntries(entries.set('profiles', profiles))

  const where = (test: (reading: Reading) => boolean): string[] =>
    keys.filter((key) => test(decoder.read(key)))
  const damaged = where(({ state }) => state === 'damaged')
  const rebuilt = mended.flatMap((child) => child.rebuilt)
  return {
    saved,
    repairs: [
      ...damaged.map((key): DeviceEvent => ({
        type: 'damageFound',
        damage: { key, raw: snapshot.get(key) ?? '', ...(key === 'profiles' && { rebuilt }) },
      })),
      ...deletedIn(snapshot).map((id): DeviceEvent => ({ type: 'profileDeleted', id })),
    ],
    // Other keys of an older format are left until they change: rewriting them all would need twice their room.
    stale: [
      ...damaged,
      ...where(({ added, unread }) => added && !unread),
      ...(list.version < FORMAT_VERSION ? ['profiles'] : []),
    ],
    unread: where(({ unread }) => unread),
    newer: where(({ state }) => state === 'newer'),
  }
}
