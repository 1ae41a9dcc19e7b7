import { createHash } from 'node:crypto'
import { answersOf, type Item } from '@lapis/curriculum'

const SEPARATOR = ' | '

const HEADER = `Solve each item as a child would meet it. Try every option in every gap (___).
Write one line an item:   <id> = <answer>
  choice, trueFalse   the option                   <id> = femminile
  gapDrag, syllable   the tiles, in order          <id> = ME | LA
  tapWord             every tile to tap            <id> = nero | piccolo
  sort                the FIRST group's cards      <id> = libro | tavolo
#2 stands for the second option as printed.
For a doubt or a second defensible answer, add // and the reason:   <id> = ha // "a" fits too
"say" is what the child hears, and <name> is a picture.`

const hash = (text: string): string => createHash('sha256').update(text).digest('hex')

/** The order depends on the id and the texts alone, so it repeats and says nothing about the key. */
export function shownOptions(item: Item): string[] {
  if (item.type === 'tapWord' || item.type === 'trueFalse') return item.options
  return [...item.options].sort((a, b) => hash(item.id + a).localeCompare(hash(item.id + b)))
}

function describe(item: Item, strings: Record<string, string>): string {
  const list = (texts: string[]): string =>
    texts.map((text) => (item.pictures?.[text] ? `${text} <${item.pictures[text]}>` : text)).join(SEPARATOR)
  return [
    `${item.id} ${item.type}: ${strings[item.instructionKey]}`,
    item.picture && `<${item.picture}>`,
    item.sayIt && `say: ${item.sayIt}`,
    item.promptIt && `prompt: ${item.promptIt}`,
    item.groups && `groups: ${list(item.groups)}`,
    item.type === 'syllable' && `slots: ${answersOf(item).length}`,
    item.type !== 'trueFalse' && `options: ${list(shownOptions(item))}`,
  ]
    .filter((line) => typeof line === 'string' && line !== '')
    .map((line) => String(line).replaceAll('\n', ' / '))
    .join('\n  ')
}

/** The items without their keys, hints or explanations. */
export function blindSheet(items: Item[], strings: Record<string, string>): string {
  return [HEADER, '', ...items.map((item) => describe(item, strings))].join('\n')
}
