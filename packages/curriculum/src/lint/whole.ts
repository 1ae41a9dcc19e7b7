import type { Curriculum } from '../load'
import { GRADES, type Item } from '../types'
import { repeated, when, type Rule } from './rule'
import { isChoiceOrGap, sentencesOf } from './text'

const LEAST_WITH_WRONG_HINTS = 0.7

export const mistakesHaveHints: Rule<Pick<Curriculum, 'items'>> = ({ items }) => {
  const asked = items.filter(isChoiceOrGap)
  const hinted = asked.filter((item) => Object.keys(item.wrongHints ?? {}).length > 0)
  return when(
    hinted.length < asked.length * LEAST_WITH_WRONG_HINTS,
    `only ${hinted.length} of ${asked.length} choice and gap items have wrongHints; 70% must`,
  )
}

export const stonesDiffer: Rule<Pick<Curriculum, 'topics'>> = ({ topics }) =>
  GRADES.flatMap((grade) => {
    const own = topics.filter((topic) => topic.grade === grade)
    return (['order', 'picture'] as const).flatMap((field) =>
      repeated(own.map((topic) => topic[field])).map((value) => {
        const ids = own.filter((topic) => topic[field] === value).map(({ id }) => id)
        return `${ids.join(' and ')} have the same ${field}, ${value}`
      }),
    )
  })

export const topicsRestOnEarlierOnes: Rule<Pick<Curriculum, 'topics'>> = ({ topics }) =>
  topics.flatMap(({ id, restsOn }, index) =>
    restsOn
      .filter((base) => !topics.slice(0, index).some((earlier) => earlier.id === base))
      .map((base) => `${id} rests on "${base}", which is not an earlier topic`),
  )

/** A clue that fits two items is only a hint. */
export const cluesDiffer: Rule<Item[]> = (items) =>
  repeated(items.flatMap(({ clueIt }) => clueIt || [])).map((clue) => `two items have the clue "${clue}"`)

/** An item repeats another if a child sees the same thing, or meets its sentence twice in a topic. */
function signaturesOf(item: Item, strings: Record<string, string>): string[] {
  const asked = [item.promptIt, item.picture, item.sayIt]
  const whole = [strings[item.instructionKey], ...asked, [...item.options].sort()]
  const bareQuestion = /^[^«_]*\?$/.test(item.promptIt) && sentencesOf(item.promptIt).length === 1
  const hasSentence = !item.groups && item.promptIt.includes(' ') && !bareQuestion
  return [whole, ...(hasSentence ? [[item.topicId, ...asked]] : [])].map((parts) => JSON.stringify(parts))
}

/** Item id → the id of the earlier item or demo that it repeats. */
export function findRepeats({
  items,
  demos,
  strings,
}: Pick<Curriculum, 'items' | 'demos' | 'strings'>): Map<string, string> {
  const firstWith = new Map<string, string>()
  const repeats = new Map<string, string>()
  for (const item of [...demos, ...items])
    for (const signature of signaturesOf(item, strings)) {
      const first = firstWith.get(signature)
      if (first) repeats.set(item.id, first)
      else firstWith.set(signature, item.id)
    }
  return repeats
}
