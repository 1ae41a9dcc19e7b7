import { chosenState, inLanguage } from '@/services/access'
import { borders, radii, sizes, tones, type Tone } from '@lapis/theme'
import { useId, type ReactNode } from 'react'
import type { PressableProps, ViewStyle } from 'react-native'
import { Pressable, View } from './primitives'

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader calls it. */
  label: string
  /** The label's language, where it is not the interface's. */
  language?: string
  description?: string
  chosen?: boolean
  tone?: Tone
  radius?: keyof typeof radii
  /** Lays out what is on the face. */
  className?: string
  /** Sizes the whole. */
  style?: ViewStyle
  children?: ReactNode
}

const SINK = borders.edge - borders.side

/** A raised surface whose bottom edge sinks while it is pressed. Every control is one. */
export function Tappable(props: TappableProps): ReactNode {
  const {
    label,
    language,
    description,
    chosen,
    tone = 'plain',
    radius = 'md',
    className,
    style,
    children,
    ...rest
  } = props
  const descriptionId = useId()
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...(language && inLanguage(language, 'ltr'))}
      {...(description && { accessibilityHint: description, 'aria-describedby': descriptionId })}
      {...(chosen !== undefined && chosenState(chosen))}
      {...rest}
      style={{ minWidth: sizes.target, minHeight: sizes.target, borderRadius: radii[radius], ...style }}
    >
      {({ pressed }) => (
        <View
          className={`face grow select-none items-center justify-center ${className ?? ''}`}
          style={{
            backgroundColor: tones[tone].face,
            borderColor: tones[tone].edge,
            borderRadius: radii[radius],
            borderWidth: borders.side,
            borderBottomWidth: pressed ? borders.side : borders.edge,
            marginTop: pressed ? SINK : 0,
          }}
        >
          {children}
          {description && <View id={descriptionId} aria-label={description} aria-hidden className="hidden" />}
        </View>
      )}
    </Pressable>
  )
}
