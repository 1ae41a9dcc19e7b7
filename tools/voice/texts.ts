import { readFileSync } from 'node:fs'
import { cardSpeech, promptSpeech, spokenOptions, type Item } from '../../packages/curriculum/src'
import { loadCurriculum } from '../../packages/curriculum/src/load'
import { fromRoot } from './paths'

function lapisLines(): string[] {
  const strings: Record<string, string> = JSON.parse(
    readFileSync(fromRoot('mobile/src/i18n/locales/it.json'), 'utf8'),
  )
  return Object.entries(strings).flatMap(([key, text]) => (key.startsWith('lapis.') ? [text] : []))
}

function itemTexts(item: Item): string[] {
  return [promptSpeech(item), item.explanationIt, ...spokenOptions(item), ...(item.groups ?? [])]
}

/** Every Italian text that the app can speak, once each. */
export function spokenTexts(): string[] {
  const { topics, items, demos, strings } = loadCurriculum()
  const titles = new Set(topics.map((topic) => topic.titleKey))
  return [
    ...new Set([
      ...lapisLines(),
      ...topics.map(cardSpeech),
      ...Object.entries(strings).flatMap(([key, text]) => (titles.has(key) ? [] : [text])),
      ...[...demos, ...items].flatMap(itemTexts),
    ]),
  ]
}
