import { answersOf, type Item } from '@lapis/curriculum'
import type { Session } from './record'
import { countPlaced, hasGroups, hasSlots, solutionOf, type Placement } from './grading'

export type Draft = Pick<Session, 'placed' | 'selected'>

export type AnswerMove =
  | { type: 'tap'; option: number }
  | { type: 'tapGroup'; group: number }
  /** A drop on a slot or a group; null takes the option back. */
  | { type: 'drop'; option: number; place: number | null }

function moved(placed: Placement, option: number, place: number | null): Placement {
  return placed.map((current, index) => (index === option ? place : current))
}

/** Puts an option in a place that holds one. What was there goes to where the option came from. */
function swapped(placed: Placement, option: number, place: number): Placement {
  return moved(moved(placed, placed.indexOf(place), placed[option] ?? null), option, place)
}

function tapped(item: Item, placed: Placement, option: number): Placement {
  const chosen = placed[option] !== null
  if (hasSlots(item)) {
    if (chosen) return moved(placed, option, null)
    const slots = answersOf(item)
    const firstEmpty = slots.findIndex((_, slot) => !placed.includes(slot))
    return swapped(placed, option, firstEmpty < 0 ? slots.length - 1 : firstEmpty)
  }
  const severalToFind = countPlaced(solutionOf(item)) > 1
  return severalToFind ? moved(placed, option, chosen ? null : 0) : swapped(placed, option, 0)
}

/** Whether the item has the option and the place that a move names. */
function isOnBoard(item: Item, move: AnswerMove): boolean {
  const places: unknown[] = item.groups ?? (hasSlots(item) ? answersOf(item) : [item.answer])
  if (move.type === 'tapGroup') return move.group in places
  return move.option in item.options && (move.type === 'tap' || move.place === null || move.place in places)
}

export function changeDraft(item: Item, { placed, selected }: Draft, move: AnswerMove): Draft {
  if (!isOnBoard(item, move)) return { placed, selected }
  switch (move.type) {
    case 'tap':
      return hasGroups(item)
        ? { placed, selected: move.option }
        : { placed: tapped(item, placed, move.option), selected: null }
    case 'tapGroup':
      return { placed: selected === null ? placed : moved(placed, selected, move.group), selected: null }
    case 'drop': {
      const { option, place } = move
      const sharesItsPlace = place === null || hasGroups(item)
      return {
        placed: sharesItsPlace ? moved(placed, option, place) : swapped(placed, option, place),
        selected: null,
      }
    }
  }
}

/** The taps that turn an untouched item into this answer. */
export function tapsFor(item: Item, placed: Placement): AnswerMove[] {
  const steps = placed.flatMap((place, option) => (place === null ? [] : [{ option, place }]))
  if (!hasGroups(item)) {
    return steps.sort((a, b) => a.place - b.place).map(({ option }) => ({ type: 'tap', option }))
  }
  return steps.flatMap(({ option, place }): AnswerMove[] => [
    { type: 'tap', option },
    { type: 'tapGroup', group: place },
  ])
}
