import languageChunks from '@/generated/strings'
import { setPageLanguage } from '@/services/access'
import i18next from 'i18next'
import { initReactI18next } from 'react-i18next'
import { directionOf } from './languages'
import './plurals'

void i18next.use(initReactI18next).init({
  resources: {},
  initAsync: false,
  fallbackLng: false,
  keySeparator: false,
  nsSeparator: false,
  showSupportNotice: false,
  // React escapes text itself, and a name such as "$t(x)" must stay as typed.
  interpolation: { escapeValue: false, skipOnVariables: true },
  react: { useSuspense: false },
})

let wanted = ''
let shown: Record<string, string> = {}

/** A string that takes no values, read straight from the language in use, for the parts that answer a tap. */
export function plainText(key: string): string {
  return shown[key] ?? key
}

/** Loads a language and switches to it, unless another was asked for in the meantime. */
export async function switchLanguage(language: string): Promise<void> {
  wanted = language
  if (!i18next.hasResourceBundle(language, 'translation')) {
    const strings = (await languageChunks[language]!()).default
    i18next.addResourceBundle(language, 'translation', strings, false, true)
  }
  if (wanted !== language || i18next.language === language) return
  shown = i18next.getResourceBundle(language, 'translation')
  setPageLanguage(language, directionOf(language))
  await i18next.changeLanguage(language)
}
