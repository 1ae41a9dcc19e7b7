import { allAnswered, play, triedOptions } from '..'
import { banana, choice, sort, threeWords, trueFalse, twoGaps } from '../testing/content'
import { after, CHECK, drop, HINT, NEXT, playAll, tap, withOutcomes } from '../testing/playing'

const _ = null

test('nothing counts until Check, and an incomplete answer is no try', () => {
  expect(after(choice, tap(1), tap(2), tap(0))).toMatchObject({ triesOnCurrent: 0, outcomes: [] })
  expect(after(twoGaps, tap(2), CHECK, CHECK)).toMatchObject({ triesOnCurrent: 0, placed: [_, _, 0] })
})

test('a right answer after asking for a hint is still a first try', () => {
  expect(after(choice, HINT, HINT, tap(0), CHECK)).toMatchObject({ outcomes: ['first'], correctFirstTry: 1 })
})

test('a right answer after a wrong one is a second try', () => {
  expect(after(choice, tap(1), CHECK, tap(0), CHECK)).toMatchObject({
    outcomes: ['second'],
    correctFirstTry: 0,
  })
})

test('after a wrong try, wrong tiles go back marked as tried and right ones stay', () => {
  const session = after(twoGaps, tap(2), tap(1), CHECK)
  expect(session).toMatchObject({ placed: [_, 1, _], triesOnCurrent: 1, outcomes: [] })
  expect(triedOptions(session, twoGaps)).toEqual([2])
  expect(after(threeWords, tap(0), tap(1), CHECK).placed).toEqual([0, _, _, _, _])
})

test('after a wrong sort, every card stays where it is and none is marked', () => {
  const session = after(sort, drop(0, 0), drop(1, 1), drop(2, 1), drop(3, 1), CHECK)
  expect(session.placed).toEqual([0, 1, 1, 1])
  expect(triedOptions(session, sort)).toEqual([])
})

test('after a wrong sort, Check waits until a card has moved', () => {
  const wrong = after(sort, drop(0, 0), drop(1, 1), drop(2, 1), drop(3, 1), CHECK)
  expect(playAll(wrong, sort, [CHECK, CHECK, drop(0, 1), drop(0, 0), CHECK]).triesOnCurrent).toBe(1)
  expect(playAll(wrong, sort, [drop(2, 0), CHECK]).outcomes).toEqual(['second'])
})

test('a clue is noted only when it comes before the first try, and costs nothing', () => {
  expect(after(choice, HINT, HINT, tap(0), CHECK)).toMatchObject({ clued: [0], outcomes: ['first'] })
  expect(after(choice, tap(1), CHECK, HINT, HINT).clued).toEqual([])
})

test('a lesson keeps the unfinished answer, which takes no move until it closes', () => {
  const open = after(choice, tap(1), { type: 'lesson', at: 0 })
  expect(playAll(open, choice, [tap(0), CHECK, HINT])).toBe(open)
  expect(play(open, choice, { type: 'lesson', at: null })).toEqual(after(choice, tap(1)))
})

test('a tried option can be chosen again, and the second wrong try shows the answer in place', () => {
  const shown = { outcomes: ['shown'], triesOnCurrent: 2, placed: [0, _] }
  expect(after(trueFalse, tap(1), CHECK, tap(1), CHECK)).toMatchObject(shown)
  const { placed } = withOutcomes(banana, ['shown'])
  expect([0, 1, 2].map((slot) => banana.options[placed.indexOf(slot)])).toEqual(['BA', 'NA', 'NA'])
})

test('Next skips no open item, and an ended item takes nothing but Next', () => {
  const open = after(choice, tap(1), CHECK)
  expect(play(open, choice, NEXT)).toBe(open)
  const ended = after(choice, tap(0), CHECK)
  expect(playAll(ended, choice, [tap(1), CHECK, HINT])).toBe(ended)
})

test('Next opens the following item with nothing left of the last', () => {
  expect(playAll(withOutcomes(choice, ['second'], { length: 5 }), choice, [NEXT, NEXT])).toMatchObject({
    index: 1,
    triesOnCurrent: 0,
    placed: [_, _, _],
    missed: null,
    status: 'active',
  })
})

test('the session waits on its last feedback, and is done after Next', () => {
  const last = withOutcomes(choice, ['first', 'first'])
  expect([allAnswered(last), last.status]).toEqual([true, 'active'])
  expect(play(last, choice, NEXT)).toMatchObject({ status: 'done', index: 1 })
})

test('a late move that was meant for another item is ignored', () => {
  const session = after(choice)
  expect(play(session, trueFalse, tap(0))).toBe(session)
})
