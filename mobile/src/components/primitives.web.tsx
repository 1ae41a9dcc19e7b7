// Plain elements, which answer a tap about twice as fast as react-native-web's. Their base styles are in the page's
// style sheet (tools/build/page.ts).
import { useRef, type CSSProperties, type PointerEvent, type ReactNode } from 'react'
import { AFFIX, TAP_SLOP, type ViewProps } from './primitiveProps'
import type * as Phone from './primitives'

const NOT_FOR_ELEMENTS = /^(accessib|importantForAcc|onAccessibility|className|testID|pointerEvents)/
const LONG_PRESS_MS = 500

function attributes(base: string, props: ViewProps): object {
  const { className, testID, pointerEvents } = props
  const all: Record<string, unknown> = {
    className: `${base} ${className ?? ''} ${pointerEvents ? `hit-${pointerEvents}` : ''}`,
    'data-testid': testID,
  }
  for (const name in props) if (!NOT_FOR_ELEMENTS.test(name)) all[name] = props[name as keyof ViewProps]
  return all
}

export const View: typeof Phone.View = (props) => <div {...attributes('view', props)} />

export const Text: typeof Phone.Text = ({ style, hyphenated, ...props }) => {
  const { lineHeight, writingDirection, ...css } = style
  const hyphens = hyphenated ? 'manual' : undefined
  return (
    <div
      {...attributes('words', props)}
      style={{ ...css, hyphens, direction: writingDirection, lineHeight: `${lineHeight}px` }}
    />
  )
}

export const Span: typeof Phone.Span = ({ background, underlined, testID, children }) => (
  <span data-testid={testID} className={underlined ? 'span underlined' : 'span'} style={{ background }}>
    {children}
  </span>
)

export const Inline: typeof Phone.Inline = ({ width, children }) => (
  <span className="inline-shape" style={{ paddingLeft: width }}>
    {children}
  </span>
)

export const keepAffixesWhole: typeof Phone.keepAffixesWhole = (text) => {
  const parts = text.split(AFFIX)
  if (parts.length === 1) return text
  return parts.map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <span key={index} style={{ whiteSpace: 'nowrap' }}>
        {part}
      </span>
    ),
  )
}

const FIXED: CSSProperties = { flexShrink: 0, pointerEvents: 'none' }

export const Shape: typeof Phone.Shape = ({ box, path, side, color }) => (
  <svg
    aria-hidden
    className="shape"
    viewBox={`0 0 ${box.join(' ')}`}
    width={side}
    height={side}
    style={FIXED}
  >
    <path fill={color} d={path} />
  </svg>
)

/** A browser makes room for its keyboard by itself. */
export const KeyboardAvoidingView: typeof Phone.KeyboardAvoidingView = ({ children }) => (
  <div className="view flex-1">{children}</div>
)

export const TouchRoot: typeof Phone.TouchRoot = ({ children }) => children

export const Pressable: typeof Phone.Pressable = function Pressable(props): ReactNode {
  const { onPress, onPressIn, onPressOut, onLongPress, children, ...rest } = props
  const touch = useRef({ x: 0, y: 0, long: false, timer: 0 })
  const begin = ({ clientX: x, clientY: y }: PointerEvent): void => {
    const longPress = (): void => {
      touch.current.long = true
      onLongPress?.()
    }
    touch.current = {
      x,
      y,
      long: false,
      timer: onLongPress ? window.setTimeout(longPress, LONG_PRESS_MS) : 0,
    }
    onPressIn?.()
  }
  const end = (): void => {
    clearTimeout(touch.current.timer)
    onPressOut?.()
  }
  const press = (): void => {
    if (!touch.current.long) onPress?.()
    touch.current.long = false
  }
  const release = ({ isPrimary, clientX, clientY }: PointerEvent): void => {
    end()
    // While a thumb rests on the screen, another finger's tap brings no click.
    const { x, y } = touch.current
    if (!isPrimary && !props.disabled && Math.hypot(clientX - x, clientY - y) < TAP_SLOP) press()
  }
  return (
    <button
      type="button"
      aria-disabled={props.disabled || undefined}
      onClick={press}
      onPointerDown={begin}
      onPointerUp={release}
      {...((onPressIn || onLongPress) && {
        onPointerLeave: ({ buttons }) => buttons > 0 && end(),
        onPointerCancel: end,
        onKeyDown: ({ key }) => [' ', 'Enter'].includes(key) && onPressIn?.(),
        onKeyUp: end,
        onBlur: end,
        // The browser's own menu would end the press.
        onContextMenu: (event) => event.preventDefault(),
      })}
      {...attributes('view press', rest)}
    >
      {typeof children === 'function' ? children({ pressed: false }) : children}
    </button>
  )
}
