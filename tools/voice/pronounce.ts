import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { readYaml } from '../../packages/curriculum/src/read'
import { namedTexts } from '../../packages/curriculum/src/schema'
import { fromTool } from './paths'
import { corrector, toPhonemes, wordsToLookUp, type Lookup } from './phonemes'
import { toScript } from './script'
import { stretch, unstretched } from './stretch'

function askEspeak(words: string[]): Lookup {
  const answers = execFileSync('espeak-ng', ['-q', '-v', 'it', '--ipa', '--tie=^'], {
    input: words.map((word) => `${word}\n`).join(''),
    encoding: 'utf8',
  })
    .trim()
    .split('\n')
  if (answers.length !== words.length) throw new Error('espeak-ng did not give one line for each word')
  const ipa = new Map(words.map((word, index) => [word, answers[index]?.trim()]))
  return (word) => ipa.get(word) ?? ''
}

/** Text → the phonemes of each of its sentences. */
export function pronounce(texts: string[]): Map<string, string[]> {
  const source = readFileSync(fromTool('corrections.yaml'), 'utf8')
  const correct = corrector(readYaml('corrections', source, namedTexts))
  const scripts = texts.map((text) => [text, toScript(text)] as const)
  const plain = (line: string): string => correct(unstretched(line))
  const lookup = askEspeak([
    ...new Set(scripts.flatMap(([, script]) => script.map(plain).flatMap(wordsToLookUp))),
  ])
  const phonemesOf = (line: string): string => stretch(line, toPhonemes(plain(line), lookup))
  return new Map(scripts.map(([text, script]) => [text, script.map(phonemesOf)]))
}
