import { DEVICES } from './devices'

export const describeSetup = ({ size, font = 'standard', scale = 1, system = 1, language = 'it' }) =>
  `${size} ${font} ${scale}×${system === 1 ? '' : ` system ${system}×`} ${language}`

export const onEveryDevice = (texts) =>
  Object.keys(DEVICES).flatMap((size) => texts.map((text) => ({ size, ...text })))

/** The largest text of iOS is 3.571 times the usual, and Android's twice. */
export const LARGEST_SYSTEM_TEXT = 3.571
