import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { parseArgs } from 'node:util'
import { clipFile, clipName, VOICE_FOLDER } from '../../packages/curriculum/src'
import { clipsOnDisk } from './clips'
import { fromRoot, fromTool } from './paths'
import { clipsToMake, compareClips, fingerprint, type Manifest } from './plan'
import { pronounce } from './pronounce'
import settings from './settings.json'
import { takeOf, type Take } from './takes'
import { spokenTexts } from './texts'
import { runWorkers, workerCount } from './workers'

const MANIFEST = fromTool('manifest.json')
const RECORDINGS = fromTool('recordings')

type Clip = { text: string; file: string; fingerprint: string } & (
  { sentences: Take[] } | { recording: string }
)

function describeClips(texts: string[]): Clip[] {
  const recordings = existsSync(RECORDINGS) ? readdirSync(RECORDINGS) : []
  return [...pronounce(texts)].map(([text, phonemes]) => {
    const clip = { text, file: fromRoot(clipFile(text)) }
    const recorded = recordings.find((file) => path.parse(file).name === clipName(text))
    if (!recorded) {
      const sentences = phonemes.map(takeOf)
      return { ...clip, sentences, fingerprint: fingerprint(JSON.stringify([settings, sentences])) }
    }
    const recording = path.join(RECORDINGS, recorded)
    return { ...clip, recording, fingerprint: fingerprint(JSON.stringify(settings), readFileSync(recording)) }
  })
}

async function build(texts: string[], workers: number): Promise<void> {
  const manifest: Manifest = existsSync(MANIFEST) ? JSON.parse(readFileSync(MANIFEST, 'utf8')) : {}
  const names = texts.map(clipName).sort()
  const saveManifest = (): void => {
    const draft = fromRoot('.cache/voice/manifest.json')
    const current = Object.fromEntries(names.map((name) => [name, manifest[name]]))
    writeFileSync(draft, `${JSON.stringify(current, null, 2)}\n`)
    renameSync(draft, MANIFEST)
  }

  for (const folder of [VOICE_FOLDER, '.cache/voice']) mkdirSync(fromRoot(folder), { recursive: true })
  const files = clipsOnDisk()
  const { orphans } = compareClips(texts, files)
  const jobs = clipsToMake(describeClips(texts), files, manifest)
  console.log(`${texts.length} texts: making ${jobs.length} clips, removing ${orphans.length}.`)

  for (const file of orphans) rmSync(fromRoot(file))
  saveManifest()
  await runWorkers(['speak'], workers, jobs, (clip) => {
    manifest[clipName(clip.text)] = clip.fingerprint
    saveManifest()
  })
}

const { values } = parseArgs({ options: { workers: { type: 'string' }, show: { type: 'string' } } })
const { show } = values
if (show === undefined) void build(spokenTexts(), workerCount(values.workers))
else {
  const found = spokenTexts().filter((text) => text.toLowerCase().includes(show.toLowerCase()))
  for (const [text, sentences] of pronounce(found))
    console.log(`${clipName(text)}  ${JSON.stringify(text)}  ${sentences.join(' ')}`)
}
