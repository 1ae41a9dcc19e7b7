// The one rule behind every green button outside a session. docs/learning.md gives it as a table.
import { GRADES, LEVELS, type Grade, type Level } from '@lapis/curriculum'
import { levelProgress, topicsOfGrade, type LevelRef, type TopicRef } from '../progress'
import type { Learner } from '../saved/state'
import { unfinished } from '../session/plans'
import type { Plan } from '../session/record'
import { completion, isLearned, needsLessonAgain, restsOnDay } from './mastery'
import type { Mastery } from './record'
import { isAssessmentOpen, lastResult, topicsBefore, type AssessmentPlan } from './reviews'
import { warmupLevels } from './warmup'

/** Why a step is suggested. Lapis has a sentence for each. */
export type Reason =
  | 'resume'
  | 'new'
  | 'harder'
  | 'lowest'
  | 'again'
  | 'lesson'
  | 'known'
  | 'foundation'
  | 'change'
  | 'back'
  | 'review'
  | 'final'
  | 'warmup'

export interface Step {
  plan: Plan
  reason: Reason
}

/** All that the next step depends on. */
export interface Journey extends Pick<
  Learner,
  'progress' | 'mastery' | 'milestones' | 'results' | 'session'
> {
  topics: TopicRef[]
  startGrade: Grade
  /** The local day, as YYYY-MM-DD. */
  today: string
}

/** With levels set aside, a grade is left behind only if this share of it is learned. */
const SHARE_TO_MOVE_ON = 0.5

function stepTo({ topicId, level }: LevelRef, reason: Reason): Step {
  return { plan: { kind: 'topic', topicId, level }, reason }
}

function firstOf<T>(values: T[], stepOf: (value: T) => Step | undefined): Step | undefined {
  for (const value of values) {
    const step = stepOf(value)
    if (step) return step
  }
  return undefined
}

/** Answers questions about one journey. */
class Path {
  private readonly topicsById: Map<string, TopicRef>
  /** In order of play, without the topics that an update has removed. */
  private readonly played: Mastery[]
  private readonly playedByTopic = new Map<string, Mastery[]>()
  private readonly latest: Mastery | undefined

  constructor(private readonly journey: Journey) {
    this.topicsById = new Map(journey.topics.map((topic) => [topic.id, topic]))
    this.played = journey.mastery.filter(({ topicId }) => this.topicsById.has(topicId))
    for (const record of this.played)
      this.playedByTopic.set(record.topicId, [...this.levelsOf(record.topicId), record])
    this.latest = this.played.at(-1)
  }

  next(): Step {
    const { latest, played } = this
    const inTopic = ({ topicId }: LevelRef): Step | undefined => this.within(topicId)
    return (
      (latest && this.isUnderWay(latest) ? inTopic(latest) : undefined) ??
      (latest?.restedOn ? this.detour(latest) : undefined) ??
      firstOf(
        played.filter((record) => record.restedOn && !this.isResting(record)),
        inTopic,
      ) ??
      firstOf([...played].reverse(), inTopic) ??
      this.onwards() ??
      this.replay()
    )
  }

  /** A topic's lowest level that is not learned, unless that one is resting. */
  within(topicId: string): Step | undefined {
    const level = LEVELS.find((candidate) => !isLearned(this.record(topicId, candidate)))
    if (!level) return undefined
    const record = this.record(topicId, level)
    if (record && this.isResting(record)) return undefined
    return stepTo({ topicId, level }, this.reasonFor({ topicId, level }, record))
  }

  private levelsOf(topicId: string): Mastery[] {
    return this.playedByTopic.get(topicId) ?? []
  }

  private record(topicId: string, level: Level): Mastery | undefined {
    return levelProgress(this.levelsOf(topicId), topicId, level)
  }

  /** A rest lasts until its days are over and another level has been played. */
  private isResting(record: Mastery): boolean {
    return restsOnDay(record, this.journey.today) || (record.restedOn !== undefined && record === this.latest)
  }

  /** A level that is back from its rest doesn't interrupt the work of the same day. */
  private isUnderWay({ memory, run }: Mastery): boolean {
    return run !== undefined || memory?.on === this.journey.today
  }

  private reasonFor({ topicId, level }: LevelRef, record: Mastery | undefined): Reason {
    const { latest } = this
    if (latest?.topicId !== topicId) {
      if (latest?.restedOn === this.journey.today) return 'change'
      return this.playedByTopic.has(topicId) ? 'back' : 'new'
    }
    if (level < latest.level) return 'lowest'
    if (!record) return 'harder'
    if (needsLessonAgain(record)) return 'lesson'
    return record === latest ? 'again' : 'back'
  }

