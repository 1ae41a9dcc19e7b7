import clipLists from '@/generated/clips'
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'
import type { Play, Sound } from './sound'

const EFFECTS = {
  right: (): number => require('../../assets/sounds/right.mp3'),
  finished: (): number => require('../../assets/sounds/finished.mp3'),
}

let audioMode: Promise<void> | undefined

function assetOf(sound: Sound): number {
  const asset = 'effect' in sound ? EFFECTS[sound.effect] : clipLists[sound.clip.slice(0, 1)]?.()[sound.clip]
  if (!asset) throw new Error('This text has no clip')
  return asset()
}

export const play: Play = async (sound, stop) => {
  // A child who can't read depends on the voice, so it plays with the ringer switched off too.
  await (audioMode ??= setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' }))
  if (stop.aborted) return
  const player = createAudioPlayer(assetOf(sound))
  try {
    await new Promise<void>((resolve, reject) => {
      stop.addEventListener('abort', () => resolve())
      player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
        if (error) reject(new Error(error))
        else if (didJustFinish) resolve()
      })
      player.play()
    })
  } finally {
    player.pause()
    player.remove()
  }
}
