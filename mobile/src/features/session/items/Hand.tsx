import { Picture } from '@/components/Picture'
import { View } from '@/components/primitives'
import demos from '@/generated/demos.json'
import { sizes } from '@lapis/theme'
import type { ReactNode } from 'react'

/** The hand that taps in a demonstration. It hangs below the middle of what holds it. */
export function Hand(): ReactNode {
  return (
    <View testID="demo-hand" className="absolute -bottom-5 right-0" style={{ pointerEvents: 'none' }}>
      <Picture picture={demos.pointer} size={sizes.picture.normal} />
    </View>
  )
}
