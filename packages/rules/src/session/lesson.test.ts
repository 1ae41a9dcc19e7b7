import { lessonAfter, lessonPlace } from '..'
import { banana, choice, sort } from '../testing/content'
import { drop, tap, tapGroup } from '../testing/playing'

const lessonOn = (item) => ({ steps: [{ sayIt: 'Uno.' }, { sayIt: 'Due.' }], practice: { item } })
const OWN_STEP = 2
const after = (item, ...moves) => moves.reduce((at, move) => lessonAfter(lessonOn(item), at, move), OWN_STEP)
const isSolved = (item, ...moves) => !lessonPlace(lessonOn(item), after(item, ...moves)).practice.nextTap

test("Lapis's steps come first, and take no tap", () => {
  expect(lessonPlace(lessonOn(choice), 1)).toEqual({ stepIndex: 1, step: { sayIt: 'Due.' } })
  expect(lessonAfter(lessonOn(choice), 1, tap(0))).toBe(1)
})

test("the child's own step can't go wrong: only the tile that he points at does anything", () => {
  expect(lessonPlace(lessonOn(choice), OWN_STEP).practice.nextTap).toEqual(tap(0))
  expect(after(choice, tap(1), tap(2))).toBe(OWN_STEP)
  expect(isSolved(choice, tap(1), tap(0))).toBe(true)
})

test('either of two equal tiles will do', () => {
  expect(isSolved(banana, tap(1), tap(2))).toBe(false)
  expect(isSolved(banana, tap(1), tap(2), tap(2))).toBe(true)
})

test('a card goes to its group by two taps or by one drag, and never to the other', () => {
  expect(after(sort, tap(0), tapGroup(0))).toBe(OWN_STEP + 2)
  expect(after(sort, drop(0, 0))).toBe(OWN_STEP + 2)
  expect(after(sort, drop(0, 1))).toBe(OWN_STEP)
})

test('a place beyond a lesson that an update has shortened is its end', () => {
  expect(lessonPlace(lessonOn(choice), 40).practice.nextTap).toBeUndefined()
})
