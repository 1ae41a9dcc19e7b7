import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { View } from '@/components/primitives'
import { Screen } from '@/components/Screen'
import { Tappable } from '@/components/Tappable'
import { useTranslation } from '@/i18n'
import type { Worksheet } from '@lapis/curriculum'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { FilterCard } from './FilterCard'
import { matching, useFilters } from './filters'

function SheetButton({ sheet: { id, titleKey, difficulty } }: { sheet: Worksheet }): ReactNode {
  const { t } = useTranslation()
  const level = t('common.level', { level: difficulty })
  return (
    <Tappable
      testID={`worksheet-${id}`}
      label={`${t(titleKey)}, ${level}`}
      tone="chosen"
      className="px-2"
      style={{ flexGrow: 1, maxWidth: '100%' }}
      onPress={() => router.navigate(`/worksheet/${id}`)}
    >
      <AppText heavy centered>
        {level}
      </AppText>
    </Tappable>
  )
}

export function WorksheetsScreen(): ReactNode {
  const { t } = useTranslation()
  const sheets = matching(useFilters()[0])
  const titleKeys = [...new Set(sheets.map(({ titleKey }) => titleKey))]
  return (
    <Screen title={t('tabs.worksheets')}>
      <FilterCard />
      {titleKeys.map((titleKey) => (
        <Card key={titleKey} title={t(titleKey)}>
          <View className="flex-row flex-wrap gap-1.5">
            {sheets
              .filter((sheet) => sheet.titleKey === titleKey)
              .map((sheet) => (
                <SheetButton key={sheet.id} sheet={sheet} />
              ))}
          </View>
        </Card>
      ))}
    </Screen>
  )
}
