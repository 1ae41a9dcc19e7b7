import { inLanguage } from '@/services/access'
import { fontFamily } from '@/services/fonts'
import { colors, fonts, LINE_HEIGHT, textSizes, type ColorName, type TextSize } from '@lapis/theme'
import type { ReactNode } from 'react'
import { Text, type TextProps, type TextStyle } from 'react-native'
import { useAppearance, type Appearance } from './appearance'

export interface AppTextProps extends Omit<TextProps, 'style'> {
  size?: TextSize
  heavy?: boolean
  color?: ColorName
  centered?: boolean
  /** The text's language, where it is not the interface's. */
  language?: string
}

export function typeStyle({ font, textScale }: Appearance, size: TextSize, heavy = false): TextStyle {
  const fontSize = textSizes[size] * textScale
  return {
    fontFamily: fontFamily(fonts[font][heavy ? 'heavy' : 'regular']),
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT,
  }
}

/** The one place where the font and the text size are applied. */
export function AppText({
  size = 'body',
  heavy,
  color = 'ink',
  centered,
  language,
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
    />
  )
}

export function Heading({ children, ...props }: AppTextProps): ReactNode {
  return (
    <AppText role="heading" aria-level={2} size="answer" heavy {...props}>
      {children}
    </AppText>
  )
}
