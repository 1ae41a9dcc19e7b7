import { fontSizeOf, useAppearance } from '@/components/appearance'
import { ItalianText } from '@/components/ItalianText'
import { Picture, pictureBox } from '@/components/Picture'
import type { Measurable, ViewStyle } from '@/components/primitiveProps'
import { useReveal } from '@/components/Scroll'
import { SignBadge, SignShape } from '@/components/SignShape'
import { Tappable } from '@/components/Tappable'
import { useTranslation } from '@/i18n'
import { isSign, lookMarks, signMarks, spokenOptions, traitsOf, type Mark } from '@lapis/curriculum'
import { sizes, spacing, tones, type TextSize, type Tone } from '@lapis/theme'
import { useRef, type ReactNode } from 'react'
import { Draggable } from '../drag/Draggable'
import { isLocked, isPointedAt, partId, type Board } from './board'
import { Hand } from './Hand'
import { TILE_INSET } from './layout'
import { StateMark, type TileState } from './StateMark'

export function stateOf({ placed, tried, ended }: Board, option: number): TileState | undefined {
  if (placed[option] !== null) return ended ? 'right' : 'chosen'
  return tried.includes(option) ? 'tried' : undefined
}

interface Props {
  board: Board
  option: number
  state: TileState | undefined
  tone?: Tone
  size: TextSize
  /** Without a width, it is as wide as its text. */
  style: ViewStyle & { width?: number }
  /** The size of a picture that stands above the text. Without it, the picture stands beside the text. */
  pictureAbove?: number
  pictureBeside?: number
  /** Where it is now, for a screen reader. */
  description?: string
  /** Stands above the text. */
  children?: ReactNode
}

function marksOf(
  { item, ended, clueMarked }: Board,
  option: number,
  state: TileState | undefined,
): Mark[] | undefined {
  const text = item.options[option]!
  // A sign on a wrong answer to a choice would present it as good Italian.
  const signed = ended && (state === 'right' || traitsOf(item).tilesFromPrompt)
  const marks = signed ? signMarks(text, item.signs) : clueMarked ? lookMarks(text, item.clueMarks) : []
  return marks.length > 0 ? marks : undefined
}

/** A tile's picture and words, without its face. */
function TileContent({
  board,
  option,
  state,
  tone,
  size,
  style,
  pictureAbove,
  pictureBeside,
  children,
}: Props): ReactNode {
  const look = useAppearance()
  const { item } = board
  const text = item.options[option]!
  const picture = item.pictures?.[text]
  const side = pictureAbove ?? pictureBeside ?? sizes.picture.small * look.zoom
  const beside = picture && !pictureAbove ? pictureBox(picture, side).width + spacing[1] + 1 : 0
  const marks = marksOf(board, option, state)
  const sign = marks?.[0]?.sign
  return (
    <>
      {children}
      {item.labels && isSign(text) && <SignShape sign={text} side={fontSizeOf(look, size)} />}
      {picture && <Picture picture={picture} size={side} />}
      <ItalianText
        size={size}
        centered
        color={tones[tone ?? 'plain'].ink}
        room={(style.width ?? look.width) - TILE_INSET - beside}
        marks={marks}
      >
        {text}
      </ItalianText>
      {sign && <SignBadge sign={sign} side={sizes.icon.normal * 0.8} />}
    </>
  )
}

const faceClass = ({ pictureAbove, children }: Props): string =>
  pictureAbove || children ? 'px-1' : 'flex-row gap-1 px-1.5'

function tapTile({ board, option }: Props): void {
  board.speak(board.item.options[option]!)
  board.send({ type: 'tap', option })
}

export function Tile(props: Props): ReactNode {
  const { t } = useTranslation()
  const { board, option, state, tone, style, description } = props
  const text = board.item.options[option]!
  const pointedAt = isPointedAt(board, 'option', option)
  const view = useRef<Measurable>(null)
  useReveal(view, state === (board.ended ? 'right' : 'tried'))
  const status = pointedAt
    ? t('lesson.target')
    : state && state !== 'chosen'
      ? t(`session.${state}`)
      : undefined
  return (
    <Tappable
      ref={view}
      testID={partId(board, 'option', option)}
      label={text}
      language="it"
      description={status ?? description}
      chosen={board.placed[option] !== null || board.selected === option}
      disabled={isLocked(board)}
      tone={tone ?? state ?? (pointedAt ? 'brandCard' : 'plain')}
      className={faceClass(props)}
      style={{ maxWidth: '100%', ...style }}
      onPress={() => tapTile(props)}
      // TalkBack reads Italian in the phone's own language, so a tile can be heard in the app's voice without choosing it.
      {...(spokenOptions(board.item).includes(text) && {
        accessibilityActions: [{ name: 'listen', label: t('voice.listen') }],
        onAccessibilityAction: () => board.speak(text, true),
      })}
    >
      <TileContent {...props} />
      {state && <StateMark state={state} />}
      {pointedAt && <Hand />}
    </Tappable>
  )
}

/** A tile that goes to a slot or a group by a drag or by taps. A drop that misses changes nothing. */
export function DragTile({ align, ...props }: Props & { align?: ViewStyle['alignSelf'] }): ReactNode {
  const { board, option } = props
  const text = board.item.options[option]!
  return (
    <Draggable
      enabled={!isLocked(board)}
      lanes={board.item.groups !== undefined}
      style={{ alignSelf: align }}
      ghost={({ width, height }) => (
        <Tappable label={text} tone="chosen" className={faceClass(props)} style={{ width, height }}>
          <TileContent {...props} tone="chosen" />
        </Tappable>
      )}
      onLift={() => board.speak(text)}
      onTap={() => tapTile(props)}
      onDrop={(place) => board.send({ type: 'drop', option, place })}
    >
      <Tile {...props} />
    </Draggable>
  )
}
