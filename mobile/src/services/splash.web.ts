/** The page's own picture stays until it is removed. */
export function holdSplash(): void {}

export function hideSplash(): void {
  document.getElementById('splash')?.remove()
}