  /** Something that the child can do, in place of a level that has just been set aside. */
  private detour({ topicId, level }: LevelRef): Step | undefined {
    const bestKnown = (id: string, below: number): Mastery | undefined =>
      LEVELS.map((candidate) => this.record(id, candidate)).findLast(
        (record) => record && record.level < below && isLearned(record),
      )
    const easier = bestKnown(topicId, level)
    if (easier) return stepTo(easier, 'known')
    const foundations = this.topicsById.get(topicId)!.restsOn.filter((id) => this.topicsById.has(id))
    return firstOf(foundations, (id) => {
      const known = bestKnown(id, Infinity)
      const step = known ? stepTo(known, 'known') : this.within(id)
      return step && { ...step, reason: 'foundation' }
    })
  }

  /** An assessment that was taken ahead of time comes once more, when every level before it is learned. */
  private assessment(plan: AssessmentPlan): Step | undefined {
    const { results, mastery, topics } = this.journey
    const last = lastResult(results, plan)
    const due = !last || (last.early && completion(mastery, topicsBefore(plan, topics)) === 1)
    return due && isAssessmentOpen(plan, this.journey, topics) ? { plan, reason: plan.kind } : undefined
  }

  /** The topics after the child's place, that grade's Review, the higher grades, and last the lower ones. */
  private onwards(): Step | undefined {
    const { topics, mastery, startGrade } = this.journey
    const playedTopics = this.played.map(({ topicId }) => this.topicsById.get(topicId)!)
    // A detour to a lower grade doesn't move the child's place there.
    const place = playedTopics.findLast(({ grade }) => grade >= startGrade) ?? playedTopics.at(-1)
    const from = place?.grade ?? startGrade
    const isMostlyLearned = (grade: Grade): boolean =>
      completion(mastery, topicsOfGrade(topics, grade)) >= SHARE_TO_MOVE_ON
    const inGrade = (grade: Grade): Step | undefined => {
      const ofGrade = topicsOfGrade(topics, grade)
      const after = ofGrade.findIndex((topic) => topic === place) + 1
      const step = firstOf([...ofGrade.slice(after), ...ofGrade.slice(0, after)], ({ id }) => this.within(id))
      if (step || !isMostlyLearned(grade)) return step
      const final = grade === GRADES.at(-1) ? this.assessment({ kind: 'final' }) : undefined
      return this.assessment({ kind: 'review', grade }) ?? final
    }
    const ahead = GRADES.filter((grade) => grade >= from)
    const reach = ahead.find((grade) => !isMostlyLearned(grade)) ?? Infinity
    const behind = GRADES.filter((grade) => grade < from)
    return firstOf([...ahead.filter((grade) => grade <= reach), ...behind], inGrade)
  }

  /** With nothing left for today: the level that has waited longest, a learned one if there is any. */
  private replay(): Step {
    const others = this.played.filter((record) => record !== this.latest)
    const known = others.find(isLearned)
    if (known) return stepTo(known, 'known')
    return stepTo(others.find(({ level }) => level === LEVELS[0]) ?? this.latest!, 'back')
  }
}

/** The saved session if there is one, else what the child should do next. There always is a step. */
export function nextStep(journey: Journey): Step {
  const saved = unfinished(journey.session, journey.topics)
  return saved ? { plan: saved, reason: 'resume' } : new Path(journey).next()
}

/** On Home the day's warm-up comes before the next step, unless a session is waiting. */
export function stepAtHome(journey: Journey): Step {
  const step = nextStep(journey)
  const warmupFirst =
    step.reason !== 'resume' && warmupLevels(journey, journey.topics, journey.today).length > 0
  return warmupFirst ? { plan: { kind: 'warmup' }, reason: 'warmup' } : step
}

/**
 * The green step on a topic's card. It is the next step wherever that lies in this topic. A child who has opened
 * some other topic gets what the same rule gives inside it, or the next step while that level is resting.
 */
export function stepOnCard(journey: Journey, topicId: string): Step {
  const step = nextStep(journey)
  if (step.plan.kind === 'topic' && step.plan.topicId === topicId) return step
  const own = new Path(journey).within(topicId)
  if (own) return own
  if (!LEVELS.every((level) => isLearned(levelProgress(journey.mastery, topicId, level)))) return step
  const stars = (level: Level): number => levelProgress(journey.progress, topicId, level)?.bestStars ?? 0
  return stepTo({ topicId, level: LEVELS.reduce((a, b) => (stars(b) < stars(a) ? b : a)) }, 'known')
}

/** The topic that the next step needs first. For an assessment it is the first topic of its grade. */
export function topicAhead(journey: Journey): string {
  const { plan } = new Path(journey).next()
  return plan.kind === 'topic' ? plan.topicId : topicsBefore(plan as AssessmentPlan, journey.topics)[0]!.id
}
