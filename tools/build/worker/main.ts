// The service worker. A new version takes over when the page says so, or once the app is closed.
import { cacheNames, clientsClaim, type RouteHandlerCallback } from 'workbox-core'
import {
  addPlugins,
  createHandlerBoundToURL,
  matchPrecache,
  precacheAndRoute,
  type PrecacheEntry,
} from 'workbox-precaching'
import { createPartialResponse, RangeRequestsPlugin } from 'workbox-range-requests'
import { NavigationRoute, registerRoute } from 'workbox-routing'
import type { SavingPlan, SavingReport, WorkerRequest } from '../../../mobile/src/services/offlineMessages'
import { repairApp } from './app'
import { MEDIA_CACHE, openFile } from './files'
import { MEDIA_LIST, type MediaGroup } from './media'
import { removeUnlisted, saveStep } from './saving'

declare const self: ServiceWorkerGlobalScope
declare const APP_FILES: PrecacheEntry[]

let groups: MediaGroup[] | undefined

async function mediaGroups(): Promise<MediaGroup[]> {
  groups ??= await (await matchPrecache(MEDIA_LIST))?.json()
  return groups ?? []
}

const media: RouteHandlerCallback = async ({ request, url: { pathname }, event }) => {
  const revision = (await mediaGroups()).find(({ files }) => pathname in files)?.files[pathname]
  const file = revision && (await openFile(pathname, revision, event))
  if (!file) return fetch(request)
  return request.headers.has('range') ? createPartialResponse(request, file) : file
}

async function save(plan: SavingPlan): Promise<SavingReport> {
  await repairApp(APP_FILES)
  return saveStep(await mediaGroups(), plan)
}

async function removeOutdated(): Promise<void> {
  for (const name of await caches.keys())
    if (name !== MEDIA_CACHE && name !== cacheNames.precache) await caches.delete(name)
  await removeUnlisted(await mediaGroups())
}

self.addEventListener('activate', (event) => event.waitUntil(removeOutdated()))
self.addEventListener('message', (event) => {
  const request: WorkerRequest = event.data
  const answer = (report: SavingReport | null): void => event.ports[0]?.postMessage(report)
  event.waitUntil(
    request.type === 'takeOver' ? self.skipWaiting() : save(request.plan).then(answer, () => answer(null)),
  )
})

// Safari asks for all audio in ranges, the chimes too.
addPlugins([new RangeRequestsPlugin()])
precacheAndRoute(APP_FILES)
registerRoute(/\/(voice\/[^/]+\.mp3|worksheets\/[^/]+\.pdf)$/, media)
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html')))
clientsClaim()
