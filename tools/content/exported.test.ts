import { clipFile } from '@lapis/curriculum'
import { loadCurriculum } from '@lapis/curriculum/src/load'
import { item, lesson, strings, topic } from '@lapis/curriculum/src/testing/samples'
import { spokenTexts } from '../voice/texts'
import { contentExport } from './exported'

const sample = (changes, spoken = []) =>
  contentExport({ topics: [topic], items: [], lessons: [lesson], demos: [], strings, ...changes }, spoken)

test("a lesson is plain text, and ends with the child's own step", () => {
  expect(sample().lessons).toEqual([
    {
      topicId: 'g3-h',
      level: 1,
      steps: [
        { sayIt: 'Qui manca una parola.', showIt: 'Nina ___ un gatto.' },
        { sayIt: 'Serve il verbo.', showIt: 'Nina ha un gatto.' },
        { sayIt: 'Ora tocca «a».', showIt: 'Ugo va ___ Napoli.' },
      ],
      schema: [
        { termIt: 'HA', testIt: 'Puoi dire «aveva»?', exampleIt: 'Leo ha un libro.' },
        { termIt: 'A', testIt: 'Dice dove?', exampleIt: 'Leo va a casa.' },
      ],
    },
  ])
})

test('a text that is spoken in other words maps to the clip of those words', () => {
  const steps = [
    { ...lesson.steps[0], aloudIt: 'Nina, un gatto.' },
    { ...lesson.steps[1], aloudIt: undefined },
  ]
  const schema = lesson.schema.map((row) => ({ ...row, sayIt: `Riga ${row.termIt}.` }))
  const items = [item({ clueIt: 'Senti come inizia.', clueSayIt: 'Sssole.', sayIt: 'Sole.' })]
  expect(sample({ items, lessons: [{ ...lesson, steps, schema }] }, ['A']).clips).toMatchObject({
    'g3-h-101': clipFile('Sole.'),
    'Senti come inizia.': clipFile('Sssole.'),
    'Nina ___ un gatto.': clipFile('Nina, un gatto.'),
    'Nina ha un gatto.': clipFile('Serve il verbo.'),
    HA: clipFile('Riga HA.'),
    'Puoi dire «aveva»?': clipFile('Riga HA.'),
    'Leo ha un libro.': clipFile('Riga HA.'),
    A: clipFile('A'),
  })
})

test('every level has a lesson, and every exported text a clip that the voice makes', () => {
  const spoken = spokenTexts()
  const { topics, items, lessons, clips } = contentExport(loadCurriculum(), spoken)
  const made = new Set(spoken.map(clipFile))
  const texts = [
    ...topics.map(({ explanationIt }) => explanationIt),
    ...items.flatMap(({ id, clueIt, explanationIt }) => [id, clueIt, explanationIt]),
    ...lessons.flatMap(({ steps, schema }) => [...steps, ...schema].flatMap(Object.values)),
  ]
  expect(lessons).toHaveLength(topics.length * 3)
  expect(texts.filter((text) => !text || !made.has(clips[text]))).toEqual([])
})
