import { lineHeightOf, textWidth, useAppearance } from '@/components/appearance'
import { Button } from '@/components/Button'
import { Icon } from '@/components/Icon'
import { Tappable } from '@/components/Tappable'
import { useTranslation } from '@/i18n'
import { borders, sizes, tones } from '@lapis/theme'
import type { ReactNode } from 'react'

const ACTIONS = {
  check: { testID: 'check', label: 'session.check', icon: 'check' },
  next: { testID: 'next', label: 'session.next', icon: 'next' },
  skipDemo: { testID: 'demo-skip', label: 'session.myTurn', icon: 'play' },
  nextStep: { testID: 'lesson-next', label: 'session.next', icon: 'next' },
} as const

/** What a button's icon, padding and borders take from its width. */
const INSET = 72

export interface MainAction {
  name: keyof typeof ACTIONS
  ready: boolean
  onPress: () => void
}

/** It keeps its height at any text size. A label that has no room on one line is left to the icon. */
export function MainButton({
  name,
  ready,
  onPress,
  room = Infinity,
}: MainAction & { room?: number }): ReactNode {
  const { t } = useTranslation()
  const look = useAppearance()
  const { testID, icon } = ACTIONS[name]
  const label = t(ACTIONS[name].label)
  const labelHeight = lineHeightOf(look, 'label') + borders.side + borders.edge
  const height = Math.max(sizes.target, Math.min(Math.max(sizes.button * look.zoom, labelHeight), room - 3))
  const tone = ready ? 'go' : 'idle'
  const props = {
    testID,
    label,
    tone,
    disabled: !ready,
    onPress,
    style: { height, minHeight: height },
  } as const
  const fits = labelHeight <= height && textWidth(look, label, 'label', true) + INSET <= look.width
  if (fits) return <Button icon={icon} {...props} />
  return (
    <Tappable radius="xl" {...props}>
      <Icon name={icon} size="large" color={tones[tone].ink} />
    </Tappable>
  )
}
