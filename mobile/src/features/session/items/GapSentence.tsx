import { fontSizeOf, textWidth, useAppearance } from '@/components/appearance'
import { ItalianText } from '@/components/ItalianText'
import { View } from '@/components/primitives'
import { answersOf, GAP } from '@lapis/curriculum'
import { sizes } from '@lapis/theme'
import { Fragment, type ReactNode } from 'react'
import type { Board } from './board'
import { useDragging } from './dragging'
import { PromptRow, promptSize } from './Prompt'
import { Slot, slotWidth } from './Slot'

/** The prompt as words, each a run of texts and slot numbers: "ga___o." is ["ga", 0, "o."]. A line break is []. */
function wordsOf(prompt: string): (string | number)[][] {
  let slots = 0
  return (prompt.match(/\S+|\n/g) ?? []).map((word) =>
    word === '\n'
      ? []
      : word.split(GAP).flatMap((text, index) => [...(index > 0 ? [slots++] : []), ...(text ? [text] : [])]),
  )
}

export function GapSentence({ board }: { board: Board }): ReactNode {
  const look = useAppearance()
  const liftedSlot = useDragging((dragging) => dragging.liftedSlot)
  const gaps = answersOf(board.item).length
  const size = promptSize(
    look,
    board,
    (tried) => gaps * (slotWidth(look, board, tried) - textWidth(look, GAP, tried)),
  )
  return (
    <PromptRow board={board}>
      <View
        className="max-w-full shrink flex-row flex-wrap items-center justify-center"
        style={{ columnGap: fontSizeOf(look, size) * 0.32 }}
      >
        {wordsOf(board.item.promptIt).map((word, index) => (
          <View
            key={index}
            className={
              word.length > 0 ? 'max-w-full flex-row flex-wrap items-center justify-center' : 'w-full'
            }
            style={{ zIndex: liftedSlot !== null && word.includes(liftedSlot) ? 2 : 0 }}
          >
            {word.map((piece, place) => (
              <Fragment key={place}>
                {typeof piece === 'number' ? (
                  <Slot board={board} slot={piece} size={size} height={sizes.target} />
                ) : (
                  <ItalianText aria-hidden size={size}>
                    {piece}
                  </ItalianText>
                )}
              </Fragment>
            ))}
          </View>
        ))}
      </View>
    </PromptRow>
  )
}
