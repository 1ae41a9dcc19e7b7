import { GAP } from '../../packages/curriculum/src'
import { isStretched } from './stretch'

/** A script is lower-case words and these marks, with a space between them. `|` is the shortest pause. */
export const isMark = (token: string): boolean => /^[|,:….?!]$/.test(token)
const END_MARK = /^[.?!]$/

const LETTER_NAMES: Record<string, string> = {
  a: 'à', b: 'bì', c: 'cì', d: 'dì', e: 'é', f: 'èffe', g: 'gì', h: 'àcca', i: 'ì', j: 'ì lunga', k: 'càppa',
  l: 'èlle', m: 'èmme', n: 'ènne', o: 'ò', p: 'pì', q: 'cù', r: 'èrre', s: 'èsse', t: 'tì', u: 'ù', v: 'vù',
  w: 'doppia vù', x: 'ìcs', y: 'ìpsilon', z: 'zèta',
} // prettier-ignore

const MARK_NAMES: Record<string, string> = {
  '.': 'punto',
  ',': 'virgola',
  ';': 'punto e virgola',
  ':': 'due punti',
  '?': 'punto interrogativo',
  '!': 'punto esclamativo',
  '…': 'puntini di sospensione',
  "'": 'apostrofo',
  '-': 'trattino',
  '«': 'virgolette aperte',
  '»': 'virgolette chiuse',
  '«»': 'virgolette',
}

const VOWELS = /[aeiouàèéìòóù]+/gi
const syllableCount = (word: string): number => word.match(VOWELS)?.length ?? 0
const spell = (letters: string): string =>
  [...letters.toLowerCase()].map((letter) => LETTER_NAMES[letter]).join(' ')

/** Sets a word apart with short pauses. Only a vowel needs one before it, or it joins the word before. */
const setApart = (word: string): string => `${/^h?[aeiouàèéìòù]/i.test(word) ? ' | ' : ''}${word} | `

/** Tells the letters A, E, I, O from the words a, e, i, o. */
function namesLetter(letter: string, before: string, after: string, inCapitals: boolean): boolean {
  if (!/[aeio]/i.test(letter) || /^\s*([.,:;?!»]|$)/.test(after)) return true
  if (/(^|[^\p{L}])(la|una|[dn]ella|d?alla|sulla|lettera|vocale) $/iu.test(before)) return true
  if (inCapitals) return /^ (COME|SONO|E [A-Z]|O [A-Z]|È)(?![\p{L}'])/u.test(after)
  return letter === letter.toUpperCase() && /[\p{L},»] $/u.test(before)
}

function sayLetters(text: string): string {
  const inCapitals = text.replace(/«.»/g, '') === text.replace(/«.»/g, '').toUpperCase()
  return text.replace(/(?<!\p{L})[a-z]+(?![\p{L}'])/giu, (word, at: number) => {
    if (isStretched(word)) return word
    if (text[at - 1] === "'") return word.length === 1 ? spell(word) : word
    if (word.length > 1)
      return syllableCount(word) === 0 || /^c?qu$/i.test(word) ? setApart(spell(word)) : word
    if (!namesLetter(word, text.slice(0, at), text.slice(at + 1), inCapitals)) return word
    return setApart(spell(word))
  })
}

/** "L'" and "un'" alone sound like nothing, or like "un". "Po'" and "di'" are ordinary words. */
function sayElisions(text: string): string {
  return text.replace(
    /(?<!\p{L})(l|d|c|un|\p{L}+ll|quest)'(?![\p{L}_]| _)(»? con l'apostrofo)?/giu,
    (_, word: string, said?: string) => `${word}${said ?? " con l'apostrofo"}`,
  )
}

/** Each syllable of CA-RO-TA becomes a sentence of its own. */
function saySyllables(text: string): string {
  return text.replace(/\p{L}+(-\p{L}+)+/gu, (word) => `. ${word.split('-').join('. ')}. `)
}

/** A quoted short word, prefix or ending is being talked about, so it must be heard by itself. */
function sayQuotes(text: string): string {
  return text
    .replace(/«(-?)(\p{L}+)(-?)»/gu, (_, ending: string, word: string, prefix: string) =>
      ending || prefix || syllableCount(word) === 1 ? setApart(word) : word,
    )
    .replace(/»\s*(?=\p{L})/gu, ' ')
}

/** A stretched sound with no word round it becomes a sentence of its own, which is pause enough. */
function sayLoneSounds(text: string): string {
  return text.replace(/[\s|,:…]*(?<![\p{L}'])((\p{L})\2{2,})(?![\p{L}'])[\s|,:…]*/gu, '. $1. ')
}

function tokens(text: string): string[] {
  const marked = sayQuotes(sayLetters(saySyllables(sayElisions(text))))
    .toLowerCase()
    .replaceAll(GAP, ' … ')
    .replaceAll('\n', '.')
    .replaceAll(';', ':')
    .replace(/[()]/g, ',')
  return sayLoneSounds(marked).match(/\p{L}+('\p{L}+)*|\d+|[|,:….?!]/gu) ?? []
}

const strength = (mark: string): number => '|,:.!?…'.indexOf(mark)

/** Of several marks in a row, only the strongest is kept. */
function mergeMarks(all: string[]): string[] {
  const merged: string[] = []
  for (const token of all) {
    const last = merged.at(-1)
    if (last === undefined || strength(last) < 0 || strength(token) < 0) merged.push(token)
    else if (strength(token) > strength(last)) merged[merged.length - 1] = token
  }
  return merged
}

/** What the voice says for a text, sentence by sentence. A gap at the very start is a sentence of its own. */
export function toScript(text: string): string[] {
  const markName = MARK_NAMES[text.replace(/\s/g, '')]
  const all = mergeMarks([...tokens(markName ?? text.replaceAll('’', "'")), '.'])
  const sentences: string[][] = [[]]
  for (const token of all) {
    const sentence = sentences.at(-1) ?? []
    const opens = sentence.length === 0
    if (opens && strength(token) >= 0 && token !== '…') continue
    sentence.push(token)
    if (END_MARK.test(token) || (opens && token === '…')) sentences.push([])
  }
  return sentences.filter((sentence) => sentence.length > 0).map((sentence) => sentence.join(' '))
}
