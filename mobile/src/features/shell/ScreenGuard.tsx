import { View } from '@/components/primitives'
import { useProfileId } from '@/stores/saved'
import { hush } from '@/stores/voice'
import { Navigator } from 'expo-router'
import { useLayoutEffect, type ReactNode } from 'react'
import { CrashBoundary } from './CrashBoundary'
import { GoHome } from './GoHome'

const OPEN_WITHOUT_PROFILE = ['index', 'settings']

interface Props {
  route: { name: string }
  children: ReactNode
}

function Guarded({ route, children }: Props): ReactNode {
  const allowed = useProfileId() !== undefined || OPEN_WITHOUT_PROFILE.includes(route.name)
  useLayoutEffect(hush, [])
  return (
    <View role="main" className="flex-1 bg-ground">
      <CrashBoundary>{allowed ? children : <GoHome />}</CrashBoundary>
    </View>
  )
}

/** Wraps every screen. The tabs wrap their own. */
export function ScreenGuard(props: Props): ReactNode {
  return props.route.name === '(tabs)' ? props.children : <Guarded {...props} />
}

/** The current screen of a navigator that has no views of its own. */
export function FrontScreen(): ReactNode {
  const { state, NavigationContent } = Navigator.useContext()
  const route = state.routes[state.index]!
  return (
    <NavigationContent>
      <ScreenGuard key={route.key} route={route}>
        <Navigator.Slot />
      </ScreenGuard>
    </NavigationContent>
  )
}
