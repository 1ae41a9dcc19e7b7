import { AppText } from '@/components/AppText'
import { italianOf } from '@/content/chunks'
import { Guide } from '@/features/guide/Guide'
import { SettingsButton } from '@/components/SettingsButton'
import { useTranslation } from '@/i18n'
import { useSaved } from '@/stores/saved'
import { say } from '@/stores/voice'
import type { ReactNode } from 'react'
import { ProfileForm } from './ProfileForm'
import { ProfilesUnavailable } from './ProfilesUnavailable'
import { useStoragePromise } from './useStoragePromise'

function GrownUpNote(): ReactNode {
  const { t } = useTranslation()
  const promised = useStoragePromise({ ask: false })
  return (
    <AppText testID={promised ? undefined : 'storage-unpromised'} size="caption" color="muted">
      {promised
        ? t('copy.atFirstLaunch')
        : `${t('storage.unpromised')} ${t('storage.install')} ${t('copy.atFirstLaunch')}`}
    </AppText>
  )
}

export function FirstLaunch(): ReactNode {
  const { t } = useTranslation()
  if (useSaved(({ unread, newerData }) => unread || newerData)) return <ProfilesUnavailable />
  return (
    <ProfileForm title={t('app.name')} header={<SettingsButton />} note={<GrownUpNote />}>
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
