import { answersOf, traitsOf, type Item } from '@lapis/curriculum'
import { cleanText } from '../../packages/curriculum/src/schema'
import { shownOptions } from './blind-sheet'

export interface Solution {
  id: string
  answers: string[]
  doubt?: string
}

export interface Comparison {
  agreed: number
  mismatches: string[]
  doubts: string[]
  unanswered: string[]
  /** Lines for an id that is not among the items. */
  unknown: string[]
}

/** A line that is not in the format comes back as an unknown id, so it is reported and never dropped. */
export function readSolutions(source: string): Solution[] {
  return cleanText(source)
    .split('\n')
    .map(cleanText)
    .filter(Boolean)
    .map((line) => {
      const [, id = line, answers = '', doubt] = /^(\S+) ?=(.*?)(?:\/\/(.*))?$/.exec(line) ?? []
      return { id, answers: answers.split('|').map(cleanText).filter(Boolean), doubt: doubt?.trim() }
    })
}

/** Case matters only where two options differ by nothing else. */
function optionMeant(item: Item, answer: string): string {
  if (/^#\d+$/.test(answer)) return shownOptions(item)[Number(answer.slice(1)) - 1] ?? answer
  if (item.options.includes(answer)) return answer
  return item.options.find((option) => option.toLowerCase() === answer.toLowerCase()) ?? answer
}

function comparable(item: Item, answers: string[]): string {
  const anyOrder = traitsOf(item).place !== 'slot'
  return (anyOrder ? [...new Set(answers)].sort() : answers).join(' | ')
}

export function compare(items: Item[], solutions: Solution[]): Comparison {
  const ids = new Set(items.map((item) => item.id))
  const result: Comparison = {
    agreed: 0,
    mismatches: [],
    doubts: [],
    unanswered: [],
    unknown: solutions.map(({ id }) => id).filter((id) => !ids.has(id)),
  }
  for (const item of items) {
    const own = solutions.filter(({ id }) => id === item.id)
    const key = comparable(item, answersOf(item))
    const given = own
      .filter(({ answers }) => answers.length > 0)
      .map(({ answers }) =>
        comparable(
          item,
          answers.map((answer) => optionMeant(item, answer)),
        ),
      )
    const differing = given.find((answer) => answer !== key)
    if (given.length === 0) result.unanswered.push(item.id)
    else if (differing === undefined) result.agreed += 1
    else result.mismatches.push(`${item.id}: solver "${differing}", key "${key}"`)
    for (const { doubt } of own)
      if (doubt !== undefined) result.doubts.push(`${item.id}: ${doubt} (key "${key}")`)
  }
  return result
}
