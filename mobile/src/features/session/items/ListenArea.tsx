import { Control } from '@/components/Control'
import { View } from '@/components/primitives'
import { useTranslation } from '@/i18n'
import { inLanguage } from '@/services/accessibility'
import { say } from '@/stores/voice'
import { GAP, type MarkedText } from '@lapis/curriculum'
import { useId, type ReactNode } from 'react'

interface Props {
  /** The Italian that a screen reader is told, in one piece. */
  label: string
  /** Its marked words are named too. */
  marked?: MarkedText
  speech: string
}

/** Lies under a picture and its words, and says them when they are tapped. */
export function ListenArea({ label, marked, speech }: Props): ReactNode {
  const { t } = useTranslation()
  const descriptionId = useId()
  const words = marked?.marks.map(
    ({ start, end, sign }) => marked.text.slice(start, end) + (sign ? ` (${sign})` : ''),
  )
  const spoken = (text: string): string => text.replaceAll(GAP, ` (${t('session.gap')}) `)
  const description = words?.length
    ? spoken(t('session.marked', { words: words.join(', ') }))
    : t('voice.listen')
  return (
    <Control
      testID="prompt"
      label={spoken(label)}
      accessibilityHint={description}
      aria-describedby={descriptionId}
      className="absolute inset-0 rounded-md"
      onPress={() => void say([speech])}
      {...inLanguage('it', 'ltr')}
    >
      <View id={descriptionId} aria-label={description} aria-hidden className="hidden" />
    </Control>
  )
}
