import { countGraphemes } from 'unicode-segmenter/grapheme'

export const MAX_PROFILES = 8
export const MAX_NAME_LENGTH = 20
/** Room for 20 of the longest emoji. It stops a few letters under a heap of accents from filling the storage. */
const MAX_NAME_CODE_UNITS = 400

export type NameCheck = { name: string } | { problem: 'blank' | 'tooLong' }

export function checkName(typed: string): NameCheck {
  const name = typed
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
  if (!/[^\s\p{Cf}\p{M}]/u.test(name)) return { problem: 'blank' }
  if (name.length > MAX_NAME_CODE_UNITS || countGraphemes(name) > MAX_NAME_LENGTH)
    return { problem: 'tooLong' }
  return { name }
}
