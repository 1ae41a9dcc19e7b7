// What every command needs. These files run before anything is installed, so they use Node alone.
import { spawnSync } from 'node:child_process'
import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { fileURLToPath } from 'node:url'

/** @typedef {{ packages: Record<string, { version?: string, optional?: boolean }> }} Lock */

/** @type {(...parts: string[]) => string} */
export const fromRoot = (...parts) => path.join(fileURLToPath(import.meta.url), '../..', ...parts)

/** @type {(file: string) => string} */
export const read = (file) => readFileSync(fromRoot(file), 'utf8')

/**
 * @param {string} message
 * @returns {never}
 */
export function fail(message) {
  console.error(message)
  process.exit(1)
}

export function requireNode() {
  const oldest = JSON.parse(read('package.json')).engines.node.replace('>=', '')
  if (process.versions.node.localeCompare(oldest, 'en', { numeric: true }) < 0)
    fail(
      `Lapis needs Node ${oldest} or newer, and this is Node ${process.versions.node}. Install a newer Node.`,
    )
}

/**
 * Runs a command line with the project's tools on the PATH, and ends this process if it fails.
 * @param {string} command
 * @param {import('node:child_process').SpawnSyncOptions} [options]
 */
export function run(command, options) {
  const PATH = fromRoot('node_modules/.bin') + path.delimiter + process.env.PATH
  const { status } = spawnSync(command, {
    cwd: fromRoot(),
    stdio: 'inherit',
    shell: true,
    env: { ...process.env, PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    ...options,
  })
  if (status !== 0) fail(`Failed: ${command}`)
}

/** npm writes this record last, so an interrupted install has none. */
const INSTALLED = 'node_modules/.package-lock.json'

function matchesLock() {
  /** @type {Lock} */
  const wanted = JSON.parse(read('package-lock.json'))
  /** @type {Lock} */
  const installed = JSON.parse(read(INSTALLED))
  return Object.entries(wanted.packages).every(
    ([name, { version, optional }]) =>
      !name.includes('node_modules/') || optional || installed.packages[name]?.version === version,
  )
}

/** Installs the locked packages unless they are there. It leaves stdout to the command that asked. */
export function install() {
  requireNode()
  const fresh = !existsSync(fromRoot(INSTALLED))
  if (!fresh && matchesLock()) return
  console.error('Installing packages…')
  run(`npm ${fresh ? 'ci' : 'install'} --include=dev --global=false --loglevel=error`, {
    stdio: ['ignore', 2, 2],
  })
}
