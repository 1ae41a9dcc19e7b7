import { gameTopics, openingLevel } from '.'
import { played } from './testing/content'
import { seeded } from './testing/playing'

const topic = (id, grade, sort) => ({ id, grade, rounds: { articles: [0, 0, 0], sort } })
const topics = [
  topic('few', 1, [2, 1, 0]),
  topic('none', 2, [0, 0, 0]),
  topic('late', 3, [0, 5, 0]),
  topic('many', 5, [4, 0, 0]),
]
const sources = (game, ...progress) => gameTopics(topics, game, progress, seeded())

test('a game opens once the levels played hold three of its rounds', () => {
  expect(sources('sort', played('few', 1), played('none', 1))).toEqual([])
  expect(sources('sort', played('few', 1), played('few', 2), played('none', 1))).toEqual(['few'])
  expect(sources('memory')).toEqual([])
  expect(sources('memory', played('none', 3))).toEqual(['none'])
})

test('a closed game points to the nearest level, not yet played, that opens it', () => {
  expect(openingLevel(topics, 'sort', [], 1)).toEqual({ topicId: 'many', level: 1 })
  expect(openingLevel(topics, 'sort', [played('few', 1)], 1)).toEqual({ topicId: 'few', level: 2 })
  expect(openingLevel(topics, 'sort', [played('many', 2)], 5)).toEqual({ topicId: 'many', level: 1 })
  expect(openingLevel(topics, 'memory', [], 2)).toEqual({ topicId: 'none', level: 1 })
})
