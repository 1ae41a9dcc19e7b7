import { fontSizeOf, useAppearance } from '@/components/appearance'
import { View } from '@/components/primitives'
import { sizes, spacing } from '@lapis/theme'
import type { ReactNode } from 'react'
import type { Board } from './board'
import { columnWidth, rowCount, spreadRows, TILE_INSET, tileHeight, tileTextSize, tileWidth } from './layout'
import { DragTile } from './Tile'

interface Props {
  board: Board
  /** The height that it has, if not the whole zone's. */
  room?: number
  largest?: number
}

/** The tiles for gaps and syllables. A placed tile leaves a grey copy, so the others never move. */
export function Tray({ board, room = board.layout.answers, largest = 96 }: Props): ReactNode {
  const look = useAppearance()
  const { item, order, placed, tried } = board
  const size = tileTextSize(item)
  const shape = item.labels ? fontSizeOf(look, size) + spacing[1] : 0
  const needed = tileWidth(look, item, item.options, size) + shape
  const square = Math.min(largest * look.zoom, columnWidth(look, order.length))
  const width = Math.min(look.width, Math.max(needed, square))
  const rows = rowCount(look, Array<number>(order.length).fill(width))
  const height = Math.max(...item.options.map((text) => tileHeight(look, text, size, width - TILE_INSET)))
  const tallest = needed <= square ? square : sizes.button * look.textScale
  const { rowGap, minHeight } = spreadRows(Array<number>(rows).fill(height), room, tallest)
  return (
    <View className="flex-row flex-wrap justify-center gap-x-2" style={{ rowGap }}>
      {order.map((option) => {
        const away = placed[option] !== null
        return (
          <DragTile
            key={option}
            board={board}
            option={option}
            state={!away && !board.ended && tried.includes(option) ? 'tried' : undefined}
            tone={away ? 'idle' : undefined}
            size={size}
            style={{ width, minHeight }}
          />
        )
      })}
    </View>
  )
}
