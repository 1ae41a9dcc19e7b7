import { inLanguage } from '@/services/accessibility'
import type { ReactNode } from 'react'
import { View } from './primitives'

/** Italian for a screen reader alone. It lies over its parent and takes no room. */
export function ScreenReaderText({ italian }: { italian: string }): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={italian}
      pointerEvents="none"
      className="absolute inset-0"
      {...inLanguage('it', 'ltr')}
    />
  )
}
