import type { Play } from './sound'

/** One element plays everything: two sounds can't overlap, and Safari keeps its leave to play. */
const audio = new Audio()

export const play: Play = (sound, stop) =>
  new Promise((resolve, reject) => {
    stop.addEventListener('abort', () => {
      audio.pause()
      resolve()
    })
    // The element also pauses at the end of a sound, and when a call or a headset button stops it.
    audio.onpause = () => audio.paused && resolve()
    audio.onerror = () => reject(new Error(audio.error?.message))
    audio.src = 'effect' in sound ? `/sounds/${sound.effect}.mp3` : `/voice/${sound.clip}.mp3`
    audio.play().catch(reject)
  })
