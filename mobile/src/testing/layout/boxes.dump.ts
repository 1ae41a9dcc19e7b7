// Run by e2e/phone-layout.spec.ts: it opens each case on its stored data, and writes the boxes that have a test ID.
import AsyncStorage from '@react-native-async-storage/async-storage'
import { readFileSync, writeFileSync } from 'node:fs'
import { go, install, restart, switchTo, tap } from '../app'
import { current } from './devices'
import { descendants } from './geometry'
import { settle } from './native'

test('measures each case', async () => {
  const measured = []
  for (const { stored, path, taps, ...setup } of JSON.parse(readFileSync(process.env.CASES, 'utf8'))) {
    await install()
    await AsyncStorage.multiSet(Object.entries(stored))
    await restart()
    await switchTo(setup)
    await go(path)
    for (const testID of taps) await tap(testID)
    const { left, top } = current.insets
    const boxes = descendants(settle().layers.at(-1)).filter(({ testID }) => testID)
    measured.push(
      boxes.map(({ testID, x, y, width, height }) => [testID, [x - left, y - top, width, height]]),
    )
  }
  writeFileSync(process.env.BOXES, JSON.stringify(measured))
}, 900_000)
