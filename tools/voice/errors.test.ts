import { shareOut, spokenWords, timingErrors, wordErrors } from './errors'

test.each([
  ["L'APE È QUI.", "l'ape e qui", 0],
  ['Dopo la B ___ viene', 'Dopo la bi, viene.', 0],
  ['Il gatto dorme.', 'Il gato dorme.', 1],
  ['Amir ha una palla.', 'Amira una palla.', 2],
  ['Sole', 'Il sole sale', 2],
  ['Due parole', '', 2],
])('%j heard as %j has %i errors', (text, heard, count) => {
  expect(wordErrors(spokenWords(text), spokenWords(heard))).toBe(count)
})

test.each([
  ['rana il gatto dorme sole', ['rana', 'il gatto dorme', 'sole']],
  ['lana il gato dorme sale', ['lana', 'il gato dorme', 'sale']],
  ['rana sole', ['rana', '', 'sole']],
  ['la rana il gatto dorme sole sole', ['la rana', 'il gatto dorme sole', 'sole']],
  ['', ['', '', '']],
])('the transcript %j is shared out among its texts', (heard, parts) => {
  const texts = ['Rana.', 'Il gatto dorme.', 'SOLE'].map(spokenWords)
  expect(shareOut(texts, spokenWords(heard)).map((words) => words.join(' '))).toEqual(parts)
})

test('a start is compared with the same word as heard, and a word not heard is a miss', () => {
  const heard = [
    [" L'ape", 0],
    [' vola.', 1.5],
  ]
  expect(timingErrors("L'ape ___ non vola.", [25, 50, 75, 100], heard)).toEqual([0.25, Infinity, -0.5])
})
