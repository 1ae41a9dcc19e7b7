// Turns the content into the modules that the app imports, split so that each loads only when needed.
import {
  clipName,
  GRADES,
  picturesOf,
  VOICE_FOLDER,
  WORKSHEET_FOLDER,
  type Item,
  type Topic,
} from '@lapis/curriculum'
import { loadCurriculum } from '@lapis/curriculum/src/load'
import { suitsGame } from '@lapis/rules'
import { globSync } from 'tinyglobby'
import { linkSync, mkdirSync, rmSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { pictureSvgs } from '../content/pictures'
import { allStrings } from '../content/strings'
import { letterWidths } from './letters'
import { textsByTopic } from '../voice/texts'
import { wordStarts } from '../voice/timings'
import { copyPdfViewer } from '../worksheets/viewer'
import { writePageStyles } from './page'

const ROOT = path.join(__dirname, '../..')
const OUT = path.join(ROOT, 'mobile/src/generated')
const DEMO_POINTER = 'backhand-index-pointing-up'
const GRADE_PICTURES = ['seedling', 'tulip', 'sunflower', 'deciduous-tree', 'snow-capped-mountain']

const curriculum = loadCurriculum()
const strings = allStrings(curriculum)
const spoken = textsByTopic()

function write(file: string, content: string | object): void {
  mkdirSync(path.dirname(path.join(OUT, file)), { recursive: true })
  writeFileSync(path.join(OUT, file), typeof content === 'string' ? content : JSON.stringify(content))
}

/** Writes one JSON file for each value, and a module that maps each name to its import. */
function writeChunks(folder: string, values: Record<string, object>): void {
  Object.entries(values).forEach(([name, value]) => write(`${folder}/${name}.json`, value))
  const loaders = Object.keys(values).map(
    (name) => `  '${name}': () => import('./${folder}/${name}.json'),\n`,
  )
  write(
    `${folder}.ts`,
    `export default {\n${loaders.join('')}} as Record<string, () => Promise<{ default: unknown }>>\n`,
  )
}

function chunkOf(items: Item[], morePictures: string[]): object {
  const keys = items.flatMap((item) => [
    item.instructionKey,
    item.hintKey,
    ...Object.values(item.wrongHints ?? {}),
  ])
  return {
    items,
    pictures: pictureSvgs([...items.flatMap(picturesOf), ...morePictures]),
    italian: Object.fromEntries(keys.map((key) => [key, curriculum.strings[key]])),
  }
}

/** Phones need each bundled file named in a `require`. A list is only run when one of its files is wanted. */
function writeAssetLists(name: string, pattern: string, listOf: (file: string) => string): void {
  const lists = new Map<string, string[]>()
  for (const file of globSync(pattern, { cwd: ROOT }).sort()) {
    const id = path.parse(file).name
    const list = listOf(id)
    // Metro reads an asset's whole folder for each asset, so thousands in one folder would take it half an hour.
    const link = `${list}/${path.basename(file)}`
    mkdirSync(path.join(OUT, name, list), { recursive: true })
    linkSync(path.join(ROOT, file), path.join(OUT, name, link))
    lists.set(list, [...(lists.get(list) ?? []), `  '${id}': () => require('./${link}'),\n`])
  }
  lists.forEach((lines, list) => write(`${name}/${list}.js`, `module.exports = {\n${lines.join('')}}\n`))
  const loaders = [...lists.keys()].map((list) => `  '${list}': () => require('./${name}/${list}.js'),\n`)
  write(
    `${name}.ts`,
    `export default {\n${loaders.join('')}} as Record<string, () => Record<string, () => number>>\n`,
  )
}

const itemsOf = (topicId: string): Item[] => curriculum.items.filter((item) => item.topicId === topicId)

function topicChunk(topic: Topic): object {
  const items = itemsOf(topic.id)
  const lessons = curriculum.lessons.filter(({ topicId }) => topicId === topic.id)
  const lessonPictures = lessons.flatMap(({ schema, steps, practice }) => [
    ...[...schema, ...steps].flatMap(({ picture }) => picture ?? []),
    ...picturesOf(practice.item),
  ])
  const instructions = items.map(({ instructionKey }) => curriculum.strings[instructionKey]!)
  const texts = [...spoken.topics[topic.id]!, ...instructions]
  const timings = Object.fromEntries(texts.map((text) => [clipName(text), wordStarts(text)]))
  return { topic, lessons, timings, ...chunkOf(items, [topic.picture, ...lessonPictures]) }
}

rmSync(OUT, { recursive: true, force: true })
write('catalog.json', {
  topics: curriculum.topics.map(({ id, grade, restsOn, titleKey, picture, levels }) => ({
    id,
    grade,
    restsOn,
    titleKey,
    picture,
    rounds: Object.fromEntries(
      (['articles', 'sort'] as const).map((game) => [
        game,
        levels.map(
          (level) => itemsOf(id).filter((item) => item.level === level && suitsGame(item, game)).length,
        ),
      ]),
    ),
  })),
  gradePictures: GRADE_PICTURES,
  pictures: pictureSvgs(GRADE_PICTURES),
  italian: Object.fromEntries(Object.entries(strings.it ?? {}).filter(([key]) => key.startsWith('lapis.'))),
})
write('demos.json', { ...chunkOf(curriculum.demos, [DEMO_POINTER]), pointer: DEMO_POINTER })
writeChunks('topics', Object.fromEntries(curriculum.topics.map((topic) => [topic.id, topicChunk(topic)])))
writeChunks(
  'grades',
  Object.fromEntries(
    GRADES.map((grade) => [
      `grade-${grade}`,
      chunkOf(
        [],
        curriculum.topics.filter((topic) => topic.grade === grade).map(({ picture }) => picture),
      ),
    ]),
  ),
)
write('letter-widths.json', letterWidths(ROOT))
writeChunks('strings', strings)
writeAssetLists('clips', `${VOICE_FOLDER}/*.mp3`, (clip) => clip.slice(-2))
writeAssetLists('sheets', `${WORKSHEET_FOLDER}/*.pdf`, (sheet) => sheet.slice(0, 2))
writePageStyles(ROOT)
copyPdfViewer(ROOT)
