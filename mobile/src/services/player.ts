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

function playToEnd(player: AudioPlayer, { stop, onPosition }: Parameters<Play>[1]): ReturnType<Play> {
  let stalled: ReturnType<typeof setTimeout> | undefined
  let updates: { remove(): void } | undefined
  let started = false
  return new Promise<Awaited<ReturnType<Play>>>((resolve, reject) => {
    const awaitReport = (): void => {
      clearTimeout(stalled)
      stalled = setTimeout(() => reject(new Error('The player stalled')), STALLED_MS)
    }
    stop.addEventListener('abort', () => resolve())
    updates = player.addListener('playbackStatusUpdate', (status) => {
      // A call or unplugged headphones pause the player, and it never reports a finish.
      const interrupted = started && status.timeControlStatus === 'paused'
      started ||= status.playing
      if (status.playing) onPosition?.(status.currentTime)
      if (status.error) reject(new Error(status.error))
      else if (status.didJustFinish) resolve()
      else if (interrupted) resolve('interrupted')
      else awaitReport()
    })
    awaitReport()
    player.play()
  }).finally(() => {
    clearTimeout(stalled)
    updates?.remove()
  })
}

export const play: Play = async (sound, playback) => {
  // A child who can't read depends on the voice, so it plays with the ringer switched off too.
  // A player that mixes with others takes no audio focus, and Android would not pause it for a call.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' })
  if (playback.stop.aborted) return
  // Otherwise iOS closes the session 100 ms after a clip, which stops the next if that is still loading.
  const player = createAudioPlayer(assetOf(sound), { keepAudioSessionActive: true })
  try {
    player.setPlaybackRate(playback.rate ?? 1, 'medium')
    return await playToEnd(player, playback)
  } finally {
    player.pause()
    // `remove` takes it off the module's list, and only `release` frees its decoder.
    player.remove()
    player.release()
  }
}
