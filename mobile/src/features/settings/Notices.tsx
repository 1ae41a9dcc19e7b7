import { Button } from '@/components/Button'
import { Problem } from '@/components/Field'
import { View } from '@/components/primitives'
import { dispatch, useSaved } from '@/stores/saved'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

export function Notices(): ReactNode {
  const { t } = useTranslation()
  const { saved, notSaved, newerData } = useSaved()
  const damaged = saved.damage.some(({ dismissed }) => !dismissed)
  if (!damaged && !notSaved && !newerData) return null
  return (
    <View testID="storage-notice" className="gap-2">
      {(newerData || notSaved) && (
        <Problem>{t(newerData ? 'settings.newerData' : 'settings.notSaved')}</Problem>
      )}
      {damaged && <Problem>{t('settings.damaged')}</Problem>}
      {damaged && (
        <Button
          testID="notice-dismiss"
          label={t('settings.dismiss')}
          onPress={() => dispatch({ type: 'damageDismissed' })}
        />
      )}
    </View>
  )
}
