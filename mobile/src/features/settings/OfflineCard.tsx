import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { ProgressBar } from '@/components/Meters'
import { useTranslation } from '@/i18n'
import { saveTheRest } from '@/services/offline'
import { useOfflineStatus } from '@/services/offlineStatus'
import type { ReactNode } from 'react'

function Status(): ReactNode {
  const { t } = useTranslation()
  const status = useOfflineStatus()
  switch (status.stage) {
    case 'checking':
    case 'unavailable':
      return <AppText testID="offline-unavailable">{t('settings.offlineUnavailable')}</AppText>
    case 'saving':
      return (
        <>
          <AppText testID="offline-fetching">
            {t('settings.offlineFetching', { percent: status.percent })}
          </AppText>
          <ProgressBar share={status.percent / 100} />
        </>
      )
    case 'waiting':
      return (
        <>
          <AppText testID="offline-waiting">{t('home.savedInPart', { percent: status.percent })}</AppText>
          <Button
            testID="offline-rest"
            icon="down"
            label={t('settings.offlineRest', { megabytes: status.megabytesLeft })}
            onPress={saveTheRest}
          />
        </>
      )
    case 'complete':
      return <AppText testID="offline-ready">{t('settings.offlineReady')}</AppText>
  }
}

export function OfflineCard(): ReactNode {
  const { t } = useTranslation()
  return (
    <Card testID="offline" title={t('settings.offline')}>
      <Status />
    </Card>
  )
}
