import { motion } from '@lapis/theme'
import type { View, ViewProps } from 'react-native'
import type * as Phone from './access'

export const inLanguage: typeof Phone.inLanguage = (lang, dir) => ({ lang, dir }) as ViewProps

export const chosenState: typeof Phone.chosenState = (chosen) => ({ 'aria-pressed': chosen }) as ViewProps

export const liveRegion: ViewProps = { 'aria-live': 'polite', 'aria-atomic': true } as ViewProps

export const announce: typeof Phone.announce = () => {}

/** The next key may come at once. After a finger or a mouse, the frame that answers it goes first. */
export function moveFocus(view: View | null): void {
  const focus = (): void => (view as unknown as HTMLElement | null)?.focus({ preventScroll: true })
  const pressed = document.activeElement
  if (pressed?.matches(':focus-visible')) return focus()
  setTimeout(() => [pressed, document.body].includes(document.activeElement) && focus(), motion.lag)
}

export const setPageLanguage: typeof Phone.setPageLanguage = (lang, dir) => {
  Object.assign(document.documentElement, { lang, dir })
}
