import fc from 'fast-check'
import { NOTHING_SAVED, readCopy, writeCopy } from '..'
import formatOne from '../../fixtures/format-1.json'
import { reduce } from '../saved/reduce'
import { App } from '../testing/app'
import { TOPICS } from '../testing/content'
import { attempt, CHECK, HINT, NEXT, rightAnswer, tap, wrongAnswer } from '../testing/playing'
import { MemoryStore } from '../testing/store'

const PAYS = { first: 10, second: 5, shown: 0 }
const KEYS = [
  '*',
  'journal',
  'preferences',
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
  /** The last copy that a grown-up saved. */
  copy = null

  dispatch(event) {
    const before = this.history.at(-1)
    const context = {
      at: `${this.clock}:00.000Z`,
      date: this.clock.slice(0, 10),
      topics: TOPICS,
      newId: () => '',
    }
    // On a full store a delete gets through although the changes before it have not.
    if (event.type === 'profileDeleted')
      this.history.push(...this.history.map((saved) => reduce(saved, event, context)))
    this.history.push(reduce(before, event, context))
    expectFairChange(before, this.history.at(-1), event)
    return super.dispatch(event)
  }

  /** Does not wait for the store, so that events pile up behind reads and writes. */
  move(...moves) {
    for (const move of moves) void this.send('played', { item: this.item, move })
  }
}

/** Points rise by exactly what the event earned, and best stars never fall, unless an adult resets or restores them. */
function expectFairChange(before, after, event) {
  for (const { id, points } of before.profiles) {
    const [was, is] = [before.learners[id], after.learners[id]]
    if (event.type === 'childrenRestored') return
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
  run.profile && (run.session && run.session.status !== 'done' && run.item ? act(run) : run.start())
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
  remove: withProfile((run) => run.remove(run.profile.id)),
  change: withProfile((run, n) => run.switchTo(run.saved.profiles.at(n % run.saved.profiles.length).id)),
  create: (run) => run.create(`child-${++created}`),
  prefer: withProfile((run, n) => run.change({ sounds: n % 2 === 0 })),
  saveCopy: withProfile((run) => run.state.unread || (run.copy = writeCopy(run.saved, '2025-03-10'))),
  restore: (run) =>
    run.copy && run.dispatch({ type: 'childrenRestored', children: readCopy(run.copy).children }),
  fill: (run, n) => (run.store.capacity = n * 1000),
  failWrites: (run, n) => (run.store.failsWrite = keysOf(n)),
  recover: (run) => run.store.recover(),
}
const WEIGHTS = { answer: 6, answerFour: 4, miss: 3, recover: 3, kill: 4, saveCopy: 2, restore: 2 }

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
  await run.persistence.sync()
  if (!run.state.notSaved) run.history = run.history.slice(-1)
}

/** Checks what a healthy start would find, then starts on the very same data with some reads failing. */
async function killAndReopen(run, n) {
  const store = run.store.copy()
  const { saved } = await App.open(store.copy())
  expect(run.history.map(comparable)).toContain(comparable(saved))
  if (n <= KEYS.length) store.failsRead = keysOf(n)
  const reopened = Object.assign(new Run(store), { history: [saved], copy: run.copy })
  const opening = reopened.persistence.sync()
  store.failsWrite = () => n % 2 === 1
  await opening
  return reopened
}

/** A fresh install, or a device of format 1 whose migration was killed after this many writes. */
async function killedWhileOpening(writesLeft) {
  const stored = writesLeft === null ? {} : formatOne
  const { store } = await App.open(Object.assign(new MemoryStore(stored), { writesLeft }))
  return Object.assign(new Run(store), { history: [(await App.open(new MemoryStore(stored))).saved] })
}

test('under kills and failed reads and writes, the app reopens in a state that existed, and no point is lost or doubled', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 15, maxLength: 40 }),
      fc.option(fc.nat(6), { freq: 2 }),
      async (steps, migration) => {
        let run = await killAndReopen(await killedWhileOpening(migration), Infinity)
        await run.create('gio')
        for (const { action, n, ticks } of steps) {
          if (action === 'kill') run = await killAndReopen(run, n)
          else ACTIONS[action](run, n)
          await letStoreRun(run, ticks)
        }
        run.store.recover()
        await run.persistence.sync()
        expect(run.state.notSaved).toBe(false)
        // The whole state is compared, so the session that resumes is the one that was left.
        expect(comparable(run.saved)).toBe(comparable(run.history.at(-1)))
        expect((await run.restart()).saved).toEqual(run.saved)
      },
    ),
    { seed: 20250310, numRuns: 100 },
  )
})
