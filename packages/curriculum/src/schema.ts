import * as v from 'valibot'
import { ITEM_TYPES } from './types'

/** Text as people type it: stray spaces, curly apostrophes and split accents read like clean text. */
export function cleanText(raw: string): string {
  return raw
    .normalize('NFC')
    .replace(/[’‘]/g, "'")
    .replace(/[^\S\n]+/g, ' ')
    .trim()
}

const text = v.pipe(
  v.string('must be text; put it in "double quotes"'),
  v.transform(cleanText),
  v.nonEmpty('is empty'),
)
const texts = v.array(text, 'must be a list, such as [il, la]')

export const namedTexts = v.record(text, text, 'must be lines of "name: text"')

const itemEntry = v.strictObject({
  id: v.pipe(v.string(), v.regex(/^\d{3,}$/, 'must be a number of three or more digits')),
  type: v.picklist(ITEM_TYPES, `must be one of ${ITEM_TYPES.join(', ')}`),
  instruction: text,
  picture: v.optional(text),
  prompt: v.optional(text),
  say: v.optional(text),
  groups: v.optional(v.strictTuple([text, text], 'must be two labels')),
  options: v.optional(texts),
  pictures: v.optional(namedTexts),
  answer: v.union([text, texts], 'must be a text or a list of texts'),
  misspelt: v.optional(texts),
  silentOptions: v.optional(v.literal('yes')),
  hint: text,
  wrongHints: v.optional(namedTexts),
  explanation: text,
})

const itemEntries = v.array(itemEntry)

export const topicFile = v.strictObject({
  title: text,
  order: v.pipe(v.string(), v.digits('must be a number'), v.transform(Number)),
  picture: text,
  rule: text,
  example: text,
  instructions: v.optional(namedTexts, {}),
  hints: namedTexts,
  levels: v.strictObject({ 1: itemEntries, 2: itemEntries, 3: itemEntries }),
})

export const demoFile = v.strictObject({ hints: namedTexts, items: itemEntries })

export type ItemEntry = v.InferOutput<typeof itemEntry>
