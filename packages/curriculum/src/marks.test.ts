import { findMarks, lookMarks, parseMarks, signMarks } from './marks'

test('markup is taken out, and each mark keeps its place and sign', () => {
  expect(parseMarks('<Ada:nome> è un gatt<o>.')).toEqual({
    text: 'Ada è un gatto.',
    marks: [
      { start: 0, end: 3, sign: 'nome' },
      { start: 13, end: 14 },
    ],
  })
})

test('an unknown sign stays in the text, and moves no later mark', () => {
  expect(parseMarks('<Ada:none> <va>')).toEqual({ text: '<Ada:none> va', marks: [{ start: 11, end: 13 }] })
})

/** The text with each mark in square brackets. */
const drawn = (text, marks) =>
  marks.reduceRight(
    (so, { start, end }) => `${so.slice(0, start)}[${so.slice(start, end)}]${so.slice(end)}`,
    text,
  )

test.each([
  ['a', 'Ada va [a] casa [a] piedi.'],
  ['va <a> casa', 'Ada va [a] casa a piedi.'],
  ['il', '[Il] filo e [il] vinile.'],
  ['gatt<o>', 'Il gatt[o] e il gattone.'],
  ['ape', "L'[ape] apre."],
  ["l'", "[L']ape e il miele dell'orso."],
  ['per', 'Perché però?'],
  ['dice', 'Leo [dice]___ «Ciao».'],
  ['?', 'Chi è[?]'],
])('"%s" marks %s', (phrase, marked) => {
  const text = marked.replace(/[[\]]/g, '')
  expect(drawn(text, findMarks(text, phrase))).toBe(marked)
})

test('look marks are neutral, and signs go to their own words', () => {
  expect(lookMarks('Ada ride.', ['ride', 'Leo'])).toEqual([{ start: 4, end: 8 }])
  expect(signMarks('Ada ride.', { Ada: 'soggetto', ride: 'predicato' })).toEqual([
    { start: 0, end: 3, sign: 'soggetto' },
    { start: 4, end: 8, sign: 'predicato' },
  ])
})
