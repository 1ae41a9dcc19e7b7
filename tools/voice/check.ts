import { execFileSync } from 'node:child_process'
import { parseArgs } from 'node:util'
import { clipFile, clipName, promptSpeech, spokenOptions, VOICE_FOLDER } from '../../packages/curriculum/src'
import { loadCurriculum } from '../../packages/curriculum/src/load'
import { clipsOnDisk } from './clips'
import { spokenWords, timingErrors } from './errors'
import { hearTimes, pictureWords, RECOGNISERS, transcribe, type Clip } from './listen'
import { fromRoot } from './paths'
import { fingerprint } from './plan'
import { spokenTexts } from './texts'
import { wordStarts } from './timings'
import { fail, requireSetUp, workerCount } from './workers'

const SENTENCE_WORDS = 4
const TARGET_ERROR_RATE = 0.05
const TIMED_CLIPS = 50
const TOLERANCE_SECONDS = 0.15
const TARGET_ON_TIME = 0.9

const { values } = parseArgs({
  options: {
    workers: { type: 'string' },
    seed: { type: 'string', default: '3' },
    whisper: { type: 'string', default: RECOGNISERS.judge },
    sample: { type: 'string', default: '300' },
    since: { type: 'string' },
    timings: { type: 'boolean' },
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

const clipOf = (text: string): Clip => ({ text, file: fromRoot(clipFile(text)) })

/** The texts that have a clip, leaving out those that had one at the revision given with --since. */
function toCheck(texts: string[]): string[] {
  const clips = new Set(clipsOnDisk())
  if (values.since) {
    const listing = ['ls-tree', '-r', '--name-only', values.since, '--', VOICE_FOLDER]
    for (const file of execFileSync('git', listing, { cwd: fromRoot(), encoding: 'utf8' }).split('\n'))
      clips.delete(file)
  }
  return shuffled(texts.filter((text) => clips.has(clipFile(text))))
}

/** Prints what was misheard and the totals, and returns the word error rate. */
async function listenTo(title: string, texts: string[]): Promise<number> {
  if (texts.length === 0) return 0
  const hearings = await transcribe(texts.map(clipOf), values.whisper, workerCount(values.workers))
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

/** Prints the words whose start is far from Whisper's and the totals, and returns the share of the others. */
async function checkTimings(texts: string[]): Promise<number> {
  const heard = await hearTimes(texts.map(clipOf), values.whisper, workerCount(values.workers))
  const isClose = (error: number): boolean => Math.abs(error) <= TOLERANCE_SECONDS
  const errors = texts.flatMap((text) => {
    const own = timingErrors(text, wordStarts(text) ?? [], heard.get(text) ?? [])
    if (!own.every(isClose))
      console.log(
        `${clipName(text)}  ${JSON.stringify(text)} late by ${own.map((error) => error.toFixed(2)).join(' ')} s`,
      )
    return own
  })
  const close = errors.filter(isClose).length
  console.log(
    `Timings: ${close} of ${errors.length} words in ${texts.length} clips are within ${1000 * TOLERANCE_SECONDS} ms,`,
    `${((100 * close) / errors.length).toFixed(1)}%`,
  )
  return close / errors.length
}

async function checkSample(): Promise<void> {
  const sentences = toCheck(spokenTexts().filter((text) => text.split(/\s+/).length >= SENTENCE_WORDS))
  if (sentences.length === 0) fail('There are no clips to check.')
  const timed = sentences.filter((text) => wordStarts(text)).slice(0, TIMED_CLIPS)
  if (timed.length === 0) fail('No clip has timings. Run: npm run voice')
  if ((await checkTimings(timed)) < TARGET_ON_TIME) process.exitCode = 1
  if (values.timings) return
  const errorRate = await listenTo('Sentences', sentences.slice(0, Number(values.sample)))
  await listenTo('Grade 1 picture words', toCheck(pictureWords()))
  if (errorRate > TARGET_ERROR_RATE) process.exitCode = 1
}

async function checkTopics(topics: string[]): Promise<void> {
  const items = topics.flatMap((topic) => loadCurriculum(topic).items)
  const texts = items.flatMap((item) => [promptSpeech(item), ...spokenOptions(item)])
  await listenTo('Prompts and options', toCheck(texts))
}

if (!Object.values(RECOGNISERS).includes(values.whisper))
  fail(`--whisper takes one of ${Object.values(RECOGNISERS).join(', ')}`)
if (!/^[1-9]\d*$/.test(values.sample)) fail('--sample takes a whole number from 1 up')
requireSetUp()
void (values.topic ? checkTopics(values.topic) : checkSample())
