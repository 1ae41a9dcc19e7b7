import { answersOf, hasTwoAnswers } from '../items'
import { buildsWord, isChoice, isStatement, traitsOf } from '../itemTypes'
import { lookMarks, parseMarks } from '../marks'
import { limitOf } from './frame'
import { answersNamedIn } from './giveaways'
import { tooLong, when, type ItemRule } from './rule'
import { misspeltIn } from './spelling'
import { hasGapInWord, lower, quote, solvedWords, unreadable, wordsOf, wrongOptions } from './text'
import { notInCapitals } from './wording'

export const clueFits: ItemRule = (item, { grade, lexicon }) => {
  const clue = item.clueIt
  // A clue may try each option in the gap, and may quote a part of any of the item's words.
  const ownParts = wordsOf(clue).filter((part) =>
    lower([item.promptIt, ...item.options].join()).includes(part),
  )
  return [
    ...when(!clue, 'has no clue'),
    ...tooLong('clue', clue, limitOf(hasTwoAnswers(item) ? 'clueOfTwoAnswers' : 'clue', grade)),
    ...(grade === 1 ? notInCapitals('clue', clue) : []),
    ...unreadable('clue', clue),
    ...misspeltIn([clue], lexicon, item.misspelt ? [] : ownParts),
  ]
}

export const clueKeepsTheAnswer: ItemRule = (item) => {
  if (isStatement(item))
    return when(/(?<!\p{L})è (vero|falso)[.!]/iu.test(item.clueIt), 'the clue says whether it is true')
  if (item.groups) return []
  const spelt = hasGapInWord(item) || buildsWord(item) ? solvedWords(item) : []
  const named = [
    ...answersNamedIn(item.clueIt, item),
    ...spelt.filter((word) => word.length > 2 && wordsOf(item.clueIt.replaceAll('-', '')).includes(word)),
  ]
  return when(named.length > 0, `the clue names the answer ${quote(named)}`)
}

/** A mark on the right tile and on no other would point at it. */
export const marksKeepTheAnswer: ItemRule = (item) => {
  const phrases = [...(item.look ?? []), ...(item.clueMarks ?? [])]
  const isMarked = (option: string): boolean => lookMarks(option, phrases).length > 0
  // A choice's key may share a word with its prompt, so there only a mark on the whole key counts.
  const isWhole = (answer: string): boolean =>
    phrases.some(
      (phrase) => lower(parseMarks(phrase).text) === lower(answer).replace(/(?<=\p{L})[.!?]$/u, ''),
    )
  const pointsAtAnswer = answersOf(item).some(
    (answer) => isMarked(answer) && (traitsOf(item).tilesFromPrompt || (isChoice(item) && isWhole(answer))),
  )
  return when(pointsAtAnswer && !wrongOptions(item).some(isMarked), 'a mark lies on the answer alone')
}
