import { Card } from '@/components/Card'
import { Stars } from '@/components/Meters'
import { useTask } from '@/components/useTask'
import { TOPICS } from '@/content/catalog'
import { usePacks } from '@/content/packs'
import { Example, RuleText } from '@/features/learn/Rule'
import { cardSpeech } from '@lapis/curriculum'
import { guideAtResult, pointsFor, starsFor, stepAfter, type Session } from '@lapis/rules'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { levelPlan, startSession } from './launch'
import { ResultFrame, type ResultAction } from './ResultFrame'
import { planTitle } from './titles'

export function TopicResult({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation()
  const run = useTask()
  const topic = usePacks([session.topicId ?? ''])?.[0]?.topic
  const { level } = session
  if (!topic || !level) return null
  const { mood, praise, suggestion, repeatRule } = guideAtResult(session)
  const openMap = (): void => router.dismissTo(`/grade/${topic.grade}`)
  const goOn = (): void => {
    const step = stepAfter(topic, level, TOPICS)
    if (step.to === 'level') run(() => startSession(levelPlan(topic.id, step.level)))
    else if (step.to === 'topic') router.dismissTo(`/topic/${step.topicId}`)
    else openMap()
  }
  const again: ResultAction = {
    testID: 'result-again',
    label: t('result.again'),
    icon: 'again',
    onPress: () => run(() => startSession(levelPlan(topic.id, level))),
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
      lines={[praise, `lapis.result.${suggestion}`]}
      rule={repeatRule ? cardSpeech(topic) : undefined}
      points={pointsFor(session.outcomes)}
      score={<Stars testID="result-stars" count={starsFor(session.correctFirstTry)} size="hero" />}
      actions={suggestion === 'next' ? [next, again, map] : [again, next, map]}
    >
      {repeatRule && (
        <Card>
          <RuleText topic={topic} />
          <Example topic={topic} />
        </Card>
      )}
    </ResultFrame>
  )
}
