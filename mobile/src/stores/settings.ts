import { pickLanguage } from '@/i18n/languages'
import { deviceLanguages } from '@/services/locale'
import type { Settings } from '@lapis/rules'
import { AccessibilityInfo } from 'react-native'
import { create } from 'zustand'
import { dispatch, useSaved } from './saved'

type Preferences = Omit<Settings, 'activeProfileId'>

let reducedMotion = false

function effective(chosen: Partial<Settings>): Preferences {
  const tags = [chosen.uiLanguage ?? [], deviceLanguages()].flat()
  return {
    font: chosen.font ?? 'standard',
    textScale: chosen.textScale ?? 1,
    animations: chosen.animations ?? !reducedMotion,
    sounds: chosen.sounds ?? true,
    autoRead: chosen.autoRead ?? false,
    uiLanguage: pickLanguage(tags),
  }
}

/** The settings in force: what was chosen, over the device's defaults. */
export const useSettings = create<Preferences>(() => effective(useSaved.getState().saved.settings))

useSaved.subscribe(({ saved }, before) => {
  if (saved.settings !== before.saved.settings) useSettings.setState(effective(saved.settings))
})

export async function readDeviceDefaults(): Promise<void> {
  reducedMotion = await AccessibilityInfo.isReduceMotionEnabled()
  useSettings.setState(effective(useSaved.getState().saved.settings))
}

export function changeSettings(changes: Partial<Settings>): void {
  dispatch({ type: 'settingsChanged', changes })
}
