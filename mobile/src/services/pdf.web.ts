import type * as PdfJs from 'pdfjs-dist'

export interface DrawnPage {
  canvas: HTMLCanvasElement
  text: string
}

let failedLoads = 0

/** A browser remembers a failed import for good, so each new try gets an address of its own. */
async function loadPdfJs(): Promise<typeof PdfJs> {
  const address = `/pdfjs/pdf.js#${failedLoads}`
  try {
    return await import(/* @metro-ignore */ address)
  } catch (error) {
    failedLoads++
    throw error
  }
}

export async function fetchPdf(uri: string): Promise<Blob> {
  const file = await (await fetch(uri)).blob()
  // A server may answer for a missing file with the app's own page.
  if ((await file.slice(0, 4).text()) !== '%PDF') throw new Error(`${uri} is not a PDF`)
  return file
}

async function drawPage(page: PdfJs.PDFPageProxy, width: number): Promise<DrawnPage> {
  const viewport = page.getViewport({ scale: width / page.getViewport({ scale: 1 }).width })
  const canvas = Object.assign(document.createElement('canvas'), { width, height: viewport.height })
  canvas.style.cssText = 'display: block; width: 100%'
  const [{ items }] = await Promise.all([page.getTextContent(), page.render({ canvas, viewport }).promise])
  return { canvas, text: items.map((item) => ('str' in item ? item.str : '')).join(' ') }
}

/** Each page of a PDF, this many pixels wide, with its words. */
export async function drawPages(uri: string, width: number): Promise<DrawnPage[]> {
  const [pdfJs, file] = await Promise.all([loadPdfJs(), fetchPdf(uri)])
  pdfJs.GlobalWorkerOptions.workerSrc = '/pdfjs/pdf.worker.js'
  const task = pdfJs.getDocument({ data: await file.arrayBuffer(), isEvalSupported: false, useWasm: false })
  try {
    const pdf = await task.promise
    const pages: DrawnPage[] = []
    for (let number = 1; number <= pdf.numPages; number++)
      pages.push(await drawPage(await pdf.getPage(number), width))
    return pages
  } finally {
    await task.destroy()
  }
}
