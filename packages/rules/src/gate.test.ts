import { makeGateSum, solvesGateSum } from '.'
import { seeded, SEEDS } from './testing/playing'

test("the gate's sum varies, and has two 2-digit numbers whose units carry", () => {
  const sums = [() => 0, () => 0.999999, ...SEEDS.map((seed) => seeded(seed))].map(makeGateSum)
  for (const [a, b] of sums) {
    expect(`${a}+${b}=${a + b}`).toMatch(/^\d\d\+\d\d=\d\d$/)
    expect((a % 10) + (b % 10)).toBeGreaterThan(9)
  }
  expect(new Set(sums.map(String)).size).toBeGreaterThan(25)
})

test.each(['65', ' 6 5 ', '٦٥', '۶۵', '６５'])('27 + 38 is solved by "%s"', (typed) => {
  expect(solvesGateSum([27, 38], typed)).toBe(true)
})

test.each(['', '55', '650', '27+38', '65a', '0x41', '6.5e1', '-65'])(
  '27 + 38 is not solved by "%s"',
  (typed) => {
    expect(solvesGateSum([27, 38], typed)).toBe(false)
  },
)
