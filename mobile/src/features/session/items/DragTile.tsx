import { isCramped, useAppearance } from '@/components/appearance'
import type { ComponentProps, ReactNode } from 'react'
import type { ViewStyle } from 'react-native'
import { Draggable } from './Draggable'
import { tileWidth } from './layout'
import { Tile } from './Tile'

/** A tile that goes to a slot or a group by a drag or by taps. A drop that misses changes nothing. */
export function DragTile({ seat, ...props }: ComponentProps<typeof Tile> & { seat?: ViewStyle }): ReactNode {
  const { board, option } = props
  const look = useAppearance()
  const text = board.item.options[option]!
  const speak = (): void => board.voice(text)
  return (
    <Draggable
      sidewaysOnly={isCramped(look) && tileWidth(look, board.item, [text], 'answer') > look.width * 0.8}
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
