import { Picture } from '@/components/Picture'
import demos from '@/generated/demos.json'
import { sizes } from '@lapis/theme'
import type { ReactNode } from 'react'
import { View } from 'react-native'

/** The hand that taps in a demonstration. It hangs below the middle of what holds it. */
export function Hand(): ReactNode {
  return (
    <View testID="demo-hand" className="absolute -bottom-5 right-0" style={{ pointerEvents: 'none' }}>
      <Picture picture={demos.pointer} size={sizes.picture.normal} />
    </View>
  )
}
