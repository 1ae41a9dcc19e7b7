import { chosenState, inLanguage } from '@/services/access'
import { borders, radii, sizes, tones, type Tone } from '@lapis/theme'
import { useId, type ReactNode } from 'react'
import { Pressable, StyleSheet, View, type PressableProps, type ViewStyle } from 'react-native'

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

const FACES = StyleSheet.create(
  Object.fromEntries(
    Object.entries(tones).map(([tone, { face, edge }]) => [
      tone,
      { backgroundColor: face, borderColor: edge },
    ]),
  ),
)
const CORNERS = StyleSheet.create(
  Object.fromEntries(Object.entries(radii).map(([name, borderRadius]) => [name, { borderRadius }])),
)
const SHAPES = StyleSheet.create({
  whole: { minWidth: sizes.target, minHeight: sizes.target },
  raised: { borderWidth: borders.side, borderBottomWidth: borders.edge },
  sunk: { borderWidth: borders.side, marginTop: borders.edge - borders.side },
})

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
      style={[SHAPES.whole, CORNERS[radius], style]}
    >
      {({ pressed }) => (
        <View
          className={`grow select-none items-center justify-center ${className ?? ''}`}
          style={[FACES[tone], CORNERS[radius], pressed ? SHAPES.sunk : SHAPES.raised]}
        >
          {children}
          {description && <View id={descriptionId} aria-label={description} aria-hidden className="hidden" />}
        </View>
      )}
    </Pressable>
  )
}
