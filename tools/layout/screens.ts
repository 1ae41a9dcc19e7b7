// Draws screens as a phone would lay them out, one PNG each, and all of them on sheets.
import { execFileSync } from 'node:child_process'
import { mkdirSync, readdirSync, rmSync } from 'node:fs'
import path from 'node:path'
import { parseArgs } from 'node:util'
import sharp from 'sharp'

const USAGE = `npm run screens -- [filter…] [options]

  filter      Part of a scene's name (home, settings, item-sort, lesson), or an item's id. Default: every scene.
  --size      360x568, 375x647, 390x763, 844x390, 320x548 or 820x1136. Default: 360x568.
  --font      standard or dyslexic
  --scale     The Text size setting: 1, 1.25 or 1.5
  --system    The system's text scale, such as 1.3
  --language  The interface language. Default: it.
  --state     For items: asking, hint, clue, miss, shown or right. Default: all.
  --platform  ios or android
  --out       Default: .cache/screens. Pictures from the last run are removed.

Sizes, fonts, scales, languages and states take lists: --scale 1,1.5`

const ROOT = path.join(__dirname, '../..')
const SHEET = { pictures: 10, across: 5, gap: 8 }

const text = (value: string): { type: 'string'; default: string } => ({ type: 'string', default: value })
const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    size: text('360x568'),
    font: text('standard'),
    scale: text('1'),
    system: text('1'),
    language: text('it'),
    state: text(''),
    platform: text('ios'),
    out: text(path.join(ROOT, '.cache/screens')),
    help: { type: 'boolean' },
  },
})
const out = path.resolve(values.out)
const drawn = (pattern: RegExp): string[] =>
  readdirSync(out)
    .filter((name) => pattern.test(name))
    .map((name) => path.join(out, name))

async function main(): Promise<void> {
  mkdirSync(out, { recursive: true })
  drawn(/^(\d{3}-.*|sheet-\d+)\.png$/).forEach((file) => rmSync(file))
  // The app renders only under Jest's mocks of the native modules, so the drawing is a Jest run.
  const jest = ['-i', '--selectProjects', values.platform, '--testMatch', '**/layout/screens.draw.ts']
  try {
    execFileSync(process.execPath, [require.resolve('jest/bin/jest'), ...jest], {
      cwd: ROOT,
      stdio: 'inherit',
      env: { ...process.env, SCREENS: JSON.stringify({ ...values, out, filters: positionals }) },
    })
  } catch {
    process.exitCode = 1
  }
  const pictures: string[] = []
  for (const file of drawn(/^\d{3}-.*\.screen$/)) {
    pictures.push(file.replace(/screen$/, 'png'))
    await sharp(file).toFile(pictures.at(-1)!)
    rmSync(file)
  }
  for (let sheet = 0; sheet * SHEET.pictures < pictures.length; sheet++) {
    const some = pictures.slice(sheet * SHEET.pictures, (sheet + 1) * SHEET.pictures)
    const join = { across: Math.min(SHEET.across, some.length), shim: SHEET.gap, background: '#666' }
    if (some.length > 1) await sharp(some, { join }).toFile(path.join(out, `sheet-${sheet + 1}.png`))
  }
  console.log(`${pictures.length} screens are in ${out}`)
}

if (values.help) console.log(USAGE)
else void main()
