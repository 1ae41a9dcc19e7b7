import * as v from 'valibot'
import * as records from '../records'
import { playerLevelFor } from '../session/scoring'
import { newLearner, NOTHING_SAVED, type Learner, type Saved } from '../saved/state'

const FORMAT_VERSION = 1
export const JOURNAL_KEY = 'journal'

const DEVICE_COLLECTIONS = ['profiles', 'settings', 'damage'] as const
const EMPTY_LEARNER = newLearner()
const LEARNER_COLLECTIONS = Object.keys(EMPTY_LEARNER) as (keyof Learner)[]
const EMPTY = { ...NOTHING_SAVED, ...EMPTY_LEARNER, journal: {} }

type Collection = (typeof DEVICE_COLLECTIONS)[number] | keyof Learner | typeof JOURNAL_KEY

/** What could be kept of a stored value, and whether that is all of it. */
interface Salvage {
  value: unknown
  whole: boolean
}
type Reader = (data: unknown) => Salvage | null

const anyObject = v.custom<Record<string, unknown>>(
  (data) => typeof data === 'object' && !!data && !Array.isArray(data),
)

function exactly(schema: v.GenericSchema): Reader {
  return (data) => (v.is(schema, data) ? { value: data, whole: true } : null)
}

function listOf(readRecord: Reader): Reader {
  return (data) => {
    if (!Array.isArray(data)) return null
    const kept = data.flatMap((record) => readRecord(record) ?? [])
    return {
      value: kept.map(({ value }) => value),
      whole: kept.length === data.length && kept.every(({ whole }) => whole),
    }
  }
}

function validFields(
  data: Record<string, unknown>,
  fields: Record<string, v.GenericSchema>,
): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(fields).flatMap(([name, schema]) =>
      v.is(schema, data[name]) ? [[name, data[name]]] : [],
    ),
  )
}

const readSettings: Reader = (data) => {
  if (!v.is(anyObject, data)) return null
  const value = validFields(data, records.settingsRecord.entries)
  return { value, whole: Object.keys(value).length === Object.keys(data).length }
}

/** A profile holds the points, so it is kept for as long as its id and its points can be read. */
const readProfile: Reader = (data) => {
  if (v.is(records.profileRecord, data)) return { value: data, whole: true }
  if (!v.is(v.pick(records.profileRecord, ['id', 'points']), data)) return null
  const standIns = { name: '?', avatarColor: 0, startGrade: 1, createdAt: new Date(0).toISOString() }
  const kept = validFields(data, records.profileRecord.entries)
  return { value: { ...standIns, ...kept, playerLevel: playerLevelFor(data.points) }, whole: false }
}

const READERS: Record<Collection, Reader> = {
  journal: exactly(v.record(v.string(), v.nullable(v.string()))),
  profiles: listOf(readProfile),
  settings: readSettings,
  damage: listOf(exactly(records.damageRecord)),
  progress: listOf(exactly(records.progressRecord)),
  session: exactly(v.nullable(records.sessionRecord)),
  results: listOf(exactly(records.resultRecord)),
  missions: listOf(exactly(records.missionRecord)),
  badges: listOf(exactly(records.badgeRecord)),
  draws: listOf(exactly(records.drawRecord)),
  demos: listOf(exactly(records.demoRecord)),
}

const envelope = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.number(), data: v.optional(v.unknown()) }),
)

export interface Decoded {
  value: unknown
  state: 'whole' | 'damaged' | 'newer'
}

export function encode(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data })
}

export function decode(key: string, raw: string | null): Decoded {
  const collection = key.split(':')[0] as Collection
  const empty = EMPTY[collection]
  if (raw === null) return { value: empty, state: 'whole' }
  const parsed = v.safeParse(envelope, raw)
  if (parsed.success && parsed.output.version > FORMAT_VERSION) return { value: empty, state: 'newer' }
  const salvage = parsed.success ? READERS[collection](parsed.output.data) : null
  return { value: salvage ? salvage.value : empty, state: salvage?.whole ? 'whole' : 'damaged' }
}

/** Storage key → its value. */
export type Entries = Map<string, unknown>

export function toEntries(saved: Saved): Entries {
  return new Map<string, unknown>([
    ...DEVICE_COLLECTIONS.map((name) => [name, saved[name]] as const),
    ...Object.entries(saved.learners).flatMap(([profileId, learner]) =>
      LEARNER_COLLECTIONS.map((name) => [`${name}:${profileId}`, learner[name]] as const),
    ),
  ])
}

/** The state that decoded entries stand for. A key that is not among them counts as empty. */
export function fromEntries(entries: Entries): Saved {
  const collect = (names: readonly Collection[], suffix: string): object =>
    Object.fromEntries(names.map((name) => [name, entries.get(name + suffix) ?? EMPTY[name]]))
  const device = collect(DEVICE_COLLECTIONS, '') as Omit<Saved, 'learners'>
  const learners = device.profiles.map(({ id }) => [id, collect(LEARNER_COLLECTIONS, `:${id}`) as Learner])
  return { ...device, learners: Object.fromEntries(learners) }
}
