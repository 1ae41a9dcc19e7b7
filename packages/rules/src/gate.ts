import type { Random } from './random'

export const GATE_HOLD_MS = 3000
/** An open gate closes after this long without use. */
export const GATE_IDLE_MS = 3 * 60_000

export type GateSum = [number, number]

/** Two 2-digit numbers whose units carry, which puts the sum beyond most young children. */
export function makeGateSum(random: Random): GateSum {
  const term = (): number => 10 * (1 + Math.floor(random() * 4)) + 5 + Math.floor(random() * 5)
  return [term(), term()]
}

/** Accepts spaces, and the digits of Arabic and Chinese keyboards. */
export function solvesGateSum([a, b]: GateSum, typed: string): boolean {
  const digits = typed
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\s/g, '')
  return /^\d+$/.test(digits) && Number(digits) === a + b
}
