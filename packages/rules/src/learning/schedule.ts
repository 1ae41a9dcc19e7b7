// When a level is next due in the warm-up. The unit of memory is the level, since its items share one rule.
import { fsrs, Rating } from 'ts-fsrs'
import type { FirstTry, Mastery } from './record'

const DAY_MS = 86_400_000
const LONGEST_GAP_DAYS = 180
const MISSES_KEPT = 3

/** Days are YYYY-MM-DD, which JavaScript reads as UTC, so no day is longer than another. */
export function daysAfter(day: string, days: number): string {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10)
}

function ratingOf(tries: FirstTry[]): Rating {
  const right = tries.filter((tried) => tried.right)
  if (right.length * 2 <= tries.length) return Rating.Again
  return right.every(({ guess }) => guess !== null) && right.length === tries.length
    ? Rating.Good
    : Rating.Hard
}

/** A level with a miss to make good is due tomorrow. Any other is due when FSRS expects it to fade. */
export function rescheduled(
  before: Partial<Mastery>,
  tries: FirstTry[],
  today: string,
): Pick<Mastery, 'dueOn' | 'memory' | 'missed'> {
  const scheduler = fsrs({ enable_short_term: false, maximum_interval: LONGEST_GAP_DAYS })
  // A clock that was set back makes no time pass.
  const elapsed = Math.max(0, (Date.parse(today) - Date.parse(before.memory?.on ?? today)) / DAY_MS)
  const { stability, difficulty } = scheduler.next_state(before.memory ?? null, elapsed, ratingOf(tries))
  const rounded = (value: number): number => Number(value.toPrecision(3))
  const memory = { stability: rounded(stability), difficulty: rounded(difficulty), on: today }
  // Getting an item right minutes after its answer was shown doesn't make the miss good.
  const replaces = ({ right }: FirstTry): boolean => !right || elapsed > 0
  const missed = [
    ...(before.missed ?? []).filter((id) => !tries.some((tried) => tried.itemId === id && replaces(tried))),
    ...tries.filter(({ right }) => !right).map(({ itemId }) => itemId),
  ].slice(-MISSES_KEPT)
  return missed.length > 0
    ? { memory, missed, dueOn: daysAfter(today, 1) }
    : { memory, missed: undefined, dueOn: daysAfter(today, scheduler.next_interval(stability, elapsed)) }
}
