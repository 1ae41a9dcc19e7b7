import { LEVELS, type Grade, type Level } from '@lapis/curriculum'
import type { Game } from './games'
import { levelProgress, playedLevels, type LevelRef, type TopicRef } from './progress'
import { shuffled, type Random } from './random'
import type { TopicProgress } from './records'

export interface GameSource extends TopicRef {
  /** For each game that is made of items, how many each level offers. */
  rounds: Record<Exclude<Game, 'memory'>, number[]>
}

const FEWEST_ROUNDS = 3
const MOST_TOPICS = 5

function roundsIn(topic: GameSource, game: Game, levels: readonly Level[]): number {
  return levels.reduce(
    (sum, level) => sum + (game === 'memory' ? FEWEST_ROUNDS : topic.rounds[game][level - 1]!),
    0,
  )
}

/** A few played topics to make a game from, or none while too little has been played. */
export function gameTopics(
  topics: GameSource[],
  game: Game,
  progress: TopicProgress[],
  random: Random,
): string[] {
  const offers = shuffled(topics, random)
    .map((topic) => ({ id: topic.id, rounds: roundsIn(topic, game, playedLevels(progress, topic.id)) }))
    .filter(({ rounds }) => rounds > 0)
  const enough = offers.reduce((sum, { rounds }) => sum + rounds, 0) >= FEWEST_ROUNDS
  return enough ? offers.slice(0, MOST_TOPICS).map(({ id }) => id) : []
}

/**
 * A level not yet played that would open the game, in the grade nearest the child's. It is a topic's first
 * unplayed level, so that a game never leads a child past one.
 */
export function openingLevel(
  topics: GameSource[],
  game: Game,
  progress: TopicProgress[],
  grade: Grade,
): LevelRef {
  const held = topics.reduce((sum, topic) => sum + roundsIn(topic, game, playedLevels(progress, topic.id)), 0)
  return [...topics]
    .sort((a, b) => Math.abs(a.grade - grade) - Math.abs(b.grade - grade))
    .flatMap((topic) => {
      const level = LEVELS.find((candidate) => !levelProgress(progress, topic.id, candidate))
      return level && held + roundsIn(topic, game, [level]) >= FEWEST_ROUNDS
        ? [{ topicId: topic.id, level }]
        : []
    })[0]!
}
