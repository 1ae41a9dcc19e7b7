import { clipName } from '../../packages/curriculum/src'
import { readTable } from './tables'

const timings = readTable('timings')

/**
 * When each of `text.split(/\s+/)` starts in the text's clip, in whole hundredths of a second, never decreasing.
 * A token that is not said starts with the next one. A lone word, a recording and a clip not yet made have no timings.
 */
export function wordStarts(text: string): number[] | undefined {
  return timings[clipName(text)]?.split(' ').map(Number)
}
