import { writtenOut } from '../gaps'
import { answersOf } from '../items'
import { buildsWord, isChoice } from '../itemTypes'
import { GAP, type Item, type Lesson } from '../types'
import { limitOf } from './frame'
import { unknownPicture } from './references'
import { outside, tooLong, when, type Rule, type TopicUnderTest } from './rule'
import { misspeltIn } from './spelling'
import { countWords, lettersOf, quote, sentencesOf, unreadable } from './text'
import { notInCapitals } from './wording'

interface LevelUnderTest extends TopicUnderTest {
  lesson: Lesson
  pool: Item[]
}

type Limit = Parameters<typeof limitOf>[0]

function textIsSound(name: Limit, text: string, { topic }: LevelUnderTest): string[] {
  return [
    ...tooLong(name, text, limitOf(name, topic.grade)),
    ...(topic.grade === 1 ? notInCapitals(name, text) : []),
    ...unreadable(name, text),
  ]
}

/** A sentence of the pool, or a word that the pool asks by itself, would be an answer learnt by heart. */
function fromPool(texts: string[], pool: Item[]): string[] {
  const asked = pool.flatMap((item) => [
    ...sentencesOf(writtenOut(item)),
    ...(buildsWord(item) ? [answersOf(item).join('')] : []),
    ...(item.groups || isChoice(item) ? item.options.filter((text) => countWords(text) > 2) : []),
  ])
  const isTask = (text: string): boolean => pool.filter((item) => item.promptIt.includes(text)).length > 1
  const taken = new Set(asked.filter((text) => !isTask(text) && !/^[^«]*\?$/.test(text)).map(lettersOf))
  const repeats = texts
    .flatMap(sentencesOf)
    .filter((text) => lettersOf(text).length > 2 && taken.has(lettersOf(text)))
  return when(repeats.length > 0, `teaches with ${quote(repeats)}, which the level asks`)
}

export const schemaIsSound: Rule<LevelUnderTest> = (level) => {
  const { schema } = level.lesson
  return [
    ...outside('schema rows', schema.length, 2, 4),
    ...schema.flatMap((row) => [
      ...when(!row.sign === !row.picture, `row "${row.termIt}" needs a sign or a picture, not both`),
      ...when(level.topic.grade === 1 && !row.picture, `row "${row.termIt}" needs a picture in grade 1`),
      ...(row.picture ? unknownPicture(row.picture, level.pictures) : []),
      ...when(row.example.marks.length === 0, `the example of "${row.termIt}" has no <mark>`),
      ...textIsSound('term', row.termIt, level),
      ...textIsSound('test', row.testIt, level),
      ...textIsSound('rowExample', row.example.text, level),
      ...misspeltIn([`«${row.termIt}»`, row.testIt, row.example.text], level.lexicon),
    ]),
    ...fromPool(
      schema.map(({ example }) => example.text),
      level.pool,
    ),
  ]
}

export const lessonIsSound: Rule<LevelUnderTest> = (level) => {
  const { steps, practice } = level.lesson
  const uses = (type: string): number => level.pool.filter((item) => item.type === type).length
  const screens = steps.map(({ show, picture }) => JSON.stringify([show, picture]))
  const shown = steps.map(({ show }) => show.text)
  const said = [...steps, practice].map(({ sayIt }) => sayIt)
  return [
    ...outside("steps before the child's own", steps.length, 1, 3),
    ...said.flatMap((text) => textIsSound('lapis', text, level)),
    ...steps.flatMap(({ show, picture, aloudIt }, index) => [
      ...textIsSound('show', show.text, level),
      ...when(show.text.split('\n').length > 3, `step ${index + 1} shows more than 3 lines`),
      ...(picture ? unknownPicture(picture, level.pictures) : []),
      ...when(screens[index] === screens[index - 1], `step ${index + 1} changes nothing on the screen`),
      ...when(
        new RegExp(`\\p{L}${GAP}|${GAP}\\p{L}`, 'u').test(aloudIt ?? ''),
        `step ${index + 1} needs "aloud" or "silent", as a gap is inside a word`,
      ),
    ]),
    ...misspeltIn([...said, ...shown], level.lexicon),
    ...when(
      level.pool.some(({ type }) => uses(type) > uses(practice.item.type)),
      "the child's own step is not of the level's main item type",
    ),
    ...fromPool([...shown, writtenOut(practice.item)], level.pool),
  ]
}
