import { lineHeightOf, useAppearance, type Appearance } from '@/components/appearance'
import { View } from '@/components/primitives'
import { frame, sizes, spacing } from '@lapis/theme'
import type { ReactNode } from 'react'
import type { Board } from './board'
import { columnWidth, pictureWidth, spreadRows, TILE_INSET, tileHeight, tileWidth } from './layout'
import { GROUPS, GroupLabels, labelsHeight, Lane } from './SortGroups'
import { DragTile } from './Tile'

const CARD_TONES = ['brandCard', 'violetCard'] as const
const SIDES = ['flex-start', 'flex-end'] as const
/** The least that a card must be able to move sideways for its group to be plain to see. */
const LEAST_TRAVEL = 48
const TALLEST_ROW = 72

/** Where the answers zone is too low for five rows, the labels stand just above it, in the question's zone. */
function labelsAreAbove(look: Appearance, { item, layout, order }: Board): boolean {
  const row = tileHeight(look, 'n', 'answer', look.width) + spacing[1]
  const leftForQuestion = layout.content - labelsHeight(look, item)
  return (
    !layout.sideways &&
    layout.answers < row * (order.length + 1) + spacing[2] &&
    leftForQuestion >= Math.max(frame.content - sizes.target, lineHeightOf(look, 'answer') + spacing[6])
  )
}

export function SortLabelsAbove({ board }: { board: Board }): ReactNode {
  const look = useAppearance()
  return (
    labelsAreAbove(look, board) && (
      <View className="px-1.5">
        <GroupLabels board={board} />
      </View>
    )
  )
}

/** Each card keeps its own row and slides left or right into a group's lane, so nothing else moves. */
export function Sort({ board }: { board: Board }): ReactNode {
  const look = useAppearance()
  const { item, order, placed, selected, layout } = board
  const above = labelsAreAbove(look, board)
  const widestCard = tileWidth(look, item, item.options, 'answer')
  const width = Math.min(look.width - LEAST_TRAVEL, Math.max(widestCard, columnWidth(look, 2) * 0.8))
  const needs = item.options.map((text) =>
    tileHeight(look, text, 'answer', width - TILE_INSET - pictureWidth(look, item, text)),
  )
  const room = layout.answers - (above ? 0 : labelsHeight(look, item) + spacing[1])
  const { rowGap, minHeight } = spreadRows(needs, room, TALLEST_ROW * look.textScale)
  return (
    <View className={above ? '' : 'pt-1'}>
      {!above && <GroupLabels board={board} />}
      <View className="justify-center px-0.5 py-0.5" style={{ minHeight: room, rowGap }}>
        {GROUPS.map((group) => (
          <Lane key={group} board={board} group={group} />
        ))}
        {order.map((option) => {
          const group = placed[option] ?? null
          return (
            <DragTile
              key={option}
              board={board}
              option={option}
              size="answer"
              state={board.ended ? 'right' : selected === option ? 'chosen' : undefined}
              tone={group === null || selected === option ? undefined : CARD_TONES[group]}
              description={group === null ? undefined : item.groups?.[group]}
              align={SIDES[group ?? -1] ?? 'center'}
              style={{ width, minHeight }}
            />
          )
        })}
      </View>
    </View>
  )
}
