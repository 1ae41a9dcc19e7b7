import { answersOf } from '../items'
import type { Item } from '../types'
import { when, type Rule } from './rule'

/** A pool is the items of one level of one topic. */
type PoolRule = Rule<Item[]>

const POOL_SIZE = 12
const MOST_WITH_ONE_KEY = 7

function tally(values: string[]): [string, number][] {
  return [...new Set(values)].map((value) => [value, values.filter((other) => other === value).length])
}

export const poolIsFull: PoolRule = (pool) =>
  when(pool.length < POOL_SIZE, `has ${pool.length} items, needs at least ${POOL_SIZE}`)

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
