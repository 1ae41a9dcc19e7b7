import { AppText, Heading } from '@/components/AppText'
import { Icon } from '@/components/Icon'
import { View } from '@/components/primitives'
import { Screen } from '@/components/Screen'
import { Avatar } from '@/features/profiles/Avatar'
import { FirstLaunch } from '@/features/profiles/FirstLaunch'
import { MissionCard } from '@/features/rewards/MissionCard'
import { SettingsButton } from '@/features/settings/SettingsButton'
import { useLearner, useProfile } from '@/stores/saved'
import { GRADES } from '@lapis/curriculum'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { GradeCard } from './GradeCard'
import { Welcome } from './Welcome'

export function HomeScreen(): ReactNode {
  const { t } = useTranslation()
  const profile = useProfile()
  const progress = useLearner('progress')
  if (!profile) return <FirstLaunch />
  const counters = (
    <>
      <Avatar profile={profile} />
      <View
        accessible
        role="img"
        aria-label={t('common.points', { count: profile.points })}
        testID="home-points"
        className="flex-1 flex-row items-center justify-center gap-2"
      >
        <Icon name="points" size="large" color="sky-deep" />
        <AppText size="title" heavy color="sky-deep">
          {profile.points}
        </AppText>
      </View>
      <SettingsButton />
    </>
  )
  return (
    <Screen cue header={counters}>
      <Welcome profile={profile} />
      <MissionCard />
      <Heading>{t('home.grades')}</Heading>
      {GRADES.map((grade) => (
        <GradeCard key={grade} grade={grade} progress={progress} />
      ))}
    </Screen>
  )
}
