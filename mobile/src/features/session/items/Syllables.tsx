import { useAppearance } from '@/components/appearance'
import { View } from '@/components/primitives'
import { answersOf } from '@lapis/curriculum'
import type { ReactNode } from 'react'
import type { Board } from './board'
import { useDragging } from './dragging'
import { tileTextSize } from './layout'
import { Slot } from './Slot'
import { Tray } from './Tray'

const SLOT_HEIGHT = 64

export function Syllables({ board }: { board: Board }): ReactNode {
  const { zoom } = useAppearance()
  const lifted = useDragging(({ liftedSlot }) => liftedSlot !== null)
  return (
    <View className="gap-6">
      <View className="flex-row flex-wrap justify-center gap-1" style={{ zIndex: lifted ? 2 : 0 }}>
        {answersOf(board.item).map((_, slot) => (
          <Slot
            key={slot}
            board={board}
            slot={slot}
            size={tileTextSize(board.item)}
            height={SLOT_HEIGHT * zoom}
          />
        ))}
      </View>
      <Tray board={board} />
    </View>
  )
}
