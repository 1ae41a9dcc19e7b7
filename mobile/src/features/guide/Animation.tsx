import { View } from '@/components/primitives'
import LottieView, { type AnimationObject } from 'lottie-react-native'
import { useEffect, useRef, useState, type ReactNode } from 'react'
import { Platform } from 'react-native'
import { FRAMES, type Act } from './moves'

interface Props {
  source: object
  act: Act
  size: number
  /** Shown until the animation can draw. */
  still: ReactNode
  onMoved: () => void
}

export function Animation({ source, act, size, still, onMoved }: Props): ReactNode {
  const view = useRef<LottieView>(null)
  // iOS loads the animation as the view mounts, before it can send events, so it never reports that.
  const [loaded, setLoaded] = useState(Platform.OS === 'ios')
  useEffect(() => {
    if (loaded) view.current?.play(...FRAMES[act])
  }, [loaded, act])
  return (
    <>
      <LottieView
        ref={view}
        source={source as AnimationObject}
        loop={act === 'talk'}
        style={{ width: size, height: size }}
        onAnimationLoaded={() => setLoaded(true)}
        onAnimationFinish={(cancelled) => !cancelled && onMoved()}
      />
      {!loaded && <View className="absolute">{still}</View>}
    </>
  )
}
