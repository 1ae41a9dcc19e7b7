import fc from 'fast-check'
import { NOTHING_SAVED } from '..'
import { reduce } from '../saved/reduce'
import { App } from '../testing/app'
import { TOPICS } from '../testing/content'
import { attempt, CHECK, HINT, NEXT, rightAnswer, tap, wrongAnswer } from '../testing/playing'

const PAYS = { first: 10, second: 5, shown: 0 }
const KEYS = [
  'journal',
  'profiles',
  'settings',
  'damage',
  'session',
  'progress',
  'missions',
  'badges',
  'draws',
]

/** A late read runs events again, which gives missions and badges new ids. */
const comparable = (saved) =>
  JSON.stringify(saved, (key, value) => {
    if (key === 'missions' || key === 'badges') return value.map((record) => ({ ...record, id: '' }))
    const isRecord = value && typeof value === 'object' && !Array.isArray(value)
    return isRecord ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1))) : value
  })

/** The app under test, beside the states that the same events give when storage is perfect. */
class Run extends App {
  /** Every state since the last one that is known to be stored. */
  history = [NOTHING_SAVED]

  dispatch(event) {
    const before = this.history.at(-1)
    const occasion = {
      at: `${this.clock}:00.000Z`,
      date: this.clock.slice(0, 10),
      topics: TOPICS,
      newId: () => '',
    }
    this.history.push(reduce(before, event, occasion))
    expectFairChange(before, this.history.at(-1), event)
    return super.dispatch(event)
  }

  /** Does not wait for the store, so that events pile up behind reads and writes. */
  move(...moves) {
    for (const move of moves) void this.send('played', { item: this.item, move })
  }
}

/** Points rise by exactly what the event earned, and best stars never fall, unless an adult resets them. */
function expectFairChange(before, after, event) {
  for (const { id, points } of before.profiles) {
    const [was, is] = [before.learners[id], after.learners[id]]
    if (!is || (event.type === 'progressReset' && event.profileId === id)) continue
    const ended = is.session?.id === was.session?.id && is.session?.outcomes[was.session.outcomes.length]
    const earned = (PAYS[ended] ?? 0) + (event.profileId === id ? (event.points ?? 0) : 0)
    expect(after.profiles.find((profile) => profile.id === id).points).toBe(points + earned)
    for (const { topicId, level, bestStars } of was.progress) {
      const record = is.progress.find((other) => other.topicId === topicId && other.level === level)
      expect(record.bestStars).toBeGreaterThanOrEqual(bestStars)
    }
  }
}

const inSession = (act) => (run) =>
  run.profile && (run.session && run.session.status !== 'done' ? act(run) : run.start())
const withProfile = (act) => (run, n) => run.profile && act(run, n)
const keysOf = (n) => (key) => n >= KEYS.length || key.startsWith(KEYS[n])
const answer = (run) => run.move(...attempt(run.item, rightAnswer), NEXT)
let created = 0

const ACTIONS = {
  answer: inSession(answer),
  answerFour: inSession((run) => [1, 2, 3, 4].forEach(() => answer(run))),
  miss: inSession((run) => run.move(...attempt(run.item, wrongAnswer))),
  fiddle: inSession((run) => run.move(CHECK, NEXT, HINT, tap(0))),
  pause: inSession((run) => run.send('sessionPaused')),
  start: withProfile((run, n) => run.start(TOPICS[n % 2].id)),
  game: withProfile((run) => [run.send('gameScored', { points: 10 }), run.send('gameFinished')]),
  reset: withProfile((run) => run.send('progressReset')),
  remove: withProfile((run) => run.dispatch({ type: 'profileDeleted', id: run.profile.id })),
  change: withProfile((run, n) =>
    run.change({ activeProfileId: run.saved.profiles.at(n % run.saved.profiles.length).id }),
  ),
  create: (run) => run.create(`child-${++created}`),
  failWrites: (run, n) => (run.store.failsWrite = keysOf(n)),
  recover: (run) => run.store.recover(),
}
const WEIGHTS = { answer: 6, answerFour: 4, miss: 3, recover: 3, kill: 4 }

const step = fc.record({
  action: fc.oneof(
    ...[...Object.keys(ACTIONS), 'kill'].map((name) => ({
      arbitrary: fc.constant(name),
      weight: WEIGHTS[name] ?? 1,
    })),
  ),
  n: fc.nat(KEYS.length + 3),
  /** How far the store gets before the next step. */
  ticks: fc.oneof(fc.nat(30), fc.constant(Infinity)),
})

async function letStoreRun(run, ticks) {
  if (ticks < Infinity) {
    for (let tick = 0; tick < ticks; tick++) await null
    return
  }
  await run.keeper.sync()
  if (!run.kept.notSaved) run.history = run.history.slice(-1)
}

/** Checks what a healthy start would find, then starts on the very same data with some reads failing. */
async function killAndReopen(run, n) {
  const store = run.store.copy()
  const { saved } = await App.open(store.copy())
  expect(run.history.map(comparable)).toContain(comparable(saved))
  if (n <= KEYS.length) store.failsRead = keysOf(n)
  const reopened = Object.assign(new Run(store), { history: [saved] })
  const opening = reopened.keeper.sync()
  store.failsWrite = () => n % 2 === 1
  await opening
  return reopened
}

test('under kills and failed reads and writes, the app reopens in a state that existed, and no point is lost or doubled', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 15, maxLength: 40 }), async (steps) => {
      let run = await killAndReopen(new Run((await App.open()).store), Infinity)
      await run.create('gio')
      for (const { action, n, ticks } of steps) {
        if (action === 'kill') run = await killAndReopen(run, n)
        else ACTIONS[action](run, n)
        await letStoreRun(run, ticks)
      }
      run.store.recover()
      await run.keeper.sync()
      expect(run.kept.notSaved).toBe(false)
      // The whole state is compared, so the session that resumes is the one that was left.
      expect(comparable(run.saved)).toBe(comparable(run.history.at(-1)))
      expect((await run.restart()).saved).toEqual(run.saved)
    }),
    { seed: 20250310, numRuns: 150 },
  )
})
