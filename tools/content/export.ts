import { clipFile, promptSpeech, worksheetsOf } from '@lapis/curriculum'
import { loadCurriculum } from '@lapis/curriculum/src/load'
import { spokenTexts } from '../voice/texts'
import { allStrings } from './strings'

const curriculum = loadCurriculum()
const { topics, items } = curriculum

const clips = Object.fromEntries([
  ...spokenTexts().map((text) => [text, clipFile(text)]),
  ...topics.map((topic) => [topic.explanationIt, topic.audioFile]),
  ...items.map((item) => [item.id, clipFile(promptSpeech(item))]),
])

console.log(
  JSON.stringify({
    topics,
    items,
    worksheets: topics.flatMap(worksheetsOf),
    strings: allStrings(curriculum),
    clips,
  }),
)
