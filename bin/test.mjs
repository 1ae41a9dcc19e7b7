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
step('tsx tools/build/phones.ts')
step('playwright test')
