import { useAppearance } from '@/components/appearance'
import { View } from '@/components/primitives'
import { sizes } from '@lapis/theme'
import type { ReactNode } from 'react'
import type { Board } from './board'
import { DragTile } from './DragTile'
import { columnWidth, tileTextSize, tileWidth } from './layout'

const LARGEST_SIDE = { gapDrag: 96, syllable: 76 }

/** The tiles for gaps and syllables. A placed tile leaves a grey copy, so the others never move. */
export function Tray({ board }: { board: Board }): ReactNode {
  const look = useAppearance()
  const { item, order, placed, tried } = board
  const size = tileTextSize(item)
  const width = tileWidth(look, item, item.options, size)
  const inOneRow = columnWidth(look, order.length)
  const largest = LARGEST_SIDE[item.type === 'syllable' ? 'syllable' : 'gapDrag'] * look.zoom
  const side = width <= inOneRow ? Math.min(largest, inOneRow) : sizes.button * look.zoom
  return (
    <View className="flex-row flex-wrap justify-center gap-2" style={{ zIndex: 1 }}>
      {order.map((option) => {
        const away = placed[option] !== null
        return (
          <DragTile
            key={option}
            board={board}
            option={option}
            state={!away && tried.includes(option) ? 'tried' : undefined}
            tone={away ? 'idle' : undefined}
            size={size}
            style={{ minWidth: Math.min(Math.max(side, width), look.width * 0.8), minHeight: side }}
          />
        )
      })}
    </View>
  )
}
