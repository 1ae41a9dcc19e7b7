// The measures of docs/learning.md. They show how the rules behave, and nothing about real children.
import { GRADES, hasTwoAnswers, LEVELS, type Item } from '@lapis/curriculum'
import {
  answerText,
  isLearned,
  levelProgress,
  planKey,
  type LevelRef,
  type Random,
  type SavedPlan,
} from '@lapis/rules'
import {
  alwaysAnswering,
  failing,
  guessing,
  knowing,
  rightAtRate,
  SimulatedChild,
  type Content,
  type Habit,
} from './child'

/** A warm-up and three more, or four on a day without one. */
const SESSIONS_A_DAY = 4

export interface Rates {
  levels: number
  mean: number
  highest: LevelRef & { rate: number }
}

interface Pool extends LevelRef {
  items: Item[]
}

export class Simulation {
  private readonly pools: Pool[]

  constructor(
    private readonly content: Content,
    private readonly random: Random,
  ) {
    this.pools = content.topics.flatMap(({ id }) =>
      LEVELS.map((level) => ({
        topicId: id,
        level,
        items: content.items.filter((item) => item.topicId === id && item.level === level),
      })),
    )
  }

  guessers(children: number): Rates {
    return this.learnedWithin(3, children, this.pools, () => guessing)
  }

  /** On levels where a third of the items or more have two answers, each child sticks to one item's answer. */
  oneAnswerers(children: number): Rates {
    const twoAnswer = this.pools.filter(({ items }) => items.filter(hasTwoAnswers).length * 3 >= items.length)
    return this.learnedWithin(3, children, twoAnswer, ({ items }) => {
      const answers = items.filter(hasTwoAnswers).map(answerText)
      return alwaysAnswering(answers[Math.floor(this.random() * answers.length)]!)
    })
  }

  knowers(children: number): Rates {
    return this.learnedWithin(2, children, this.pools, () => rightAtRate(0.9))
  }

  /** Children of every grade who fail everything, at one, four and twelve sessions a day. Warm-ups break no run. */
  failers(days: number): { sessions: number; harder: number; longestRun: number } {
    const found = { sessions: 0, harder: 0, longestRun: 0 }
    for (const grade of GRADES) {
      for (const sessionsADay of [1, SESSIONS_A_DAY, 12]) {
        const child = new SimulatedChild(this.content, this.random, grade)
        const led: SavedPlan[] = []
        for (let day = 0; day < days; day++, child.sleep()) {
          if (child.green.kind === 'warmup') child.play(child.green, failing)
          for (let count = 0; count < sessionsADay; count++)
            led.push(child.play(child.green, failing) as SavedPlan)
        }
        let run = 0
        led.forEach((plan, index) => {
          run = index > 0 && planKey(plan) === planKey(led[index - 1]!) ? run + 1 : 1
          found.longestRun = Math.max(found.longestRun, run)
          const topic = plan.kind === 'topic' && plan.level === 1 && this.topicOf(plan.topicId)
          if (!topic || topic.grade > grade) found.harder++
        })
        found.sessions += led.length
      }
    }
    return found
  }

  /** For each miss of children who follow green daily: the days until a later day's session holds its level. */
  daysUntilMetAgain(days: number): number[] {
    return [0.5, 0.7, 0.9].flatMap((rate) =>
      GRADES.flatMap((grade) => {
        const child = new SimulatedChild(this.content, this.random, grade)
        const waits: number[] = []
        let pending: (LevelRef & { day: number })[] = []
        for (let day = 0; day < days; day++, child.sleep()) {
          for (let count = 0; count < SESSIONS_A_DAY; count++) {
            const { firstTries } = child.play(child.green, rightAtRate(rate))
            const met = pending.filter(
              (miss) => miss.day < day && levelProgress(firstTries, miss.topicId, miss.level),
            )
            waits.push(...met.map((miss) => day - miss.day))
            // The final asks grades that the child never played, and those stay out of the warm-up.
            const misses = firstTries
              .filter(
                ({ right, topicId, level }) =>
                  !right && levelProgress(child.learner.progress, topicId, level),
              )
              .map((miss) => ({ ...miss, day }))
            pending = [...pending.filter((miss) => !met.includes(miss)), ...misses]
          }
        }
        // A miss that is still waiting counts with the least that it will have waited.
        return [...waits, ...pending.map((miss) => days - miss.day)]
      }),
    )
  }

  /** Where green leads a child who knows everything, up to the final, and where the curriculum says it should. */
  fullPath(): { followed: string[]; expected: string[] } {
    const expected = GRADES.flatMap((grade): SavedPlan[] => [
      ...this.pools
        .filter(({ topicId }) => this.topicOf(topicId).grade === grade)
        .map(({ topicId, level }) => ({ kind: 'topic' as const, topicId, level })),
      { kind: 'review', grade },
    ]).concat({ kind: 'final' })
    const child = new SimulatedChild(this.content, this.random)
    const followed: string[] = []
    for (let count = 1; followed.length < expected.length; count++) {
      const session = child.play(child.green, knowing)
      if (session.kind !== 'warmup') followed.push(planKey(session))
      if (count % SESSIONS_A_DAY === 0) child.sleep()
    }
    return { followed, expected: expected.map(planKey) }
  }

  private topicOf(topicId: string): Content['topics'][number] {
    return this.content.topics.find(({ id }) => id === topicId)!
  }

  private learnedWithin(
    sessions: number,
    children: number,
    pools: Pool[],
    habitOn: (pool: Pool) => Habit,
  ): Rates {
    const rates = pools.map((pool) => {
      const { topicId, level, items } = pool
      const learns = (): boolean => {
        const child = new SimulatedChild({ topics: [this.topicOf(topicId)], items }, this.random)
        const habit = habitOn(pool)
        return Array.from({ length: sessions }).some(() => {
          child.play({ kind: 'topic', topicId, level }, habit)
          return isLearned(child.learner.mastery[0])
        })
      }
      return { topicId, level, rate: Array.from({ length: children }).filter(learns).length / children }
    })
    return {
      levels: rates.length,
      mean: rates.reduce((sum, { rate }) => sum + rate, 0) / rates.length,
      highest: rates.reduce((highest, other) => (other.rate > highest.rate ? other : highest)),
    }
  }
}
