import { describeSetup } from '../setups'
import { oneIn, SWEEP_TIMEOUT, sweepItems } from '../sweep'

/** Reports and gives the share of items that never need scrolling. */
async function sweepLargeText(font) {
  const setup = { size: '390x763', font, scale: 1.5 }
  const { faults, stillShare, count } = await sweepItems(setup, { every: oneIn(13) })
  const share = `${(100 * stillShare).toFixed(1)}% of ${count} items`
  process.stdout.write(`${describeSetup(setup)}: ${share} never need scrolling\n`)
  expect(faults).toEqual([])
  return stillShare
}

test(
  'at 1.5× in the standard font items are sound, and four in five need no scrolling',
  async () => {
    expect(await sweepLargeText('standard')).toBeGreaterThanOrEqual(0.8)
  },
  SWEEP_TIMEOUT,
)

test('at 1.5× in the dyslexia-friendly font items are sound', () => sweepLargeText('dyslexic'), SWEEP_TIMEOUT)
