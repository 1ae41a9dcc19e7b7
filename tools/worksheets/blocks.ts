// A small box layout in PDF points. A block is its size and the marks to draw in it.
import { widthOf, type Type } from './fonts'

export type Mark = { x: number; y: number; width: number; height: number } & (
  | ({ kind: 'text'; text: string } & Type)
  | { kind: 'picture'; svg: string }
  | { kind: 'frame'; radius: number }
  | { kind: 'highlight'; tint: string }
  | { kind: 'band' | 'divider' | 'dot' }
)

export interface Block {
  width: number
  height: number
  marks: Mark[]
}

const LINE_HEIGHT = 1.4
const START = 0
export const CENTRE = 0.5

export const widest = (blocks: Block[]): number => Math.max(0, ...blocks.map(({ width }) => width))
export const tallest = (blocks: Block[]): number => Math.max(0, ...blocks.map(({ height }) => height))

export const space = (width: number, height = 0): Block => ({ width, height, marks: [] })

export function moved({ marks }: Block, right: number, down: number): Mark[] {
  return marks.map((mark) => ({ ...mark, x: mark.x + right, y: mark.y + down }))
}

function single(mark: Mark): Block {
  return { width: mark.width, height: mark.height, marks: [mark] }
}

export const drawing = (svg: string, size: number): Block =>
  single({ kind: 'picture', svg, x: 0, y: 0, width: size, height: size })

export const frame = (width: number, height: number, radius: number): Block =>
  single({ kind: 'frame', radius, x: 0, y: 0, width, height })

export const divider = (width: number): Block => single({ kind: 'divider', x: 0, y: 0, width, height: 0.5 })

export const dot = (size: number): Block => single({ kind: 'dot', x: 0, y: 0, width: size, height: size })

export const line = (text: string, type: Type): Block =>
  single({
    kind: 'text',
    text,
    ...type,
    x: 0,
    y: 0,
    width: widthOf(text, type),
    height: type.size * LINE_HEIGHT,
  })

export function row(blocks: Block[], gap = 0, align = CENTRE): Block {
  const height = tallest(blocks)
  let x = -gap
  const marks = blocks.flatMap((block) => {
    x += gap + block.width
    return moved(block, x - block.width, (height - block.height) * align)
  })
  return { width: Math.max(0, x), height, marks }
}

export function column(blocks: Block[], gap = 0, align = START): Block {
  const width = widest(blocks)
  let y = -gap
  const marks = blocks.flatMap((block) => {
    y += gap + block.height
    return moved(block, (width - block.width) * align, y - block.height)
  })
  return { width, height: Math.max(0, y), marks }
}

/** The block in a room of at least this size, centred from top to bottom. */
export function within(block: Block, width: number, height = block.height, align = START): Block {
  const room = { width: Math.max(width, block.width), height: Math.max(height, block.height) }
  return {
    ...room,
    marks: moved(block, (room.width - block.width) * align, (room.height - block.height) / 2),
  }
}

export function framed(block: Block, sides: number, ends: number): Block {
  const border = frame(block.width + sides * 2, block.height + ends * 2, 7)
  return { ...border, marks: [...border.marks, ...moved(block, sides, ends)] }
}

/** The block on a pale grey ground. */
export function banded(block: Block, sides: number, ends: number): Block {
  const size = { width: block.width + sides * 2, height: block.height + ends * 2 }
  return { ...size, marks: [{ kind: 'band', x: 0, y: 0, ...size }, ...moved(block, sides, ends)] }
}

/** The block on a tint, with a line around it that remains when a photocopier loses the tint. */
export function highlighted(block: Block, tint: string): Block {
  const room = within(block, block.width + 5, block.height, CENTRE)
  const ground: Mark = {
    kind: 'highlight',
    tint,
    x: 0.5,
    y: 1,
    width: room.width - 1,
    height: room.height - 2,
  }
  return { ...room, marks: [ground, ...room.marks] }
}

/** Fills each group with as many of the parts as fit, in order. A part too large for any group gets its own. */
export function packed<T>(parts: T[], fits: (group: T[]) => boolean): T[][] {
  return parts.reduce<T[][]>((groups, part) => {
    const joined = [...(groups.at(-1) ?? []), part]
    return fits(joined) ? [...groups.slice(0, -1), joined] : [...groups, [part]]
  }, [])
}

/** Text broken at its spaces, never inside a word. */
export function paragraph(text: string, type: Type, width: number, leading = 0, align = START): Block {
  const joined = (words: string[]): string => words.join('').trimEnd()
  const lines = text
    .split('\n')
    .flatMap((part) => packed(part.split(/(?<= )(?=\S)/), (words) => widthOf(joined(words), type) <= width))
  return column(
    lines.map((words) => line(joined(words), type)),
    leading,
    align,
  )
}
