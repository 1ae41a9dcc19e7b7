import { chanceOfGuess } from './guessing'

test.each([
  ['one of three options', 'choice', 'a b c', 'b', 1 / 3],
  ['a statement', 'trueFalse', 'Vero Falso', 'Vero', 1 / 2],
  ['one gap', 'gapDrag', 'ha a', 'ha', 1 / 2],
  ['two gaps and three tiles', 'gapDrag', 'ha a ho', 'a ha', 1 / 6],
  ['two gaps that take equal tiles', 'gapDrag', 'ha ha a', 'ha ha', 1 / 3],
  ['a word with a spare tile', 'syllable', 'ca ro ta ra', 'ca ro ta', 1 / 24],
  ['a word with a syllable twice', 'syllable', 'co co me ro', 'co co me ro', 1 / 12],
  ['two words of five', 'tapWord', 'a b c d e', 'b d', 1 / 10],
  ['a letter that is there twice', 'tapWord', 'C A S A', 'A', 1 / 6],
  ['four cards, with no group left empty', 'sort', 'a b c d', 'a b', 1 / 14],
])('the chance of guessing %s', (_, type, options, answer, chance) => {
  expect(chanceOfGuess({ type, options: options.split(' '), answer: answer.split(' ') })).toBeCloseTo(
    chance,
    10,
  )
})
