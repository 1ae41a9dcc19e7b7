/** expo-localization gives the same tags here, but also sets up number formats, which slows the start. */
export function deviceLanguages(): string[] {
  return [...navigator.languages]
}
