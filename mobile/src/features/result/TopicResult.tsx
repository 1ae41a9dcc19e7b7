import { Card } from '@/components/Card'
import { Stars } from '@/components/Meters'
import { useTask } from '@/components/useTask'
import { TOPICS } from '@/content/catalog'
import { lessonOf, useChunks } from '@/content/chunks'
import { RuleText } from '@/features/teaching/RuleText'
import { Schema } from '@/features/teaching/Schema'
import { useTranslation } from '@/i18n'
import { guideAtResult, pointsFor, starsFor, stepAfter, type SessionOf } from '@lapis/rules'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { startSession } from '@/features/launch/launch'
import { ResultFrame, type ResultAction } from './ResultFrame'
import { useNextAtResult } from './useNextAtResult'
import { planTitle } from '@/features/launch/titles'

export function TopicResult({ session }: { session: SessionOf<'topic'> }): ReactNode {
  const { t } = useTranslation()
  const run = useTask()
  const topic = useChunks([session.topicId])?.[0]?.topic
  const step = useNextAtResult(session)
  const { level } = session
  if (!topic) return null
  const lesson = lessonOf(session)
  const { mood, praise, repeatRule } = guideAtResult(session)
  const openMap = (): void => router.dismissTo(`/grade/${topic.grade}`)
  const goOn = (): void => {
    const after = stepAfter(topic, level, TOPICS)
    if (after.to === 'level')
      run(() => startSession({ kind: 'topic', topicId: topic.id, level: after.level }))
    else if (after.to === 'topic') router.dismissTo(`/topic/${after.topicId}`)
    else openMap()
  }
  const again: ResultAction = {
    testID: 'result-again',
    label: t('result.again'),
    icon: 'again',
    onPress: () => run(() => startSession({ kind: 'topic', topicId: topic.id, level })),
  }
  const next: ResultAction = {
    testID: 'result-next',
    label: t('result.nextLevel'),
    icon: 'next',
    onPress: goOn,
  }
  const map: ResultAction = { testID: 'result-map', label: t('result.map'), icon: 'map', onPress: openMap }
  return (
    <ResultFrame
      title={planTitle(t, session)}
      mood={mood}
      lines={[praise, ...step.lines]}
      next={step.title}
      rule={repeatRule ? topic.explanationIt : undefined}
      points={pointsFor(session.outcomes)}
      score={<Stars testID="result-stars" count={starsFor(session.correctFirstTry)} size="hero" />}
      actions={step.ordered([again, next, map])}
    >
      {repeatRule && (
        <Card>
          <RuleText topic={topic} />
        </Card>
      )}
      {repeatRule && lesson && <Schema lesson={lesson} />}
    </ResultFrame>
  )
}
