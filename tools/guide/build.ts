import { mkdir, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { guideFiles } from './files'
import { icons, toPng } from './icons'

async function write(folder: string, name: string, content: string | Buffer): Promise<void> {
  const directory = path.join(__dirname, '../../mobile/assets', folder)
  await mkdir(directory, { recursive: true })
  await writeFile(path.join(directory, name), content)
}

async function build(): Promise<void> {
  for (const [name, data] of Object.entries(guideFiles))
    await write('guide', name, `${JSON.stringify(data)}\n`)
  for (const [name, icon] of Object.entries(icons)) await write('icons', name, await toPng(icon))
}

void build()
