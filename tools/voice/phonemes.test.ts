import { corrector, toPhonemes, wordsToLookUp } from './phonemes'

describe('corrections', () => {
  const correct = corrector({
    perdono: 'perdóno',
    'si perdono': 'si pèrdono',
    '-osa': '-ósa',
    cosa: 'còsa',
    è: '/ˈɛ/',
  })

  test('a phrase wins over its words, and a word over its ending', () => {
    expect(correct('si perdono , perdono .')).toBe('si pèrdono , perdóno .')
    expect(correct('osa una cosa curiosa .')).toBe('osa una còsa curiósa .')
  })

  test('they apply after an apostrophe, but not inside a word', () => {
    expect(correct("c'è il caffè .")).toBe("c'/ˈɛ/ il caffè .")
  })
})

describe('phonemes', () => {
  const ipa = {
    la: 'lˈaː',
    pizza: 'pˈit^sːa',
    cé: 't^ʃˈe',
    ragno: 'rˈaɲo',
    sci: 'ʃˈi',
    pesci: 'pˈeʃɪ',
    gli: 'ʎˈɪ',
    fogli: 'fˈɔʎɪ',
    oggi: 'ˈɔd^ʒːɪ',
  }
  const lookup = (word) => ipa[word]

  test("they use Kokoro's symbols", () => {
    expect(toPhonemes('oggi , pizza | ragno .', lookup)).toBe('ˈɔʤːi, pˈiʦːa| rˈaɲɲo.')
  })

  test('GLI is long and ends in a glide, also in the article', () => {
    expect(toPhonemes('fogli , gli .', lookup)).toBe('fˈɔʎʎji, ʎʎjˈi.')
  })

  test('SC is doubled only at the start of a word', () => {
    expect(toPhonemes('sci , pesci .', lookup)).toBe('ʃʃˈi, pˈeʃi.')
  })

  test('an article is stressed only before a pause', () => {
    expect(toPhonemes('la | la pizza .', lookup)).toBe('lˈa| la pˈiʦːa.')
  })

  test('an elided word joins the next, whose phonemes may be given', () => {
    expect(wordsToLookUp("c'/ˈɛ/ pizza ?")).toEqual(['cé', 'pizza'])
    expect(toPhonemes("c'/ˈɛ/ pizza ?", lookup)).toBe('ʧˈɛ pˈiʦːa?')
  })
})
