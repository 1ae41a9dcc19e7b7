import { useAppearance } from '@/components/appearance'
import { AppText } from '@/components/AppText'
import { Icon } from '@/components/Icon'
import { ProgressBar } from '@/components/Meters'
import { Picture } from '@/components/Picture'
import { View } from '@/components/primitives'
import { Tappable } from '@/components/Tappable'
import { gradePicture } from '@/content/catalog'
import { useTranslation } from '@/i18n'
import { useCompletion } from '@/stores/useCompletion'
import type { Grade } from '@lapis/curriculum'
import { sizes } from '@lapis/theme'
import { router } from 'expo-router'
import type { ReactNode } from 'react'

export function GradeCard({ grade }: { grade: Grade }): ReactNode {
  const { t } = useTranslation()
  const { zoom } = useAppearance()
  const shares = useCompletion(grade)
  const title = t('common.grade', { grade })
  return (
    <Tappable
      testID={`grade-${grade}`}
      label={title}
      description={t('progress.completed', { percent: Math.round(shares.share * 100) })}
      radius="lg"
      className="flex-row gap-3 p-3"
      onPress={() => router.navigate(`/grade/${grade}`)}
    >
      <Picture picture={gradePicture(grade)} size={sizes.picture.normal * zoom} />
      <View className="flex-1 items-start gap-1">
        <AppText size="label" heavy>
          {title}
        </AppText>
        <ProgressBar {...shares} />
      </View>
      <Icon name="forward" color="outline" />
    </Tappable>
  )
}
