import { useAppearance } from '@/components/appearance'
import { Stars } from '@/components/Meters'
import { Picture } from '@/components/Picture'
import { View } from '@/components/primitives'
import type { TopicEntry } from '@/content/catalog'
import { useTranslation } from '@/i18n'
import { LEVELS } from '@lapis/curriculum'
import { isPlayed, learnedLevels, topicStars, type Journey } from '@lapis/rules'
import { sizes } from '@lapis/theme'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { Stone } from './Stone'

interface Props {
  topic: TopicEntry
  step: number
  journey: Journey
  suggested: boolean
}

export function TopicStone({ topic, step, journey: { progress, mastery }, suggested }: Props): ReactNode {
  const { t } = useTranslation()
  const { zoom } = useAppearance()
  const learned = learnedLevels(mastery, topic.id)
  const stars = topicStars(progress, topic.id)
  return (
    <Stone
      testID={`stone-${topic.id}`}
      step={step}
      title={t(topic.titleKey)}
      description={`${t('common.stars', { count: stars })}. ${t('map.levelsLearned', { done: learned.length, total: LEVELS.length })}`}
      tone={suggested ? 'right' : 'plain'}
      face={<Picture picture={topic.picture} size={sizes.picture.normal * zoom} />}
      fill={suggested ? 'green' : isPlayed(progress, topic.id) ? 'amber-soft' : 'sky-soft'}
      onPress={() => router.navigate(`/topic/${topic.id}`)}
    >
      <View className="flex-row items-center gap-3">
        <Stars count={stars} />
        <View className="flex-row items-end gap-0.5">
          {LEVELS.map((level) => (
            <View
              key={level}
              className={`w-2 rounded-pill border ${learned.includes(level) ? 'border-sky-deep bg-sky-deep' : 'border-outline'}`}
              style={{ height: (level + 1) * 5 }}
            />
          ))}
        </View>
      </View>
    </Stone>
  )
}
