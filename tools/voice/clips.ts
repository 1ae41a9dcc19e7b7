import { existsSync, readdirSync } from 'node:fs'
import path from 'node:path'
import { VOICE_FOLDER } from '../../packages/curriculum/src'
import { fromRoot } from './paths'

/** The clips on disk, named as `clipFile` names them. */
export function clipsOnDisk(): string[] {
  if (!existsSync(fromRoot(VOICE_FOLDER))) return []
  return readdirSync(fromRoot(VOICE_FOLDER))
    .filter((file) => path.extname(file) === '.mp3')
    .map((file) => `${VOICE_FOLDER}/${file}`)
}
