import { Button } from '@/components/Button'
import { Dialog } from '@/components/Dialog'
import { useTask } from '@/components/useTask'
import { useAutoLock } from '@/features/gate/useAutoLock'
import { Saying } from '@/features/guide/Saying'
import { useTranslation } from '@/i18n'
import { isSamePlan, type SavedPlan, type Session } from '@lapis/rules'
import { useNavigation } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { resumeSession, savedSession, startSession } from './launch'
import { planTitle } from './titles'

/** Opens a level or an assessment: resumes it if it is the saved session, and asks first if another one is. */
export function useLauncher(): [launch: (plan: SavedPlan) => void, dialog: ReactNode] {
  const { t } = useTranslation()
  const run = useTask()
  const [choice, setChoice] = useState<{ saved: Session; plan: SavedPlan }>()
  // The gate may have let this choice through, so it must not wait for whoever comes next.
  useAutoLock(choice !== undefined, () => setChoice(undefined))
  // Unlike the router, which queues its work, this leaves the screen in the same render that starts the session.
  const navigation = useNavigation<{ navigate(screen: 'session'): void }>()
  const start = (plan: SavedPlan): Promise<void> => {
    setChoice(undefined)
    return startSession(plan, () => navigation.navigate('session'))
  }
  const resume = (saved: Session): void => {
    setChoice(undefined)
    resumeSession(saved)
  }
  const launch = (plan: SavedPlan): void =>
    run(async () => {
      const saved = await savedSession()
      if (!saved) await start(plan)
      else if (isSamePlan(saved, plan)) resume(saved)
      else setChoice({ saved, plan })
    })
  const dialog = choice && (
    <Dialog
      title={planTitle(t, choice.saved)}
      onClose={() => setChoice(undefined)}
      footer={
        <Button
          testID="replace-resume"
          tone="go"
          icon="play"
          label={t('replace.resume')}
          onPress={() => resume(choice.saved)}
        />
      }
    >
      <Saying mood="resting" line="lapis.replace" />
      <Button
        testID="replace-start"
        icon="next"
        label={t('replace.start')}
        onPress={() => run(() => start(choice.plan))}
      />
    </Dialog>
  )
  return [launch, dialog]
}
