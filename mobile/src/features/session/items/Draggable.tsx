import { View } from '@/components/primitives'
import { useContext, useLayoutEffect, useMemo, useState, type ReactNode } from 'react'
import { Animated, type ViewStyle } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { Drag, type DragHandlers } from './drag'
import { DraggingContext } from './dragging'

interface Props extends DragHandlers {
  enabled: boolean
  /** The tile fills the width of a screen that scrolls, so a finger moving up or down scrolls instead. */
  sidewaysOnly?: boolean
  style?: ViewStyle
  children: (onPress: () => void) => ReactNode
}

export function Draggable({ enabled, sidewaysOnly = false, style, children, ...handlers }: Props): ReactNode {
  const dragging = useContext(DraggingContext)
  const [lifted, setLifted] = useState(false)
  const [drag] = useState(() => new Drag(dragging, setLifted))
  const { sitOn, press, offset } = drag
  const pan = useMemo(() => drag.pan(enabled, sidewaysOnly), [drag, enabled, sidewaysOnly])
  const moving = useMemo(() => ({ flexGrow: 1, transform: offset.getTranslateTransform() }), [offset])
  useLayoutEffect(() => drag.reportTo(handlers))
  return (
    <View ref={sitOn} collapsable={false} style={{ maxWidth: '100%', zIndex: lifted ? 2 : 1, ...style }}>
      <GestureDetector gesture={pan} touchAction={sidewaysOnly ? 'pan-y' : 'none'}>
        <Animated.View style={moving}>{children(press)}</Animated.View>
      </GestureDetector>
    </View>
  )
}
