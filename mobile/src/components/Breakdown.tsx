import { findTopic } from '@/content/catalog'
import { useTranslation } from '@/i18n'
import type { TopicScore } from '@lapis/rules'
import type { ReactNode } from 'react'
import { AppText } from './AppText'
import { ProgressBar } from './Meters'
import { View } from './primitives'

interface Props {
  scores: TopicScore[]
  /** Without counts, a score is out of 100. */
  counted?: boolean
  withGrades: boolean
}

/** An assessment's first tries, topic by topic. */
export function Breakdown({ scores, counted = true, withGrades }: Props): ReactNode {
  const { t } = useTranslation()
  return scores.map(({ topicId, right, total }) => {
    const { titleKey, grade } = findTopic(topicId)!
    return (
      <View key={topicId} testID={`breakdown-${topicId}`} className="gap-1">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <AppText>
            {t(titleKey)}
            {withGrades ? ` · ${t('common.grade', { grade })}` : ''}
          </AppText>
          <AppText heavy>{counted ? t('common.outOf', { done: right, total }) : `${right}%`}</AppText>
        </View>
        <ProgressBar share={right / total} />
      </View>
    )
  })
}
