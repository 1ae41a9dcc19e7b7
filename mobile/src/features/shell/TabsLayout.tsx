import { useAppearance, textWidth } from '@/components/appearance'
import { AppText } from '@/components/AppText'
import { Control } from '@/components/Control'
import { Icon } from '@/components/Icon'
import { View } from '@/components/primitives'
import { Column } from '@/components/Scroll'
import { useTranslation } from '@/i18n'
import { chosenState } from '@/services/accessibility'
import { useProfileId } from '@/stores/saved'
import { sizes, spacing } from '@lapis/theme'
import { router, useIsFocused } from 'expo-router'
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs'
import type { ReactNode } from 'react'
import { ScreenGuard } from './ScreenGuard'

const TABS = [
  { name: 'index', label: 'tabs.learn', icon: 'learn' },
  { name: 'games', label: 'tabs.games', icon: 'games' },
  { name: 'rewards', label: 'tabs.rewards', icon: 'trophy' },
  { name: 'worksheets', label: 'tabs.worksheets', icon: 'worksheet' },
] as const

function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation()
  const look = useAppearance()
  const current = state.routes[state.index]?.name
  const hasProfile = useProfileId() !== undefined
  const inFront = useIsFocused()
  if (!hasProfile || !inFront) return null
  // Names too wide for the bar are left to the icons and to each screen's own title.
  const named =
    TABS.reduce(
      (sum, { label }) =>
        sum + Math.max(sizes.button, textWidth(look, t(label), 'caption', true) + spacing[2]),
      0,
    ) <= look.width
  return (
    <View role="navigation" className="border-t-2 border-line bg-white py-1">
      <Column className="flex-row">
        {TABS.map(({ name, label, icon }) => {
          const active = name === current
          const color = active ? 'green-deep' : 'muted'
          return (
            <Control
              key={name}
              testID={`tab-${name}`}
              label={t(label)}
              {...chosenState(active)}
              className="min-h-12 grow items-center justify-center rounded-md active:bg-green-soft"
              onPress={() => navigation.navigate(name)}
            >
              <View className={`rounded-md px-4 py-2 ${active ? 'bg-green-soft' : ''}`}>
                <Icon name={icon} color={color} />
              </View>
              {named && (
                <AppText size="caption" heavy color={color}>
                  {t(label)}
                </AppText>
              )}
            </Control>
          )
        })}
      </Column>
    </View>
  )
}

const openHomeTab = (): void => router.navigate('/')

export function TabsLayout(): ReactNode {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <ScreenGuard route={route} goHome={openHomeTab}>
          {children}
        </ScreenGuard>
      )}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  )
}
