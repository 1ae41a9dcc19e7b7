/** The letters that can be stretched by writing them three times → the phonemes that each may stand for. */
const SOUNDS: Record<string, string> = {
  a: 'a', e: 'eɛ', i: 'ij', o: 'oɔ', u: 'uw', f: 'f', l: 'lʎ', m: 'm', n: 'nŋɲ', r: 'rɾ', s: 'sSzʃ', v: 'v',
} // prettier-ignore
/** A glide is held as its vowel, and S is always held as a hiss. */
const HELD_AS: Record<string, string> = { j: 'i', w: 'u', z: 's' }
const RUN = /([aeiouàèéìòóùflmnrsv])\1{2,}/giu

const isVowel = (letter = ''): boolean => /[aeiou]/i.test(letter.normalize('NFD'))
export const isStretched = (word: string): boolean => word.search(RUN) >= 0

/** The ordinary spelling. Between vowels, a long consonant can only be a double one. */
export function unstretched(text: string): string {
  return text.replace(RUN, (run, letter: string, at: number) => {
    const double = !isVowel(letter) && isVowel(text[at - 1]) && isVowel(text[at + run.length])
    return double ? letter + letter : letter
  })
}

function stretchWord(word: string, phonemes: string): string {
  const letters = unstretched(word)
  const sounds = [...phonemes]
  for (const run of word.matchAll(RUN)) {
    const [letter = ''] = run[0].normalize('NFD')
    // espeak-ng reads a lone consonant as its name.
    if (run[0] === word && !isVowel(letter)) return `~${letter}`
    const share = unstretched(word.slice(0, run.index)).length / letters.length
    const distance = (index: number): number => Math.abs(index / sounds.length - share)
    const [nearest] = [...phonemes]
      .flatMap((sound, index) => (SOUNDS[letter]?.includes(sound) ? [index] : []))
      .sort((a, b) => distance(a) - distance(b))
    // A silent letter, like the I of "ciao", has nothing to stretch.
    if (nearest === undefined) continue
    const sound = phonemes.charAt(nearest)
    sounds[nearest] = `~${HELD_AS[sound] ?? sound}`
  }
  return sounds.join('')
}

/** Given a sentence of a script and the phonemes of its ordinary spelling, puts `~` before each stretched sound. */
export function stretch(sentence: string, phonemes: string): string {
  const word = /[^ |,:….?!]+/g
  const words = sentence.match(word) ?? []
  return phonemes.replace(word, (sounds) => stretchWord(words.shift() ?? '', sounds))
}
