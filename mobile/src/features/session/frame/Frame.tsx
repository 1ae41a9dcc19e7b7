import { useAppearance } from '@/components/appearance'
import { View } from '@/components/primitives'
import { spacing } from '@lapis/theme'
import type { ReactNode } from 'react'
import { OVERHANG, type Layout } from './layout'

interface Props extends Record<'bar' | 'bubble' | 'content' | 'answers' | 'button', ReactNode> {
  layout: Layout
  /** Names what is being played: the item, a demonstration or a lesson. */
  testID: string
}

/** Holds each part in its zone, in one column or, on a screen that lies on its side, in two. */
export function Frame({ layout, testID, bar, bubble, content, answers, button }: Props): ReactNode {
  const { direction } = useAppearance()
  const column = { width: layout.width + 2 * OVERHANG }
  return (
    <View
      testID={testID}
      className={`flex-1 items-center justify-center ${layout.sideways ? 'flex-row' : ''}`}
      style={{ direction: 'ltr', columnGap: spacing[1] }}
    >
      <View style={column}>
        <View className="justify-center px-1.5" style={{ height: layout.top }}>
          {bar}
        </View>
        <View testID="zone-instruction" className="px-1.5" style={{ height: layout.instruction }}>
          {bubble}
        </View>
        <View testID="zone-content" style={{ height: layout.content }}>
          {content}
        </View>
      </View>
      <View style={column}>
        <View testID="zone-answers" style={{ height: layout.answers }}>
          {answers}
        </View>
        <View className="justify-center px-1.5" style={{ height: layout.button, direction }}>
          {button}
        </View>
      </View>
    </View>
  )
}
