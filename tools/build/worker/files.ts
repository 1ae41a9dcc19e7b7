// One clip or worksheet in the browser's cache. Its key is its path, so a new revision replaces the old one.
import { revisionOf } from './media'

export const MEDIA_CACHE = 'voice-and-worksheets'

const savedFile = (path: string): Promise<Response | undefined> =>
  caches.match(path, { cacheName: MEDIA_CACHE })

const hasRevision = (file: Response | undefined, revision: string): file is Response =>
  file?.headers.get('ETag') === revision

async function download(path: string, revision: string, priority: RequestPriority): Promise<Response> {
  const content = await (await fetch(path, { cache: 'no-store', priority })).arrayBuffer()
  // This refuses a cut-off file, and the index.html that a server sends for a missing one.
  if ((await revisionOf(content)) !== revision) throw new Error(`${path} is not the listed file`)
  const type = path.endsWith('.pdf') ? 'application/pdf' : 'audio/mpeg'
  return new Response(content, { headers: { 'Content-Type': type, ETag: revision } })
}

async function keep(path: string, file: Response): Promise<void> {
  await (await caches.open(MEDIA_CACHE)).put(path, file)
}

export async function saveFile(path: string, revision: string): Promise<void> {
  if (!hasRevision(await savedFile(path), revision)) await keep(path, await download(path, revision, 'low'))
}

/** The saved file, else the server's, which is then kept, else an older revision. */
export async function openFile(
  path: string,
  revision: string,
  event: ExtendableEvent,
): Promise<Response | undefined> {
  const saved = await savedFile(path)
  if (hasRevision(saved, revision)) return saved
  const fresh = await download(path, revision, 'high').catch(() => undefined)
  // A full disk must not silence the clip.
  if (fresh) event.waitUntil(keep(path, fresh.clone()).catch(() => {}))
  return fresh ?? saved
}
