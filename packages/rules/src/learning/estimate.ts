// Bayesian knowledge tracing: the chance that a child knows a level, from their first tries on it.
import type { FirstTry } from './record'

export const FIRST_ESTIMATE = 0.2
export const LEARNED_ESTIMATE = 0.9

/** How often a child who knows the level misses all the same. */
const SLIP = 0.1
/** A child who half knows a level rules out some answers, so no item is taken to be harder to guess than this. */
const LEAST_GUESS = 0.2
/** The chance of learning the level from one session to the next. It keeps a bad start from weighing for ever. */
const LEARNING = 0.1

function afterTry(known: number, { right, guess }: FirstTry): number {
  if (guess === null) return known
  const luck = Math.max(guess, LEAST_GUESS)
  const ifKnown = known * (right ? 1 - SLIP : SLIP)
  return ifKnown / (ifKnown + (1 - known) * (right ? luck : 1 - luck))
}

/** The estimate after a session. `before` is undefined for the level's first one. */
export function estimateAfter(before: number | undefined, tries: FirstTry[]): number {
  return tries.reduce(afterTry, before === undefined ? FIRST_ESTIMATE : before + (1 - before) * LEARNING)
}
