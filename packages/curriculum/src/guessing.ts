import { answersOf } from './items'
import { traitsOf, type ItemTraits } from './itemTypes'
import type { Item } from './types'

type Chance = (options: string[], answers: string[]) => number

/** Any tile for the first slot, any that is left for the next, and so on. */
const slotBySlot: Chance = (options, answers) =>
  answers.reduce((chance, answer, slot) => {
    const count = (texts: string[]): number => texts.filter((text) => text === answer).length
    return (chance * (count(options) - count(answers.slice(0, slot)))) / (options.length - slot)
  }, 1)

/** The guesser is taken to know how many tiles are wanted. */
const someTiles: Chance = (options, answers) =>
  options
    .filter((text) => answers.includes(text))
    .reduce((chance, _, found) => (chance * (found + 1)) / (options.length - found), 1)

const CHANCES: Record<ItemTraits['place'], Chance> = {
  picked: someTiles,
  slot: slotBySlot,
  // Each card goes to either group, and no group is left empty.
  group: (options) => 1 / (2 ** options.length - 2),
}

/** How often a child who knows nothing is right on the first try. */
export function chanceOfGuess(item: Item): number {
  return CHANCES[traitsOf(item).place](item.options, answersOf(item))
}
