import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { guideFiles } from './files'

const folder = path.join(__dirname, '../../mobile/assets/guide')
const {
  'stills.json': stills,
  'puppets.json': puppets,
  ...animations
} = JSON.parse(JSON.stringify(guideFiles))

const tracks = (node) =>
  typeof node !== 'object' ? [] : node.a === 1 ? [node.k] : Object.values(node).flatMap(tracks)

test('the bundled files are what `npm run guide` writes', () => {
  expect(readdirSync(folder).sort()).toEqual(Object.keys(guideFiles).sort())
  for (const [name, data] of Object.entries(guideFiles)) {
    const fresh =
      JSON.stringify(JSON.parse(readFileSync(path.join(folder, name), 'utf8'))) === JSON.stringify(data)
    expect({ name, fresh }).toEqual({ name, fresh: true })
  }
})

test.each(Object.keys(stills))('the %s still is small and uses only plain shapes', (mood) => {
  expect(stills[mood].length).toBeLessThan(4500)
  expect(new Set(stills[mood].match(/(?<=<)\w+/g))).toEqual(new Set(['svg', 'g', 'path', 'ellipse']))
})

describe.each(Object.keys(animations))('%s', (name) => {
  const all = tracks(animations[name])

  test('holds the pose of the still at frames 0, 36 and 60', () => {
    expect(all.length).toBeGreaterThan(1)
    for (const keys of all) {
      const rest = keys[0].s
      expect(keys.at(-1).s).toEqual(rest)
      expect(keys.filter(({ t }) => t <= 36).at(-1).s).toEqual(rest)
      expect(keys.at(-1).t).toBeLessThanOrEqual(60)
    }
  })

  test('has the tracks of its puppet, which start and end in the pose', () => {
    const puppet = puppets.drawings[name.replace('.json', '')]
    const groups = [...puppet.matchAll(/<g style="[^"]*transform:([^"]+)"([^>]*)>/g)]
    const lists = groups.flatMap(([, rest, data]) =>
      [...data.matchAll(/"([^"]+)"/g)].map(([, steps]) => ({ rest, steps: steps.split(';') })),
    )
    expect(lists.flatMap(({ steps }) => steps)).toHaveLength(all.flat().length)
    for (const { rest, steps } of lists) expect([steps[0], steps.at(-1)]).toEqual([rest, rest])
    expect(puppet).toContain('data-move')
  })

  test('moves one part alone while he speaks', () => {
    expect(all.filter((keys) => keys.at(-1).t > 36)).toHaveLength(1)
  })
})
