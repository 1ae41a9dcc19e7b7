import type { ItemType } from '@lapis/curriculum'
import type { ComponentType } from 'react'
import type { Board } from './board'
import { Choice } from './Choice'
import { GapPrompt } from './GapPrompt'
import { Prompt } from './Prompt'
import { Sort, SortLabelsAbove } from './Sort'
import { Syllables } from './Syllables'
import { TapWord } from './TapWord'
import { Tray } from './Tray'
import { TrueFalse } from './TrueFalse'

type Part = ComponentType<{ board: Board }>

/** What each item type puts in the frame's two zones. `Between` is pinned to the foot of the first. */
export const ITEM_VIEWS: Record<ItemType, { Content: Part; Between?: Part; Answers: Part }> = {
  choice: { Content: Prompt, Answers: Choice },
  trueFalse: { Content: Prompt, Answers: TrueFalse },
  tapWord: { Content: Prompt, Answers: TapWord },
  gapDrag: { Content: GapPrompt, Answers: Tray },
  syllable: { Content: Prompt, Answers: Syllables },
  sort: { Content: Prompt, Between: SortLabelsAbove, Answers: Sort },
}
