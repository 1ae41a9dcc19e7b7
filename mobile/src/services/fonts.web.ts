/** The page's own style sheet loads them. */
export function loadFonts(): Promise<void> {
  return Promise.resolve()
}

/** Arabic and Chinese letters come from the system's sans-serif. */
export function fontFamily(name: string): string {
  return `"${name}", sans-serif`
}
