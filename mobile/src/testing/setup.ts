import 'react-native-gesture-handler/jestSetup'
import React from 'react'
import { Platform } from 'react-native'
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles'
import { resetDocuments } from './documents'
import { setDevice } from './layout/devices'
import { answerMeasurements } from './layout/native'
import { loadYoga } from './layout/yoga'

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'))
// Gesture handler swaps in a render's callbacks by `setImmediate`, which on a phone comes before the next touch.
jest.mock('react-native-gesture-handler/lib/commonjs/ghQueueMicrotask', () => ({
  ghQueueMicrotask: (task) => Promise.resolve().then(task),
}))
jest.mock('expo-audio', () => require('./audio'))
jest.mock('react-native-pdf', () => 'Pdf')
jest.mock('expo-print', () => require('./documents'))
jest.mock('expo-sharing', () => require('./documents'))
jest.mock('expo-file-system', () => require('./documents'))

// Under test NativeWind neither wraps React Native's components nor loads any styles.
require('react-native-css-interop/dist/runtime/components')
injectData(require(`../../../.cache/layout/${Platform.OS}.json`))

// React records a stack trace for each of the first 10,000 elements of a second, which took half of a test's time.
Object.defineProperty(
  React.__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE,
  'recentlyCreatedOwnerStacks',
  { get: () => Infinity, set() {} },
)

answerMeasurements()
beforeAll(loadYoga)
beforeEach(() => {
  setDevice('390x763')
  resetDocuments()
})
