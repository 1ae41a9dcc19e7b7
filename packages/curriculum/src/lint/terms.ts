import { isChoice } from '../itemTypes'
import type { Item, Lesson } from '../types'
import { lower } from './text'

/** Grammar's own words, without their last vowel. A child can't work these out, so a schema must teach them. */
const TERM = new RegExp(
  `(?<!\\p{L})(${`vocal consonant sillab maiuscol minuscol singolar plural maschil femminil
  articol determinativ indeterminativ aggettiv qualificativ possessiv dimostrativ indefinit numeral
  pronom personal relativ interrogativ esclamativ avverb preposizion articolat congiunzion
  collettiv alterat diminutiv accrescitiv vezzeggiativ dispregiativ primitiv derivat compost concret astratt
  coniugazion ausiliar indicativ congiuntiv condizional imperativ infinit gerundi particip
  imperfett remot prossim trapassat anterior attiv passiv transitiv intransitiv riflessiv
  positiv comparativ superlativ maggioranz minoranz uguaglianz assolut sinonim contrar prefiss suffiss
  soggett sottintes predicat verbal nominal complement specificazion termin compagni attribut apposizion
  indirett dirett apostrof accent virgol variabil invariabil espansion`
    .split(/\s+/)
    .join('|')})[aeio]{1,2}(?!\\p{L})`,
  'gu',
)

const termsIn = (text: string): string[] => [...lower(text).matchAll(TERM)].map(([, stem = '']) => stem)

/** Each term among a level's answers and groups is in one of `taught`: its own schema and all before it. */
export function termsAreTaught(pool: Item[], taught: Lesson[]): string[] {
  const known = new Set(
    taught.flatMap(({ schema }) => schema.flatMap(({ termIt, testIt }) => termsIn(`${termIt} ${testIt}`))),
  )
  // A sentence among the options may use such a word in its everyday sense.
  const labels = pool.flatMap((item) =>
    isChoice(item) ? item.options.filter((option) => !/[.!?»]$/.test(option)) : (item.groups ?? []),
  )
  return [...new Set(labels)]
    .filter((label) => termsIn(label).some((term) => !known.has(term)))
    .map((label) => `asks "${label}" before a schema teaches it`)
}
