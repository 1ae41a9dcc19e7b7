import { TOPICS } from '@/content/catalog'
import { usePacks } from '@/content/packs'
import { ResultFrame } from '@/features/session/ResultFrame'
import { GoHome } from '@/features/shell/GoHome'
import { dispatchForLearner, useLearner } from '@/stores/saved'
import { GAMES, gameTopics, playedItems, suitsGame, type Game } from '@lapis/rules'
import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { leaveGame } from './game'
import { ItemGame } from './ItemGame'
import { MemoryGame } from './MemoryGame'

function Round({ game, onAgain }: { game: Game; onAgain: () => void }): ReactNode {
  const { t } = useTranslation()
  const progress = useLearner('progress')
  const [topicIds] = useState(() => gameTopics(TOPICS, game, progress, Math.random))
  const [points, setPoints] = useState(0)
  const [ended, setEnded] = useState(false)
  const packs = usePacks(topicIds)
  if (topicIds.length === 0) return <GoHome />
  if (!packs) return null
  if (ended) {
    return (
      <ResultFrame
        title={t(`games.${game}`)}
        mood="celebrating"
        lines={['lapis.result.game']}
        points={points}
        actions={[
          { testID: 'result-again', label: t('result.again'), icon: 'again', onPress: onAgain },
          { testID: 'result-games', label: t('tabs.games'), icon: 'games', onPress: leaveGame },
        ]}
      />
    )
  }
  const score = (earned: number, finished: boolean): void => {
    setPoints((sum) => sum + earned)
    dispatchForLearner({ type: 'gameScored', points: earned })
    if (finished) dispatchForLearner({ type: 'gameFinished' })
  }
  const items = playedItems(
    packs.flatMap((pack) => pack.items),
    progress,
  ).filter((item) => suitsGame(item, game))
  const Board = game === 'memory' ? MemoryGame : ItemGame
  return <Board items={items} onScore={score} onEnd={() => setEnded(true)} />
}

export function GameScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const [round, setRound] = useState(0)
  const game = GAMES.find((candidate) => candidate === id)
  return game ? (
    <Round key={`${game} ${round}`} game={game} onAgain={() => setRound(round + 1)} />
  ) : (
    <GoHome />
  )
}
