import { isComplete, judge, solutionOf, solutionText } from '..'
import { banana, choice, oneWord, sort, threeWords, trueFalse, twoGaps } from '../testing/content'

const _ = null

test.each([
  ['the right choice', choice, [0, _, _]],
  ['Vero for a true statement', trueFalse, [0, _]],
  ['the one word to find', oneWord, [_, 0, _]],
  ['all the words to find', threeWords, [0, _, 0, _, 0]],
  ['each tile in its gap', twoGaps, [0, 1, _]],
  ['BA-NA-NA', banana, [1, 0, 2]],
  ['BA-NA-NA with the two NA swapped', banana, [2, 0, 1]],
  ['each card in its group', sort, [0, 1, 0, 1]],
])('%s is right', (_name, item, placed) => {
  expect(judge(item, placed)).toMatchObject({ correct: true, wrong: [], missing: 0 })
  expect(judge(item, solutionOf(item)).correct).toBe(true)
})

test.each([
  ['"e" for "è"', choice, [_, 0, _], [1], 0, 1],
  ['"È" for "è"', choice, [_, _, 0], [2], 0, 1],
  ['Falso for a true statement', trueFalse, [_, 0], [1], 0, 1],
  ['two of three words', threeWords, [0, _, 0, _, _], [], 2, 1],
  ['every word of the sentence', threeWords, [0, 0, 0, 0, 0], [1, 3], 3, 0],
  ['the right tiles in swapped gaps', twoGaps, [1, 0, _], [0, 1], 0, 2],
  ['one wrong tile of two', twoGaps, [_, 1, 0], [2], 1, 1],
  ['NA-BA-NA', banana, [0, 1, 2], [0, 1], 1, 2],
  ['one card in the other group', sort, [0, 1, 1, 1], [2], 3, 1],
  ['the two groups swapped', sort, [1, 0, 1, 0], [0, 1, 2, 3], 0, 4],
  ['no answer', choice, [_, _, _], [], 0, 1],
])('%s is wrong', (_name, item, placed, wrong, right, missing) => {
  expect(judge(item, placed)).toEqual({ correct: false, wrong, right, missing })
})

test.each([
  ['a choice needs one option', choice, [_, _, _], [_, 0, _]],
  [
    'words to find need only one, which keeps their number secret',
    threeWords,
    [_, _, _, _, _],
    [0, _, _, _, _],
  ],
  ['gaps need a tile each', twoGaps, [0, _, _], [0, _, 1]],
  ['a word needs all its slots', banana, [1, 0, _], [0, 1, 2]],
  ['a sort needs every card', sort, [0, 1, 0, _], [0, 0, 0, 0]],
])('to be complete, %s', (_name, item, incomplete, complete) => {
  expect([isComplete(item, incomplete), isComplete(item, complete)]).toEqual([false, true])
})

test.each([
  [choice, 'è'],
  [threeWords, 'Ada, pane, latte'],
  [banana, 'BA, NA, NA'],
  [sort, 'frutta: pera, uva. giochi: dado, palla'],
])('solution %# is put in words', (item, text) => {
  expect(solutionText(item)).toBe(text)
})
