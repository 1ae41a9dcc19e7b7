// npm runs this after an install in the checkout, which needs no build, and before it packs the
// project: for `npm pack`, or in a clone of its own when another project installs from a git URL.
import { realpathSync } from 'node:fs'
import { buildDistIfStale } from './dist.mjs'
import { fromRoot, install } from './project.mjs'

const { npm_command: command, npm_config_local_prefix: project = fromRoot() } = process.env

if (command === 'pack' || realpathSync(project) !== fromRoot()) {
  install()
  buildDistIfStale()
}
