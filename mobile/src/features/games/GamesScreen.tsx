import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Icon } from '@/components/Icon'
import type { IconName } from '@/components/icons'
import { View } from '@/components/primitives'
import { Screen } from '@/components/Screen'
import { TOPICS } from '@/content/catalog'
import { planTitle } from '@/features/launch/titles'
import { useLauncher } from '@/features/launch/useLauncher'
import { useTranslation } from '@/i18n'
import { useLearner, useProfile } from '@/stores/saved'
import { GAMES, gameTopics, isPlayed, openingLevel, type Game } from '@lapis/rules'
import { router } from 'expo-router'
import type { ReactNode } from 'react'

const ICONS: Record<Game, IconName> = { articles: 'link', sort: 'sort', memory: 'cards' }

/** Names the level that opens a closed game, and leads to it. A new topic is met by way of its card. */
function WayIn({ game }: { game: Game }): ReactNode {
  const { t } = useTranslation()
  const [launch, dialog] = useLauncher()
  const progress = useLearner('progress')
  const plan = {
    kind: 'topic',
    ...openingLevel(TOPICS, game, progress, useProfile()?.startGrade ?? 1),
  } as const
  return (
    <>
      <AppText color="muted">{t('games.closed')}</AppText>
      <Button
        testID={`unlock-${game}`}
        icon="learn"
        label={planTitle(t, plan)}
        onPress={() =>
          isPlayed(progress, plan.topicId) ? launch(plan) : router.navigate(`/topic/${plan.topicId}`)
        }
      />
      {dialog}
    </>
  )
}

export function GamesScreen(): ReactNode {
  const { t } = useTranslation()
  const progress = useLearner('progress')
  return (
    <Screen title={t('tabs.games')}>
      {GAMES.map((game) => {
        return (
          <Card key={game} title={t(`games.${game}`)}>
            <View className="flex-row items-center gap-3">
              <Icon name={ICONS[game]} size="large" color="violet-deep" />
              <AppText>{t(`games.${game}.about`)}</AppText>
            </View>
            {gameTopics(TOPICS, game, progress, () => 0).length > 0 ? (
              <Button
                testID={`game-${game}`}
                tone="go"
                icon="play"
                label={t('games.play')}
                description={t(`games.${game}`)}
                onPress={() => router.navigate(`/game/${game}`)}
              />
            ) : (
              <WayIn game={game} />
            )}
          </Card>
        )
      })}
    </Screen>
  )
}
