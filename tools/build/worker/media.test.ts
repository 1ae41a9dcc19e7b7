import { inOrderOfNeed } from './media'

const groups = [
  {},
  ...['1a', '1b', '2a', '2b', '2c', '3a'].map((id) => ({ topic: { id, grade: Number(id[0]) } })),
]

test.each([
  [{ topicId: '2b', grades: [2, 2], everything: true }, 'shared 2b 2c 2a 3a 1a 1b'],
  [{ topicId: '2b', grades: [2, 2], everything: false }, 'shared 2b 2c 2a'],
  [{ topicId: '3a', grades: [3, 1], everything: false }, 'shared 3a 1a 1b'],
  [{ grades: [], everything: false }, 'shared'],
  [{ grades: [], everything: true }, 'shared 1a 1b 2a 2b 2c 3a'],
])('%j saves %s', (plan, order) => {
  expect(
    inOrderOfNeed(groups, plan)
      .map(({ topic }) => topic?.id ?? 'shared')
      .join(' '),
  ).toBe(order)
})
