import { lint } from '.'
import { loadCurriculum } from '../load'
import { item, lesson, strings, topic } from '../testing/samples'
import { GRADES } from '../types'
import { loadLexicon } from './lexicon'

let lexicon
beforeAll(async () => {
  lexicon = await loadLexicon()
})

test('the content of all five grades has no problem', () => {
  const curriculum = loadCurriculum()
  expect([...new Set(curriculum.topics.map(({ grade }) => grade))]).toEqual(GRADES)
  expect(lint(curriculum, lexicon)).toEqual([])
})

test('a problem is one line with its topic, its item or level, and the reason', () => {
  const broken = item({
    answer: ['ho'],
    promptIt: 'Ada ___\nuna palla rossa, gialla, verde, bianca, viola, nera e blu.',
  })
  const problems = lint({ topics: [topic], items: [broken], lessons: [], demos: [], strings }, lexicon)
  expect(problems).toContainEqual(
    expect.stringMatching(/^g3-h item 101: answer "ho" is not among the options/),
  )
  expect(problems).toContain('g3-h level 2: has 0 items, needs at least 12')
  expect(problems.join()).not.toContain('\n')
})

test.each([
  ['a level with no lesson or schema', { lessons: [] }, 'g3-h level 1: has no lesson and schema'],
  [
    'a term that is asked before it is taught',
    { items: [item({ type: 'sort', groups: ['Verbo', 'Avverbio'] })] },
    'g3-h level 1: asks "Avverbio"',
  ],
  [
    'a lesson sentence from the pool',
    { items: [item({ promptIt: 'Nina ___ un gatto.' })] },
    'g3-h level 1: teaches with "Nina ha un gatto."',
  ],
  [
    'a clue that names the answer',
    { items: [item({ clueIt: 'Qui serve «ha».' })] },
    'g3-h item 101: the clue names the answer',
  ],
  [
    'a mark that matches no word',
    { items: [item({ clueMarks: ['pala'] })] },
    'g3-h item 101: clueMarks names "pala"',
  ],
  [
    'a topic that rests on an unknown one',
    { topics: [{ ...topic, restsOn: ['g2-lost'] }] },
    'overall: g3-h rests on "g2-lost"',
  ],
])('the linter reports %s', (_, changes, problem) => {
  const sound = { topics: [topic], items: [item()], lessons: [lesson], demos: [], strings }
  expect(lint(sound, lexicon)).not.toContainEqual(expect.stringContaining(problem))
  expect(lint({ ...sound, ...changes }, lexicon)).toContainEqual(expect.stringContaining(problem))
})

test('a term counts as taught from its own level on, and not before', () => {
  const asksTerm = (asked, taught) => {
    const items = [item({ level: asked, type: 'sort', groups: ['Verbo', 'Avverbio'] })]
    const schema = [{ ...lesson.schema[0], termIt: 'Avverbio' }]
    const lessons = [1, 2].map((level) => ({ ...lesson, level, ...(level === taught && { schema }) }))
    return lint({ topics: [topic], items, lessons, demos: [], strings }, lexicon)
      .join()
      .includes('asks "Avverbio"')
  }
  expect([asksTerm(1, 1), asksTerm(2, 1), asksTerm(1, 2)]).toEqual([false, false, true])
})
