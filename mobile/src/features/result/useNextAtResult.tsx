import { useTask } from '@/components/useTask'
import { TOPICS } from '@/content/catalog'
import { linesFor, useJourneySoFar } from '@/features/launch/journey'
import { startSession } from '@/features/launch/launch'
import { StepTitle } from '@/features/launch/StepTitle'
import { planTitle } from '@/features/launch/titles'
import { useTranslation } from '@/i18n'
import type { LapisKey } from '@/i18n/keys'
import { greenAtResult, nextStep, type Plan, type SavedPlan } from '@lapis/rules'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import type { ResultAction } from './ResultFrame'

interface Next {
  plan: Plan
  lines: LapisKey[]
  title: ReactNode
  /** Result's buttons with the green one first. It is added when none of them leads to the step. */
  ordered: (actions: ResultAction[]) => [ResultAction, ...ResultAction[]]
}

/** The next step, as the Result of this session offers it. */
export function useNextAtResult(finished: Plan): Next {
  const { t } = useTranslation()
  const run = useTask()
  const step = nextStep(useJourneySoFar())
  const plan = step.plan as SavedPlan
  const isNewTopic = plan.kind === 'topic' && (finished.kind !== 'topic' || finished.topicId !== plan.topicId)
  const own: ResultAction = {
    testID: 'result-step',
    label: t('home.continue'),
    description: planTitle(t, plan),
    icon: 'play',
    onPress: () => (isNewTopic ? router.dismissTo(`/topic/${plan.topicId}`) : run(() => startSession(plan))),
  }
  const greenId = `result-${greenAtResult(finished, plan, TOPICS)}`
  return {
    plan,
    lines: linesFor(step),
    title: <StepTitle testID="result-next-step" plan={plan} />,
    ordered: (actions) => [
      actions.find(({ testID }) => testID === greenId) ?? own,
      ...actions.filter(({ testID }) => testID !== greenId),
    ],
  }
}
