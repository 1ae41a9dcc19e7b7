import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Dialog, Erase } from '@/components/Dialog'
import { View } from '@/components/primitives'
import { Screen } from '@/components/Screen'
import { Lapis } from '@/features/guide/Lapis'
import { ProfileForm } from '@/features/profiles/ProfileForm'
import { ProfileList } from '@/features/profiles/ProfileList'
import { goHome } from '@/features/shell/GoHome'
import { dispatchForLearner, useProfile } from '@/stores/saved'
import type { Profile } from '@lapis/rules'
import { sizes } from '@lapis/theme'
import { useEffect, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { BackHandler, Platform } from 'react-native'
import { About } from './About'
import { Gate } from './Gate'
import { Notices } from './Notices'
import { OfflineCard } from './OfflineCard'
import { Preferences } from './Preferences'
import { ProgressPage } from './ProgressPage'

type Page = { name: 'gate' | 'main' | 'progress' } | { name: 'profile'; profile?: Profile }

/** Everything behind the gate is a page of this one screen, so no link leads past it and leaving closes it. */
export function SettingsScreen(): ReactNode {
  const { t } = useTranslation()
  const profile = useProfile()
  const [page, setPage] = useState<Page>({ name: 'gate' })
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
  if (page.name === 'gate') {
    return (
      <Screen key="gate" title={t('gate.title')} onBack={goHome}>
        <Card>
          <Gate onPassed={toMain} />
        </Card>
        <View className="grow items-center justify-center">
          <Lapis mood="resting" size={sizes.guide.large} />
        </View>
      </Screen>
    )
  }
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
    <Screen cue title={t('settings.title')} onBack={goHome}>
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
      <Preferences />
      <OfflineCard />
      <About />
      {resetting && profile && (
        <Dialog
          title={t('settings.resetQuestion', { name: profile.name })}
          onClose={() => setResetting(false)}
        >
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
