import { useAppearance } from '@/components/appearance'
import { Icon } from '@/components/Icon'
import type { IconName } from '@/components/icons'
import { ItalianText } from '@/components/ItalianText'
import { Picture } from '@/components/Picture'
import { View } from '@/components/primitives'
import { Tappable, type TappableProps } from '@/components/Tappable'
import { plainText } from '@/i18n'
import { colors, sizes, tones, type ColorName, type TextSize, type Tone } from '@lapis/theme'
import type { ReactNode } from 'react'
import { isLocked, partId, type Board } from './board'
import { Hand } from './Hand'

const MARKS = {
  chosen: { icon: 'paw', fill: 'sky-deep', ink: 'white' },
  tried: { icon: 'tried', fill: 'amber', ink: 'ink' },
  right: { icon: 'check', fill: 'green-deep', ink: 'white' },
} as const satisfies Record<string, { icon: IconName; fill: ColorName; ink: ColorName }>

export type TileState = keyof typeof MARKS

/** A tile's state is never shown by its colour alone. */
export function Mark({ state }: { state: TileState }): ReactNode {
  const { icon, fill, ink } = MARKS[state]
  return (
    <View
      testID={`mark-${state}`}
      className="absolute -right-2 -top-2 rounded-pill p-1"
      style={{ backgroundColor: colors[fill] }}
    >
      <Icon name={icon} size="small" color={ink} />
    </View>
  )
}

export function stateOf({ placed, tried, ended }: Board, option: number): TileState | undefined {
  if (placed[option] !== null) return ended ? 'right' : 'chosen'
  return tried.includes(option) ? 'tried' : undefined
}

interface Props extends Partial<TappableProps> {
  board: Board
  option: number
  state: TileState | undefined
  tone?: Tone
  size?: TextSize
  /** The size of a picture that stands above the text. Without it, the picture stands beside the text. */
  pictureAbove?: number
  pictureBeside?: number
}

export function Tile({
  board,
  option,
  state,
  tone,
  size,
  pictureAbove,
  pictureBeside,
  style,
  children,
  ...props
}: Props): ReactNode {
  const { zoom } = useAppearance()
  const text = board.item.options[option]!
  const picture = board.item.pictures?.[text]
  const pointAt = board.demo?.pointAt
  const shownTone = tone ?? state ?? 'plain'
  return (
    <Tappable
      testID={partId(board, 'option', option)}
      label={text}
      language="it"
      description={state && state !== 'chosen' ? plainText(`session.${state}`) : undefined}
      chosen={board.placed[option] !== null || board.held === option}
      disabled={isLocked(board)}
      tone={shownTone}
      className={pictureAbove ? 'px-1' : 'flex-row gap-1 px-2'}
      style={{ maxWidth: '100%', ...style }}
      onPress={() => {
        board.voice(text)
        board.send({ type: 'tap', option })
      }}
      {...props}
    >
      {children}
      {picture && (
        <Picture picture={picture} size={pictureAbove ?? pictureBeside ?? sizes.picture.small * zoom} />
      )}
      <ItalianText size={size} centered color={tones[shownTone].ink}>
        {text}
      </ItalianText>
      {state && <Mark state={state} />}
      {pointAt?.type === 'tap' && pointAt.option === option && <Hand />}
    </Tappable>
  )
}
