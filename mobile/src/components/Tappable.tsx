import { chosenState, inLanguage } from '@/services/accessibility'
import { borders, radii, sizes, tones, type Tone } from '@lapis/theme'
import { memo, useId, type ReactNode } from 'react'
import { Control, type ControlProps } from './Control'
import type { ViewStyle } from './primitiveProps'
import { View } from './primitives'

export interface TappableProps extends Omit<ControlProps, 'children'> {
  /** The label's language, where it is not the interface's. */
  language?: string
  description?: string
  chosen?: boolean
  tone?: Tone
  radius?: keyof typeof radii
  children?: ReactNode
}

const { side, edge } = borders

/** The border keeps the content clear of the face's own. */
const SURFACE: ViewStyle = {
  minWidth: sizes.target,
  minHeight: sizes.target,
  borderWidth: side,
  borderBottomWidth: edge,
  borderColor: 'transparent',
}

const Face = memo(function Face(props: {
  tone: Tone
  radius: keyof typeof radii
  pressed: boolean
}): ReactNode {
  const { tone, radius, pressed } = props
  return (
    <View
      className="face absolute"
      style={{
        top: pressed ? edge - side * 2 : -side,
        bottom: -edge,
        left: -side,
        right: -side,
        backgroundColor: tones[tone].face,
        borderColor: tones[tone].edge,
        borderRadius: radii[radius],
        borderWidth: side,
        borderBottomWidth: pressed ? side : edge,
      }}
    />
  )
})

/**
 * A control on a raised face, whose bottom edge sinks while it is pressed. The face lies behind the content and
 * takes no part in the layout: on a phone, a child with `flexGrow` would inflate a control that should fit its text.
 */
export function Tappable(props: TappableProps): ReactNode {
  const {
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
    <Control
      {...(language && inLanguage(language, 'ltr'))}
      {...(description && { accessibilityHint: description, 'aria-describedby': descriptionId })}
      {...(chosen !== undefined && chosenState(chosen))}
      {...rest}
      className={`items-center justify-center ${className ?? ''}`}
      style={{ ...SURFACE, borderRadius: radii[radius], ...style }}
    >
      {({ pressed }) => (
        <>
          <Face tone={tone} radius={radius} pressed={pressed} />
          {children}
          {description && <View id={descriptionId} aria-label={description} aria-hidden className="hidden" />}
        </>
      )}
    </Control>
  )
}
