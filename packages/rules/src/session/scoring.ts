import type { Outcome, Session } from './record'

export const POINTS_PER_LEVEL = 200
export const POINTS: Record<Outcome, number> = { first: 10, second: 5, shown: 0 }

export function pointsFor(outcomes: Outcome[]): number {
  return outcomes.reduce((sum, outcome) => sum + POINTS[outcome], 0)
}

/** What a move pays. An item pays in the very move that ends it, so it pays once. */
export function pointsBetween(before: Session, after: Session): number {
  return pointsFor(after.outcomes.slice(before.outcomes.length))
}

export function starsFor(correctFirstTry: number): number {
  return Math.ceil(correctFirstTry / 2)
}

export function playerLevelFor(points: number): number {
  return Math.floor(points / POINTS_PER_LEVEL) + 1
}
