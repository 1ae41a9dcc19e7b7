import { App, times } from '../testing/app'
import { played } from '../testing/content'
import { attempt, CHECK, NEXT, rightAnswer } from '../testing/playing'
import { keysOf } from './keys'

const failingReads =
  (...keys) =>
  (store) =>
    (store.failsRead = (key) => keys.includes(key))
const settle = () => new Promise(setImmediate)
const score = (app, points) => app.send('gameScored', { points })
const notices = (app) => app.saved.damage.filter(({ dismissed }) => !dismissed).map(({ key }) => key)
const summary = ({ profile, session, learner }) => ({
  points: profile.points,
  answered: session.outcomes.length,
  attempts: learner.progress.map(({ attempts }) => attempts),
  missions: learner.missions.map(({ progress }) => progress),
  badges: learner.badges.length,
})
const BEFORE_FIFTH = { points: 40, answered: 4, attempts: [], missions: [0, 0, 0], badges: 0 }
const AFTER_FIFTH = { points: 50, answered: 5, attempts: [1], missions: [1, 3, 1], badges: 2 }

let app
beforeEach(async () => {
  app = await App.with('gio')
})

async function recover() {
  app.store.recover()
  await app.change({ sounds: false })
}

/** The stores left by a kill after each write of a right fifth answer. */
async function killsDuringFifthAnswer() {
  await app.send('dayOpened')
  await app.start()
  await app.answer(...times(4, 'first'))
  await app.move(...attempt(app.item, rightAnswer).slice(0, -1))
  const stores = await app.killedAtEachWrite((dying) => dying.move(CHECK))
  expect(stores.length).toBeGreaterThan(5)
  return stores
}

describe('a kill', () => {
  test('during the fifth answer reopens before it or after it, and going on pays it once', async () => {
    for (const [writes, store] of (await killsDuringFifthAnswer()).entries()) {
      const reopened = await App.open(store)
      expect(summary(reopened)).toEqual(writes === 0 ? BEFORE_FIFTH : AFTER_FIFTH)
      expect(store.data.has('journal')).toBe(false)
      await reopened.move(CHECK, NEXT)
      const reloaded = await reopened.restart()
      await reloaded.send('sessionResumed')
      await reloaded.move(CHECK, NEXT)
      expect([summary(reloaded), reloaded.session.status]).toEqual([AFTER_FIFTH, 'done'])
    }
  })

  test('while a journal is being replayed loses nothing', async () => {
    const stores = await killsDuringFifthAnswer()
    for (const writesLeft of stores.keys()) {
      const dying = await App.open(Object.assign(stores[2].copy(), { writesLeft }))
      expect(summary(await dying.restart())).toEqual(AFTER_FIFTH)
    }
  })

  test('during a delete leaves that profile whole or gone, and the other unchanged', async () => {
    await app.finish(5)
    await app.create('ada')
    await app.finish(3)
    const stores = await app.killedAtEachWrite((dying) =>
      dying.dispatch({ type: 'profileDeleted', id: 'ada' }),
    )
    expect(stores.length).toBeGreaterThan(4)
    expect((await App.open(stores[0])).saved).toEqual(app.saved)
    for (const store of stores.slice(1)) {
      expect((await App.open(store)).saved).toEqual({
        profiles: [app.saved.profiles[0]],
        settings: { activeProfileId: 'gio' },
        damage: [],
        learners: { gio: app.saved.learners.gio },
      })
      expect([...store.data.keys()].join()).not.toContain('ada')
    }
  })

  test('during a reset clears all or nothing', async () => {
    await app.finish(5)
    const stores = await app.killedAtEachWrite((dying) => dying.send('progressReset'))
    for (const [writes, store] of stores.entries()) {
      const { profile, learner } = await App.open(store)
      expect([profile.points, learner.progress.length, learner.badges.length]).toEqual(
        writes ? [0, 0, 0] : [50, 1, 2],
      )
    }
  })
})

