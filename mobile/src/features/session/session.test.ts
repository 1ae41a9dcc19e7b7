import { TOPICS } from '@/content/catalog'
import { loadItems } from '@/content/packs'
import { activeLearner, activeProfileId, dispatchForLearner } from '@/stores/saved'
import { choose, createProfile, currentItem, install, restart, tap, wait } from '@/testing/app'
import { ITEM_TYPES } from '@lapis/curriculum'
import { dealSession } from '@lapis/rules'
import { PLAN, rightAnswer, seeded, wrongAnswer } from '@lapis/rules/src/testing/playing'
import { router } from 'expo-router'
import { act, fireEvent, screen, within } from 'expo-router/testing-library'
import { DeviceEventEmitter, Platform, View } from 'react-native'
import { GestureDetector, State } from 'react-native-gesture-handler'
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils'

beforeEach(async () => {
  jest.spyOn(Math, 'random').mockImplementation(seeded())
  await install()
  await createProfile()
})

async function openFirstLevel() {
  await tap('home-continue')
  await tap('level-1')
}

async function attempt(answer) {
  await choose(await currentItem(), answer)
  await tap('check')
}

/** Continues a saved session of one bundled item of this type. */
async function openItemOf(type) {
  const item = (await loadItems(TOPICS.map(({ id }) => id))).find((item) => item.type === type)
  const plan = { ...PLAN, profileId: activeProfileId(), topicId: item.topicId, level: item.level }
  act(() => dispatchForLearner({ type: 'sessionStarted', session: dealSession(plan, [item], seeded()) }))
  await tap('home-continue')
  return currentItem()
}

test('a session with a retry and a shown answer ends in its stars and points, which outlast a restart', async () => {
  await openFirstLevel()
  await attempt(wrongAnswer)
  expect(screen.getByTestId('hint')).toBeOnTheScreen()
  await attempt(rightAnswer)
  expect(screen.getByTestId('praise')).toBeOnTheScreen()
  await tap('next')

  await attempt(wrongAnswer)
  await attempt(wrongAnswer)
  expect(screen.getByTestId('explanation')).toBeOnTheScreen()
  expect(screen.queryByTestId('praise')).toBeNull()
  expect(screen.getAllByTestId('mark-right').length).toBeGreaterThan(0)
  await tap('next')

  for (let left = 3; left > 0; left--) {
    await attempt(rightAnswer)
    await tap('next')
  }
  expect(screen.getByTestId('result-points')).toHaveTextContent('+35')
  expect(screen.getByTestId('result-stars')).toHaveAccessibleName(/2/)

  await restart()
  expect(screen.getByTestId('home-points')).toHaveTextContent('35')
})

test('a double tap on Check spends one try, and does not skip the feedback', async () => {
  const doubleTap = async () => {
    fireEvent.press(screen.getByTestId('check'))
    await wait(100)
    await tap(screen.queryByTestId('check') ? 'check' : 'next')
  }
  // A sort's wrong answer stays on the board, so a second Check would count.
  const item = await openItemOf('sort')
  await choose(item, wrongAnswer)
  await doubleTap()
  expect(activeLearner().session).toMatchObject({ triesOnCurrent: 1, outcomes: [] })
  await choose(item, rightAnswer)
  await doubleTap()
  expect(screen.getByTestId('praise')).toBeOnTheScreen()
})

test.each(ITEM_TYPES)('a %s item is solved by taps alone', async (type) => {
  const item = await openItemOf(type)
  expect(screen.getByTestId('check')).toBeDisabled()
  await choose(item, rightAnswer)
  await tap('check')
  expect(screen.getByTestId('praise')).toBeOnTheScreen()
  expect(activeLearner().session.outcomes).toEqual(['first'])
})

describe('dragging', () => {
  const TARGET = { y: 100, side: 80, apart: 200 }
  const TILE = { x: 50, y: 600 }

  // There is no layout here: the slots or groups stand in a row, and every tile is below them.
  beforeEach(() => {
    View.prototype.getBoundingClientRect = function () {
      const ids = [this.props, ...[this.props.children].flat().map((child) => child?.props)]
      const place = ids.map((props) => /^(?:slot|group)-(\d)$/.exec(props?.testID)?.[1]).find(Boolean)
      const corner = place ? { x: place * TARGET.apart, y: TARGET.y } : TILE
      return { ...corner, width: TARGET.side, height: TARGET.side }
    }
  })

  async function drag(option, absoluteX, absoluteY, state = State.END) {
    const { gesture } = screen
      .UNSAFE_getAllByType(GestureDetector)
      .find((detector) => within(detector).queryByTestId(`option-${option}`)).props
    const grip = { x: 10, y: 10, absoluteX: TILE.x + 10, absoluteY: TILE.y + 10 }
    act(() =>
      fireGestureHandler(gesture, [
        { state: State.BEGAN, ...grip },
        { state: State.ACTIVE, ...grip },
        { state: State.ACTIVE, absoluteX, absoluteY },
        { state, absoluteX, absoluteY },
      ]),
    )
    await wait()
  }

  test.each(['gapDrag', 'syllable', 'sort'])('solves a %s item', async (type) => {
    const item = await openItemOf(type)
    for (const [option, place] of rightAnswer(item).reverse())
      await drag(option, place * TARGET.apart + 20, TARGET.y + 20)
    await tap('check')
    expect(activeLearner().session.outcomes).toEqual(['first'])
  })

  test('a drop that misses, or that the system cancels, changes nothing; a wobble is a tap', async () => {
    const item = await openItemOf('gapDrag')
    await drag(0, 20, 400)
    await drag(0, 20, TARGET.y + 20, State.CANCELLED)
    expect(activeLearner().session.placed).toEqual(item.options.map(() => null))
    await drag(0, TILE.x + 15, TILE.y + 15)
    expect(activeLearner().session.placed[0]).toBe(0)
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
  const before = activeLearner().session
  const hint = screen.getByTestId('hint').props.children

  await leave()
  expect(screen.getByTestId('home-points')).toHaveTextContent('10')
  await tap('home-continue')
  expect(activeLearner().session).toEqual(before)
  expect(screen.getByTestId('hint')).toHaveTextContent(hint)
  await attempt(rightAnswer)
  expect(activeLearner().session.outcomes).toEqual(['first', 'second'])
})

test("the system's Back pauses the session, and Pause leaves no screen to go back to", async () => {
  await openFirstLevel()
  const { id } = activeLearner().session
  act(() => (Platform.OS === 'android' ? DeviceEventEmitter.emit('hardwareBackPress') : router.back()))
  await wait()
  expect(activeLearner().session.status).toBe('paused')
  await tap('level-1')
  expect(activeLearner().session).toMatchObject({ id, status: 'active' })
  await tap('pause')
  expect(screen.getByTestId('home-continue')).toBeOnTheScreen()
  expect(router.canGoBack()).toBe(false)
})
