import { chosenPreferences } from './state'
import { breakdownOf, drawAssessment, finalTopics, guideInSession, itemsOfSession, weakestOf } from '..'
import { App, fieldsOf, times } from '../testing/app'
import { ITEMS, poolOf, TOPICS } from '../testing/content'
import { CHECK, rightAnswer, tap, wrongAnswer } from '../testing/playing'

const ofType = (type) => ITEMS.filter((item) => item.type === type).slice(0, 5)
const assessment = (kind, grade) => ({ kind, grade, topicId: null, level: null })

let app
beforeEach(async () => {
  app = await App.with('gio')
})

describe('a session', () => {
  test('of three first tries, a second try and a shown answer gives 35 points, 2 stars and accuracy 0.6', async () => {
    await app.start()
    await app.answer('first', 'first', 'first', 'second')
    expect([app.profile.points, app.learner.progress, app.learner.badges]).toEqual([35, [], []])
    await app.answer('shown')
    app = await app.restart()
    expect(app.profile.points).toBe(35)
    expect(app.learner.progress).toMatchObject([
      { topicId: 'g1-t1', level: 1, bestStars: 2, attempts: 1, lastAccuracy: 0.6 },
    ])
  })

  test('shows the answer and pays nothing for a true/false checked wrong twice', async () => {
    await app.deal({}, ofType('trueFalse'))
    await app.move(tap(1), CHECK, tap(1), CHECK)
    expect([app.session.outcomes, app.session.placed, app.profile.points]).toEqual([['shown'], [0, null], 0])
  })

  test('of five shown answers is an attempt with no stars, and earlier stars stay', async () => {
    await app.finish(0)
    expect(app.learner.progress).toMatchObject([{ bestStars: 0, attempts: 1 }])
    await app.finish(5)
    await app.finish(0)
    expect((await app.restart()).learner.progress).toMatchObject([
      { bestStars: 3, attempts: 3, lastAccuracy: 0 },
    ])
  })

  test('pays in full on a replay, and the player level follows', async () => {
    for (let replay = 0; replay < 4; replay++) await app.finish(5)
    expect(app.profile).toMatchObject({ points: 200, playerLevel: 2 })
  })

  test('leaves its draw, one for each level, for the next to avoid', async () => {
    await app.start('g1-t1', 1)
    await app.start('g1-t1', 2)
    await app.start('g1-t1', 1)
    expect((await app.restart()).learner.draws).toMatchObject([
      { level: 2 },
      { level: 1, itemIds: app.session.itemIds },
    ])
  })

  test('killed after a wrong try on item 3 resumes with the same options and hint, and then pays 5', async () => {
    await app.deal({}, ofType('choice'))
    await app.answer('first', 'first')
    await app.try(wrongAnswer)
    const left = app.session
    app = await app.restart()
    await app.send('sessionResumed')
    expect(app.session).toEqual({ ...left, index: 2 })
    expect(guideInSession(app.session, app.item, true).hintKey).toBe('no-accent')
    await app.try(rightAnswer)
    expect(app.profile.points).toBe(25)
  })

  test('that is replaced keeps its points, and its late moves pay nothing', async () => {
    await app.deal({}, ofType('choice'))
    const old = app.session.id
    await app.answer('first')
    await app.deal({}, ofType('choice'))
    await app.move(tap(0))
    await app.send('played', { sessionId: old, item: app.item, move: CHECK })
    expect([app.profile.points, app.session.outcomes]).toEqual([10, []])
  })

  test('whose item an update removed is dropped with no notice, and its points stay', async () => {
    await app.start()
    await app.answer('first', 'first')
    await app.send('sessionPaused')
    app = await app.restart()
    expect(
      itemsOfSession(
        app.session,
        ITEMS.filter((item) => item !== app.item),
      ),
    ).toBeNull()
    await app.send('sessionDropped')
    app = await app.restart()
    expect([app.session, app.saved.damage, app.profile.points]).toEqual([null, [], 20])
  })
})

describe('an assessment', () => {
  test('killed at item 18 of the final resumes there, and a tie names the lower grade', async () => {
    await app.deal(
      assessment('final', null),
      drawAssessment(finalTopics(TOPICS, app.random), ITEMS, [], app.random),
    )
    const topicIds = app.session.dealt.map(({ topicId }) => topicId)
    const missed = ['g2', 'g4'].map((grade) => topicIds.findLast((id) => id.startsWith(grade)))
    const outcomes = topicIds.map((id) => (missed.includes(id) ? 'second' : 'first'))
    await app.answer(...outcomes.slice(0, 17))
    app = await app.restart()
    expect([app.session.index + 1, app.session.itemIds.length]).toEqual([18, 25])
    await app.answer(...outcomes.slice(17))

    expect(weakestOf(breakdownOf(app.session, TOPICS)).topicId).toBe(missed[0])
    const { results, progress, badges, missions } = (await app.restart()).learner
    expect(results).toMatchObject([{ kind: 'final', grade: null, score: 23, total: 25 }])
    expect(results[0].perTopic).toEqual(
      Object.fromEntries(topicIds.map((id) => [id, missed.includes(id) ? 0 : 1])),
    )
    expect([app.profile.points, progress, badges.map(({ code }) => code)]).toEqual([240, [], ['final']])
    expect(missions.find(({ kind }) => kind === 'stars').progress).toBe(0)
  })

  test('is kept among the last 10 of its kind and grade', async () => {
    for (const [day, grade] of [2, ...times(12, 1)].entries()) {
      app.clock = `2025-03-${10 + day}T10:00`
      await app.deal(assessment('review', grade), poolOf(`g${grade}-t1`, 1).slice(0, 1))
      await app.answer('first')
    }
    const days = app.learner.results.map(({ takenAt }) => Number(takenAt.slice(8, 10)))
    expect(days).toEqual([10, 13, 14, 15, 16, 17, 18, 19, 20, 21, 22])
    expect(app.learner.badges.map(({ code }) => code)).toEqual(['review'])
  })
})

