import { Button } from '@/components/Button'
import { Dialog } from '@/components/Dialog'
import { useTask } from '@/components/useTask'
import { Saying } from '@/features/guide/Saying'
import { allAnswered, type Session } from '@lapis/rules'
import { useNavigation } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { isSessionOf, resumeSession, savedSession, startSession, type Plan } from './launch'
import { planTitle } from './titles'

/** Opens a level or an assessment: resumes it if it is the saved session, and asks first if another one is. */
export function useLauncher(): [launch: (plan: Plan) => void, dialog: ReactNode] {
  const { t } = useTranslation()
  const run = useTask()
  const [choice, setChoice] = useState<{ saved: Session; plan: Plan }>()
  const navigation = useNavigation<{ navigate(screen: 'session'): void }>()
  const start = async (plan: Plan): Promise<void> => {
    await startSession(plan)
    // By its name, since the router builds its table of routes anew for each address that it reads.
    navigation.navigate('session')
  }
  const launch = (plan: Plan): void =>
    run(async () => {
      const saved = await savedSession()
      if (!saved || allAnswered(saved)) await start(plan)
      else if (isSessionOf(saved, plan)) resumeSession(saved)
      else setChoice({ saved, plan })
    })
  const dialog = choice && (
    <Dialog title={planTitle(t, choice.saved)} onClose={() => setChoice(undefined)}>
      <Saying mood="resting" line="lapis.replace" />
      <Button
        testID="replace-start"
        tone="go"
        icon="play"
        label={t('replace.start')}
        onPress={() => run(() => start(choice.plan))}
      />
      <Button
        testID="replace-resume"
        icon="pause"
        label={t('replace.resume')}
        onPress={() => resumeSession(choice.saved)}
      />
    </Dialog>
  )
  return [launch, dialog]
}
