import { useAppearance } from '@/components/appearance'
import { Icon } from '@/components/Icon'
import { View } from '@/components/primitives'
import { spacing } from '@lapis/theme'
import type { ReactNode } from 'react'
import type { Board } from './board'
import { columnWidth } from './layout'
import { stateOf, Tile } from './Tile'

const TALLEST = 156

/** Vero is always on the left with a thumb up, so the two can be told apart without reading. */
export function TrueFalse({ board }: { board: Board }): ReactNode {
  const look = useAppearance()
  const minHeight = Math.min(TALLEST * look.zoom, board.layout.answers - spacing[4])
  return (
    <View className="flex-row gap-2">
      {(['yes', 'no'] as const).map((icon, option) => (
        <Tile
          key={icon}
          board={board}
          option={option}
          state={stateOf(board, option)}
          size="title"
          style={{ width: columnWidth(look, 2), minHeight }}
        >
          <Icon name={icon} size="hero" color={icon === 'yes' ? 'sky-deep' : 'violet-deep'} />
        </Tile>
      ))}
    </View>
  )
}
