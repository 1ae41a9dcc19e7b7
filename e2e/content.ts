import type { Item } from '@lapis/curriculum'
import { loadCurriculum } from '@lapis/curriculum/src/load'
import { judge, solutionOf, tapsFor, type Placement } from '@lapis/rules'
import { allStrings } from '../tools/content/strings'

const curriculum = loadCurriculum()

export const { topics, items, lessons } = curriculum
export const strings = allStrings(curriculum)

export const itemById = (id: string): Item => items.find((item) => item.id === id)!

/** A complete answer that is wrong. A sort needs another for each try, since Check waits for a card to move. */
export function wrongPlacement(item: Item, tries = 0): Placement {
  const right = solutionOf(item)
  if (item.type === 'sort') return right.map((group, option) => (option === tries ? 1 - group! : group))
  const first = right.indexOf(0)
  const swapWith = (other: number): Placement =>
    right.map((place, option) => (option === first ? right[other]! : option === other ? 0 : place))
  return (
    right.map((_, other) => swapWith(other)).find((placed) => !judge(item, placed).correct) ??
    right.map((place, option) => (option === first ? null : place))
  )
}

/** The test IDs to press, in order, to give this answer to an untouched item. */
export function pressesOf(item: Item, placed: Placement): string[] {
  return tapsFor(item, placed).map((move) =>
    move.type === 'tapGroup' ? `group-${move.group}` : `option-${move.option}`,
  )
}
