// Saves the media one group at a time. The page asks for each step, since a browser ends a worker that runs long.
import pLimit from 'p-limit'
import type { SavingPlan, SavingReport } from '../../../mobile/src/services/offlineMessages'
import { MEDIA_CACHE, saveFile } from './files'
import { inOrderOfNeed, type MediaGroup } from './media'

/** Browsers open six connections to a host. Two stay free for the clip that a child is waiting for. */
const AT_ONCE = 4
/** After so many failures a group is given up for now. */
const MOST_FAILURES = 8
/** After so many such groups the server is taken to be out of reach. */
const MOST_FAILED_GROUPS = 3

// Asking the cache what it holds takes seconds with this many files, so two records in it say so.
/** The revisions of the groups that are whole. */
const WHOLE = '/saved-groups.json'
/** The paths that the last version listed. */
const LISTED = '/listed-files.json'

const readList = async (cache: Cache, key: string): Promise<string[]> =>
  (await cache.match(key))?.json() ?? []
const writeList = (cache: Cache, key: string, list: string[]): Promise<void> =>
  cache.put(key, new Response(JSON.stringify(list)))

/** Deletes the files that an update has dropped, and forgets the groups that it has changed. */
export async function removeUnlisted(groups: MediaGroup[]): Promise<void> {
  const cache = await caches.open(MEDIA_CACHE)
  const listed = new Set(groups.flatMap(({ files }) => Object.keys(files)))
  const whole = await readList(cache, WHOLE)
  await writeList(
    cache,
    WHOLE,
    whole.filter((saved) => groups.some(({ revision }) => revision === saved)),
  )
  for (const path of await readList(cache, LISTED)) if (!listed.has(path)) await cache.delete(path)
  await writeList(cache, LISTED, [...listed])
}

async function saveGroup({ files }: MediaGroup): Promise<boolean> {
  const limit = pLimit(AT_ONCE)
  let failures = 0
  const save = async (path: string, revision: string): Promise<void> => {
    if (failures < MOST_FAILURES) await saveFile(path, revision).catch(() => failures++)
  }
  await Promise.all(Object.entries(files).map(([path, revision]) => limit(save, path, revision)))
  return failures === 0
}

/** The groups that failed in this pass. They wait for the next, so that one missing file holds up no other topic. */
const failed = new Set<MediaGroup>()

const bytesOf = (groups: MediaGroup[]): number => groups.reduce((sum, { bytes }) => sum + bytes, 0)

export async function saveStep(groups: MediaGroup[], plan: SavingPlan): Promise<SavingReport> {
  const cache = await caches.open(MEDIA_CACHE)
  if (!(await cache.match(LISTED))) await removeUnlisted(groups)
  const whole = await readList(cache, WHOLE)
  const isWhole = ({ revision }: MediaGroup): boolean => whole.includes(revision)
  const group = inOrderOfNeed(groups, plan).find((wanted) => !isWhole(wanted) && !failed.has(wanted))
  const report = (outcome: SavingReport['outcome']): SavingReport => ({
    savedBytes: bytesOf(groups.filter(isWhole)),
    totalBytes: bytesOf(groups),
    outcome,
  })
  if (!group || !navigator.onLine || failed.size >= MOST_FAILED_GROUPS) {
    const stuck = group !== undefined || failed.size > 0
    failed.clear()
    return report(stuck ? 'stuck' : 'done')
  }
  if (await saveGroup(group)) {
    whole.push(group.revision)
    await writeList(cache, WHOLE, whole)
  } else failed.add(group)
  return report('more')
}
