import { answersOf, isStatement, type Item } from '@lapis/curriculum'
import { isChoiceOrGap } from '@lapis/curriculum/src/lint/text'
import { dealSession, shuffled } from '@lapis/rules'
import { createHash } from 'node:crypto'
import { pencilInstruction } from './wording'

export interface Exercise {
  instruction: string
  /** Of one type, each with its options in the printed order. */
  items: [Item, ...Item[]]
}

function seededBy(name: string): () => number {
  let draws = 0
  return () => createHash('sha256').update(`${name} ${draws++}`).digest().readUInt32BE() / 2 ** 32
}

const keyPlace = (item: Item): number => item.options.indexOf(answersOf(item)[0]!)

/** Deals the options as the app does, and again if a third key running would stand in the same place. */
function dealt(item: Item, before: Item[], random = seededBy(item.id)): Item {
  const { id, topicId, level } = item
  const plan = { id, profileId: id, kind: 'topic', topicId, level, grade: null } as const
  const { order } = dealSession(plan, [item], random).dealt[0]!
  const result = { ...item, options: order.map((option) => item.options[option]!) }
  const run = before.slice(-2).filter((earlier) => keyPlace(earlier) === keyPlace(result))
  const pickOne = isChoiceOrGap(item) && answersOf(item).length === 1
  return pickOne && run.length === 2 ? dealt(item, before, random) : result
}

/** Gathers the items that share a type and an instruction, so that the pupil reads each instruction once. */
export function exercisesOf(items: Item[], strings: Record<string, string>): Exercise[] {
  const groups = new Map<string, Item[]>()
  for (const item of items) {
    const name = `${item.type} ${strings[item.instructionKey]}`
    const before = groups.get(name) ?? []
    groups.set(name, [...before, dealt(item, before)])
  }
  return [...groups.values()].map((group) => {
    const first = group[0]!
    // Statements are often written true and false by turns.
    const ordered = (isStatement(first) ? shuffled(group, seededBy(first.id)) : group) as Exercise['items']
    return { instruction: pencilInstruction(ordered, strings[first.instructionKey]!), items: ordered }
  })
}
