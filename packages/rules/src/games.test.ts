import { dealMemory, playedItems, suitsGame, turnCard } from '.'
import { banana, choice, ITEMS, oneWord, played, poolOf, sort, twoGaps } from './testing/content'
import { seeded, SEEDS } from './testing/playing'

test('games use only the levels that were played', () => {
  expect(playedItems(ITEMS, [played('g2-t1', 2)])).toEqual(poolOf('g2-t1', 2))
})

test('article match takes the items of an articles topic whose options are all articles', () => {
  const articles = { ...twoGaps, topicId: 'g1-articles' }
  const others = [twoGaps, { ...articles, options: ['il', 'la', 'nel'] }, { ...articles, misspelt: ['lo'] }]
  expect([articles, ...others].filter((item) => suitsGame(item, 'articles'))).toEqual([articles])
})

test('word sort takes the sorts that show no misspelling', () => {
  expect([sort, choice, { ...sort, misspelt: ['uva'] }].filter((item) => suitsGame(item, 'sort'))).toEqual([
    sort,
  ])
})

describe('memory', () => {
  const wordsDealt = (...items) =>
    new Set(SEEDS.flatMap((seed) => dealMemory(items, seeded(seed)).cards.map(({ word }) => word)))
  const pictured = (word, picture) => ({
    ...banana,
    picture,
    sayIt: `${word}.`,
    explanationIt: `Ecco: ${word}.`,
  })

  test('deals whole words that the voice can say, and never a wrong option, a filler or a part of a word', () => {
    const irregular = { ...choice, options: ['aperto', 'aprito'], answer: 'aperto' }
    const parts = { ...twoGaps, promptIt: 'La ___nza', options: ['scie', 'sce'], answer: ['scie'] }
    const silent = { ...sort, silentOptions: true }
    expect(wordsDealt(irregular, parts, silent, banana, oneWord)).toEqual(new Set(['APERTO', 'CANE']))
  })

  test('prefers words with a picture', () => {
    const items = ['Ape', 'Luna', 'Sole', 'Rana'].map((word) => pictured(word, `${word}-picture`))
    expect(wordsDealt(sort, ...items)).toEqual(new Set(['APE', 'LUNA', 'SOLE', 'RANA']))
    expect(dealMemory(items, seeded()).cards).toContainEqual({
      word: 'APE',
      picture: 'Ape-picture',
      speech: 'Ape.',
    })
  })

  test('never puts one picture on two different pairs', () => {
    const { cards } = dealMemory([pictured('Gatto', 'cat'), pictured('Micio', 'cat')], seeded())
    expect(cards.filter(({ picture }) => picture === 'cat')).toHaveLength(2)
  })

  const board = { cards: ['A', 'B', 'A', 'B'].map((word) => ({ word })), turned: [], matched: [] }
  test.each([
    ['two equal cards are matched', [0, 2], [], [0, 2]],
    ['two different cards stay face up', [0, 1], [0, 1], []],
    ['the next tap starts a new pair', [0, 1, 2], [2], []],
    ['a card is not its own pair', [0, 0], [0], []],
    ['a matched card cannot be matched again', [0, 2, 0, 2], [], [0, 2]],
  ])('%s', (_name, taps, turned, matched) => {
    expect(taps.reduce(turnCard, board)).toMatchObject({ turned, matched })
  })
})
