import { isCramped, textWidth, useAppearance, type Appearance } from '@/components/appearance'
import { ItalianText } from '@/components/ItalianText'
import { Picture, pictureBox } from '@/components/Picture'
import { View } from '@/components/primitives'
import { Unseen } from '@/components/Unseen'
import { plainText } from '@/i18n'
import { GAP, promptSpeech } from '@lapis/curriculum'
import { sizes, spacing, type TextSize } from '@lapis/theme'
import { memo, type ReactNode } from 'react'
import type { Board } from './board'

const PADDING = spacing[2]

function pictureSize(look: Appearance, { item, room }: Board): number {
  const tallest = Math.min(room.content - PADDING * 2, sizes.picture.large * 1.4 * look.zoom)
  const share = item.promptIt === '' ? 0.9 : item.promptIt.length > 12 ? 0.22 : 0.4
  const spread = pictureBox(item.picture ?? '', 1).width
  return Math.floor(Math.min(tallest, (look.width * share * (spread > 1 ? 1.4 : 1)) / spread))
}

/** The largest size at which the prompt, with `extra` px more, fits on one line beside its picture. */
export function promptSize(
  look: Appearance,
  board: Board,
  extra: (size: TextSize) => number = () => 0,
): TextSize {
  const { picture, promptIt } = board.item
  const taken = picture ? pictureBox(picture, pictureSize(look, board)).width + spacing[3] : 0
  const fits = (size: TextSize): boolean =>
    textWidth(look, promptIt, size) + extra(size) <= look.width - taken - PADDING * 3
  return (promptIt.includes('\n') ? undefined : (['display', 'title'] as const).find(fits)) ?? 'answer'
}

/** The item's picture beside its words. A screen reader hears what the voice says, in one piece. */
export function PromptRow({ board, children }: { board: Board; children: ReactNode }): ReactNode {
  const look = useAppearance()
  const { picture } = board.item
  return (
    <View className={`items-center justify-center gap-2 ${isCramped(look) ? '' : 'flex-row'}`}>
      <Unseen italian={promptSpeech(board.item).replaceAll(GAP, ` (${plainText('session.gap')}) `)} />
      {picture && <Picture picture={picture} size={pictureSize(look, board)} />}
      {children}
    </View>
  )
}

function PromptView({ board }: { board: Board }): ReactNode {
  const size = promptSize(useAppearance(), board)
  const { promptIt } = board.item
  return (
    <PromptRow board={board}>
      {promptIt !== '' && (
        <ItalianText aria-hidden size={size} centered>
          {promptIt}
        </ItalianText>
      )}
    </PromptRow>
  )
}

/** It depends on the item and the room alone, so answering never redraws it. */
export const Prompt = memo(
  PromptView,
  ({ board: a }, { board: b }) => a.item === b.item && a.room.content === b.room.content,
)
