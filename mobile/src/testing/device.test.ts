// What only a device does to the app: its audio and storage fail, it is sent to the background, and it has a Back.
import { activeLearner } from '@/stores/saved'
import { rightAnswer, seeded } from '@lapis/rules/src/testing/playing'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen } from 'expo-router/testing-library'
import { AppState, Platform } from 'react-native'
import {
  attempt,
  box,
  currentItem,
  go,
  installWith,
  passGate,
  playItems,
  pressBack,
  restart,
  tap,
  textOf,
  touch,
  wait,
} from './app'
import { players, setAudioModeAsync } from './audio'

beforeEach(async () => {
  jest.spyOn(Math, 'random').mockImplementation(seeded())
  AppState.addEventListener.mockClear()
  await installWith()
})

async function openLevel() {
  await go('/topic/g2-articles')
  await tap('level-1')
  return currentItem()
}

/** The preset's AppState only records its listeners. */
async function appBecomes(state) {
  const { calls, results } = AppState.addEventListener.mock
  const subscribed = calls.filter(
    ([type], at) => type === 'change' && !results[at].value.remove.mock.calls.length,
  )
  act(() => subscribed.forEach(([, listener]) => listener(state)))
  await wait()
}

async function openSettings() {
  await go('/settings')
  await passGate()
}

describe('the voice', () => {
  async function listen() {
    await tap('speaker')
    const player = players.at(-1)
    act(() => player.start())
    return player
  }

  async function report(player, status) {
    act(() => player.report(status))
    await wait()
  }

  const speaker = () => screen.getByTestId('speaker').props.accessibilityLabel

  test('that fails leaves the text and a muted speaker, and the item can still be answered', async () => {
    await openLevel()
    const [idle, instruction] = [speaker(), textOf('instruction')]
    await listen()
    const speaking = speaker()
    while (!players.at(-1).released) await report(players.at(-1), { playing: false, error: 'Source error' })
    expect([idle, speaking]).not.toContain(speaker())
    expect(textOf('instruction')).toBe(instruction)
    await attempt(rightAnswer)
    expect(box('praise')).toBeDefined()
  })

  test('takes the audio focus, stops for a call and does not go on to the next clip', async () => {
    await openLevel()
    const idle = speaker()
    const player = await listen()
    expect(setAudioModeAsync.mock.lastCall[0].interruptionMode).not.toBe('mixWithOthers')
    await report(player, { playing: false })
    expect(players.at(-1)).toBe(player)
    expect(player.released).toBe(true)
    expect(speaker()).toBe(idle)
  })

  test.each([
    ['the app goes to the background', () => appBecomes('background')],
    ['the child goes Back', pressBack],
  ])('stops when %s', async (_, leave) => {
    await openLevel()
    const player = await listen()
    expect(player.playing).toBe(true)
    await leave()
    expect(player).toMatchObject({ playing: false, released: true })
  })
})

describe('storage', () => {
  /** Every call of these methods rejects, until the returned function is called. */
  function fail(methods, message) {
    const working = methods.map((name) => AsyncStorage[name].getMockImplementation())
    methods.forEach((name) => AsyncStorage[name].mockImplementation(() => Promise.reject(new Error(message))))
    return (recover = () => methods.forEach((name, at) => AsyncStorage[name].mockImplementation(working[at])))
  }
  let recover
  afterEach(() => recover())

  test('that is full lets play go on, says so, and saves everything once there is room', async () => {
    fail(['setItem'], 'database or disk is full (code 13 SQLITE_FULL)')
    await openLevel()
    await playItems(['first', 'first'])
    await openSettings()
    expect(box('storage-notice')).toBeDefined()
    recover()
    await tap('text-scale-1.25')
    expect(box('storage-notice')).toBeUndefined()
    await restart()
    expect(textOf('home-points')).toBe('20')
  })

  test('that can’t be read is not taken for empty, and is not written over', async () => {
    await openLevel()
    await playItems(['first'])
    fail(['getItem'], 'Failed to read storage file.')
    await restart()
    expect(box('profile-create')).toBeUndefined()
    recover()
    await restart()
    expect(textOf('home-points')).toBe('10')
  })
})

describe('in the background', () => {
  test('a session keeps its place, also if the system then ends the app', async () => {
    await openLevel()
    await playItems(['first'])
    const item = await currentItem()
    await appBecomes('background')
    await appBecomes('active')
    expect(box(`item-${item.id}`)).toBeDefined()
    await appBecomes('background')
    await restart()
    await tap('home-continue')
    expect(box(`item-${item.id}`)).toBeDefined()
  })

  test('the gate closes', async () => {
    await openSettings()
    await appBecomes('background')
    await appBecomes('active')
    expect(box('profile-add')).toBeUndefined()
    expect(box('gate-hold')).toBeDefined()
  })

  test('a new day brings its own missions', async () => {
    const days = () => new Set(activeLearner().missions.map(({ date }) => date)).size
    await appBecomes('background')
    jest.setSystemTime(Date.now() + 25 * 3600_000)
    expect(days()).toBe(1)
    await appBecomes('active')
    expect(days()).toBe(2)
  })
})

describe('Back', () => {
  test.each([
    ['the schema', () => openLevel().then(() => tap('schema-open')), 'schema', 'check'],
    ['a confirmation', () => openSettings().then(() => tap('profile-delete-0')), 'dialog', 'profile-row-0'],
    [
      'a child’s menu',
      () => openSettings().then(() => touch('profile-row-0', 1000)),
      'dialog',
      'profile-row-0',
    ],
  ])('closes %s and nothing more', async (_, open, dialog, behind) => {
    await open()
    expect(box(dialog)).toBeDefined()
    await pressBack()
    expect(box(dialog)).toBeUndefined()
    expect(box(behind)).toBeDefined()
  })

  test('leads from a page of Settings to Settings, and from there Home', async () => {
    await openSettings()
    await tap('open-progress')
    await (Platform.OS === 'android' ? pressBack() : tap('back'))
    expect(box('open-progress')).toBeDefined()
    await pressBack()
    expect(box('home-greeting')).toBeDefined()
  })
})
