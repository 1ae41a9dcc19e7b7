import { AccessibilityInfo, type View, type ViewProps } from 'react-native'

export type Direction = 'ltr' | 'rtl'

/** Props that tell a screen reader the language of a view or a text. */
export const inLanguage: (language: string, direction: Direction) => ViewProps = (language) => ({
  accessibilityLanguage: language,
})

/** Props that say whether a button is chosen. */
export function chosenState(chosen: boolean): ViewProps {
  return { 'aria-selected': chosen }
}

/** Props for a view whose changes a browser reads out. Phones use `announce`. */
export const liveRegion: ViewProps = {}

export function announce(text: string): void {
  // Queued, so that it doesn't collide with VoiceOver's reading of the button that was just pressed.
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true })
}

/** A phone's screen reader keeps its place by itself, and moving it would cut an announcement short. */
export const moveFocus: (view: View | null) => void = () => {}

export const setPageLanguage: (language: string, direction: Direction) => void = () => {}
