import { useAppearance } from '@/components/appearance'
import { View } from '@/components/primitives'
import { sizes } from '@lapis/theme'
import type { ReactNode } from 'react'
import type { Board } from './board'
import { tileTextSize } from './layout'
import { stateOf, Tile } from './Tile'

export function TapWord({ board }: { board: Board }): ReactNode {
  const { zoom } = useAppearance()
  return (
    <View className="flex-row flex-wrap justify-center gap-2">
      {board.order.map((option) => (
        <Tile
          key={option}
          board={board}
          option={option}
          state={stateOf(board, option)}
          size={tileTextSize(board.item)}
          style={{ minHeight: sizes.button * zoom }}
        />
      ))}
    </View>
  )
}
