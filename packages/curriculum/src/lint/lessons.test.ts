import { parseMarks } from '../marks'
import { item, items, lesson, topic } from '../testing/samples'
import { lessonIsSound, schemaIsSound } from './lessons'
import { loadLexicon } from './lexicon'

let lexicon
beforeAll(async () => {
  lexicon = await loadLexicon()
})

const run = (rule, { pool = [item()], grade = 3, ...changes } = {}) =>
  rule({
    topic: { ...topic, grade },
    lesson: { ...lesson, ...changes },
    pool,
    pictures: new Set(['pencil']),
    lexicon,
  })

const [firstRow, secondRow] = lesson.schema
const [firstStep, secondStep] = lesson.steps
const row = (changes) => ({ schema: [{ ...firstRow, ...changes }, secondRow] })
const example = (source) => row({ example: parseMarks(source) })
const step = (changes) => ({ steps: [firstStep, { ...secondStep, ...changes }] })
const shows = (source, more) => step({ show: parseMarks(source), ...more })
const builds = item({ type: 'syllable', promptIt: '', answer: ['li', 'bro'] })

// prettier-ignore
const examples = [
  // The rule, a level that passes, a level that fails, and the reason that it gives.
  [schemaIsSound, {}, { schema: [firstRow] }, 'needs 2 to 4 schema rows'],
  [schemaIsSound, row({ sign: undefined, picture: 'pencil' }), row({ picture: 'pencil' }), 'a sign or a picture'],
  [schemaIsSound, {}, { grade: 1 }, 'needs a picture in grade 1'],
  [schemaIsSound, {}, { grade: 1 }, 'test must be in capitals'],
  [schemaIsSound, {}, row({ sign: undefined, picture: 'pensil' }), '"pensil" does not exist'],
  [schemaIsSound, example('Leo h<a> sete.'), example('Leo ha sete.'), 'has no <mark>'],
  [schemaIsSound, example('<Leo:nome> ha sete.'), example('<Leo:none> <ha> sete.'), 'symbol'],
  [schemaIsSound, row({ testIt: 'a '.repeat(30) }), row({ testIt: 'a'.repeat(61) }), 'test has 61'],
  [schemaIsSound, {}, row({ testIt: 'Puoi dirre questo?' }), '"dirre"'],
  [schemaIsSound, example('Ada <ha> una bici.'), example('Ada <ha> una palla!'), 'which the level asks'],
  [schemaIsSound, { pool: [builds] }, { ...example('<li>-bro'), pool: [builds] }, '"li-bro"'],

  [lessonIsSound, {}, { steps: [] }, 'needs 1 to 3 steps'],
  [lessonIsSound, {}, step({ sayIt: 'a'.repeat(81) }), 'lapis has 81'],
  [lessonIsSound, shows('Nina ___ un <gatto>.'), shows('Nina ___ un gatto.'), 'step 2 changes nothing'],
  [lessonIsSound, shows('Nina\nha\nsete'), shows('Nina\nha\ntanta\nsete'), 'more than 3 lines'],
  [lessonIsSound, step({ picture: 'pencil' }), step({ picture: 'pensil' }), '"pensil" does not exist'],
  [lessonIsSound, shows('ga___o', { aloudIt: 'gatto' }), shows('ga___o', { aloudIt: 'ga___o' }), 'inside a word'],
  [lessonIsSound, {}, step({ sayIt: 'Serve il verrbo.' }), '"verrbo"'],
  [lessonIsSound, { pool: [item(), builds] }, { pool: [item(), ...items(2, builds)] }, 'main item type'],
  [lessonIsSound, {}, shows('Ada <ha> una palla.'), 'teaches with "Ada ha una palla."'],
  [lessonIsSound, {}, { pool: [item({ promptIt: 'Ugo va ___ Napoli.', answer: ['a'] })] }, 'teaches with "Ugo va a Napoli."'],
]

test.each(examples.map(([rule, good, bad, reason]) => [rule.name, reason, rule, good, bad]))(
  '%s passes a sound level and reports %s',
  (_, reason, rule, good, bad) => {
    expect(run(rule, good)).toEqual([])
    expect(run(rule, bad)).toContainEqual(expect.stringContaining(reason))
  },
)
