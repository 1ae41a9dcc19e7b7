import * as v from 'valibot'
import { ITEM_TYPES, SIGNS } from './types'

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

const sign = v.picklist(SIGNS, `must be one of ${SIGNS.join(', ')}`)

/** What an item shares with the child's own step in a lesson. */
const question = {
  type: v.picklist(ITEM_TYPES, `must be one of ${ITEM_TYPES.join(', ')}`),
  picture: v.optional(text),
  prompt: v.optional(text),
  say: v.optional(text),
  look: v.optional(texts),
  labels: v.optional(v.literal('yes')),
  groups: v.optional(v.strictTuple([text, text], 'must be two labels')),
  options: v.optional(texts),
  pictures: v.optional(namedTexts),
  answer: v.union([text, texts], 'must be a text or a list of texts'),
  misspelt: v.optional(texts),
  silentOptions: v.optional(v.literal('yes')),
  explanation: text,
  signs: v.optional(v.record(text, sign, 'must be of the form { words: sign }')),
}

const itemEntry = v.strictObject({
  id: v.pipe(v.string(), v.regex(/^\d{3,}$/, 'must be a number of three or more digits')),
  instruction: text,
  ...question,
  hint: text,
  wrongHints: v.optional(namedTexts),
  clue: v.optional(text),
  clueSay: v.optional(text),
  clueMarks: v.optional(texts),
})

const lessonEntry = v.strictObject({
  schema: v.array(
    v.strictObject({
      sign: v.optional(sign),
      picture: v.optional(text),
      term: text,
      test: text,
      example: text,
      say: v.optional(text),
    }),
  ),
  steps: v.array(
    v.strictObject({
      lapis: text,
      show: text,
      picture: v.optional(text),
      aloud: v.optional(text),
      silent: v.optional(v.literal('yes')),
    }),
  ),
  practice: v.strictObject({ lapis: text, ...question }),
})

const itemEntries = v.array(itemEntry)

export const topicFile = v.strictObject({
  title: text,
  order: v.pipe(v.string(), v.digits('must be a number'), v.transform(Number)),
  picture: text,
  restsOn: v.optional(texts, []),
  rule: text,
  instructions: v.optional(namedTexts, {}),
  hints: namedTexts,
  lessons: v.optional(v.partial(v.strictObject({ 1: lessonEntry, 2: lessonEntry, 3: lessonEntry })), {}),
  levels: v.strictObject({ 1: itemEntries, 2: itemEntries, 3: itemEntries }),
})

export const demoFile = v.strictObject({ hints: namedTexts, items: itemEntries })

export type ItemEntry = v.InferOutput<typeof itemEntry>
export type LessonEntry = v.InferOutput<typeof lessonEntry>
