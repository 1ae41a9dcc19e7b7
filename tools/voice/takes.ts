import { writeFileSync } from 'node:fs'
import { fromTool } from './paths'
import saved from './takes.json'

/** A word's phonemes → which of the lead-ins in settings.json it is said after, where not the first. */
const takes: Record<string, number> = saved

export const takeFor = (sentences: string[]): number => takes[sentences.join(' ')] ?? 0

export function saveTake(sentences: string[], take: number): void {
  takes[sentences.join(' ')] = take
  writeFileSync(fromTool('takes.json'), `${JSON.stringify(takes, null, 2)}\n`)
}
