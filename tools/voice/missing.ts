import { clipsOnDisk } from './clips'
import { compareClips } from './plan'
import { spokenTexts } from './texts'

const texts = spokenTexts()
const { missing, orphans } = compareClips(texts, clipsOnDisk())

for (const text of missing) console.log(`No clip: ${JSON.stringify(text)}`)
for (const file of orphans) console.log(`No text: ${file}`)
console.log(`${texts.length} spoken texts, ${missing.length} without a clip, ${orphans.length} unused clips.`)

if (missing.length + orphans.length > 0) {
  console.log('Run npm run voice to bring the clips up to date (see docs/voice.md).')
  if (process.env.CI) process.exitCode = 1
}
