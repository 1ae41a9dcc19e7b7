import { activeProfileOf, dealSession, drawItems, Persistence } from '..'
import { ITEMS, poolOf, TOPICS } from './content'
import { attempt, movesFor, NEXT, PLAN, seeded } from './playing'
import { MemoryStore } from './store'

let lastId = 0
const newId = () => `id-${++lastId}`
const BY_ID = new Map(ITEMS.map((item) => [item.id, item]))

const itemOf = (session) => BY_ID.get(session.itemIds[session.index])
export const times = (count, value) => Array(count).fill(value)
export const fieldsOf = (name, startGrade = 2) => ({ name, avatarColor: 3, startGrade })

/** Does what the screens do, through the real Persistence. */
export class App {
  /** The local time. */
  clock = '2025-03-10T10:00'
  random = seeded()

  constructor(store, onChange = () => {}) {
    this.store = store
    const now = () => ({ at: `${this.clock}:00.000Z`, date: this.clock.slice(0, 10), topics: TOPICS, newId })
    this.persistence = new Persistence(store, now, (state) => {
      this.state = state
      onChange(state)
    })
  }

  static async open(store = new MemoryStore()) {
    const app = new App(store)
    await app.persistence.sync()
    return app
  }

  /** A fresh install with these profiles, whose ids are their names. The last is active. */
  static async with(...names) {
    const app = await App.open()
    for (const name of names) await app.create(name)
    return app
  }

  /** Kills the app and opens it again. `prepare` may damage the store, or make it fail, in between. */
  restart(prepare = () => {}) {
    const store = this.store.copy()
    prepare(store)
    return App.open(store)
  }

  get saved() {
    return this.state.saved
  }

  get profile() {
    return activeProfileOf(this.saved)
  }

  get learner() {
    return this.saved.learners[this.profile.id]
  }

  get session() {
    return this.learner.session
  }

  get item() {
    return itemOf(this.session)
  }

  dispatch(event) {
    return this.persistence.dispatch(event)
  }

  send(type, fields = {}) {
    return this.dispatch({ type, profileId: this.profile.id, sessionId: this.session?.id, ...fields })
  }

  create(name, startGrade) {
    return this.dispatch({ type: 'profileCreated', id: name, fields: fieldsOf(name, startGrade) })
  }

  switchTo(activeProfileId) {
    return this.dispatch({ type: 'settingsChanged', changes: { activeProfileId } })
  }

  remove(id) {
    return this.dispatch({ type: 'profileDeleted', id })
  }

  change(changes) {
    return this.profile
      ? this.send('preferencesChanged', { changes })
      : this.dispatch({ type: 'settingsChanged', changes })
  }

  deal(plan, items) {
    const whole = { ...PLAN, id: newId(), profileId: this.profile.id, ...plan }
    return this.send('sessionStarted', { session: dealSession(whole, items, this.random) })
  }

  start(topicId = 'g1-t1', level = 1) {
    return this.deal({ topicId, level }, drawItems(poolOf(topicId, level), undefined, this.random))
  }

  async move(...moves) {
    for (const move of moves) await this.send('played', { item: this.item, move })
  }

  try(answer) {
    return this.move(...attempt(this.item, answer))
  }

  /** Ends an item with each outcome, and presses Next after each. */
  async answer(...outcomes) {
    for (const outcome of outcomes) await this.move(...movesFor(this.item, outcome), NEXT)
  }

  /** A whole session with this many first tries. The other answers are shown. */
  async finish(firstTries, topicId, level) {
    await this.start(topicId, level)
    await this.answer(...times(firstTries, 'first'), ...times(5 - firstTries, 'shown'))
  }

  /** Kills `act` after no write, after one, and so on to its last. Gives the store that each kill leaves. */
  async killedAtEachWrite(act) {
    const stores = []
    for (let writes = 0; ; writes++) {
      const app = await this.restart()
      app.store.writesLeft = writes
      await act(app)
      stores.push(app.store.copy())
      if (!app.state.notSaved) return stores
    }
  }
}
