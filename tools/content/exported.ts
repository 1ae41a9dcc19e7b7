import {
  clipFile,
  clueSpeech,
  promptSpeech,
  worksheetsOf,
  type Item,
  type Lesson,
  type Topic,
  type Worksheet,
} from '@lapis/curriculum'
import type { Curriculum } from '@lapis/curriculum/src/load'
import { allStrings } from './strings'

interface PlainLesson {
  topicId: string
  level: number
  steps: { sayIt: string; showIt: string }[]
  schema: { termIt: string; testIt: string; exampleIt: string }[]
}

interface ContentExport {
  topics: Topic[]
  items: Item[]
  worksheets: Worksheet[]
  /** Language → key → text. */
  strings: Record<string, Record<string, string>>
  lessons: PlainLesson[]
  /** An Italian text as it is shown, or for a prompt the item's id → its audio file. */
  clips: Record<string, string>
}

/** A text on the screen, and what the voice says for it. */
type Reading = [shown: string, spoken: string]

/** The child's own step shows its prompt, or its tiles where it has none. */
const shownIn = ({ promptIt, options }: Item): string => promptIt || options.join(' ')

function plainLesson({ topicId, level, steps, practice, schema }: Lesson): PlainLesson {
  return {
    topicId,
    level,
    steps: [
      ...steps.map(({ sayIt, show }) => ({ sayIt, showIt: show.text })),
      { sayIt: practice.sayIt, showIt: shownIn(practice.item) },
    ],
    schema: schema.map(({ termIt, testIt, example }) => ({ termIt, testIt, exampleIt: example.text })),
  }
}

function readingsOf({ steps, practice, schema }: Lesson): Reading[] {
  return [
    // A silent step is heard in Lapis's own sentence.
    ...steps.map(({ show, aloudIt, sayIt }): Reading => [show.text, aloudIt ?? sayIt]),
    [shownIn(practice.item), promptSpeech(practice.item)],
    ...schema.flatMap(({ termIt, testIt, example, sayIt }) =>
      [termIt, testIt, example.text].map((text): Reading => [text, sayIt ?? text]),
    ),
  ]
}

/** The content as one JSON value. `spoken` lists every text that has a clip. */
export function contentExport(curriculum: Curriculum, spoken: string[]): ContentExport {
  const { topics, items, lessons } = curriculum
  // A later entry wins, so a lesson's text that is elsewhere spoken as written keeps that clip.
  const readings: Reading[] = [
    ...lessons.flatMap(readingsOf),
    ...spoken.map((text): Reading => [text, text]),
    ...items.flatMap((item): Reading[] => [
      [item.clueIt, clueSpeech(item)],
      [item.id, promptSpeech(item)],
    ]),
  ]
  return {
    topics,
    items,
    worksheets: topics.flatMap(worksheetsOf),
    strings: allStrings(curriculum),
    lessons: lessons.map(plainLesson),
    clips: Object.fromEntries([
      ...readings.map(([shown, said]) => [shown, clipFile(said)]),
      ...topics.map((topic) => [topic.explanationIt, topic.audioFile]),
    ]),
  }
}
