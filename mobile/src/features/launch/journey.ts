import { TOPICS } from '@/content/catalog'
import type { LapisKey } from '@/i18n/keys'
import { useLearner, useProfile } from '@/stores/saved'
import { useToday } from '@/stores/useToday'
import type { Journey, Step } from '@lapis/rules'

/** What the next step depends on, apart from the saved session, which changes at every tap. */
export function useJourneySoFar(): Journey {
  return {
    progress: useLearner('progress'),
    mastery: useLearner('mastery'),
    milestones: useLearner('milestones'),
    results: useLearner('results'),
    session: null,
    topics: TOPICS,
    startGrade: useProfile()?.startGrade ?? 1,
    today: useToday(),
  }
}

/** Every screen asks `nextStep` with this, so all of them name the same step. */
export function useJourney(): Journey {
  return { ...useJourneySoFar(), session: useLearner('session') }
}

/** What Lapis says of a step: why he suggests it, and how to take it. */
export function linesFor({ reason }: Step): LapisKey[] {
  return reason === 'resume' ? ['lapis.home.resume'] : [`lapis.step.${reason}`, 'lapis.home.start']
}
