import { breakdownOf, drawAssessment, finalTopics, reviewTopics, weakestOf } from '.'
import { ITEMS, played, TOPICS } from './testing/content'
import { seeded, SEEDS } from './testing/playing'

const tally = (values) =>
  [...new Set(values)].map((value) => values.filter((other) => other === value).length)

test('a review is 15 different items, and covers every topic of its grade before it repeats one', () => {
  for (const seed of SEEDS) {
    const items = drawAssessment(reviewTopics(TOPICS, 3, seeded(seed)), ITEMS, [], seeded(seed))
    expect(new Set(items).size).toBe(15)
    expect(items.every(({ topicId }) => topicId.startsWith('g3'))).toBe(true)
    expect(tally(items.map(({ topicId }) => topicId)).sort()).toEqual([2, 2, 2, 3, 3, 3])
  }
})

test('the final takes five different topics from each grade, and not always the same', () => {
  const finals = SEEDS.map((seed) => finalTopics(TOPICS, seeded(seed)))
  for (const topicIds of finals) {
    expect(new Set(topicIds).size).toBe(25)
    expect(tally(topicIds.map((id) => id.slice(0, 2)))).toEqual([5, 5, 5, 5, 5])
  }
  expect(new Set(finals.flat()).size).toBe(30)
})

test('items come from the levels played, else from level 1', () => {
  const progress = [played('g1-t1', 2), played('g1-t1', 3)]
  const drawn = SEEDS.flatMap((seed) => drawAssessment(['g1-t1', 'g1-t2'], ITEMS, progress, seeded(seed)))
  expect(new Set(drawn.map(({ topicId, level }) => `${topicId}/${level}`))).toEqual(
    new Set(['g1-t1/2', 'g1-t1/3', 'g1-t2/1']),
  )
})

test('the breakdown counts first tries in teaching order, and leaves out topics not drawn', () => {
  const dealt = ['g2-t1', 'g1-t3', 'g2-t1'].map((topicId) => ({ topicId }))
  expect(breakdownOf({ dealt, outcomes: ['first', 'shown', 'second'] }, TOPICS)).toEqual([
    { topicId: 'g1-t3', right: 0, total: 1 },
    { topicId: 'g2-t1', right: 1, total: 2 },
  ])
})

test.each([
  [
    'has the lowest accuracy, not the fewest right',
    [
      [1, 1],
      [2, 3],
      [3, 4],
    ],
    1,
  ],
  [
    'is the earlier in a tie',
    [
      [3, 3],
      [2, 4],
      [1, 2],
    ],
    1,
  ],
  [
    'is still named after a perfect score',
    [
      [2, 2],
      [1, 1],
    ],
    0,
  ],
])('the weakest topic %s', (_name, scores, weakest) => {
  expect(weakestOf(scores.map(([right, total], topicId) => ({ topicId, right, total }))).topicId).toBe(
    weakest,
  )
})
