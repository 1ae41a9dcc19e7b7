import { loadTranslations, type Curriculum } from '@lapis/curriculum/src/load'
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

const LOCALES = path.join(__dirname, '../../mobile/src/i18n/locales')

/** Language → flat key → text: the menus and Lapis's lines, with the curriculum's titles, instructions and hints. */
export function allStrings(curriculum: Curriculum): Record<string, Record<string, string>> {
  const content: Record<string, Record<string, string>> = { ...loadTranslations(), it: curriculum.strings }
  return Object.fromEntries(
    readdirSync(LOCALES).map((file) => {
      const language = path.basename(file, '.json')
      return [
        language,
        { ...JSON.parse(readFileSync(path.join(LOCALES, file), 'utf8')), ...content[language] },
      ]
    }),
  )
}
