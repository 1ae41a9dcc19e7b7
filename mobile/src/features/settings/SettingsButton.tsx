import { IconButton } from '@/components/Button'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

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
