import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { ProgressBar, Stars } from '@/components/Meters'
import { View } from '@/components/primitives'
import { Screen } from '@/components/Screen'
import { TOPICS, type TopicEntry } from '@/content/catalog'
import { LastResult } from '@/features/launch/LastResult'
import { planTitle } from '@/features/launch/titles'
import { useTranslation } from '@/i18n'
import { useLearner } from '@/stores/saved'
import { useCompletion } from '@/stores/useCompletion'
import { GRADES, LEVELS, type Grade } from '@lapis/curriculum'
import {
  isLearned,
  isPlayed,
  lastResult,
  levelProgress,
  topicsOfGrade,
  type AssessmentPlan,
} from '@lapis/rules'
import type { ReactNode } from 'react'
import { LevelsToWorkOn } from './LevelsToWorkOn'

const percentOf = (share: number): { percent: number } => ({ percent: Math.round(share * 100) })

function TopicRows({ topic: { id, titleKey } }: { topic: TopicEntry }): ReactNode {
  const { t } = useTranslation()
  const progress = useLearner('progress')
  const mastery = useLearner('mastery')
  const rows = LEVELS.map((level) => {
    const record = levelProgress(progress, id, level)
    const learned = isLearned(levelProgress(mastery, id, level))
    const state = t(learned ? 'progress.learned' : record ? 'progress.notLearned' : 'progress.notPlayed')
    return (
      <View key={level} testID={`progress-${id}-${level}`}>
        <AppText color={record ? 'ink' : 'muted'}>{`${t('common.level', { level })} · ${state}`}</AppText>
        {record && (
          <View className="flex-row flex-wrap items-center gap-x-2">
            <AppText size="caption" color="muted">
              {t('progress.best')}
            </AppText>
            <Stars count={record.bestStars} />
            <AppText size="caption" color="muted">
              {t('progress.latest', percentOf(record.lastAccuracy))}
            </AppText>
          </View>
        )}
      </View>
    )
  })
  return (
    <View testID={`progress-${id}`} className="gap-1 border-t border-line pt-2">
      <AppText heavy>{t(titleKey)}</AppText>
      {isPlayed(progress, id) ? rows : <AppText color="muted">{t('progress.notPlayed')}</AppText>}
    </View>
  )
}

function AssessmentCard({ plan, testID }: { plan: AssessmentPlan; testID: string }): ReactNode {
  const { t } = useTranslation()
  const result = lastResult(useLearner('results'), plan)
  return (
    result && (
      <Card testID={testID} title={planTitle(t, plan)}>
        <LastResult result={result} />
      </Card>
    )
  )
}

function GradeTable({ grade }: { grade: Grade }): ReactNode {
  const { t } = useTranslation()
  const shares = useCompletion(grade)
  return (
    <Card title={t('common.grade', { grade })}>
      <AppText testID={`progress-grade-${grade}`}>{t('progress.completed', percentOf(shares.share))}</AppText>
      <ProgressBar {...shares} />
      {topicsOfGrade(TOPICS, grade).map((topic) => (
        <TopicRows key={topic.id} topic={topic} />
      ))}
    </Card>
  )
}

export function ProgressPage({ name, onBack }: { name: string; onBack: () => void }): ReactNode {
  const { t } = useTranslation()
  return (
    <Screen title={t('settings.progressOf', { name })} onBack={onBack}>
      <LevelsToWorkOn />
      {GRADES.map((grade) => (
        <GradeTable key={grade} grade={grade} />
      ))}
      {GRADES.map((grade) => (
        <AssessmentCard key={grade} plan={{ kind: 'review', grade }} testID={`progress-review-${grade}`} />
      ))}
      <AssessmentCard plan={{ kind: 'final' }} testID="progress-final" />
    </Screen>
  )
}
