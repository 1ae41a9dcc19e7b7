import { toLottie } from './lottie'
import { moods } from './moods'
import { puppetTiming, toPuppet } from './puppet'
import { toSvg } from './svg'

const drawings = Object.entries(moods)

/** The content of every JSON file in mobile/assets/guide, by file name. */
export const guideFiles: Record<string, unknown> = {
  'stills.json': Object.fromEntries(drawings.map(([mood, drawing]) => [mood, toSvg(drawing)])),
  'puppets.json': {
    timing: puppetTiming,
    drawings: Object.fromEntries(drawings.map(([mood, drawing]) => [mood, toPuppet(drawing)])),
  },
  ...Object.fromEntries(drawings.map(([mood, drawing]) => [`${mood}.json`, toLottie(mood, drawing)])),
}
