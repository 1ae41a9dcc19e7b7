// Run by `npm run screens`, which passes its options and turns the SVG files into PNG.
import { writeFileSync } from 'node:fs'
import path from 'node:path'
import { allItems, installWith } from '../app'
import { draw } from './draw'
import { faultsOf } from './faults'
import { settle } from './native'
import { itemStates, SCENES, STATES } from './scenes'

const { filters, out, state, ...options } = JSON.parse(process.env.SCREENS)

const setups = ['size', 'font', 'scale', 'system', 'language'].reduce(
  (all, name) =>
    all.flatMap((setup) =>
      options[name].split(',').map((value) => ({ ...setup, [name]: Number(value) || value })),
    ),
  [{}],
)

async function chosenScenes() {
  if (filters.length === 0) return Object.entries(SCENES)
  const items = await allItems()
  return filters.flatMap((filter) => {
    const item = items.find(({ id }) => id === filter)
    if (item) return [[item.id, (look) => itemStates(item, look)]]
    const found = Object.entries(SCENES).filter(([name]) => name.includes(filter))
    if (found.length === 0) throw new Error(`${filter} is neither an item nor one of ${Object.keys(SCENES)}`)
    return found
  })
}

test('draws the screens', async () => {
  let count = 0
  for (const [scene, visit] of await chosenScenes()) {
    for (const setup of setups) {
      await installWith(setup)
      await visit(async (step) => {
        if (state && STATES.includes(step) && !state.split(',').includes(step)) return
        const name = [String(++count).padStart(3, '0'), scene, step ?? [], Object.values(setup)]
          .flat()
          .join('-')
        const layout = settle()
        writeFileSync(path.join(out, `${name}.screen`), draw(layout))
        process.stdout.write([`${name}.png`, ...faultsOf(layout)].join('\n    ') + '\n')
      }, setup)
    }
  }
}, 3_600_000)
