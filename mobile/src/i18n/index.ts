import languageChunks from '@/generated/strings'
import { setPageLanguage } from '@/services/accessibility'
import i18next, { type TFunction } from 'i18next'
import { create } from 'zustand'
import type { MessageKey } from './keys'
import { directionOf } from './languages'
import './plurals'

void i18next.init({
  resources: {},
  initAsync: false,
  fallbackLng: false,
  keySeparator: false,
  nsSeparator: false,
  showSupportNotice: false,
  // React escapes text itself, and a name such as "$t(x)" must stay as typed.
  interpolation: { escapeValue: false, skipOnVariables: true },
})

/** Every render asks for the same few labels, so a text without variables is looked up once. */
function translatorFor(language: string): TFunction {
  const translate = i18next.getFixedT(language) as (key: MessageKey, variables?: object) => string
  const known: Partial<Record<MessageKey, string>> = {}
  return ((key: MessageKey, variables?: object) =>
    variables ? translate(key, variables) : (known[key] ??= translate(key))) as TFunction
}

/** The language on screen, and `t`, which translates a key into it. */
export const useTranslation = create(() => ({ language: 'it', t: translatorFor('it') }))

let wanted = ''

/** Loads a language and switches to it, unless another was asked for in the meantime. */
export async function switchLanguage(language: string): Promise<void> {
  wanted = language
  if (!i18next.hasResourceBundle(language, 'translation')) {
    const strings = (await languageChunks[language]!()).default
    i18next.addResourceBundle(language, 'translation', strings, false, true)
  }
  if (wanted !== language || i18next.language === language) return
  setPageLanguage(language, directionOf(language))
  void i18next.changeLanguage(language)
  useTranslation.setState({ language, t: translatorFor(language) })
}
