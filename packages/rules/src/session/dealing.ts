import { ITEM_TYPES, traitsOf, type Item } from '@lapis/curriculum'
import fnv1a from '@sindresorhus/fnv1a'
import { shuffled, type Random } from '../random'
import type { Plan, Session } from './record'
import { hasSlots, solutionOf } from './grading'
import { freshItemState } from './play'

/** Covers what a saved answer depends on, so that a reworded hint or explanation keeps the session. */
function fingerprintOf({ type, promptIt, options, answer, groups }: Item): string {
  return fnv1a(JSON.stringify([type, promptIt, options, answer, groups])).toString(36)
}

function optionOrder(item: Item, random: Random): number[] {
  const written = item.options.map((_, option) => option)
  const { fixedOptions, tilesFromPrompt } = traitsOf(item)
  if (fixedOptions || tilesFromPrompt) return written
  const order = shuffled(written, random)
  if (!hasSlots(item)) return order
  const solution = solutionOf(item)
  const word = written.filter((option) => solution[option] !== null)
  const startsSolved =
    word.length > 1 &&
    word.every((option) => item.options[order[solution[option]!]!] === item.options[option])
  return startsSolved ? [...order.slice(1), ...order.slice(0, 1)] : order
}

/** A new session of these items, ordered by type so that the gesture changes as rarely as possible. */
export function dealSession(
  plan: Plan & Pick<Session, 'id' | 'profileId'>,
  drawn: Item[],
  random: Random,
): Session {
  const items = [...drawn].sort((a, b) => ITEM_TYPES.indexOf(a.type) - ITEM_TYPES.indexOf(b.type))
  const dealt = items.map((item) => ({
    topicId: item.topicId,
    fingerprint: fingerprintOf(item),
    order: optionOrder(item, random),
  }))
  return {
    ...plan,
    seed: Math.floor(random() * 1000),
    itemIds: items.map(({ id }) => id),
    dealt,
    index: 0,
    correctFirstTry: 0,
    status: 'active',
    outcomes: [],
    clued: [],
    firstTries: [],
    ...freshItemState(dealt[0]?.order ?? []),
  }
}

/** The session's items, or null when an update has removed or changed one of them. */
export function itemsOfSession(session: Session, known: Item[]): Item[] | null {
  const items = session.dealt.flatMap(({ fingerprint, order }, index) => {
    const item = known.find(({ id }) => id === session.itemIds[index])
    const everyOptionShown =
      item?.options.length === order.length && item.options.every((_, option) => order.includes(option))
    return item && everyOptionShown && fingerprintOf(item) === fingerprint ? [item] : []
  })
  const whole = items.length === session.itemIds.length
  return whole && items[session.index]?.options.length === session.placed.length ? items : null
}
