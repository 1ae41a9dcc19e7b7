import type { Mark } from '@lapis/curriculum'
import { colors, signs } from '@lapis/theme'
import { hyphenateSync } from 'hyphen/it'
import { Fragment, memo, type ReactNode } from 'react'
import { fontSizeOf, textWidth, useAppearance } from './appearance'
import { AppText, type AppTextProps } from './AppText'
import { Inline, keepAffixesWhole, Span } from './primitives'
import { SignShape } from './SignShape'
import { runsOf, type Range } from './textRuns'
import { useReading } from './useReading'

interface Props extends AppTextProps {
  children: string
  /** The width that the text has. A longer word breaks at its syllables. */
  room?: number
  marks?: Mark[]
  /** Draws each sign's shape in the line, before its words. */
  shapes?: boolean
  /** The text of the clip that says it. While that plays, the word being said is marked. */
  spoken?: string
  /** The part that is being said, for a parent that follows the voice itself. */
  reading?: Range
}

/** The borders and padding of a card around the text. */
const SURROUND = 40
const SOFT_HYPHEN = '\u00ad'
const SHAPE_EMS = 0.8
const SHAPE_ROOM_EMS = 0.9

/** Italian content: marked as Italian and left to right, with its marks, and read along with the voice. */
export const ItalianText = memo(function ItalianText(props: Props): ReactNode {
  const look = useAppearance()
  const { children: text, size = 'answer', room = look.width - SURROUND, marks = [], shapes, ...more } = props
  const { spoken, reading: given, ...textProps } = more
  const heard = useReading(text, spoken) ?? given
  const reading = heard && { start: Math.max(0, heard.start), end: Math.min(text.length, heard.end) }
  // Closing punctuation stays on its word's line, so it counts towards the word's width.
  const tooWide = [...text.matchAll(/\S{6,}/g)].filter(
    ([word]) => textWidth(look, word, size, props.heavy) > room,
  )
  const breaks = tooWide.flatMap(({ 0: word, index }) => {
    let at = index
    return hyphenateSync(word)
      .split(SOFT_HYPHEN)
      .slice(0, -1)
      .map((syllable) => (at += syllable.length))
  })
  const slice = ({ start, end }: Range): string => {
    const cuts = [start, ...breaks.filter((at) => at > start && at <= end), end]
    return cuts
      .slice(1)
      .map((to, index) => text.slice(cuts[index], to))
      .join(SOFT_HYPHEN)
  }
  const draw = (range: Range, said = false): ReactNode =>
    runsOf(range, marks).map(({ mark, ...run }) => {
      const words = keepAffixesWhole(slice(run))
      if (!mark) return <Fragment key={run.start}>{words}</Fragment>
      const tint = mark.sign ? signs[mark.sign].tint : colors.marker
      return (
        <Span key={run.start} background={said ? colors.reading : tint} underlined={!mark.sign}>
          {shapes && mark.sign && mark.start === run.start && (
            <Inline width={fontSizeOf(look, size) * SHAPE_ROOM_EMS}>
              <SignShape sign={mark.sign} side={fontSizeOf(look, size) * SHAPE_EMS} />
            </Inline>
          )}
          {words}
        </Span>
      )
    })
  const whole = { start: 0, end: text.length }
  return (
    <AppText language="it" size={size} hyphenated={breaks.length > 0} {...textProps}>
      {reading ? (
        <>
          {draw({ start: 0, end: reading.start })}
          <Span testID="reading" background={colors.reading}>
            {draw(reading, true)}
          </Span>
          {draw({ start: reading.end, end: text.length })}
        </>
      ) : marks.length > 0 ? (
        draw(whole)
      ) : (
        slice(whole)
      )}
    </AppText>
  )
})
