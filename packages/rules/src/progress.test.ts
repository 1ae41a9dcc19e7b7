import { allPlayed, sharePlayed, playedLevels, stepAfter, topicsOfGrade, topicStars } from '.'
import { played, TOPICS } from './testing/content'

const grade = (number) => topicsOfGrade(TOPICS, number)

test("Next level leads to the next level, after level 3 to the next topic, and at a grade's end to the map", () => {
  expect(stepAfter(TOPICS[0], 1, TOPICS)).toEqual({ to: 'level', level: 2 })
  expect(stepAfter(TOPICS[5], 2, TOPICS)).toEqual({ to: 'level', level: 3 })
  expect(stepAfter(TOPICS[0], 3, TOPICS)).toEqual({ to: 'topic', topicId: 'g1-t2' })
  expect(stepAfter(TOPICS[5], 3, TOPICS)).toEqual({ to: 'map' })
  expect(stepAfter(TOPICS.at(-1), 3, TOPICS)).toEqual({ to: 'map' })
})

describe('with levels 3 and 1 of a topic played', () => {
  const progress = [
    played('g1-t1', 3, { bestStars: 2, lastAccuracy: 0.8 }),
    played('g1-t1', 1, { bestStars: 0, lastAccuracy: 0 }),
    played('g2-t1'),
  ]

  test('its stone shows the best stars of any level, and the levels played', () => {
    expect([topicStars(progress, 'g1-t1'), topicStars(progress, 'g1-t2')]).toEqual([2, 0])
    expect(playedLevels(progress, 'g1-t1')).toEqual([1, 3])
  })

  test("the share played is levels played out of the grade's levels", () => {
    expect([sharePlayed(progress, grade(1)), sharePlayed(progress, grade(3))]).toEqual([2 / 18, 0])
  })
})

test('a review opens once any level of every topic is played, even for no stars', () => {
  const progress = grade(3).map(({ id }) => played(id, 2, { bestStars: 0 }))
  expect([allPlayed(progress.slice(1), grade(3)), allPlayed(progress, grade(3))]).toEqual([false, true])
})
