import { expect, test, times } from './app'
import { items } from './content'

const played = [
  ['g1-articles', 1],
  ['g1-nouns', 1],
]

async function expectCredited(app, points) {
  await expect(app.id('result-points')).toHaveText(`+${points}`)
  await app.tap('result-games', 'tab-rewards')
  await expect(app.id('rewards-points')).toHaveText(`${100 + points} points`)
  await expect(app.id('badge-game')).toContainText('Earned')
}

test('with nothing played, each game says so and links to a topic that opens it', async ({ app }) => {
  await app.openWith({}, '/games')
  await expect(app.id('unlock-memory')).toBeVisible()
  await expect(app.id('game-sort')).toHaveCount(0)
  await app.tap('unlock-articles', 'level-1')
  await app.play(times(5))
  await app.open('/games')
  await expect(app.id('game-articles')).toBeVisible()
  await expect(app.id('game-memory')).toBeVisible()
})

test('article match pays as items do, and leaves the saved session alone', async ({ app }) => {
  await app.openWith({ profiles: [{ played, session: items.slice(0, 5) }] }, '/games')
  await app.tap('game-articles')
  const rounds = await app.play(['first', 'second', 'shown', 'first', 'first'])
  expect(new Set(rounds.map(({ topicId, level }) => `${topicId} ${level}`))).toEqual(
    new Set(['g1-articles 1']),
  )
  await expectCredited(app, 35)
  await app.tap('tab-index')
  await expect(app.id('home-next')).toContainText('Question 1 of 5')
})

test('word sort is played to its end', async ({ app }) => {
  await app.openWith({ profiles: [{ played }] }, '/games')
  await app.tap('game-sort')
  const count = Number((await app.id('dots').getAttribute('aria-label')).match(/\d+$/))
  const rounds = await app.play(times(count))
  expect(rounds.map(({ type }) => type)).toEqual(times(count, 'sort'))
  await expectCredited(app, count * 10)
})

test('memory pays 10 a pair', async ({ app }) => {
  await app.openWith({ profiles: [{ played }] }, '/games')
  await app.tap('game-memory')
  const places = new Map()
  for (let card = 0; card < 8; card++) {
    await app.tap(`card-${card}`)
    const word = await app.id(`card-${card}`).innerText()
    places.set(word, [...(places.get(word) ?? []), `card-${card}`])
  }
  expect(places.size).toBe(4)
  for (const pair of places.values()) await app.tap(...pair)
  await app.tap('next')
  await expectCredited(app, 40)
})

test('a finished session moves the day’s missions on', async ({ app }) => {
  await app.openWith({})
  await expect(app.id('mission-newTopic')).toContainText('0 of 1')
  await app.tap('home-continue', 'level-1')
  await app.play(times(5))
  await app.open('/rewards')
  await expect(app.id('mission-sessions')).toContainText('1 of 2')
  await expect(app.id('mission-stars')).toContainText('3 of 3')
  await expect(app.id('mission-newTopic')).toContainText('1 of 1')
  await expect(app.id('badge-threeStars')).toContainText('Earned')
})
