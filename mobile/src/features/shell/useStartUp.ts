import { switchLanguage } from '@/i18n'
import { loadFonts } from '@/services/fonts'
import { acquireTabLock } from '@/services/tabLock'
import { dispatchForLearner, openSaved, useProfileId } from '@/stores/saved'
import { readDeviceDefaults, useSettings } from '@/stores/settings'
import { stopVoice } from '@/stores/voice'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import { create } from 'zustand'

type Stage = 'starting' | 'elsewhere' | 'ready'

/** Outside React: the router can mount the root again, as on Back after a reload, and the app must start only once. */
export const useLaunch = create<{ begun: boolean; stage: Stage }>(() => ({ begun: false, stage: 'starting' }))

const reach = (stage: Stage): void => useLaunch.setState({ stage })

const RETRY_MS = 1000

/** The chosen language, on a second try if need be. Until it can be loaded, English or Italian is better than nothing. */
async function showLanguage(): Promise<void> {
  for (;;) {
    const { uiLanguage } = useSettings.getState()
    for (const language of [uiLanguage, uiLanguage, 'en', 'it'])
      if (
        await switchLanguage(language).then(
          () => true,
          () => false,
        )
      )
        return
    await new Promise((resolve) => setTimeout(resolve, RETRY_MS))
  }
}

async function startUp(): Promise<void> {
  if (useLaunch.getState().begun) return
  useLaunch.setState({ begun: true })
  // Without its fonts or the motion preference the app still works.
  const device = Promise.allSettled([loadFonts(), readDeviceDefaults()])
  await acquireTabLock(() => void showLanguage().then(() => reach('elsewhere')))
  await Promise.allSettled([openSaved(), device])
  await showLanguage()
  reach('ready')
}

/** Opens the stored data and the language, and from then on follows the settings, the profile and the foreground. */
export function useStartUp(): Stage {
  const stage = useLaunch((launch) => launch.stage)
  const language = useSettings((settings) => settings.uiLanguage)
  const profileId = useProfileId()
  const ready = stage === 'ready'
  useEffect(() => void startUp(), [])
  useEffect(() => {
    // A language that can't be loaded leaves the one on screen.
    if (ready) switchLanguage(language).catch(() => {})
  }, [ready, language])
  useEffect(() => {
    dispatchForLearner({ type: 'dayOpened' })
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') dispatchForLearner({ type: 'dayOpened' })
      else stopVoice()
    })
    return () => subscription.remove()
  }, [profileId])
  return stage
}
