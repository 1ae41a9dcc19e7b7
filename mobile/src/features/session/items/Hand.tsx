import { Picture } from '@/components/Picture'
import { View } from '@/components/primitives'
import demos from '@/generated/demos.json'
import type { ReactNode } from 'react'

/** The hand that shows where to look or tap. It points at a tile from its corner, and at a word from under it. */
export function Hand({ under = false, size = 40 }: { under?: boolean; size?: number }): ReactNode {
  return (
    <View
      testID="hand"
      pointerEvents="none"
      className="absolute items-center"
      style={under ? { left: 0, right: 0, bottom: 4 - size } : { right: -12, bottom: -12 }}
    >
      <Picture picture={demos.pointer} size={size} />
    </View>
  )
}
