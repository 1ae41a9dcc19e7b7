import { TOPICS } from '@/content/catalog'
import { activeLearner } from '@/stores/saved'
import { allItems, box, go, installWith, playLevels, tap, textOf } from '@/testing/app'
import { byTaps, rightAnswer, seeded } from '@lapis/rules/src/testing/playing'
import { screen } from 'expo-router/testing-library'

beforeEach(async () => {
  jest.spyOn(Math, 'random').mockImplementation(seeded())
  await installWith()
})

const points = () => go('/').then(() => Number(textOf('home-points')))

/** Opens a game after grade 1, and gives the points from before it. */
async function openGame(game) {
  const gradeOne = TOPICS.filter(({ grade }) => grade === 1).map(({ id }) => id)
  await playLevels(gradeOne)
  await playLevels(gradeOne, 2)
  const before = await points()
  await tap('tab-games')
  await tap(`game-${game}`)
  return before
}

test('with nothing played, a game leads to a topic that opens it', async () => {
  await tap('tab-games')
  expect(box('game-articles')).toBeUndefined()
  await tap('unlock-articles')
  expect(box('level-1')).toBeDefined()
})

test.each(['articles', 'sort'])(
  'the %s game pays 10 an item, and leaves the saved session alone',
  async (game) => {
    const before = await openGame(game)
    const { session } = activeLearner()
    const items = await allItems()
    for (let round = 0; round < 5; round++) {
      if (box('demo-skip')) await tap('demo-skip')
      const { testID } = screen.getByTestId(/^item-/).props
      const item = items.find(({ id }) => testID === `item-${id}`)
      for (const move of byTaps(item, rightAnswer(item)))
        await tap(move.type === 'tap' ? `option-${move.option}` : `group-${move.group}`)
      await tap('check')
      await tap('next')
    }
    expect(textOf('result-points')).toBe('+50')
    expect(await points()).toBe(before + 50)
    expect(activeLearner().session).toEqual(session)
  },
)

test('Memory pays 10 a pair', async () => {
  const before = await openGame('memory')
  const cards = screen.getAllByTestId(/^card-\d+$/).map(({ props }) => props.testID)
  const byWord = new Map()
  for (const card of cards) {
    await tap(card)
    const word = screen.getByTestId(card).props.accessibilityLabel
    byWord.set(word, [...(byWord.get(word) ?? []), card])
  }
  expect(byWord.size).toBe(cards.length / 2)
  for (const card of [...byWord.values()].flat()) await tap(card)
  await tap('next')
  expect(textOf('result-points')).toBe(`+${byWord.size * 10}`)
  expect(await points()).toBe(before + byWord.size * 10)
})
