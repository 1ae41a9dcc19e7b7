import sharp from 'sharp'
import { neckerchief } from './body'
import type { Part } from './drawing'
import { brows, jaws, lips, mouth, openEyes } from './face'
import { floppyEar, head } from './head'
import { moods } from './moods'
import { SKY } from './palette'
import { toSvg } from './svg'

const portrait: Part = {
  pivot: [120, 92],
  turn: -6,
  pieces: [
    ...neckerchief,
    head({
      ears: [floppyEar(0, []), floppyEar(0, [])],
      eyes: [brows.raised, openEyes([0, 0])],
      mouth: mouth(lips.grin, jaws.wide, 100),
    }),
  ],
}

interface Icon {
  pixels: number
  svg: string
  ground?: string
}

/** His head in the middle of a square whose side is given in drawing units. */
const framed = (side: number): string => toSvg(portrait, `${120 - side / 2} ${92 - side / 2} ${side} ${side}`)

export const icons: Record<string, Icon> = {
  'icon.png': { pixels: 1024, svg: framed(228), ground: SKY },
  'icon-192.png': { pixels: 192, svg: framed(228), ground: SKY },
  'icon-512.png': { pixels: 512, svg: framed(228), ground: SKY },
  'icon-maskable-512.png': { pixels: 512, svg: framed(264), ground: SKY },
  'adaptive-icon.png': { pixels: 1024, svg: framed(330) },
  'favicon.png': { pixels: 48, svg: framed(196) },
  'splash.png': { pixels: 768, svg: toSvg(moods.greeting) },
}

export function toPng({ pixels, svg, ground }: Icon): Promise<Buffer> {
  const picture = sharp(Buffer.from(svg)).resize(pixels, pixels)
  return (ground ? picture.flatten({ background: ground }) : picture)
    .png({ palette: true, dither: 0 })
    .toBuffer()
}
