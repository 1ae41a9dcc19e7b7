/** Safari reads a download's address some time after the click. */
const DOWNLOAD_LIFETIME = 60_000

export function download(name: string, content: Blob): void {
  const href = URL.createObjectURL(content)
  Object.assign(document.createElement('a'), { href, download: name }).click()
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_LIFETIME)
}
