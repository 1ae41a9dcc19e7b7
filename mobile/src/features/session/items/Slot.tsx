import { fontSizeOf, textWidth, useAppearance, widest, type Appearance } from '@/components/appearance'
import { ItalianText } from '@/components/ItalianText'
import type { Measurable } from '@/components/primitiveProps'
import { View } from '@/components/primitives'
import { useReveal } from '@/components/Scroll'
import { SignBadge } from '@/components/SignShape'
import { Tappable } from '@/components/Tappable'
import { useTranslation } from '@/i18n'
import { isSign, type Item, type Mark } from '@lapis/curriculum'
import { colors, sizes, type TextSize } from '@lapis/theme'
import { useRef, type ReactNode } from 'react'
import { Draggable } from '../drag/Draggable'
import { useDropTarget } from '../drag/DragLayer'
import { isLocked, partId, type Board } from './board'
import { tileHeight } from './layout'
import { StateMark } from './StateMark'

interface Props {
  board: Board
  slot: number
  size: TextSize
  /** The most width that it may take. */
  room: number
  minHeight?: number
  mark?: Mark
  /** The words of a sentence that the slot stands for. Its tile is then their label, and shows as a sign. */
  part?: string
}

const SLOT_INSET = 12

export function slotWidth(look: Appearance, { options }: Item, size: TextSize): number {
  return Math.max(sizes.target, widest(look, options, size) + SLOT_INSET)
}

/** A gap or a syllable's place. It is as large as the largest tile, so filling it moves nothing. */
export function Slot({ board, slot, size, room, minHeight = 0, mark, part }: Props): ReactNode {
  const { t } = useTranslation()
  const look = useAppearance()
  const { item, ended } = board
  const view = useRef<Measurable>(null)
  const hovered = useDropTarget(view, slot)
  const option = board.placed.indexOf(slot)
  const text = item.options[option]
  useReveal(view, text !== undefined)
  const width = Math.min(
    room,
    part ? Math.max(sizes.target, textWidth(look, part, size) + SLOT_INSET) : slotWidth(look, item, size),
  )
  const inside = width - SLOT_INSET
  const height = Math.max(
    minHeight,
    ...(part ? [part] : item.options).map((each) => tileHeight(look, each, size, inside)),
  )
  const box = { width, minHeight: height }
  const sign = part && isSign(text) ? text : undefined
  const tint = sign ?? mark?.sign
  const words = (shown: string): ReactNode => (
    <ItalianText
      size={size}
      room={inside}
      centered
      marks={tint && [{ start: 0, end: shown.length, sign: tint }]}
    >
      {shown}
    </ItalianText>
  )
  const drop = (place: number | null): void => board.send({ type: 'drop', option, place })
  const number = slot + 1
  return (
    <View ref={view} testID={partId(board, 'slot', slot)} style={box}>
      {text === undefined ? (
        <View
          accessible
          role="img"
          aria-label={[part, t('session.emptySlot', { number })].filter(Boolean).join(': ')}
          className="own-colors items-center justify-center rounded-md border-2 border-dashed border-sky-deep"
          style={{
            ...box,
            paddingBottom: 3,
            backgroundColor: colors[hovered ? 'sky' : mark ? 'marker' : 'sky-soft'],
          }}
        >
          {part && words(part)}
        </View>
      ) : (
        <Draggable
          enabled={!isLocked(board)}
          ghost={() => (
            <Tappable label={text} tone="chosen" style={box}>
              {words(part ?? text)}
            </Tappable>
          )}
          onLift={() => board.speak(text)}
          onTap={() => drop(null)}
          onDrop={drop}
          onMiss={() => drop(null)}
        >
          <Tappable
            label={part ? `${part}: ${text}` : text}
            language="it"
            description={ended ? t('session.right') : t('session.filledSlot', { number })}
            disabled={isLocked(board)}
            tone={ended ? 'right' : 'chosen'}
            style={box}
            onPress={() => drop(null)}
          >
            {words(part ?? text)}
            {sign && <SignBadge sign={sign} side={fontSizeOf(look, size) * 0.9} />}
            {ended && !part && <StateMark state="right" />}
          </Tappable>
        </Draggable>
      )}
    </View>
  )
}
