// Usage: npm run simulate -- [children for each level]
import { loadCurriculum } from '@lapis/curriculum/src/load'
import { seeded } from '@lapis/rules'
import { Simulation, type Rates } from './simulation'

const DAYS = 60
const children = Number(process.argv[2] ?? 400)
const simulation = new Simulation(loadCurriculum(), seeded())

const percent = (share: number): string => `${(share * 100).toFixed(1)}%`
const describe = ({ levels, mean, highest }: Rates): string =>
  `${percent(mean)} over ${levels} levels; at most ${percent(highest.rate)}, on ${highest.topicId} level ${highest.level}`

console.log(`Guesses, learned within three sessions: ${describe(simulation.guessers(children))}`)
console.log(`One answer, learned within three sessions: ${describe(simulation.oneAnswerers(children))}`)
console.log(`Knows and slips, learned within two sessions: ${percent(simulation.knowers(children).mean)}`)
const { sessions, harder, longestRun } = simulation.failers(DAYS)
console.log(
  `Fails everything: ${harder} of ${sessions} steps harder; one level at most ${longestRun} times running`,
)
const waits = simulation.daysUntilMetAgain(DAYS)
const byDays = [...new Set(waits)]
  .sort((a, b) => a - b)
  .map((days) => `${days}: ${waits.filter((wait) => wait === days).length}`)
console.log(`Misses, by days until met again: ${byDays.join(', ')}`)
const { followed, expected } = simulation.fullPath()
console.log(
  `Knows everything: ${followed.filter((step, index) => step === expected[index]).length} of ${expected.length} steps in order`,
)
