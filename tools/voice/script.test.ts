import { toScript } from './script'

const said = (text) => toScript(text).join(' ')

test('capitals are read as words, one sentence at a time', () => {
  expect(toScript("L'APE VOLA. DOVE VA?\nAL FIORE")).toEqual(["l'ape vola .", 'dove va ?', 'al fiore .'])
})

test.each([
  ['Amir ___ una palla.', ['amir … una palla .']],
  ['___ topi.', ['…', 'topi .']],
  ['Il sasso è ___.', ['il sasso è …']],
  ['Ecco i premi___ libri, giochi.', ['ecco i premi … libri , giochi .']],
])('the gap in %j is a pause', (text, script) => {
  expect(toScript(text)).toEqual(script)
})

test.each([
  ['H', 'àcca .'],
  ['e', 'é .'],
  ['APE COMINCIA CON A.', 'ape comincia con | à .'],
  ['LA I DIVENTA E.', 'la | ì | diventa | é .'],
  ['A, O SONO VOCALI.', 'à , ò | sono vocali .'],
  ['B COME BANANA', 'bì | come banana .'],
  ["Davanti a E e I serve l'H.", "davanti a | é | e | ì | serve l'àcca ."],
  ['FIORE COMINCIA CON «f».', 'fiore comincia con | èffe .'],
  ['Si scrive con CQU o GN.', 'si scrive con cì cù ù | o gì ènne .'],
])('the letters in %j are named', (text, script) => {
  expect(said(text)).toBe(script)
})

test.each(['I GATTI E I CANI VANNO A CASA', 'A scuola o a casa è lo stesso', "Di' un po' di più"])(
  'the short words in %j stay words',
  (text) => {
    expect(said(text)).toBe(`${text.toLowerCase().replaceAll("' ", ' ')} .`)
  },
)

test('a split word is said syllable by syllable', () => {
  expect(toScript('TRE SILLABE: CA-RO-TA.')).toEqual(['tre sillabe .', 'ca .', 'ro .', 'ta .'])
})

test('quotation marks are silent, and set a short word or an ending apart', () => {
  expect(said('«Ballare» finisce in «-are».')).toBe('ballare finisce in | are .')
  expect(said('Qui «ha» vuole «il» verbo.')).toBe('qui | ha | vuole | il | verbo .')
})

test('an elided word alone is said with its apostrophe, once', () => {
  expect(said("l'")).toBe("èlle | con l'apostrofo .")
  expect(said("«Un'» con l'apostrofo è femminile.")).toBe("un | con l'apostrofo è femminile .")
})

test('a lone mark is named', () => {
  expect(['?', ',', ':'].map(said)).toEqual(['punto interrogativo .', 'virgola .', 'due punti .'])
})
