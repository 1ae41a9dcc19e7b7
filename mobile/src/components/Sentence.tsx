import { countGaps, GAP, type Mark, type MarkedText } from '@lapis/curriculum'
import type { TextSize } from '@lapis/theme'
import { Fragment, memo, type ReactNode } from 'react'
import { fontSizeOf, textWidth, useAppearance } from './appearance'
import { ItalianText } from './ItalianText'
import { View } from './primitives'
import { SignBadge } from './SignShape'
import type { Range } from './textRuns'
import { useReading } from './useReading'

interface Props extends MarkedText {
  size: TextSize
  /** The width that it wraps in. */
  room: number
  /** The text of the clip that says it. */
  spoken?: string
  rowGap?: number
  /** Draws the gap with this number, counted from 0. */
  renderGap: (gap: number, mark: Mark | undefined) => ReactNode
  /** Hangs from the word that holds this place in the text. */
  pointer?: { at: number; node: ReactNode }
}

const BADGE_EMS = 0.62

/** A word with the space after it, or a line break. */
const WORD = /\S+ ?|\n/g
const PIECE = new RegExp(`${GAP}|(?:(?!${GAP}).)+`, 'g')

const shifted = <T extends Range>(range: T, by: number): T => ({
  ...range,
  start: range.start - by,
  end: range.end - by,
})

const inside = (range: Range, start: number, length: number): boolean =>
  range.start < start + length && range.end > start

interface WordProps extends Pick<Props, 'size' | 'room'> {
  text: string
  marks?: Mark[]
  reading?: Range
  children?: ReactNode
}

const Word = memo(function Word({ text, children, ...props }: WordProps): ReactNode {
  const look = useAppearance()
  // Not every platform measures a space at the end of a text, so the view keeps room for it.
  const minWidth = text.endsWith(' ') ? Math.min(props.room, textWidth(look, text, props.size) - 1) : 0
  return (
    <View pointerEvents="none" style={{ minWidth, maxWidth: props.room }}>
      <ItalianText aria-hidden {...props}>
        {text}
      </ItalianText>
      {children}
    </View>
  )
})

/**
 * A sentence laid out word by word, so that a gap can hold a tile and a sign can appear over its word with nothing
 * moving. It is only a picture of the text: whatever holds it must name it for a screen reader.
 */
export function Sentence({ text, marks, size, room, spoken, rowGap, renderGap, pointer }: Props): ReactNode {
  const look = useAppearance()
  const reading = useReading(text, spoken)
  const drawPiece = (piece: string, start: number, attached?: ReactNode): ReactNode => {
    const own = marks.filter((mark) => inside(mark, start, piece.length))
    if (piece === GAP)
      return <Fragment key={start}>{renderGap(countGaps(text.slice(0, start)), own[0])}</Fragment>
    return (
      <Word
        key={start}
        text={piece}
        size={size}
        room={room}
        marks={own.length > 0 ? own.map((mark) => shifted(mark, start)) : undefined}
        reading={reading && inside(reading, start, piece.length) ? shifted(reading, start) : undefined}
      >
        {attached}
      </Word>
    )
  }
  const drawWord = (word: string, start: number): ReactNode => {
    if (word === '\n') return <View key={start} style={{ width: room }} />
    const holds = (at: number): boolean => at >= start && at < start + word.length
    const sign = marks.find((mark) => mark.sign && holds(mark.start))?.sign
    const hand = pointer && holds(pointer.at) ? pointer.node : undefined
    const attached = (sign || hand) && (
      <>
        {sign && <SignBadge sign={sign} side={fontSizeOf(look, size) * BADGE_EMS} />}
        {hand}
      </>
    )
    if (!word.includes(GAP)) return drawPiece(word, start, attached)
    return (
      <View
        key={start}
        pointerEvents="box-none"
        className="flex-row flex-wrap items-center justify-center"
        style={{ maxWidth: room }}
      >
        {[...word.matchAll(PIECE)].map(({ 0: piece, index }) => drawPiece(piece, start + index))}
        {attached}
      </View>
    )
  }
  return (
    <View
      pointerEvents="box-none"
      className="flex-row flex-wrap items-center justify-center"
      style={{ rowGap, maxWidth: room }}
    >
      {[...text.matchAll(WORD)].map(({ 0: word, index }) => drawWord(word, index))}
    </View>
  )
}
