import { loadCurriculum } from '@lapis/curriculum/src/load'
import { allStrings } from './strings'

const strings = allStrings(loadCurriculum())
const PLURAL = /_(zero|one|two|few|many|other)$/
const placeholders = (text) => (text.match(/{{.*?}}/g) ?? []).sort()

test('there are eleven interface languages', () => {
  expect(Object.keys(strings).sort()).toEqual([
    'ar',
    'de',
    'en',
    'es',
    'fr',
    'it',
    'pt',
    'ro',
    'sq',
    'uk',
    'zh',
  ])
})

describe.each(Object.entries(strings))('%s', (language, texts) => {
  const entries = Object.entries(texts)

  test('has every key, with its own plural forms, and no other', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories
    const expected = Object.keys(strings.it).flatMap((key) =>
      PLURAL.test(key) ? forms.map((form) => key.replace(PLURAL, `_${form}`)) : key,
    )
    expect(Object.keys(texts).sort()).toEqual([...new Set(expected)].sort())
  })

  test('keeps every placeholder', () => {
    const changed = entries.filter(
      ([key, text]) =>
        `${placeholders(text)}` !== `${placeholders(strings.it[key.replace(PLURAL, '_other')])}`,
    )
    expect(changed).toEqual([])
  })

  test('keeps the Italian that a hint or an instruction quotes', () => {
    const quoted = (text = '') =>
      text
        .toLowerCase()
        .match(/«[^«»]+»/g)
        ?.join()
        .match(/\p{L}+/gu) ?? []
    const lost = entries
      .filter(([key]) => /hint\.|instruction\./.test(key))
      .filter(([key, text]) => quoted(strings.it[key]).some((word) => !quoted(text).includes(word)))
    expect(lost).toEqual([])
  })

  test('starts a count of stars or points with its number', () => {
    expect(entries.filter(([key, text]) => PLURAL.test(key) && !text.startsWith('{{count}}'))).toEqual([])
  })

  test('keeps instructions to 12 words', () => {
    const words = (text) =>
      [...new Intl.Segmenter(language, { granularity: 'word' }).segment(text)].filter(
        (part) => part.isWordLike,
      )
    expect(entries.filter(([key, text]) => key.includes('instruction.') && words(text).length > 12)).toEqual(
      [],
    )
  })
})
