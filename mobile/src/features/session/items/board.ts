import type { Item } from '@lapis/curriculum'
import type { AnswerMove, Placement } from '@lapis/rules'

/** What an item type draws, and how it reports what the child does. */
export interface Board {
  item: Item
  /** The options' indexes, in the order they are shown. */
  order: number[]
  placed: Placement
  held: number | null
  tried: number[]
  /** The item is over, and `placed` is the right answer. */
  ended: boolean
  /** Present in a demonstration: the tap that the hand points at, if any. */
  demo?: { pointAt?: AnswerMove }
  /** The heights of the content and answers zones. */
  room: { content: number; answers: number }
  send: (move: AnswerMove) => void
  /** Says an option or a group aloud, when the child is listening. */
  voice: (text: string) => void
}

export function isLocked({ ended, demo }: Board): boolean {
  return ended || demo !== undefined
}

/** A demonstration's parts carry no test IDs: those name the real item only. */
export function partId(
  { demo }: Board,
  part: 'option' | 'slot' | 'group',
  index: number,
): string | undefined {
  return demo ? undefined : `${part}-${index}`
}
