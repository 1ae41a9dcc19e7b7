import { textWidth, useAppearance } from '@/components/appearance'
import { AppText } from '@/components/AppText'
import { Icon } from '@/components/Icon'
import { Stars } from '@/components/Meters'
import { View } from '@/components/primitives'
import { Tappable } from '@/components/Tappable'
import { useTranslation } from '@/i18n'
import { LEVELS, type Level } from '@lapis/curriculum'
import { spacing } from '@lapis/theme'
import type { ReactNode } from 'react'

interface Props {
  level: Level
  stars: number
  suggested: boolean
  paused: boolean
  onPress: () => void
}

/** One of three that stand side by side. A name with no room is left to the screen reader. */
export function LevelButton({ level, stars, suggested, paused, onPress }: Props): ReactNode {
  const { t } = useTranslation()
  const look = useAppearance()
  const width = Math.floor((look.width - spacing[2] * (LEVELS.length - 1)) / LEVELS.length)
  const note = t(paused ? 'topic.paused' : `topic.level.${level}`)
  const names = [t('topic.paused'), ...LEVELS.map((each) => t(`topic.level.${each}`))]
  const named =
    look.height >= 500 && names.every((name) => textWidth(look, name, 'caption', true) <= width - spacing[2])
  return (
    <Tappable
      testID={`level-${level}`}
      label={`${t('common.level', { level })}, ${note}`}
      description={t('common.stars', { count: stars })}
      tone={suggested ? 'go' : 'plain'}
      radius="lg"
      className="pb-1"
      style={{ width }}
      onPress={onPress}
    >
      <View className="flex-row items-center gap-1.5">
        <Icon name="play" color={suggested ? 'ink' : 'outline'} />
        <AppText size="answer" heavy>
          {level}
        </AppText>
      </View>
      {named && (
        <AppText size="caption" heavy>
          {note}
        </AppText>
      )}
      <View className="rounded-pill bg-white px-1.5 py-0.5">
        <Stars testID={`level-stars-${level}`} count={stars} size="small" />
      </View>
    </Tappable>
  )
}
