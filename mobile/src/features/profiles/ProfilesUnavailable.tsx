import { AppText } from '@/components/AppText'
import { Problem } from '@/components/Field'
import { View } from '@/components/primitives'
import { Screen } from '@/components/Screen'
import { SettingsButton } from '@/components/SettingsButton'
import { Lapis } from '@/features/guide/Lapis'
import { useTranslation } from '@/i18n'
import { useSaved } from '@/stores/saved'
import { sizes } from '@lapis/theme'
import type { ReactNode } from 'react'
import { UnreadNotice } from './UnreadNotice'

/** Stands in for First launch while there may be children whom the app can't see. */
export function ProfilesUnavailable(): ReactNode {
  const { t } = useTranslation()
  const newerData = useSaved((state) => state.newerData)
  return (
    <Screen title={t('app.name')} header={<SettingsButton />}>
      {newerData && <Problem>{t('settings.newerData')}</Problem>}
      <UnreadNotice />
      <AppText>{t('storage.meanwhile')}</AppText>
      <View className="grow items-center justify-center">
        <Lapis mood="thinking" size={sizes.guide.large} />
      </View>
    </Screen>
  )
}
