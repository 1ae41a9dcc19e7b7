import { shownStarts } from './shown'

const everySecond = (words) => Array.from({ length: words + 1 }, (_, index) => index)

test.each([
  ['Il gatto dorme.\nLui sogna.', 5, [0, 100, 200, 300, 400]],
  ['CA-RO-TA ha GN?', 6, [0, 300, 400]],
  ['___ topi e ___.', 4, [0, 100, 200, 300]],
  ['gatto → gatti !', 2, [0, 100, 100, 200]],
  ["Metti l' qui.", 5, [0, 100, 400]],
])('each shown token of %j starts with the first word said for it', (text, words, starts) => {
  expect(shownStarts(text, everySecond(words))).toEqual(starts)
})

test('times that do not pair up with the words are refused', () => {
  expect(() => shownStarts('Il gatto', everySecond(3))).toThrow('another number of words')
})
