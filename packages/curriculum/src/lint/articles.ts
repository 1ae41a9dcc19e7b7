import type { Lexicon, NounForm } from './lexicon'
import { when, type ItemRule } from './rule'
import { lower, rightTextsOf } from './text'

type Onset = 'vowel' | 'cluster' | 'consonant'

/** Each family's forms, in the order of: il, lo, l' (masculine), la, l' (feminine), i, gli, le. */
const FAMILIES = [
  "il lo l' la l' i gli le",
  "un uno un una un'",
  ...['a', 'da', 'de', 'ne', 'su'].map((stem) => "l llo ll' lla ll' i gli lle".replace(/\S+/g, `${stem}$&`)),
].map((forms) => forms.split(' '))

/** These are never a pronoun, a verb or a letter, so the next word's first sound decides whatever it is. */
const ALWAYS_ARTICLE = ['il', 'un', 'al', 'dal', 'del', 'nel', 'sul']
/** Before a verb these are pronouns (lo porta), or a verb themselves (dai aiuto). */
const ALSO_PRONOUN_OR_VERB = /^(lo|la|l'|gli|le|uno|una|da(i|llo|lla|lle|gli))$/

const familyOf = (article: string): string[] | undefined => FAMILIES.find((forms) => forms.includes(article))

function onsetOf(word: string): Onset | undefined {
  if (/^([hjwy]|i[aeou]|pn)/.test(word)) return undefined
  if (/^[aeiouàèéìòù]/.test(word)) return 'vowel'
  return /^(s[^aeiouàèéìòù]|z|gn|ps|x)/.test(word) ? 'cluster' : 'consonant'
}

function slotOf({ gender, plural }: NounForm, onset: Onset): number {
  if (plural) return gender === 'F' ? 7 : onset === 'consonant' ? 5 : 6
  if (gender === 'F') return onset === 'vowel' ? 4 : 3
  return { consonant: 0, cluster: 1, vowel: 2 }[onset]
}

/** The forms of the article's family that can stand before `word`, or nothing where rules can't decide. */
function formsBefore(article: string, word: string, lexicon: Lexicon): string[] {
  const family = familyOf(article)
  const onset = onsetOf(word)
  if (!family || !onset || word.length < 3 || familyOf(word)) return []
  // "Uno vicino" is a pronoun and an adjective.
  if (article === 'uno' && onset === 'consonant') return []
  const certain = ALWAYS_ARTICLE.includes(article)
  const mayBeVerb = lexicon.verbForms(word).some(({ mood }) => mood !== 'part') || /[aei]re$/.test(word)
  const nouns = mayBeVerb && ALSO_PRONOUN_OR_VERB.test(article) ? [] : lexicon.nounForms(word)
  const readings = nouns.length === 0 && certain ? [{ gender: 'M', plural: false } as const] : nouns
  return readings.flatMap((form) => family[slotOf(form, onset)] ?? [])
}

export function wrongArticlesIn(text: string, lexicon: Lexicon): string[] {
  return [...lower(text).matchAll(/(?<![\p{L}_-])(\p{L}+(?:'|(?= )))(?= ?(\p{L}+)(?![\p{L}_'-]))/gu)].flatMap(
    ([, article = '', word = '']) => {
      const forms = formsBefore(article, word, lexicon)
      return when(
        forms.length > 0 && !forms.includes(article),
        `"${word}" takes "${forms[0]}", not "${article}"`,
      )
    },
  )
}

export const articlesAgree: ItemRule = (item, { lexicon }) =>
  item.misspelt ? [] : [...new Set(rightTextsOf(item).flatMap((text) => wrongArticlesIn(text, lexicon)))]
