import { useSettings } from '@/stores/settings'
import { colors } from '@lapis/theme'
import { Stack, useIsFocused } from 'expo-router'
import type { ComponentProps, ReactNode } from 'react'
import { ScreenGuard } from './ScreenGuard'

/** A screen that was left is unmounted, so it can't speak, slow a tap down or keep the gate open. */
function WhileInFront(screen: ComponentProps<typeof ScreenGuard>): ReactNode {
  return useIsFocused() && <ScreenGuard {...screen} />
}

export function Screens(): ReactNode {
  const animations = useSettings((settings) => settings.animations)
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        // On iOS a swipe anywhere would go back, and a dragged card is such a swipe.
        gestureEnabled: false,
        animation: animations ? 'fade' : 'none',
        contentStyle: { backgroundColor: colors.ground },
      }}
      screenLayout={(screen) => <WhileInFront {...screen} />}
    />
  )
}
