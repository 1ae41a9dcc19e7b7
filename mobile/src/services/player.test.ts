import clipLists from '@/generated/clips'
import { players, setAudioModeAsync } from '@/testing/audio'
import { play } from './player'

const [clip] = Object.values(clipLists).flatMap((list) => Object.keys(list()))

beforeEach(() => {
  jest.useFakeTimers()
  players.length = 0
})

afterEach(() => {
  for (const player of players) {
    expect(player).toMatchObject({ playing: false, listed: false, released: true })
    expect(player.listeners.size).toBe(0)
  }
  expect(jest.getTimerCount()).toBe(0)
})

/** Starts a sound. `after` lets time pass, and gives how the sound has gone so far. */
async function begin(sound = { clip }, playback = {}) {
  const stop = new AbortController()
  let outcome = 'playing'
  play(sound, { stop: stop.signal, ...playback }).then(
    (how) => (outcome = how ?? 'ended'),
    (error) => (outcome = error.message),
  )
  const after = (ms = 0) => jest.advanceTimersByTimeAsync(ms).then(() => outcome)
  await after()
  return { stop, after, player: players.at(-1) }
}

test.each([{ clip }, { effect: 'right' }, { effect: 'finished' }])(
  '%j plays to its end, however long, with the ringer off too',
  async (sound) => {
    const { player, after } = await begin(sound)
    expect(setAudioModeAsync).toHaveBeenLastCalledWith(expect.objectContaining({ playsInSilentMode: true }))
    player.start()
    expect(player).toMatchObject({ playing: true, options: { keepAudioSessionActive: true } })
    for (let reports = 0; reports < 60; reports++) {
      expect(await after(500)).toBe('playing')
      player.report()
    }
    player.finish()
    expect(await after()).toBe('ended')
  },
)

test("the player's error is a failure", async () => {
  const { player, after } = await begin()
  player.report({ error: 'Source error' })
  expect(await after()).toBe('Source error')
})

test('a stop ends the sound', async () => {
  const { player, stop, after } = await begin()
  player.start()
  stop.abort()
  expect(await after()).toBe('ended')
})

test('a stop that comes before the sound has started leaves it unplayed', async () => {
  const stop = new AbortController()
  const playing = play({ clip }, { stop: stop.signal })
  stop.abort()
  await playing
  expect(players).toEqual([])
})

test('a pause by the system ends the sound, but buffering does not', async () => {
  const { player, after } = await begin()
  player.start()
  player.report({ playing: false, timeControlStatus: 'waitingToPlayAtSpecifiedRate' })
  expect(await after()).toBe('playing')
  player.report({ playing: false })
  expect(await after()).toBe('interrupted')
})

test('a slow voice plays at its rate, and tells how far it has come', async () => {
  const onPosition = jest.fn()
  const { player, after } = await begin({ clip }, { rate: 0.8, onPosition })
  player.start()
  player.report({ currentTime: 0.4 })
  expect(player.rate).toBe(0.8)
  expect(onPosition.mock.calls).toEqual([[0], [0.4]])
  player.finish()
  expect(await after()).toBe('ended')
})

test('a player that stops reporting is a failure', async () => {
  const { player, after } = await begin()
  player.start()
  expect(await after(10_000)).toMatch('stalled')
})

test('a text without a clip is a failure', async () => {
  const { after } = await begin({ clip: '0000000000000000' })
  expect(await after()).toMatch('no clip')
  expect(players).toEqual([])
})

test('an audio mode that was refused once is asked for again', async () => {
  setAudioModeAsync.mockRejectedValueOnce(new Error('busy'))
  expect(await (await begin()).after()).toBe('busy')
  const { player, after } = await begin()
  player.finish()
  expect(await after()).toBe('ended')
})
