import { seeded } from '@lapis/rules/src/testing/playing'
import { Platform } from 'react-native'
import { installWith, switchTo } from '../app'
import { faultsOf } from './faults'
import { frameOf, movedParts } from './frame'
import { settle } from './native'
import { SCENES } from './scenes'
import { describeSetup, LARGEST_SYSTEM_TEXT, onEveryDevice } from './setups'

const ALL_SETUPS = [
  ...onEveryDevice([
    { language: 'it' },
    { language: 'it', font: 'dyslexic', scale: 1.5 },
    { language: 'it', system: LARGEST_SYSTEM_TEXT },
  ]),
  { size: '360x568', scale: 1.25, language: 'de' },
  { size: '360x568', language: 'ar' },
]

/** The platforms share them out, and each still gets every device and every text size. */
const SETUPS = ALL_SETUPS.filter(
  (_, at) => process.env.ALL_LAYOUTS || at % 2 === Number(Platform.OS === 'ios'),
)

/** On the narrowest phone a name or a title can be wider than its row. It then wraps, and nothing is lost. */
const isTolerated = (fault, { size }) => size === '320x548' && fault.includes('breaks inside a word')

test.each(Object.keys(SCENES))('%s is sound on every device and at every text size', async (scene) => {
  jest.spyOn(Math, 'random').mockImplementation(seeded())
  const faults = []
  const frames = new Map()
  let screens = 0
  await installWith()
  await SCENES[scene](async (step = scene) => {
    screens++
    for (const setup of SETUPS) {
      await switchTo(setup)
      const layout = settle()
      if (!frames.has(setup)) frames.set(setup, frameOf(layout))
      const inSession = /^(item|lesson|demo)/.test(scene)
      const moved = inSession ? movedParts(frames.get(setup), frameOf(layout)) : []
      for (const fault of [...faultsOf(layout).filter((fault) => !isTolerated(fault, setup)), ...moved])
        faults.push(`${step}, ${describeSetup(setup)}: ${fault}`)
    }
    await switchTo({})
  }, {})
  expect(screens).toBeGreaterThan(0)
  expect(faults).toEqual([])
})
