import * as v from 'valibot'

/** What could be kept of a stored value, and whether that is all of it. */
interface Salvage<T> {
  value: T
  whole: boolean
}

/** The shape of what one storage key holds. */
export interface Collection<T> {
  empty: T
  /** Keeps as much of the data as is valid. */
  salvage(data: unknown): Salvage<T>
  /** A list holds at most this many records, and drops its first ones. */
  keepLast?: number
  survivesReset?: boolean
}

export function isObject(data: unknown): data is Record<string, unknown> {
  return typeof data === 'object' && data !== null && !Array.isArray(data)
}

/** A value that is valid as a whole or not at all. */
export function oneOf<T>(schema: v.GenericSchema<T>, empty: T): Collection<T> {
  return {
    empty,
    salvage: (data) => (v.is(schema, data) ? { value: data, whole: true } : { value: empty, whole: false }),
  }
}

/** A list in which an invalid record costs only itself. */
export function listOf<T>(schema: v.GenericSchema<T>, bound?: { keepLast: number }): Collection<T[]> {
  return {
    ...bound,
    empty: [],
    salvage(data) {
      if (!Array.isArray(data)) return { value: [], whole: false }
      const value = data.filter((record): record is T => v.is(schema, record))
      return { value, whole: value.length === data.length }
    },
  }
}

/** An object whose fields are all optional, and in which an invalid field costs only itself. */
export function fieldsOf<T>(
  schema: v.GenericSchema<T> & { entries: v.ObjectEntries },
): Collection<Partial<T>> {
  return {
    empty: {},
    salvage(data) {
      if (!isObject(data)) return { value: {}, whole: false }
      const valid = Object.entries(data).filter(
        ([name, field]) => Object.hasOwn(schema.entries, name) && v.is(schema.entries[name]!, field),
      )
      return {
        value: Object.fromEntries(valid) as Partial<T>,
        whole: valid.length === Object.keys(data).length,
      }
    },
  }
}
