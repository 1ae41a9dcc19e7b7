import type { Snapshot } from '@lapis/rules'

/** For when reading everything at once has failed: one bad value must not hide all the others. */
export async function readEach(
  keys: readonly string[],
  read: (key: string) => Promise<string | null>,
): Promise<Snapshot> {
  return new Map(
    await Promise.all(keys.map(async (key) => [key, await read(key).catch(() => null)] as const)),
  )
}
