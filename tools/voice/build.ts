import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import path from 'node:path'
import { parseArgs } from 'node:util'
import { clipFile, clipName, VOICE_FOLDER } from '../../packages/curriculum/src'
import { clipsOnDisk } from './clips'
import { fromRoot, fromTool } from './paths'
import { clipsToMake, compareClips, fingerprint } from './plan'
import { pronounce } from './pronounce'
import settings from './settings.json'
import { shownStarts } from './shown'
import { readTable, saveTable } from './tables'
import { takeOf, type Take } from './takes'
import { spokenTexts } from './texts'
import { requireSetUp, runWorkers, workerCount } from './workers'

const RECORDINGS = fromTool('recordings')

type Clip = { text: string; file: string; fingerprint: string } & (
  { sentences: Take[] } | { recording: string }
)

const hasSeveralWords = (text: string): boolean => /\s/.test(text)

function describeClips(texts: string[]): Clip[] {
  // The encoding is left out: a new bit rate is no reason to remake a clip.
  const sound = [settings.speech, settings.lufs]
  const recordings = existsSync(RECORDINGS) ? readdirSync(RECORDINGS) : []
  return [...pronounce(texts)].map(([text, phonemes]) => {
    const clip = { text, file: fromRoot(clipFile(text)) }
    const recorded = recordings.find((file) => path.parse(file).name === clipName(text))
    if (!recorded) {
      const sentences = phonemes.map(takeOf)
      return { ...clip, sentences, fingerprint: fingerprint(JSON.stringify([sound, sentences])) }
    }
    const recording = path.join(RECORDINGS, recorded)
    return { ...clip, recording, fingerprint: fingerprint(JSON.stringify(sound), readFileSync(recording)) }
  })
}

async function build(texts: string[], workers: number): Promise<void> {
  const manifest = readTable('manifest')
  const timings = readTable('timings')
  const names = texts.map(clipName).sort()
  const save = (): void => {
    saveTable('timings', timings, names)
    saveTable('manifest', manifest, names)
  }

  mkdirSync(fromRoot(VOICE_FOLDER), { recursive: true })
  const files = clipsOnDisk()
  const { orphans } = compareClips(texts, files)
  const clips = describeClips(texts)
  const toMake = clipsToMake(clips, files, manifest)
  const toTime = clips
    .filter((clip) => 'sentences' in clip && hasSeveralWords(clip.text))
    .filter((clip) => !timings[clipName(clip.text)] && !toMake.includes(clip))
    .map((clip) => ({ ...clip, keep: true }))
  console.log(
    `${texts.length} texts: making ${toMake.length} clips, timing ${toTime.length}, removing ${orphans.length}.`,
  )

  for (const file of orphans) rmSync(fromRoot(file))
  save()
  await runWorkers(
    ['speak'],
    workers,
    [...toMake, ...toTime],
    ({ text, fingerprint }, times: number[] | null) => {
      manifest[clipName(text)] = fingerprint
      timings[clipName(text)] =
        times && hasSeveralWords(text) ? shownStarts(text, times).join(' ') : undefined
      save()
    },
  )
}

requireSetUp()
const { values } = parseArgs({ options: { workers: { type: 'string' }, show: { type: 'string' } } })
const { show } = values
if (show === undefined) void build(spokenTexts(), workerCount(values.workers))
else {
  const found = spokenTexts().filter((text) => text.toLowerCase().includes(show.toLowerCase()))
  for (const [text, sentences] of pronounce(found))
    console.log(`${clipName(text)}  ${JSON.stringify(text)}  ${sentences.join(' ')}`)
}
