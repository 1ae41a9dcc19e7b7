import { GRADES, LEVELS } from '@lapis/curriculum'
import { loadCurriculum } from '@lapis/curriculum/src/load'
import {
  greenAtResult,
  isAssessmentOpen,
  learnedLevels,
  levelProgress,
  nextStep,
  planKey,
  readCopy,
  seeded,
  stepAfter,
  stepOnCard,
  writeCopy,
} from '@lapis/rules'
import fc from 'fast-check'
import { rightAtRate, SimulatedChild } from './child'
import { Simulation } from './simulation'

const content = loadCurriculum()
const { topics } = content
const simulation = () => new Simulation(content, seeded())

// `npm run simulate` has enough children on each level to judge the worst one.
describe('a simulated child who', () => {
  test('guesses is seldom counted as having learned', () => {
    expect(simulation().guessers(5).mean).toBeLessThanOrEqual(0.03)
  })

  test('always gives one answer is seldom counted as having learned', () => {
    expect(simulation().oneAnswerers(10).mean).toBeLessThanOrEqual(0.03)
  })

  test('knows a level and slips has learned it within two sessions', () => {
    expect(simulation().knowers(5).mean).toBeGreaterThanOrEqual(0.9)
  })

  test('fails everything is never led higher, nor held on one level', () => {
    expect(simulation().failers(8)).toMatchObject({ harder: 0, longestRun: 3 })
  })

  test('misses an item meets its level again within three days', () => {
    const waits = simulation().daysUntilMetAgain(10)
    expect(waits.length).toBeGreaterThan(100)
    expect(Math.max(...waits)).toBeLessThanOrEqual(3)
  })

  test('knows everything meets every level, every Review and the final, in order', () => {
    const { followed, expected } = simulation().fullPath()
    expect(followed).toEqual(expected)
  })
})

/** Where a button of Result really leads. Next level may lead to a card or the map, and green goes on from there. */
function stepFromResult(finished, journey) {
  const step = nextStep(journey).plan
  const button = greenAtResult(finished, step, topics)
  if (button !== 'next') return button === 'again' ? finished : step
  const topic = topics.find(({ id }) => id === finished.topicId)
  const after = stepAfter(topic, finished.level, topics)
  if (after.to === 'level') return { ...finished, level: after.level }
  return after.to === 'topic'
    ? stepOnCard(journey, after.topicId).plan
    : { kind: 'review', grade: topic.grade }
}

test('after any history there is a next step, and Home, the map, its card and Result all lead to it', () => {
  const chosen = fc.oneof(
    fc.record({
      kind: fc.constant('topic'),
      topicId: fc.constantFrom(...topics.map(({ id }) => id)),
      level: fc.constantFrom(...LEVELS),
    }),
    fc.constantFrom({ kind: 'final' }, ...GRADES.map((grade) => ({ kind: 'review', grade }))),
  )
  const visit = fc.record({
    plan: fc.oneof({ arbitrary: fc.constant(null), weight: 5 }, { arbitrary: chosen, weight: 1 }),
    rate: fc.constantFrom(0, 0.6, 1, 1, 1),
    days: fc.constantFrom(0, 0, 0, 0, 1, 9, -2),
  })
  const history = fc.array(visit, { maxLength: 70, size: 'max' })
  fc.assert(
    fc.property(fc.constantFrom(...GRADES), history, (grade, visits) => {
      const child = new SimulatedChild(content, seeded(), grade)
      for (const { plan, rate, days } of visits) {
        const finished = child.play(plan ?? child.green, rightAtRate(rate))
        child.sleep(days)
        const { journey } = child
        // Home and the map show this step as it is.
        const step = nextStep(journey).plan
        expect(planKey(stepFromResult(finished, journey))).toBe(planKey(step))
        if (step.kind !== 'topic') {
          expect(isAssessmentOpen(step, journey, topics)).toBe(true)
          continue
        }
        expect(stepOnCard(journey, step.topicId).plan).toEqual(step)
        // Green climbs only from learned levels, and never to a level that was set aside today.
        const learned = learnedLevels(journey.mastery, step.topicId)
        if (!learned.includes(step.level))
          expect(learned).toEqual(expect.arrayContaining(LEVELS.slice(0, step.level - 1)))
        expect(levelProgress(journey.mastery, step.topicId, step.level)?.restedOn).not.toBe(child.today)
      }
      // Whatever the rules have stored is valid, and a copy holds it.
      expect(readCopy(writeCopy(child.saved, child.today)).children[0].learner).toEqual(child.learner)
    }),
    { seed: 1, numRuns: 40 },
  )
})
