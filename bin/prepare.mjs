// npm runs this after an install in the checkout, which needs no build, and before it packs the
// project: for `npm pack`, or in a clone of its own when another project installs from a git URL.
import { realpathSync } from 'node:fs'
import { buildDistIfStale } from './dist.mjs'
import { fail, fromRoot, install } from './project.mjs'

const { npm_command: command, npm_config_local_prefix: project = fromRoot() } = process.env

// npm would link the command to its clone, and then delete the clone.
if (process.env.npm_config_global === 'true' && /git-clone\w+$/.test(fromRoot()))
  fail("npm can't install Lapis globally from a git URL. Use npx with that URL, or install npm pack's file.")

if (command === 'pack' || realpathSync(project) !== fromRoot()) {
  install()
  buildDistIfStale()
}
