import type { Direction } from '@/services/accessibility'

/** Each interface language under its own name. */
export const LANGUAGES: Record<string, string> = {
  it: 'Italiano',
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  pt: 'Português',
  ro: 'Română',
  sq: 'Shqip',
  ar: 'العربية',
  zh: '中文',
  uk: 'Українська',
}

/** The first of these BCP-47 tags whose language the app has, else English. */
export function pickLanguage(tags: string[]): string {
  return (
    tags.map((tag) => tag.toLowerCase().split(/[-_]/)[0]!).find((code) => Object.hasOwn(LANGUAGES, code)) ??
    'en'
  )
}

export function directionOf(language: string): Direction {
  return language === 'ar' ? 'rtl' : 'ltr'
}
