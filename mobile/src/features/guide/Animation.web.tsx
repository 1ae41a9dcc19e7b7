import type { AnimationItem } from 'lottie-web'
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react'
import { FRAMES, type AnimationProps } from './moves'

/** lottie-react-native's own web player fetches its engine from the internet, so the bundled light one plays here. */
export function Animation({ source, part, size, still, onMoved }: AnimationProps): ReactNode {
  const container = useRef<HTMLDivElement>(null)
  const [animation, setAnimation] = useState<AnimationItem>()
  const moved = useEffectEvent(onMoved)
  useEffect(() => {
    let player: AnimationItem | undefined
    import('lottie-web/build/player/lottie_light').then(({ default: lottie }) => {
      if (!container.current) return
      player = lottie.loadAnimation({ container: container.current, animationData: source, autoplay: false })
      player.setSubframe(false)
      player.addEventListener('complete', () => moved())
      setAnimation(player)
    }, moved)
    return () => player?.destroy()
  }, [source])
  useEffect(() => {
    animation?.setLoop(part === 'talk')
    animation?.playSegments(FRAMES[part], true)
  }, [animation, part])
  return (
    <>
      <div
        ref={container}
        aria-hidden
        style={{ width: size, height: size, contain: 'strict', display: animation ? 'flex' : 'none' }}
      />
      {!animation && still}
    </>
  )
}
