import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Dialog } from '@/components/Dialog'
import { Icon } from '@/components/Icon'
import { View } from '@/components/primitives'
import { TOPICS } from '@/content/catalog'
import { LastResult } from '@/features/launch/LastResult'
import { Saying } from '@/features/guide/Saying'
import { useTranslation } from '@/i18n'
import { Stone } from './Stone'
import { useUnfinishedSession } from '@/features/launch/launch'
import { useLauncher } from '@/features/launch/useLauncher'
import { Gate } from '@/features/gate/Gate'
import { useLearner } from '@/stores/saved'
import { isAssessmentOpen, isSamePlan, lastResult, type AssessmentPlan } from '@lapis/rules'
import { useState, type ReactNode } from 'react'

interface Props {
  plan: AssessmentPlan
  step: number
  suggested: boolean
}

/** A grade's Review stone, or the Final assessment's. */
export function AssessmentStone({ plan, step, suggested }: Props): ReactNode {
  const { t } = useTranslation()
  const [launch, launchDialog] = useLauncher()
  const [shown, show] = useState<'gate' | 'result'>()
  const session = useUnfinishedSession()
  const isReview = plan.kind === 'review'
  const last = lastResult(useLearner('results'), plan)
  const paused = session !== null && isSamePlan(session, plan)
  const open = isAssessmentOpen(
    plan,
    { progress: useLearner('progress'), milestones: useLearner('milestones') },
    TOPICS,
  )
  const title = t(isReview ? 'map.review' : 'map.final')
  const describe = (): string => {
    if (paused) return t('topic.paused')
    if (!open) return t('map.playAllFirst')
    return last ? t('map.lastScore', { done: last.score, total: last.total }) : t('games.play')
  }
  return (
    <>
      <Stone
        testID={isReview ? 'stone-review' : 'stone-final'}
        step={step}
        title={title}
        description={describe()}
        face={
          <Icon
            name={isReview ? 'review' : 'trophy'}
            size="large"
            color={suggested ? 'ink' : open ? 'amber-deep' : 'muted'}
          />
        }
        tone={suggested ? 'right' : 'plain'}
        fill={suggested ? 'green' : open ? 'amber-soft' : 'line'}
        onPress={() => (open || paused ? launch(plan) : show('gate'))}
      >
        <AppText size="caption" color="muted">
          {describe()}
        </AppText>
      </Stone>
      {last && (
        <View className="items-center pt-2">
          <Button
            testID={`last-${plan.kind}`}
            icon="chart"
            label={t('map.lastResult')}
            description={title}
            style={{ maxWidth: '100%' }}
            onPress={() => show('result')}
          />
        </View>
      )}
      {last && shown === 'result' && (
        <Dialog
          title={title}
          onClose={() => show(undefined)}
          footer={
            <Button testID="last-close" tone="go" label={t('common.back')} onPress={() => show(undefined)} />
          }
        >
          <LastResult result={last} />
        </Dialog>
      )}
      {shown === 'gate' && (
        <Dialog title={title} onClose={() => show(undefined)}>
          <Saying mood="explaining" line="lapis.reviewClosed" />
          <AppText color="muted">{t('map.openEarly')}</AppText>
          <Gate
            onPassed={() => {
              show(undefined)
              launch(plan)
            }}
          />
        </Dialog>
      )}
      {launchDialog}
    </>
  )
}
