/** A worksheet or a pack of voice clips, which a browser saves after the app itself. */
export interface MediaFile {
  /** Its query names the revision. */
  url: string
  integrity: string
  bytes: number
}

export const MEDIA_LIST = '/media.json'
export const MEDIA_CACHE = 'media'

/** After so many failures in a row the server is taken to be out of reach. */
const FAILURES_IN_A_ROW = 3

const addressOf = ({ url }: { url: string }): string => url.replace(/^\w+:\/\/[^/]+/, '')
const pathOf = (address: string): string => address.split('?')[0]!
const bytesOf = (files: MediaFile[]): number => files.reduce((sum, { bytes }) => sum + bytes, 0)

/**
 * Brings the cache up to the list, one file at a time, and tells whether it got there.
 * An old revision stays until the new one is in, so an update never takes the voice away.
 */
export async function saveMedia(
  files: MediaFile[],
  cache: Cache,
  onProgress: (share: number) => void,
): Promise<boolean> {
  const stored = new Set((await cache.keys()).map(addressOf))
  const missing = new Set(files.filter(({ url }) => !stored.has(url)))
  const report = (): void => onProgress(missing.size ? 1 - bytesOf([...missing]) / bytesOf(files) : 1)
  report()
  let failures = 0
  for (const file of missing) {
    if (failures === FAILURES_IN_A_ROW || !navigator.onLine) break
    try {
      // The integrity check refuses a cut-off file, and the index.html that a server sends for a missing one.
      const response = await fetch(file.url, {
        integrity: file.integrity,
        cache: 'no-store',
        priority: 'low',
      })
      await cache.put(file.url, response)
      missing.delete(file)
      failures = 0
      report()
    } catch {
      failures += 1
    }
  }
  const listed = new Set(files.map(({ url }) => url))
  const awaited = new Set([...missing].map(({ url }) => pathOf(url)))
  const stale = [...stored].filter((address) => !listed.has(address) && !awaited.has(pathOf(address)))
  await Promise.all(stale.map((address) => cache.delete(address, { ignoreVary: true })))
  return missing.size === 0
}
