// A simulated child, who plays the real content through the real rules.
import { hasTwoAnswers, traitsOf, type Grade, type Item, type Topic } from '@lapis/curriculum'
import {
  countPlaced,
  currentOutcome,
  daysAfter,
  judge,
  NOTHING_SAVED,
  prepareSession,
  reduce,
  shuffled,
  solutionOf,
  stepAtHome,
  type AppEvent,
  type Journey,
  type Learner,
  type Move,
  type Placement,
  type Random,
  type SavedPlan,
  type Saved,
  type Session,
} from '@lapis/rules'

export interface Content {
  topics: Topic[]
  items: Item[]
}

/** How a child answers an item on the first try. */
export type Habit = (item: Item, random: Random) => Placement

export const knowing: Habit = solutionOf

/** Any complete answer, each as likely as another. A sort leaves no group empty. */
export const guessing: Habit = (item, random) => {
  if (traitsOf(item).place !== 'group') return shuffled(solutionOf(item), random)
  const groups = item.options.map(() => Number(random() < 0.5))
  return new Set(groups).size === 2 ? groups : guessing(item, random)
}

export const failing: Habit = (item, random) => {
  const guess = guessing(item, random)
  if (!judge(item, guess).correct) return guess
  // Where every tile is wanted, the only way to be wrong is to leave one out.
  const takesAll = traitsOf(item).tilesFromPrompt && countPlaced(guess) === item.options.length
  return takesAll ? guess.map((place, option) => (option === 0 ? null : place)) : failing(item, random)
}

export function rightAtRate(rate: number): Habit {
  return (item, random) => (random() < rate ? knowing : failing)(item, random)
}

/** Picks this text on every two-answer item that offers it, and guesses elsewhere. */
export function alwaysAnswering(text: string): Habit {
  return (item, random) => {
    const option = item.options.findIndex((candidate) => candidate.toLowerCase() === text)
    if (!hasTwoAnswers(item) || option < 0) return guessing(item, random)
    return item.options.map((_, index) => (index === option ? 0 : null))
  }
}

export class SimulatedChild {
  saved: Saved = NOTHING_SAVED
  today = '2020-01-01'
  private lastId = 0
  private readonly newId = (): string => `${this.id}-${++this.lastId}`
  private readonly itemsByTopic = new Map<string, Item[]>()

  constructor(
    private readonly content: Content,
    private readonly random: Random,
    readonly startGrade: Grade = 1,
    readonly id = 'child',
  ) {
    this.dispatch({ type: 'profileCreated', id, fields: { name: 'Gio', avatarColor: 0, startGrade } })
  }

  get learner(): Learner {
    return this.saved.learners[this.id]!
  }

  get journey(): Journey {
    return { ...this.learner, topics: this.content.topics, startGrade: this.startGrade, today: this.today }
  }

  /** What Home shows in green. */
  get green(): SavedPlan {
    return stepAtHome(this.journey).plan as SavedPlan
  }

  sleep(days = 1): void {
    this.today = daysAfter(this.today, days)
  }

  /** Plays a whole session. The second try is always right. */
  play(plan: SavedPlan, habit: Habit): Session {
    const { learner, today, random, id: profileId } = this
    const start = { id: this.newId(), profileId, learner, topics: this.content.topics, today, random }
    const { topicIds, deal } = prepareSession(plan, start)
    const items = topicIds.flatMap((topicId) => this.itemsOf(topicId))
    const session = deal(items)!
    this.dispatch({ type: 'sessionStarted', profileId, session })
    for (const itemId of session.itemIds) {
      const item = items.find(({ id }) => id === itemId)!
      const move = (move: Move): void =>
        this.dispatch({ type: 'played', profileId, sessionId: session.id, item, move })
      const answer = (placed: Placement): void => {
        this.learner.session!.placed.forEach((place, option) => {
          if (place !== null) move({ type: 'drop', option, place: null })
        })
        placed.forEach((place, option) => {
          if (place === null) return
          move(traitsOf(item).place === 'picked' ? { type: 'tap', option } : { type: 'drop', option, place })
        })
        move({ type: 'check' })
      }
      if (this.learner.session!.lessonAt !== null) move({ type: 'lesson', at: null })
      answer(habit(item, random))
      if (!currentOutcome(this.learner.session!)) answer(solutionOf(item))
      move({ type: 'next' })
    }
    if (this.learner.session!.status !== 'done') throw new Error(`Stuck on ${session.itemIds.join()}`)
    return this.learner.session!
  }

  private itemsOf(topicId: string): Item[] {
    const items =
      this.itemsByTopic.get(topicId) ?? this.content.items.filter((item) => item.topicId === topicId)
    this.itemsByTopic.set(topicId, items)
    return items
  }

  private dispatch(event: AppEvent): void {
    const { today: date, content, newId } = this
    this.saved = reduce(this.saved, event, {
      at: `${date}T16:00:00.000Z`,
      date,
      topics: content.topics,
      newId,
    })
  }
}
