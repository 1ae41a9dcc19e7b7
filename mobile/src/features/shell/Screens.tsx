import { goHome } from '@/components/GoHome'
import { useSettings } from '@/stores/settings'
import { colors } from '@lapis/theme'
import { Stack } from 'expo-router'
import type { ReactNode } from 'react'
import { ScreenGuard } from './ScreenGuard'
import { stackLayout } from './stackLayout'

export function Screens(): ReactNode {
  const animations = useSettings((settings) => settings.animations)
  return (
    <Stack
      layout={stackLayout}
      screenOptions={{
        headerShown: false,
        // On iOS a swipe anywhere would go back, and a dragged card is such a swipe.
        gestureEnabled: false,
        animation: animations ? 'fade' : 'none',
        contentStyle: { backgroundColor: colors.ground },
      }}
      // The tabs guard their own screens, and stay mounted to remember which one was open.
      screenLayout={({ route, children }) =>
        route.name === '(tabs)' ? (
          children
        ) : (
          <ScreenGuard route={route} goHome={goHome}>
            {children}
          </ScreenGuard>
        )
      }
    />
  )
}
