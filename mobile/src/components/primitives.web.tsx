// Plain elements, which answer a tap about twice as fast as react-native-web's. Their base styles are in the page's
// style sheet (tools/build/page.ts), and a `style` given to them must be one object that is also valid CSS.
// Whatever needs `onLayout` or a timed press goes to react-native-web, which takes no `className`.
import type { CSSProperties, ReactNode } from 'react'
import * as Native from 'react-native'

const PHONE_ONLY = /^(accessib|android_|collapsable|onAccessibility)/

function attributes(base: string, { className, testID, ...props }: Native.ViewProps): object {
  const all: Record<string, unknown> = {
    className: className ? `${base} ${className}` : base,
    'data-testid': testID,
  }
  for (const name in props) if (!PHONE_ONLY.test(name)) all[name] = props[name as keyof typeof props]
  return all
}

export function View(props: Native.ViewProps): ReactNode {
  return props.onLayout ? <Native.View {...props} /> : <div {...attributes('view', props)} />
}

/** A browser makes room for its keyboard by itself. */
export function KeyboardAvoidingView({ style, children }: Native.KeyboardAvoidingViewProps): ReactNode {
  return <View style={style}>{children}</View>
}

export function Text({ style, ...props }: Native.TextProps): ReactNode {
  const { lineHeight, writingDirection, ...css } = style as Native.TextStyle
  return (
    <div
      {...attributes('words', props as Native.ViewProps)}
      style={{ ...css, direction: writingDirection, lineHeight: `${lineHeight}px` } as CSSProperties}
    />
  )
}

/** The browser's own `:active` sinks it, so a press renders nothing. */
export function Pressable(props: Native.PressableProps): ReactNode {
  if (props.onPressIn || props.onLongPress) return <Native.Pressable {...props} />
  const { onPress, children, ...rest } = props
  return (
    <button
      type="button"
      aria-disabled={props.disabled || undefined}
      onClick={onPress as () => void}
      {...attributes('view press', rest as Native.ViewProps)}
    >
      {typeof children === 'function'
        ? children({ pressed: false } as Native.PressableStateCallbackType)
        : children}
    </button>
  )
}

export const Svg = 'svg'
export const Path = 'path'
