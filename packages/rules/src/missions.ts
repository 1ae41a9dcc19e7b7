import { allPlayed, type TopicRef } from './progress'
import type { Mission, TopicProgress } from './records'

const TARGETS: Record<Mission['kind'], number> = { sessions: 2, stars: 3, newTopic: 1, game: 1 }
const MISSIONS_PER_DAY = 3
const DAYS_KEPT = 14

export type Work = Partial<Record<Mission['kind'], number>>

/** Games open once any topic is played. While both kinds can be completed, the days alternate. */
function thirdKind(progress: TopicProgress[], topics: TopicRef[], date: string): Mission['kind'] {
  if (progress.length === 0) return 'newTopic'
  if (allPlayed(progress, topics)) return 'game'
  return Number(date.slice(-2)) % 2 === 0 ? 'game' : 'newTopic'
}

export function missionsOn(missions: Mission[], date: string): Mission[] {
  return missions.filter((mission) => mission.date === date)
}

interface MissionDay {
  profileId: string
  date: string
  progress: TopicProgress[]
  topics: TopicRef[]
  newId: () => string
}

/** The missions with that day's set made sure of. A whole set is reused, so a clock set back adds none. */
export function withMissionsFor(
  missions: Mission[],
  { profileId, date, progress, topics, newId }: MissionDay,
): Mission[] {
  const existing = missionsOn(missions, date)
  if (existing.length >= MISSIONS_PER_DAY) return missions
  const has = (kind: Mission['kind']): boolean => existing.some((mission) => mission.kind === kind)
  const third = (['newTopic', 'game'] as const).find(has) ?? thirdKind(progress, topics, date)
  const added = (['sessions', 'stars', third] as const)
    .filter((kind) => !has(kind))
    .map((kind): Mission => ({
      id: newId(),
      profileId,
      kind,
      target: TARGETS[kind],
      progress: 0,
      date,
      state: 'open',
    }))
  return [...missions, ...added].slice(-MISSIONS_PER_DAY * DAYS_KEPT)
}

export function creditMissions(missions: Mission[], date: string, work: Work): Mission[] {
  return missions.map((mission) => {
    if (mission.date !== date) return mission
    const progress = Math.min(mission.target, mission.progress + (work[mission.kind] ?? 0))
    return { ...mission, progress, state: progress === mission.target ? 'done' : 'open' }
  })
}
