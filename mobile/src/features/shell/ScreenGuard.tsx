import { useProfileId } from '@/stores/saved'
import { hush } from '@/stores/voice'
import { useIsFocused } from 'expo-router'
import { useLayoutEffect, type ReactNode } from 'react'
import { View } from 'react-native'
import { CrashBoundary } from './CrashBoundary'
import { GoHome } from './GoHome'

const OPEN_WITHOUT_PROFILE = ['index', 'settings']

/**
 * Wraps every screen. Only the one in front is mounted, so a screen that was left can't
 * speak, slow a tap down or keep the gate open.
 */
export function ScreenGuard({
  route,
  children,
}: {
  route: { name: string }
  children: ReactNode
}): ReactNode {
  const focused = useIsFocused()
  const allowed = useProfileId() !== undefined || OPEN_WITHOUT_PROFILE.includes(route.name)
  useLayoutEffect(() => {
    if (focused) hush()
  }, [focused])
  if (!focused) return null
  return (
    <View role="main" className="flex-1 bg-ground">
      <CrashBoundary>{allowed ? children : <GoHome />}</CrashBoundary>
    </View>
  )
}
