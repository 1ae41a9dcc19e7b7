import { Button } from '@/components/Button'
import { Problem } from '@/components/Field'
import { View } from '@/components/primitives'
import { UnreadNotice } from '@/features/profiles/UnreadNotice'
import { useTranslation } from '@/i18n'
import { dispatch, useSaved } from '@/stores/saved'
import { lossesOf } from '@lapis/rules'
import type { ReactNode } from 'react'

export function Notices(): ReactNode {
  const { t } = useTranslation()
  const { saved, unread, notSaved, newerData } = useSaved()
  const damaged = saved.damage.some(({ dismissed }) => !dismissed)
  if (!damaged && !unread && !notSaved && !newerData) return null
  const losses = lossesOf(saved).map(({ part, name }) => t(`storage.lost.${part}`, { name }))
  return (
    <View testID="storage-notice" className="gap-2">
      <UnreadNotice />
      {(newerData || notSaved) && (
        <Problem>{t(newerData ? 'settings.newerData' : 'settings.notSaved')}</Problem>
      )}
      {damaged && (
        <>
          <Problem>{[t('storage.damaged'), ...new Set(losses)].join('\n')}</Problem>
          <Button
            testID="notice-dismiss"
            label={t('settings.dismiss')}
            onPress={() => dispatch({ type: 'damageDismissed' })}
          />
        </>
      )}
    </View>
  )
}
