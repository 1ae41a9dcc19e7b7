import { useAppearance } from '@/components/appearance'
import { View } from '@/components/primitives'
import { sizes, spacing } from '@lapis/theme'
import type { ReactNode } from 'react'
import type { Board } from './board'
import { rowCount, spreadRows, tileHeight, tileTextSize, tileWidth } from './layout'
import { stateOf, Tile } from './Tile'

const COLUMN_GAP = spacing[1.5]

export function TapWord({ board }: { board: Board }): ReactNode {
  const look = useAppearance()
  const { item, order, layout } = board
  const size = tileTextSize(item)
  const widths = item.options.map((text) => tileWidth(look, item, [text], size))
  const needs = Array<number>(rowCount(look, widths, COLUMN_GAP)).fill(
    tileHeight(look, 'n', size, look.width),
  )
  const { rowGap, minHeight } = spreadRows(needs, layout.answers, sizes.button * look.textScale)
  return (
    <View className="flex-row flex-wrap justify-center" style={{ rowGap, columnGap: COLUMN_GAP }}>
      {order.map((option) => (
        <Tile
          key={option}
          board={board}
          option={option}
          state={stateOf(board, option)}
          size={size}
          style={{ minHeight }}
        />
      ))}
    </View>
  )
}
