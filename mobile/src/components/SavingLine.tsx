import { useTranslation } from '@/i18n'
import { useOfflineStatus } from '@/services/offlineStatus'
import type { ReactNode } from 'react'
import { AppText } from './AppText'

/** Says, without announcing it, that the app is not yet whole on this device. Put it last, so that it moves nothing. */
export function SavingLine(): ReactNode {
  const { t } = useTranslation()
  const status = useOfflineStatus()
  if (status.stage !== 'saving' && status.stage !== 'waiting') return null
  return (
    <AppText testID="home-saving" size="caption" color="muted" centered>
      {t(status.stage === 'saving' ? 'home.saving' : 'home.savedInPart', { percent: status.percent })}
    </AppText>
  )
}
