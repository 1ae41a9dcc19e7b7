import { COLLECTION, parse as parsePartial } from 'partial-json'
import * as v from 'valibot'
import { damageRecord, settingsRecord } from '../records'
import { LEARNER_COLLECTIONS } from '../saved/collections'
import { fieldsOf, isObject, listOf, oneOf, type Collection } from '../saved/shapes'
import { collectionOf, JOURNAL_KEY, type CollectionName } from './keys'
import { FORMAT_VERSION, migrate } from './migrations'

const COLLECTIONS: Record<CollectionName, Collection<unknown>> = {
  journal: oneOf(v.record(v.string(), v.nullable(v.string())), {}),
  // Only the id is needed to keep a child. `rebuildProfile` sees to the other fields.
  profiles: listOf(v.object({ id: v.pipe(v.string(), v.nonEmpty()) })),
  settings: fieldsOf(settingsRecord),
  damage: listOf(damageRecord),
  ...LEARNER_COLLECTIONS,
}

const versioned = v.object({
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
  data: v.optional(v.unknown()),
})
const envelope = v.pipe(v.string(), v.parseJson(), versioned)

/** A quote inside a string is escaped, so this matches only where a record of a list begins. */
const RECORD_START = /(?=\{"(?:id|profileId|topicId)":)/

export interface Decoded {
  value: unknown
  version: number
  state: 'whole' | 'damaged' | 'newer'
}

export function encode(data: unknown, version = FORMAT_VERSION): string {
  return JSON.stringify({ version, data })
}

/** The JSON up to its first fault. A string or number that was cut short is left out, since 28 is not 280. */
function parseUpToFault(text: string): unknown {
  try {
    return parsePartial(text, COLLECTION)
  } catch {
    return undefined
  }
}

/** Each record of a torn list is parsed by itself, so that those after the fault are kept too. */
function parseTorn(key: string, raw: string): v.InferOutput<typeof versioned> {
  const start = parseUpToFault(raw)
  const version = v.is(versioned, start) ? start.version : FORMAT_VERSION
  // A part of a journal would be a part of a change.
  if (key === JOURNAL_KEY) return { version }
  const isList = Array.isArray(COLLECTIONS[collectionOf(key)].empty)
  if (isList && RECORD_START.test(raw)) return { version, data: raw.split(RECORD_START).map(parseUpToFault) }
  return { version, data: isObject(start) ? start.data : undefined }
}

/** Brings a stored text up to the current format, and keeps as much of it as is valid. */
export function decode(key: string, raw: string | undefined): Decoded {
  const name = collectionOf(key)
  const { empty, salvage } = COLLECTIONS[name]
  if (raw === undefined) return { value: empty, version: FORMAT_VERSION, state: 'whole' }
  const parsed = v.safeParse(envelope, raw)
  const { version, data } = parsed.success ? parsed.output : parseTorn(key, raw)
  if (parsed.success && version > FORMAT_VERSION) return { value: empty, version, state: 'newer' }
  const { value, whole } = salvage(migrate(name, version, data))
  return { value, version, state: parsed.success && whole ? 'whole' : 'damaged' }
}
