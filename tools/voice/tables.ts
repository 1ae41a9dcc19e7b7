import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs'
import { fromTool } from './paths'

/** A clip's name → its fingerprint in the manifest, or the starts of its words in the timings. */
export type Table = Record<string, string | undefined>
type TableName = 'manifest' | 'timings'

export function readTable(name: TableName): Table {
  const file = fromTool(`${name}.json`)
  return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : {}
}

/** Keeps only the given clips. The file is written aside and then moved, so that stopping never leaves half of it. */
export function saveTable(name: TableName, table: Table, clips: string[]): void {
  const draft = fromTool(`${name}.draft`)
  const kept = Object.fromEntries(clips.map((clip) => [clip, table[clip]]))
  writeFileSync(draft, `${JSON.stringify(kept, null, 2)}\n`)
  renameSync(draft, fromTool(`${name}.json`))
}
