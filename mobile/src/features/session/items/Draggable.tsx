import { View } from '@/components/primitives'
import { useLagging } from '@/components/useLagging'
import { createContext, memo, useContext, useLayoutEffect, useMemo, useState, type ReactNode } from 'react'
import type { ViewStyle } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { Carrier } from './Carrier'
import { Drag, type DragHandlers } from './drag'
import { DraggingContext, useDragging } from './dragging'

interface Props extends DragHandlers {
  enabled: boolean
  /** The tile fills the width of a screen that scrolls, so a finger moving up or down scrolls instead. */
  sidewaysOnly?: boolean
  style?: ViewStyle
  children: (onPress: () => void) => ReactNode
}

/** A detector sets its gesture up again whenever it renders, so the tile reaches it by context, not as a child. */
const CargoContext = createContext<ReactNode>(null)
const Cargo = (): ReactNode => useContext(CargoContext)

const Grip = memo(function Grip(props: { drag: Drag; enabled: boolean; sidewaysOnly: boolean }): ReactNode {
  const { drag, enabled, sidewaysOnly } = props
  const { carryWith } = drag
  const pan = useMemo(() => drag.pan(enabled, sidewaysOnly), [drag, enabled, sidewaysOnly])
  return (
    <GestureDetector gesture={pan} touchAction={sidewaysOnly ? 'pan-y' : 'none'}>
      <Carrier ref={carryWith}>
        <Cargo />
      </Carrier>
    </GestureDetector>
  )
})

/** The place that a tile keeps in the layout, which lies above the others while the tile travels. */
function Seat({ drag, style, children }: { drag: Drag; style?: ViewStyle; children: ReactNode }): ReactNode {
  const { sitOn } = drag
  const lifted = useDragging((dragging) => dragging.lifted === drag)
  return (
    <View ref={sitOn} collapsable={false} style={{ maxWidth: '100%', zIndex: lifted ? 2 : 1, ...style }}>
      {children}
    </View>
  )
}

export function Draggable({ enabled, sidewaysOnly = false, style, children, ...handlers }: Props): ReactNode {
  const dragging = useContext(DraggingContext)
  const [drag] = useState(() => new Drag(dragging))
  // The verdict doesn't wait for the gesture to be switched off: the rules refuse a late drop anyway.
  const listening = useLagging(enabled)
  useLayoutEffect(() => drag.reportTo(handlers))
  return (
    <Seat drag={drag} style={style}>
      <CargoContext value={children(drag.press)}>
        <Grip drag={drag} enabled={listening} sidewaysOnly={sidewaysOnly} />
      </CargoContext>
    </Seat>
  )
}
