import { statSync } from 'node:fs'
import { clipsOnDisk } from './clips'
import { fromRoot } from './paths'
import { compareClips } from './plan'
import { spokenTexts } from './texts'

const MOST_MEGABYTES = 130

const texts = spokenTexts()
const clips = clipsOnDisk()
const { missing, orphans } = compareClips(texts, clips)

for (const text of missing) console.log(`No clip: ${JSON.stringify(text)}`)
for (const file of orphans) console.log(`No text: ${file}`)
console.log(`${texts.length} spoken texts, ${missing.length} without a clip, ${orphans.length} unused clips.`)

if (missing.length + orphans.length > 0) {
  console.log('Run npm run voice to bring the clips up to date (see docs/voice.md).')
  process.exitCode = 1
}

const megabytes = clips.reduce((sum, file) => sum + statSync(fromRoot(file)).size, 0) / 1e6
if (megabytes >= MOST_MEGABYTES) {
  console.log(
    `The voice is ${megabytes.toFixed(1)} MB, and must stay under ${MOST_MEGABYTES} (see docs/voice.md).`,
  )
  process.exitCode = 1
}
