import { fonts } from '@lapis/theme'
import { create, type Font } from 'fontkit'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { FONT_FILES } from './page'

const LETTERS = [
  ...String.fromCharCode(...Array.from({ length: 95 }, (_, index) => 32 + index)),
  ...'àèéìòùÀÈÉÌÒÙ«»…',
]

/** Font → weight → letter → its width in ems, from which the app judges what fits. */
export function letterWidths(root: string): object {
  const widthsOf = (family: string): Record<string, number> => {
    const font = create(readFileSync(path.join(root, FONT_FILES[family as keyof typeof FONT_FILES]))) as Font
    const ems = (letter: string): number =>
      font.glyphForCodePoint(letter.charCodeAt(0)).advanceWidth / font.unitsPerEm
    return Object.fromEntries(LETTERS.map((letter) => [letter, Math.ceil(ems(letter) * 100) / 100]))
  }
  return Object.fromEntries(
    Object.entries(fonts).map(([name, { regular, heavy }]) => [
      name,
      { regular: widthsOf(regular), heavy: widthsOf(heavy) },
    ]),
  )
}
