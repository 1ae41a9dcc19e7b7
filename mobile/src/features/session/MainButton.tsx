import { Button } from '@/components/Button'
import { useSettling } from '@/components/useSettling'
import { plainText } from '@/i18n'
import type { ReactNode } from 'react'

const ACTIONS = {
  check: { testID: 'check', label: 'session.check', icon: 'check' },
  next: { testID: 'next', label: 'session.next', icon: 'next' },
  skipDemo: { testID: 'demo-skip', label: 'session.myTurn', icon: 'play' },
} as const

export type MainAction = keyof typeof ACTIONS

interface Props {
  action: MainAction
  ready: boolean
  /** Changes with every press, so that a double tap neither spends a try nor skips feedback. */
  moment: string
  onPress: () => void
}

export function MainButton({ action, ready, moment, onPress }: Props): ReactNode {
  const settling = useSettling(moment)
  const { testID, label, icon } = ACTIONS[action]
  return (
    <Button
      testID={testID}
      label={plainText(label)}
      icon={icon}
      tone={ready ? 'go' : 'idle'}
      disabled={!ready || settling}
      onPress={onPress}
    />
  )
}
