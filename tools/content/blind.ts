import { readFileSync } from 'node:fs'
import { parseArgs } from 'node:util'
import type { Item } from '@lapis/curriculum'
import { loadCurriculum, type Curriculum } from '../../packages/curriculum/src/load'
import { compare, readSolutions } from './blind-compare'
import { blindSheet } from './blind-sheet'

const USAGE = `Usage: npm run content:blind -- <prefixes or item ids>
       npm run content:blind -- --compare <answers file> [prefixes or item ids]`

const topicOf = (id: string): string => id.replace(/-\d+$/, '')

function select(prefixes: string[]): Pick<Curriculum, 'items' | 'strings'> {
  const parts = [...new Set(prefixes.map(topicOf))].map((topic) => loadCurriculum(topic))
  const items = new Map<string, Item>(parts.flatMap((part) => part.items).map((item) => [item.id, item]))
  return {
    items: [...items.values()].filter(({ id }) => prefixes.some((prefix) => id.startsWith(prefix))),
    strings: Object.assign({}, ...parts.map((part) => part.strings)),
  }
}

function printSheet(prefixes: string[]): boolean {
  const { items, strings } = select(prefixes)
  const unmatched = prefixes.filter((prefix) => !items.some(({ id }) => id.startsWith(prefix)))
  const found = items.length > 0 && unmatched.length === 0
  if (found) console.log(blindSheet(items, strings))
  else console.error([...unmatched.map((prefix) => `No item starts with "${prefix}".`), USAGE].join('\n'))
  return found
}

/** Without prefixes, every item of each topic that the file touches is expected. */
function printComparison(file: string, prefixes: string[]): boolean {
  const solutions = readSolutions(readFileSync(file, 'utf8'))
  const topics = solutions.map(({ id }) => topicOf(id))
  const items =
    prefixes.length > 0
      ? select(prefixes).items
      : select(topics).items.filter(({ topicId }) => topics.includes(topicId))
  const { agreed, ...lists } = compare(items, solutions)
  for (const [kind, lines] of Object.entries(lists)) for (const line of lines) console.log(`${kind}  ${line}`)
  const counts = Object.entries(lists).map(([kind, lines]) => `${lines.length} ${kind}`)
  console.log(`${items.length} items: ${agreed} agreed, ${counts.join(', ')}`)
  return agreed > 0 && Object.values(lists).flat().length === 0
}

const { values, positionals } = parseArgs({
  options: { compare: { type: 'string' } },
  allowPositionals: true,
})
const clean = values.compare ? printComparison(values.compare, positionals) : printSheet(positionals)
process.exitCode = clean ? 0 : 1
