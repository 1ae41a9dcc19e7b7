import { inLanguage } from '@/services/accessibility'
import { fontFamily } from '@/services/fonts'
import { colors, fonts, type ColorName, type TextSize } from '@lapis/theme'
import { memo, type ReactNode } from 'react'
import { fontSizeOf, lineHeightOf, useAppearance, type Appearance } from './appearance'
import type { TextProps, TextStyle } from './primitiveProps'
import { keepAffixesWhole, Text } from './primitives'

export interface AppTextProps extends Omit<TextProps, 'style'> {
  size?: TextSize
  heavy?: boolean
  color?: ColorName
  centered?: boolean
  /** The text's language, where it is not the interface's. */
  language?: string
}

export function typeStyle(look: Appearance, size: TextSize, heavy = false): TextStyle {
  return {
    fontFamily: fontFamily(fonts[look.font][heavy ? 'heavy' : 'regular']),
    fontSize: fontSizeOf(look, size),
    lineHeight: lineHeightOf(look, size),
  }
}

/** Keeps quoted Italian such as «l'» or «-are» left to right inside a right-to-left sentence. */
function isolateQuotes(text: string): string {
  return text.replace(/«[^«»\u0600-\u06ff]*»/g, '\u2066$&\u2069')
}

/** The one place where the font and the text size are applied. */
export const AppText = memo(function AppText({
  size = 'body',
  heavy,
  color = 'ink',
  centered,
  language,
  children,
  ...props
}: AppTextProps): ReactNode {
  const look = useAppearance()
  const direction = language ? 'ltr' : look.direction
  return (
    <Text
      {...inLanguage(language ?? look.language, direction)}
      {...props}
      style={{
        ...typeStyle(look, size, heavy),
        color: colors[color],
        flexShrink: 1,
        maxWidth: '100%',
        writingDirection: direction,
        textAlign: centered ? 'center' : undefined,
      }}
    >
      {typeof children === 'string'
        ? keepAffixesWhole(direction === 'rtl' ? isolateQuotes(children) : children)
        : children}
    </Text>
  )
})

export function Heading({ children, ...props }: AppTextProps): ReactNode {
  return (
    <AppText role="heading" aria-level={2} size="answer" heavy {...props}>
      {children}
    </AppText>
  )
}