describe('a failed read', () => {
  test.each(['*', 'journal', 'profiles', 'settings', 'progress:gio', 'session:gio', 'preferences:gio'])(
    'of %s is reported, writes nothing, and is made good by another try',
    async (key) => {
      await app.finish(5)
      const { saved } = app
      app = await app.restart(failingReads(key))
      expect(app.state).toMatchObject({ unread: true, notSaved: false })
      app.store.recover()
      await app.persistence.sync()
      expect([app.state, app.store.written]).toEqual([
        { saved, unread: false, notSaved: false, newerData: false },
        [],
      ])
    },
  )

  test('of the profiles is not "none": one created meanwhile joins the stored ones', async () => {
    await score(app, 500)
    app = await app.restart(failingReads('profiles'))
    await app.create('ada')
    await score(app, 10)
    expect([app.state.notSaved, app.store.written]).toEqual([true, []])
    await recover()
    expect(app.state.notSaved).toBe(false)
    expect((await app.restart()).saved.profiles).toMatchObject([
      { id: 'gio', points: 500 },
      { id: 'ada', points: 10 },
    ])
  })

  test('of 3 stars in 4 attempts, then a 1-star session, ends as 3 stars in 5 attempts', async () => {
    app.store.put('progress:gio', [played('g1-t1', 1, { attempts: 4 })])
    app = await app.restart(failingReads('progress:gio'))
    await app.finish(1)
    expect(app.store.written).not.toContain('progress:gio')
    await recover()
    app = await app.restart()
    expect([app.learner.progress, app.profile.points]).toMatchObject([[{ bestStars: 3, attempts: 5 }], 10])
  })

  test("of one profile's key does not stop another profile's saving", async () => {
    await app.create('ada')
    app = await app.restart(failingReads('progress:gio'))
    await app.finish(5)
    expect((await app.restart()).profile.points).toBe(50)
  })

  test('of the settings keeps the stored ones under those changed meanwhile', async () => {
    await app.change({ font: 'dyslexic', textScale: 1.25 })
    app = await app.restart(failingReads('preferences:gio'))
    await app.change({ textScale: 1.5 })
    await recover()
    expect((await app.restart()).learner.preferences).toMatchObject({ font: 'dyslexic', textScale: 1.5 })
  })

  test('of the session does not let it outlive a reset', async () => {
    await app.start()
    app = await app.restart(failingReads('session:gio'))
    await app.send('progressReset')
    await recover()
    expect((await app.restart()).session).toBeNull()
  })

  test.each(['session:gio', 'settings'])('of %s leaves nothing of a deleted profile', async (key) => {
    await app.start()
    app = await app.restart(failingReads(key))
    await app.dispatch({ type: 'profileDeleted', id: 'gio' })
    await recover()
    expect(JSON.stringify(app.store.dump())).not.toContain('gio')
  })

  test('of the journal stops all writing, and the answer that it holds pays once', async () => {
    for (const store of await killsDuringFifthAnswer()) {
      failingReads('journal')(store)
      app = await App.open(store)
      await app.move(CHECK, NEXT)
      await score(app, 10)
      expect([app.state.notSaved, store.written]).toEqual([true, []])
      await recover()
      expect(summary(await app.restart())).toEqual({ ...AFTER_FIFTH, points: 60 })
    }
  })
})

describe('a slow store', () => {
  test('that is still writing 10 points when 10 more come reopens with 20', async () => {
    const release = app.store.slowDown()
    const first = score(app, 10)
    await settle()
    app.store.recover()
    const second = score(app, 10)
    await settle()
    expect([app.profile.points, app.store.valueAt('profiles')[0].points]).toEqual([20, 0])
    release()
    await Promise.all([first, second])
    expect((await app.restart()).profile.points).toBe(20)
  })

  test('that is still reading counts each event of the wait once', async () => {
    await app.finish(5)
    app = await app.restart(failingReads('badges:gio'))
    app.store.recover()
    const release = app.store.slowDown()
    const first = score(app, 10)
    await settle()
    const second = score(app, 5)
    release()
    await Promise.all([first, second])
    expect([app.profile.points, (await app.restart()).profile.points]).toEqual([65, 65])
  })
})

describe('a failed write', () => {
  test.each(['', 'journal', 'profiles', 'session:gio'])(
    'of keys starting "%s" lets a whole session go on, and one change later all is stored once',
    async (failing) => {
      app.store.failsWrite = (key) => key.startsWith(failing)
      await app.finish(5)
      expect([summary(app), app.state.notSaved]).toEqual([AFTER_FIFTH, true])
      await recover()
      expect([app.state.notSaved, app.store.data.has('journal')]).toEqual([false, false])
      expect(summary(await app.restart())).toEqual(AFTER_FIFTH)
    },
  )

  test('that leaves a journal behind does not let it undo later points', async () => {
    app.store.failsWrite = (key) => key === 'journal' && app.store.data.has(key)
    await app.finish(5)
    await recover()
    await score(app, 10)
    expect((await app.restart()).profile.points).toBe(60)
  })
})

describe('a delete on a full store', () => {
  beforeEach(async () => {
    await app.finish(5)
    await app.create('ada')
    await app.finish(3)
  })

  test('makes its own room', async () => {
    app.store.capacity = JSON.stringify(app.store.dump()).length
    await app.remove('ada')
    expect(app.state.notSaved).toBe(false)
    expect(JSON.stringify(app.store.dump())).not.toContain('ada')
  })

  test('holds even if nothing can be written, and is tidied up once there is room', async () => {
    const { gio } = app.saved.learners
    app.store.capacity = 0
    await app.remove('ada')
    app = await app.restart((store) => (store.capacity = 0))
    expect([app.saved.learners, app.profile.points, app.saved.damage]).toEqual([{ gio }, 50, []])
    expect(JSON.stringify((await app.restart()).store.dump())).not.toContain('ada')
  })

  test("is not undone by a journal that still holds the child's last answer", async () => {
    await app.start()
    app.store.failsWrite = (key) => key === 'profiles'
    await app.answer('first')
    app.store.recover()
    app.store.capacity = 0
    await app.remove('ada')
    expect(app.store.data.get('journal')).toContain('session:ada')
    expect((await app.restart()).saved.profiles).toMatchObject([{ id: 'gio' }])
  })
})

