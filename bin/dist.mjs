import { createHash } from 'node:crypto'
import { existsSync, readdirSync, statSync, writeFileSync } from 'node:fs'
import { fromRoot, read, run } from './project.mjs'

const SOURCES = ['package-lock.json', 'mobile', 'packages', 'tools']
const STAMP = 'dist/.sources'

/**
 * @param {string} file
 * @param {string[]} ignored
 * @returns {string[]}
 */
function listing(file, ignored) {
  if (ignored.some((name) => `/${file}`.endsWith(`/${name}`))) return []
  const stats = statSync(fromRoot(file))
  return stats.isDirectory()
    ? readdirSync(fromRoot(file)).flatMap((name) => listing(`${file}/${name}`, ignored))
    : [`${file} ${stats.size} ${stats.mtimeMs}`]
}

/** Changes with any source. What git ignores is made by a build, and doesn't count. */
function fingerprint() {
  const ignored = read('.gitignore')
    .trim()
    .split(/\/?\s+|\/$/)
  const files = SOURCES.flatMap((source) => listing(source, ignored))
  return createHash('sha256').update(files.join('\n')).digest('hex')
}

export function buildDist() {
  const sources = fingerprint()
  console.error('Building the web app…')
  run('npm run --silent generate && tsx tools/build/web.ts', { stdio: ['ignore', 2, 2] })
  writeFileSync(fromRoot(STAMP), sources)
}

export function buildDistIfStale() {
  if (!existsSync(fromRoot(STAMP)) || read(STAMP) !== fingerprint()) buildDist()
}
