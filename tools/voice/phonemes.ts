import { isMark } from './script'

/** A word, phrase or -ending → its respelling with accents, in which /slashes/ hold a word's phonemes. */
export type Corrections = Record<string, string>
/** A word → its IPA as espeak-ng writes it, with `^` inside affricates and diphthongs. */
export type Lookup = (word: string) => string

/** Words that lean on the next one and take no stress, unless a pause follows. */
const WEAK_WORDS = new Set(
  `il lo la i gli le un di a da in con su per tra fra e ed ad o ma se che mi ti si ci vi ne ce me te non
  al del dal nel sul col ai dei dai nei sui`.split(/\s+/),
)

const KOKORO_SYMBOLS: [RegExp, string][] = [
  [/a\^ɪ/g, 'aj'],
  [/d\^z/g, 'ʣ'],
  [/d\^ʒ/g, 'ʤ'],
  [/t\^s/g, 'ʦ'],
  [/t\^ʃ/g, 'ʧ'],
  [/s\^s/g, 'S'],
  [/\^|ˌ|\u032a/g, ''],
  // A number stays one word, so that the words of a script and of its phonemes pair up.
  [/ /g, ''],
  [/ɪ/g, 'i'],
  [/ʊ/g, 'u'],
  [/(?<=[aeiouɛɔ])ː/g, ''],
  [/uˈ[oɔ]/g, 'wˈɔ'],
  [/(?<=[aeiouɛɔ])i(?=ˈ?[aeoɛɔ])/g, 'j'],
  [/(?<!ˈ)u(?=o)/g, 'w'],
  // Between vowels, GN is always long in Italian.
  [/(?<=[aeiouɛɔ])ɲ(?=ˈ?[aeiouɛɔ])/g, 'ɲɲ'],
  // GLI is heard as L unless it is long and ends in a glide.
  [/ʎ+/g, 'ʎʎj'],
  // A short SC at the start of a word is heard as a soft C.
  [/^ʃ/g, 'ʃʃ'],
]

const toKokoro = (ipa: string): string =>
  KOKORO_SYMBOLS.reduce((result, [symbol, replacement]) => result.replace(symbol, replacement), ipa)

/** Returns a function that corrects a sentence of a script. The entry that starts first wins, then the longest. */
export function corrector(corrections: Corrections): (sentence: string) => string {
  const entries = Object.keys(corrections).sort((a, b) => b.length - a.length)
  const patterns = entries.map((entry) =>
    entry.startsWith('-')
      ? `(?<=\\p{L})(${entry.slice(1)})`
      : `(?<!\\p{L})(${entry.replace(/[|.?]/g, '\\$&')})`,
  )
  const pattern = new RegExp(`(?:${patterns.join('|')})(?![\\p{L}'])`, 'gu')
  return (sentence) =>
    sentence.replace(pattern, (found: string, ...groups: unknown[]) => {
      const entry = entries[groups.indexOf(found)] ?? ''
      return corrections[entry]?.replace(/^-/, '') ?? found
    })
}

/** An elided word is looked up with a vowel in place of its apostrophe: c' as "cé", dell' as "dellé". */
function parts(token: string): string[] {
  return token.split("'").map((part, index, all) => (index < all.length - 1 ? `${part}é` : part))
}

export function wordsToLookUp(sentence: string): string[] {
  return sentence
    .split(' ')
    .flatMap(parts)
    .filter((part) => !isMark(part) && !part.startsWith('/'))
}

function wordPhonemes(token: string, lookup: Lookup): string {
  return parts(token)
    .map((part) => (part.startsWith('/') ? part.slice(1, -1) : toKokoro(lookup(part))))
    .map((sounds, index, all) => (index < all.length - 1 ? sounds.replace(/ˈ|.$/g, '') : sounds))
    .join('')
}

/** The phonemes of a corrected sentence, in Kokoro's alphabet. */
export function toPhonemes(sentence: string, lookup: Lookup): string {
  const tokens = sentence.split(' ')
  return tokens
    .map((token, index) => {
      if (isMark(token)) return token
      const sounds = wordPhonemes(token, lookup)
      const weak = WEAK_WORDS.has(token) && !isMark(tokens[index + 1] ?? '.')
      return ` ${weak ? sounds.replace('ˈ', '') : sounds}`
    })
    .join('')
    .trim()
}
