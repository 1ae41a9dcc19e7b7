import { ignoringState } from '@/services/accessibility'
import { createContext, useContext, useId, type ReactNode } from 'react'
import { useDoubleTapGuard } from './doubleTapGuard'
import type { PressableProps } from './primitiveProps'
import { Pressable } from './primitives'

export interface ControlProps extends PressableProps {
  /** What a screen reader calls it. */
  label: string
}

/** Lets a gesture around a control share its double-tap guard. */
export const ControlIdContext = createContext<string | null>(null)

/** Anything that can be pressed, with no look of its own. It takes a repeated tap as one. */
export function Control({ label, onPress, ...props }: ControlProps): ReactNode {
  const ownId = useId()
  const [ignoring, tap] = useDoubleTapGuard(useContext(ControlIdContext) ?? ownId)
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...(ignoring && ignoringState)}
      {...props}
      onPress={() => tap(onPress)}
    />
  )
}
