import { buildSync } from 'esbuild'
import { createHash } from 'node:crypto'
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { globSync } from 'tinyglobby'
import type { PrecacheEntry } from 'workbox-precaching'
import { MEDIA_LIST, type MediaFile } from '../../mobile/src/services/offlineMedia'
import { pack, packOf } from './packs'

const WORKER = 'sw.js'
const CLIPS = 'voice/*.mp3'
const PACKS = 'packs/*.bin'
const SHEETS = 'worksheets/*.pdf'

const list = (site: string, pattern: string, ignore: string[] = []): string[] =>
  globSync(pattern, { cwd: site, ignore }).sort()

function describe(site: string, file: string): { revision: string; integrity: string; bytes: number } {
  const content = readFileSync(path.join(site, file))
  const hash = createHash('sha256').update(content).digest()
  return {
    revision: hash.toString('hex', 0, 8),
    integrity: `sha256-${hash.toString('base64')}`,
    bytes: content.length,
  }
}

async function writePacks(site: string): Promise<void> {
  rmSync(path.join(site, path.dirname(PACKS)), { recursive: true, force: true })
  mkdirSync(path.join(site, path.dirname(PACKS)))
  const packs: Record<string, Parameters<typeof pack>[0]> = {}
  for (const file of list(site, CLIPS)) {
    const clip = path.basename(file)
    ;(packs[packOf(clip)] ??= {})[clip] = readFileSync(path.join(site, file))
  }
  for (const [file, clips] of Object.entries(packs))
    writeFileSync(path.join(site, file), Buffer.from(await pack(clips).arrayBuffer()))
}

function mediaFile(site: string, file: string): MediaFile {
  const { revision, integrity, bytes } = describe(site, file)
  return { url: `/${file}?v=${revision}`, integrity, bytes }
}

function appFile(site: string, file: string): PrecacheEntry {
  const { revision, integrity } = describe(site, file)
  // A missing script must not be saved as the server's index.html. Some hosts rewrite pages and pictures.
  return { url: `/${file}`, revision, ...(!/\.(html|png|ico)$/.test(file) && { integrity }) }
}

/** Adds to a finished site what a browser needs to keep it: the packs, the list of media and the worker. */
export async function writeOfflineFiles(site: string): Promise<void> {
  await writePacks(site)
  const media = [...list(site, SHEETS), ...list(site, PACKS)].map((file) => mediaFile(site, file))
  writeFileSync(path.join(site, MEDIA_LIST), JSON.stringify(media))
  const app = list(site, '**', [WORKER, PACKS, 'voice/**', 'worksheets/**']).map((file) =>
    appFile(site, file),
  )
  buildSync({
    entryPoints: [path.join(__dirname, 'worker.ts')],
    outfile: path.join(site, WORKER),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: {
      'process.env.NODE_ENV': '"production"',
      APP_FILES: JSON.stringify(app),
      MEDIA_URLS: JSON.stringify(Object.fromEntries(media.map(({ url }) => [url.split('?')[0], url]))),
    },
  })
}
