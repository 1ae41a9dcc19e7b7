import { AppText } from '@/components/AppText'
import { italianOf } from '@/content/packs'
import type { Mood } from '@lapis/rules'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Guide } from './Guide'
import { useAutoRead } from './useAutoRead'

/** Lapis with one line, which he reads aloud with auto-read on. */
export function Saying({ mood, line }: { mood: Mood; line: string }): ReactNode {
  const { t } = useTranslation()
  useAutoRead(line, [italianOf(line)])
  return (
    <Guide mood={mood}>
      <AppText>{t(line)}</AppText>
    </Guide>
  )
}
