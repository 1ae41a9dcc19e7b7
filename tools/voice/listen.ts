import { promptSpeech, spokenOptions } from '../../packages/curriculum/src'
import { loadCurriculum } from '../../packages/curriculum/src/load'
import { shareOut, spokenWords, wordErrors, type TimedWord } from './errors'
import { runWorkers } from './workers'

/** The sizes of Whisper that set-up prepares. The judge never chooses a take. */
export const RECOGNISERS = { judge: 'large-v3-turbo', chooser: 'medium', weakest: 'small' }
const CLIPS_PER_JOB = 30

export interface Clip {
  text: string
  file: string
}

export interface Hearing {
  text: string
  heard: string
  errors: number
}

/** Every one-word clip that names a picture in grade 1. */
export function pictureWords(): string[] {
  const texts = loadCurriculum('g1').items.flatMap((item) => [
    ...(item.picture ? [promptSpeech(item)] : []),
    ...[...spokenOptions(item), ...(item.groups ?? [])].filter((text) => item.pictures?.[text]),
  ])
  const words = texts.filter((text) => spokenWords(text).length === 1)
  return [...new Map(words.map((text) => [spokenWords(text).join(), text])).values()]
}

function inBatches(clips: Clip[]): { texts: string[]; files: string[] }[] {
  return Array.from({ length: Math.ceil(clips.length / CLIPS_PER_JOB) }, (_, index) => {
    const batch = clips.slice(index * CLIPS_PER_JOB, (index + 1) * CLIPS_PER_JOB)
    return { texts: batch.map(({ text }) => text), files: batch.map(({ file }) => file) }
  })
}

/** Plays the clips to Whisper in a row, and finds each one's part of the transcript. */
export async function transcribe(clips: Clip[], recogniser: string, workers: number): Promise<Hearing[]> {
  const hearings: Hearing[] = []
  await runWorkers(['hear', recogniser], workers, inBatches(clips), ({ texts }, windows: string[]) => {
    const shares = shareOut(texts.map(spokenWords), windows.flatMap(spokenWords))
    texts.forEach((text, index) => {
      const heard = shares[index] ?? []
      hearings.push({ text, heard: heard.join(' '), errors: wordErrors(spokenWords(text), heard) })
    })
  })
  return hearings
}

/** Text → the words that Whisper hears in its clip, and when. */
export async function hearTimes(
  clips: Clip[],
  recogniser: string,
  workers: number,
): Promise<Map<string, TimedWord[]>> {
  const heard = new Map<string, TimedWord[]>()
  const jobs = inBatches(clips).map((batch) => ({ ...batch, timed: true }))
  await runWorkers(['hear', recogniser], workers, jobs, ({ texts }, words: TimedWord[][]) => {
    texts.forEach((text, index) => heard.set(text, words[index] ?? []))
  })
  return heard
}
