import { AppText } from '@/components/AppText'
import { Dialog } from '@/components/Dialog'
import { Icon } from '@/components/Icon'
import { Saying } from '@/features/guide/Saying'
import { Stone } from '@/features/learn/Stone'
import { assessmentPlan, isSessionOf, isUnfinished } from '@/features/session/launch'
import { useLauncher } from '@/features/session/useLauncher'
import { Gate } from '@/features/settings/Gate'
import { useLearner } from '@/stores/saved'
import type { Grade } from '@lapis/curriculum'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { isAssessmentOpen } from './access'

/** A grade's Review stone, or without a grade the Final assessment's. */
export function AssessmentStone({ grade, step }: { grade: Grade | null; step: number }): ReactNode {
  const { t } = useTranslation()
  const [launch, launchDialog] = useLauncher()
  const [asking, setAsking] = useState(false)
  const session = useLearner('session')
  const plan = assessmentPlan(grade)
  const last = useLearner('results').findLast((result) => result.grade === grade)
  const paused = isUnfinished(session) && isSessionOf(session, plan)
  const open = isAssessmentOpen(grade, useLearner('progress'))
  const title = t(grade ? 'map.review' : 'map.final')
  const describe = (): string => {
    if (paused) return t('topic.paused')
    if (!open) return t('map.playAllFirst')
    return last ? t('map.lastScore', { done: last.score, total: last.total }) : t('games.play')
  }
  return (
    <>
      <Stone
        testID={grade ? 'stone-review' : 'stone-final'}
        step={step}
        title={title}
        description={describe()}
        face={<Icon name={grade ? 'review' : 'trophy'} size="large" color={open ? 'amber-deep' : 'muted'} />}
        fill={open ? 'amber-soft' : 'line'}
        onPress={() => (open || paused ? launch(plan) : setAsking(true))}
      >
        <AppText size="caption" color="muted">
          {describe()}
        </AppText>
      </Stone>
      {asking && (
        <Dialog title={title} onClose={() => setAsking(false)}>
          <Saying mood="explaining" line="lapis.reviewClosed" />
          <AppText color="muted">{t('map.openEarly')}</AppText>
          <Gate
            onPassed={() => {
              setAsking(false)
              launch(plan)
            }}
          />
        </Dialog>
      )}
      {launchDialog}
    </>
  )
}
