/** Stands in for expo-audio, which has no mock. Its reports follow the module's Swift and Kotlin players. */
class Player {
  listeners = new Set()
  playing = false
  listed = true
  released = false

  constructor(source, options) {
    this.source = source
    this.options = options
  }

  addListener(event, listener) {
    if (event === 'playbackStatusUpdate') this.listeners.add(listener)
    return { remove: () => this.listeners.delete(listener) }
  }

  report(changes = {}) {
    this.playing = changes.playing ?? this.playing
    const { playing } = this
    const status = {
      playing,
      timeControlStatus: playing ? 'playing' : 'paused',
      currentTime: 0,
      didJustFinish: false,
      error: null,
    }
    this.listeners.forEach((listener) => listener({ ...status, ...changes }))
  }

  call(changes) {
    if (this.released) throw new Error('Cannot use shared object that was already released')
    Object.assign(this, changes)
  }

  setPlaybackRate = (rate) => this.call({ rate })
  play = () => this.call({ asked: true })
  pause = () => this.call({ playing: false })
  remove = () => this.call({ listed: false })
  release = () => (this.released = true)

  /** Both platforms report once while loading, as paused, before any sound. */
  start() {
    this.report()
    this.report({ playing: this.asked })
  }

  finish = () => this.report({ playing: false, didJustFinish: true })
}

export const players = []

export const setAudioModeAsync = jest.fn(async () => {})

export function createAudioPlayer(source, options) {
  players.push(new Player(source, options))
  return players.at(-1)
}
