import type { View, ViewProps } from 'react-native'
import type * as Phone from './access'

export const inLanguage: typeof Phone.inLanguage = (lang, dir) => ({ lang, dir }) as ViewProps

export const chosenState: typeof Phone.chosenState = (chosen) => ({ 'aria-pressed': chosen }) as ViewProps

export const liveRegion: ViewProps = { 'aria-live': 'polite', 'aria-atomic': true } as ViewProps

export const announce: typeof Phone.announce = () => {}

export function moveFocus(view: View | null): void {
  ;(view as unknown as HTMLElement | null)?.focus({ preventScroll: true })
}

export const setPageLanguage: typeof Phone.setPageLanguage = (lang, dir) => {
  Object.assign(document.documentElement, { lang, dir })
}
