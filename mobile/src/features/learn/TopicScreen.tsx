import { Button } from '@/components/Button'
import { View } from '@/components/primitives'
import { Screen } from '@/components/Screen'
import { findTopic } from '@/content/catalog'
import { italianOf, lessonOf, useChunks } from '@/content/chunks'
import { Guide } from '@/features/guide/Guide'
import { useAutoRead } from '@/features/guide/useAutoRead'
import { VoiceButton } from '@/features/guide/VoiceButton'
import { ContinueButton } from '@/features/launch/ContinueButton'
import { useJourney } from '@/features/launch/journey'
import { useLauncher } from '@/features/launch/useLauncher'
import { GoHome } from '@/components/GoHome'
import { useTranslation } from '@/i18n'
import { LEVELS, type Topic } from '@lapis/curriculum'
import { levelProgress, stepOnCard } from '@lapis/rules'
import { router, useLocalSearchParams } from 'expo-router'
import { type ReactNode } from 'react'
import { LevelButton } from './LevelButton'
import { RuleText } from '@/features/teaching/RuleText'
import { Schema } from '@/features/teaching/Schema'

const SHARED_ROW = { flexGrow: 1, maxWidth: '100%' } as const

function TopicCard({ topic }: { topic: Topic }): ReactNode {
  const { t } = useTranslation()
  const [launch, dialog] = useLauncher()
  const journey = useJourney()
  const { plan, reason } = stepOnCard(journey, topic.id)
  // There is none while this topic's level is set aside. Continue then leads to the next step.
  const suggested = plan.kind === 'topic' && plan.topicId === topic.id ? plan.level : undefined
  const taught = suggested ?? LEVELS[0]
  const lesson = lessonOf({ topicId: topic.id, level: taught })
  useAutoRead(topic.id, [topic.explanationIt, italianOf('lapis.topic')])
  const levels = topic.levels.map((level) => (
    <LevelButton
      key={level}
      level={level}
      stars={levelProgress(journey.progress, topic.id, level)?.bestStars ?? 0}
      suggested={level === suggested}
      paused={level === suggested && reason === 'resume'}
      onPress={() => launch({ kind: 'topic', topicId: topic.id, level })}
    />
  ))
  return (
    <Screen
      title={t(topic.titleKey)}
      onBack={() => router.dismissTo(`/grade/${topic.grade}`)}
      footer={
        <>
          {!suggested && <ContinueButton testID="topic-continue" journey={journey} />}
          <View className="flex-row justify-between">{levels}</View>
        </>
      }
    >
      <View className="flex-row flex-wrap gap-2">
        <VoiceButton wide texts={[topic.explanationIt]} style={SHARED_ROW} />
        <Button
          testID="lesson-open"
          icon="lesson"
          label={t('lesson.title')}
          style={SHARED_ROW}
          onPress={() => router.navigate(`/lesson/${topic.id}/${taught}`)}
        />
      </View>
      <Guide mood="explaining">
        <RuleText topic={topic} />
      </Guide>
      {lesson && <Schema lesson={lesson} />}
      {dialog}
    </Screen>
  )
}

export function TopicScreen(): ReactNode {
  const entry = findTopic(useLocalSearchParams<{ id: string }>().id)
  const chunk = useChunks(entry ? [entry.id] : [])?.[0]
  if (!entry) return <GoHome />
  return chunk && <TopicCard topic={chunk.topic} />
}
