import { answersOf, parsePicture } from '../items'
import { isGapFill } from '../itemTypes'
import { GAP, type Grade, type Item, type ItemType } from '../types'
import { outside, tooLong, when, type ItemRule } from './rule'

/** How many characters fit on the smallest phone. Grade 1's capitals are wider. */
const LIMITS = {
  prompt: [75, 50],
  promptWithPicture: [50, 32],
  gapPrompt: [56, 36],
  gapPromptWithPicture: [40, 24],
  oneOfFourChoices: [26, 18],
  card: [22, 12],
  cardWithPicture: [22, 9],
  label: [15, 10],
  labelWithPicture: [15, 8],
  explanation: [90, 60],
  rule: [200, 130],
  clue: [66, 48],
  // After a miss on a two-answer item, the bubble holds the hint too.
  clueOfTwoAnswers: [54, 42],
  lapis: [80, 60],
  show: [75, 40],
  term: [32, 18],
  test: [60, 40],
  rowExample: [56, 30],
} as const
const LINE = 28
const MOST_LINES = 3

export const limitOf = (name: keyof typeof LIMITS, grade: Grade): number => LIMITS[name][grade === 1 ? 1 : 0]

const longestOf = (texts: string[]): number => Math.max(0, ...texts.map((text) => text.length))

export const promptFits: ItemRule = (item, { grade }) => {
  const kind = isGapFill(item) ? 'gapPrompt' : 'prompt'
  const gap = '_'.repeat(item.labels ? 4 : longestOf(item.options) + 2)
  const shown = isGapFill(item) ? item.promptIt.replaceAll(GAP, gap) : item.promptIt
  const lines = shown.split('\n').reduce((sum, line) => sum + Math.ceil(line.length / LINE), 0)
  return [
    ...tooLong(
      'prompt',
      shown.replaceAll('\n', ' '),
      limitOf(item.picture ? `${kind}WithPicture` : kind, grade),
    ),
    ...when(
      shown.includes('\n') && lines > MOST_LINES,
      `prompt takes ${lines} lines of ${LINE} characters, at most ${MOST_LINES} fit`,
    ),
  ]
}

const eachFits = (options: string[], limit: number): string[] =>
  options.flatMap((option) => tooLong('option', option, limit))

const OPTIONS_FIT: Record<ItemType, (item: Item, grade: Grade) => string[]> = {
  trueFalse: () => [],
  choice: ({ options }, grade) => [
    ...outside('options', options.length, 2, 4),
    ...eachFits(
      options,
      options.length === 2 ? 70 : options.length === 3 ? 48 : limitOf('oneOfFourChoices', grade),
    ),
  ],
  gapDrag: ({ options }) => [...outside('tiles', options.length, 2, 4), ...eachFits(options, 22)],
  syllable: (item) => [
    ...outside('tiles', item.options.length, 2, 5),
    ...outside('slots', answersOf(item).length, 1, 4),
  ],
  tapWord: ({ options }) => [
    ...outside('tiles', options.length, 2, 10),
    ...eachFits(options, 26),
    ...tooLong('the row of tiles', options.join(''), 64),
  ],
  sort: (item, grade) => {
    const fits = (kind: 'card' | 'label') => (text: string) =>
      tooLong(kind, text, limitOf(item.pictures?.[text] ? `${kind}WithPicture` : kind, grade))
    return [
      ...outside('cards', item.options.length, 4, 4),
      ...outside('cards in the first group', answersOf(item).length, 1, 3),
      ...item.options.flatMap(fits('card')),
      ...(item.groups ?? []).flatMap(fits('label')),
    ]
  },
}

export const optionsFit: ItemRule = (item, { grade }) => OPTIONS_FIT[item.type](item, grade)

export const picturesFit: ItemRule = (item) => {
  const copies = (picture: string, most: number): string[] => {
    const { count } = parsePicture(picture)
    return when(!(count >= 1 && count <= most), `picture "${picture}": at most x${most} fit`)
  }
  return [
    ...(item.picture ? copies(item.picture, 5) : []),
    ...Object.values(item.pictures ?? {}).flatMap((picture) => copies(picture, 3)),
  ]
}

export const explanationFits: ItemRule = (item, { grade }) =>
  tooLong('explanation', item.explanationIt, limitOf('explanation', grade))
