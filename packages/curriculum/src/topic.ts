import { traitsOf } from './itemTypes'
import { parseMarks } from './marks'
import { ContentError, readYaml } from './read'
import { demoFile, topicFile, type ItemEntry, type LessonEntry } from './schema'
import { clipFile } from './speech'
import { GRADES, LEVELS, type ContentKey, type Item, type Lesson, type Level, type Topic } from './types'

export interface TopicContent {
  topic: Topic
  items: Item[]
  lessons: Lesson[]
  /** Key → the Italian title, instructions and hints that this topic defines. */
  strings: Record<string, string>
}

export function prefixKeys(prefix: string, texts: Record<string, string>): Record<string, string> {
  return Object.fromEntries(Object.entries(texts).map(([name, text]) => [`${prefix}.${name}`, text]))
}

function toItem(entry: ItemEntry, topicId: string, level: Level, ownInstructions: object): Item {
  const hintKey = (name: string): ContentKey => `${topicId}.hint.${name}` as ContentKey
  const instructionOwner = entry.instruction in ownInstructions ? `${topicId}.` : ''
  const { oneAnswer, fixedOptions = [] } = traitsOf(entry)
  return {
    id: `${topicId}-${entry.id}`,
    topicId,
    level,
    type: entry.type,
    promptIt: entry.prompt ?? '',
    instructionKey: `${instructionOwner}instruction.${entry.instruction}` as ContentKey,
    options: entry.options ?? fixedOptions,
    answer: oneAnswer ? entry.answer : [entry.answer].flat(),
    hintKey: hintKey(entry.hint),
    explanationIt: entry.explanation,
    clueIt: entry.clue ?? '',
    ...(entry.clueSay && { clueSayIt: entry.clueSay }),
    ...(entry.look && { look: entry.look }),
    ...(entry.clueMarks && { clueMarks: entry.clueMarks }),
    ...(entry.signs && { signs: entry.signs }),
    ...(entry.wrongHints && {
      wrongHints: Object.fromEntries(
        Object.entries(entry.wrongHints).map(([option, name]) => [option, hintKey(name)]),
      ),
    }),
    ...(entry.labels && { labels: true }),
    ...(entry.groups && { groups: entry.groups }),
    ...(entry.picture && { picture: entry.picture }),
    ...(entry.pictures && { pictures: entry.pictures }),
    ...(entry.say && { sayIt: entry.say }),
    ...(entry.misspelt && { misspelt: entry.misspelt }),
    ...((entry.silentOptions || entry.misspelt) && { silentOptions: true }),
  }
}

function toLesson({ schema, steps, practice }: LessonEntry, topicId: string, level: Level): Lesson {
  // Lapis's own sentence takes the place of an instruction, and a step that can't go wrong needs no hint.
  const entry = { ...practice, id: `lesson${level}`, instruction: 'none', hint: 'none' }
  return {
    topicId,
    level,
    schema: schema.map(({ term, test, example, say, ...figure }) => ({
      ...figure,
      termIt: term,
      testIt: test,
      example: parseMarks(example),
      ...(say && { sayIt: say }),
    })),
    steps: steps.map(({ lapis, picture, aloud, silent, ...step }) => {
      const show = parseMarks(step.show)
      return {
        sayIt: lapis,
        show,
        ...(picture && { picture }),
        ...(!silent && { aloudIt: aloud ?? show.text }),
      }
    }),
    practice: { sayIt: practice.lapis, item: toItem(entry, topicId, level, {}) },
  }
}

export function readTopic(id: string, source: string): TopicContent {
  const grade = GRADES.find((candidate) => id.startsWith(`g${candidate}-`))
  if (!grade) throw new ContentError(`${id}: a topic file's name must start with g1- to g5-`)
  const file = readYaml(id, source, topicFile)
  const titleKey = `${id}.title` as ContentKey
  return {
    topic: {
      id,
      grade,
      order: file.order,
      titleKey,
      explanationIt: file.rule,
      picture: file.picture,
      audioFile: clipFile(file.rule),
      levels: LEVELS,
      restsOn: file.restsOn,
    },
    lessons: LEVELS.flatMap((level) => {
      const entry = file.lessons[level]
      return entry ? toLesson(entry, id, level) : []
    }),
    items: LEVELS.flatMap((level) =>
      file.levels[level].map((entry) => toItem(entry, id, level, file.instructions)),
    ),
    strings: {
      [titleKey]: file.title,
      ...prefixKeys(`${id}.instruction`, file.instructions),
      ...prefixKeys(`${id}.hint`, file.hints),
    },
  }
}

/** The worked examples with which Lapis shows how each item type is played. */
export function readDemos(source: string): Pick<TopicContent, 'items' | 'strings'> {
  const file = readYaml('demos', source, demoFile)
  return {
    items: file.items.map((entry) => toItem(entry, 'demo', 1, {})),
    strings: prefixKeys('demo.hint', file.hints),
  }
}
