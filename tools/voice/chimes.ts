import { execFileSync } from 'node:child_process'
import { mkdirSync } from 'node:fs'
import { fromRoot } from './paths'

const FOLDER = fromRoot('mobile/assets/sounds')
const RATE = 44_100
const NOTE_GAP_SECONDS = 0.12
const VOLUME = 0.13

/** Rising notes of a C major chord, in Hz, and how long the last one rings. */
const CHIMES = {
  right: { notes: [659.26, 783.99], ring: 0.45 },
  finished: { notes: [523.25, 659.26, 783.99, 1046.5], ring: 0.8 },
}

/** A soft mallet: a 15 ms attack, a faint octave, and a decay that ends in silence. */
function note(hertz: number, time: number, ring: number): number {
  if (time < 0 || time > ring) return 0
  const phase = 2 * Math.PI * hertz * time
  return Math.min(1, time / 0.015) * (1 - time / ring) ** 3 * (Math.sin(phase) + 0.12 * Math.sin(2 * phase))
}

mkdirSync(FOLDER, { recursive: true })
for (const [name, { notes, ring }] of Object.entries(CHIMES)) {
  const length = Math.ceil(RATE * ((notes.length - 1) * NOTE_GAP_SECONDS + ring))
  const samples = Float32Array.from({ length }, (_, at) =>
    notes.reduce(
      (sum, hertz, index) => sum + VOLUME * note(hertz, at / RATE - index * NOTE_GAP_SECONDS, ring),
      0,
    ),
  )
  const options = `-v error -y -f f32le -ar ${RATE} -ac 1 -i - -b:a 64k -bitexact`.split(' ')
  execFileSync('ffmpeg', [...options, `${FOLDER}/${name}.mp3`], { input: samples })
}
