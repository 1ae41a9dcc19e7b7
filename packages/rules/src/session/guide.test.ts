import { guideAtResult, guideInSession, play, showsClueMarks } from '..'
import { times } from '../testing/app'
import { choice, sort, threeWords, trueFalse, twoGaps } from '../testing/content'
import { after, CHECK, drop, HINT, NEXT, SEEDS, tap, withOutcomes } from '../testing/playing'

const guide = (item, ...moves) => guideInSession(after(item, ...moves), item, false)
const sorted = (...groups) => groups.map((group, card) => drop(card, group))
const onItem = (number) => play(withOutcomes(choice, times(number - 1, 'first'), { length: 5 }), choice, NEXT)

test('he waits calmly, and says nothing more until the last item', () => {
  expect(guideInSession(onItem(4), choice, false)).toEqual({ phase: 'asking', mood: 'calm' })
  expect(guideInSession(onItem(5), choice, false)).toEqual({
    phase: 'asking',
    mood: 'calm',
    lead: 'lapis.last',
  })
})

test('he greets a child who comes back', () => {
  expect(guideInSession(onItem(3), choice, true)).toMatchObject({ mood: 'greeting', lead: 'lapis.resumed' })
})

test('each tap on him goes up the ladder of help, and the last brings back the instruction', () => {
  expect([1, 2, 3, 4].map((taps) => guide(choice, ...times(taps, HINT)))).toMatchObject([
    { phase: 'helping', mood: 'thinking', hintKey: 'strategy', clue: false },
    { phase: 'helping', clue: true },
    { phase: 'offering' },
    { phase: 'asking' },
  ])
})

test('where only one tile is left, he gives the clue too, and does not praise the child for working it out', () => {
  expect(guide(trueFalse, tap(1), CHECK)).toMatchObject({ hintKey: 'strategy', clue: true })
  expect(guide(trueFalse, tap(1), CHECK, tap(0), CHECK).lead).toMatch(/^lapis\.praise\.other/)
})

test('the clue’s words are marked from the clue or a wrong try, until the item is over', () => {
  const marked = (...moves) => showsClueMarks(after(choice, ...moves))
  expect([
    marked(HINT),
    marked(HINT, HINT),
    marked(tap(1), CHECK),
    marked(HINT, HINT, tap(0), CHECK),
  ]).toEqual([false, true, true, false])
})

const RETRY = expect.stringMatching(/^lapis\.retry\.[1-3]$/)

test.each([
  ['an option with its own hint', choice, [tap(1)], RETRY, 'no-accent'],
  ['an option without one', choice, [tap(2)], RETRY, 'strategy'],
  ['a wrong option after a free hint', choice, [HINT, tap(1)], RETRY, 'no-accent'],
  ['one gap of two right', twoGaps, [tap(2), tap(1)], 'lapis.partlyRight', 'not-lo'],
  ['both gaps wrong, the second with its own hint', twoGaps, [tap(1), tap(2)], RETRY, 'not-lo'],
  ['two words of three', threeWords, [tap(0), tap(2)], 'lapis.findOne', 'strategy'],
  ['one word of three and a wrong one', threeWords, [tap(0), tap(1)], 'lapis.partlyRight', 'a-verb'],
  ['one word of three', threeWords, [tap(0)], 'lapis.findMore', 'strategy'],
  ['all three words and a wrong one', threeWords, [0, 1, 2, 4].map(tap), 'lapis.tooMany', 'a-verb'],
  ['one card misplaced', sort, sorted(0, 1, 1, 1), 'lapis.move.1', 'you-eat-it'],
  ['two cards misplaced', sort, sorted(0, 0, 0, 0), 'lapis.move.2', 'strategy'],
])('after %s he encourages, with the hint for that mistake', (_name, item, moves, lead, hintKey) => {
  expect(guide(item, ...moves, CHECK)).toEqual({
    phase: 'helping',
    mood: 'encouraging',
    lead,
    hintKey,
    clue: false,
  })
})

test('the hint for a mistake stays while the child answers again', () => {
  expect(guide(choice, tap(1), CHECK, tap(2)).hintKey).toBe('no-accent')
})

test('after a mistake, the ladder passes the instruction and ends at the hint for that mistake', () => {
  const tapped = (taps) => guide(choice, tap(1), CHECK, ...times(taps, HINT))
  expect([tapped(1).hintKey, tapped(4).phase, tapped(5).hintKey]).toEqual(['strategy', 'asking', 'no-accent'])
})

test('after the second wrong try he explains', () => {
  expect(guide(choice, tap(1), CHECK, tap(2), CHECK)).toMatchObject({ phase: 'shown', mood: 'explaining' })
})

test('he introduces a shown answer differently on two items running', () => {
  const [one, two] = [1, 2].map((count) =>
    guideInSession(withOutcomes(choice, times(count, 'shown'), { length: 5 }), choice, false),
  )
  expect(two.lead).not.toBe(one.lead)
})

test.each(['first', 'second'])(
  'praise for a %s try is its own, and never the same twice running',
  (outcome) => {
    for (const seed of SEEDS) {
      const [one, two] = [1, 2].map((count) =>
        guideInSession(withOutcomes(choice, times(count, outcome), { length: 5, seed }), choice, false),
      )
      expect(one).toEqual({ phase: 'right', mood: 'happy', lead: expect.stringContaining(`.${outcome}.`) })
      expect(two.lead).not.toBe(one.lead)
    }
  },
)

test.each([
  [5, 'shown', 'celebrating', 'lapis.result.3', false],
  [3, 'second', 'celebrating', 'lapis.result.2', false],
  [1, 'shown', 'celebrating', 'lapis.result.1', false],
  [0, 'second', 'encouraging', 'lapis.result.corrected', true],
  [0, 'shown', 'encouraging', 'lapis.result.0', true],
])('at a result of %i first tries and the rest %s he is %s', (firsts, rest, mood, praise, repeatRule) => {
  const session = withOutcomes(choice, [...times(firsts, 'first'), ...times(5 - firsts, rest)])
  expect(guideAtResult(session)).toEqual({ mood, praise, repeatRule })
})

test.each([
  ['review', 'lapis.result.assessment'],
  ['final', 'lapis.result.assessment'],
])('the result of a %s speaks of no stars', (kind, praise) => {
  expect(guideAtResult(withOutcomes(choice, times(15, 'first'), { kind })).praise).toBe(praise)
})
