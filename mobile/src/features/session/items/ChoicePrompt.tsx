import { textWidth, useAppearance } from '@/components/appearance'
import { ItalianText } from '@/components/ItalianText'
import { View } from '@/components/primitives'
import { GAP, writtenOut } from '@lapis/curriculum'
import { spacing, type TextSize } from '@lapis/theme'
import type { ReactNode } from 'react'
import type { Board } from './board'
import { widest } from './layout'
import { Prompt, PromptRow, promptSize } from './Prompt'

/** A gap is filled in once the item is over. Any option has room in it, so the picture stays where it is. */
export function ChoicePrompt({ board }: { board: Board }): ReactNode {
  const look = useAppearance()
  const { item, ended } = board
  if (!item.promptIt.includes(GAP)) return <Prompt board={board} />
  const spare = (size: TextSize): number =>
    widest(look, [GAP, ...item.options], size) - textWidth(look, GAP, size) + spacing[1]
  const size = promptSize(look, board, spare)
  return (
    <PromptRow board={board}>
      <View
        className="max-w-full shrink"
        style={{ width: textWidth(look, item.promptIt, size) + spare(size) }}
      >
        <ItalianText testID="gap-prompt" aria-hidden size={size} centered>
          {ended ? writtenOut(item) : item.promptIt}
        </ItalianText>
      </View>
    </PromptRow>
  )
}
