import { useSaved } from '@/stores/saved'
import { createProfile, go, install, installWith, passGate, restart, tap, textOf, wait } from '@/testing/app'
import { GATE_IDLE_MS } from '@lapis/rules'
import formatOne from '@lapis/rules/fixtures/format-1.json'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { File } from 'expo-file-system'
import { act, fireEvent, screen } from 'expo-router/testing-library'
import { shareAsync } from 'expo-sharing'
import { AppState } from 'react-native'

const mockFiles = new Map()

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }))
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    static pickFileAsync = jest.fn()
    constructor(...parts) {
      this.uri = parts.join('/')
    }
    create({ overwrite = false } = {}) {
      if (mockFiles.has(this.uri) && !overwrite) throw new Error('File already exists')
      mockFiles.set(this.uri, '')
    }
    write(text) {
      mockFiles.set(this.uri, text)
    }
    async text() {
      return mockFiles.get(this.uri)
    }
    get size() {
      return mockFiles.get(this.uri).length
    }
  },
}))

const appListeners = new Set()
const enter = (state) => act(() => [...appListeners].forEach((listener) => listener(state)))
const gateIsShut = () => screen.queryByTestId('gate-hold') !== null

async function openSettings() {
  await go('/settings')
  await passGate()
}

beforeEach(async () => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appListeners.add(listener)
    return { remove: () => appListeners.delete(listener) }
  })
  await installWith({})
})

describe('an open gate', () => {
  beforeEach(openSettings)

  test("closes when the app goes to the background, but not for iOS's control centre", () => {
    enter('inactive')
    expect(gateIsShut()).toBe(false)
    enter('background')
    expect(gateIsShut()).toBe(true)
  })

  test('closes when it has not been touched for a while', async () => {
    await wait(GATE_IDLE_MS - 10_000)
    fireEvent(screen.getByTestId('open-progress'), 'touchStart')
    await wait(GATE_IDLE_MS - 10_000)
    expect(gateIsShut()).toBe(false)
    await wait(15_000)
    expect(gateIsShut()).toBe(true)
  })

  test("outlasts Android's file picker, but not a night spent in it", async () => {
    File.pickFileAsync.mockReturnValue(new Promise(() => {}))
    await tap('copy-restore')
    enter('background')
    expect(gateIsShut()).toBe(false)
    jest.setSystemTime(Date.now() + 12 * 3600_000)
    enter('active')
    expect(gateIsShut()).toBe(true)
  })
})

test('what format 1 stored opens, and its copy brings every child to a new phone', async () => {
  await AsyncStorage.clear()
  await AsyncStorage.multiSet(Object.entries(formatOne))
  await restart()
  expect(textOf('home-points')).toBe('280')
  const { profiles } = useSaved.getState().saved
  await openSettings()
  await tap('copy-save')
  await tap('copy-save')
  const [uri] = shareAsync.mock.lastCall
  expect(screen.queryByTestId('copy-problem')).toBeNull()

  await install()
  await openSettings()
  File.pickFileAsync.mockResolvedValueOnce({ result: null, canceled: true })
  await tap('copy-restore')
  expect(screen.queryByTestId('dialog')).toBeNull()
  File.pickFileAsync.mockResolvedValueOnce({ result: new File(uri), canceled: false })
  await tap('copy-restore')
  await tap('dialog-confirm')
  await restart()
  expect(useSaved.getState().saved.profiles).toEqual(profiles)
  expect(textOf('home-greeting')).toBe('¡Hola, Gio!')
})

test('a share sheet that fails is reported', async () => {
  await openSettings()
  shareAsync.mockRejectedValueOnce(new Error('No space left on device'))
  await tap('copy-save')
  expect(textOf('copy-problem')).toContain('could not open or save the file')
})

test('storage that fails at launch gives a notice in place of First launch, until a retry succeeds', async () => {
  await install()
  await createProfile('Ada')
  const list = AsyncStorage.getAllKeys.getMockImplementation()
  AsyncStorage.getAllKeys.mockImplementationOnce(list).mockRejectedValueOnce(new Error('database is locked'))
  await restart()
  expect(screen.getByTestId('storage-unread')).toBeOnTheScreen()
  expect(screen.queryByTestId('profile-create')).toBeNull()
  await wait(1000)
  expect(textOf('home-greeting')).toBe('Hello, Ada!')
})
