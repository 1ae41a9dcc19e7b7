import { useAppearance } from '@/components/appearance'
import { ItalianText } from '@/components/ItalianText'
import { Picture } from '@/components/Picture'
import { Pressable, View } from '@/components/primitives'
import { Tappable } from '@/components/Tappable'
import { colors, sizes, tones } from '@lapis/theme'
import type { ReactNode } from 'react'
import type { ViewStyle } from 'react-native'
import { isLocked, partId, type Board } from './board'
import { useDropTarget } from './dragging'
import { Hand } from './Hand'

const GROUP_TONES = ['brand', 'violet'] as const
const GROUP_GROUNDS = ['sky-soft', 'violet-soft'] as const

interface Props {
  board: Board
  group: 0 | 1
  style?: ViewStyle
}

/** A group's label on its coloured ground. A tap or a drop anywhere on the ground counts. */
export function SortGroup({ board, group, style }: Props): ReactNode {
  const { zoom } = useAppearance()
  const [target, hovered] = useDropTarget(group)
  const label = board.item.groups![group]
  const picture = board.item.pictures?.[label]
  const pointAt = board.demo?.pointAt
  const tone = GROUP_TONES[group]
  const choose = (): void => {
    board.voice(label)
    board.send({ type: 'tapGroup', group })
  }
  const ground = colors[GROUP_GROUNDS[group]]
  const inviting = hovered || board.held !== null
  return (
    <View ref={target} collapsable={false} style={style}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        disabled={isLocked(board)}
        onPress={choose}
        className="absolute inset-0 rounded-md border-2 border-dashed"
        style={{ backgroundColor: ground, borderColor: inviting ? tones[tone].edge : ground }}
      />
      <Tappable
        testID={partId(board, 'group', group)}
        label={label}
        language="it"
        disabled={isLocked(board)}
        tone={hovered ? 'chosen' : tone}
        className="flex-row gap-1 px-0.5"
        style={{ minHeight: sizes.target * zoom }}
        onPress={choose}
      >
        {picture && (
          <View className="rounded-sm bg-white">
            <Picture picture={picture} size={sizes.picture.small * zoom} />
          </View>
        )}
        <ItalianText size="label" heavy centered>
          {label}
        </ItalianText>
        {pointAt?.type === 'tapGroup' && pointAt.group === group && <Hand />}
      </Tappable>
    </View>
  )
}
