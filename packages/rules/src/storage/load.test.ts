import { App } from '../testing/app'

const NAMES = ['ada', 'bea', 'ciro', 'dino', 'eva', 'fede', 'gio', 'ivo']
const reopenWith = async (change) => (await app.restart(change)).restart()
const withList = (edit) => reopenWith((store) => store.data.set('profiles', edit(store.data.get('profiles'))))

let app
beforeAll(async () => {
  app = await App.open()
  for (const name of NAMES) {
    await app.create(name)
    await app.finish(5)
    await app.send('gameScored', { points: 230 })
  }
})

describe('a damaged list of eight children', () => {
  test('that lacks its last 3 characters loses nothing, and says so', async () => {
    const { saved } = await withList((text) => text.slice(0, -3))
    expect({ ...saved, damage: [] }).toEqual(app.saved)
    expect(saved.damage).toMatchObject([{ key: 'profiles', rebuilt: [] }])
  })

  test('cut anywhere keeps every child and star, and names each one whose points are a guess', async () => {
    const { length } = app.store.data.get('profiles')
    for (let end = 0; end < length; end += end > length - 140 ? 1 : 23) {
      const { saved } = await withList((text) => text.slice(0, end))
      expect(saved.learners).toEqual(app.saved.learners)
      const guessed = saved.damage[0].rebuilt
        .filter(({ part }) => part === 'points')
        .map(({ profileId }) => profileId)
      for (const { id, points } of saved.profiles) expect(points).toBe(guessed.includes(id) ? 50 : 280)
    }
  })

  test('that is garbled in the middle keeps the children after the fault as they were', async () => {
    const { saved } = await withList((text) => text.replace('"name":"ciro"', '"na\0'))
    expect(saved.profiles.slice(3)).toEqual(app.saved.profiles.slice(3))
    expect(saved.learners).toEqual(app.saved.learners)
  })

  test('in which one has null points keeps that child, with the points that their level proves', async () => {
    const { saved } = await withList((text) => text.replace('"points":280', '"points":null'))
    expect(saved.profiles).toEqual([
      { ...app.saved.profiles[0], points: 200 },
      ...app.saved.profiles.slice(1),
    ])
    expect(saved.learners).toEqual(app.saved.learners)
    expect(saved.damage[0].rebuilt).toEqual([{ profileId: 'ada', part: 'points' }])
  })

  test('that is gone altogether is rebuilt from their keys', async () => {
    const { saved } = await reopenWith((store) => store.data.delete('profiles'))
    expect(saved.learners).toEqual(app.saved.learners)
    expect(saved.profiles).toMatchObject(NAMES.map((id) => ({ id, name: '?', points: 50 })))
  })

  test("that format 1's release emptied and set aside is brought back from there", async () => {
    const { saved } = await reopenWith((store) => {
      store.put(
        'damage',
        [{ key: 'profiles', raw: store.data.get('profiles').slice(0, -3), dismissed: true }],
        1,
      )
      store.put('profiles', [], 1)
    })
    expect(saved.profiles).toEqual(app.saved.profiles)
  })
})

test('torn progress keeps its whole records', async () => {
  const other = await App.with('gio')
  for (const level of [1, 2, 3]) await other.finish(5, 'g1-t1', level)
  const torn = other.store.data.get('progress:gio').slice(0, -20)
  const { learner } = await other.restart((store) => store.data.set('progress:gio', torn))
  expect(learner.progress).toEqual(other.learner.progress.slice(0, 2))
})
