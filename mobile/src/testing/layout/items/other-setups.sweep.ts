// Each device, font and text size gets its own sample of the items. With ALL_LAYOUTS=1 each gets them all.
import { describeSetup, onEveryDevice } from '../setups'
import { oneIn, SWEEP_TIMEOUT, sweepItems } from '../sweep'

const every = oneIn(401)

const SETUPS = onEveryDevice(
  ['standard', 'dyslexic'].flatMap((font) => [1, 1.25, 1.5].map((scale) => ({ font, scale }))),
)

/** The narrowest phone works, but it is too small to promise that nothing scrolls. */
const fitsWhole = ({ size, font, scale }) => font === 'standard' && scale === 1 && size !== '320x548'

test.each(SETUPS.map((setup, first) => [describeSetup(setup), setup, first]))(
  'items are sound on %s',
  async (_, setup, first) => {
    const { faults, scrolled } = await sweepItems(setup, { every, first: first * 11 })
    expect([...faults, ...(fitsWhole(setup) ? scrolled : [])]).toEqual([])
  },
  SWEEP_TIMEOUT,
)
