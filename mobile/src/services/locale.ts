import { getLocales } from 'expo-localization'

/** The device's languages as BCP-47 tags, the preferred one first. */
export function deviceLanguages(): string[] {
  return getLocales().map(({ languageTag }) => languageTag)
}
