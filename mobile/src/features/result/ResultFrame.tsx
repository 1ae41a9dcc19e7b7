import { useAppearance } from '@/components/appearance'
import { AppText, Heading } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Icon } from '@/components/Icon'
import type { IconName } from '@/components/icons'
import { View } from '@/components/primitives'
import { Screen } from '@/components/Screen'
import { italianOf } from '@/content/chunks'
import { Guide } from '@/features/guide/Guide'
import { useAutoRead } from '@/features/guide/useAutoRead'
import { VoiceButton } from '@/features/guide/VoiceButton'
import { useTranslation } from '@/i18n'
import type { LapisKey } from '@/i18n/keys'
import { announce } from '@/services/accessibility'
import type { Mood } from '@lapis/rules'
import { useEffect, type ReactNode } from 'react'

export interface ResultAction {
  testID: string
  label: string
  description?: string
  icon: IconName
  onPress: () => void
}

interface Props {
  title: string
  mood: Mood
  /** The keys of what Lapis says. */
  lines: LapisKey[]
  /** Italian that he says after his first line. */
  rule?: string
  points: number
  score?: ReactNode
  /** Names the next step, under Lapis. */
  next?: ReactNode
  /** The first is the one that Lapis suggests. */
  actions: [ResultAction, ...ResultAction[]]
  children?: ReactNode
}

/** Only displays: everything here was credited when the last item ended. */
export function ResultFrame({
  title,
  mood,
  lines,
  rule,
  points,
  score,
  next,
  actions,
  children,
}: Props): ReactNode {
  const { t } = useTranslation()
  const { width } = useAppearance()
  const speech = lines.flatMap((line, index) => [italianOf(line), ...(index === 0 && rule ? [rule] : [])])
  useAutoRead('result', speech, { effect: 'finished' })
  const said = lines.map((line) => t(line)).join(' ')
  useEffect(() => announce(said), [said])
  const [suggested, ...others] = actions
  return (
    <Screen
      title={title}
      header={<VoiceButton texts={speech} />}
      footer={<Button tone="go" {...suggested} />}
    >
      <View className="grow justify-center gap-3">
        <Card>
          <View className="items-center gap-1">
            <Heading size="title">{t('result.title')}</Heading>
            {score}
            <View
              accessible
              role="img"
              aria-label={t('common.points', { count: points })}
              testID="result-points"
              className="flex-row items-center gap-2"
            >
              <Icon name="points" size="large" color="sky-deep" />
              <AppText size="display" heavy color="sky-deep" language="it">{`+${points}`}</AppText>
            </View>
          </View>
        </Card>
        <Guide mood={mood} size="large">
          {lines.map((line, index) => (
            <AppText key={line} heavy={index === 0}>
              {t(line)}
            </AppText>
          ))}
        </Guide>
        {next}
      </View>
      <View className="flex-row flex-wrap gap-2">
        {others.map((action) => (
          <Button key={action.testID} style={{ flexGrow: 1, maxWidth: width }} {...action} />
        ))}
      </View>
      {children}
    </Screen>
  )
}
