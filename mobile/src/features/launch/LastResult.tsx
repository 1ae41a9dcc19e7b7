import { AppText } from '@/components/AppText'
import { Breakdown } from '@/components/Breakdown'
import { TOPICS } from '@/content/catalog'
import { useTranslation } from '@/i18n'
import { storedBreakdown, type AssessmentResult } from '@lapis/rules'
import type { ReactNode } from 'react'

/** A stored result of a Review or of the final, as its Result showed it. */
export function LastResult({ result }: { result: AssessmentResult }): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <AppText heavy>{t('map.lastScore', { done: result.score, total: result.total })}</AppText>
      <Breakdown {...storedBreakdown(result, TOPICS)} withGrades={result.kind === 'final'} />
    </>
  )
}
