import { useAppearance } from '@/components/appearance'
import { View } from '@/components/primitives'
import { sizes, spacing } from '@lapis/theme'
import type { ReactNode } from 'react'
import type { ViewStyle } from 'react-native'
import type { Board } from './board'
import { DragTile } from './DragTile'
import { columnWidth, TILE_GAP, TILE_INSET, tileWidth } from './layout'
import { SortGroup } from './SortGroup'

const GROUPS = [0, 1] as const
const CARD_TONES = ['brandCard', 'violetCard'] as const
const SIDES = ['flex-start', 'flex-end'] as const
/** The least that a card must be able to move sideways for its group to be plain to see. */
const LEAST_TRAVEL = 40
const TALLEST_ROW = 72

function card(board: Board, option: number, seat: ViewStyle, minHeight: number): ReactNode {
  const group = board.placed[option] ?? null
  const held = board.held === option
  return (
    <DragTile
      key={option}
      board={board}
      option={option}
      state={board.ended ? 'right' : held ? 'chosen' : undefined}
      tone={group === null || held ? undefined : CARD_TONES[group]}
      description={group === null ? undefined : board.item.groups?.[group]}
      seat={seat}
      style={{ minHeight }}
    />
  )
}

/** For large text: the unsorted cards, then each group's label with its cards below it. */
function Stacked({ board }: { board: Board }): ReactNode {
  const cardsIn = (group: number | null): ReactNode[] =>
    board.order
      .filter((option) => board.placed[option] === group)
      .map((option) => card(board, option, { alignSelf: 'center', minWidth: '60%' }, sizes.target))
  return (
    <View className="gap-2">
      {[
        ...cardsIn(null),
        ...GROUPS.flatMap((group) => [
          <SortGroup key={`group-${group}`} board={board} group={group} />,
          ...cardsIn(group),
        ]),
      ]}
    </View>
  )
}

/** Each card keeps its own row and slides left or right into a group, so nothing else moves. */
export function Sort({ board }: { board: Board }): ReactNode {
  const look = useAppearance()
  const { item, order, placed, room } = board
  const lane = columnWidth(look, 2)
  const needed = tileWidth(look, item, item.options, 'answer')
  const labelsFit = tileWidth(look, item, item.groups ?? [], 'label', true) - TILE_INSET + TILE_GAP <= lane
  if (!labelsFit || needed > look.width - LEAST_TRAVEL) return <Stacked board={board} />
  const header = Math.max(sizes.target * look.zoom, sizes.target * look.textScale * look.systemScale)
  const row = Math.min(
    TALLEST_ROW * look.zoom,
    Math.floor((room.answers - TILE_GAP - header) / order.length) - spacing[1],
  )
  const width = Math.max(needed, lane * 0.8)
  return (
    <View className="gap-1 px-1 pb-1" style={{ paddingTop: header + spacing[1] }}>
      {order.map((option) =>
        card(
          board,
          option,
          { minWidth: width, alignSelf: SIDES[placed[option] ?? -1] ?? 'center' },
          Math.max(row, sizes.target),
        ),
      )}
      {GROUPS.map((group) => (
        <SortGroup
          key={group}
          board={board}
          group={group}
          style={{ position: 'absolute', top: 0, bottom: 0, left: group * (lane + TILE_GAP), width: lane }}
        />
      ))}
    </View>
  )
}
