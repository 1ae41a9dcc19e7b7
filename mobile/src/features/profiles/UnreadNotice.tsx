import { Button } from '@/components/Button'
import { Problem } from '@/components/Field'
import { View } from '@/components/primitives'
import { useTranslation } from '@/i18n'
import { retryStorage, useSaved } from '@/stores/saved'
import type { ReactNode } from 'react'

/** Shown only while some stored data can't be read, so that what looks unplayed is not taken for lost. */
export function UnreadNotice(): ReactNode {
  const { t } = useTranslation()
  if (!useSaved(({ unread }) => unread)) return null
  return (
    <View testID="storage-unread" className="gap-2">
      <Problem>{t('storage.unread')}</Problem>
      <Button testID="storage-retry" icon="again" label={t('storage.retry')} onPress={retryStorage} />
    </View>
  )
}
