import {
  allPlayed,
  completion,
  playedLevels,
  stepAfter,
  suggestedLevel,
  topicAccuracy,
  topicsOfGrade,
  topicStars,
  topicToContinue,
} from '.'
import { allLevelsOf, played, TOPICS } from './testing/content'

const grade = (number) => topicsOfGrade(TOPICS, number)

describe('Continue opens', () => {
  const opens = (progress, startGrade) => topicToContinue(progress, TOPICS, startGrade).id

  test("the starting grade's first topic when nothing is played", () => {
    expect(opens([], 3)).toBe('g3-t1')
  })

  test('the topic last played that has an unplayed level', () => {
    expect(opens([played('g1-t2'), played('g4-t3'), ...allLevelsOf([{ id: 'g2-t1' }])], 2)).toBe('g4-t3')
  })

  test('else the first unplayed topic from the starting grade onwards, wrapping round', () => {
    expect(opens(allLevelsOf(grade(4)), 4)).toBe('g5-t1')
    expect(opens(allLevelsOf([...grade(4), ...grade(5)]), 4)).toBe('g1-t1')
  })

  test('a topic that lacks a star when everything is played, and still one when none does', () => {
    const all = allLevelsOf(TOPICS)
    expect(
      opens(
        all.map((one) => (one.topicId === 'g1-t4' ? { ...one, bestStars: 2 } : one)),
        2,
      ),
    ).toBe('g1-t4')
    expect(opens(all, 2)).toBe('g2-t1')
  })

  test('no topic that the content lacks', () => {
    expect(opens([played('gone')], 1)).toBe('g1-t1')
  })
})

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

  test('its accuracy is their mean, and an unplayed topic has none', () => {
    expect([topicAccuracy(progress, 'g1-t1'), topicAccuracy(progress, 'g1-t2')]).toEqual([0.4, null])
  })

  test("completion is levels played out of the grade's levels", () => {
    expect([completion(progress, grade(1)), completion(progress, grade(3))]).toEqual([2 / 18, 0])
  })

  test('the unplayed level is suggested, and after that the one with the fewest stars', () => {
    expect(suggestedLevel(progress, 'g1-t1')).toBe(2)
    expect(suggestedLevel([...progress, played('g1-t1', 2)], 'g1-t1')).toBe(1)
  })
})

test('a review opens once any level of every topic is played, even for no stars', () => {
  const progress = grade(3).map(({ id }) => played(id, 2, { bestStars: 0 }))
  expect([allPlayed(progress.slice(1), grade(3)), allPlayed(progress, grade(3))]).toEqual([false, true])
})