test('a listener that throws once does not stop later saving', async () => {
  const listener = jest.fn().mockImplementationOnce(() => {
    throw new Error('screen')
  })
  app = new App(app.store, listener)
  await expect(app.persistence.sync()).rejects.toThrow('screen')
  await score(app, 10)
  expect((await app.restart()).profile.points).toBe(10)
})

test('opening writes nothing, and a tap writes only the session', async () => {
  await app.start()
  app = await app.restart()
  await app.move({ type: 'tap', option: 0 })
  expect(app.store.written).toEqual(['session:gio'])
})

describe('damaged data', () => {
  test('loses only the invalid record, is kept aside, and has a notice until that is dismissed', async () => {
    const records = [played('g1-t1'), played('g1-t2', 1, { bestStars: 7 }), played('g1-t3')]
    app.store.put('progress:gio', records)
    const raw = app.store.data.get('progress:gio')
    app = await (await app.restart()).restart()
    expect(app.learner.progress).toEqual([records[0], records[2]])
    expect(app.saved.damage).toEqual([{ key: 'progress:gio', raw, dismissed: false }])
    await app.dispatch({ type: 'damageDismissed' })
    expect((await app.restart()).saved.damage).toEqual([{ key: 'progress:gio', raw, dismissed: true }])
  })

  test('in a setting or an avatar colour loses only that value', async () => {
    await score(app, 500)
    app.store.put('profiles', [{ ...app.profile, avatarColor: 12 }])
    app.store.put('preferences:gio', { font: 'dyslexic', textScale: 9 })
    app = await app.restart()
    expect(app.profile).toMatchObject({
      name: 'gio',
      startGrade: 2,
      points: 500,
      playerLevel: 3,
      avatarColor: 0,
    })
    expect([app.learner.preferences, notices(app).sort()]).toEqual([
      { font: 'dyslexic' },
      ['preferences:gio', 'profiles'],
    ])
  })

  test.each(['settings', 'damage', 'journal', ...keysOf('gio')])(
    'under %s gives one notice and costs no points',
    async (key) => {
      await app.finish(5)
      for (const raw of ['', '{"version":1,"da', 'null', '[]', '{"version":1}', '{"version":1,"data":[7]}']) {
        const reopened = await (await app.restart((store) => store.data.set(key, raw))).restart()
        expect([reopened.saved.damage, reopened.profile.points]).toEqual([
          [{ key, raw, dismissed: false }],
          50,
        ])
      }
    },
  )

  test.each([{ index: 5 }, { correctFirstTry: 9 }, { dealt: [] }, { outcomes: ['shown', 'shown'] }])(
    'includes a session that contradicts itself with %j',
    async (changes) => {
      await app.start()
      app = await app.restart((store) => store.put('session:gio', { ...app.session, ...changes }))
      expect([app.session, notices(app)]).toEqual([null, ['session:gio']])
    },
  )

  test('is not repaired before its raw value is safely aside', async () => {
    app.store.data.set('profiles', 'torn')
    for (const writesLeft of [0, 1, 2, 3]) {
      const dying = await app.restart((store) => (store.writesLeft = writesLeft))
      expect((await dying.restart()).saved.damage).toMatchObject([{ key: 'profiles', raw: 'torn' }])
    }
    expect((await app.restart(failingReads('damage'))).store.written).toEqual([])
  })

  test('is kept aside for the last 10 values only', async () => {
    for (let raw = 0; raw < 12; raw++)
      app = await app.restart((store) => store.data.set('demos:gio', `${raw}`))
    expect(app.saved.damage.map(({ raw }) => raw).join()).toBe('2,3,4,5,6,7,8,9,10,11')
  })
})

describe('data from a newer version', () => {
  const NEWER = '{ "version": 99, "data": {"shape": "unknown"} }'
  const withNewer = (key) => app.restart((store) => store.data.set(key, NEWER))

  test.each(['profiles', 'settings', 'journal', 'progress:gio', 'session:gio'])(
    'under %s is byte for byte the same after play, a reset and a delete',
    async (key) => {
      app = await withNewer(key)
      if (!app.profile) await app.create('ada')
      await app.finish(5)
      expect([app.profile.points, app.state.newerData, notices(app)]).toEqual([50, true, []])
      await app.send('progressReset')
      await app.dispatch({ type: 'profileDeleted', id: app.profile.id })
      expect((await app.restart()).store.data.get(key)).toBe(NEWER)
    },
  )

  test('in the profiles gains no keys of a profile that cannot be stored', async () => {
    app = await withNewer('profiles')
    await app.create('ada')
    await app.finish(5)
    expect(app.store.written).toEqual(['settings'])
  })
})
