import { isCramped, useAppearance } from '@/components/appearance'
import { pictureBox } from '@/components/Picture'
import { View } from '@/components/primitives'
import { sizes } from '@lapis/theme'
import type { ReactNode } from 'react'
import type { Board } from './board'
import { columnWidth, TILE_GAP, TILE_INSET, tileTextSize, widest } from './layout'
import { stateOf, Tile } from './Tile'

const TALLEST = { row: 72, card: 148 }

/** Short answers and pictures stand side by side as cards; longer ones are rows. */
export function Choice({ board }: { board: Board }): ReactNode {
  const look = useAppearance()
  const { item, order, room } = board
  const across = order.length === 4 ? 2 : order.length
  const pictures = Object.values(item.pictures ?? {})
  const usual = tileTextSize(item)
  // A letter that has a whole card to itself is larger still.
  const size = usual === 'display' && pictures.length === 0 ? 'hero' : usual
  const inset = pictures.length > 0 ? TILE_INSET / 2 : TILE_INSET
  const columns = widest(look, item.options, size) + inset <= columnWidth(look, across) ? across : 1
  const rows = order.length / columns
  const width = columnWidth(look, columns)
  const tallest = (columns > 1 ? TALLEST.card : TALLEST.row) * look.zoom
  const minHeight = Math.min(tallest, Math.floor(room.answers / rows) - TILE_GAP)
  const spread = Math.max(1, ...pictures.map((picture) => pictureBox(picture, 1).width))
  const pictureAbove = Math.min(
    sizes.picture.large * look.zoom,
    minHeight * 0.55,
    (width - TILE_INSET) / spread,
  )
  return (
    <View className="flex-row flex-wrap justify-center gap-2">
      {order.map((option) => (
        <Tile
          key={option}
          board={board}
          option={option}
          state={stateOf(board, option)}
          size={size}
          pictureAbove={columns > 1 && pictures.length > 0 ? pictureAbove : undefined}
          pictureBeside={isCramped(look) ? undefined : minHeight * 0.72}
          style={{ width, minHeight: Math.max(minHeight, sizes.target) }}
        />
      ))}
    </View>
  )
}
