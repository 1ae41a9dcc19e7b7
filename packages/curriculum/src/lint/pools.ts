import { chanceOfGuess } from '../guessing'
import { answersOf } from '../items'
import type { Item } from '../types'
import { when, type Rule } from './rule'

/** A pool is the items of one level of one topic. */
type PoolRule = Rule<Item[]>

const POOL_SIZE = 12
/** Spelling is where children with dyslexia need most practice. */
const SPELLING_POOL_SIZE = 24
const SPELLING_TOPIC = /-(doubles|accents|apostrophes|spelling(?!-syllables))/
const MOST_GUESSED = 0.4
const MOST_WITH_ONE_KEY = 7

function tally(values: string[]): [string, number][] {
  return [...new Set(values)].map((value) => [value, values.filter((other) => other === value).length])
}

export const poolIsFull: PoolRule = (pool) => {
  const least = SPELLING_TOPIC.test(pool[0]?.topicId ?? '') ? SPELLING_POOL_SIZE : POOL_SIZE
  return when(pool.length < least, `has ${pool.length} items, needs at least ${least}`)
}

export const poolResistsGuessing: PoolRule = (pool) => {
  const chance = pool.reduce((sum, item) => sum + chanceOfGuess(item), 0) / pool.length
  return when(
    chance > MOST_GUESSED,
    `a guess is right ${(chance * 100).toFixed(1)}% of the time, at most ${MOST_GUESSED * 100}%`,
  )
}

export const poolMixesTypes: PoolRule = (pool) => {
  const commonest = Math.max(0, ...tally(pool.map((item) => item.type)).map(([, count]) => count))
  return when(pool.length - commonest < 3, 'needs at least 3 items outside its main item type')
}

/** The limit is 7 in 12, and grows with the pool. */
export const keysVary: PoolRule = (pool) => {
  const limit = Math.floor((MOST_WITH_ONE_KEY * Math.max(pool.length, POOL_SIZE)) / POOL_SIZE)
  return tally(pool.map((item) => answersOf(item).join(', ').toLowerCase())).flatMap(([key, count]) =>
    when(count > limit, `"${key}" is the key ${count} times, at most ${limit}`),
  )
}
