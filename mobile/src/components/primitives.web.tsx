// Plain elements, which render several times faster than react-native-web's. Their base styles are in the page's
// style sheet (tools/build/page.ts), and a `style` given to them must also be valid CSS. Whatever needs
// measuring or a timed press goes to react-native-web.
import type { CSSProperties, ReactNode, Ref } from 'react'
import * as Native from 'react-native'

const PHONE_ONLY = /^(accessib|android_|collapsable|onAccessibility)/

function attributes(base: string, { className, style, testID, ...props }: Native.ViewProps): object {
  const all: Record<string, unknown> = {
    className: className ? `${base} ${className}` : base,
    style: Native.StyleSheet.flatten(style),
    'data-testid': testID,
  }
  for (const name in props) if (!PHONE_ONLY.test(name)) all[name] = props[name as keyof typeof props]
  return all
}

export function View(props: Native.ViewProps & { ref?: Ref<Native.View> }): ReactNode {
  if ('ref' in props || props.onLayout || props.pointerEvents) return <Native.View {...props} />
  return <div {...attributes('view', props)} />
}

export function Text({ style, ...props }: Native.TextProps): ReactNode {
  const { lineHeight, writingDirection, ...css } = Native.StyleSheet.flatten(style)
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
