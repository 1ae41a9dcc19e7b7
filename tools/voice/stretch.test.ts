import { toScript } from './script'
import { stretch, unstretched } from './stretch'

test('a stretched sound is never spelled, and alone it is a sentence of its own', () => {
  expect(toScript('Senti: «sss»… Sssole, MMM.')).toEqual(['senti .', 'sss .', 'sssole .', 'mmm .'])
})

test('the ordinary spelling has a double consonant only between vowels', () => {
  expect(unstretched("sssole l'aaape luuuna pallla caffèèè")).toBe("sole l'ape luna palla caffè")
})

test.each([
  ['il sssole .', 'il sˈole.', 'il ~sˈole.'],
  ['banaaana , eeerba .', 'banˈana, ˈɛrba.', 'banˈ~ana, ˈ~ɛrba.'],
  ['uuuovo .', 'wˈɔvo.', '~uˈɔvo.'],
  ['fff .', 'ˈɛffe.', '~f.'],
  ['ciiiao .', 'ʧˈao.', 'ʧˈao.'],
])('%j marks its stretched sound in %j', (sentence, phonemes, marked) => {
  expect(stretch(sentence, phonemes)).toBe(marked)
})
