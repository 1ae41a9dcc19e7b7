import { Message } from '@/features/guide/Message'
import { useSettings } from '@/stores/settings'
import { colors } from '@lapis/theme'
import { SplashScreen, Stack } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { t } from 'i18next'
import { useEffect, type ReactNode } from 'react'
import '../../../global.css'
import { ScreenGuard } from './ScreenGuard'
import { Themed } from './Themed'
import { useStartUp } from './useStartUp'

void SplashScreen.preventAutoHideAsync()

function Screens(): ReactNode {
  const animations = useSettings((settings) => settings.animations)
  return (
    <Stack
      screenOptions={{
        headerShown: false,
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
    if (stage !== 'starting') SplashScreen.hide()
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
