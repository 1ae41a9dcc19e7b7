import { answersOf } from '../items'
import { isChoice } from '../itemTypes'
import type { Item } from '../types'
import type { Lexicon, NounForm, VerbForm } from './lexicon'
import { when, type ItemRule } from './rule'
import { lower, quotedIn, wordsOf } from './text'

const NOUN_LABELS: Record<string, (form: NounForm) => boolean> = {
  maschile: ({ gender }) => gender === 'M',
  femminile: ({ gender }) => gender === 'F',
  singolare: ({ plural }) => !plural,
  plurale: ({ plural }) => plural,
  uno: ({ plural }) => !plural,
  tanti: ({ plural }) => plural,
}

const VERB_LABELS: Record<string, (form: VerbForm) => boolean> = {
  presente: ({ tense }) => tense === 'pres',
  imperfetto: ({ tense }) => tense === 'impf',
  passato: ({ tense }) => tense === 'impf' || tense === 'past',
  'passato remoto': ({ mood, tense }) => mood === 'ind' && tense === 'past',
  futuro: ({ tense }) => tense === 'fut',
  'futuro semplice': ({ tense }) => tense === 'fut',
  indicativo: ({ mood }) => mood === 'ind',
  congiuntivo: ({ mood }) => mood === 'sub',
  condizionale: ({ mood }) => mood === 'cond',
  imperativo: ({ mood }) => mood === 'impr',
  participio: ({ mood }) => mood === 'part',
  '-are': ({ infinitive }) => infinitive.endsWith('are'),
  '-ere': ({ infinitive }) => infinitive.endsWith('ere'),
  '-ire': ({ infinitive }) => infinitive.endsWith('ire'),
}

const LEADING_WORD = /^(io|tu|lui|lei|noi|voi|loro|il|lo|la|i|gli|le|un|uno|una) |^(l|un)'/

/** What the key says of a word: each card's group in a sort, or a choice's answer about the one word in «…». */
function claimsOf(item: Item): [text: string, label: string][] {
  const keys = answersOf(item)
  const { groups } = item
  if (groups) return item.options.map((card) => [card, groups[keys.includes(card) ? 0 : 1]])
  const [quoted, ...others] = quotedIn(item.promptIt)
  return isChoice(item) && quoted && others.length === 0 ? [[quoted, keys.join()]] : []
}

function contradicts(word: string, label: string, lexicon: Lexicon): boolean {
  const none = <Form>(forms: Form[], test?: (form: Form) => boolean): boolean =>
    test !== undefined && forms.length > 0 && !forms.some(test)
  return (
    none(lexicon.nounForms(word), NOUN_LABELS[label]) || none(lexicon.verbForms(word), VERB_LABELS[label])
  )
}

export const labelsMatchLexicon: ItemRule = (item, { lexicon }) =>
  claimsOf(item).flatMap(([text, label]) => {
    const word = wordsOf(lower(text).replace(LEADING_WORD, '')).join(' ')
    return when(contradicts(word, lower(label), lexicon), `the lexicon does not list "${text}" as "${label}"`)
  })

/** Where the options are infinitives and one of them owns the quoted form, that one is the key. */
export const infinitiveMatchesLexicon: ItemRule = (item, { lexicon }) =>
  isChoice(item)
    ? claimsOf(item).flatMap(([text, key]) => {
        const owners = lexicon.verbForms(text).map(({ infinitive }) => infinitive)
        const owner = item.options.find((option) => owners.includes(lower(option)))
        return when(
          owner && /[aei]re$/.test(key) && !owners.includes(lower(key)),
          `"${text}" is a form of "${owner}", not of "${key}"`,
        )
      })
    : []
