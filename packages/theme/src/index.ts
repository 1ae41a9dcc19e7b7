export const colors = {
  ink: '#172033',
  muted: '#535d70',
  ground: '#f2f8fd',
  white: '#ffffff',
  line: '#d7e2ee',
  outline: '#7c8ca3',
  scrim: '#17203399',
  sky: '#1cb0f6',
  'sky-deep': '#0a6ba6',
  'sky-soft': '#dcf2fe',
  green: '#58cc02',
  'green-deep': '#2b7a00',
  'green-soft': '#e6f9d8',
  amber: '#ffb020',
  'amber-deep': '#935400',
  'amber-soft': '#fff3d9',
  violet: '#b892ff',
  'violet-deep': '#6a3fc2',
  'violet-soft': '#f0e8ff',
  /** Behind the words that Lapis points at. */
  marker: '#fff07a',
  /** Behind the word that he is saying. */
  reading: '#a5deff',
} as const

export type ColorName = keyof typeof colors

/** The colours of a raised surface: its face, its border and what is written on it. */
export const tones = {
  plain: { face: colors.white, edge: '#c3d2e3', ink: 'ink' },
  go: { face: colors.green, edge: '#3f9400', ink: 'ink' },
  brand: { face: colors.sky, edge: '#0b83c0', ink: 'ink' },
  idle: { face: '#e6edf5', edge: colors.line, ink: 'muted' },
  chosen: { face: colors['sky-soft'], edge: colors['sky-deep'], ink: 'ink' },
  right: { face: colors['green-soft'], edge: colors['green-deep'], ink: 'ink' },
  tried: { face: colors['amber-soft'], edge: colors.amber, ink: 'ink' },
  violet: { face: colors.violet, edge: '#8a5fe0', ink: 'ink' },
  brandCard: { face: colors.white, edge: colors.sky, ink: 'ink' },
  violetCard: { face: colors.white, edge: colors.violet, ink: 'ink' },
} as const satisfies Record<string, { face: string; edge: string; ink: ColorName }>

export type Tone = keyof typeof tones

/**
 * Each part of speech and of a sentence: its shape as a path in a 24×24 box, the shape's colour, and the tint
 * behind its words. The noun's triangle and the verb's ball are those that many classrooms already use.
 */
export const signs = {
  nome: {
    color: '#33406e',
    tint: '#dadff2',
    path: 'M10.3 3.2Q12 .6 13.7 3.2L22.6 18.9Q24 22 20.7 22H3.3Q0 22 1.4 18.9Z',
  },
  articolo: {
    color: '#0a84c7',
    tint: '#d6eeff',
    path: 'M1 17A11 12 0 0 1 23 17V18Q23 20 21 20H3Q1 20 1 18Z',
  },
  aggettivo: {
    color: '#00877a',
    tint: '#c9f3ea',
    path: 'M10.4 1.7Q12 .2 13.6 1.7L22.3 10.4Q23.8 12 22.3 13.6L13.6 22.3Q12 23.8 10.4 22.3L1.7 13.6Q.2 12 1.7 10.4Z',
  },
  pronome: {
    color: '#7a45d6',
    tint: '#e9dcff',
    path: 'M5.3 2H18.7Q21.6 2 20.5 4.8L13.6 21.4Q12 24.2 10.4 21.4L3.5 4.8Q2.4 2 5.3 2Z',
  },
  verbo: {
    color: '#dd5710',
    tint: '#ffdfc9',
    path: 'M12 1.5A10.5 10.5 0 1 1 12 22.5A10.5 10.5 0 1 1 12 1.5Z',
  },
  avverbio: {
    color: '#96631b',
    tint: '#f3e4c8',
    path: 'M11 1.6Q12 .4 13 1.6C16 5.4 20.5 10 20.5 14.7A8.5 8.3 0 0 1 3.5 14.7C3.5 10 8 5.4 11 1.6Z',
  },
  preposizione: {
    color: '#3d8a12',
    tint: '#dcf3c8',
    path: 'M1 15A11 11 0 0 1 23 15V19Q23 21 21 21H18Q16 21 16 19V15A4 4 0 0 0 8 15V19Q8 21 6 21H3Q1 21 1 19Z',
  },
  congiunzione: {
    color: '#cf3a8c',
    tint: '#ffdcee',
    path: 'M10 1.5H14Q16 1.5 16 3.5V8H20.5Q22.5 8 22.5 10V14Q22.5 16 20.5 16H16V20.5Q16 22.5 14 22.5H10Q8 22.5 8 20.5V16H3.5Q1.5 16 1.5 14V10Q1.5 8 3.5 8H8V3.5Q8 1.5 10 1.5Z',
  },
  soggetto: {
    color: '#2459d6',
    tint: '#d9e4ff',
    path: 'M12 .8A5.9 5.9 0 0 1 15.2 11.7C19.4 13 22 16.4 22 20.5Q22 23 19.5 23H4.5Q2 23 2 20.5C2 16.4 4.6 13 8.8 11.7A5.9 5.9 0 0 1 12 .8Z',
  },
  predicato: {
    color: '#c9480c',
    tint: '#ffdcc8',
    path: 'M3 7.5H10.5V3.6Q10.5 .9 12.7 2.6L22.4 10.7Q23.8 12 22.4 13.3L12.7 21.4Q10.5 23.1 10.5 20.4V16.5H3Q1 16.5 1 14.5V9.5Q1 7.5 3 7.5Z',
  },
  complemento: {
    color: '#1e8449',
    tint: '#d2f2dc',
    path: 'M6 2.5H18Q21.5 2.5 21.5 6V18Q21.5 21.5 18 21.5H6Q2.5 21.5 2.5 18V6Q2.5 2.5 6 2.5Z',
  },
} as const

