import { countGaps } from '../gaps'
import { answersOf } from '../items'
import { isGapFill, traitsOf } from '../itemTypes'
import { isSign } from '../marks'
import { GAP } from '../types'
import { outside, repeated, when, type ItemRule } from './rule'
import { lettersOf, lower, wrongOptions } from './text'

const count = (texts: string[], text: string): number => texts.filter((other) => other === text).length

export const answerAmongOptions: ItemRule = (item) => {
  const answers = answersOf(item)
  return [
    ...when(answers.length === 0, 'has no answer'),
    ...when(Array.isArray(item.answer) && traitsOf(item).oneAnswer, 'answer must be one text, not a list'),
    ...[...new Set(answers)]
      .filter((answer) => count(item.options, answer) < count(answers, answer))
      .map((answer) => `answer "${answer}" is not among the options (each use needs its own)`),
  ]
}

/** Where order counts, two different tiles are enough for a mistake. */
export const wrongAnswerPossible: ItemRule = (item) => {
  const possible =
    traitsOf(item).place === 'slot' ? new Set(item.options).size > 1 : wrongOptions(item).length > 0
  return when(!possible, 'no wrong answer is possible')
}

export const optionsDiffer: ItemRule = (item) =>
  traitsOf(item).tilesFromPrompt
    ? []
    : repeated(item.options)
        .filter((option) => count(answersOf(item), option) < 2)
        .map((option) => `option "${option}" is there twice`)

export const fieldsSuitType: ItemRule = (item) => {
  const { place, fixedOptions } = traitsOf(item)
  return [
    ...when(place === 'group' && !item.groups, 'a sort needs groups'),
    ...when(place !== 'group' && item.groups, 'only a sort has groups'),
    ...when(item.groups && item.groups[0] === item.groups[1], 'the two groups have the same label'),
    ...when(
      item.labels &&
        !(isGapFill(item) && item.sayIt && item.promptIt.endsWith(GAP) && item.options.every(isSign)),
      'labels needs a gapDrag with "say", a gap after each part, and signs for tiles',
    ),
    ...when(fixedOptions && item.options.join() !== fixedOptions.join(), `a ${item.type} has no options`),
  ]
}

export const gapsMatchAnswers: ItemRule = (item) => {
  const gaps = countGaps(item.promptIt)
  const answers = answersOf(item).length
  return [
    ...when(item.promptIt.replaceAll(GAP, ' ').includes('_'), `a gap is written ${GAP}`),
    ...(isGapFill(item)
      ? [
          ...outside('gaps', gaps, 1, item.labels ? 4 : 2),
          ...when(gaps !== answers, `has ${gaps} gaps and ${answers} answers`),
        ]
      : []),
  ]
}

export const tilesReproduceSentence: ItemRule = (item) =>
  when(
    traitsOf(item).tilesFromPrompt && !lettersOf(item.promptIt).includes(lettersOf(item.options.join(''))),
    `the tiles "${item.options.join(' ')}" do not reproduce the prompt`,
  )

export const tileNeverRightAndWrong: ItemRule = (item) =>
  traitsOf(item).tilesFromPrompt
    ? wrongOptions(item)
        .filter((tile) => answersOf(item).map(lower).includes(lower(tile)))
        .map((tile) => `tile "${tile}" is wrong, but the same word is in the answer`)
    : []

export const wrongHintsNameMistakes: ItemRule = (item) => {
  const ordered = traitsOf(item).place === 'slot' && answersOf(item).length > 1
  const mistakes = item.groups || ordered ? item.options : wrongOptions(item)
  return Object.entries(item.wrongHints ?? {}).flatMap(([option, key]) => [
    ...when(!mistakes.includes(option), `wrongHints names "${option}", which is not a wrong option`),
    ...when(key === item.hintKey, `the hint for "${option}" is the same as the strategy hint`),
  ])
}
