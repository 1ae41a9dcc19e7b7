import { missionsOn } from '.'
import { App, times } from './testing/app'
import { allLevelsOf, TOPICS } from './testing/content'

const DAYS = ['2025-03-10', '2025-03-11', '2025-03-12']
const progressOn = (app, date) =>
  Object.fromEntries(missionsOn(app.learner.missions, date).map(({ kind, progress }) => [kind, progress]))
const badges = (app) => app.learner.badges.map(({ code }) => code)

function openOn(app, date) {
  app.clock = `${date}T09:00`
  return app.send('dayOpened')
}

test.each([
  ['with nothing played there is no game mission', [], 'newTopic'],
  ['with everything played there is no new-topic mission', allLevelsOf(TOPICS), 'game'],
])('%s', async (_name, progress, third) => {
  const app = await (await App.with('gio')).restart((store) => store.put('progress:gio', progress))
  for (const date of DAYS) {
    await openOn(app, date)
    expect(progressOn(app, date)).toEqual({ sessions: 0, stars: 0, [third]: 0 })
  }
})

test('opening the same day again writes nothing', async () => {
  const app = await App.with('gio')
  await openOn(app, DAYS[0])
  const again = await app.restart()
  await openOn(again, DAYS[0])
  expect([again.learner.missions.length, again.store.written]).toEqual([3, []])
})

test("a session from 23:58 to 00:02 counts for the new day, and a clock set back returns the old day's set", async () => {
  const app = await App.with('gio')
  await openOn(app, DAYS[0])
  const first = app.learner.missions
  app.clock = `${DAYS[0]}T23:58`
  await app.start()
  await app.answer(...times(4, 'first'))
  app.clock = `${DAYS[1]}T00:02`
  await app.answer('first')
  expect(progressOn(app, DAYS[1])).toEqual({ sessions: 1, stars: 3, newTopic: 1 })

  const back = await app.restart()
  await openOn(back, DAYS[0])
  expect(missionsOn(back.learner.missions, DAYS[0])).toEqual(first)
  expect([back.learner.missions.length, back.profile.points]).toEqual([6, 50])
})

test('another level of a played topic is not a new topic', async () => {
  const app = await App.with('gio')
  await app.finish(1)
  await openOn(app, DAYS[1])
  await app.finish(1, 'g1-t1', 2)
  expect(progressOn(app, DAYS[1])).toEqual({ sessions: 1, stars: 1, newTopic: 0 })
})

test('a finished game counts for its mission and earns its badge', async () => {
  const app = await App.with('gio')
  await app.finish(1)
  await openOn(app, DAYS[2])
  await app.send('gameFinished')
  expect(progressOn(app, DAYS[2])).toEqual({ sessions: 0, stars: 0, game: 1 })
  expect([badges(app), app.profile.points]).toEqual([['session', 'game'], 10])
})

test('missions stop at their targets, each badge comes once, and neither pays points', async () => {
  const app = await App.with('gio')
  await app.finish(4)
  expect(badges(app)).toEqual(['session'])
  await app.finish(5)
  await app.finish(5)
  expect(badges(app)).toEqual(['session', 'threeStars', 'missionDay'])
  expect(app.learner.missions.map(({ progress, state }) => `${progress} ${state}`)).toEqual([
    '2 done',
    '3 done',
    '1 done',
  ])
  expect(app.profile.points).toBe(140)
})

test('only the sets of the last 14 days opened are kept', async () => {
  const app = await App.with('gio')
  for (let day = 10; day < 30; day++) await openOn(app, `2025-03-${day}`)
  expect([app.learner.missions.length, app.learner.missions[0].date]).toEqual([42, '2025-03-16'])
})

test('a mission lost from a set is made again, and the others keep their progress', async () => {
  const app = await App.with('gio')
  await app.finish(1)
  const again = await app.restart((store) => store.put('missions:gio', app.learner.missions.slice(1)))
  await openOn(again, DAYS[0])
  expect(progressOn(again, DAYS[0])).toEqual({ sessions: 0, stars: 1, newTopic: 1 })
})
