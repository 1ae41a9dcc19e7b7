import { keyOf, readAloud } from './key'

const gap = (promptIt, ...answer) => ({ type: 'gapDrag', promptIt, answer })

test.each([
  [gap('___ albero è alto.', "L'"), "L'  —  L'albero è alto."],
  [gap('Assaggio ___ oliva.', "un'"), "un'  —  Assaggio un'oliva."],
  [gap('Canta ___ albero.', "sull'"), "sull'  —  Canta sull'albero."],
  [gap('Ne voglio un ___ anche io.', "po'"), "po'  —  Ne voglio un po' anche io."],
  [gap('Come stai___', '?'), '« ? »  —  Come stai?'],
  [gap('Ada ___ fame e va ___ casa.', 'ha', 'a'), 'ha · a  —  Ada ha fame e va a casa.'],
  [
    { ...gap('Il re ___ ride ___', 'soggetto', 'predicato'), labels: true },
    'Il re: soggetto · ride: predicato',
  ],
  [{ type: 'choice', promptIt: 'Chi è?', answer: 'Ada' }, 'Ada'],
  [{ type: 'syllable', answer: ['ME', 'LA'] }, 'ME-LA'],
  [{ type: 'tapWord', options: ['C', 'A', 'S', 'A'], answer: ['A'] }, 'A · A'],
  [
    { type: 'sort', groups: ['Uno', 'Tanti'], options: ['api', 're', 'oche'], answer: ['re'] },
    'Uno: re\nTanti: api · oche',
  ],
])('writes key %#', (item, key) => {
  expect(keyOf(item)).toBe(key)
})

test('an adult reads aloud only what the page does not say', () => {
  expect(readAloud({ ...gap('L___NA', 'U'), sayIt: 'Luna.' })).toBe('Luna.')
  expect(readAloud({ type: 'tapWord', promptIt: 'PAPÀ CORRE.', sayIt: 'Papà corre.' })).toBeUndefined()
})
