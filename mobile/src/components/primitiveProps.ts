// What the primitives accept. It is only what means the same on a phone and in a browser, so the rest doesn't compile.
import type { ReactNode, Ref } from 'react'
import type * as Native from 'react-native'

type Side = 'Top' | 'Bottom' | 'Left' | 'Right'
type Length = number | `${number}%`

type LengthProperty =
  | Lowercase<Side>
  | `${'margin' | 'padding'}${Side | ''}`
  | `border${Side | ''}Width`
  | 'borderRadius'
  | 'width'
  | 'height'
  | `${'min' | 'max'}${'Width' | 'Height'}`

/** One plain object that is also valid CSS: no arrays, no animated values and no `paddingHorizontal`. */
export type ViewStyle = {
  [Property in LengthProperty]?: Property extends `border${string}` ? number : Length
} & {
  [Property in 'backgroundColor' | 'borderColor' | 'transform']?: string
} & { [Property in 'flexGrow' | 'flexShrink' | 'opacity' | 'gap' | 'rowGap' | 'columnGap']?: number } & Pick<
    Native.ViewStyle,
    'alignItems' | 'alignSelf' | 'justifyContent' | 'direction'
  > & { flex?: 1 }

export type TextStyle = Pick<ViewStyle, 'flexShrink' | 'maxWidth'> &
  Pick<Native.TextStyle, 'fontFamily' | 'fontSize' | 'lineHeight'> & {
    color?: string
    textAlign?: 'center'
    writingDirection?: 'ltr' | 'rtl'
  }

export interface Box {
  x: number
  y: number
  width: number
  height: number
}

/** What a ref to a view gives. */
export interface Measurable {
  getBoundingClientRect(): Box
}

interface CommonProps
  extends Native.AccessibilityProps, Pick<Native.ViewProps, 'testID' | 'id' | 'tabIndex'> {
  'aria-level'?: number
  children?: ReactNode
}

export interface ViewProps extends CommonProps {
  className?: string
  style?: ViewStyle
  ref?: Ref<Measurable>
  pointerEvents?: 'none' | 'box-none'
  onTouchEnd?: () => void
}

export interface TextProps extends CommonProps {
  style: TextStyle
  /** The text holds soft hyphens at which it may break. */
  hyphenated?: boolean
}

/** A stretch of a text with its own background. */
export interface SpanProps extends Pick<CommonProps, 'testID' | 'children'> {
  background: string
  underlined?: boolean
}

export interface ShapeProps {
  /** The size of the box in which the path is drawn. */
  box: [width: number, height: number]
  path: string
  side: number
  color: string
}

export interface PressableProps extends Omit<ViewProps, 'children' | 'onTouchEnd' | 'pointerEvents'> {
  disabled?: boolean
  onPress?: () => void
  onPressIn?: () => void
  onPressOut?: () => void
  onLongPress?: () => void
  /** `pressed` is always false in a browser, whose style sheet shows a press by itself. */
  children?: ReactNode | ((state: { pressed: boolean }) => ReactNode)
}

/** A finger that slides less than this is tapping. */
export const TAP_SLOP = 16

/** A word's ending or beginning as grammar writes it, such as -oso or «ri-». A line must not break at its hyphen. */
export const AFFIX = /((?<![\p{L}-])(?:-\p{L}+|\p{L}+-(?!\p{L})))/gu
