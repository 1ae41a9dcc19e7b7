export const GRADES = [1, 2, 3, 4, 5] as const
export const LEVELS = [1, 2, 3] as const
export const ITEM_TYPES = ['choice', 'trueFalse', 'tapWord', 'gapDrag', 'syllable', 'sort'] as const
export const GAP = '___'
/** The parts of speech and of a sentence. Each has one colour and one shape, on screen and on paper. */
export const SIGNS = [
  'nome',
  'articolo',
  'aggettivo',
  'pronome',
  'verbo',
  'avverbio',
  'preposizione',
  'congiunzione',
  'soggetto',
  'predicato',
  'complemento',
] as const

export type Grade = (typeof GRADES)[number]
export type Level = (typeof LEVELS)[number]
export type ItemType = (typeof ITEM_TYPES)[number]

/** The key of a title, an instruction or a hint. Only content makes one, and the linter checks that it has a text. */
export type ContentKey = string & { readonly contentKey: true }
export type Sign = (typeof SIGNS)[number]

/** A stretch of a text, in UTF-16 offsets. Without a sign it only says "look here". */
export interface Mark {
  start: number
  end: number
  sign?: Sign
}

export interface MarkedText {
  text: string
  marks: Mark[]
}

export interface Topic {
  id: string
  grade: Grade
  order: number
  titleKey: ContentKey
  /** The rule, in at most three sentences. */
  explanationIt: string
  picture: string
  /** The clip of the card, relative to the repository root. */
  audioFile: string
  levels: readonly Level[]
  /** The earlier topics that this one builds on, the most important first. */
  restsOn: string[]
}

export interface Item {
  id: string
  topicId: string
  level: Level
  type: ItemType
  promptIt: string
  instructionKey: ContentKey
  options: string[]
  /** One text for choice and trueFalse, a list for the other types. */
  answer: string | string[]
  /** The strategy hint, which is also the hint for any mistake that `wrongHints` does not name. */
  hintKey: ContentKey
  explanationIt: string
  /** Lapis performs the test on this very item, and leaves the conclusion to the child. */
  clueIt: string
  /** Spoken in place of the clue, to stretch a sound or to say a word that the screen must not spell. */
  clueSayIt?: string
  /** The words that the prompt asks about. They are marked from the start. */
  look?: string[]
  /** The words of the prompt or the options that the clue rests on. */
  clueMarks?: string[]
  /** Words → the sign that they get once the item is over. */
  signs?: Record<string, Sign>
  /** A wrong option's text → the key of the hint for that mistake. In a sort, any card may have one. */
  wrongHints?: Record<string, ContentKey>
  groups?: [string, string]
  /** A gapDrag whose tiles name signs: each gap takes the label of the words before it. */
  labels?: true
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

/** A row of a schema: a term, the test that finds it, and an example. */
export interface SchemaRow {
  sign?: Sign
  picture?: string
  termIt: string
  testIt: string
  example: MarkedText
  /** Spoken in place of the whole row. */
  sayIt?: string
}

/** A step that Lapis does himself. */
export interface LessonStep {
  sayIt: string
  show: MarkedText
  picture?: string
  /** What he reads out after his sentence: `show`, unless the topic file gives another text or none. */
  aloudIt?: string
}

/** What teaches one level of one topic. */
export interface Lesson {
  topicId: string
  level: Level
  schema: SchemaRow[]
  steps: LessonStep[]
  /** The last step, which the child does and can't get wrong. */
  practice: { sayIt: string; item: Item }
}

export interface Worksheet {
  id: string
  grade: Grade
  topicId: string
  difficulty: Level
  file: string
  titleKey: ContentKey
}
