import { AccessibilityInfo, type AccessibilityProps } from 'react-native'

export type Direction = 'ltr' | 'rtl'

/** Props that tell a screen reader the language of a view or a text. */
export const inLanguage: (language: string, direction: Direction) => AccessibilityProps = (language) => ({
  accessibilityLanguage: language,
})

/** Props that say whether a button is chosen. */
export function chosenState(chosen: boolean): AccessibilityProps {
  return { 'aria-selected': chosen }
}

/** Props for a control that ignores taps for a moment. A phone's screen reader is not told, as it would say so aloud. */
export const ignoringState: AccessibilityProps = {}

/** Props for a view whose changes a browser reads out. Phones use `announce`. */
export const liveRegion: AccessibilityProps = {}

export function announce(text: string): void {
  // Queued, so that it doesn't collide with VoiceOver's reading of the button that was just pressed.
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true })
}

/** A phone's screen reader keeps its place by itself, and moving it would cut an announcement short. */
export const moveFocus: (view: object | null) => void = () => {}

export const setPageLanguage: (language: string, direction: Direction) => void = () => {}
