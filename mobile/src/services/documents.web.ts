import type * as Phone from './documents'
import { drawPages, fetchPdf } from './pdf.web'

/** An A4 page at 216 dots an inch. */
const PRINT_WIDTH = 1786
const PRINT_STYLES = `
@page { size: A4; margin: 0 }
#printout { display: none }
@media print {
  html, body { height: auto !important; overflow: visible !important; background: none !important }
  body > :not(#printout) { display: none !important }
  #printout { display: block }
  #printout canvas { height: 99vh; object-fit: contain; break-inside: avoid }
  #printout canvas + canvas { break-before: page }
}`
/** Safari reads a download's address some time after the click. */
const DOWNLOAD_LIFETIME = 60_000

let clearPrintout = (): void => {}

export const openDocument: typeof Phone.openDocument = async (id) => `/worksheets/${id}.pdf`

/** Phone browsers can't print a PDF in a frame, so its pages take the app's place on paper. */
export const printDocument: typeof Phone.printDocument = async (uri) => {
  const pages = await drawPages(uri, PRINT_WIDTH)
  clearPrintout()
  const printout = Object.assign(document.createElement('div'), { id: 'printout' })
  printout.append(...pages.map(({ canvas }) => canvas))
  const styles = new CSSStyleSheet()
  styles.replaceSync(PRINT_STYLES)
  document.body.append(printout)
  document.adoptedStyleSheets = [...document.adoptedStyleSheets, styles]
  clearPrintout = () => {
    printout.remove()
    document.adoptedStyleSheets = document.adoptedStyleSheets.filter((sheet) => sheet !== styles)
  }
  // Phones fire `afterprint` while their dialog still reads the page, so it stays until the app is used again.
  for (const use of ['pointerdown', 'keydown'])
    addEventListener(use, clearPrintout, { once: true, capture: true })
  print()
}

/** The file is fetched first, since a link to it would bypass the offline cache. */
export const shareDocument: typeof Phone.shareDocument = async (uri) => {
  const href = URL.createObjectURL(await fetchPdf(uri))
  Object.assign(document.createElement('a'), { href, download: uri.split('/').at(-1) }).click()
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_LIFETIME)
}
