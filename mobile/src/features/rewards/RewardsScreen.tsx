import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { Icon } from '@/components/Icon'
import type { IconName } from '@/components/icons'
import { ProgressBar } from '@/components/Meters'
import { View } from '@/components/primitives'
import { Screen } from '@/components/Screen'
import { useTranslation } from '@/i18n'
import { useLearner, useProfile } from '@/stores/saved'
import { BADGE_CODES, POINTS_PER_LEVEL, type Badge } from '@lapis/rules'
import type { ReactNode } from 'react'
import { MissionCard } from './MissionCard'

const BADGE_ICONS: Record<Badge['code'], IconName> = {
  session: 'paw',
  threeStars: 'star',
  game: 'games',
  review: 'review',
  final: 'trophy',
  missionDay: 'mission',
}

export function RewardsScreen(): ReactNode {
  const { t } = useTranslation()
  const { points, playerLevel } = useProfile() ?? { points: 0, playerLevel: 1 }
  const badges = useLearner('badges')
  const intoLevel = points % POINTS_PER_LEVEL
  return (
    <Screen title={t('tabs.rewards')}>
      <Card title={t('rewards.playerLevel', { level: playerLevel })}>
        <View className="flex-row items-center gap-2">
          <Icon name="points" size="large" color="sky-deep" />
          <AppText testID="rewards-points" size="title" heavy color="sky-deep">
            {t('common.points', { count: points })}
          </AppText>
        </View>
        <ProgressBar share={intoLevel / POINTS_PER_LEVEL} />
        <AppText color="muted">{t('rewards.toNextLevel', { points: POINTS_PER_LEVEL - intoLevel })}</AppText>
      </Card>
      <MissionCard />
      <Card title={t('rewards.badges')}>
        {BADGE_CODES.map((code) => {
          const earned = badges.some((badge) => badge.code === code)
          return (
            <View key={code} testID={`badge-${code}`} className="flex-row items-center gap-3">
              <View className={`rounded-pill p-3 ${earned ? 'bg-amber' : 'bg-ground'}`}>
                <Icon name={BADGE_ICONS[code]} size="large" color={earned ? 'ink' : 'outline'} />
              </View>
              <View className="flex-1 items-start">
                <AppText heavy>{t(`badge.${code}`)}</AppText>
                <AppText size="caption" color={earned ? 'green-deep' : 'muted'}>
                  {t(earned ? 'rewards.earned' : 'rewards.notYet')}
                </AppText>
              </View>
            </View>
          )
        })}
      </Card>
    </Screen>
  )
}
