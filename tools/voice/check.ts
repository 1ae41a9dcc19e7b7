import { parseArgs } from 'node:util'
import { clipFile, clipName } from '../../packages/curriculum/src'
import { spokenWords } from './errors'
import { pictureWords, transcribe, WORD_PROMPT } from './listen'
import { fromRoot } from './paths'
import { fingerprint } from './plan'
import { spokenTexts } from './texts'
import { workerCount } from './workers'

const SAMPLE_SIZE = 300
const SENTENCE_WORDS = 4
const TARGET_ERROR_RATE = 0.05

const { values } = parseArgs({
  options: { workers: { type: 'string' }, seed: { type: 'string', default: '1' } },
})

function sampleSentences(seed: string): string[] {
  return spokenTexts()
    .filter((text) => text.split(/\s+/).length >= SENTENCE_WORDS)
    .map((text) => ({ text, rank: fingerprint(seed, text) }))
    .sort((a, b) => a.rank.localeCompare(b.rank))
    .slice(0, SAMPLE_SIZE)
    .map(({ text }) => text)
}

/** Prints what was misheard, and returns the errors in each text. */
async function listenTo(texts: string[], prompt: string): Promise<number[]> {
  const clips = texts.map((text) => ({ text, file: fromRoot(clipFile(text)) }))
  const hearings = await transcribe(clips, prompt, workerCount(values.workers))
  for (const { text, heard } of hearings.filter(({ errors }) => errors > 0))
    console.log(`${clipName(text)}  ${JSON.stringify(text)} heard as ${JSON.stringify(heard)}`)
  return hearings.map(({ errors }) => errors)
}

async function check(): Promise<void> {
  const sentences = sampleSentences(values.seed)
  const errors = (await listenTo(sentences, '')).reduce((sum, count) => sum + count, 0)
  const total = sentences.flatMap(spokenWords).length
  const words = await listenTo(pictureWords(), WORD_PROMPT)

  console.log(
    `${sentences.length} sentences: ${errors} errors in ${total} words, ${((100 * errors) / total).toFixed(1)}%`,
  )
  console.log(
    `Grade 1 picture words: ${words.filter((count) => count === 0).length} of ${words.length} heard exactly`,
  )
  if (errors / total > TARGET_ERROR_RATE) process.exitCode = 1
}

void check()
