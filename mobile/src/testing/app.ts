import { TOPICS } from '@/content/catalog'
import { loadItems } from '@/content/chunks'
import { usePausedHere } from '@/features/launch/pause'
import { useLaunch } from '@/features/shell/useStartUp'
import { activeLearner, activeProfileId, dispatchForLearner, useSaved } from '@/stores/saved'
import { changeSettings } from '@/stores/settings'
import { stopVoice } from '@/stores/voice'
import { dealSession, GATE_HOLD_MS, NOTHING_SAVED } from '@lapis/rules'
import {
  byTaps,
  movesFor,
  NEXT,
  PLAN,
  rightAnswer,
  seeded,
  secondWrongAnswer,
  wrongAnswer,
} from '@lapis/rules/src/testing/playing'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { router } from 'expo-router'
import { act, cleanupAsync, fireEvent, renderRouter, screen } from 'expo-router/testing-library'
import path from 'node:path'
import { DeviceEventEmitter, Platform } from 'react-native'
import { Finger } from './finger'
import { setDevice } from './layout/devices'
import { nameOf } from './layout/faults'
import { centreOf, descendants, hitTest, isWithin, rectOf, scrollIntoView } from './layout/geometry'
import { settle } from './layout/native'

/** Longer than the double-tap guard. */
const PAUSE = 500

/** Lets time pass, and then the layout settle. */
export async function wait(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms))
  if (!screen.isDetached) settle()
}

let launched = false

/** Starts the real routes on what is in storage, with nothing left in memory. */
async function launch() {
  useSaved.setState({ saved: NOTHING_SAVED })
  usePausedHere.setState({ sessionId: null })
  useLaunch.setState(useLaunch.getInitialState())
  launched = true
  renderRouter(path.join(__dirname, '../../app'))
  await wait()
}

async function close() {
  if (!launched) return
  await cleanupAsync()
  // The next launch gets a new clock, on which a double-tap guard that is still up would never end.
  await wait(PAUSE)
}

export async function install() {
  await close()
  setDevice('390x763')
  await AsyncStorage.clear()
  await launch()
}

/** Ends the app as the system does, with no chance to save, and starts it again. */
export async function restart() {
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  await close()
  await AsyncStorage.clear()
  await AsyncStorage.multiSet(stored)
  await launch()
}

/** The box of a view in the frontmost layer, or undefined. */
export function box(testID) {
  return descendants(settle().layers.at(-1)).find((each) => each.testID === testID)
}

/** Scrolls to a view, and gives the point of the window where a finger touches it. */
export function aimAt(testID) {
  const target = box(testID)
  if (!target) throw new Error(`${testID} is not on the screen`)
  const point = () => centreOf(rectOf(target))
  const touched = () => hitTest(settle().layers.at(-1), point())
  if (!isWithin(touched(), target)) scrollIntoView(target)
  const front = touched()
  if (!isWithin(front, target))
    throw new Error(`${testID} can't be touched: ${front && nameOf(front)} is there`)
  return point()
}

export async function touch(testID, ms = 0) {
  const finger = new Finger(aimAt(testID))
  if (ms) await wait(ms)
  finger.lift()
  await wait()
}

/** A touch, and a pause before the next. */
export async function tap(testID) {
  await touch(testID)
  await wait(PAUSE)
}

const DRAG_STEPS = 8

/** Moves a finger in a straight line, and leaves it down. */
export function slide(from, to) {
  const finger = new Finger(from)
  for (let step = 1; step <= DRAG_STEPS; step++) {
    const along = (axis) => from[axis] + ((to[axis] - from[axis]) * step) / DRAG_STEPS
    finger.moveTo({ x: along('x'), y: along('y') })
  }
  return finger
}

/** Drags a view by its middle to the middle of another, or to a point. */
export async function drag(testID, to) {
  slide(aimAt(testID), typeof to === 'string' ? centreOf(rectOf(box(to))) : to).lift()
  await wait()
  await wait(PAUSE)
}

/** Android's Back goes to the top dialog if there is one. iOS has no such button, and is sent back by the router. */
export async function pressBack() {
  const { props } = settle().layers.at(-1)
  act(() => {
    if (props.onRequestClose) props.onRequestClose()
    else if (Platform.OS === 'android') DeviceEventEmitter.emit('hardwareBackPress')
    else router.back()
  })
  await wait()
  await wait(PAUSE)
}

