import { LEVELS } from '@lapis/curriculum'
import {
  drawItems,
  greenAtResult,
  isAssessmentOpen,
  isLearned,
  lastResult,
  levelsToWorkOn,
  nextStep,
  planKey,
  prepareSession,
  stepOnCard,
  storedBreakdown,
  topicsOfGrade,
  warmupLevels,
} from '..'
import released from '../../fixtures/released-ids.json'
import { App, times } from '../testing/app'
import { banana, choice, ITEMS, played, sort, TOPICS, trueFalse, twoGaps } from '../testing/content'
import { after, attempt, HINT, rightAnswer, seeded, SEEDS, wrongAnswer } from '../testing/playing'
import { MemoryStore } from '../testing/store'
import { countConfusions } from './confusions'
import { withDraw } from './draws'
import { estimateAfter } from './estimate'
import { milestonesFromFormat1 } from './migrate'
import { daysAfter, rescheduled } from './schedule'

const today = (app) => app.clock.slice(0, 10)
const sleep = (app, days = 1) => (app.clock = `${daysAfter(today(app), days)}T10:00`)
const journeyOf = (app) => ({ ...app.learner, topics: TOPICS, startGrade: 2, today: today(app) })
const named = ({ plan, reason }) => `${planKey(plan)} ${reason}`
const green = (app) => named(nextStep(journeyOf(app)))
const due = (app) => warmupLevels(app.learner, TOPICS, today(app))

async function open(app, plan) {
  const start = { ...journeyOf(app), id: `s${app.random()}`, profileId: 'gio', learner: app.learner }
  const { topicIds, deal } = prepareSession(plan, { ...start, random: app.random })
  const session = deal(ITEMS.filter(({ topicId }) => topicIds.includes(topicId)))
  await app.send('sessionStarted', { session })
  await app.move({ type: 'lesson', at: null })
  return session
}

async function playThrough(app, plan, misses = 0) {
  const session = await open(app, plan)
  await app.answer(...times(misses, 'shown'), ...times(session.itemIds.length - misses, 'first'))
  return session
}

const levelOf = (topicId, level = 1) => ({ kind: 'topic', topicId, level })

async function learn(app, ...topicIds) {
  for (const topicId of topicIds) for (const level of LEVELS) await app.finish(5, topicId, level)
}

async function fail(app, sessions, topicId, level = 1) {
  for (let count = 0; count < sessions; count++) await app.finish(0, topicId, level)
}

describe('the estimate', () => {
  const tries = (right, guess) => [0, 1, 2, 3, 4].map((index) => ({ right: index < right, guess }))

  test('rises less for a right answer that is easy to guess', () => {
    expect(estimateAfter(undefined, tries(4, 0.5))).toBeCloseTo(0.34)
    expect(estimateAfter(undefined, tries(4, 0.1))).toBeGreaterThan(0.9)
  })

  test('leaves out a try that came after the clue, and no other help', () => {
    const tryAfter = (...help) => after(choice, ...help, ...attempt(choice, rightAnswer)).firstTries
    expect(estimateAfter(undefined, tryAfter(HINT, HINT))).toBe(estimateAfter(undefined, []))
    expect(estimateAfter(undefined, tryAfter(HINT))).toBeGreaterThan(estimateAfter(undefined, []))
  })

  test('lets two good sessions outweigh any bad start', () => {
    expect(estimateAfter(estimateAfter(0, tries(4, 0.25)), tries(4, 0.25))).toBeGreaterThan(0.9)
  })
})

test('five first tries learn a level even where guessing is easy, and it stays learned', async () => {
  const app = await App.with('gio')
  const coins = ITEMS.filter(({ type, topicId }) => type === 'trueFalse' && topicId === 'g2-t1').slice(0, 5)
  await app.deal({ topicId: 'g2-t1' }, coins)
  await app.answer(...times(5, 'first'))
  await fail(app, 4, 'g2-t1')
  expect(isLearned(app.learner.mastery[0])).toBe(true)
})

