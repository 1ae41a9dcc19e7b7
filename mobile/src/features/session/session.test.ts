import { activeLearner } from '@/stores/saved'
import {
  aimAt,
  allItems,
  attempt,
  box,
  choose,
  currentItem,
  drag,
  installWith,
  openItems,
  playItems,
  pressBack,
  restart,
  slide,
  switchTo,
  tap,
  textOf,
  touch,
  wait,
} from '@/testing/app'
import { Finger } from '@/testing/finger'
import { isScroll } from '@/testing/layout/boxes'
import { ancestors, centreOf, rectOf, scrollRange } from '@/testing/layout/geometry'
import { ITEM_TYPES } from '@lapis/curriculum'
import { rightAnswer, seeded, secondWrongAnswer, wrongAnswer } from '@lapis/rules/src/testing/playing'
import { router } from 'expo-router'
import { screen } from 'expo-router/testing-library'

beforeEach(async () => {
  jest.spyOn(Math, 'random').mockImplementation(seeded())
  await installWith({ size: '360x568' })
})

const session = () => activeLearner().session
const untouched = (item) => item.options.map(() => null)

async function openFirstLevel() {
  await tap('home-continue')
  await tap('level-1')
}

/** Opens a session of five items of this type, from across the grades, and gives the first. */
async function openItemsOf(type) {
  const items = (await allItems()).filter((item) => item.type === type)
  await openItems([0, 1, 2, 3, 4].map((fifth) => items[Math.floor((fifth * items.length) / 5)]))
  return currentItem()
}

test('a session with a retry and a shown answer ends in its stars and points, which outlast a restart', async () => {
  await openFirstLevel()
  await attempt(wrongAnswer)
  expect(box('hint')).toBeDefined()
  await attempt(rightAnswer)
  expect(box('praise')).toBeDefined()
  await tap('next')

  await attempt(wrongAnswer)
  await attempt(secondWrongAnswer)
  expect(box('explanation')).toBeDefined()
  expect(box('praise')).toBeUndefined()
  expect(box('mark-right')).toBeDefined()
  await tap('next')

  await playItems(['first', 'first', 'first'])
  expect(textOf('result-points')).toBe('+35')
  expect(screen.getByTestId('result-stars')).toHaveAccessibleName(/^2/)
  await restart()
  expect(textOf('home-points')).toBe('35')
})

test('a level’s first session starts with its lesson, which ends in the child’s own step', async () => {
  await openFirstLevel()
  const taps = []
  while (box('lesson') && taps.length < 20) {
    expect(screen.queryByTestId(/^item-/)).toBeNull()
    taps.push(box('lesson-target') ? 'lesson-target' : 'lesson-next')
    await tap(taps.at(-1))
  }
  expect(taps).toContain('lesson-target')
  expect(box('lesson')).toBeUndefined()
  expect(session()).toMatchObject({ index: 0, outcomes: [] })
})

test('the schema opens from a question without losing the answer', async () => {
  const item = await openItemsOf('choice')
  await choose(item, rightAnswer)
  await tap('schema-open')
  expect(box('schema')).toBeDefined()
  await tap('schema-close')
  await tap('check')
  expect(session().outcomes).toEqual(['first'])
})

test.each(ITEM_TYPES)('a session of %s items is finished by taps', async (type) => {
  await openItemsOf(type)
  expect(screen.getByTestId('check')).toBeDisabled()
  await playItems(['first', 'second', 'shown', 'first', 'first'])
  expect(textOf('result-points')).toBe('+35')
})

describe('small hands', () => {
  async function doubleTap(testID) {
    const point = aimAt(testID)
    await touch(testID)
    await wait(150)
    new Finger(point).lift()
    await wait(1000)
  }

  test('a double tap on Check spends one try, and does not skip the feedback', async () => {
    const item = await openItemsOf('sort')
    await choose(item, wrongAnswer)
    await doubleTap('check')
    expect(session()).toMatchObject({ triesOnCurrent: 1, outcomes: [] })
    await choose(item, rightAnswer)
    await doubleTap('check')
    expect(box('praise')).toBeDefined()
  })

  test('a double tap on a tile places it once', async () => {
    await openItemsOf('syllable')
    await doubleTap('option-0')
    expect(session().placed.filter((place) => place !== null)).toEqual([0])
  })

  test('a tap counts while a thumb rests on the edge', async () => {
    await openItemsOf('choice')
    const thumb = new Finger({ x: 2, y: 300 })
    new Finger(aimAt('option-1'), thumb).lift()
    await wait()
    expect(session().placed[1]).toBe(0)
  })
})

