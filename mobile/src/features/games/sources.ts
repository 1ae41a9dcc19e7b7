import { TOPICS, type TopicEntry } from '@/content/catalog'
import { LEVELS, type Grade, type Level } from '@lapis/curriculum'
import { playedLevels, shuffled, type Game, type TopicProgress } from '@lapis/rules'

const FEWEST_ROUNDS = 3
const MOST_TOPICS = 5

function roundsIn(topic: TopicEntry, game: Game, levels: readonly Level[]): number {
  return levels.reduce(
    (sum, level) => sum + (game === 'memory' ? FEWEST_ROUNDS : topic.rounds[game][level - 1]!),
    0,
  )
}

/** A few played topics to make a game from, or none while too little has been played. */
export function gameTopics(game: Game, progress: TopicProgress[], random: () => number): string[] {
  const offers = shuffled(TOPICS, random)
    .map((topic) => ({ id: topic.id, rounds: roundsIn(topic, game, playedLevels(progress, topic.id)) }))
    .filter(({ rounds }) => rounds > 0)
  const enough = offers.reduce((sum, { rounds }) => sum + rounds, 0) >= FEWEST_ROUNDS
  return enough ? offers.slice(0, MOST_TOPICS).map(({ id }) => id) : []
}

/** The topic nearest the child's grade whose first level opens the game. */
export function openingTopic(game: Game, grade: Grade): TopicEntry {
  return TOPICS.filter((topic) => roundsIn(topic, game, LEVELS.slice(0, 1)) >= FEWEST_ROUNDS).sort(
    (a, b) => Math.abs(a.grade - grade) - Math.abs(b.grade - grade),
  )[0]!
}
