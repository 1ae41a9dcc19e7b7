import type { ComponentProps, ReactNode } from 'react'
import type { ViewStyle } from 'react-native'
import { isLocked } from './board'
import { Draggable } from './Draggable'
import { Tile } from './Tile'

/** A tile that goes to a slot or a group by a drag or by taps. A drop that misses changes nothing. */
export function DragTile({ seat, ...props }: ComponentProps<typeof Tile> & { seat?: ViewStyle }): ReactNode {
  const { board, option } = props
  const speak = (): void => board.voice(board.item.options[option]!)
  return (
    <Draggable
      enabled={!isLocked(board)}
      style={seat}
      onLift={speak}
      onTap={() => {
        speak()
        board.send({ type: 'tap', option })
      }}
      onDrop={(place) => place !== null && board.send({ type: 'drop', option, place })}
    >
      {(press) => <Tile {...props} onPress={press} />}
    </Draggable>
  )
}