describe('dragging', () => {
  const PLACES = { gapDrag: 'slot', syllable: 'slot', sort: 'group' }

  test.each(Object.keys(PLACES))('finishes a session of %s items', async (type) => {
    await openItemsOf(type)
    while (box('check')) {
      const item = await currentItem()
      for (const [option, place] of rightAnswer(item).reverse())
        await drag(`option-${option}`, `${PLACES[type]}-${place}`)
      await tap('check')
      await tap('next')
    }
    expect(textOf('result-points')).toBe('+50')
  })

  test('a drop that misses, or that the system cancels, changes nothing; a wobble is a tap', async () => {
    const item = await openItemsOf('gapDrag')
    await drag('option-0', 'pause')
    slide(aimAt('option-0'), centreOf(rectOf(box('slot-0')))).cancel()
    await wait(1000)
    expect(session().placed).toEqual(untouched(item))
    expect(box('dragged')).toBeUndefined()
    const { x, y } = aimAt('option-0')
    await drag('option-0', { x: x + 5, y: y + 5 })
    expect(session().placed[0]).toBe(0)
  })

  test('a card lands where most of it is, not where the finger is', async () => {
    await openItemsOf('sort')
    const [card, right] = ['option-0', 'group-1'].map((testID) => rectOf(box(testID)))
    const grip = { x: card.x + 6, y: centreOf(card).y }
    slide(grip, { x: right.x - 20, y: grip.y }).lift()
    await wait()
    expect(session().placed[0]).toBe(1)
  })

  describe('inside a zone that scrolls', () => {
    let item, zone

    beforeEach(async () => {
      item = (await allItems()).findLast(({ type }) => type === 'sort')
      await openItems([item])
      await switchTo({ size: '360x568', font: 'dyslexic', scale: 1.5 })
      zone = ancestors(box('option-0')).find(isScroll)
      expect(scrollRange(zone).y).toBeGreaterThan(0)
    })

    test('a swipe up on a card scrolls, and answers nothing', async () => {
      const card = `option-${session().dealt[0].order[0]}`
      const { x, y } = aimAt(card)
      const before = zone.scrolled.y
      await drag(card, { x: x + 5, y: y - 60 })
      expect(zone.scrolled.y).toBeGreaterThan(before)
      expect(session().placed).toEqual(untouched(item))
    })

    test('every card can be dragged to its group', async () => {
      for (const [option, group] of rightAnswer(item)) {
        const { y } = aimAt(`option-${option}`)
        const label = centreOf(rectOf(box(`group-${group}`)))
        await drag(`option-${option}`, { x: label.x, y })
      }
      await tap('check')
      expect(session().outcomes).toEqual(['first'])
    })
  })
})

test.each([
  ['a pause and a restart', () => tap('pause').then(restart)],
  ['being killed', restart],
])('after %s, Continue brings back the item, its hint and its spent try', async (_, leave) => {
  await openFirstLevel()
  await attempt(rightAnswer)
  await tap('next')
  await attempt(wrongAnswer)
  const before = session()
  const hint = textOf('hint')

  await leave()
  expect(screen.getByTestId('home-points')).toHaveTextContent('10')
  await tap('home-continue')
  expect(session()).toEqual(before)
  expect(textOf('hint')).toBe(hint)
  await attempt(rightAnswer)
  expect(session().outcomes).toEqual(['first', 'second'])
})

test("the system's Back pauses the session, and Pause leaves no screen to go back to", async () => {
  await openFirstLevel()
  const { id } = session()
  await pressBack()
  expect(session().status).toBe('paused')
  await tap('level-1')
  expect(session()).toMatchObject({ id, status: 'active' })
  await tap('pause')
  expect(screen.getByTestId('home-continue')).toBeOnTheScreen()
  expect(router.canGoBack()).toBe(false)
})
