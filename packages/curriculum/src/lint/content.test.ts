import { lint } from '.'
import { loadCurriculum } from '../load'
import { item, strings, topic } from '../testing/samples'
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
  const problems = lint({ topics: [topic], items: [broken], demos: [], strings }, lexicon)
  expect(problems).toContainEqual(
    expect.stringMatching(/^g3-h item 101: answer "ho" is not among the options/),
  )
  expect(problems).toContain('g3-h level 2: has 0 items, needs at least 12')
  expect(problems.join()).not.toContain('\n')
})
