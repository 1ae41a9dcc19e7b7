import type { Item } from '@lapis/curriculum'
import { drawAssessment, finalTopics, reviewTopics } from '../assessment'
import { levelProgress, type TopicRef } from '../progress'
import type { Random } from '../random'
import type { Learner } from '../saved/state'
import { dealSession } from '../session/dealing'
import type { Plan, Session } from '../session/record'
import { drawItems } from './draws'
import { startsWithLesson } from './mastery'
import { drawWarmup, warmupLevels } from './warmup'

/** The plan of a session that is saved. A game's never is. */
export type SavedPlan = Exclude<Plan, { kind: 'game' }>

interface Start {
  id: string
  profileId: string
  learner: Learner
  topics: TopicRef[]
  today: string
  random: Random
}

interface Drawing {
  /** The topics whose items the draw needs, so that no others have to be loaded. */
  topicIds: string[]
  draw: (items: Item[]) => Item[]
}

function drawingFor(plan: SavedPlan, { learner, topics, today, random }: Start): Drawing {
  const assess = (topicIds: string[]): Drawing => ({
    topicIds,
    draw: (items) => drawAssessment(topicIds, items, learner.progress, random),
  })
  switch (plan.kind) {
    case 'topic': {
      const history = levelProgress(learner.draws, plan.topicId, plan.level)
      const poolIn = (items: Item[]): Item[] => items.filter(({ level }) => level === plan.level)
      return { topicIds: [plan.topicId], draw: (items) => drawItems(poolIn(items), history, random) }
    }
    case 'warmup': {
      const levels = warmupLevels(learner, topics, today)
      const topicIds = levels.map(({ topicId }) => topicId)
      return { topicIds, draw: (items) => drawWarmup(levels, items, random) }
    }
    case 'review':
      return assess(reviewTopics(topics, plan.grade, random))
    case 'final':
      return assess(finalTopics(topics, random))
  }
}

/** How a plan becomes a session: load the items of `topicIds`, and `deal` them. It gives null if none is due. */
export function prepareSession(
  plan: SavedPlan,
  start: Start,
): { topicIds: string[]; deal: (items: Item[]) => Session | null } {
  const { id, profileId, learner, random } = start
  const { topicIds, draw } = drawingFor(plan, start)
  const deal = (items: Item[]): Session | null => {
    const drawn = draw(items)
    if (drawn.length === 0) return null
    const session = dealSession({ ...plan, id, profileId }, drawn, random)
    return plan.kind === 'topic' && startsWithLesson(learner.mastery, plan)
      ? { ...session, lessonAt: 0 }
      : session
  }
  return { topicIds: [...new Set(topicIds)], deal }
}
