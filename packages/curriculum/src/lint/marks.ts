import { writtenOut } from '../gaps'
import { findMarks } from '../marks'
import type { ItemRule } from './rule'

export const marksMatchWords: ItemRule = (item) => {
  const unmatched = (field: string, phrases: string[] = [], texts: string[]): string[] =>
    phrases
      .filter((phrase) => !texts.some((text) => findMarks(text, phrase).length > 0))
      .map((phrase) => `${field} names "${phrase}", which matches no word`)
  return [
    ...unmatched('look', item.look, [item.promptIt]),
    ...unmatched('clueMarks', item.clueMarks, [item.promptIt, ...item.options]),
    ...unmatched('signs', Object.keys(item.signs ?? {}), [writtenOut(item), ...item.options]),
  ]
}
