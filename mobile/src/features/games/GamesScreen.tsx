import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Icon } from '@/components/Icon'
import type { IconName } from '@/components/icons'
import { View } from '@/components/primitives'
import { Screen } from '@/components/Screen'
import { TOPICS } from '@/content/catalog'
import { useLearner, useProfile } from '@/stores/saved'
import { GAMES, gameTopics, openingTopic, type Game } from '@lapis/rules'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

const ICONS: Record<Game, IconName> = { articles: 'link', sort: 'sort', memory: 'cards' }

export function GamesScreen(): ReactNode {
  const { t } = useTranslation()
  const progress = useLearner('progress')
  const grade = useProfile()?.startGrade ?? 1
  return (
    <Screen cue title={t('tabs.games')}>
      {GAMES.map((game) => {
        const topic = openingTopic(TOPICS, game, grade)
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
              <>
                <AppText color="muted">{t('games.closed')}</AppText>
                <Button
                  testID={`unlock-${game}`}
                  icon="learn"
                  label={t(topic.titleKey)}
                  onPress={() => router.navigate(`/topic/${topic.id}`)}
                />
              </>
            )}
          </Card>
        )
      })}
    </Screen>
  )
}
