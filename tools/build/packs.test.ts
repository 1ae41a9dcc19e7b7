import fc from 'fast-check'
import { pack, packOf, unpack } from './packs'

const name = fc.stringMatching(/^[0-9a-f]{16}\.mp3$/)

test('every clip comes out of a pack as it went in', () =>
  fc.assert(
    fc.asyncProperty(fc.dictionary(name, fc.uint8Array()), async (clips) => {
      const packed = pack(clips)
      for (const [clip, bytes] of Object.entries(clips))
        expect([...new Uint8Array(await (await unpack(packed, clip)).arrayBuffer())]).toEqual([...bytes])
    }),
  ))

test('a clip that is not in the pack is not found', async () => {
  expect(await unpack(pack({ '00ab.mp3': Uint8Array.of(1) }), '11ab.mp3')).toBeUndefined()
})

test('a clip’s pack depends on its name alone, so a new clip changes one pack', () => {
  expect(packOf('01514444f81b080d.mp3')).toBe('/packs/0d.bin')
})
