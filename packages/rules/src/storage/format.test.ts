import { dealSession } from '..'
import formatOne from '../../fixtures/format-1.json'
import formatTwo from '../../fixtures/format-2.json'
import { App } from '../testing/app'
import { choice } from '../testing/content'
import { PLAN, seeded } from '../testing/playing'
import { MemoryStore } from '../testing/store'
import { toEntries } from './keys'

const rows = (records, ...fields) => records.map((record) => fields.map((field) => record[field]))

describe('a full state of format 1', () => {
  let app, gio, mohammed, zoe
  beforeAll(async () => {
    app = await (await App.open(new MemoryStore(formatOne))).restart()
    ;[gio, mohammed, zoe] = app.saved.profiles.map(({ id }) => app.saved.learners[id])
  })

  test('opens with no new damage, and keeps the value that was set aside', () => {
    expect(app.state).toMatchObject({ notSaved: false, newerData: false })
    expect(app.saved.damage).toEqual([
      { key: `badges:${app.saved.profiles[2].id}`, raw: '{"version":1,"da', dismissed: false },
    ])
  })

  test('keeps its profiles and settings', () => {
    expect(rows(app.saved.profiles, 'name', 'avatarColor', 'startGrade', 'points', 'playerLevel')).toEqual([
      ['Gio', 4, 1, 280, 2],
      ['محمد', 11, 5, 235, 2],
      ["Zoë D'Angelo", 0, 3, 0, 1],
    ])
    expect(app.saved.settings).toEqual({
      uiLanguage: 'es',
      font: 'dyslexic',
      textScale: 1.25,
      animations: false,
      sounds: false,
      autoRead: true,
      activeProfileId: app.saved.profiles[0].id,
    })
  })

  test("gives each child the device's settings, as their own", async () => {
    const inherited = {
      uiLanguage: 'es',
      font: 'dyslexic',
      textScale: 1.25,
      animations: false,
      sounds: false,
      autoRead: true,
    }
    const changed = await app.restart()
    await changed.change({ uiLanguage: 'ar' })
    expect(
      Object.values((await changed.restart()).saved.learners).map(({ preferences }) => preferences),
    ).toEqual([{ ...inherited, uiLanguage: 'ar' }, inherited, inherited])
  })

  test('opens the same after a kill at each write of the migration', async () => {
    for (let writesLeft = 0; writesLeft < 14; writesLeft++) {
      const dying = await App.open(Object.assign(new MemoryStore(formatOne), { writesLeft }))
      expect([dying.saved, dying.state.notSaved]).toEqual([app.saved, writesLeft < 12])
      expect((await dying.restart()).saved).toEqual(app.saved)
    }
  })

  test('whose settings cannot be read at first still hands them to each child', async () => {
    const late = await App.open(
      Object.assign(new MemoryStore(formatOne), { failsRead: (key) => key === 'settings' }),
    )
    await late.send('gameScored', { points: 10 })
    expect((await late.restart()).saved.learners).toEqual(app.saved.learners)
  })

  test('with a journal of its own has that replayed', async () => {
    const store = new MemoryStore(formatOne)
    store.put('journal', { profiles: formatOne.profiles.replace('280', '290') }, 1)
    expect((await (await App.open(store)).restart()).profile.points).toBe(290)
  })

  test('keeps its progress and results', () => {
    const progress = [gio, mohammed, zoe].flatMap((learner) => learner.progress)
    expect(rows(progress, 'topicId', 'level', 'bestStars', 'attempts', 'lastAccuracy')).toEqual([
      ['g1-vowels', 1, 3, 2, 0.2],
      ['g1-syllables', 2, 2, 1, 0.6],
      ['g5-voice', 3, 0, 1, 0],
    ])
    const results = [...gio.results, ...mohammed.results]
    expect(rows(results, 'kind', 'grade', 'score', 'total')).toEqual([
      ['review', 1, 12, 15],
      ['final', null, 23, 25],
    ])
    expect(results.map(({ perTopic }) => Object.keys(perTopic).length)).toEqual([8, 25])
  })

  test('keeps its paused session, half answered after a wrong try', () => {
    expect(gio.session).toMatchObject({
      status: 'paused',
      topicId: 'g1-syllables',
      level: 3,
      itemIds: [312, 311, 306, 302, 308].map((number) => `g1-syllables-${number}`),
      index: 2,
      outcomes: ['first', 'second'],
      triesOnCurrent: 1,
      missed: [1, 0, 2, null, null],
      placed: [1, null, 2, 0, null],
    })
    expect(gio.session.dealt[2].order).toEqual([2, 3, 1, 0, 4])
    expect([mohammed.session.status, zoe.session]).toEqual(['done', null])
  })

  test('keeps its missions, badges, draws and demonstrations', () => {
    expect(rows(gio.missions, 'date', 'kind', 'progress', 'state')).toEqual([
      ['2025-03-10', 'sessions', 2, 'done'],
      ['2025-03-10', 'stars', 3, 'done'],
      ['2025-03-10', 'newTopic', 1, 'done'],
      ['2025-03-11', 'sessions', 0, 'open'],
      ['2025-03-11', 'stars', 0, 'open'],
      ['2025-03-11', 'newTopic', 0, 'open'],
    ])
    expect([gio, mohammed, zoe].map(({ badges }) => badges.map(({ code }) => code))).toEqual([
      ['session', 'threeStars', 'missionDay', 'review', 'game'],
      ['session', 'final'],
      [],
    ])
    expect(rows(gio.draws, 'topicId', 'level')).toEqual([
      ['g1-vowels', 1],
      ['g1-syllables', 2],
      ['g1-syllables', 3],
    ])
    expect(gio.demos).toEqual(['choice', 'gapDrag', 'syllable', 'tapWord', 'sort'])
  })
})

test('a full state of format 2 opens with every stored value whole', async () => {
  const app = await (await App.open(new MemoryStore(formatTwo))).restart()
  const stored = Object.entries(formatTwo).map(([key, text]) => [key, JSON.parse(text).data])
  expect(Object.fromEntries(toEntries(app.saved))).toMatchObject(Object.fromEntries(stored))
  expect(app.state).toMatchObject({ notSaved: false, newerData: false })
})

test("an unchanged item keeps format 1's fingerprint, or an update would drop every paused session", () => {
  expect(dealSession(PLAN, [choice], seeded()).dealt[0].fingerprint).toBe('onw8qh')
})
