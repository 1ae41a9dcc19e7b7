import { profileRecord, type Damage, type Profile } from '../records'
import { fieldsOf } from '../saved/shapes'
import type { Learner } from '../saved/state'
import { playerLevelFor, POINTS, POINTS_PER_LEVEL, starsFor } from '../session/scoring'

const profileFields = fieldsOf(profileRecord)

function fewestFirstTries(stars: number): number {
  let firstTries = 0
  while (starsFor(firstTries) < stars) firstTries++
  return firstTries
}

/** The points that the child must at least have earned, to reach this level and these stars and scores. */
function provenPoints({ progress, results }: Learner, playerLevel = 1): number {
  const firstTries = [
    ...progress.map(({ bestStars }) => fewestFirstTries(bestStars)),
    ...results.map(({ score }) => score),
  ].reduce((sum, count) => sum + count, 0)
  return Math.max(firstTries * POINTS.first, (playerLevel - 1) * POINTS_PER_LEVEL)
}

/** A valid profile from what is left of one, and the parts that had to be made up. */
export function rebuildProfile(
  remains: { id: string },
  learner: Learner,
): { profile: Profile; rebuilt: NonNullable<Damage['rebuilt']> } {
  const { id } = remains
  const sound = profileFields.salvage(remains).value
  const { name = '?', avatarColor = 0, startGrade = 1, createdAt = new Date(0).toISOString() } = sound
  const points = sound.points ?? provenPoints(learner, sound.playerLevel)
  const lost = { details: [sound.name, sound.avatarColor, sound.startGrade], points: [sound.points] }
  return {
    profile: { id, name, avatarColor, startGrade, createdAt, points, playerLevel: playerLevelFor(points) },
    rebuilt: (['details', 'points'] as const)
      .filter((part) => lost[part].some((field) => field === undefined))
      .map((part) => ({ profileId: id, part })),
  }
}
