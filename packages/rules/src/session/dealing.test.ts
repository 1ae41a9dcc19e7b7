import { dealSession, drawItems, itemsOfSession } from '..'
import { banana, choice, poolOf, sort, threeWords, trueFalse, twoGaps } from '../testing/content'
import { PLAN, seeded, SEEDS } from '../testing/playing'

const pool = poolOf('g1-t1', 1)
const idsOf = (items) => items.map(({ id }) => id)
const layouts = (item) =>
  new Set(
    SEEDS.map((seed) => dealSession(PLAN, [item], seeded(seed)).dealt[0].order).map((order) =>
      order.map((option) => item.options[option]).join(' '),
    ),
  )

test('a draw is five different items, and any item of the pool can come', () => {
  const draws = SEEDS.map((seed) => idsOf(drawItems(pool, undefined, seeded(seed))))
  expect(new Set(draws.map((draw) => new Set(draw).size))).toEqual(new Set([5]))
  expect(new Set(draws.flat())).toEqual(new Set(idsOf(pool)))
})

test.each([
  [12, 0],
  [7, 3],
])('from a pool of %i, a draw repeats %i items of the last', (size, repeats) => {
  const last = idsOf(pool.slice(0, 5))
  for (const seed of SEEDS) {
    const drawn = idsOf(drawItems(pool.slice(0, size), { itemIds: last }, seeded(seed)))
    expect(drawn.filter((id) => last.includes(id))).toHaveLength(repeats)
  }
})

test('items of one type come together', () => {
  const types = itemsOfSession(dealSession(PLAN, pool, seeded()), pool).map(({ type }) => type)
  expect(types.filter((type, index) => type !== types[index - 1])).toHaveLength(6)
})

test("options are shuffled, except Vero and Falso and a sentence's words", () => {
  expect(layouts(choice).size).toBe(6)
  expect(layouts(sort).size).toBeGreaterThan(12)
  expect([...layouts(trueFalse)]).toEqual(['Vero Falso'])
  expect([...layouts(threeWords)]).toEqual(['Ada porta pane e latte'])
})

test('tiles never start out solved, even where two read the same', () => {
  expect(layouts(banana)).toEqual(new Set(['NA BA NA', 'NA NA BA']))
  expect([...layouts({ ...banana, options: ['ME', 'LA'], answer: ['ME', 'LA'] })]).toEqual(['LA ME'])
  expect(layouts(twoGaps)).not.toContain('il la lo')
})

test("a single gap's tile can be anywhere, so its position tells nothing", () => {
  expect(layouts({ ...twoGaps, answer: ['il'] }).size).toBe(6)
})

describe('after an update, a saved session', () => {
  const session = dealSession(PLAN, [choice, sort], seeded())

  test('survives a reworded hint or explanation', () => {
    const known = [{ ...choice, explanationIt: 'Nuova.', hintKey: 'new' }, sort]
    expect(itemsOfSession(session, known)).toEqual(known)
  })

  test.each([
    ['key', { answer: ['pera'] }],
    ['options', { options: ['pera', 'uva', 'dado', 'palla'] }],
    ['prompt', { promptIt: 'Nuovo' }],
    ['groups', { groups: ['giochi', 'frutta'] }],
    ['id', { id: 'other' }],
  ])("is dropped when an item's %s changed", (_name, changes) => {
    expect(itemsOfSession(session, [choice, { ...sort, ...changes }])).toBeNull()
  })

  test.each([[[0, 1, 2]], [[0, 1, 2, 2]], [[0, 1, 2, 3, 4]]])(
    'is dropped when it shows the cards %j',
    (order) => {
      const dealt = [session.dealt[0], { ...session.dealt[1], order }]
      expect(itemsOfSession({ ...session, dealt }, [choice, sort])).toBeNull()
    },
  )
})
