import type { Lesson } from '@lapis/curriculum'
import type { DotsProps } from './frame/Dots'
import type { MainAction } from './frame/MainButton'
import type { BarAction } from './frame/TopBar'
import type { BoardState } from './items/board'
import type { Script } from './script'

/** All that the frame shows at one point: an item, a demonstration or a step of a lesson. */
export interface Scene {
  testID: string
  /** Changes whenever Lapis has something new to say. */
  cue: string
  /** The child has just asked him for it. */
  asked?: boolean
  script: Script
  /** Buttons under his words. */
  offers?: BarAction[]
  stage: BoardState | { lesson: Lesson; stepIndex: number }
  dots: DotsProps
  /** The button beside the speaker. */
  aside: BarAction
  main: MainAction
  /** Without it, a tap on Lapis makes him say his words again. */
  onTapLapis?: () => void
}
