import type { Grade, Item, Topic } from '../types'
import type { Lexicon } from './lexicon'

/** What an item's rules may know besides the item. */
interface ItemContext {
  grade: Grade
  /** Key → Italian text of every title, instruction and hint. */
  strings: Record<string, string>
  pictures: ReadonlySet<string>
  lexicon: Lexicon
}

export interface TopicUnderTest extends Omit<ItemContext, 'grade'> {
  topic: Topic
  items: Item[]
}

/** A rule returns one reason for each problem that it finds. */
export type Rule<Subject> = (subject: Subject) => string[]
export type ItemRule = (item: Item, context: ItemContext) => string[]

export function when(broken: unknown, reason: string): string[] {
  return broken ? [reason] : []
}

export function tooLong(name: string, text: string, limit: number): string[] {
  return when(text.length > limit, `${name} has ${text.length} characters, at most ${limit} fit: "${text}"`)
}

export function outside(name: string, count: number, least: number, most: number): string[] {
  const range = least === most ? least : `${least} to ${most}`
  return when(count < least || count > most, `needs ${range} ${name}, has ${count}`)
}

export function repeated<T>(values: T[]): T[] {
  return [...new Set(values.filter((value, index) => values.indexOf(value) !== index))]
}
