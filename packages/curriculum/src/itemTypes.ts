import type { Item, ItemType } from './types'

/** What the rules need to know of an item type. Code asks these, and never the type's name. */
export interface ItemTraits {
  /** Where a tile goes: it is only picked, it fills a slot, or it joins one of two groups. */
  place: 'picked' | 'slot' | 'group'
  /** The answer is one text, not a list. */
  oneAnswer: boolean
  /** The tiles are the prompt's own words or letters, and the child decides how many to pick. */
  tilesFromPrompt: boolean
  /** What fills the prompt's gaps once it is solved: an answer each, or all answers joined into one word. */
  gaps: 'answers' | 'word' | 'none'
  /** The options of every such item, which a topic file leaves out. */
  fixedOptions?: string[]
}

const ITEM_TRAITS: Record<ItemType, ItemTraits> = {
  choice: { place: 'picked', oneAnswer: true, tilesFromPrompt: false, gaps: 'answers' },
  trueFalse: {
    place: 'picked',
    oneAnswer: true,
    tilesFromPrompt: false,
    gaps: 'none',
    fixedOptions: ['Vero', 'Falso'],
  },
  tapWord: { place: 'picked', oneAnswer: false, tilesFromPrompt: true, gaps: 'none' },
  gapDrag: { place: 'slot', oneAnswer: false, tilesFromPrompt: false, gaps: 'answers' },
  syllable: { place: 'slot', oneAnswer: false, tilesFromPrompt: false, gaps: 'word' },
  sort: { place: 'group', oneAnswer: false, tilesFromPrompt: false, gaps: 'none' },
}

export function traitsOf({ type }: Pick<Item, 'type'>): ItemTraits {
  return ITEM_TRAITS[type]
}

/** The child picks one of the item's own answers: a choice, and not a statement that is true or false. */
export function isChoice(item: Pick<Item, 'type'>): boolean {
  return traitsOf(item).oneAnswer && !isStatement(item)
}

/** The prompt is a statement to judge, so the options say nothing about it. */
export function isStatement(item: Pick<Item, 'type'>): boolean {
  return traitsOf(item).fixedOptions !== undefined
}

/** Each tile goes into a gap of the prompt. */
export function isGapFill(item: Pick<Item, 'type'>): boolean {
  return traitsOf(item).place === 'slot' && !buildsWord(item)
}

/** The tiles are parts that join into one word. */
export function buildsWord(item: Pick<Item, 'type'>): boolean {
  return traitsOf(item).gaps === 'word'
}
