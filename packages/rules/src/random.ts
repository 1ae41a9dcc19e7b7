/** Gives a number from 0 up to, but not including, 1. */
export type Random = () => number

export function shuffled<T>(values: readonly T[], random: Random): T[] {
  return values
    .map((value) => ({ value, rank: random() }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ value }) => value)
}

/** A linear congruential generator, for simulations and tests: the same seed gives the same numbers. */
export function seeded(seed = 1): Random {
  let state = Math.imul(seed, 2654435761)
  return () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32
}
