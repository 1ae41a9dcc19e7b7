import { TAP_SLOP, type Box } from '@/components/primitiveProps'

export interface Point {
  x: number
  y: number
}

/** A slot or a group, and where it is on screen. A group has two boxes: its label and its lane. */
export interface Target {
  place: number
  box: Box
}

export interface Journey {
  /** Where the tile was when it was lifted. */
  tile: Box
  travel: Point
  targets: Target[]
  /** The targets are lanes to the left and right, with the tile already lying over them. */
  lanes: boolean
}

export type Landing = { place: number } | 'tap' | 'slip' | 'miss'

/** A drag starts after this many px: fewer than a scroll view waits for, so that it starts in any direction. */
export const START_DISTANCE = 4
/** A tile that travels less than this has slipped under the finger. */
const LEAST_TRAVEL = 36
/** Small hands miss: a tile whose middle is this near a target lands on it. */
const REACH = 28
/** A swipe this many times longer up or down than sideways is meant to scroll. */
const STEEPEST = 4

/** What a drag comes to. The tile's middle counts, not the finger, so it lands where most of it is. */
export function landingOf({ tile, travel, targets, lanes }: Journey): Landing {
  const distance = Math.hypot(travel.x, travel.y)
  if (distance < TAP_SLOP) return 'tap'
  if (distance < LEAST_TRAVEL) return 'slip'
  if (lanes && Math.abs(travel.x) < Math.max(LEAST_TRAVEL, Math.abs(travel.y) / STEEPEST)) return 'miss'
  const x = tile.x + tile.width / 2 + travel.x
  const y = tile.y + tile.height / 2 + travel.y
  const away = ({ box }: Target): number =>
    Math.hypot(Math.max(box.x - x, 0, x - box.x - box.width), Math.max(box.y - y, 0, y - box.y - box.height))
  const [nearest] = [...targets].sort((a, b) => away(a) - away(b))
  return nearest && away(nearest) <= REACH ? { place: nearest.place } : 'miss'
}
