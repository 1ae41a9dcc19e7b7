import { clipName, worksheetsOf } from '@lapis/curriculum'
import { loadCurriculum } from '@lapis/curriculum/src/load'
import { buildSync } from 'esbuild'
import { createHash } from 'node:crypto'
import { existsSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { globSync } from 'tinyglobby'
import type { PrecacheEntry } from 'workbox-precaching'
import { textsByTopic } from '../voice/texts'
import { MEDIA_LIST, revisionOf, type MediaGroup } from './worker/media'

const WORKER = 'sw.js'
const MEDIA = ['voice/*.mp3', 'worksheets/**']

const clipPath = (text: string): string => `/voice/${clipName(text)}.mp3`

/** A clip that was never synthesised is left out here, and reported by `npm run voice:missing`. */
async function mediaGroup(site: string, paths: string[], topic?: MediaGroup['topic']): Promise<MediaGroup> {
  const files: MediaGroup['files'] = {}
  let bytes = 0
  for (const file of new Set(paths.filter((wanted) => existsSync(path.join(site, wanted))))) {
    const content = readFileSync(path.join(site, file))
    files[file] = await revisionOf(content)
    bytes += content.length
  }
  return { topic, revision: await revisionOf(Buffer.from(JSON.stringify(files))), bytes, files }
}

function mediaGroups(site: string): Promise<MediaGroup[]> {
  const { shared, topics: texts } = textsByTopic()
  const ofTopics = loadCurriculum().topics.map((topic) => {
    const clips = texts[topic.id]!.filter((text) => !shared.includes(text)).map(clipPath)
    const sheets = worksheetsOf(topic).map(({ id }) => `/worksheets/${id}.pdf`)
    return mediaGroup(site, [...clips, ...sheets], { id: topic.id, grade: topic.grade })
  })
  return Promise.all([mediaGroup(site, shared.map(clipPath)), ...ofTopics])
}

function appFile(site: string, file: string): PrecacheEntry {
  const hash = createHash('sha256')
    .update(readFileSync(path.join(site, file)))
    .digest()
  // A missing script must not be saved as the server's index.html. Some hosts rewrite pages and pictures.
  const integrity = /\.(html|png|ico)$/.test(file) ? undefined : `sha256-${hash.toString('base64')}`
  return { url: `/${file}`, revision: hash.toString('hex', 0, 8), integrity }
}

/** Adds to a finished site what a browser needs to keep it: the list of media and the worker. */
export async function writeOfflineFiles(site: string): Promise<void> {
  writeFileSync(path.join(site, MEDIA_LIST), JSON.stringify(await mediaGroups(site)))
  const files = globSync('**', { cwd: site, ignore: [WORKER, ...MEDIA] }).sort()
  buildSync({
    entryPoints: [path.join(__dirname, 'worker/main.ts')],
    outfile: path.join(site, WORKER),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: {
      'process.env.NODE_ENV': '"production"',
      APP_FILES: JSON.stringify(files.map((file) => appFile(site, file))),
    },
  })
}
