import { parseArgs } from 'node:util'
import { clipFile, clipName, promptSpeech, spokenOptions } from '../../packages/curriculum/src'
import { loadCurriculum } from '../../packages/curriculum/src/load'
import { spokenWords } from './errors'
import { pictureWords, RECOGNISERS, transcribe } from './listen'
import { fromRoot } from './paths'
import { fingerprint } from './plan'
import { spokenTexts } from './texts'
import { workerCount } from './workers'

const SAMPLE_SIZE = 300
const SENTENCE_WORDS = 4
const TARGET_ERROR_RATE = 0.05

const { values } = parseArgs({
  options: {
    workers: { type: 'string' },
    seed: { type: 'string', default: '3' },
    whisper: { type: 'string', default: RECOGNISERS.judge },
    topic: { type: 'string', multiple: true },
  },
})

/** The same seed gives the same order, and one in which no text gives away the next. */
function shuffled(texts: string[]): string[] {
  return [...new Set(texts)]
    .map((text) => ({ text, rank: fingerprint(values.seed, text) }))
    .sort((a, b) => a.rank.localeCompare(b.rank))
    .map(({ text }) => text)
}

/** Prints what was misheard and the totals, and returns the word error rate. */
async function listenTo(title: string, texts: string[]): Promise<number> {
  const clips = texts.map((text) => ({ text, file: fromRoot(clipFile(text)) }))
  const hearings = await transcribe(clips, values.whisper, workerCount(values.workers))
  const misheard = hearings.filter(({ errors }) => errors > 0)
  for (const { text, heard } of misheard)
    console.log(`${clipName(text)}  ${JSON.stringify(text)} heard as ${JSON.stringify(heard)}`)

  const errors = misheard.reduce((sum, hearing) => sum + hearing.errors, 0)
  const words = texts.flatMap(spokenWords).length
  console.log(
    `${title}: ${texts.length - misheard.length} of ${texts.length} heard exactly,`,
    `${errors} errors in ${words} words, ${((100 * errors) / words).toFixed(1)}%`,
  )
  return errors / words
}

async function checkSample(): Promise<void> {
  const sentences = spokenTexts().filter((text) => text.split(/\s+/).length >= SENTENCE_WORDS)
  const errorRate = await listenTo('Sentences', shuffled(sentences).slice(0, SAMPLE_SIZE))
  await listenTo('Grade 1 picture words', shuffled(pictureWords()))
  if (errorRate > TARGET_ERROR_RATE) process.exitCode = 1
}

async function checkTopics(topics: string[]): Promise<void> {
  const items = topics.flatMap((topic) => loadCurriculum(topic).items)
  const texts = items.flatMap((item) => [promptSpeech(item), ...spokenOptions(item)])
  await listenTo('Prompts and options', shuffled(texts))
}

if (!Object.values(RECOGNISERS).includes(values.whisper))
  throw new Error(`--whisper takes one of ${Object.values(RECOGNISERS).join(', ')}`)
void (values.topic ? checkTopics(values.topic) : checkSample())
