import { View } from '@/components/primitives'
import LottieView, { type AnimationObject } from 'lottie-react-native'
import { useEffect, useRef, useState, type ReactNode } from 'react'
import { Platform } from 'react-native'
import { FRAMES, type AnimationProps } from './moves'

export function Animation({ source, part, size, still, onMoved }: AnimationProps): ReactNode {
  const view = useRef<LottieView>(null)
  // iOS loads the animation as the view mounts, before it can send events, so it never reports that.
  const [loaded, setLoaded] = useState(Platform.OS === 'ios')
  useEffect(() => {
    if (loaded) view.current?.play(...FRAMES[part])
  }, [loaded, part])
  return (
    <>
      <LottieView
        ref={view}
        source={source as AnimationObject}
        loop={part === 'talk'}
        style={{ width: size, height: size }}
        onAnimationLoaded={() => setLoaded(true)}
        onAnimationFinish={(cancelled) => !cancelled && onMoved()}
      />
      {!loaded && <View className="absolute">{still}</View>}
    </>
  )
}
