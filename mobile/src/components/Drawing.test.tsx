import { TOPICS } from '@/content/catalog'
import { loadItems, pictureSvg } from '@/content/chunks'
import { parsePicture, picturesOf } from '@lapis/curriculum'
import { render, screen } from '@testing-library/react-native'
import stills from '../../assets/guide/stills.json'
import { AppearanceContext } from './appearance'
import { Drawing } from './Drawing'
import { Icon } from './Icon'
import { ICONS } from './icons'

const shapesDrawn = () =>
  screen.UNSAFE_root.findAll(({ type }) => /^RNSVG(Path|Circle|Ellipse|Rect)$/.test(type)).length

test("the phone's SVG parser keeps every shape of every picture and of Lapis", async () => {
  const items = await loadItems(TOPICS.map(({ id }) => id))
  const names = new Set(items.flatMap(picturesOf).map((picture) => parsePicture(picture).name))
  expect(names.size).toBeGreaterThan(0)
  for (const svg of [...[...names].map(pictureSvg), ...Object.values(stills)]) {
    render(<Drawing svg={svg} size={48} />)
    expect(shapesDrawn()).toBe(svg.match(/<(path|circle|ellipse|rect)\b/g).length)
    screen.unmount()
  }
})

test('every icon is drawn', () => {
  const names = Object.keys(ICONS)
  render(
    <AppearanceContext value={{ direction: 'ltr', zoom: 1 }}>
      {names.map((name) => (
        <Icon key={name} name={name} />
      ))}
    </AppearanceContext>,
  )
  expect(shapesDrawn()).toBe(names.length)
})
