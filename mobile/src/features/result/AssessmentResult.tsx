import { AppText } from '@/components/AppText'
import { Breakdown } from '@/components/Breakdown'
import { Card } from '@/components/Card'
import { useTask } from '@/components/useTask'
import { findTopic, TOPICS } from '@/content/catalog'
import { startSession } from '@/features/launch/launch'
import { useTranslation } from '@/i18n'
import { ResultFrame } from './ResultFrame'
import { planTitle } from '@/features/launch/titles'
import { useLearner } from '@/stores/saved'
import {
  breakdownOf,
  gradeOf,
  guideAtResult,
  isAssessmentOpen,
  pointsFor,
  weakestOf,
  type AssessmentPlan,
  type SessionOf,
} from '@lapis/rules'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useNextAtResult } from './useNextAtResult'

export function AssessmentResult({ session }: { session: SessionOf<'review' | 'final'> }): ReactNode {
  const { t } = useTranslation()
  const run = useTask()
  const opened = { progress: useLearner('progress'), milestones: useLearner('milestones') }
  const next = useNextAtResult(session)
  const { correctFirstTry, itemIds } = session
  const grade = gradeOf(session)
  const plan: AssessmentPlan = grade ? { kind: 'review', grade } : { kind: 'final' }
  const { mood, praise } = guideAtResult(session)
  const breakdown = breakdownOf(session, TOPICS)
  const weakest = weakestOf(breakdown)
  const titleOf = (topicId: string): string => t(findTopic(topicId)!.titleKey)
  const advice = t(weakest.right === weakest.total ? 'result.practiseOptional' : 'result.practiseNext')
  const again = {
    testID: 'result-again',
    label: t('result.again'),
    icon: 'again',
    onPress: () => run(() => startSession(plan)),
  } as const
  return (
    <ResultFrame
      title={planTitle(t, session)}
      mood={mood}
      lines={[praise, ...next.lines]}
      next={next.title}
      points={pointsFor(session.outcomes)}
      score={
        <AppText centered>{t('result.firstTries', { done: correctFirstTry, total: itemIds.length })}</AppText>
      }
      actions={next.ordered([
        {
          testID: 'weakest-topic',
          label: `${advice}: ${titleOf(weakest.topicId)}`,
          icon: 'next',
          onPress: () => router.dismissTo(`/topic/${weakest.topicId}`),
        },
        ...(isAssessmentOpen(plan, opened, TOPICS) ? [again] : []),
        {
          testID: 'result-map',
          label: t('result.map'),
          icon: 'map',
          onPress: () => router.dismissTo(`/grade/${grade ?? 5}`),
        },
      ])}
    >
      <Card>
        <Breakdown scores={breakdown} withGrades={!grade} />
      </Card>
    </ResultFrame>
  )
}
