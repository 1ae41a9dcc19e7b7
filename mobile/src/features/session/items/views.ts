import type { ItemType } from '@lapis/curriculum'
import type { ComponentType } from 'react'
import type { Board } from './board'
import { Choice } from './Choice'
import { ChoicePrompt } from './ChoicePrompt'
import { GapSentence } from './GapSentence'
import { Prompt } from './Prompt'
import { Sort } from './Sort'
import { Syllables } from './Syllables'
import { TapWord } from './TapWord'
import { Tray } from './Tray'
import { TrueFalse } from './TrueFalse'

type Part = ComponentType<{ board: Board }>

/** What each item type puts in the frame's two zones. */
export const ITEM_VIEWS: Record<ItemType, { Content: Part; Answers: Part }> = {
  choice: { Content: ChoicePrompt, Answers: Choice },
  trueFalse: { Content: Prompt, Answers: TrueFalse },
  tapWord: { Content: Prompt, Answers: TapWord },
  gapDrag: { Content: GapSentence, Answers: Tray },
  syllable: { Content: Prompt, Answers: Syllables },
  sort: { Content: Prompt, Answers: Sort },
}
