import { IconButton } from '@/components/Button'
import { useTranslation } from '@/i18n'
import { router } from 'expo-router'
import type { ReactNode } from 'react'

export function SettingsButton(): ReactNode {
  const { t } = useTranslation()
  return (
    <IconButton
      testID="open-settings"
      icon="settings"
      label={t('settings.title')}
      onPress={() => router.navigate('/settings')}
    />
  )
}
