import { useTask } from '@/components/useTask'
import { nextStep, type Journey, type SavedPlan } from '@lapis/rules'
import { router } from 'expo-router'
import { resumeSession, savedSession, startSession } from './launch'

/** Takes the next step: the saved session, a level by way of its topic's card, or an assessment. */
export function useStepOpener(journey: Journey): () => void {
  const run = useTask()
  return () =>
    run(async () => {
      const saved = await savedSession()
      if (saved) return resumeSession(saved)
      // An update may just have cost the saved session.
      const plan = nextStep({ ...journey, session: null }).plan as SavedPlan
      if (plan.kind === 'topic') return router.navigate(`/topic/${plan.topicId}`)
      await startSession(plan, () => router.navigate('/session'))
    })
}
