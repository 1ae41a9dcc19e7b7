import { pickLanguage } from '@/i18n/languages'
import { deviceLanguages } from '@/services/locale'
import { chosenPreferences, type Preferences } from '@lapis/rules'
import { AccessibilityInfo } from 'react-native'
import { create } from 'zustand'
import { activeProfileId, dispatch, useSaved } from './saved'

let reducedMotion = false

function effective(chosen: Partial<Preferences>): Preferences {
  const tags = [chosen.uiLanguage ?? [], deviceLanguages()].flat()
  return {
    font: chosen.font ?? 'standard',
    textScale: chosen.textScale ?? 1,
    animations: chosen.animations ?? !reducedMotion,
    sounds: chosen.sounds ?? true,
    autoRead: chosen.autoRead ?? false,
    voiceSpeed: chosen.voiceSpeed ?? 'normal',
    uiLanguage: pickLanguage(tags),
  }
}

/** The settings in force: what was chosen for the active child, over the device's defaults. */
export const useSettings = create<Preferences>(() => effective(chosenPreferences(useSaved.getState().saved)))

useSaved.subscribe(({ saved }, before) => {
  const chosen = chosenPreferences(saved)
  if (chosen !== chosenPreferences(before.saved)) useSettings.setState(effective(chosen))
})

export async function readDeviceDefaults(): Promise<void> {
  reducedMotion = await AccessibilityInfo.isReduceMotionEnabled()
  useSettings.setState(effective(chosenPreferences(useSaved.getState().saved)))
}

export function changeSettings(changes: Partial<Preferences>): void {
  const profileId = activeProfileId()
  dispatch(
    profileId ? { type: 'preferencesChanged', profileId, changes } : { type: 'settingsChanged', changes },
  )
}
