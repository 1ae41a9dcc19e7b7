import { AppearanceContext, type Appearance } from '@/components/appearance'
import { guardEveryControl } from '@/components/doubleTapGuard'
import { TouchRoot, View } from '@/components/primitives'
import { useTranslation } from '@/i18n'
import { directionOf } from '@/i18n/languages'
import { inLanguage } from '@/services/accessibility'
import { useSettings } from '@/stores/settings'
import { LARGEST_TEXT_SCALE, sizes, spacing } from '@lapis/theme'
import { useEffect, useMemo, type ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

const TABLET = { width: 700, height: 768, zoom: 1.2 }

/** Keeps the app inside the safe area, and tells every part how large to draw and in which direction. */
export function Themed({ children }: { children: ReactNode }): ReactNode {
  const { language } = useTranslation()
  const font = useSettings((settings) => settings.font)
  const textScale = useSettings((settings) => settings.textScale)
  const screen = useWindowDimensions()
  const { top, bottom, left, right } = useSafeAreaInsets()
  const width = screen.width - left - right
  const height = screen.height - top - bottom
  const look = useMemo((): Appearance => {
    const zoom = width >= TABLET.width && height >= TABLET.height ? TABLET.zoom : 1
    const margin = width < 360 ? spacing[3] : spacing[4]
    return {
      font,
      textScale: Math.min(LARGEST_TEXT_SCALE, textScale * Math.max(1, screen.fontScale)) * zoom,
      zoom,
      language,
      direction: directionOf(language),
      width: Math.min(sizes.column, width - margin * 2),
      screenWidth: width,
      height,
    }
  }, [font, textScale, screen.fontScale, language, width, height])
  // A new font, size or language moves every control, also the one under a tapping finger.
  useEffect(guardEveryControl, [look])
  return (
    <AppearanceContext value={look}>
      <View
        className="flex-1 bg-white"
        style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
      >
        <View
          className="flex-1 bg-ground"
          style={{ direction: look.direction }}
          {...inLanguage(language, look.direction)}
        >
          <TouchRoot>{children}</TouchRoot>
        </View>
      </View>
    </AppearanceContext>
  )
}
