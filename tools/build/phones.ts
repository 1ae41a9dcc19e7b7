// Bundles the app for iOS and Android, which catches imports that only the web accepts.
import path from 'node:path'
import { expo, ROOT } from './expo'

// Hermes's compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []
const out = path.join(ROOT, '.cache/phones')

expo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', out, ...bytecode])
console.log('The iOS and Android bundles are in .cache/phones.')
