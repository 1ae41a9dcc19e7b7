import { useAppearance, widest, type Appearance } from '@/components/appearance'
import { Control } from '@/components/Control'
import { guardEveryControl } from '@/components/doubleTapGuard'
import { ItalianText } from '@/components/ItalianText'
import { Picture } from '@/components/Picture'
import type { Measurable } from '@/components/primitiveProps'
import { View } from '@/components/primitives'
import { Tappable } from '@/components/Tappable'
import { useTranslation } from '@/i18n'
import type { Item } from '@lapis/curriculum'
import { colors, sizes, tones } from '@lapis/theme'
import { useRef, type ReactNode } from 'react'
import { useDropTarget } from '../drag/DragLayer'
import { isLocked, isPointedAt, partId, type Board } from './board'
import { Hand } from './Hand'
import { columnWidth, pictureWidth, tileHeight } from './layout'

export const GROUPS = [0, 1] as const
const GROUP_TONES = ['brand', 'violet'] as const
const GROUP_GROUNDS = ['sky-soft', 'violet-soft'] as const
const LABEL_INSET = 8

interface Props {
  board: Board
  group: 0 | 1
}

/** A label's picture stands beside it, or above it where it would otherwise break a word. */
function labelLayout(
  look: Appearance,
  item: Item,
  label: string,
): { stacked: boolean; room: number; height: number } {
  const whole = columnWidth(look, 2) - LABEL_INSET
  const beside = whole - pictureWidth(look, item, label)
  const stacked = beside < whole && widest(look, label.split(' '), 'label', true) > beside
  const room = stacked ? whole : beside
  const picture = stacked ? sizes.picture.small * look.zoom : 0
  return { stacked, room, height: tileHeight(look, label, 'label', room, true) + picture }
}

export function labelsHeight(look: Appearance, item: Item): number {
  return Math.max(...item.groups!.map((label) => labelLayout(look, item, label).height))
}

function choose({ board, group }: Props): void {
  board.speak(board.item.groups![group])
  board.send({ type: 'tapGroup', group })
}

function GroupLabel(props: Props): ReactNode {
  const { t } = useTranslation()
  const look = useAppearance()
  const { board, group } = props
  const view = useRef<Measurable>(null)
  const hovered = useDropTarget(view, group)
  const pointedAt = isPointedAt(board, 'group', group)
  const label = board.item.groups![group]
  const picture = board.item.pictures?.[label]
  const { stacked, room } = labelLayout(look, board.item, label)
  return (
    <Tappable
      ref={view}
      testID={partId(board, 'group', group)}
      label={label}
      language="it"
      description={pointedAt ? t('lesson.target') : undefined}
      disabled={isLocked(board)}
      tone={hovered ? 'chosen' : GROUP_TONES[group]}
      className={stacked ? 'px-0.5' : 'flex-row gap-1 px-0.5'}
      style={{ width: columnWidth(look, 2) }}
      onPress={() => choose(props)}
      accessibilityActions={[{ name: 'listen', label: t('voice.listen') }]}
      onAccessibilityAction={() => board.speak(label, true)}
    >
      {picture && (
        <View className="rounded-sm bg-white">
          <Picture picture={picture} size={sizes.picture.small * look.zoom} />
        </View>
      )}
      <ItalianText size="label" heavy centered room={room}>
        {label}
      </ItalianText>
      {pointedAt && <Hand />}
    </Tappable>
  )
}

export function GroupLabels({ board }: { board: Board }): ReactNode {
  return (
    <View className="flex-row justify-between">
      {GROUPS.map((group) => (
        <GroupLabel key={group} board={board} group={group} />
      ))}
    </View>
  )
}

/** A group's coloured ground. A tap or a drop on it counts as one on its label. */
export function Lane(props: Props): ReactNode {
  const look = useAppearance()
  const { board, group } = props
  const view = useRef<Measurable>(null)
  const inviting = useDropTarget(view, group) || board.selected !== null
  const ground = colors[GROUP_GROUNDS[group]]
  return (
    <Control
      ref={view}
      label={board.item.groups![group]}
      aria-hidden
      accessible={false}
      tabIndex={-1}
      disabled={isLocked(board)}
      onPress={() => {
        // The selected card slides under the finger.
        if (board.selected !== null) guardEveryControl()
        choose(props)
      }}
      className={`absolute inset-y-0 rounded-md border-2 border-dashed ${group === 0 ? 'left-0' : 'right-0'}`}
      style={{
        width: columnWidth(look, 2),
        backgroundColor: ground,
        borderColor: inviting ? tones[GROUP_TONES[group]].edge : ground,
      }}
    />
  )
}
