// The elements that every screen is made of. A browser gets the lighter ones in primitives.web.tsx.
import type { ComponentProps, PropsWithChildren, ReactNode, Ref } from 'react'
import * as Native from 'react-native'
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Path, Svg } from 'react-native-svg'
import {
  AFFIX,
  TAP_SLOP,
  type PressableProps,
  type ShapeProps,
  type SpanProps,
  type TextProps,
  type ViewProps,
} from './primitiveProps'

export function View({ ref, ...props }: ViewProps): ReactNode {
  // A view that only lays out is left out of the native tree, and could then not be measured.
  return (
    <Native.View
      ref={ref as Ref<Native.View>}
      collapsable={ref ? false : undefined}
      {...(props as Native.ViewProps)}
    />
  )
}

/** The app applies the system's text size itself: Android 14 scales a size and its line height by different factors. */
export function Text({ hyphenated, ...props }: TextProps): ReactNode {
  return (
    <Native.Text
      allowFontScaling={false}
      android_hyphenationFrequency={hyphenated ? 'normal' : 'none'}
      {...props}
    />
  )
}

export function Span({ background, underlined, ...props }: SpanProps): ReactNode {
  const textDecorationLine = underlined ? 'underline' : 'none'
  return <Native.Text style={{ backgroundColor: background, textDecorationLine }} {...props} />
}

const WORD_JOINER = '\u2060'

/** Holds a small drawing in a line of text, and keeps it with the word that follows. */
export function Inline({ width, children }: PropsWithChildren<{ width: number }>): ReactNode {
  return (
    <>
      <Native.View style={{ width, alignItems: 'center' }}>{children}</Native.View>
      {WORD_JOINER}
    </>
  )
}

export function keepAffixesWhole(text: string): ReactNode {
  return text.replace(AFFIX, (affix) => affix.replace('-', `-${WORD_JOINER}`))
}

export function Shape({ box, path, side, color }: ShapeProps): ReactNode {
  return (
    <Svg aria-hidden pointerEvents="none" viewBox={`0 0 ${box.join(' ')}`} width={side} height={side}>
      <Path fill={color} d={path} />
    </Svg>
  )
}

export function KeyboardAvoidingView({ children }: PropsWithChildren): ReactNode {
  const { top } = useSafeAreaInsets()
  return (
    <Native.KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={{ flex: 1 }}>
      {children}
    </Native.KeyboardAvoidingView>
  )
}

/** Whether the last finger came down beside another. In an object, as a gesture's callback copies a plain variable. */
const fingers = { several: false }
/** Where each finger came down, by its id. */
const touchStarts = new Map<number, { absoluteX: number; absoluteY: number }>()

/** Fills the window, or a dialog's own, and watches the fingers on it. */
export function TouchRoot({ children }: PropsWithChildren): ReactNode {
  return (
    <GestureHandlerRootView
      style={{ flex: 1 }}
      onTouchStart={({ nativeEvent }) => (fingers.several = nativeEvent.touches.length > 1)}
    >
      {children}
    </GestureHandlerRootView>
  )
}

/**
 * React Native gives every finger to the view that the first one touched, so a resting thumb would block all taps.
 * Gesture handler follows each finger by itself. This gesture never activates, so it takes nothing from the others.
 */
export function Pressable(props: PressableProps): ReactNode {
  const secondFinger = Gesture.Manual()
    .runOnJS(true)
    .enabled(!props.disabled)
    .onTouchesDown(({ changedTouches: [touch] }) => {
      if (touch) touchStarts.set(touch.id, touch)
    })
    .onTouchesUp(({ changedTouches: [touch] }) => {
      const start = touch && touchStarts.get(touch.id)
      const slid = start
        ? Math.hypot(touch.absoluteX - start.absoluteX, touch.absoluteY - start.absoluteY)
        : Infinity
      if (fingers.several && slid < TAP_SLOP) props.onPress?.()
    })
  return (
    <GestureDetector gesture={secondFinger}>
      <Native.Pressable {...(props as ComponentProps<typeof Native.Pressable>)} />
    </GestureDetector>
  )
}
