import { item, items, strings, topic } from '../testing/samples'
import { halfAreTrue, keyIsNotUsuallyLongest } from './giveaways'
import { loadLexicon } from './lexicon'
import { keysVary, poolIsFull, poolMixesTypes, poolResistsGuessing } from './pools'
import { termsAreTaught } from './terms'
import * as topics from './topics'
import { cluesDiffer, findRepeats, mistakesHaveHints, stonesDiffer, topicsRestOnEarlierOnes } from './whole'

let lexicon
beforeAll(async () => {
  lexicon = await loadLexicon()
})

function check(rule, good, bad, reason) {
  expect(rule(good)).toEqual([])
  expect(rule(bad)).toContainEqual(expect.stringContaining(reason))
}

/** `total` items, of which `count` have the first changes and the rest have the second. */
const mix = (total, count, first, second = {}) => [...items(count, first), ...items(total - count, second)]
const statements = (total, right) =>
  mix(total, right, { type: 'trueFalse', answer: 'Vero' }, { type: 'trueFalse', answer: 'Falso' })
const longKeys = (count) => mix(10, count, { options: ['hanno', 'a'], answer: ['hanno'] })
const hinted = (count) => ({ items: mix(10, count, { wrongHints: { a: 'hint' } }) })
const stones = (changes) => ({
  topics: [topic, { ...topic, id: 'g3-other', order: 11, picture: 'cat', ...changes }],
})
const restsOn = (base) => ({
  topics: [topic, { id: 'middle', restsOn: [base] }, { id: 'last', restsOn: [] }],
})
const clues = (...texts) => texts.map((clueIt) => item({ clueIt }))
const asksTerms = (pool) =>
  termsAreTaught(pool, [{ schema: [{ termIt: 'Articolo', testIt: 'È singolare?' }] }])
const choices = (...options) => [item({ type: 'choice', options })]
const sorts = (...groups) => [item({ type: 'sort', groups })]
const FOUR_TILES = { options: ['ha', 'a', 'ho', 'o'] }

test.each(
  [
    [poolIsFull, items(12), items(11), 'has 11 items'],
    [poolIsFull, items(24, { topicId: 'g2-doubles' }), items(23, { topicId: 'g2-doubles' }), 'at least 24'],
    [
      poolIsFull,
      items(12, { topicId: 'g3-spelling-syllables' }),
      items(12, { topicId: 'g3-spelling-h' }),
      'has 12 items',
    ],
    [poolResistsGuessing, mix(10, 4, FOUR_TILES), mix(10, 3, FOUR_TILES), '42.5%'],
    [cluesDiffer, clues('Chi ride?', 'Chi dorme?', '', ''), clues('Chi ride?', 'Chi ride?'), 'two items'],
    [topicsRestOnEarlierOnes, restsOn('g3-h'), restsOn('last'), 'rests on "last"'],
    [topicsRestOnEarlierOnes, restsOn('g3-h'), restsOn('middle'), 'rests on "middle"'],
    [asksTerms, sorts('Articoli', 'Singolari'), sorts('Articoli', 'Plurali'), 'asks "Plurali"'],
    [
      asksTerms,
      choices('Articolo', 'Ada è attiva.'),
      choices('Articolo', 'Forma attiva'),
      'asks "Forma attiva"',
    ],
    [poolMixesTypes, mix(12, 3, { type: 'sort' }), mix(12, 2, { type: 'sort' }), 'main item type'],
    [keysVary, mix(12, 5, { answer: ['a'] }), mix(12, 4, { answer: ['a'] }), '"ha" is the key 8 times'],
    [halfAreTrue, statements(6, 4), statements(6, 5), '5 of 6'],
    [halfAreTrue, statements(100, 40), statements(100, 39), '39 of 100'],
    [keyIsNotUsuallyLongest, longKeys(6), longKeys(7), '7 of 10'],
    [mistakesHaveHints, hinted(7), hinted(6), 'only 6 of 10'],
    [stonesDiffer, stones({}), stones({ order: 10 }), 'same order'],
    [stonesDiffer, stones({ picture: 'pencil', grade: 4 }), stones({ picture: 'pencil' }), 'same picture'],
  ].map((example) => [example[0].name, example[3], example]),
)('%s reports %s', (_name, _reason, example) => check(...example))

const card = (changes) => ({ topic: { ...topic, ...changes } })
const text = (key, value) => ({ strings: { ...strings, [key]: value } })

test.each(
  [
    [topics.cardFits, card({ explanationIt: 'Uno. Due. Tre. Quattro.' }), 'more than 3 sentences'],
    [topics.cardFits, card({ explanationIt: 'a'.repeat(201) }), 'rule has 201'],
    [topics.cardFits, card({ picture: 'pensil' }), 'does not exist'],
    [topics.cardFits, card({ grade: 1 }), 'capitals'],
    [topics.instructionsAreShort, text('instruction.gap-word', 'a b c d e f g h i'), 'more than 8 words'],
    [topics.hintsAreShort, text('g3-h.hint.try', 'a'.repeat(86)), 'hint "try" has 86'],
    [topics.everyTextIsUsed, text('g3-h.hint.spare', 'Guarda.'), 'hint "spare" is never used'],
    [topics.idsDiffer, { items: items(2) }, 'g3-h-101 is used twice'],
    [topics.topicTextsAreItalian, text('g3-h.hint.try', 'Prova con laqua.'), '"laqua"'],
    [topics.topicTextsAreItalian, card({ explanationIt: 'Il zaino.' }), 'takes "lo"'],
  ].map(([rule, changes, reason]) => [rule.name, reason, rule, changes]),
)('%s reports %s', (_, reason, rule, changes) => {
  const sound = { topic, items: [item()], strings, pictures: new Set(['pencil']), lexicon }
  check(rule, sound, { ...sound, ...changes }, reason)
})

describe('findRepeats', () => {
  const repeats = (first, second) =>
    findRepeats({ demos: [], strings, items: [item(first), item({ id: 'later', ...second })] }).get('later')

  test('finds the same item in another topic, whatever the order of its options', () => {
    expect(repeats({}, { topicId: 'g4-other', options: ['a', 'ha'] })).toBe('g3-h-101')
  })

  test('finds a sentence used twice in a topic', () => {
    expect(repeats({}, { options: ['ha', 'ho'] })).toBe('g3-h-101')
  })

  test('allows another sentence, or the same bare question with other options', () => {
    const promptIt = 'Quale parola è un verbo?'
    expect(repeats({}, { promptIt: 'Leo ___ sete.' })).toBeUndefined()
    expect(repeats({ promptIt }, { promptIt, options: ['ho', 'o'] })).toBeUndefined()
  })
})
