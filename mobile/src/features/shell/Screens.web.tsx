import { Navigator } from 'expo-router'
import type { ReactNode } from 'react'
import { FrontScreen } from './ScreenGuard'

/** A browser has no native stack to draw, so it keeps the stack's routing and skips its views. */
export function Screens(): ReactNode {
  return (
    <Navigator>
      <FrontScreen />
    </Navigator>
  )
}
