import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Field } from '@/components/Field'
import { View } from '@/components/primitives'
import { useTranslation } from '@/i18n'
import { makeGateSum, solvesGateSum } from '@lapis/rules'
import { useState, type ReactNode } from 'react'
import { HoldButton } from './HoldButton'
import { useAutoLock } from './useAutoLock'

/** Hold for three seconds, then solve a sum. A wrong answer brings a new sum and never locks anyone out. */
export function Gate({ onPassed }: { onPassed: () => void }): ReactNode {
  const { t } = useTranslation()
  const [held, setHeld] = useState(false)
  const [sum, setSum] = useState(() => makeGateSum(Math.random))
  const [typed, setTyped] = useState('')
  const [missed, setMissed] = useState(false)
  const watched = useAutoLock(held, () => {
    setHeld(false)
    setSum(makeGateSum(Math.random))
    setTyped('')
    setMissed(false)
  })
  if (!held) return <HoldButton onHeld={() => setHeld(true)} />
  const submit = (): void => {
    // A key that is still held from the first step sends empty answers.
    if (typed.trim() === '') return
    if (solvesGateSum(sum, typed)) return onPassed()
    setSum(makeGateSum(Math.random))
    setTyped('')
    setMissed(true)
  }
  const question = sum.join(' + ')
  return (
    <View className="gap-3" {...watched}>
      <AppText centered>{t('gate.question')}</AppText>
      <AppText testID="gate-sum" language="it" size="display" heavy centered>
        {question}
      </AppText>
      <Field
        testID="gate-answer"
        label={t('gate.answer')}
        aria-label={`${t('gate.answer')}: ${question}`}
        problem={missed ? t('gate.wrong') : undefined}
        autoFocus
        inputMode="numeric"
        submitBehavior="submit"
        blurOnSubmit={false}
        value={typed}
        onChangeText={(text) => setTyped(text.trimStart())}
        onSubmitEditing={submit}
      />
      <Button testID="gate-submit" tone="go" icon="check" label={t('gate.submit')} onPress={submit} />
    </View>
  )
}