export async function createProfile(name = 'Giò') {
  fireEvent.changeText(screen.getByTestId('profile-name'), name)
  await tap('profile-create')
}

/** Turns the device into another, and changes the active child's settings. */
export async function switchTo({
  size = '390x763',
  font = 'standard',
  scale = 1,
  system = 1,
  language = 'en',
}) {
  act(() => {
    setDevice(size, system)
    changeSettings({ font, textScale: scale, uiLanguage: language })
  })
  await wait()
}

/** A fresh install with one child who has the voice and the animations off. */
export async function installWith(setup = {}) {
  await install()
  await createProfile()
  act(() => {
    changeSettings({ autoRead: false, animations: false })
    stopVoice()
  })
  await switchTo(setup)
}

export async function go(path) {
  act(() => router.navigate(path))
  await wait()
  await wait(PAUSE)
}

export async function passGate() {
  await touch('gate-hold', GATE_HOLD_MS)
  await wait(PAUSE)
  const [first, second] = textOf('gate-sum').match(/\d+/g).map(Number)
  fireEvent.changeText(screen.getByTestId('gate-answer'), String(first + second))
  await tap('gate-submit')
}

const textIn = (element) => (typeof element === 'string' ? element : element.children.map(textIn).join(''))

export const textOf = (testID) => textIn(screen.getByTestId(testID))

export const allItems = () => loadItems(TOPICS.map(({ id }) => id))

async function skipTeaching() {
  for (const skip of ['lesson-skip', 'demo-skip']) if (box(skip)) await tap(skip)
}

let sessions = 0

export function sessionOf(items) {
  const [{ topicId, level }] = items
  const plan = { ...PLAN, id: `session-${++sessions}`, profileId: activeProfileId(), topicId, level }
  return dealSession(plan, items, seeded())
}

export const saveSession = (session) => act(() => dispatchForLearner({ type: 'sessionStarted', session }))

/** Opens a session of exactly these items, past its lesson and demonstration. */
export async function openItems(items) {
  saveSession(sessionOf(items))
  await go('/session')
  await skipTeaching()
}

/** Plays the saved session to its end through the rules alone, which is much quicker than taps. */
export async function finishSession(outcome = 'first') {
  const { id: sessionId, itemIds } = activeLearner().session
  const items = await allItems()
  act(() => {
    for (const item of itemIds.map((id) => items.find((each) => each.id === id)))
      for (const move of [...movesFor(item, outcome), NEXT])
        dispatchForLearner({ type: 'played', sessionId, item, move })
  })
  await wait()
  await wait(PAUSE)
}

/** Gives the child a finished session at this level of each topic. */
export async function playLevels(topicIds, level = 1) {
  for (const topicId of topicIds) {
    const pool = (await loadItems([topicId])).filter((item) => item.level === level)
    saveSession(sessionOf(pool.slice(0, 5)))
    await finishSession()
  }
}

/** The item on screen, past its demonstration. */
export async function currentItem() {
  await skipTeaching()
  const { itemIds, dealt, index } = activeLearner().session
  if (!box(`item-${itemIds[index]}`)) throw new Error(`${itemIds[index]} is not on the screen`)
  return (await loadItems([dealt[index].topicId])).find(({ id }) => id === itemIds[index])
}

/** Taps whatever an answer of the rules' test kit still lacks on screen. */
export async function choose(item, answer) {
  const { placed } = activeLearner().session
  const lacking = answer(item).filter(([option, place]) => placed[option] !== place)
  for (const move of byTaps(item, lacking))
    await tap(move.type === 'tap' ? `option-${move.option}` : `group-${move.group}`)
}

export async function attempt(answer) {
  const item = await currentItem()
  await choose(item, answer)
  await tap('check')
  return item
}

/** Plays an item by taps for each outcome: 'first', 'second' or 'shown'. Gives the items. */
export async function playItems(outcomes) {
  const played = []
  for (const outcome of outcomes) {
    if (outcome !== 'first') await attempt(wrongAnswer)
    played.push(await attempt(outcome === 'shown' ? secondWrongAnswer : rightAnswer))
    await tap('next')
  }
  return played
}
