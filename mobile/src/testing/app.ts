import { loadItems } from '@/content/packs'
import { usePausedHere } from '@/features/session/pause'
import { useLaunch } from '@/features/shell/useStartUp'
import { activeLearner, useSaved } from '@/stores/saved'
import { NOTHING_SAVED } from '@lapis/rules'
import { byTaps } from '@lapis/rules/src/testing/playing'
import { motion } from '@lapis/theme'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library'
import path from 'node:path'

export const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms))

/** Starts the real routes on what is in storage, with nothing left in memory. */
async function launch() {
  useSaved.setState({ saved: NOTHING_SAVED })
  usePausedHere.setState({ sessionId: null })
  useLaunch.setState(useLaunch.getInitialState())
  renderRouter(path.join(__dirname, '../../app'))
  await wait()
}

export async function install() {
  await AsyncStorage.clear()
  await launch()
}

/** Ends the app as the system does, with no chance to save, and starts it again. */
export async function restart() {
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  screen.unmount()
  await wait()
  await AsyncStorage.clear()
  await AsyncStorage.multiSet(stored)
  await launch()
}

/** A press, and the moment after it in which a main button ignores another. */
export async function tap(testID) {
  fireEvent.press(screen.getByTestId(testID))
  await wait()
  await wait(motion.settle)
}

export async function createProfile(name = 'Giò') {
  fireEvent.changeText(screen.getByTestId('profile-name'), name)
  await tap('profile-create')
}

/** The item on screen, past its demonstration. */
export async function currentItem() {
  if (screen.queryByTestId('demo-skip')) await tap('demo-skip')
  const { itemIds, dealt, index } = activeLearner().session
  expect(screen.getByTestId(`item-${itemIds[index]}`)).toBeOnTheScreen()
  return (await loadItems([dealt[index].topicId])).find(({ id }) => id === itemIds[index])
}

/** Taps whatever an answer of the rules' test kit still lacks on screen. */
export async function choose(item, answer) {
  const { placed } = activeLearner().session
  const lacking = answer(item).filter(([option, place]) => placed[option] !== place)
  for (const move of byTaps(item, lacking))
    await tap(move.type === 'tap' ? `option-${move.option}` : `group-${move.group}`)
}
