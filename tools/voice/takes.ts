import { writeFileSync } from 'node:fs'
import { fromTool } from './paths'
import saved from './takes.json'

/** A sentence's phonemes, and which of the lead-ins in settings.json it is said after if it is short. */
export type Take = [phonemes: string, leadIn: number]

const takes: Record<string, number> = saved

export const takeOf = (phonemes: string): Take => [phonemes, takes[phonemes] ?? 0]

export function saveTake([phonemes, leadIn]: Take): void {
  takes[phonemes] = leadIn
  writeFileSync(fromTool('takes.json'), `${JSON.stringify(takes, null, 2)}\n`)
}
