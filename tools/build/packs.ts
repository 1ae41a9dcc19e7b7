// Thousands of small clips are slow to fetch and cache one by one, so a browser saves them in 256 packs.
// A pack is the length of its index in 4 bytes, the index as JSON, and then the clips end to end.

type Index = Record<string, [start: number, end: number]>

const LENGTH_BYTES = 4

/** Clip names are hexadecimal hashes. Their last digits are the most evenly spread. */
export function packOf(clipFile: string): string {
  return `/packs/${clipFile.replace(/\.mp3$/, '').slice(-2)}.bin`
}

export function pack(clips: Record<string, Uint8Array<ArrayBuffer>>): Blob {
  let end = 0
  const index: Index = Object.fromEntries(
    Object.entries(clips).map(([name, { length }]) => [name, [end, (end += length)]]),
  )
  const json = new TextEncoder().encode(JSON.stringify(index))
  const length = new DataView(new ArrayBuffer(LENGTH_BYTES))
  length.setUint32(0, json.length)
  return new Blob([length, json, ...Object.values(clips)])
}

export async function unpack(packed: Blob, clipFile: string): Promise<Blob | undefined> {
  const indexEnd = LENGTH_BYTES + new DataView(await packed.slice(0, LENGTH_BYTES).arrayBuffer()).getUint32(0)
  const index: Index = JSON.parse(await packed.slice(LENGTH_BYTES, indexEnd).text())
  const place = index[clipFile]
  return place && packed.slice(indexEnd + place[0], indexEnd + place[1], 'audio/mpeg')
}
