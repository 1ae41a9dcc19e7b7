import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { Icon } from '@/components/Icon'
import type { IconName } from '@/components/icons'
import { ProgressBar } from '@/components/Meters'
import { View } from '@/components/primitives'
import { useTranslation } from '@/i18n'
import { dispatchForLearner, useLearner } from '@/stores/saved'
import { missionsOn, type Mission } from '@lapis/rules'
import { useEffect, type ReactNode } from 'react'
import { useToday } from '@/stores/useToday'

const ICONS: Record<Mission['kind'], IconName> = {
  sessions: 'mission',
  stars: 'star',
  newTopic: 'learn',
  game: 'games',
}

export function MissionCard(): ReactNode {
  const { t } = useTranslation()
  const today = useToday()
  const missions = missionsOn(useLearner('missions'), today)
  useEffect(() => dispatchForLearner({ type: 'dayOpened' }), [today])
  return (
    <Card testID="missions" title={t('rewards.missions')}>
      {missions.map(({ id, kind, progress, target, state }) => (
        <View key={id} testID={`mission-${kind}`} className="flex-row items-center gap-3">
          <Icon
            name={state === 'done' ? 'check' : ICONS[kind]}
            size="large"
            color={state === 'done' ? 'green-deep' : 'amber'}
          />
          <View className="flex-1">
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <AppText>{t(`mission.${kind}`)}</AppText>
              <AppText size="caption" color="muted">
                {t('common.outOf', { done: progress, total: target })}
              </AppText>
            </View>
            <ProgressBar share={progress / target} />
          </View>
        </View>
      ))}
    </Card>
  )
}
