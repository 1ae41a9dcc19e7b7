import { AppText } from '@/components/AppText'
import { Icon } from '@/components/Icon'
import { Stars } from '@/components/Meters'
import { View } from '@/components/primitives'
import { Tappable } from '@/components/Tappable'
import type { Level } from '@lapis/curriculum'
import { sizes } from '@lapis/theme'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

interface Props {
  level: Level
  stars: number
  suggested: boolean
  paused: boolean
  onPress: () => void
}

export function LevelButton({ level, stars, suggested, paused, onPress }: Props): ReactNode {
  const { t } = useTranslation()
  const note = t(paused ? 'topic.paused' : `topic.level.${level}`)
  return (
    <Tappable
      testID={`level-${level}`}
      label={`${t('common.level', { level })}, ${note}`}
      description={t('common.stars', { count: stars })}
      tone={suggested ? 'go' : 'plain'}
      radius="xl"
      className="flex-row flex-wrap gap-x-2 px-3 py-1"
      style={{ minHeight: sizes.button }}
      onPress={onPress}
    >
      <Icon name="play" color={suggested ? 'ink' : 'outline'} />
      <AppText size="title" heavy>
        {level}
      </AppText>
      <View className="max-w-full grow">
        <AppText size="label" heavy>
          {note}
        </AppText>
      </View>
      <View className="rounded-pill bg-white px-2 py-1">
        <Stars testID={`level-stars-${level}`} count={stars} />
      </View>
    </Tappable>
  )
}
