import { promptSpeech, spokenOptions } from '../../packages/curriculum/src'
import { loadCurriculum } from '../../packages/curriculum/src/load'
import { spokenWords, wordErrors } from './errors'
import { runWorkers } from './workers'

/** Tells Whisper to expect one Italian word. No picture shows either of these. */
export const WORD_PROMPT = 'Pazienza. Domenica.'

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

/** Transcribes each clip quickly, and again with Whisper's full window if that differs from the text. */
export async function transcribe(
  clips: { text: string; file: string }[],
  prompt: string,
  workers: number,
): Promise<Hearing[]> {
  const hearings = new Map<string, Hearing>()
  for (const quick of [true, false]) {
    const jobs = clips.filter(({ text }) => hearings.get(text)?.errors !== 0)
    await runWorkers(
      'hear',
      workers,
      jobs.map((clip) => ({ ...clip, prompt, quick })),
      ({ text }, heard) => {
        hearings.set(text, { text, heard, errors: wordErrors(spokenWords(text), spokenWords(heard)) })
      },
    )
  }
  return [...hearings.values()]
}
