import { MEDIA_CACHE, MEDIA_LIST, saveMedia, type MediaFile } from './offlineMedia'
import { useOfflineShare } from './offlineShare'

/** The first screen and its first tap go first. */
const HEAD_START_MS = 1000
const RETRY_MS = 30_000

async function activateWorker(): Promise<void> {
  const { active, installing } = await navigator.serviceWorker.register('/sw.js')
  if (active) return
  await new Promise((resolve, reject) => {
    void navigator.serviceWorker.ready.then(resolve)
    installing?.addEventListener('statechange', () => {
      if (installing.state === 'redundant') reject(new Error('The app was not saved'))
    })
  })
}

async function saveEverything(): Promise<boolean> {
  await activateWorker()
  const files: MediaFile[] = await (await fetch(MEDIA_LIST)).json()
  return saveMedia(files, await caches.open(MEDIA_CACHE), (share) => useOfflineShare.setState({ share }))
}

function betterMoment(): Promise<unknown> {
  return new Promise((resolve) => {
    window.ononline = resolve
    setTimeout(resolve, RETRY_MS)
  })
}

/** Saves the app and then its media in the background, and keeps trying until everything is on this device. */
export function keepOffline(): void {
  // A page that is served without HTTPS gets no service worker, and the development server has none.
  if (__DEV__ || !('serviceWorker' in navigator)) return
  setTimeout(async () => {
    while (!(await saveEverything().catch(() => false))) await betterMoment()
  }, HEAD_START_MS)
}
