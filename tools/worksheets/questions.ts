// How each type of item is set on paper.
import {
  answersOf,
  GAP,
  isSign,
  isStatement,
  labelledParts,
  lookMarks,
  type Item,
  type ItemType,
} from '@lapis/curriculum'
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
import type { Type } from './fonts'
import { markedParagraph } from './marked'
import { picture, signShape } from './pictures'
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
/** Room to write «complemento» by hand. */
const LABEL = 135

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

/** The prompt as it is printed, with the words that it asks about marked. */
function sentence(item: Item, text: string, type: Type, width: number, leading = 0): Block {
  return markedParagraph({ text, marks: lookMarks(text, item.look) }, type, width, leading)
}

function plainPrompt(item: Item, { size, width }: Setting, heavy = false): Block {
  if (item.promptIt.length !== 1) return sentence(item, item.promptIt, { size, heavy }, width)
  return framed(within(line(item.promptIt, { size: size * 1.25, heavy: true }), size * 1.4, 0, CENTRE), 6, 1)
}

/** A sentence with room between its lines for a child's pencil. */
const toWriteOn = (item: Item, text: string, { size, width }: Setting): Block =>
  sentence(item, text, { size }, width, size * 0.6)

/** Each part of the sentence, with a line for its label under it. */
function partsToLabel(item: Item, { size, width }: Setting): Block {
  const parts = labelledParts(item)
  const room = Math.min(LABEL, (width - (parts.length - 1) * 8) / parts.length)
  const blank = line('_'.repeat(Math.floor(room / line('_', { size }).width)), { size })
  return row(
    parts.map((part) =>
      column([paragraph(part, { size, heavy: true }, room, 0, CENTRE), blank], size * 0.4, CENTRE),
    ),
    8,
    1,
  )
}

/** A blank for each part of the word, never divided between two lines. */
const slotsFor = (item: Item): string =>
  answersOf(item)
    .map(() => blankFor(item))
    .join('\u00A0\u00A0')

function choices(item: Item, { size, width, items }: Setting): Block {
  if (items.some(isTicked)) {
    // Two to a line where every option of the exercise fits in half of it.
    const half = width / 2
    const short = items.every(({ options }) =>
      options.every((text) => line(text, { size }).width <= half - size * 3),
    )
    const texts = item.options.map((text) =>
      row([tickBox(size * 0.9), paragraph(text, { size }, width - size * 2)], 8),
    )
    return short
      ? wrapped(
          texts.map((text) => within(text, half)),
          width,
          0,
        )
      : column(texts, 2)
  }
  const options = item.options.map((text) =>
    column([picture(item.pictures?.[text], PICTURE), optionText(text, item, size)], 0, CENTRE),
  )
  return wrapped(options, width, size * 1.9)
}

function syllables(item: Item, { size, width }: Setting): Block {
  const tiles = wrapped(
    item.options.map((text) => framed(line(text, { size }), 6, 2)),
    width,
    8,
  )
  return item.promptIt.includes(GAP) ? tiles : column([tiles, line(slotsFor(item), { size })], size * 0.7)
}

function tilesInBox(item: Item, { size, width }: Setting): Block {
  const texts = item.labels ? [...new Set(item.options)] : item.options
  const tiles = texts.map((text) => {
    const words = optionText(text, item, size)
    return item.labels && isSign(text) ? row([signShape(text, size), words], 4) : words
  })
  return framed(wrapped(tiles, width - 20, size * 1.3), 10, 2)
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

type Part = (item: Item, setting: Setting) => Block

const ON_PAPER: Record<ItemType, { prompt: Part; answers: Part }> = {
  choice: {
    // Bare options need a prompt that does not look like one of them.
    prompt: (item, setting) => plainPrompt(item, setting, !setting.items.some(isTicked)),
    answers: choices,
  },
  trueFalse: {
    prompt: plainPrompt,
    answers: ({ options }, { size }) =>
      row(
        options.map((text) => row([tickBox(size), line(text.toUpperCase(), { size: size * 0.85 })], 5)),
        14,
      ),
  },
  tapWord: {
    prompt: (item, setting) => toWriteOn(item, sentenceToMark(item, setting), setting),
    answers: () => space(0),
  },
  gapDrag: {
    prompt: (item, setting) =>
      item.labels
        ? partsToLabel(item, setting)
        : toWriteOn(item, item.promptIt.replaceAll(GAP, blankFor(item)), setting),
    answers: tilesInBox,
  },
  syllable: {
    prompt: (item, setting) => toWriteOn(item, item.promptIt.replace(GAP, slotsFor(item)), setting),
    answers: syllables,
  },
  sort: {
    prompt: plainPrompt,
    // The frame keeps one item's groups apart from the next item's cards.
    answers: (item, setting) => framed(matching(item, setting), 0, 5),
  },
}

/** Each item of an exercise: the picture, the prompt, and the answers beside it if all fit there, or else below. */
export function questions(whole: Setting): Block[] {
  const { items } = whole
  const pictures = items.map((item) => picture(item.picture, PICTURE))
  const indent = widest(pictures) && widest(pictures) + 12
  const setting = { ...whole, width: whole.width - indent }
  const answers = items.map((item) => ON_PAPER[item.type].answers(item, setting))
  const roomBeside = setting.width - widest(answers) - APART
  const prompts = items.map((item) =>
    ON_PAPER[item.type].prompt(item, isStatement(item) ? { ...setting, width: roomBeside } : setting),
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
