import { answersOf, chanceOfGuess, traitsOf, type Item } from '@lapis/curriculum'
import { judge, type Placement } from '../session/grading'
import type { Confusion, FirstTry } from './record'

const CONFUSIONS_KEPT = 6

function mistakeIn(item: Item, placed: Placement): FirstTry['confusion'] {
  const { place, gaps, fixedOptions } = traitsOf(item)
  const option = judge(item, placed).wrong[0]
  // "Vero for Falso" would tell a grown-up nothing.
  if (option === undefined || fixedOptions) return undefined
  const answers = answersOf(item)
  const spot = placed[option]!
  if (item.groups) return { given: item.groups[spot]!, wanted: item.groups[1 - spot]! }
  if (gaps === 'word') {
    const built = answers.map((_, slot) => item.options[placed.indexOf(slot)])
    return { given: built.join('-'), wanted: answers.join('-') }
  }
  const isFound = (answer: string): boolean => placed[item.options.indexOf(answer)] !== null
  const wanted = place === 'slot' ? answers[spot] : answers.find((answer) => !isFound(answer))
  return wanted === undefined ? undefined : { given: item.options[option]!, wanted }
}

/** What a first answer says about the child. */
export function firstTryOf(item: Item, placed: Placement, clued: boolean): FirstTry {
  const confusion = mistakeIn(item, placed)
  return {
    itemId: item.id,
    topicId: item.topicId,
    level: item.level,
    right: judge(item, placed).correct,
    guess: clued ? null : chanceOfGuess(item),
    ...(confusion && { confusion }),
  }
}

/** "A" for "Ha" at the start of a sentence is the same mistake as "a" for "ha". */
function isSame(a: Confusion, b: Confusion): boolean {
  const read = ({ given, wanted }: Confusion): string => `${given} ${wanted}`.toLowerCase()
  return read(a) === read(b)
}

/** The commonest first, and the latest first among equals. When the list is full, the rarest makes room. */
export function countConfusions(counted: Confusion[], tries: FirstTry[]): Confusion[] {
  return tries.reduce((list, { confusion }) => {
    if (!confusion) return list
    const once = { ...confusion, times: 1 }
    const known = list.find((other) => isSame(other, once))
    const others = list.filter((other) => other !== known).slice(0, CONFUSIONS_KEPT - 1)
    return [known ? { ...known, times: known.times + 1 } : once, ...others].sort((a, b) => b.times - a.times)
  }, counted)
}
