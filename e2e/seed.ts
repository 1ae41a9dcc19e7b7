import { ITEM_TYPES, type Grade, type Item, type Level } from '@lapis/curriculum'
import {
  dealSession,
  drawItems,
  Keeper,
  solutionOf,
  tapsFor,
  type KeyValueStore,
  type LearnerEvent,
  type Move,
  type Session,
  type Settings,
} from '@lapis/rules'
import { randomUUID } from 'node:crypto'
import { items, topics } from './content'

export interface Play {
  /** The last one is active. */
  profiles?: {
    name?: string
    grade?: Grade
    /** Levels finished with three stars. */
    played?: [topicId: string, level: Level][]
    /** The items of a session that has just begun. */
    session?: Item[]
    /** The demonstrations are still to be seen. */
    demos?: boolean
  }[]
  settings?: Partial<Settings>
}

/** What a device would have stored after this much play, made by the real rules. */
export async function storedAfter({ profiles = [{}], settings = {} }: Play): Promise<Record<string, string>> {
  const stored = new Map<string, string>()
  const store: KeyValueStore = {
    get: async (key) => stored.get(key) ?? null,
    set: async (key, value) => void stored.set(key, value),
    remove: async (key) => void stored.delete(key),
  }
  const occasion = { at: '2020-01-01T10:00:00.000Z', date: '2020-01-01', topics, newId: randomUUID }
  const keeper = new Keeper(
    store,
    () => occasion,
    () => {},
  )
  await keeper.sync()
  for (const [
    index,
    { name = 'Gio', grade = 1, played = [], session, demos = false },
  ] of profiles.entries()) {
    const profileId = `profile-${index}`
    const send = (event: LearnerEvent): void => void keeper.dispatch({ ...event, profileId })
    const start = (drawn: Item[]): Session => {
      const { topicId, level } = drawn[0]!
      const plan = { id: randomUUID(), profileId, kind: 'topic', topicId, level, grade: null } as const
      const dealt = dealSession(plan, drawn, Math.random)
      send({ type: 'sessionStarted', session: dealt })
      return dealt
    }
    keeper.dispatch({
      type: 'profileCreated',
      id: profileId,
      fields: { name, avatarColor: index, startGrade: grade },
    })
    if (!demos) ITEM_TYPES.forEach((itemType) => send({ type: 'demoSeen', itemType }))
    for (const [topicId, level] of played) {
      const drawn = drawItems(
        items.filter((item) => item.topicId === topicId && item.level === level),
        [],
        Math.random,
      )
      const { id: sessionId, itemIds } = start(drawn)
      for (const item of itemIds.map((id) => drawn.find((candidate) => candidate.id === id)!)) {
        const moves: Move[] = [...tapsFor(item, solutionOf(item)), { type: 'check' }, { type: 'next' }]
        moves.forEach((move) => send({ type: 'played', sessionId, item, move }))
      }
    }
    if (session) start(session)
  }
  await keeper.dispatch({ type: 'settingsChanged', changes: { autoRead: false, ...settings } })
  return Object.fromEntries(stored)
}
