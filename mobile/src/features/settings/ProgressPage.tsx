import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { ProgressBar, Stars } from '@/components/Meters'
import { View } from '@/components/primitives'
import { Screen } from '@/components/Screen'
import { TOPICS } from '@/content/catalog'
import { useLearner } from '@/stores/saved'
import { GRADES } from '@lapis/curriculum'
import { completion, topicAccuracy, topicsOfGrade, topicStars } from '@lapis/rules'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

const percentOf = (share: number): { percent: number } => ({ percent: Math.round(share * 100) })

export function ProgressPage({ name, onBack }: { name: string; onBack: () => void }): ReactNode {
  const { t } = useTranslation()
  const progress = useLearner('progress')
  return (
    <Screen cue title={t('settings.progressOf', { name })} onBack={onBack}>
      {GRADES.map((grade) => {
        const topics = topicsOfGrade(TOPICS, grade)
        const share = completion(progress, topics)
        return (
          <Card key={grade} title={t('common.grade', { grade })}>
            <AppText testID={`progress-grade-${grade}`}>{t('progress.completed', percentOf(share))}</AppText>
            <ProgressBar share={share} />
            {topics.map(({ id, titleKey }) => {
              const accuracy = topicAccuracy(progress, id)
              return (
                <View key={id} testID={`progress-${id}`} className="border-t border-line pt-2">
                  <View className="flex-row flex-wrap items-center justify-between gap-x-2">
                    <AppText heavy>{t(titleKey)}</AppText>
                    <Stars count={topicStars(progress, id)} />
                  </View>
                  <AppText size="caption" color="muted">
                    {accuracy === null
                      ? t('progress.notPlayed')
                      : t('progress.accuracy', percentOf(accuracy))}
                  </AppText>
                </View>
              )
            })}
          </Card>
        )
      })}
    </Screen>
  )
}
