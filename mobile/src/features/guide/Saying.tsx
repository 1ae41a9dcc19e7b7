import { AppText } from '@/components/AppText'
import { italianOf } from '@/content/chunks'
import { useTranslation } from '@/i18n'
import type { LapisKey } from '@/i18n/keys'
import type { Mood } from '@lapis/rules'
import type { ReactNode } from 'react'
import { Guide } from './Guide'
import { useAutoRead } from './useAutoRead'

/** Lapis with one line, which he reads aloud with auto-read on. */
export function Saying({ mood, line }: { mood: Mood; line: LapisKey }): ReactNode {
  const { t } = useTranslation()
  useAutoRead(line, [italianOf(line)])
  return (
    <Guide mood={mood}>
      <AppText>{t(line)}</AppText>
    </Guide>
  )
}
