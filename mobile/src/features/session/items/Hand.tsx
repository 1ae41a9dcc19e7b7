import { Picture } from '@/components/Picture'
import type { Measurable } from '@/components/primitiveProps'
import { View } from '@/components/primitives'
import { useReveal } from '@/components/Scroll'
import { HAND_PICTURE } from '@/content/demos'
import { useRef, type ReactNode } from 'react'

/**
 * The hand that shows where to look or tap. It points at a tile from its corner, and at a word from under it.
 * Its view reaches up to the top of what it points at, so that both are scrolled into sight.
 */
export function Hand({ under = false, size = 40 }: { under?: boolean; size?: number }): ReactNode {
  const view = useRef<Measurable>(null)
  useReveal(view, true, 'bottom')
  return (
    <View
      ref={view}
      testID="hand"
      pointerEvents="none"
      className="absolute top-0 items-center justify-end"
      style={under ? { left: 0, right: 0, bottom: 4 - size } : { right: -12, bottom: -12 }}
    >
      <Picture picture={HAND_PICTURE} size={size} />
    </View>
  )
}
