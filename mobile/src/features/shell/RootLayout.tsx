import { Message } from '@/features/guide/Message'
import { keepOffline } from '@/services/offline'
import { hideSplash, holdSplash } from '@/services/splash'
import { useSettings } from '@/stores/settings'
import { colors } from '@lapis/theme'
import { Stack } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { t } from 'i18next'
import { useEffect, type ReactNode } from 'react'
import '../../../global.css'
import { ScreenGuard } from './ScreenGuard'
import { Themed } from './Themed'
import { useStartUp } from './useStartUp'

holdSplash()

function Screens(): ReactNode {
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
      screenLayout={(screen) =>
        screen.route.name === '(tabs)' ? screen.children : <ScreenGuard {...screen} />
      }
    />
  )
}

export function RootLayout(): ReactNode {
  const stage = useStartUp()
  useEffect(() => {
    if (stage !== 'starting') hideSplash()
    if (stage === 'ready') keepOffline()
  }, [stage])
  if (stage === 'starting') return null
  return (
    <Themed>
      <StatusBar style="dark" />
      {stage === 'ready' ? (
        <Screens />
      ) : (
        <Message testID="open-elsewhere" mood="resting" text={t('app.elsewhere')} />
      )}
    </Themed>
  )
}
