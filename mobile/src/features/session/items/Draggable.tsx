import { View } from '@/components/primitives'
import { useLagging } from '@/components/useLagging'
import { createContext, memo, useContext, useLayoutEffect, useMemo, useState, type ReactNode } from 'react'
import type { ViewStyle } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import type { Board } from './board'
import { Carrier } from './Carrier'
import { Drag, type DragHandlers } from './drag'
import { DraggingContext, useDragging } from './dragging'

interface Props extends DragHandlers {
  /** The tile fills the width of a screen that scrolls, so a finger moving up or down scrolls instead. */
  sidewaysOnly?: boolean
  style?: ViewStyle
  children: (onPress: () => void) => ReactNode
}

const EnabledContext = createContext(true)

/** Switches the drags inside it on and off. The verdict doesn't wait for that: the rules refuse a late drop anyway. */
export function Drags({ board, children }: { board: Board; children: ReactNode }): ReactNode {
  const over = useLagging(board.ended) && board.ended
  return <EnabledContext value={!over && !board.demo}>{children}</EnabledContext>
}

/** A detector sets its gesture up again whenever it renders, so the tile reaches it by context, not as a child. */
const CargoContext = createContext<ReactNode>(null)
const Cargo = (): ReactNode => useContext(CargoContext)

const Grip = memo(function Grip(props: { drag: Drag; sidewaysOnly: boolean }): ReactNode {
  const { drag, sidewaysOnly } = props
  const enabled = useContext(EnabledContext)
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

export function Draggable({ sidewaysOnly = false, style, children, ...handlers }: Props): ReactNode {
  const dragging = useContext(DraggingContext)
  const [drag] = useState(() => new Drag(dragging))
  useLayoutEffect(() => drag.reportTo(handlers))
  return (
    <Seat drag={drag} style={style}>
      <CargoContext value={children(drag.press)}>
        <Grip drag={drag} sidewaysOnly={sidewaysOnly} />
      </CargoContext>
    </Seat>
  )
}
