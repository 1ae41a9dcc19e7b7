import { AppText } from '@/components/AppText'
import { italianOf } from '@/content/packs'
import { Guide } from '@/features/guide/Guide'
import { SettingsButton } from '@/features/settings/SettingsButton'
import { say } from '@/stores/voice'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ProfileForm } from './ProfileForm'

export function FirstLaunch(): ReactNode {
  const { t } = useTranslation()
  return (
    <ProfileForm title={t('app.name')} header={<SettingsButton />}>
      <Guide
        mood="greeting"
        size="normal"
        tap={{ label: t('voice.listen'), onPress: () => void say([italianOf('lapis.welcome')]) }}
      >
        <AppText size="label" heavy>
          {t('lapis.welcome')}
        </AppText>
      </Guide>
    </ProfileForm>
  )
}
