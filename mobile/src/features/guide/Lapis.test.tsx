import { useVoice } from '@/stores/voice'
import { motion } from '@lapis/theme'
import { act, render, screen } from '@testing-library/react-native'
import LottieView from 'lottie-react-native'
import { Platform } from 'react-native'
import { SvgXml } from 'react-native-svg'
import { Lapis } from './Lapis'
import { FRAMES } from './moves'

test('he moves once, moves his mouth while he speaks, and then keeps still', async () => {
  jest.useFakeTimers()
  const play = jest.spyOn(LottieView.prototype, 'play').mockImplementation(() => {})
  const animation = () => screen.UNSAFE_queryByType(LottieView)
  render(<Lapis mood="happy" size={100} />)
  await act(() => jest.advanceTimersByTimeAsync(motion.fast))

  // Only Android reports the load.
  if (Platform.OS === 'android') {
    expect(screen.UNSAFE_queryByType(SvgXml)).not.toBeNull()
    act(() => animation().props.onAnimationLoaded())
  }
  expect(screen.UNSAFE_queryByType(SvgXml)).toBeNull()
  expect(play.mock.calls).toEqual([FRAMES.move])
  expect(animation().props.loop).toBe(false)

  act(() => useVoice.setState({ saying: 'Bene!' }))
  act(() => animation().props.onAnimationFinish(false))
  expect(play.mock.calls).toEqual([FRAMES.move, FRAMES.talk])
  expect(animation().props.loop).toBe(true)

  act(() => useVoice.setState({ saying: null }))
  expect(animation()).toBeNull()
  expect(screen.UNSAFE_queryByType(SvgXml)).not.toBeNull()
})