describe('green leads', () => {
  test("from the starting grade's first level to the next level, topic, Review and grade", async () => {
    const app = await App.with('gio')
    expect(green(app)).toBe('g2-t1 1 new')
    await app.finish(5, 'g2-t1', 1)
    expect(green(app)).toBe('g2-t1 2 harder')
    await learn(app, 'g2-t1', 'g2-t3')
    expect(green(app)).toBe('g2-t4 1 new')
    await learn(app, 'g2-t4', 'g2-t5', 'g2-t6')
    expect(green(app)).toBe('g2-t2 1 new')
    await learn(app, 'g2-t2')
    expect(green(app)).toBe('review 2 review')
    await playThrough(app, { kind: 'review', grade: 2 }, 3)
    expect(green(app)).toBe('g3-t1 1 new')
  })

  test('to the saved session, and to the lowest level that is not learned', async () => {
    const app = await App.with('gio')
    await app.start('g4-t2', 3)
    expect(green(app)).toBe('g4-t2 3 resume')
    await app.answer(...times(5, 'first'))
    expect(green(app)).toBe('g4-t2 1 lowest')
  })

  test('after weak sessions to the level, its lesson, what it rests on, and back on a later day', async () => {
    const app = await App.with('gio')
    const seen = []
    for (let count = 0; count < 3; count++) {
      const { lessonAt } = await playThrough(app, levelOf('g2-t2'), 5)
      seen.push([lessonAt === 0, green(app)])
    }
    expect(seen).toEqual([
      [true, 'g2-t2 1 again'],
      [false, 'g2-t2 1 lesson'],
      [true, 'g1-t4 1 foundation'],
    ])
    expect(named(stepOnCard(journeyOf(app), 'g2-t2'))).toBe('g1-t4 1 foundation')
    await learn(app, 'g1-t4')
    expect(green(app)).toBe('g2-t3 1 new')
    sleep(app)
    expect(green(app)).toBe('g2-t2 1 back')
  })

  test('to the easier level in place of one that is set aside, even on the next day', async () => {
    const app = await App.with('gio')
    await app.finish(5, 'g2-t2', 1)
    await fail(app, 3, 'g2-t2', 2)
    sleep(app)
    expect(green(app)).toBe('g2-t2 1 known')
    await app.finish(5, 'g2-t2', 1)
    expect(green(app)).toMatch(/^g2-t2 2/)
  })

  test('on to other topics when two levels keep being set aside', async () => {
    const app = await App.with('gio')
    const days = []
    for (let day = 0; day < 6; day++, sleep(app)) {
      const { topicId } = nextStep(journeyOf(app)).plan
      await fail(app, 3, topicId)
      days.push(topicId)
    }
    expect(days).toEqual(['g2-t1', 'g2-t2', 'g1-t4', 'g2-t1', 'g2-t2', 'g1-t4'])
    expect(green(app)).toBe('g2-t1 1 back')
    await fail(app, 3, 'g2-t1')
    expect(green(app)).toBe('g2-t3 1 change')
  })

  test('away from a level that is neither weak nor learned', async () => {
    const app = await App.with('gio')
    for (let count = 0; count < 3; count++) {
      await app.deal(
        { topicId: 'g2-t1' },
        times(
          5,
          ITEMS.find(({ type }) => type === 'trueFalse'),
        ),
      )
      await app.answer('first', 'first', 'first', 'shown', 'shown')
    }
    expect(green(app)).toBe('g2-t2 1 change')
  })

  test('once more to a Review that was taken early', async () => {
    const app = await App.with('gio')
    await playThrough(app, { kind: 'review', grade: 2 })
    await learn(app, ...topicsOfGrade(TOPICS, 2).map(({ id }) => id))
    expect(green(app)).toBe('review 2 review')
  })

  test('past a topic that an update has removed', () => {
    const mastery = [{ topicId: 'gone', level: 1, estimate: 0.1, run: 1, dueOn: '2025-01-01' }]
    const learner = { mastery, progress: [], results: [], milestones: {}, session: null }
    expect(named(nextStep({ ...learner, topics: TOPICS, startGrade: 1, today: '2025-03-10' }))).toBe(
      'g1-t1 1 new',
    )
    expect(warmupLevels(learner, TOPICS, '2025-03-10')).toEqual([])
  })
})

