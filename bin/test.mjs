import { findChromium, requireOtherBrowsers } from './browsers.mjs'
import { buildDist } from './dist.mjs'
import { install, run } from './project.mjs'

/** @param {string} command */
function step(command) {
  console.log(`\n> ${command}`)
  run(command)
}

install()
process.env.CHROMIUM = findChromium()
requireOtherBrowsers()
step('npm run --silent generate')
step('npm run lint')
step('npm run --silent voice:missing')
step('jest')
buildDist()
// Phone builds must work on systems that allow far fewer open files than there are clips.
step(`${process.platform === 'win32' ? '' : 'ulimit -n 1024 && '}tsx tools/build/phones.ts`)
step('playwright test')
