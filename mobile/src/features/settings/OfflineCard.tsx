import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { ProgressBar } from '@/components/Meters'
import { useOfflineShare } from '@/services/offlineShare'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

export function OfflineCard(): ReactNode {
  const { t } = useTranslation()
  const { share } = useOfflineShare()
  return (
    <Card testID="offline" title={t('settings.offline')}>
      {share === null ? (
        <AppText testID="offline-unavailable">{t('settings.offlineUnavailable')}</AppText>
      ) : share < 1 ? (
        <>
          <AppText testID="offline-fetching">
            {t('settings.offlineFetching', { percent: Math.floor(share * 100) })}
          </AppText>
          <ProgressBar share={share} />
        </>
      ) : (
        <AppText testID="offline-ready">{t('settings.offlineReady')}</AppText>
      )}
    </Card>
  )
}
