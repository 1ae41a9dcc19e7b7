export const GRADES = [1, 2, 3, 4, 5] as const
export const LEVELS = [1, 2, 3] as const
export const ITEM_TYPES = ['choice', 'trueFalse', 'tapWord', 'gapDrag', 'syllable', 'sort'] as const
export const GAP = '___'

export type Grade = (typeof GRADES)[number]
export type Level = (typeof LEVELS)[number]
export type ItemType = (typeof ITEM_TYPES)[number]

export interface Topic {
  id: string
  grade: Grade
  order: number
  titleKey: string
  /** The rule, in at most three sentences. */
  explanationIt: string
  exampleIt: string
  picture: string
  /** The clip of the card, relative to the repository root. */
  audioFile: string
  levels: readonly Level[]
}

export interface Item {
  id: string
  topicId: string
  level: Level
  type: ItemType
  promptIt: string
  instructionKey: string
  options: string[]
  /** One text for choice and trueFalse, a list for the other types. */
  answer: string | string[]
  /** The strategy hint, which is also the hint for any mistake that `wrongHints` does not name. */
  hintKey: string
  explanationIt: string
  /** A wrong option's text → the key of the hint for that mistake. In a sort, any card may have one. */
  wrongHints?: Record<string, string>
  groups?: [string, string]
  /** A picture name, with " x2" to " x5" after it to show several. */
  picture?: string
  /** An option's or a group's text → its picture. */
  pictures?: Record<string, string>
  /** What the voice and screen readers say in place of the prompt. It names the picture. */
  sayIt?: string
  /** Texts that the item shows wrongly written on purpose. */
  misspelt?: string[]
  /** No option is spoken: speaking only the well-formed ones would give the answer away. */
  silentOptions?: true
}

export interface Worksheet {
  id: string
  grade: Grade
  topicId: string
  difficulty: Level
  file: string
  titleKey: string
}
