// Runs the benchmark or a slow browser test on an up-to-date build.
import { findChromium } from './browsers.mjs'
import { buildDistIfStale } from './dist.mjs'
import { install, run } from './project.mjs'

install()
process.env.CHROMIUM = findChromium()
process.env.SLOW = '1'
buildDistIfStale()
run(
  process.argv
    .slice(2)
    .map((word) => JSON.stringify(word))
    .join(' '),
)
