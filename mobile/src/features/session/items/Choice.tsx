import { lineHeightOf, useAppearance, widest, type Appearance } from '@/components/appearance'
import { pictureBox } from '@/components/Picture'
import { View } from '@/components/primitives'
import { sizes, spacing, type TextSize } from '@lapis/theme'
import type { ReactNode } from 'react'
import type { Board } from './board'
import { columnWidth, pictureWidth, spreadRows, TILE_INSET, tileHeight, tileTextSize } from './layout'
import { stateOf, Tile } from './Tile'

const TALLEST = { row: 72, card: 148 }

/** The height that each row needs, in so many columns. */
function rowHeights(look: Appearance, { item, order }: Board, size: TextSize, columns: number): number[] {
  const heights = order.map((option) => {
    const text = item.options[option]!
    const room = columnWidth(look, columns) - TILE_INSET
    if (columns === 1) return tileHeight(look, text, size, room - pictureWidth(look, item, text))
    return tileHeight(look, text, size, room) + (item.pictures ? sizes.picture.small : 0)
  })
  return Array.from({ length: Math.ceil(order.length / columns) }, (_, row) =>
    Math.max(...heights.slice(row * columns, (row + 1) * columns)),
  )
}

/** Short answers stand side by side as cards, and longer ones as rows. Where neither fits, the lowest grid wins. */
function columnsFor(look: Appearance, board: Board, size: TextSize): number {
  const { options } = board.item
  const across = options.length === 4 ? 2 : options.length
  const holds = (texts: string[], columns: number): boolean =>
    columns === 1 || widest(look, texts, size) + TILE_INSET <= columnWidth(look, columns)
  const height = (columns: number): number =>
    rowHeights(look, board, size, columns).reduce((sum, row) => sum + row + spacing[0.5], -spacing[0.5])
  const usual = [across, 1].find(
    (columns) => holds(options, columns) && height(columns) <= board.layout.answers,
  )
  const words = options.flatMap((text) => text.split(' '))
  const possible = [1, 2, options.length].filter((columns) => holds(words, columns))
  return usual ?? possible.reduce((lowest, columns) => (height(columns) < height(lowest) ? columns : lowest))
}

export function Choice({ board }: { board: Board }): ReactNode {
  const look = useAppearance()
  const { item, order, layout } = board
  const pictures = Object.values(item.pictures ?? {})
  const usual = tileTextSize(item)
  // A letter that has a whole card to itself is larger still.
  const size = usual === 'display' && pictures.length === 0 ? 'hero' : usual
  const columns = columnsFor(look, board, size)
  const width = columnWidth(look, columns)
  const tallest = (columns > 1 ? TALLEST.card : TALLEST.row) * look.textScale
  const { rowGap, minHeight } = spreadRows(rowHeights(look, board, size, columns), layout.answers, tallest)
  const spread = Math.max(1, ...pictures.map((picture) => pictureBox(picture, 1).width))
  const pictureAbove = Math.min(
    sizes.picture.large * look.zoom,
    Math.max(sizes.picture.small, minHeight - lineHeightOf(look, size) - spacing[4]),
    (width - TILE_INSET) / spread,
  )
  return (
    <View className="flex-row flex-wrap justify-center gap-x-2" style={{ rowGap }}>
      {order.map((option) => (
        <Tile
          key={option}
          board={board}
          option={option}
          state={stateOf(board, option)}
          size={size}
          pictureAbove={columns > 1 && pictures.length > 0 ? pictureAbove : undefined}
          pictureBeside={Math.min(sizes.picture.normal * look.zoom, minHeight - spacing[3])}
          style={{ width, minHeight }}
        />
      ))}
    </View>
  )
}
