import { AppText } from '@/components/AppText'
import { findTopic } from '@/content/catalog'
import { planTitle } from '@/features/launch/titles'
import { useTranslation } from '@/i18n'
import { guideAtResult, pointsFor, type SessionOf } from '@lapis/rules'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { ResultFrame } from './ResultFrame'
import { useNextAtResult } from './useNextAtResult'

export function WarmupResult({ session }: { session: SessionOf<'warmup'> }): ReactNode {
  const { t } = useTranslation()
  const next = useNextAtResult(session)
  const { mood, praise } = guideAtResult(session)
  const { grade } = findTopic(next.plan.kind === 'topic' ? next.plan.topicId : session.dealt[0]!.topicId)!
  return (
    <ResultFrame
      title={planTitle(t, session)}
      mood={mood}
      lines={[praise, ...next.lines]}
      points={pointsFor(session.outcomes)}
      score={
        <AppText centered>
          {t('result.firstTries', { done: session.correctFirstTry, total: session.itemIds.length })}
        </AppText>
      }
      actions={next.ordered([
        {
          testID: 'result-map',
          label: t('result.map'),
          icon: 'map',
          onPress: () => router.dismissTo(`/grade/${grade}`),
        },
      ])}
      next={next.title}
    />
  )
}
