import type { Preferences, Profile } from '../records'
import { playerLevelFor } from '../session/scoring'
import { withinBounds } from './collections'
import { pointsEarned, reduceLearner } from './learner'
import {
  chosenPreferences,
  devicePreferences,
  newLearner,
  type AppEvent,
  type Child,
  type DeviceEvent,
  type LearnerEvent,
  type EventContext,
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

function onLearner(saved: Saved, profileId: string, event: LearnerEvent, context: EventContext): Saved {
  const profile = saved.profiles.find(({ id }) => id === profileId)
  const before = saved.learners[profileId]
  if (!profile || !before) return saved
  const after = reduceLearner(before, event, { ...context, profileId })
  const next =
    after === before ? saved : { ...saved, learners: { ...saved.learners, [profileId]: withinBounds(after) } }
  const points = event.type === 'progressReset' ? 0 : profile.points + pointsEarned(before, after, event)
  return points === profile.points
    ? next
    : changeProfile(next, profileId, { points, playerLevel: playerLevelFor(points) })
}

function languageInForce(saved: Saved): Partial<Preferences> {
  const { uiLanguage } = chosenPreferences(saved)
  return uiLanguage ? { uiLanguage } : {}
}

/** The first child also takes whatever a grown-up has already set on the device. */
function startingPreferences(saved: Saved, { startGrade }: ProfileFields): Partial<Preferences> {
  const inherited = saved.profiles.length === 0 ? devicePreferences(saved.settings) : languageInForce(saved)
  return { autoRead: startGrade === 1, ...inherited }
}

/** Adds a child, or replaces the one with the same id. */
function withChild(saved: Saved, { profile, learner }: Child): Saved {
  const known = saved.profiles.some(({ id }) => id === profile.id)
  return {
    ...(known
      ? changeProfile(saved, profile.id, profile)
      : { ...saved, profiles: [...saved.profiles, profile] }),
    learners: { ...saved.learners, [profile.id]: learner },
  }
}

function settingsAfterDelete(saved: Saved, id: string, next: Profile | undefined): Saved['settings'] {
  if (!next) return languageInForce(saved)
  return saved.settings.activeProfileId === id
    ? { ...saved.settings, activeProfileId: next.id }
    : saved.settings
}

function withoutProfile(saved: Saved, id: string): Saved {
  const profiles = saved.profiles.filter((profile) => profile.id !== id)
  return {
    profiles,
    settings: settingsAfterDelete(saved, id, profiles[0]),
    damage: saved.damage.filter(({ key }) => !key.endsWith(`:${id}`)),
    learners: Object.fromEntries(Object.entries(saved.learners).filter(([profileId]) => profileId !== id)),
  }
}

function onDevice(saved: Saved, event: DeviceEvent, { at }: EventContext): Saved {
  switch (event.type) {
    case 'profileCreated': {
      const { id } = event
      if (saved.profiles.some((profile) => profile.id === id)) return saved
      const profile = { id, ...editable(event.fields), createdAt: at, points: 0, playerLevel: 1 }
      const learner = { ...newLearner(), preferences: startingPreferences(saved, profile) }
      return {
        ...withChild(saved, { profile, learner }),
        settings: { ...saved.settings, activeProfileId: id },
      }
    }
    case 'profileEdited':
      return changeProfile(saved, event.id, editable(event.fields))
    case 'profileDeleted':
      return withoutProfile(saved, event.id)
    case 'settingsChanged':
      return { ...saved, settings: { ...saved.settings, ...event.changes } }
    case 'childrenRestored':
      return event.children.reduce(withChild, saved)
    case 'damageFound': {
      const found = { ...event.damage, dismissed: false }
      return { ...saved, damage: [...saved.damage, found].slice(-DAMAGED_VALUES_KEPT) }
    }
    case 'damageDismissed':
      return { ...saved, damage: saved.damage.map((damage) => ({ ...damage, dismissed: true })) }
  }
}

/** The saved state after an event. What the event leaves alone keeps its identity, and so is not rewritten. */
export function reduce(saved: Saved, event: AppEvent, context: EventContext): Saved {
  return 'profileId' in event
    ? onLearner(saved, event.profileId, event, context)
    : onDevice(saved, event, context)
}
