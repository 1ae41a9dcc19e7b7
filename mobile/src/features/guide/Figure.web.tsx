import { Drawing } from '@/components/Drawing'
import { motion } from '@lapis/theme'
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react'
import puppets from '../../../assets/guide/puppets.json'
import type { FigureProps } from './Figure'

/** Drawing him in motion adds about a tenth to the frame that answers a tap. It gives a function that ends this. */
function holdDuringTaps(tracks: Animation[]): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined
  const hold = (): void => {
    tracks.forEach((track) => track.pause())
    clearTimeout(timer)
    timer = setTimeout(() => tracks.forEach((track) => track.play()), motion.normal)
  }
  addEventListener('pointerdown', hold)
  return () => {
    removeEventListener('pointerdown', hold)
    clearTimeout(timer)
  }
}

/** The browser plays the tracks in the drawing by itself. A Lottie player would hold up taps and drags. */
export function Figure({ mood, size, act, onMoved }: FigureProps): ReactNode {
  const holder = useRef<HTMLDivElement>(null)
  const moved = useEffectEvent(onMoved)
  useEffect(() => {
    if (!act) return
    const { duration, easing } = puppets.timing[act]
    const tracks = [...holder.current!.querySelectorAll<SVGElement>(`[data-${act}]`)].map((part) =>
      part.animate(
        { transform: part.dataset[act]!.split(';'), easing },
        { duration, iterations: act === 'talk' ? Infinity : 1 },
      ),
    )
    tracks[0]!.onfinish = () => moved()
    const stopHolding = holdDuringTaps(tracks)
    return () => {
      stopHolding()
      tracks.forEach((track) => track.cancel())
    }
  }, [mood, size, act])
  // Contained and outside any flex box, he is laid out alone on each frame, without the page.
  return (
    <div ref={holder}>
      <div style={{ width: size, height: size, contain: 'strict' }}>
        <Drawing svg={puppets.drawings[mood]} size={size} />
      </div>
    </div>
  )
}
