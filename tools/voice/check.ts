import { parseArgs } from 'node:util'
import { clipFile, clipName, promptSpeech, spokenOptions } from '../../packages/curriculum/src'
import { loadCurriculum } from '../../packages/curriculum/src/load'
import { spokenWords, wordErrors } from './errors'
import { fromRoot } from './paths'
import { fingerprint } from './plan'
import { spokenTexts } from './texts'
import { runWorkers, workerCount } from './workers'

const SAMPLE_SIZE = 300
const SENTENCE_WORDS = 4
const TARGET_ERROR_RATE = 0.05
/** Tells Whisper to expect one Italian word. No picture shows either of these. */
const WORD_PROMPT = 'Pazienza. Domenica.'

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

/** Every one-word clip that names a picture in grade 1. */
function pictureWords(): string[] {
  const texts = loadCurriculum('g1').items.flatMap((item) => [
    ...(item.picture ? [promptSpeech(item)] : []),
    ...[...spokenOptions(item), ...(item.groups ?? [])].filter((text) => item.pictures?.[text]),
  ])
  const words = texts.filter((text) => spokenWords(text).length === 1)
  return [...new Map(words.map((text) => [spokenWords(text).join(), text])).values()]
}

/** Prints what was misheard, and returns the errors in each text. */
async function transcribe(texts: string[], prompt: string): Promise<number[]> {
  const heard = new Map<string, string>()
  const errors = (text: string): number => wordErrors(spokenWords(text), spokenWords(heard.get(text) ?? ''))
  for (const quick of [true, false]) {
    const jobs = texts.filter(errors).map((text) => ({ text, file: fromRoot(clipFile(text)), prompt, quick }))
    await runWorkers('hear', workerCount(values.workers), jobs, ({ text }, answer) => heard.set(text, answer))
  }
  for (const text of texts.filter(errors))
    console.log(`${clipName(text)}  ${JSON.stringify(text)} heard as ${JSON.stringify(heard.get(text))}`)
  return texts.map(errors)
}

async function check(): Promise<void> {
  const sentences = sampleSentences(values.seed)
  const errors = (await transcribe(sentences, '')).reduce((sum, count) => sum + count, 0)
  const total = sentences.flatMap(spokenWords).length
  const words = await transcribe(pictureWords(), WORD_PROMPT)

  console.log(
    `${sentences.length} sentences: ${errors} errors in ${total} words, ${((100 * errors) / total).toFixed(1)}%`,
  )
  console.log(
    `Grade 1 picture words: ${words.filter((count) => count === 0).length} of ${words.length} heard exactly`,
  )
  if (errors / total > TARGET_ERROR_RATE) process.exitCode = 1
}

void check()
