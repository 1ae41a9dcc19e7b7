import { createHash } from 'node:crypto'
import { existsSync, readdirSync, statSync, writeFileSync } from 'node:fs'
import { fromRoot, read, run } from './project.mjs'

const SOURCES = ['package-lock.json', 'mobile', 'packages', 'tools']
const MADE_BY_A_BUILD =
  /\/(node_modules|\.[^/]+)$|^mobile\/(android|ios|src\/generated|public\/fonts|expo-env\.d\.ts)$/
const STAMP = 'dist/.sources'

/**
 * @param {string} file
 * @returns {string[]}
 */
function listing(file) {
  if (MADE_BY_A_BUILD.test(file)) return []
  const stats = statSync(fromRoot(file))
  return stats.isDirectory()
    ? readdirSync(fromRoot(file)).flatMap((name) => listing(`${file}/${name}`))
    : [`${file} ${stats.size} ${stats.mtimeMs}`]
}

const fingerprint = () => createHash('sha256').update(SOURCES.flatMap(listing).join('\n')).digest('hex')

export function buildDist() {
  const sources = fingerprint()
  console.error('Building the web app…')
  run('npm run --silent generate && tsx tools/build/web.ts', { stdio: ['ignore', 2, 2] })
  writeFileSync(fromRoot(STAMP), sources)
}

export function buildDistIfStale() {
  if (!existsSync(fromRoot(STAMP)) || read(STAMP) !== fingerprint()) buildDist()
}
