import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { decodeUtf8, readYaml } from './read'
import { namedTexts } from './schema'
import { prefixKeys, readDemos, readTopic } from './topic'
import type { Item, Lesson, Topic } from './types'

export interface Curriculum {
  topics: Topic[]
  items: Item[]
  lessons: Lesson[]
  demos: Item[]
  /** Key → Italian text of every title, instruction and hint. */
  strings: Record<string, string>
}

const read = (...file: string[]): string =>
  decodeUtf8(file.join('/'), readFileSync(path.join(__dirname, '..', ...file)))

function yamlFilesIn(folder: string): string[] {
  return readdirSync(path.join(__dirname, '..', folder))
    .filter((file) => file.endsWith('.yaml'))
    .map((file) => path.basename(file, '.yaml'))
}

/** Reads the content from disk, for tools and tests: all of it, or the topics whose id starts with `only`. */
export function loadCurriculum(only = ''): Curriculum {
  const contents = yamlFilesIn('topics')
    .filter((id) => id.startsWith(only))
    .map((id) => readTopic(id, read('topics', `${id}.yaml`)))
    .sort((a, b) => a.topic.grade - b.topic.grade || a.topic.order - b.topic.order)
  const demos = readDemos(read('demos.yaml'))
  const instructions = prefixKeys(
    'instruction',
    readYaml('instructions', read('instructions.yaml'), namedTexts),
  )
  return {
    topics: contents.map(({ topic }) => topic),
    items: contents.flatMap(({ items }) => items),
    lessons: contents.flatMap(({ lessons }) => lessons),
    demos: demos.items,
    strings: Object.assign(instructions, demos.strings, ...contents.map(({ strings }) => strings)),
  }
}

/** Language → key → text: the translations of `Curriculum.strings`. */
export function loadTranslations(): Record<string, Record<string, string>> {
  return Object.fromEntries(
    yamlFilesIn('translations').map((language) => [
      language,
      readYaml(language, read('translations', `${language}.yaml`), namedTexts),
    ]),
  )
}
