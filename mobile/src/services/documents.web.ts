import type * as Phone from './documents'
import { download } from './download.web'
import { drawPages, fetchPdf } from './pdf.web'
import { pupilCopy, pupilName, pupilPages } from './pupilCopy'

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

let clearPrintout = (): void => {}

export const openDocument: typeof Phone.openDocument = async (id) => `/worksheets/${id}.pdf`

/** Phone browsers can't print a PDF in a frame, so its pages take the app's place on paper. */
export const printDocument: typeof Phone.printDocument = async ({ uri, withKey }, left) => {
  const pages = await drawPages(uri, PRINT_WIDTH)
  if (left.aborted) return
  clearPrintout()
  const printout = Object.assign(document.createElement('div'), { id: 'printout' })
  printout.append(...(withKey ? pages : pupilPages(pages)).map(({ canvas }) => canvas))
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
export const shareDocument: typeof Phone.shareDocument = async ({ uri, withKey }) => {
  const name = uri.split('/').at(-1)!
  const file = await fetchPdf(uri)
  if (withKey) return download(name, file)
  const copy = await pupilCopy(new Uint8Array(await file.arrayBuffer()))
  download(pupilName(name), new Blob([copy], { type: 'application/pdf' }))
}
