import { ITEM_TYPES, type Grade, type Item, type Level } from '@lapis/curriculum'
import {
  dealSession,
  drawItems,
  NOTHING_SAVED,
  Persistence,
  solutionOf,
  tapsFor,
  type KeyValueStore,
  type Learner,
  type LearnerEvent,
  type Move,
  type Session,
  type Preferences,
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
    /** What a simulated child has stored, to be this child's own. */
    learner?: Learner
    /** The items of a session that has just begun. */
    session?: Item[]
    /** The demonstrations are still to be seen. */
    demos?: boolean
  }[]
  /** Every child's. */
  settings?: Partial<Preferences>
}

/** What a device would have stored after this much play, made by the real rules. */
export async function storedAfter({ profiles = [{}], settings = {} }: Play): Promise<Record<string, string>> {
  const stored = new Map<string, string>()
  const store: KeyValueStore = {
    readAll: async () => new Map(stored),
    set: async (key, value) => void stored.set(key, value),
    remove: async (keys) => keys.forEach((key) => stored.delete(key)),
  }
  const context = { at: '2020-01-01T10:00:00.000Z', date: '2020-01-01', topics, newId: randomUUID }
  let saved = NOTHING_SAVED
  const persistence = new Persistence(
    store,
    () => context,
    (state) => (saved = state.saved),
  )
  await persistence.sync()
  for (const [
    index,
    { name = 'Gio', grade = 1, played = [], learner, session, demos = false },
  ] of profiles.entries()) {
    const profileId = `profile-${index}`
    const send = (event: LearnerEvent): void => void persistence.dispatch({ ...event, profileId })
    const start = (drawn: Item[]): Session => {
      const { topicId, level } = drawn[0]!
      const plan = { id: randomUUID(), profileId, kind: 'topic', topicId, level } as const
      const dealt = dealSession(plan, drawn, Math.random)
      send({ type: 'sessionStarted', session: dealt })
      return dealt
    }
    persistence.dispatch({
      type: 'profileCreated',
      id: profileId,
      fields: { name, avatarColor: index, startGrade: grade },
    })
    if (learner) {
      const own = JSON.stringify(learner, (key, value) => (key === 'profileId' ? profileId : value))
      const profile = saved.profiles.at(-1)!
      persistence.dispatch({ type: 'childrenRestored', children: [{ profile, learner: JSON.parse(own) }] })
    }
    send({ type: 'preferencesChanged', changes: { autoRead: false, ...settings } })
    if (!demos) ITEM_TYPES.forEach((itemType) => send({ type: 'demoSeen', itemType }))
    for (const [topicId, level] of played) {
      const drawn = drawItems(
        items.filter((item) => item.topicId === topicId && item.level === level),
        undefined,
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
  if (profiles.length === 0) persistence.dispatch({ type: 'settingsChanged', changes: settings })
  await persistence.sync()
  return Object.fromEntries(stored)
}
