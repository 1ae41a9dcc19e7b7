import { Heading } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Dialog, Erase } from '@/components/Dialog'
import { Screen } from '@/components/Screen'
import { ChildLabel } from '@/features/profiles/ChildLabel'
import { ProfileForm } from '@/features/profiles/ProfileForm'
import { ProfileList } from '@/features/profiles/ProfileList'
import { goHome } from '@/components/GoHome'
import { useTranslation } from '@/i18n'
import { dispatchForLearner, useProfile } from '@/stores/saved'
import type { Profile } from '@lapis/rules'
import { useEffect, useState, type ReactNode } from 'react'
import { BackHandler, Platform } from 'react-native'
import { About } from './About'
import { CopyCard } from './CopyCard'
import { Notices } from './Notices'
import { OfflineCard } from './OfflineCard'
import { Preferences } from './Preferences'
import { ProgressPage } from './ProgressPage'

type Page = { name: 'main' | 'progress' } | { name: 'profile'; profile?: Profile }

export function SettingsPages(): ReactNode {
  const { t } = useTranslation()
  const profile = useProfile()
  const [page, setPage] = useState<Page>({ name: 'main' })
  const [resetting, setResetting] = useState(false)
  const toMain = (): void => setPage({ name: 'main' })
  const inner = page.name === 'profile' || page.name === 'progress'
  useEffect(() => {
    if (!inner || Platform.OS !== 'android') return
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      setPage({ name: 'main' })
      return true
    })
    return () => back.remove()
  }, [inner])
  if (page.name === 'profile') {
    return (
      <ProfileForm
        profile={page.profile}
        title={t(page.profile ? 'profile.edit' : 'profile.add')}
        onBack={toMain}
        onSaved={toMain}
      />
    )
  }
  if (page.name === 'progress' && profile) return <ProgressPage name={profile.name} onBack={toMain} />
  return (
    <Screen title={t('settings.title')} onBack={goHome}>
      <Notices />
      <ProfileList onEdit={(edited) => setPage({ name: 'profile', profile: edited })} />
      {profile && (
        <Card title={t('settings.progressOf', { name: profile.name })}>
          <Button
            testID="open-progress"
            icon="chart"
            label={t('settings.progress')}
            onPress={() => setPage({ name: 'progress' })}
          />
          <Button
            testID="reset-progress"
            icon="tried"
            label={t('settings.reset')}
            onPress={() => setResetting(true)}
          />
        </Card>
      )}
      {profile && (
        <Heading testID="preferences-of">{t('settings.preferencesOf', { name: profile.name })}</Heading>
      )}
      <Preferences />
      <CopyCard />
      <OfflineCard />
      <About />
      {resetting && profile && (
        <Dialog
          title={t('settings.resetQuestion', { name: profile.name })}
          onClose={() => setResetting(false)}
        >
          <ChildLabel testID="dialog-child" profile={profile} />
          <Erase
            warning={t('settings.resetWarning')}
            action={t('settings.reset')}
            onConfirm={() => {
              setResetting(false)
              dispatchForLearner({ type: 'progressReset' })
            }}
          />
        </Dialog>
      )}
    </Screen>
  )
}
