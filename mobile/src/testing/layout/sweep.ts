// Items in every feedback state, on the real session route.
// The states come from the rules and are put into the store, which is many times quicker than tapping.
import { dispatchForLearner } from '@/stores/saved'
import { ITEM_TYPES } from '@lapis/curriculum'
import { play } from '@lapis/rules'
import {
  attempt,
  HINT,
  NEXT,
  playAll,
  rightAnswer,
  secondWrongAnswer,
  wrongAnswer,
} from '@lapis/rules/src/testing/playing'
import { act } from 'expo-router/testing-library'
import { allItems, installWith, openItems, saveSession, sessionOf, wait } from '../app'
import { faultsOf } from './faults'
import { frameOf, movedParts, scrolling } from './frame'
import { settle } from './native'
import { describeSetup } from './setups'

// Neither has any part in the layout, and both are slow to render.
jest.mock('react-native-gesture-handler', () => ({
  ...jest.requireActual('react-native-gesture-handler'),
  GestureDetector: ({ children }) => children,
}))
jest.mock('react-native-svg', () => {
  const { jsx } = require('react/jsx-runtime')
  const Svg = ({ width, height }) => jsx('RNSVGSvgView', { style: { width, height }, pointerEvents: 'none' })
  return { Svg, SvgXml: Svg, Path: () => null }
})

function statesOf(asking, item) {
  const after = (session, answer) => playAll(session, item, attempt(item, answer))
  const hint = play(asking, item, HINT)
  const miss = after(asking, wrongAnswer)
  const clue = play(hint, item, HINT)
  return {
    asking,
    hint,
    clue,
    miss,
    shown: after(miss, secondWrongAnswer),
    right: after(asking, rightAnswer),
  }
}

const SESSION_LENGTH = 5

/** One in `every` items, starting at the `first`. Gives the faults, and the ids of the items that scroll in some state. */
export async function sweepItems(setup, { every = 1, first = 0 } = {}) {
  await installWith({ language: 'it', ...setup })
  const items = (await allItems()).filter((_, at) => at % every === first % every)
  act(() => ITEM_TYPES.forEach((itemType) => dispatchForLearner({ type: 'demoSeen', itemType })))
  await openItems(items.slice(0, SESSION_LENGTH))
  const frame = frameOf(settle())
  const faults = []
  const scrolled = new Map()
  for (let start = 0; start < items.length; start += SESSION_LENGTH) {
    const dealt = items.slice(start, start + SESSION_LENGTH)
    let session = sessionOf(dealt)
    for (const item of session.itemIds.map((id) => dealt.find((each) => each.id === id))) {
      const states = statesOf(session, item)
      for (const [state, now] of Object.entries(states)) {
        saveSession(now)
        const layout = settle()
        const where = `${item.id} ${state}, ${describeSetup(setup)}`
        if (!layout.all.some(({ testID }) => testID === `item-${item.id}`))
          throw new Error(`${where}: not shown`)
        for (const fault of [...faultsOf(layout), ...movedParts(frame, frameOf(layout))])
          faults.push(`${where}: ${fault}`)
        const [scroll] = scrolling(layout)
        if (scroll && !scrolled.has(item.id)) scrolled.set(item.id, `${where}: ${scroll}`)
      }
      session = play(states.right, item, NEXT)
    }
    await wait()
    // React Native's mocks would remember every call.
    jest.clearAllMocks()
  }
  return {
    faults,
    scrolled: [...scrolled.values()],
    count: items.length,
    stillShare: 1 - scrolled.size / items.length,
  }
}

/** A sample of one item in so many, or all of them with ALL_LAYOUTS=1. */
export const oneIn = (count) => (process.env.ALL_LAYOUTS ? 1 : count)

export const SWEEP_TIMEOUT = 1_800_000

/** Every item goes through the tightest setup in which nothing may scroll. Jest runs the shards' files side by side. */
export function testDefaultText(shard, shards) {
  test(
    `items are sound and wholly in view at the default text size on a small phone (${shard} of ${shards})`,
    async () => {
      const { faults, scrolled } = await sweepItems({ size: '360x568' }, { every: shards, first: shard })
      expect([...faults, ...scrolled]).toEqual([])
    },
    SWEEP_TIMEOUT,
  )
}
