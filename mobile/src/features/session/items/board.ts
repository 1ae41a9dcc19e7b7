import type { Item } from '@lapis/curriculum'
import type { AnswerMove, Draft, Walkthrough } from '@lapis/rules'
import type { Layout } from '../frame/layout'

/** What an item type draws, and how it reports what the child does. */
export interface BoardState extends Draft {
  /** A real item, an example that plays by itself, or the child's own step in a lesson. */
  mode: 'item' | 'demo' | 'lesson'
  item: Item
  /** The options' indexes, in the order they are shown. */
  order: number[]
  tried: number[]
  tries: number
  /** The item is over, and `placed` is the right answer. */
  ended: boolean
  clueMarked: boolean
  /** The tap that the hand points at. */
  nextTap?: AnswerMove
  send: (move: AnswerMove) => void
}

export interface Board extends BoardState {
  layout: Layout
  /** Says an option or a group aloud: when the child is listening, when it has a picture, or `always`. */
  speak: (text: string, always?: boolean) => void
}

export function exampleBoard(mode: 'demo' | 'lesson', item: Item, walk: Walkthrough): BoardState {
  const order = item.options.map((_, option) => option)
  return {
    ...walk,
    mode,
    item,
    order,
    tried: [],
    tries: 0,
    ended: !walk.nextTap,
    clueMarked: false,
    send: () => {},
  }
}

export function isLocked({ ended, mode }: Board): boolean {
  return ended || mode === 'demo'
}

type Part = 'option' | 'slot' | 'group'

export function isPointedAt({ nextTap }: Board, part: Part, index: number): boolean {
  if (nextTap?.type === 'tapGroup') return part === 'group' && nextTap.group === index
  return part === 'option' && nextTap?.option === index
}

/** Only a real item's parts carry their own test IDs. */
export function partId(board: Board, part: Part, index: number): string | undefined {
  if (board.mode === 'item') return `${part}-${index}`
  return board.mode === 'lesson' && isPointedAt(board, part, index) ? 'lesson-target' : undefined
}
