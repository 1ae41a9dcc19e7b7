// The app itself: every screen, topic, language, font and chime, in Workbox's precache.
import { cacheNames, copyResponse } from 'workbox-core'
import { getCacheKeyForURL, type PrecacheEntry } from 'workbox-precaching'

/** Fetches again what a browser has cleared while it kept the worker. Rejects if the app can't be made whole. */
export async function repairApp(files: PrecacheEntry[]): Promise<void> {
  const cache = await caches.open(cacheNames.precache)
  const saved = new Set((await cache.keys()).map(({ url }) => url))
  for (const { url, integrity } of files) {
    const key = getCacheKeyForURL(url)!
    if (saved.has(key)) continue
    const response = await fetch(url, { integrity, cache: 'reload' })
    if (!response.ok) throw new Error(`${url} is not on the server`)
    // A page that came by a redirect can't be shown from the cache, but its copy can.
    await cache.put(key, await copyResponse(response))
  }
}
