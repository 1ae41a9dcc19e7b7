import { useAppearance } from '@/components/appearance'
import { AppText } from '@/components/AppText'
import { ItalianText } from '@/components/ItalianText'
import { Picture } from '@/components/Picture'
import { View } from '@/components/primitives'
import type { Topic } from '@lapis/curriculum'
import { sizes } from '@lapis/theme'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

export function Example({ topic }: { topic: Topic }): ReactNode {
  const { t } = useTranslation()
  const { zoom } = useAppearance()
  return (
    <View className="rounded-md bg-amber-soft px-3 py-2">
      <View className="flex-row items-center gap-2">
        <Picture picture={topic.picture} size={sizes.icon.normal * zoom} />
        <AppText size="caption" heavy color="amber-deep">
          {t('topic.example')}
        </AppText>
      </View>
      <ItalianText size="label" heavy>
        {topic.exampleIt}
      </ItalianText>
    </View>
  )
}

export function RuleText({ topic }: { topic: Topic }): ReactNode {
  return (
    <ItalianText testID="rule" size="body">
      {topic.explanationIt}
    </ItalianText>
  )
}
