// The service worker. It never skips waiting, so a new version takes over only once the app is closed.
import { clientsClaim, type RouteHandlerCallback } from 'workbox-core'
import { addPlugins, createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching'
import { createPartialResponse, RangeRequestsPlugin } from 'workbox-range-requests'
import { NavigationRoute, registerRoute } from 'workbox-routing'
import { MEDIA_CACHE } from '../../mobile/src/services/offlineMedia'
import { packOf, unpack } from './packs'

declare const APP_FILES: PrecacheEntry[]
/** Each media file's path, and its address with the revision. */
declare const MEDIA_URLS: Record<string, string>

const CLIPS = '/voice/'

async function savedFile(path: string, ignoreSearch: boolean): Promise<Response | undefined> {
  const clip = path.startsWith(CLIPS) ? path.slice(CLIPS.length) : undefined
  const url = MEDIA_URLS[clip ? packOf(clip) : path]
  if (!url) return undefined
  const saved = await caches.match(url, { cacheName: MEDIA_CACHE, ignoreSearch, ignoreVary: true })
  if (!saved || !clip) return saved
  const audio = await unpack(await saved.blob(), clip)
  return audio && new Response(audio)
}

/** The saved file, else the server's, else an older revision. */
const media: RouteHandlerCallback = async ({ request, url }) => {
  const answer = async (anyRevision: boolean): Promise<Response | undefined> => {
    const saved = await savedFile(url.pathname, anyRevision)
    return saved && request.headers.has('range') ? createPartialResponse(request, saved) : saved
  }
  return (await answer(false)) ?? fetch(request).catch(async () => (await answer(true)) ?? Response.error())
}

// Safari asks for all audio in ranges, the chimes too.
addPlugins([new RangeRequestsPlugin()])
precacheAndRoute(APP_FILES)
registerRoute(/\/(voice\/[^/]+\.mp3|worksheets\/[^/]+\.pdf)$/, media)
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html')))
clientsClaim()
