import type { Lexicon } from './lexicon'
import { when, type ItemRule } from './rule'
import { lower, rightTextsOf } from './text'

const PERSON_OF: Record<string, string> = {
  io: 'S1',
  tu: 'S2',
  lui: 'S3',
  lei: 'S3',
  noi: 'P1',
  voi: 'P2',
  loro: 'P3',
}
/** A pronoun that opens a clause is its subject; after "e" or a preposition it may not be. */
const SUBJECT_AND_WORD =
  /(?:^|[.!?:«\n] ?|\b(?:ieri|oggi|domani|ora|adesso|se|che) )(io|tu|lui|lei|noi|voi|loro) (?:non )?(\p{L}+)(?![\p{L}_'])/gu
/** Adverbs and prepositions that are also the form of some verb. */
const NOT_VERBS = [
  'ancora',
  'fino',
  'invece',
  'prima',
  'presto',
  'sempre',
  'solo',
  'sopra',
  'spesso',
  'subito',
  'tardi',
]

export function wrongPersonsIn(text: string, lexicon: Lexicon): string[] {
  return [...lower(text).matchAll(SUBJECT_AND_WORD)].flatMap(([, pronoun = '', word = '']) => {
    const forms = NOT_VERBS.includes(word)
      ? []
      : lexicon.verbForms(word).filter(({ mood }) => mood !== 'part')
    return when(
      forms.length > 0 && !forms.some(({ person }) => person === PERSON_OF[pronoun]),
      `the verb does not agree with its subject in "${pronoun} ${word}"`,
    )
  })
}

export const verbsAgree: ItemRule = (item, { lexicon }) => [
  ...new Set(rightTextsOf(item).flatMap((text) => wrongPersonsIn(text, lexicon))),
]