/** Ink is readable on each of them. */
export const avatarColors = [
  '#6ccbfa',
  '#8fdd52',
  '#ffc552',
  '#c5a6ff',
  '#ff9fc0',
  '#5fdcc9',
  '#ffa573',
  '#a3b5ff',
  '#e4e35b',
  '#dcb48c',
  '#f0a6f0',
  '#bcc7d6',
] as const

export const spacing = {
  0: 0,
  0.5: 2,
  1: 4,
  1.5: 6,
  2: 8,
  3: 12,
  4: 16,
  5: 20,
  6: 24,
  8: 32,
  10: 40,
  12: 48,
} as const

export const radii = { sm: 10, md: 16, lg: 24, xl: 32, pill: 999 } as const

export const borders = { side: 2, edge: 5 } as const

export const sizes = {
  target: 48,
  button: 56,
  column: 640,
  dialog: 440,
  stone: 68,
  icon: { small: 14, normal: 20, large: 28, hero: 56 },
  picture: { small: 32, normal: 48, large: 88 },
  /** The strip that shows that there is more to scroll to. */
  scrollCue: 16,
  guide: { tiny: 64, small: 100, normal: 128, large: 168 },
} as const

/** The session frame's heights on the shortest phone, 568 px, at the default text size. */
export const frame = { top: 48, instruction: 152, content: 112, answers: 205, button: 51 } as const

export const textSizes = {
  caption: 14,
  body: 16,
  label: 18,
  answer: 20,
  title: 24,
  display: 32,
  hero: 44,
} as const

export type TextSize = keyof typeof textSizes

export const LINE_HEIGHT = 1.5

/** The Text size setting and the system's own multiply, up to this. */
export const LARGEST_TEXT_SCALE = 2

export const fonts = {
  standard: { regular: 'Nunito-Bold', heavy: 'Nunito-Black' },
  dyslexic: { regular: 'OpenDyslexic-Regular', heavy: 'OpenDyslexic-Bold' },
} as const

export const motion = {
  /** How long sounds and other costly work wait, so that the answer to a tap is drawn first. */
  lag: 50,
  fast: 120,
  normal: 220,
  slow: 320,
  /** How long after a tap another is taken for the same tap. */
  doubleTap: 400,
  demoStep: 1100,
} as const
