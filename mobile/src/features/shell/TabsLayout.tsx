import { useAppearance, textWidth } from '@/components/appearance'
import { AppText } from '@/components/AppText'
import { Icon } from '@/components/Icon'
import { Pressable, View } from '@/components/primitives'
import { Column } from '@/components/Scroll'
import { chosenState } from '@/services/access'
import { useProfileId } from '@/stores/saved'
import { sizes, spacing } from '@lapis/theme'
import { Navigator, router, TabRouter } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FrontScreen } from './ScreenGuard'

const TABS = [
  { name: 'index', href: '/', label: 'tabs.learn', icon: 'learn' },
  { name: 'games', href: '/games', label: 'tabs.games', icon: 'games' },
  { name: 'rewards', href: '/rewards', label: 'tabs.rewards', icon: 'trophy' },
  { name: 'worksheets', href: '/worksheets', label: 'tabs.worksheets', icon: 'worksheet' },
] as const

function TabBar(): ReactNode {
  const { t } = useTranslation()
  const look = useAppearance()
  const { state } = Navigator.useContext()
  const current = state.routes[state.index]?.name
  const hasProfile = useProfileId() !== undefined
  if (!hasProfile) return null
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
        {TABS.map(({ name, href, label, icon }) => {
          const active = name === current
          const color = active ? 'green-deep' : 'muted'
          return (
            <Pressable
              key={name}
              testID={`tab-${name}`}
              role="button"
              aria-label={t(label)}
              {...chosenState(active)}
              className="min-h-12 grow items-center justify-center rounded-md active:bg-green-soft"
              onPress={() => router.navigate(href)}
            >
              <View className={`rounded-md px-4 py-2 ${active ? 'bg-green-soft' : ''}`}>
                <Icon name={icon} color={color} />
              </View>
              {named && (
                <AppText size="caption" heavy color={color}>
                  {t(label)}
                </AppText>
              )}
            </Pressable>
          )
        })}
      </Column>
    </View>
  )
}

/** Going back to a tab from another tab is a jump to it. */
const tabRouter: typeof TabRouter = (options) => {
  const tabs = TabRouter(options)
  return {
    ...tabs,
    getStateForAction: (state, action, config) =>
      tabs.getStateForAction(
        state,
        (action.type as string) === 'POP_TO' ? ({ ...action, type: 'JUMP_TO' } as typeof action) : action,
        config,
      ),
  }
}

export function TabsLayout(): ReactNode {
  return (
    <Navigator router={tabRouter} initialRouteName="index">
      <FrontScreen />
      <TabBar />
    </Navigator>
  )
}
