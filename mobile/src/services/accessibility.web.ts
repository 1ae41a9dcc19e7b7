import type { AccessibilityProps } from 'react-native'
import type * as Phone from './accessibility'
import { afterPaint } from './afterPaint'

/** A browser's translator would turn the Italian that a child is asked about into another language. */
export const inLanguage: typeof Phone.inLanguage = (lang, dir) =>
  ({ lang, dir, translate: lang === 'it' ? 'no' : undefined }) as AccessibilityProps

export const chosenState: typeof Phone.chosenState = (chosen) =>
  ({ 'aria-pressed': chosen }) as AccessibilityProps

export const ignoringState: AccessibilityProps = { 'aria-disabled': true }

export const liveRegion = { 'aria-live': 'polite', 'aria-atomic': true } as AccessibilityProps

export const announce: typeof Phone.announce = () => {}

/** The next key may come at once. After a finger or a mouse, the frame that answers it goes first. */
export const moveFocus: typeof Phone.moveFocus = (view) => {
  const focus = (): void => (view as HTMLElement | null)?.focus({ preventScroll: true })
  const pressed = document.activeElement
  if (pressed?.matches(':focus-visible')) focus()
  else afterPaint(() => [pressed, document.body].includes(document.activeElement) && focus())
}

export const setPageLanguage: typeof Phone.setPageLanguage = (lang, dir) => {
  Object.assign(document.documentElement, { lang, dir })
}
