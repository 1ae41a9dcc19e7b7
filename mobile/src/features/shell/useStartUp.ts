import { switchLanguage } from '@/i18n'
import { loadFonts } from '@/services/fonts'
import { takeOwnership } from '@/services/ownership'
import { dispatchForLearner, openSaved, useProfileId } from '@/stores/saved'
import { readDeviceDefaults, useSettings } from '@/stores/settings'
import { hush } from '@/stores/voice'
import { useEffect, useState } from 'react'
import { AppState } from 'react-native'

type Stage = 'starting' | 'elsewhere' | 'ready'

const showLanguage = (): Promise<void> => switchLanguage(useSettings.getState().uiLanguage)

async function startUp(reach: (stage: Stage) => void): Promise<void> {
  // Without its fonts or the motion preference the app still works.
  const device = Promise.allSettled([loadFonts(), readDeviceDefaults()])
  await takeOwnership(() => void showLanguage().then(() => reach('elsewhere')))
  await Promise.all([openSaved(), device])
  await showLanguage()
  reach('ready')
}

/** Opens the stored data and the language, and from then on follows the settings, the profile and the foreground. */
export function useStartUp(): Stage {
  const [stage, setStage] = useState<Stage>('starting')
  const language = useSettings((settings) => settings.uiLanguage)
  const profileId = useProfileId()
  const ready = stage === 'ready'
  useEffect(() => void startUp(setStage), [])
  useEffect(() => {
    // A language that can't be loaded leaves the one on screen.
    if (ready) switchLanguage(language).catch(() => {})
  }, [ready, language])
  useEffect(() => {
    dispatchForLearner({ type: 'dayOpened' })
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') dispatchForLearner({ type: 'dayOpened' })
      else hush()
    })
    return () => subscription.remove()
  }, [profileId])
  return stage
}