test.each([
  [levelOf('g1-t1', 2), levelOf('g1-t1', 2), 'again'],
  [levelOf('g1-t1', 2), levelOf('g1-t1', 3), 'next'],
  [levelOf('g1-t1', 2), levelOf('g1-t1', 1), 'step'],
  [levelOf('g1-t1', 3), levelOf('g1-t2', 1), 'next'],
  [levelOf('g1-t6', 3), { kind: 'review', grade: 1 }, 'next'],
  [levelOf('g1-t6', 3), levelOf('g1-t2', 1), 'step'],
])("Result's green button after %j, for %j, is %s", (finished, step, button) => {
  expect(greenAtResult(finished, step, TOPICS)).toBe(button)
})

describe('a draw', () => {
  test('shows a whole pool of 20 in four sessions', () => {
    const pool = Array.from({ length: 20 }, (_, n) => ({ ...choice, id: `g1-t1-${101 + n}` }))
    let draws = []
    const shown = [1, 2, 3, 4].flatMap((seed) => {
      const itemIds = drawItems(pool, draws[0], seeded(seed)).map(({ id }) => id)
      draws = withDraw(draws, { topicId: 'g1-t1', level: 1, itemIds })
      return itemIds
    })
    expect(new Set(shown).size).toBe(20)
  })

  test('holds both answers of a two-answer level, however rare one is', () => {
    const pool = Array.from({ length: 12 }, (_, n) => ({
      ...trueFalse,
      id: `${n}`,
      answer: n ? 'Vero' : 'Falso',
    }))
    for (const seed of SEEDS) {
      const drawn = drawItems(pool, { itemIds: ['0'] }, seeded(seed))
      expect([new Set(drawn).size, new Set(drawn.map(({ answer }) => answer)).size]).toEqual([5, 2])
    }
  })
})

describe('the warm-up', () => {
  test('brings a miss back the next day, pays points, gives no stars and comes once a day', async () => {
    const app = await App.with('gio')
    const { itemIds } = await playThrough(app, levelOf('g2-t1'), 1)
    expect(due(app)).toEqual([])
    sleep(app)
    const { progress } = app.learner
    const warmup = await playThrough(app, { kind: 'warmup' }, 1)
    expect(new Set(warmup.itemIds).size).toBe(5)
    expect(warmup).toMatchObject({ lessonAt: null, itemIds: expect.arrayContaining([itemIds[0]]) })
    expect([app.profile.points, app.learner.progress, due(app)]).toEqual([80, progress, []])
    sleep(app)
    expect(due(app)[0].missed).toEqual([warmup.itemIds[0]])
  })

  test('takes the misses of a session that was given up, but none of a level never played', async () => {
    const app = await App.with('gio')
    await app.finish(5, 'g2-t1')
    await app.start('g2-t1')
    await app.answer('second')
    await playThrough(app, { kind: 'review', grade: 3 }, 15)
    sleep(app)
    expect(due(app).map(({ topicId }) => topicId)).toEqual(['g2-t1'])
  })

  test('is five items after a year away, with the misses first', async () => {
    const app = await App.with('gio')
    await learn(app, 'g2-t1', 'g2-t2', 'g2-t3')
    await app.finish(2, 'g2-t4')
    sleep(app, 365)
    expect(due(app).map(({ topicId }) => topicId)).toEqual(['g2-t4', 'g2-t1', 'g2-t1', 'g2-t1', 'g2-t2'])
    expect((await open(app, { kind: 'warmup' })).itemIds).toHaveLength(5)
  })

  test('asks a known level at growing intervals, and survives a clock that goes back', () => {
    const right = [{ itemId: 'a', right: true, guess: 0.3 }]
    let record = { dueOn: '2025-01-01' }
    const gaps = [1, 2, 3, 4].map(() => {
      const day = record.dueOn
      record = rescheduled(record, right, day)
      return (Date.parse(record.dueOn) - Date.parse(day)) / 86_400_000
    })
    expect(gaps).toEqual([2, 11, 46, 163])
    expect(rescheduled(record, right, '2024-01-01').dueOn).toMatch(/^2024/)
  })
})

