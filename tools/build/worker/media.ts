// The voice and the worksheets, as the build lists them for the service worker.
import type { SavingPlan } from '../../../mobile/src/services/offlineMessages'

export const MEDIA_LIST = '/media.json'

/** What is saved in one step: a topic's clips and sheets, or with no topic the clips that all topics share. */
export interface MediaGroup {
  topic?: { id: string; grade: number }
  /** Changes with any of its files. */
  revision: string
  bytes: number
  /** Each file's path, and its revision. */
  files: Record<string, string>
}

/** The start of a file's SHA-256. */
export async function revisionOf(content: BufferSource): Promise<string> {
  const hash = new DataView(await crypto.subtle.digest('SHA-256', content))
  return hash.getUint32(0).toString(36)
}

/** The groups that a plan asks for, in the order that a child needs them. `groups` is in teaching order. */
export function inOrderOfNeed(
  groups: MediaGroup[],
  { topicId, grades, everything }: SavingPlan,
): MediaGroup[] {
  const next = Math.max(
    0,
    groups.findIndex(({ topic }) => topic?.id === topicId),
  )
  const onwards = [...groups.slice(next), ...groups.slice(0, next)]
  return [
    ...new Set([
      ...groups.filter(({ topic }) => !topic || topic.id === topicId),
      ...grades.flatMap((grade) => onwards.filter(({ topic }) => topic?.grade === grade)),
      ...(everything ? onwards : []),
    ]),
  ]
}
