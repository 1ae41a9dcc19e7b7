import { View } from '@/components/primitives'
import { Screen } from '@/components/Screen'
import { findTopic } from '@/content/catalog'
import { italianOf, usePacks } from '@/content/packs'
import { Guide } from '@/features/guide/Guide'
import { useAutoRead } from '@/features/guide/useAutoRead'
import { VoiceButton } from '@/features/guide/VoiceButton'
import { isSessionOf, isUnfinished, levelPlan } from '@/features/session/launch'
import { useLauncher } from '@/features/session/useLauncher'
import { useWarmSession } from '@/features/session/useWarmSession'
import { GoHome } from '@/features/shell/GoHome'
import { activeLearner, useLearner } from '@/stores/saved'
import { cardSpeech, type Topic } from '@lapis/curriculum'
import { levelProgress, suggestedLevel } from '@lapis/rules'
import { router, useLocalSearchParams } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { LevelButton } from './LevelButton'
import { Example, RuleText } from './Rule'

function TopicCard({ topic }: { topic: Topic }): ReactNode {
  const { t } = useTranslation()
  const [launch, dialog] = useLauncher()
  const progress = useLearner('progress')
  // Read once: a new session takes the child away from here, and should not wait for this card to be drawn again.
  const [{ session }] = useState(activeLearner)
  const paused = topic.levels.find(
    (level) => isUnfinished(session) && isSessionOf(session, levelPlan(topic.id, level)),
  )
  const suggested = paused ?? suggestedLevel(progress, topic.id)
  useWarmSession()
  useAutoRead(topic.id, [italianOf('lapis.topic')])
  return (
    <Screen cue title={t(topic.titleKey)} onBack={() => router.dismissTo(`/grade/${topic.grade}`)}>
      <View className="grow justify-center gap-2">
        <Guide mood="explaining">
          <RuleText topic={topic} />
        </Guide>
        <Example topic={topic} />
        <VoiceButton wide texts={[cardSpeech(topic)]} />
      </View>
      <View className="gap-2">
        {topic.levels.map((level) => (
          <LevelButton
            key={level}
            level={level}
            stars={levelProgress(progress, topic.id, level)?.bestStars ?? 0}
            suggested={level === suggested}
            paused={level === paused}
            onPress={() => launch(levelPlan(topic.id, level))}
          />
        ))}
      </View>
      {dialog}
    </Screen>
  )
}

export function TopicScreen(): ReactNode {
  const entry = findTopic(useLocalSearchParams<{ id: string }>().id)
  const pack = usePacks(entry ? [entry.id] : [])?.[0]
  if (!entry) return <GoHome />
  return pack && <TopicCard topic={pack.topic} />
}
