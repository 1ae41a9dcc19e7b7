import { ItalianText } from '@/components/ItalianText'
import type { Topic } from '@lapis/curriculum'
import type { ReactNode } from 'react'

export function RuleText({ topic: { explanationIt } }: { topic: Topic }): ReactNode {
  return (
    <ItalianText testID="rule" size="body" spoken={explanationIt}>
      {explanationIt}
    </ItalianText>
  )
}
