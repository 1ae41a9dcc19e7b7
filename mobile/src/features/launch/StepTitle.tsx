import { AppText } from '@/components/AppText'
import { View } from '@/components/primitives'
import { useTranslation } from '@/i18n'
import type { Plan } from '@lapis/rules'
import type { ReactNode } from 'react'
import { planTitle } from './titles'

interface Props {
  testID: string
  plan: Plan
  children?: ReactNode
}

/** Names where the green button leads. */
export function StepTitle({ testID, plan, children }: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <View testID={testID}>
      <AppText size="label" heavy centered>
        {planTitle(t, plan)}
      </AppText>
      {children}
    </View>
  )
}
