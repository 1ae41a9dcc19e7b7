import { useAppearance, type Appearance } from '@/components/appearance'
import { ItalianText } from '@/components/ItalianText'
import { View } from '@/components/primitives'
import { Tappable } from '@/components/Tappable'
import { plainText } from '@/i18n'
import { sizes, type TextSize } from '@lapis/theme'
import { t } from 'i18next'
import type { ReactNode } from 'react'
import { isLocked, partId, type Board } from './board'
import { Draggable } from './Draggable'
import { useDragging, useDropTarget } from './dragging'
import { widest } from './layout'
import { Mark } from './Tile'

interface Props {
  board: Board
  slot: number
  size: TextSize
  height: number
}

const SLOT_INSET = 18

export function slotWidth(look: Appearance, { item }: Board, size: TextSize): number {
  return Math.min(
    look.width,
    Math.max(sizes.target, Math.ceil(widest(look, item.options, size)) + SLOT_INSET),
  )
}

/** A gap or a syllable's place. It is as wide as the widest tile, so it neither moves the text nor gives the answer away. */
export function Slot({ board, slot, size, height }: Props): ReactNode {
  const look = useAppearance()
  const [target, hovered] = useDropTarget(slot)
  const lifted = useDragging(({ liftedSlot }) => liftedSlot === slot)
  const option = board.placed.indexOf(slot)
  const text = board.item.options[option]
  const drop = (place: number | null): void => board.send({ type: 'drop', option, place })
  return (
    <View
      ref={target}
      collapsable={false}
      testID={partId(board, 'slot', slot)}
      style={{
        minWidth: slotWidth(look, board, size),
        maxWidth: '100%',
        minHeight: height,
        zIndex: lifted ? 2 : 0,
      }}
    >
      <View
        {...(text === undefined && {
          accessible: true,
          role: 'img',
          'aria-label': t('session.emptySlot', { number: slot + 1 }),
        })}
        className={`absolute inset-0 rounded-md border-2 border-dashed border-sky-deep ${hovered ? 'bg-sky' : 'bg-sky-soft'}`}
      />
      {text !== undefined && (
        <Draggable
          fromSlot={slot}
          style={{ flexGrow: 1 }}
          onTap={() => drop(null)}
          onLift={() => board.voice(text)}
          onDrop={drop}
        >
          {(press) => (
            <Tappable
              label={text}
              language="it"
              description={
                board.ended ? plainText('session.right') : t('session.filledSlot', { number: slot + 1 })
              }
              disabled={isLocked(board)}
              tone={board.ended ? 'right' : 'chosen'}
              className="px-0.5"
              style={{ flexGrow: 1 }}
              onPress={press}
            >
              <ItalianText size={size} centered>
                {text}
              </ItalianText>
              {board.ended && <Mark state="right" />}
            </Tappable>
          )}
        </Draggable>
      )}
    </View>
  )
}
