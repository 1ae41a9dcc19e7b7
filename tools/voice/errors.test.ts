import { spokenWords, wordErrors } from './errors'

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
