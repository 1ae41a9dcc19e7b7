import { str as crc32 } from 'crc-32'
import * as v from 'valibot'
import { checkName } from '../names'
import type { Child, Saved } from '../saved/state'
import { encode } from './format'
import { ownerOf, toEntries } from './keys'
import { load } from './load'
import { FORMAT_VERSION } from './migrations'

/** Several times the size of eight children who have played everything. */
export const MAX_COPY_BYTES = 5_000_000

const KIND = 'lapis-progress'

export type CopyProblem = 'tooLarge' | 'foreign' | 'newer' | 'damaged'

const header = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({ kind: v.literal(KIND), version: v.number() }),
)
const body = v.object({
  savedOn: v.pipe(v.string(), v.isoDate()),
  checksum: v.number(),
  data: v.record(v.string(), v.unknown()),
})

export interface Copy {
  /** The local day, as YYYY-MM-DD. */
  savedOn: string
  children: Child[]
}

/** Every child as one JSON text, under the keys that storage uses, so that the same migrations serve both. */
export function writeCopy(saved: Saved, savedOn: string): string {
  const data = Object.fromEntries([...toEntries(saved)].filter(([key]) => key === 'profiles' || ownerOf(key)))
  return JSON.stringify({
    kind: KIND,
    version: FORMAT_VERSION,
    savedOn,
    checksum: crc32(JSON.stringify(data)),
    data,
  })
}

/** Unlike storage, a copy is taken whole or not at all: the grown-up may well have a better one. */
export function readCopy(text: string): Copy | { problem: CopyProblem } {
  if (text.length > MAX_COPY_BYTES) return { problem: 'tooLarge' }
  // An editor may have put a byte order mark first.
  const parsed = v.safeParse(header, text.trimStart())
  if (!parsed.success) return { problem: text.includes(`"${KIND}"`) ? 'damaged' : 'foreign' }
  const file = parsed.output
  if (file.version > FORMAT_VERSION) return { problem: 'newer' }
  if (!v.is(body, file)) return { problem: 'damaged' }
  const children = childrenIn(file, file.version)
  return children ? { savedOn: file.savedOn, children } : { problem: 'damaged' }
}

function childrenIn({ checksum, data }: v.InferOutput<typeof body>, version: number): Child[] | null {
  try {
    if (crc32(JSON.stringify(data)) !== checksum) return null
  } catch {
    // Nested too deeply to be written out again.
    return null
  }
  const { saved, repairs } = load(
    new Map(Object.entries(data).map(([key, value]) => [key, encode(value, version)])),
  )
  const named = saved.profiles.every(({ name }) => 'name' in checkName(name))
  if (repairs.length > 0 || saved.profiles.length === 0 || !named) return null
  return saved.profiles.map((profile) => ({ profile, learner: saved.learners[profile.id]! }))
}
