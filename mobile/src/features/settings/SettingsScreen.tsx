import { Card } from '@/components/Card'
import { goHome } from '@/components/GoHome'
import { View } from '@/components/primitives'
import { Screen } from '@/components/Screen'
import { Gate } from '@/features/gate/Gate'
import { useAutoLock } from '@/features/gate/useAutoLock'
import { Lapis } from '@/features/guide/Lapis'
import { useTranslation } from '@/i18n'
import { sizes } from '@lapis/theme'
import { useState, type ReactNode } from 'react'
import { SettingsPages } from './SettingsPages'

/** Everything behind the gate is a page of this one screen, so no link leads past it and leaving closes it. */
export function SettingsScreen(): ReactNode {
  const { t } = useTranslation()
  const [open, setOpen] = useState(false)
  const watched = useAutoLock(open, () => setOpen(false))
  if (open) {
    return (
      <View className="flex-1" {...watched}>
        <SettingsPages />
      </View>
    )
  }
  return (
    <Screen title={t('gate.title')} onBack={goHome}>
      <Card>
        <Gate onPassed={() => setOpen(true)} />
      </Card>
      <View className="grow items-center justify-center">
        <Lapis mood="resting" size={sizes.guide.large} />
      </View>
    </Screen>
  )
}
