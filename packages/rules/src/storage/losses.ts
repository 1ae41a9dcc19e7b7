import type { Saved } from '../saved/state'
import { collectionOf, ownerOf, type CollectionName } from './keys'

type Part = 'points' | 'details' | 'stars' | 'session' | 'settings' | 'records' | 'lastChange' | 'device'

const PARTS: { [Name in CollectionName]?: Part } = {
  progress: 'stars',
  session: 'session',
  preferences: 'settings',
}

/** What the damage that has not been dismissed may have cost, and whom. */
export function lossesOf({ damage, profiles }: Saved): { part: Part; name?: string }[] {
  const nameOf = (profileId: string): string => profiles.find(({ id }) => id === profileId)?.name ?? '?'
  return damage
    .filter(({ dismissed }) => !dismissed)
    .flatMap(({ key, rebuilt = [] }): { part: Part; name?: string }[] => {
      const owner = ownerOf(key)
      if (owner) return [{ part: PARTS[collectionOf(key)] ?? 'records', name: nameOf(owner) }]
      if (key === 'journal') return [{ part: 'lastChange' }]
      if (key === 'settings') return [{ part: 'device' }]
      return rebuilt.map(({ profileId, part }) => ({ part, name: nameOf(profileId) }))
    })
}
