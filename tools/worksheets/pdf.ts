import { createHash } from 'node:crypto'
import { buffer } from 'node:stream/consumers'
import PDFDocument from 'pdfkit'
import drawSvg from 'svg-to-pdfkit'
import type { Mark } from './blocks'
import { NO_LIGATURES, setType } from './fonts'
import { A4, type Sheet } from './pages'

/** Stands for all that is drawn and where. Each PDF carries its own, so a stale one is found without drawing it. */
export function fingerprintOf({ pages }: Sheet): string {
  return createHash('sha256').update(JSON.stringify(pages)).digest('hex')
}

function draw(pdf: PDFKit.PDFDocument, mark: Mark): void {
  const { x, y, width, height } = mark
  switch (mark.kind) {
    case 'text':
      setType(pdf, mark)
        .fillColor('#000')
        .text(mark.text, x, y, { lineBreak: false, ...NO_LIGATURES })
      break
    case 'picture':
      drawSvg(pdf, mark.svg, x, y, { width, height, assumePt: true })
      break
    case 'frame':
      pdf.roundedRect(x, y, width, height, mark.radius).lineWidth(1).stroke('#444')
      break
    case 'highlight':
      pdf.roundedRect(x, y, width, height, 3).lineWidth(0.7).fillAndStroke(mark.tint, '#333')
      break
    case 'band':
      pdf.rect(x, y, width, height).fill('#e9e9e9')
      break
    case 'divider':
      pdf.rect(x, y, width, height).fill('#777')
      break
    case 'dot':
      pdf.circle(x + width / 2, y + height / 2, width / 2).fill('#000')
  }
}

/** The date is fixed, so the same sheet always gives the same bytes. */
export function pdfOf(sheet: Sheet): Promise<Buffer> {
  const pdf = new PDFDocument({
    autoFirstPage: false,
    pdfVersion: '1.4',
    lang: 'it',
    displayTitle: true,
    info: { Title: sheet.title, Author: 'Lapis', Keywords: fingerprintOf(sheet), CreationDate: new Date(0) },
  })
  for (const marks of sheet.pages) {
    pdf.addPage({ size: [A4.width, A4.height], margin: 0 })
    marks.forEach((mark) => draw(pdf, mark))
  }
  pdf.end()
  return buffer(pdf)
}
