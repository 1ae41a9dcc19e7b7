import { Message } from '@/features/guide/Message'
import { useTranslation } from '@/i18n'
import { keepOffline } from '@/services/offline'
import { hideSplash, holdSplash } from '@/services/splash'
import { StatusBar } from 'expo-status-bar'
import { useEffect, type ReactNode } from 'react'
import '../../../global.css'
import { NextTopicSaver } from './NextTopicSaver'
import { Screens } from './Screens'
import { Themed } from './Themed'
import { useStartUp } from './useStartUp'

holdSplash()

function OpenElsewhere(): ReactNode {
  const { t } = useTranslation()
  return <Message testID="open-elsewhere" mood="resting" text={t('app.elsewhere')} />
}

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
        <>
          <Screens />
          <NextTopicSaver />
        </>
      ) : (
        <OpenElsewhere />
      )}
    </Themed>
  )
}
