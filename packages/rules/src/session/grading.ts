import { answersOf, traitsOf, type Item, type ItemTraits } from '@lapis/curriculum'

/**
 * Where each option is, by its index in `item.options`: its gap or slot, its group in a sort,
 * 0 when it is chosen in the other types, and null when it is untouched.
 */
export type Placement = (number | null)[]

export interface Verdict {
  correct: boolean
  /** The options that are where they should not be. */
  wrong: number[]
  /** How many options are where they should be. */
  right: number
  /** How many more it takes to have them all. */
  missing: number
}

type Fits = (answers: string[], text: string, place: number) => boolean

const isAnAnswer: Fits = (answers, text) => answers.includes(text)
const fillsItsSlot: Fits = (answers, text, slot) => answers[slot] === text
const isInItsGroup: Fits = (answers, text, group) => answers.includes(text) === (group === 0)

const FITS: Record<ItemTraits['place'], Fits> = {
  picked: isAnAnswer,
  slot: fillsItsSlot,
  group: isInItsGroup,
}

export function hasSlots(item: Item): boolean {
  return traitsOf(item).place === 'slot'
}

export function hasGroups(item: Item): boolean {
  return traitsOf(item).place === 'group'
}

export function emptyPlacement(item: Item): Placement {
  return item.options.map(() => null)
}

export function solutionOf(item: Item): Placement {
  const answers = answersOf(item)
  if (hasGroups(item)) return item.options.map((text) => (answers.includes(text) ? 0 : 1))
  if (!hasSlots(item)) return item.options.map((text) => (answers.includes(text) ? 0 : null))
  const placed = emptyPlacement(item)
  answers.forEach((answer, slot) => {
    placed[item.options.findIndex((text, option) => text === answer && placed[option] === null)] = slot
  })
  return placed
}

/** The right answer in words, for whoever can't see it in place. */
export function solutionText(item: Item): string {
  const placed = solutionOf(item)
  const inGroup = (group: number): string =>
    item.options.filter((_, option) => placed[option] === group).join(', ')
  return (
    item.groups?.map((label, group) => `${label}: ${inGroup(group)}`).join('. ') ?? answersOf(item).join(', ')
  )
}

export function countPlaced(placed: Placement): number {
  return placed.filter((place) => place !== null).length
}

export function isComplete(item: Item, placed: Placement): boolean {
  return countPlaced(placed) >= (traitsOf(item).tilesFromPrompt ? 1 : countPlaced(solutionOf(item)))
}

/** Compares texts, never tiles: two tiles that read the same are interchangeable. */
export function judge(item: Item, placed: Placement): Verdict {
  const answers = answersOf(item)
  const wrong = item.options.flatMap((text, option) => {
    const place = placed[option] ?? null
    return place === null || FITS[traitsOf(item).place](answers, text, place) ? [] : [option]
  })
  const right = countPlaced(placed) - wrong.length
  const missing = countPlaced(solutionOf(item)) - right
  return { correct: wrong.length === 0 && missing === 0, wrong, right, missing }
}
