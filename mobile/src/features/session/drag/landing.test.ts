import { landingOf } from './landing'

const box = (x, y, width, height) => ({ x, y, width, height })
const lanes = [0, 1].map((place) => ({ place, box: box(place * 180, 0, 172, 260) }))
const card = (x, y, tile = box(56, 200, 240, 48)) =>
  landingOf({ tile, travel: { x, y }, targets: lanes, lanes: true })

test('a card lands in the lane that holds most of it', () => {
  expect([card(-50, 0), card(50, 0), card(90, -220)]).toEqual([{ place: 0 }, { place: 1 }, { place: 1 }])
  expect(card(70, 0, box(0, 200, 240, 48))).toEqual({ place: 1 })
})

test('a wobble is a tap, and a slip or a swipe up answers nothing', () => {
  expect([card(8, 8), card(25, 0), card(20, -150), card(40, -190)]).toEqual(['tap', 'slip', 'miss', 'miss'])
})

test('a tile lands on a slot from any direction, also when it stops just short', () => {
  const targets = [{ place: 0, box: box(100, 0, 60, 48) }]
  const tile = (y) => landingOf({ tile: box(100, 200, 60, 48), travel: { x: 0, y }, targets, lanes: false })
  expect([tile(-200), tile(-155), tile(-100)]).toEqual([{ place: 0 }, { place: 0 }, 'miss'])
})
