import { TOPICS } from '@/content/catalog'
import { useChunks } from '@/content/chunks'
import { ResultFrame } from '@/features/result/ResultFrame'
import { GoHome } from '@/components/GoHome'
import { useTranslation } from '@/i18n'
import { dispatchForLearner, useLearner } from '@/stores/saved'
import { GAMES, gameTopics, playedItems, suitsGame, type Game } from '@lapis/rules'
import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { leaveGame } from './game'
import { ItemGame } from './ItemGame'
import { MemoryGame } from './MemoryGame'

function Round({ game, onAgain }: { game: Game; onAgain: () => void }): ReactNode {
  const { t } = useTranslation()
  const progress = useLearner('progress')
  const [topicIds] = useState(() => gameTopics(TOPICS, game, progress, Math.random))
  const [points, setPoints] = useState(0)
  const [ended, setEnded] = useState(false)
  const chunks = useChunks(topicIds)
  if (topicIds.length === 0) return <GoHome />
  if (!chunks) return null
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
  const ofTopics = chunks.flatMap((chunk) => chunk.items)
  // Memory asks no grammar, so it takes its words from all levels of a played topic: one level may have no pictures.
  const items = (game === 'memory' ? ofTopics : playedItems(ofTopics, progress)).filter((item) =>
    suitsGame(item, game),
  )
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