describe('a game', () => {
  test('pays its points and leaves the saved session alone', async () => {
    await app.start()
    const { session } = app
    await app.send('gameScored', { points: 10 })
    await app.send('gameScored', { points: 5 })
    await app.send('gameFinished')
    app = await app.restart()
    expect([app.profile.points, app.session]).toEqual([15, session])
  })

  test.each([-10, NaN, 2.5])('that reports %d points does no harm', async (points) => {
    await app.finish(5)
    await app.send('gameScored', { points })
    expect((await app.restart()).profile.points).toBe(50)
  })
})

describe('profiles', () => {
  test('a new one is active, with 0 points at level 1', async () => {
    await app.create('ada')
    expect((await app.restart()).profile).toMatchObject({
      name: 'ada',
      startGrade: 2,
      points: 0,
      playerLevel: 1,
    })
  })

  test('a new one keeps the language in force, starts from the defaults, and has auto-read in grade 1 only', async () => {
    await app.change({ uiLanguage: 'ar', font: 'dyslexic', sounds: false })
    await app.create('ada', 1)
    expect(app.learner.preferences).toEqual({ uiLanguage: 'ar', autoRead: true })
    await app.create('leo', 2)
    expect(app.learner.preferences).toEqual({ uiLanguage: 'ar', autoRead: false })
  })

  test('the first takes what was set before it, and only the language outlives the last', async () => {
    app = await App.open()
    await app.change({ font: 'dyslexic', autoRead: false })
    await app.create('ada', 1)
    expect(app.learner.preferences).toEqual({ font: 'dyslexic', autoRead: false })
    await app.change({ uiLanguage: 'uk' })
    await app.remove('ada')
    expect(app.saved.settings).toEqual({ uiLanguage: 'uk' })
  })

  test('each keeps its own settings through a switch, a reset and a restart', async () => {
    await app.create('ada')
    await app.change({ uiLanguage: 'ar', voiceSpeed: 'slow' })
    await app.send('progressReset')
    await app.switchTo('gio')
    app = await app.restart()
    expect(chosenPreferences(app.saved)).toEqual({ autoRead: false })
    await app.switchTo('ada')
    expect(chosenPreferences(app.saved)).toEqual({ autoRead: false, uiLanguage: 'ar', voiceSpeed: 'slow' })
  })

  test('a bounded collection drops its oldest records', async () => {
    const draws = Array.from({ length: 300 }, (_, n) => ({ topicId: `gone-${n}`, level: 1, itemIds: [] }))
    app = await app.restart((store) => store.put('draws:gio', draws))
    await app.start('g1-t1')
    expect(app.learner.draws).toMatchObject([...draws.slice(1), { topicId: 'g1-t1' }])
  })

  test('creating one twice, or editing it from an old copy, loses nothing', async () => {
    const old = app.profile
    await app.finish(5)
    await app.create('gio')
    await app.dispatch({ type: 'profileEdited', id: 'gio', fields: { ...old, ...fieldsOf('Giò', 4) } })
    expect(app.saved.profiles).toMatchObject([{ name: 'Giò', startGrade: 4, points: 50 }])
    expect(app.learner.progress).toHaveLength(1)
  })

  test('two pause, and each resumes its own session', async () => {
    await app.start('g1-t1')
    await app.answer('first')
    await app.send('sessionPaused')
    await app.create('ada')
    await app.start('g2-t1')
    await app.answer('first', 'first', 'first')
    await app.send('sessionPaused')
    app = await app.restart()
    expect(app.session).toMatchObject({ topicId: 'g2-t1', index: 3, status: 'paused' })
    await app.switchTo('gio')
    await app.send('sessionResumed')
    expect(app.session).toMatchObject({ topicId: 'g1-t1', index: 1, status: 'active' })
    expect(app.saved.profiles.map(({ points }) => points)).toEqual([10, 30])
  })

  test('deleting the last leaves none, and none of its keys', async () => {
    await app.finish(5)
    app = await app.restart((store) => store.data.set('badges:gio', '{'))
    await app.dispatch({ type: 'profileDeleted', id: 'gio' })
    await app.dispatch({ type: 'gameFinished', profileId: 'gio' })
    expect(app.profile).toBeUndefined()
    expect(JSON.stringify(app.store.dump())).not.toContain('gio')
  })

  test("a reset keeps the profile, clears its points and records, and leaves another's alone", async () => {
    await app.finish(5)
    const gio = app.learner
    await app.create('ada')
    await app.finish(5)
    await app.send('progressReset')
    app = await app.restart()
    expect(app.saved.profiles).toMatchObject([{ points: 50 }, { name: 'ada', points: 0, playerLevel: 1 }])
    expect(app.learner).toMatchObject({
      progress: [],
      session: null,
      badges: [],
      missions: times(3, { progress: 0 }),
    })
    expect(app.saved.learners.gio).toEqual(gio)
  })
})

test('a demonstration is recorded as seen once', async () => {
  await app.send('demoSeen', { itemType: 'sort' })
  await app.send('demoSeen', { itemType: 'sort' })
  expect((await app.restart()).learner.demos).toEqual(['sort'])
})
