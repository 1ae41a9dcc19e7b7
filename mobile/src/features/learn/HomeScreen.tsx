import { AppText, Heading } from '@/components/AppText'
import { Icon } from '@/components/Icon'
import { View } from '@/components/primitives'
import { SavingLine } from '@/components/SavingLine'
import { Screen } from '@/components/Screen'
import { Avatar } from '@/features/profiles/Avatar'
import { FirstLaunch } from '@/features/profiles/FirstLaunch'
import { UnreadNotice } from '@/features/profiles/UnreadNotice'
import { MissionCard } from '@/features/rewards/MissionCard'
import { SettingsButton } from '@/components/SettingsButton'
import { useTranslation } from '@/i18n'
import { useProfile } from '@/stores/saved'
import { GRADES } from '@lapis/curriculum'
import type { Profile } from '@lapis/rules'
import type { ReactNode } from 'react'
import { GradeCard } from './GradeCard'
import { useHomeButtons } from './useHomeButtons'
import { Welcome } from './Welcome'

function Home({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation()
  const { step, pinned, loose } = useHomeButtons()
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
    <Screen header={counters} footer={pinned}>
      <UnreadNotice />
      <Welcome profile={profile} step={step} />
      {loose}
      <MissionCard />
      <Heading>{t('home.grades')}</Heading>
      {GRADES.map((grade) => (
        <GradeCard key={grade} grade={grade} />
      ))}
      <SavingLine />
    </Screen>
  )
}

export function HomeScreen(): ReactNode {
  const profile = useProfile()
  return profile ? <Home profile={profile} /> : <FirstLaunch />
}
