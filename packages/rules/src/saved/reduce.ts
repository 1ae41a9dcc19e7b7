import type { Profile } from '../records'
import { playerLevelFor } from '../session/scoring'
import { pointsEarned, reduceLearner } from './learner'
import {
  newLearner,
  type AppEvent,
  type DeviceEvent,
  type LearnerEvent,
  type Occasion,
  type ProfileFields,
  type Saved,
} from './state'

const DAMAGED_VALUES_KEPT = 10

/** A form may hand back the whole profile that it was opened with, and those points may be out of date. */
function editable({ name, avatarColor, startGrade }: ProfileFields): ProfileFields {
  return { name, avatarColor, startGrade }
}

function changeProfile(saved: Saved, id: string, changes: Partial<Profile>): Saved {
  return {
    ...saved,
    profiles: saved.profiles.map((profile) => (profile.id === id ? { ...profile, ...changes } : profile)),
  }
}

function onLearner(saved: Saved, profileId: string, event: LearnerEvent, occasion: Occasion): Saved {
  const profile = saved.profiles.find(({ id }) => id === profileId)
  const before = saved.learners[profileId]
  if (!profile || !before) return saved
  const after = reduceLearner(before, event, { ...occasion, profileId })
  const next = after === before ? saved : { ...saved, learners: { ...saved.learners, [profileId]: after } }
  const points = event.type === 'progressReset' ? 0 : profile.points + pointsEarned(before, after, event)
  return points === profile.points
    ? next
    : changeProfile(next, profileId, { points, playerLevel: playerLevelFor(points) })
}

function withoutProfile(saved: Saved, id: string): Saved {
  const profiles = saved.profiles.filter((profile) => profile.id !== id)
  const wasActive = saved.settings.activeProfileId === id
  return {
    profiles,
    settings: wasActive ? { ...saved.settings, activeProfileId: profiles[0]?.id ?? '' } : saved.settings,
    damage: saved.damage.filter(({ key }) => !key.endsWith(`:${id}`)),
    learners: Object.fromEntries(Object.entries(saved.learners).filter(([profileId]) => profileId !== id)),
  }
}

function onDevice(saved: Saved, event: DeviceEvent, { at }: Occasion): Saved {
  switch (event.type) {
    case 'profileCreated': {
      const { id } = event
      if (saved.profiles.some((profile) => profile.id === id)) return saved
      const fields = editable(event.fields)
      const firstIsPreReader = saved.profiles.length === 0 && fields.startGrade === 1
      return {
        ...saved,
        profiles: [...saved.profiles, { id, ...fields, createdAt: at, points: 0, playerLevel: 1 }],
        settings: { ...(firstIsPreReader && { autoRead: true }), ...saved.settings, activeProfileId: id },
        learners: { ...saved.learners, [id]: newLearner() },
      }
    }
    case 'profileEdited':
      return changeProfile(saved, event.id, editable(event.fields))
    case 'profileDeleted':
      return withoutProfile(saved, event.id)
    case 'settingsChanged':
      return { ...saved, settings: { ...saved.settings, ...event.changes } }
    case 'damageFound': {
      const found = { key: event.key, raw: event.raw, dismissed: false }
      return { ...saved, damage: [...saved.damage, found].slice(-DAMAGED_VALUES_KEPT) }
    }
    case 'damageDismissed':
      return { ...saved, damage: saved.damage.map((damage) => ({ ...damage, dismissed: true })) }
  }
}

/** The saved state after an event. What the event leaves alone keeps its identity, and so is not rewritten. */
export function reduce(saved: Saved, event: AppEvent, occasion: Occasion): Saved {
  return 'profileId' in event
    ? onLearner(saved, event.profileId, event, occasion)
    : onDevice(saved, event, occasion)
}
