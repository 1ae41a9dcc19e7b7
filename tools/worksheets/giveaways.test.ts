import { parseMarks } from '@lapis/curriculum'
import { item } from '@lapis/curriculum/src/testing/samples'
import { printsAnswer, withoutGiveaways } from './giveaways'

const row = (example, termIt = 'Regola', testIt = 'Guarda bene.') => ({
  termIt,
  testIt,
  example: parseMarks(example),
})
const gap = (promptIt, ...options) => item({ promptIt, options, answer: [options[0]] })
const choice = (promptIt, ...options) => item({ type: 'choice', promptIt, options, answer: options[0] })
const builds = item({ type: 'syllable', promptIt: '', options: ['sca', 'mo'], answer: ['mo', 'sca'] })
const taps = item({
  type: 'tapWord',
  promptIt: 'Il topo grigio',
  options: ['Il', 'topo', 'grigio'],
  answer: ['grigio'],
})
const sorts = item({
  type: 'sort',
  promptIt: '',
  groups: ['A', 'B'],
  options: ['gregge', 'cane'],
  answer: ['gregge'],
})

test.each([
  // The item, an example that gives its answer, and one that does not.
  ['a sentence', gap('Ada ___ fame.', 'ha', 'a'), 'Oggi Ada <ha> fame.', 'Ada <ha> sete.'],
  ['a word to complete', gap('Il ga___o', 'tt', 't'), 'un ga<tt>o', 'un ga<tt>ino, il le<tt>o'],
  ['a word to build', builds, 'mo-<sca>', 'pe-<sca>'],
  ['a word to find', taps, 'Un lupo <grigio>', 'Un <lupo> grigio'],
  ['a card', sorts, 'il <gregge>', 'lo <sciame>'],
  ['a word to name', choice('Guarda «corre».', 'Verbo', 'Nome'), 'Leo <corre:verbo>.', 'Leo <salta:verbo>.'],
  ['a pair of words', choice('caldo', 'freddo', 'alto'), 'caldo, <freddo>', 'alto, <basso>'],
  ['a pair of letters', choice('D', 'd', 'b'), '<B b>, D d', '<B b>, P p'],
])('%s is given away only by its own example', (_, asked, same, other) => {
  expect([same, other].map((example) => printsAnswer([row(example)], asked, [asked]))).toEqual([true, false])
})

test('a form or a term that the level teaches is no giveaway', () => {
  const pool = ['Loro ___ sete.', 'Essi ___ fame.', 'I re ___ oro.'].map((text) => gap(text, 'hanno', 'anno'))
  const [asked] = pool
  const example = 'Le api <hanno> ali.'
  expect(printsAnswer([row(example)], asked, [asked])).toBe(true)
  expect(printsAnswer([row(example)], asked, pool)).toBe(false)
  expect(printsAnswer([row(example, 'HANNO')], asked, [asked])).toBe(false)
})

describe('a sheet of ten letters', () => {
  const pool = [...'ABCDEFGHIL'].map((letter) => choice(letter, letter.toLowerCase(), 'z'))

  test('loses the few items that its schema answers', () => {
    const schema = [row('<A a>, B b'), row('<Z z>')]
    expect(withoutGiveaways(schema, pool)).toEqual({ rows: schema, items: pool.slice(2) })
  })

  test('loses the examples that answer most of it, and keeps the others', () => {
    const { rows, items } = withoutGiveaways([row('<A a>, B b, C c, D d'), row('<Z z>')], pool)
    expect(rows.map(({ example }) => example?.text)).toEqual([undefined, 'Z z'])
    expect(items).toEqual(pool)
  })
})
