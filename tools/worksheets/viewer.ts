import { copyFileSync, mkdirSync } from 'node:fs'
import path from 'node:path'

/** Puts pdf.js beside the web page as plain files, named .js since not every server knows .mjs. */
export function copyPdfViewer(root: string): void {
  const folder = path.join(root, 'mobile/public/pdfjs')
  mkdirSync(folder, { recursive: true })
  for (const name of ['pdf', 'pdf.worker']) {
    // The legacy build also runs on the older tablets that schools have.
    copyFileSync(require.resolve(`pdfjs-dist/legacy/build/${name}.min.mjs`), path.join(folder, `${name}.js`))
  }
}
