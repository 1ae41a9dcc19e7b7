// Made-up content for tests, so that correcting a real item breaks none of them.
import { GRADES, LEVELS } from '@lapis/curriculum'

const item = (type, fields) => ({
  id: type,
  topicId: 'g1-t1',
  level: 1,
  type,
  promptIt: '',
  instructionKey: 'instruction',
  hintKey: 'strategy',
  explanationIt: '',
  ...fields,
})

export const choice = item('choice', {
  options: ['è', 'e', 'È'],
  answer: 'è',
  wrongHints: { e: 'no-accent' },
})
export const trueFalse = item('trueFalse', { options: ['Vero', 'Falso'], answer: 'Vero' })
export const oneWord = item('tapWord', { options: ['Il', 'cane', 'corre'], answer: ['cane'] })
export const threeWords = item('tapWord', {
  options: ['Ada', 'porta', 'pane', 'e', 'latte'],
  answer: ['Ada', 'pane', 'latte'],
  wrongHints: { porta: 'a-verb' },
})
export const twoGaps = item('gapDrag', {
  promptIt: '___ gatto e ___ rana',
  options: ['il', 'la', 'lo'],
  answer: ['il', 'la'],
  wrongHints: { lo: 'not-lo' },
})
export const banana = item('syllable', { options: ['NA', 'BA', 'NA'], answer: ['BA', 'NA', 'NA'] })
export const sort = item('sort', {
  groups: ['frutta', 'giochi'],
  options: ['pera', 'dado', 'uva', 'palla'],
  answer: ['pera', 'uva'],
  wrongHints: { uva: 'you-eat-it' },
})

/** Six topics a grade, from g1-t1 to g5-t6. */
export const TOPICS = GRADES.flatMap((grade) =>
  [1, 2, 3, 4, 5, 6].map((order) => ({
    id: `g${grade}-t${order}`,
    grade,
    restsOn: order === 2 && grade > 1 ? ['g1-t4'] : [],
  })),
)

/** Twelve items, two of each type. */
export function poolOf(topicId, level) {
  const kinds = [sort, banana, twoGaps, threeWords, trueFalse, choice]
  return [...kinds, ...kinds].map((kind, n) => ({ ...kind, id: `${topicId}-${level}.${n}`, topicId, level }))
}

export const ITEMS = TOPICS.flatMap(({ id }) => LEVELS.flatMap((level) => poolOf(id, level)))

export const played = (topicId, level = 1, fields = {}) => ({
  profileId: 'gio',
  topicId,
  level,
  bestStars: 3,
  attempts: 1,
  lastAccuracy: 1,
  updatedAt: '2025-03-10T10:00:00.000Z',
  ...fields,
})

export const allLevelsOf = (topics) => topics.flatMap(({ id }) => LEVELS.map((level) => played(id, level)))
