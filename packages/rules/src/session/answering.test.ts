import { tapsFor } from '..'
import { banana, choice, oneWord, sort, threeWords, twoGaps } from '../testing/content'
import { after, drop, tap, tapGroup } from '../testing/playing'

const _ = null

test.each([
  ['a second choice replaces the first', choice, [tap(1), tap(0)], [0, _, _]],
  ['a double tap keeps a choice', choice, [tap(1), tap(1)], [_, 0, _]],
  ['with one word to find, a tap moves the mark', oneWord, [tap(0), tap(1)], [_, 0, _]],
  [
    'with several to find, a tap marks or unmarks',
    threeWords,
    [tap(0), tap(1), tap(2), tap(1)],
    [0, _, 0, _, _],
  ],
  ['tapped tiles fill the slots in order', banana, [tap(1), tap(2), tap(0)], [2, 0, 1]],
  ['a tap takes a placed tile back', banana, [tap(1), tap(2), tap(1)], [_, _, 1]],
  ['a tile goes to the first empty slot', banana, [tap(1), tap(2), tap(1), tap(0)], [0, _, 1]],
  ['with every gap full, a tile replaces the last', twoGaps, [tap(0), tap(1), tap(2)], [0, _, 1]],
  ['a tile can be dropped in any gap', twoGaps, [drop(1, 1)], [_, 1, _]],
  ['a drop on a full gap sends its tile back', twoGaps, [drop(0, 0), drop(2, 0)], [_, _, 0]],
  ['a drop from gap to gap swaps the tiles', twoGaps, [drop(0, 0), drop(1, 1), drop(0, 1)], [1, 0, _]],
  ['a drop where the tile already is keeps it', twoGaps, [drop(0, 0), drop(0, 0)], [0, _, _]],
  ['a drop outside takes the tile back', twoGaps, [drop(0, 0), drop(0, _)], [_, _, _]],
  ['a card goes to the group tapped after it', sort, [tap(0), tap(2), tapGroup(1)], [_, _, 1, _]],
  ['a group tapped with no card selected takes none', sort, [tap(0), tapGroup(0), tapGroup(1)], [0, _, _, _]],
  ['a sorted card can be moved', sort, [drop(0, 0), tap(0), tapGroup(1)], [1, _, _, _]],
  ['a group holds many cards', sort, [drop(0, 1), drop(1, 1)], [1, 1, _, _]],
])('%s', (_name, item, moves, placed) => {
  expect(after(item, ...moves).placed).toEqual(placed)
})

test('a tapped card is selected until it is placed, by a tap or a drop', () => {
  expect(after(sort, tap(2)).selected).toBe(2)
  expect(after(sort, tap(2), tapGroup(0)).selected).toBeNull()
  expect(after(sort, tap(2), drop(2, 0)).selected).toBeNull()
})

test.each([
  [choice, tap(3)],
  [sort, tap(-1)],
  [sort, tapGroup(2)],
  [twoGaps, drop(1, -1)],
  [twoGaps, drop(1, 2)],
])('a move to an option or a place that the item lacks changes nothing (%#)', (item, move) => {
  expect(after(item, tap(0), move)).toEqual(after(item, tap(0)))
})

test.each([
  ['word', banana, [2, 0, 1]],
  ['sort', sort, [0, 1, 0, 1]],
  ['sentence', threeWords, [0, _, 0, _, 0]],
])('the taps that Lapis shows for a %s build that answer', (_name, item, placed) => {
  expect(after(item, ...tapsFor(item, placed)).placed).toEqual(placed)
})
