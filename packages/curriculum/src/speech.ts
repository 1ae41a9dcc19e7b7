import fnv1a from '@sindresorhus/fnv1a'
import type { Item, SchemaRow } from './types'

export const VOICE_FOLDER = 'mobile/assets/voice'

/** A clip is named after its text, so a corrected text can never play its old clip. */
export function clipName(text: string): string {
  return fnv1a(text, { size: 64 }).toString(16).padStart(16, '0')
}

export function clipFile(text: string): string {
  return `${VOICE_FOLDER}/${clipName(text)}.mp3`
}

/** Lapis tells the child to listen, so the word must then be heard. */
export function asksToListen(text: string): boolean {
  return /ascolt/i.test(text)
}

/** Each gap in the result is read as a pause. */
export function promptSpeech(item: Item): string {
  return item.sayIt ?? item.promptIt
}

export function spokenOptions(item: Item): string[] {
  return item.silentOptions ? [] : item.options
}

export function clueSpeech(item: Item): string {
  return item.clueSayIt ?? item.clueIt
}

/** A row is said as its three texts, so that each can be followed word by word. */
export function rowSpeech(row: SchemaRow): string[] {
  return row.sayIt ? [row.sayIt] : [row.termIt, row.testIt, row.example.text]
}
