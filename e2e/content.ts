import { loadCurriculum } from '@lapis/curriculum/src/load'
import { judge, solutionOf } from '@lapis/rules'
import { allStrings } from '../tools/content/strings'

const curriculum = loadCurriculum()

export const { topics, items } = curriculum
export const strings = allStrings(curriculum)

export const itemById = (id) => items.find((item) => item.id === id)

/** A complete answer that is wrong. */
export function wrongPlacement(item) {
  const right = solutionOf(item)
  if (item.type === 'sort') return right.map((group, option) => (option === 0 ? 1 - group : group))
  const first = right.indexOf(0)
  const swapWith = (other) =>
    right.map((place, option) => (option === first ? right[other] : option === other ? 0 : place))
  return (
    right.map((_, other) => swapWith(other)).find((placed) => !judge(item, placed).correct) ??
    right.map((place, option) => (option === first ? null : place))
  )
}
