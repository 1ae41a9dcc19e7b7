import { createHash } from 'node:crypto'
import { clipFile, clipName } from '../../packages/curriculum/src'
import type { Table } from './tables'

export function fingerprint(...sources: (string | Buffer)[]): string {
  return sources
    .reduce((hash, source) => hash.update(source), createHash('sha256'))
    .digest('hex')
    .slice(0, 10)
}

/** Texts without a clip, and clips without a text. */
export function compareClips(texts: string[], files: string[]): { missing: string[]; orphans: string[] } {
  const present = new Set(files)
  const wanted = new Set(texts.map(clipFile))
  return {
    missing: texts.filter((text) => !present.has(clipFile(text))),
    orphans: files.filter((file) => !wanted.has(file)),
  }
}

/** The clips to make: first those that are missing, then those whose sources have changed. */
export function clipsToMake<Clip extends { text: string; fingerprint: string }>(
  clips: Clip[],
  files: string[],
  manifest: Table,
): Clip[] {
  const present = new Set(files)
  const exists = (clip: Clip): boolean => present.has(clipFile(clip.text))
  return [
    ...clips.filter((clip) => !exists(clip)),
    ...clips.filter((clip) => exists(clip) && manifest[clipName(clip.text)] !== clip.fingerprint),
  ]
}
