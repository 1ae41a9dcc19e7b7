import { Message } from '@/features/guide/Message'
import { keepOffline } from '@/services/offline'
import { hideSplash, holdSplash } from '@/services/splash'
import { StatusBar } from 'expo-status-bar'
import { t } from 'i18next'
import { useEffect, type ReactNode } from 'react'
import '../../../global.css'
import { Screens } from './Screens'
import { Themed } from './Themed'
import { useStartUp } from './useStartUp'

holdSplash()

export function RootLayout(): ReactNode {
  const stage = useStartUp()
  useEffect(() => {
    if (stage !== 'starting') hideSplash()
    if (stage === 'ready') keepOffline()
  }, [stage])
  if (stage === 'starting') return null
  return (
    <Themed>
      <StatusBar style="dark" />
      {stage === 'ready' ? (
        <Screens />
      ) : (
        <Message testID="open-elsewhere" mood="resting" text={t('app.elsewhere')} />
      )}
    </Themed>
  )
}
