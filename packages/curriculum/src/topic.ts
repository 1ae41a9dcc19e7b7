import { ContentError, readYaml } from './read'
import { demoFile, topicFile, type ItemEntry } from './schema'
import { cardSpeech, clipFile } from './speech'
import { GRADES, LEVELS, type Item, type Level, type Topic } from './types'

export interface TopicContent {
  topic: Topic
  items: Item[]
  /** Key → the Italian title, instructions and hints that this topic defines. */
  strings: Record<string, string>
}

export function prefixKeys(prefix: string, texts: Record<string, string>): Record<string, string> {
  return Object.fromEntries(Object.entries(texts).map(([name, text]) => [`${prefix}.${name}`, text]))
}

function toItem(entry: ItemEntry, topicId: string, level: Level, ownInstructions: object): Item {
  const hintKey = (name: string): string => `${topicId}.hint.${name}`
  const instructionOwner = entry.instruction in ownInstructions ? `${topicId}.` : ''
  const oneAnswer = entry.type === 'choice' || entry.type === 'trueFalse'
  return {
    id: `${topicId}-${entry.id}`,
    topicId,
    level,
    type: entry.type,
    promptIt: entry.prompt ?? '',
    instructionKey: `${instructionOwner}instruction.${entry.instruction}`,
    options: entry.options ?? (entry.type === 'trueFalse' ? ['Vero', 'Falso'] : []),
    answer: oneAnswer ? entry.answer : [entry.answer].flat(),
    hintKey: hintKey(entry.hint),
    explanationIt: entry.explanation,
    ...(entry.wrongHints && {
      wrongHints: Object.fromEntries(
        Object.entries(entry.wrongHints).map(([option, name]) => [option, hintKey(name)]),
      ),
    }),
    ...(entry.groups && { groups: entry.groups }),
    ...(entry.picture && { picture: entry.picture }),
    ...(entry.pictures && { pictures: entry.pictures }),
    ...(entry.say && { sayIt: entry.say }),
    ...(entry.misspelt && { misspelt: entry.misspelt }),
    ...((entry.silentOptions || entry.misspelt) && { silentOptions: true }),
  }
}

export function readTopic(id: string, source: string): TopicContent {
  const grade = GRADES.find((candidate) => id.startsWith(`g${candidate}-`))
  if (!grade) throw new ContentError(`${id}: a topic file's name must start with g1- to g5-`)
  const file = readYaml(id, source, topicFile)
  const card = { explanationIt: file.rule, exampleIt: file.example }
  const titleKey = `${id}.title`
  return {
    topic: {
      id,
      grade,
      order: file.order,
      titleKey,
      ...card,
      picture: file.picture,
      audioFile: clipFile(cardSpeech(card)),
      levels: LEVELS,
    },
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
export function readDemos(source: string): Omit<TopicContent, 'topic'> {
  const file = readYaml('demos', source, demoFile)
  return {
    items: file.items.map((entry) => toItem(entry, 'demo', 1, {})),
    strings: prefixKeys('demo.hint', file.hints),
  }
}
