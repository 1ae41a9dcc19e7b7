import { useTranslation } from '@/i18n'
import { GRADES, type Grade } from '@lapis/curriculum'
import type { ReactNode } from 'react'
import { Choices } from './Choices'

interface Props {
  /** Each chip's test ID is this and its grade. */
  idPrefix: string
  value: Grade
  onChoose: (grade: Grade) => void
}

export function GradeChoices({ idPrefix, ...props }: Props): ReactNode {
  const { t } = useTranslation()
  const choices = GRADES.map((grade) => ({
    value: grade,
    text: String(grade),
    label: t('common.grade', { grade }),
    testID: `${idPrefix}-${grade}`,
  }))
  return <Choices label={t('profile.grade')} choices={choices} {...props} />
}
