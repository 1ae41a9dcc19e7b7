import { Button } from '@/components/Button'
import type { TappableProps } from '@/components/Tappable'
import { useTranslation } from '@/i18n'
import { nextStep, type Journey } from '@lapis/rules'
import type { ReactNode } from 'react'
import { planTitle } from './titles'
import { useStepOpener } from './useStepOpener'

interface Props extends Pick<TappableProps, 'testID' | 'tone' | 'style'> {
  journey: Journey
}

export function ContinueButton({ journey, tone = 'go', ...props }: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <Button
      tone={tone}
      icon="play"
      label={t('home.continue')}
      description={planTitle(t, nextStep(journey).plan)}
      onPress={useStepOpener(journey)}
      {...props}
    />
  )
}
