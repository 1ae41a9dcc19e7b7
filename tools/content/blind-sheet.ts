import { createHash } from 'node:crypto'
import {
  answersOf,
  buildsWord,
  isStatement,
  labelledParts,
  lookMarks,
  traitsOf,
  type Item,
} from '@lapis/curriculum'

const SEPARATOR = ' | '

const HEADER = `Solve each item as a child would meet it. Try every option in every gap (___).
Write one line an item:   <id> = <answer>
  choice, trueFalse   the option                   <id> = femminile
  gapDrag, syllable   the tiles, in order          <id> = ME | LA
  tapWord             every tile to tap            <id> = nero | piccolo
  sort                the FIRST group's cards      <id> = libro | tavolo
#2 stands for the second option as printed.
For a doubt or a second defensible answer, add // and the reason:   <id> = ha // "a" fits too
"say" is what the child hears, <name> is a picture, and [words] are marked on the screen.
"label each" lists the parts of a sentence: give one tile for each, in order.`

const hash = (text: string): string => createHash('sha256').update(text).digest('hex')

/** The order depends on the id and the texts alone, so it repeats and says nothing about the key. */
export function shownOptions(item: Item): string[] {
  if (traitsOf(item).tilesFromPrompt || isStatement(item)) return item.options
  return [...item.options].sort((a, b) => hash(item.id + a).localeCompare(hash(item.id + b)))
}

/** The words that are marked from the start stand in square brackets. */
function markedPrompt({ promptIt, look }: Item): string {
  return lookMarks(promptIt, look)
    .sort((a, b) => b.start - a.start)
    .reduce(
      (text, { start, end }) => `${text.slice(0, start)}[${text.slice(start, end)}]${text.slice(end)}`,
      promptIt,
    )
}

function describe(item: Item, strings: Record<string, string>): string {
  const list = (texts: string[]): string =>
    texts.map((text) => (item.pictures?.[text] ? `${text} <${item.pictures[text]}>` : text)).join(SEPARATOR)
  return [
    `${item.id} ${item.type}: ${strings[item.instructionKey]}`,
    item.picture && `<${item.picture}>`,
    item.sayIt && `say: ${item.sayIt}`,
    item.labels
      ? `label each: ${labelledParts(item).join(SEPARATOR)}`
      : item.promptIt && `prompt: ${markedPrompt(item)}`,
    item.groups && `groups: ${list(item.groups)}`,
    buildsWord(item) && `slots: ${answersOf(item).length}`,
    !isStatement(item) && `options: ${list(shownOptions(item))}`,
  ]
    .filter((line) => typeof line === 'string' && line !== '')
    .map((line) => String(line).replaceAll('\n', ' / '))
    .join('\n  ')
}

/** The items without their keys, hints, clues, signs or explanations. */
export function blindSheet(items: Item[], strings: Record<string, string>): string {
  return [HEADER, '', ...items.map((item) => describe(item, strings))].join('\n')
}
