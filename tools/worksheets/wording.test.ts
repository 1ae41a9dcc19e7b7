import { pencilInstruction, suitsPaper } from './wording'

const item = (type, options = ['il', 'cane'], more = {}) => ({
  id: 'x-101',
  type,
  options,
  promptIt: options.join(' '),
  answer: [options[0]],
  ...more,
})
const SENTENCES = ['Il gatto dorme sul letto.', 'Il gatto dormono sul letto.']

test.each([
  [item('choice'), 'Tocca il nome femminile.', 'Cerchia il nome femminile.'],
  [item('choice'), 'Quanti sono?', 'Quanti sono? Cerchia la risposta.'],
  [item('choice', SENTENCES), 'Tocca la frase giusta.', 'Segna con una crocetta la frase giusta.'],
  [item('trueFalse'), 'È vero o falso?', 'È vero o falso? Segna con una crocetta.'],
  [item('tapWord'), 'Tocca i due nomi.', 'Sottolinea i due nomi.'],
  [
    item('tapWord'),
    'A due parole manca la maiuscola: toccale.',
    'A due parole manca la maiuscola: sottolineale.',
  ],
  [item('tapWord', ['A', 'P', 'E'], { promptIt: 'APE' }), 'Tocca la consonante.', 'Cerchia la consonante.'],
  [
    item('gapDrag'),
    'Metti il verbo al passato remoto.',
    'Scrivi il verbo al passato remoto. Scegli nel riquadro.',
  ],
  [
    item('syllable'),
    'Metti in ordine le sillabe.',
    'Metti in ordine le sillabe. Scrivi una sillaba in ogni spazio. Qualcuna può avanzare.',
  ],
  [
    item('syllable', ['apri']),
    'Costruisci la parola.',
    'Costruisci la parola. Scrivi un pezzo in ogni spazio.',
  ],
  [
    item('gapDrag'),
    'Metti su ogni pezzo la sua etichetta.',
    'Scrivi sotto ogni pezzo la sua etichetta. Scegli nel riquadro.',
  ],
  [item('sort'), 'Metti ogni parola nella sua famiglia.', 'Collega ogni parola alla sua famiglia.'],
  [item('sort'), 'Metti ogni nome con il suo articolo.', 'Collega ogni nome al suo articolo.'],
  [item('sort'), 'Dividi le frasi.', 'Dividi le frasi. Collega ogni riquadro al suo gruppo.'],
])('rewords instruction %#', (asked, onScreen, onPaper) => {
  expect(pencilInstruction([asked], onScreen)).toBe(onPaper)
})

test('refuses an instruction that still needs a screen', () => {
  expect(() => pencilInstruction([item('gapDrag')], 'Trascina la parola.')).toThrow('x-101')
})

test.each([
  ['Ascolta le tre parole.', false],
  ['Leggi e ascolta le parole.', false],
  ['Ada ascolta la radio.', true],
])('"%s" suits paper: %s', (promptIt, suits) => {
  expect(suitsPaper(item('choice', [], { promptIt }))).toBe(suits)
})
