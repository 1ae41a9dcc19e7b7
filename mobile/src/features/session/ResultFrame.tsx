import { useAppearance } from '@/components/appearance'
import { AppText, Heading } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Icon } from '@/components/Icon'
import type { IconName } from '@/components/icons'
import { View } from '@/components/primitives'
import { Screen } from '@/components/Screen'
import { useSettling } from '@/components/useSettling'
import { italianOf } from '@/content/packs'
import { Guide } from '@/features/guide/Guide'
import { useAutoRead } from '@/features/guide/useAutoRead'
import { VoiceButton } from '@/features/guide/VoiceButton'
import { announce } from '@/services/access'
import type { Mood } from '@lapis/rules'
import { useEffect, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

export interface ResultAction {
  testID: string
  label: string
  icon: IconName
  onPress: () => void
}

interface Props {
  title: string
  mood: Mood
  /** The keys of what Lapis says. */
  lines: string[]
  /** Italian that he says after his first line. */
  rule?: string
  points: number
  score?: ReactNode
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
  actions,
  children,
}: Props): ReactNode {
  const { t } = useTranslation()
  const { width } = useAppearance()
  const settling = useSettling('result')
  const speech = lines.flatMap((line, index) => [italianOf(line), ...(index === 0 && rule ? [rule] : [])])
  useAutoRead('result', speech, 'finished')
  const said = lines.map((line) => t(line)).join(' ')
  useEffect(() => announce(said), [said])
  const [suggested, ...others] = actions
  return (
    <Screen
      cue
      title={title}
      header={<VoiceButton texts={speech} />}
      footer={<Button tone="go" disabled={settling} {...suggested} />}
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
        {children}
      </View>
      <View className="flex-row flex-wrap gap-2">
        {others.map((action) => (
          <Button
            key={action.testID}
            disabled={settling}
            style={{ flexGrow: 1, maxWidth: width }}
            {...action}
          />
        ))}
      </View>
    </Screen>
  )
}
