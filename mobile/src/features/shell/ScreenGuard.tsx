import { View } from '@/components/primitives'
import { useProfileId } from '@/stores/saved'
import { stopVoice } from '@/stores/voice'
import { useIsFocused } from 'expo-router'
import { useNavigationState } from 'expo-router/react-navigation'
import { useEffect, useLayoutEffect, type ReactNode } from 'react'
import { CrashBoundary } from './CrashBoundary'

const OPEN_WITHOUT_PROFILE = ['index', 'settings']
/** This tab is silent, and stays under a preview so that Back finds its list where it was. */
const KEPT_WHILE_COVERED = ['worksheets']

interface Props {
  route: { name: string }
  /** The way Home, which differs between the stack and the tabs. */
  goHome: () => void
  children: ReactNode
}

function FrontScreen({ route, goHome, children }: Props): ReactNode {
  const allowed = useProfileId() !== undefined || OPEN_WITHOUT_PROFILE.includes(route.name)
  useLayoutEffect(stopVoice, [])
  useEffect(() => {
    if (!allowed) goHome()
  }, [allowed, goHome])
  return (
    <View role="main" className="flex-1 bg-ground">
      <CrashBoundary goHome={goHome}>{allowed && children}</CrashBoundary>
    </View>
  )
}

/** Wraps every screen. One that is not in front is unmounted, so it can't speak, play or keep the gate open. */
export function ScreenGuard(props: Props): ReactNode {
  const inFront = useIsFocused()
  const covered =
    useNavigationState(({ routes, index }) => routes[index]?.name === props.route.name) && !inFront
  return (inFront || (covered && KEPT_WHILE_COVERED.includes(props.route.name))) && <FrontScreen {...props} />
}
