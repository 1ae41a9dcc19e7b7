import { mkdirSync } from 'node:fs'
import path from 'node:path'
import { parseArgs } from 'node:util'
import { clipName } from '../../packages/curriculum/src'
import { pictureWords, RECOGNISERS, transcribe } from './listen'
import { fromRoot } from './paths'
import { pronounce } from './pronounce'
import settings from './settings.json'
import { saveTake, takeOf, type Take } from './takes'
import { requireSetUp, runWorkers, workerCount } from './workers'

const FOLDER = fromRoot('.cache/voice/takes')

/** Says each word after one lead-in and then the next, and keeps the first take that Whisper hears exactly. */
async function retake(words: string[], workers: number): Promise<void> {
  mkdirSync(FOLDER, { recursive: true })
  const takeCount = settings.speech.leadIns.length
  let unclear = [...pronounce(words)]
  for (let round = 0; round < takeCount; round += 1) {
    const jobs = unclear.map(([text, phonemes]) => ({
      text,
      sentences: phonemes.map(takeOf).map(([said, leadIn]): Take => [said, (leadIn + round) % takeCount]),
      file: path.join(FOLDER, `${clipName(text)}.mp3`),
    }))
    await runWorkers(['speak'], workers, jobs)
    const hearings = await transcribe(jobs, RECOGNISERS.chooser, workers)
    const clear = new Set(hearings.filter(({ errors }) => errors === 0).map(({ text }) => text))
    for (const { text, sentences } of jobs) if (round > 0 && clear.has(text)) sentences.forEach(saveTake)
    unclear = unclear.filter(([text]) => !clear.has(text))
    console.log(`After take ${round + 1}: ${unclear.length} of ${words.length} words are misheard.`)
  }
  for (const [text] of unclear) console.log(`No take is heard as ${JSON.stringify(text)}`)
}

const { values, positionals } = parseArgs({
  options: { workers: { type: 'string' } },
  allowPositionals: true,
})
requireSetUp()
void retake(positionals.length > 0 ? positionals : pictureWords(), workerCount(values.workers))
