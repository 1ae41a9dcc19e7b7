import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { ProgressBar } from '@/components/Meters'
import { View } from '@/components/primitives'
import { useTask } from '@/components/useTask'
import { findTopic, TOPICS } from '@/content/catalog'
import { assessmentPlan, startSession } from '@/features/session/launch'
import { ResultFrame } from '@/features/session/ResultFrame'
import { planTitle } from '@/features/session/titles'
import { useLearner } from '@/stores/saved'
import { breakdownOf, guideAtResult, pointsFor, weakestOf, type Session } from '@lapis/rules'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { isAssessmentOpen } from './access'

export function AssessmentResult({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation()
  const run = useTask()
  const progress = useLearner('progress')
  const { grade, correctFirstTry, itemIds } = session
  const { mood, praise } = guideAtResult(session)
  const breakdown = breakdownOf(session, TOPICS)
  const weakest = weakestOf(breakdown)
  const titleOf = (topicId: string): string => t(findTopic(topicId)!.titleKey)
  const advice = t(weakest.right === weakest.total ? 'result.practiseOptional' : 'result.practiseNext')
  const again = {
    testID: 'result-again',
    label: t('result.again'),
    icon: 'again',
    onPress: () => run(() => startSession(assessmentPlan(grade))),
  } as const
  return (
    <ResultFrame
      title={planTitle(t, session)}
      mood={mood}
      lines={[praise]}
      points={pointsFor(session.outcomes)}
      score={
        <AppText centered>{t('result.firstTries', { done: correctFirstTry, total: itemIds.length })}</AppText>
      }
      actions={[
        {
          testID: 'weakest-topic',
          label: `${advice}: ${titleOf(weakest.topicId)}`,
          icon: 'next',
          onPress: () => router.dismissTo(`/topic/${weakest.topicId}`),
        },
        ...(isAssessmentOpen(grade, progress) ? [again] : []),
        {
          testID: 'result-map',
          label: t('result.map'),
          icon: 'map',
          onPress: () => router.dismissTo(`/grade/${grade ?? 5}`),
        },
      ]}
    >
      <Card>
        {breakdown.map(({ topicId, right, total }) => (
          <View key={topicId} testID={`breakdown-${topicId}`} className="gap-1">
            <View className="flex-row flex-wrap justify-between gap-x-3">
              <AppText>
                {titleOf(topicId)}
                {grade ? '' : ` · ${t('common.grade', { grade: findTopic(topicId)?.grade })}`}
              </AppText>
              <AppText heavy>{t('common.outOf', { done: right, total })}</AppText>
            </View>
            <ProgressBar share={right / total} />
          </View>
        ))}
      </Card>
    </ResultFrame>
  )
}
