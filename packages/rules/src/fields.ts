// The fields that stored records are made of. A full device validates tens of thousands of them at each start,
// so each is one plain test, and not a pipe of several steps.
import * as v from 'valibot'

const isText = (input: unknown): boolean => typeof input === 'string' && input !== ''

const isBetween = (input: unknown, least: number, most: number): boolean =>
  typeof input === 'number' && input >= least && input <= most

export const between = (least: number, most: number): v.GenericSchema<number> =>
  v.custom((input) => isBetween(input, least, most))

export const upTo = (most: number): v.GenericSchema<number> =>
  v.custom((input) => Number.isSafeInteger(input) && isBetween(input, 0, most))

const matching = (pattern: RegExp): v.GenericSchema<string> =>
  v.custom((input) => typeof input === 'string' && pattern.test(input))

export const id: v.GenericSchema<string> = v.custom(isText)
export const ids: v.GenericSchema<string[]> = v.custom((input) => Array.isArray(input) && input.every(isText))
export const count = upTo(Number.MAX_SAFE_INTEGER)
export const share = between(0, 1)
export const day = matching(v.ISO_DATE_REGEX)
export const timestamp = matching(v.ISO_TIMESTAMP_REGEX)

/** Id → a share. */
export const shares: v.GenericSchema<Record<string, number>> = v.custom(
  (input) =>
    typeof input === 'object' &&
    input !== null &&
    Object.values(input).every((value) => isBetween(value, 0, 1)),
)
