import type { Play } from './sound'

/** One element plays everything: two sounds can't overlap, and Safari keeps its leave to play. */
const audio = new Audio()

export const play: Play = (sound, { stop, rate = 1, onPosition }) =>
  new Promise((resolve, reject) => {
    stop.addEventListener('abort', () => {
      audio.pause()
      resolve()
    })
    // The element also pauses at the end of a sound.
    audio.onpause = () => audio.paused && resolve(audio.ended ? undefined : 'interrupted')
    audio.onerror = () => reject(new Error(audio.error?.message))
    audio.onplaying = audio.ontimeupdate = () => !audio.paused && onPosition?.(audio.currentTime)
    audio.defaultPlaybackRate = rate
    audio.src = 'effect' in sound ? `/sounds/${sound.effect}.mp3` : `/voice/${sound.clip}.mp3`
    audio.play().catch(reject)
  })
