// A pupil's copy of a worksheet is the sheet without its last page, which is the key.

export const pupilName = (file: string): string => file.replace(/\.pdf$/, '-senza-soluzioni.pdf')

export const pupilPages = <Page>(pages: Page[]): Page[] => pages.slice(0, -1)

/** The pages go into a new file, since one that only loses a page still holds that page's text. */
export async function pupilCopy(pdf: Uint8Array): Promise<Uint8Array<ArrayBuffer>> {
  const { PDFDocument } = await import('@cantoo/pdf-lib')
  const [whole, copy] = await Promise.all([PDFDocument.load(pdf), PDFDocument.create()])
  for (const page of await copy.copyPages(whole, pupilPages(whole.getPageIndices()))) copy.addPage(page)
  copy.setTitle(whole.getTitle() ?? '', { showInWindowTitleBar: true })
  copy.setLanguage('it')
  return new Uint8Array(await copy.save({ useObjectStreams: false }))
}
