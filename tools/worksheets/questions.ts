// How each type of item is set on paper.
import { answersOf, GAP, type Item } from '@lapis/curriculum'
import { lettersOf } from '@lapis/curriculum/src/lint/text'
import {
  CENTRE,
  column,
  dot,
  frame,
  framed,
  line,
  packed,
  paragraph,
  row,
  space,
  tallest,
  widest,
  within,
  type Block,
} from './blocks'
import { picture } from './pictures'
import { isSpelledOut, isTicked } from './wording'

export interface Setting {
  /** The type size. */
  size: number
  width: number
  /** All the items of the exercise, which are set alike. */
  items: Item[]
}

const PICTURE = 46
const SMALL_PICTURE = 36
const APART = 22
const LONGEST_BLANK = 28

/** Wide enough for the longest option in a child's hand, and so no clue to the right one. */
function blankFor({ options }: Item): string {
  const letters = Math.max(...options.map(({ length }) => length))
  return '_'.repeat(Math.min(LONGEST_BLANK, 2 + letters * 2))
}

/** A lone letter or mark is the very thing to look at, so it is set larger. */
function optionText(text: string, { options }: Item, size: number): Block {
  if (!lettersOf(text)) return within(line(text, { size: size * 1.7, heavy: true }), size, 0, CENTRE)
  return line(text, { size: options.every(({ length }) => length === 1) ? size * 1.25 : size })
}

const tickBox = (size: number): Block => frame(size, size, 2)

function wrapped(blocks: Block[], width: number, gap: number): Block {
  const rows = packed(blocks, (group) => row(group, gap).width <= width)
  return column(
    rows.map((group) => row(group, gap)),
    6,
  )
}

/** The sentence with room around each part, and a bar between parts where some have several words. */
function sentenceToMark(item: Item, { items }: Setting): string {
  if (isSpelledOut(item)) return item.options.join('    ')
  const divider = items.some(({ options }) => options.some((text) => text.includes(' '))) ? '  |  ' : '  '
  let rest = item.promptIt
  const parts = item.options.map((tile) => {
    const end = rest.indexOf(tile) + tile.length
    const part = rest.slice(0, end) + /^[^\p{L}\s]*/u.exec(rest.slice(end))![0]
    rest = rest.slice(part.length)
    return part
  })
  return parts.map((part) => part.replace(/^ /, divider)).join('') + rest
}

function promptOf(item: Item, setting: Setting): Block {
  const { size, width } = setting
  // "L O T?" reads as three letters on paper, and the groups themselves ask the same.
  if (item.groups && lettersOf(item.promptIt) === lettersOf(item.groups.join(' o '))) return space(0)
  if (item.promptIt.length === 1)
    return framed(
      within(line(item.promptIt, { size: size * 1.25, heavy: true }), size * 1.4, 0, CENTRE),
      6,
      1,
    )
  const written = item.type === 'gapDrag' || item.type === 'tapWord'
  const text = item.type === 'tapWord' ? sentenceToMark(item, setting) : item.promptIt
  const blank = item.type === 'gapDrag' ? blankFor(item) : GAP
  // Bare options need a prompt that does not look like one of them.
  const heavy = item.type === 'choice' && !setting.items.some(isTicked)
  const words = paragraph(text.replaceAll(GAP, blank), { size, heavy }, width, written ? size * 0.6 : 0)
  return text ? words : space(0)
}

function choices(item: Item, { size, width, items }: Setting): Block {
  if (items.some(isTicked)) {
    const texts = item.options.map((text) => paragraph(text, { size }, width - size * 2))
    return column(
      texts.map((text) => row([tickBox(size * 0.9), text], 8)),
      2,
    )
  }
  const options = item.options.map((text) =>
    column([picture(item.pictures?.[text], PICTURE), optionText(text, item, size)], 0, CENTRE),
  )
  return wrapped(options, width, size * 1.9)
}

function syllables(item: Item, { size, width }: Setting): Block {
  const tiles = item.options.map((text) => framed(line(text, { size }), 6, 2))
  const blanks = line(
    answersOf(item)
      .map(() => blankFor(item))
      .join('  '),
    { size },
  )
  return column([wrapped(tiles, width, 8), blanks], size * 0.7)
}

/** The cards above and the two groups below, with a dot on each to draw the lines between. */
function matching(item: Item, { size, width }: Setting): Block {
  const boxes = (texts: string[], room: number, heavy: boolean): Block[] => {
    const faces = texts.map((text) => {
      const parts = [
        picture(item.pictures?.[text], SMALL_PICTURE),
        paragraph(text, { size: Math.min(size, 16), heavy }, room, 0, CENTRE),
      ]
      return heavy && item.pictures?.[text] ? row(parts, 6) : column(parts, 0, CENTRE)
    })
    return faces.map((face) =>
      framed(within(face, heavy ? widest(faces) + 16 : Math.min(room, 48), tallest(faces), CENTRE), 5, 3),
    )
  }
  const spread = (blocks: Block[]): Block => {
    const gap = (width - row(blocks).width) / blocks.length
    return within(row(blocks, gap), width, 0, CENTRE)
  }
  const cards = boxes(item.options, width / item.options.length - 16, false)
  const groups = boxes(item.groups ?? [], width / 2 - SMALL_PICTURE * 2, true)
  return column(
    [
      spread(cards.map((card) => column([card, dot(5)], 2, CENTRE))),
      spread(groups.map((group) => column([dot(5), group], 2, CENTRE))),
    ],
    32,
  )
}

function answerArea(item: Item, setting: Setting): Block {
  const { size, width } = setting
  switch (item.type) {
    case 'choice':
      return choices(item, setting)
    case 'trueFalse':
      return row(
        item.options.map((text) => row([tickBox(size), line(text.toUpperCase(), { size: size * 0.85 })], 5)),
        14,
      )
    case 'tapWord':
      return space(0)
    case 'gapDrag':
      return framed(
        wrapped(
          item.options.map((text) => optionText(text, item, size)),
          width - 20,
          size * 1.3,
        ),
        10,
        2,
      )
    case 'syllable':
      return syllables(item, setting)
    case 'sort':
      // The frame keeps one item's groups apart from the next item's cards.
      return framed(matching(item, setting), 0, 5)
  }
}

/** Each item of an exercise: the picture, the prompt, and the answers beside it if all fit there, or else below. */
export function questions(whole: Setting): Block[] {
  const { items } = whole
  const pictures = items.map((item) => picture(item.picture, PICTURE))
  const indent = widest(pictures) && widest(pictures) + 12
  const setting = { ...whole, width: whole.width - indent }
  const answers = items.map((item) => answerArea(item, setting))
  const roomBeside = setting.width - widest(answers) - APART
  const statements = items[0]?.type === 'trueFalse'
  const prompts = items.map((item) =>
    promptOf(item, statements ? { ...setting, width: roomBeside } : setting),
  )
  const beside = widest(prompts) <= roomBeside
  const promptWidth = widest(prompts) && Math.min(roomBeside, widest(prompts) + APART * 2) + APART
  return items.map((_, index) => {
    const [prompt, answer] = [prompts[index]!, answers[index]!]
    const body = beside
      ? row([within(prompt, promptWidth), answer])
      : column(
          [prompt, answer].filter(({ height }) => height > 0),
          5,
        )
    return row([within(pictures[index]!, indent), body])
  })
}
