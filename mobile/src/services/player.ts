import clipLists from '@/generated/clips'
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio'
import type { Play, Sound } from './sound'

const EFFECTS = {
  right: (): number => require('../../assets/sounds/right.mp3'),
  finished: (): number => require('../../assets/sounds/finished.mp3'),
}

/** A player reports twice a second while it plays. One that is silent for this long never will again. */
const STALLED_MS = 5000

function assetOf(sound: Sound): number {
  const asset = 'effect' in sound ? EFFECTS[sound.effect] : clipLists[sound.clip.slice(-2)]?.()[sound.clip]
  if (!asset) throw new Error('This text has no clip')
  return asset()
}

function playToEnd(player: AudioPlayer, stop: AbortSignal): Promise<void> {
  let stalled: ReturnType<typeof setTimeout> | undefined
  let updates: { remove(): void } | undefined
  let started = false
  return new Promise<void>((resolve, reject) => {
    const awaitReport = (): void => {
      clearTimeout(stalled)
      stalled = setTimeout(() => reject(new Error('The player stalled')), STALLED_MS)
    }
    stop.addEventListener('abort', () => resolve())
    updates = player.addListener('playbackStatusUpdate', (status) => {
      // A call or unplugged headphones pause the player, and it never reports a finish.
      const interrupted = started && status.timeControlStatus === 'paused'
      started ||= status.playing
      if (status.error) reject(new Error(status.error))
      else if (status.didJustFinish || interrupted) resolve()
      else awaitReport()
    })
    awaitReport()
    player.play()
  }).finally(() => {
    clearTimeout(stalled)
    updates?.remove()
  })
}

export const play: Play = async (sound, stop) => {
  // A child who can't read depends on the voice, so it plays with the ringer switched off too.
  // Ducking would pump other apps' sound down and up between one clip and the next.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' })
  if (stop.aborted) return
  // Otherwise iOS closes the session 100 ms after a clip, which stops the next if that is still loading.
  const player = createAudioPlayer(assetOf(sound), { keepAudioSessionActive: true })
  try {
    await playToEnd(player, stop)
  } finally {
    player.pause()
    // `remove` takes it off the module's list, and only `release` frees its decoder.
    player.remove()
    player.release()
  }
}
