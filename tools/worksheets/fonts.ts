import PDFDocument from 'pdfkit'

const FONT_FILES = {
  regular: require.resolve('@expo-google-fonts/nunito/600SemiBold/Nunito_600SemiBold.ttf'),
  heavy: require.resolve('@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf'),
}

export interface Type {
  size: number
  heavy?: boolean
}

/** Off, so that "fi" stays two letters for a child who is asked to look at letters. */
export const NO_LIGATURES = { features: { liga: false } as never }

export function setType(pdf: PDFKit.PDFDocument, { size, heavy }: Type): PDFKit.PDFDocument {
  return pdf.font(FONT_FILES[heavy ? 'heavy' : 'regular'], size)
}

const ruler = new PDFDocument()
const ems = new Map<string, number>()

export function widthOf(text: string, { size, heavy = false }: Type): number {
  return text.split(/(?<= )/).reduce((width, word) => {
    const name = `${heavy} ${word}`
    if (!ems.has(name)) ems.set(name, setType(ruler, { size: 1, heavy }).widthOfString(word, NO_LIGATURES))
    return width + ems.get(name)! * size
  }, 0)
}
