import { switchLanguage } from '@/i18n'
import { loadFonts } from '@/services/fonts'
import { takeOwnership } from '@/services/ownership'
import { dispatchForLearner, openSaved, useProfileId } from '@/stores/saved'
import { readDeviceDefaults, useSettings } from '@/stores/settings'
import { hush } from '@/stores/voice'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import { create } from 'zustand'

type Stage = 'starting' | 'elsewhere' | 'ready'

/** Outside React: the router can mount the root again, as on Back after a reload, and the app must start only once. */
export const useLaunch = create<{ begun: boolean; stage: Stage }>(() => ({ begun: false, stage: 'starting' }))

const reach = (stage: Stage): void => useLaunch.setState({ stage })

const showLanguage = (): Promise<void> => switchLanguage(useSettings.getState().uiLanguage)

async function startUp(): Promise<void> {
  if (useLaunch.getState().begun) return
  useLaunch.setState({ begun: true })
  // Without its fonts or the motion preference the app still works.
  const device = Promise.allSettled([loadFonts(), readDeviceDefaults()])
  await takeOwnership(() => void showLanguage().then(() => reach('elsewhere')))
  await Promise.all([openSaved(), device])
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
      else hush()
    })
    return () => subscription.remove()
  }, [profileId])
  return stage
}