describe('for a grown-up', () => {
  test.each([
    [choice, { given: 'e', wanted: 'è' }],
    [twoGaps, { given: 'lo', wanted: 'il' }],
    [banana, { given: 'NA-BA-NA', wanted: 'BA-NA-NA' }],
    [sort, { given: 'giochi', wanted: 'frutta' }],
    [trueFalse, undefined],
  ])('a wrong first try names its confusion (%#)', (item, confusion) => {
    const { firstTries } = after(item, ...attempt(item, wrongAnswer), ...attempt(item, wrongAnswer))
    expect(firstTries.map((tried) => tried.confusion)).toEqual([confusion])
  })

  test('confusions are counted whatever their case, the commonest first, within a bound', () => {
    const mistakes = ['a', 'A', ...'bcdefghij', 'a'].map((given) => ({ confusion: { given, wanted: 'ha' } }))
    const counted = countConfusions([], mistakes)
    expect([counted[0], counted.length]).toEqual([{ given: 'a', wanted: 'ha', times: 3 }, 6])
  })

  test('the three least known levels come first', async () => {
    const app = await App.with('gio')
    for (const [index, firstTries] of [5, 2, 0, 3, 1].entries())
      await app.finish(firstTries, `g2-t${index + 1}`)
    const levels = levelsToWorkOn(app.learner.mastery, TOPICS)
    expect(levels.map(({ topicId }) => topicId)).toEqual(['g2-t3', 'g2-t5', 'g2-t2'])
  })

  test("a Review's last breakdown keeps its counts after a restart", async () => {
    const app = await App.with('gio')
    const review = { kind: 'review', grade: 2 }
    await playThrough(app, review)
    await playThrough(app, review, 4)
    const { results } = (await app.restart()).learner
    const { scores, counted } = storedBreakdown(lastResult(results, review), TOPICS)
    const sum = (field) => scores.reduce((total, score) => total + score[field], 0)
    expect([counted, sum('right'), sum('total')]).toEqual([true, 11, 15])
    expect(storedBreakdown(results[0], TOPICS).counted).toBe(false)
  })
})

describe('after an update', () => {
  const review = { kind: 'review', grade: 3 }

  test('a Review that was open stays open, until a reset', async () => {
    const app = await App.with('gio')
    const more = [...TOPICS, { id: 'g3-new', grade: 3, restsOn: [] }]
    for (const { id } of topicsOfGrade(TOPICS, 3)) {
      expect(isAssessmentOpen(review, app.learner, TOPICS)).toBe(false)
      await app.finish(0, id)
    }
    expect(isAssessmentOpen(review, (await app.restart()).learner, more)).toBe(true)
    await app.send('progressReset')
    expect([app.learner.mastery, app.learner.milestones]).toEqual([[], {}])
  })

  test("format 1's Reviews are open by the 54 topics that it had", () => {
    const added =
      /spelling-gn-gli|spelling-sc|word-meanings|verb-kinds|g5-punctuation|compounds|word-classes|minimal/
    const progress = Object.keys(released).flatMap((id) => (added.test(id) ? [] : played(id)))
    expect([progress.length, milestonesFromFormat1(progress)]).toEqual([54, { openReviews: [1, 2, 3, 4, 5] }])
    for (const lacking of progress) {
      const { openReviews } = milestonesFromFormat1(progress.filter((record) => record !== lacking))
      expect(openReviews).not.toContain(Number(lacking.topicId[1]))
    }
  })

  test("format 1's two stars count as learned, and its stars and points stay", async () => {
    const profile = { id: 'gio', name: 'Gio', avatarColor: 1, startGrade: 2, points: 70, playerLevel: 1 }
    const progress = [played('g2-t1', 1, { bestStars: 2 }), played('g2-t1', 2, { bestStars: 1, attempts: 2 })]
    const store = new MemoryStore()
    const put = (key, data) => store.set(key, JSON.stringify({ version: 1, data }))
    await put('profiles', [{ ...profile, createdAt: progress[0].updatedAt }])
    await put('progress:gio', progress)
    const app = await (await App.open(store)).restart()
    expect([app.profile.points, app.learner.progress, app.saved.damage]).toEqual([70, progress, []])
    expect(green(app)).toBe('g2-t1 2 lesson')
  })
})
