import fnv1a from '@sindresorhus/fnv1a'
import type { Item, Topic } from './types'

export const VOICE_FOLDER = 'mobile/assets/voice'

/** A clip is named after its text, so a corrected text can never play its old clip. */
export function clipName(text: string): string {
  return fnv1a(text, { size: 64 }).toString(16).padStart(16, '0')
}

export function clipFile(text: string): string {
  return `${VOICE_FOLDER}/${clipName(text)}.mp3`
}

export function cardSpeech(topic: Pick<Topic, 'explanationIt' | 'exampleIt'>): string {
  return `${topic.explanationIt}\n${topic.exampleIt}`
}

/** Each gap in the result is read as a pause. */
export function promptSpeech(item: Item): string {
  return item.sayIt ?? item.promptIt
}

export function spokenOptions(item: Item): string[] {
  return item.silentOptions ? [] : item.options
}
