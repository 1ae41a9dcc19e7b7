// Writes every worksheet, and removes those of topics that are gone. Usage: npm run worksheets
import { WORKSHEET_FOLDER, worksheetsOf } from '@lapis/curriculum'
import { loadCurriculum } from '@lapis/curriculum/src/load'
import { mkdirSync, rmSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { sheetOf } from './pages'
import { pdfOf } from './pdf'

const ROOT = path.join(__dirname, '../..')

async function build(): Promise<void> {
  const curriculum = loadCurriculum()
  const files = new Map<string, Buffer>()
  for (const worksheet of curriculum.topics.flatMap(worksheetsOf)) {
    files.set(worksheet.file, await pdfOf(sheetOf(worksheet, curriculum)))
  }
  rmSync(path.join(ROOT, WORKSHEET_FOLDER), { recursive: true, force: true })
  mkdirSync(path.join(ROOT, WORKSHEET_FOLDER))
  files.forEach((pdf, file) => writeFileSync(path.join(ROOT, file), pdf))
  const bytes = [...files.values()].reduce((sum, { length }) => sum + length, 0)
  console.log(`${files.size} worksheets, ${(bytes / 1e6).toFixed(1)} MB, in ${WORKSHEET_FOLDER}`)
}

void build()
