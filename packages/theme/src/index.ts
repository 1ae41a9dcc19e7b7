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
  guide: { small: 100, normal: 128, large: 168 },
} as const

/** The session frame's heights on a 360×640 phone at the default text size. */
export const frame = { top: 52, instruction: 160, content: 104, answers: 260, button: 64 } as const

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
  /** How long a second press of a main button is ignored. */
  settle: 400,
  demoStep: 1100,
} as const
