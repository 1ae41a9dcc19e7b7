import { useAppearance } from '@/components/appearance'
import { View } from '@/components/primitives'
import { labelledParts, promptSpeech } from '@lapis/curriculum'
import { spacing } from '@lapis/theme'
import type { ReactNode } from 'react'
import type { Board } from './board'
import { ListenArea } from './ListenArea'
import { Prompt } from './Prompt'
import { Slot } from './Slot'

/** A sentence with slots in its gaps, or one whose every part is a slot that takes a label. */
export function GapPrompt({ board }: { board: Board }): ReactNode {
  const { width } = useAppearance()
  const { item } = board
  if (!item.labels) return <Prompt board={board} holdsTiles />
  return (
    <>
      <ListenArea label={promptSpeech(item)} speech={promptSpeech(item)} />
      <View pointerEvents="box-none" className="flex-row flex-wrap justify-center gap-1 py-1">
        {labelledParts(item).map((part, slot) => (
          <Slot key={slot} board={board} slot={slot} size="answer" room={width - spacing[3]} part={part} />
        ))}
      </View>
    </>
  )
}
