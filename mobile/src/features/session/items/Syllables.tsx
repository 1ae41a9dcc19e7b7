import { useAppearance } from '@/components/appearance'
import { View } from '@/components/primitives'
import { answersOf } from '@lapis/curriculum'
import { sizes, spacing } from '@lapis/theme'
import type { ReactNode } from 'react'
import type { Board } from './board'
import { rowCount, tileHeight, tileTextSize } from './layout'
import { Slot, slotWidth } from './Slot'
import { Tray } from './Tray'

export function Syllables({ board }: { board: Board }): ReactNode {
  const look = useAppearance()
  const { item, layout } = board
  const size = tileTextSize(item)
  const slots = answersOf(item)
  const roomy = layout.answers >= 240 * look.textScale
  const height = Math.max((roomy ? 64 : sizes.button) * look.zoom, tileHeight(look, 'n', size, look.width))
  const rows = rowCount(
    look,
    slots.map(() => slotWidth(look, item, size)),
    spacing[1],
  )
  const gap = spacing[roomy ? 6 : 3]
  return (
    <View className="pt-1" style={{ gap }}>
      <View className="flex-row flex-wrap justify-center gap-1">
        {slots.map((_, slot) => (
          <Slot key={slot} board={board} slot={slot} size={size} room={look.width} minHeight={height} />
        ))}
      </View>
      <Tray board={board} room={layout.answers - gap - rows * (height + spacing[1])} largest={76} />
    </View>
  )
}
