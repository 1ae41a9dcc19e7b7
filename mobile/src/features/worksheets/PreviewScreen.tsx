import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Choices } from '@/components/Choices'
import { Problem } from '@/components/Field'
import { View } from '@/components/primitives'
import { Screen } from '@/components/Screen'
import { GoHome } from '@/components/GoHome'
import { useTranslation } from '@/i18n'
import type { Worksheet } from '@lapis/curriculum'
import { router, useLocalSearchParams } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { Actions } from './Actions'
import { WORKSHEETS } from './filters'
import { Pages } from './Pages'
import { useSheet } from './useSheet'

function Preview({ sheet: { id, grade, difficulty, titleKey } }: { sheet: Worksheet }): ReactNode {
  const { t } = useTranslation()
  const { uri, status, setStatus, retry } = useSheet(id)
  const [withKey, setWithKey] = useState(true)
  return (
    <Screen
      title={t(titleKey)}
      onBack={() => router.dismissTo('/worksheets')}
      footer={<Actions handout={uri ? { uri, withKey } : undefined} title={t(titleKey)} />}
    >
      <AppText role="status" color="muted">
        {status === 'opening'
          ? t('worksheets.loading')
          : `${t('common.grade', { grade })} · ${t('common.level', { level: difficulty })}`}
      </AppText>
      <Choices
        label={t('worksheets.key')}
        choices={[
          { value: true, text: t('worksheets.withKey'), testID: 'sheet-with-key' },
          { value: false, text: t('worksheets.withoutKey'), testID: 'sheet-without-key' },
        ]}
        value={withKey}
        onChoose={setWithKey}
      />
      {status === 'failed' ? (
        <>
          <Problem testID="sheet-problem">{t('worksheets.openFailed')}</Problem>
          <Button testID="sheet-retry" icon="again" label={t('worksheets.retry')} onPress={retry} />
        </>
      ) : (
        <View testID="worksheet-preview" role="group" aria-label={t('worksheets.preview')} className="grow">
          {uri && <Pages uri={uri} onShown={() => setStatus('shown')} onFailed={() => setStatus('failed')} />}
        </View>
      )}
    </Screen>
  )
}

export function PreviewScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const sheet = WORKSHEETS.find((worksheet) => worksheet.id === id)
  return sheet ? <Preview key={id} sheet={sheet} /> : <GoHome />
}
