import { announce } from '@/services/accessibility'
import { borders, colors, radii, sizes, spacing } from '@lapis/theme'
import { useEffect, type ReactNode } from 'react'
import { TextInput, type TextInputProps } from 'react-native'
import { useAppearance } from './appearance'
import { AppText, typeStyle } from './AppText'
import { Icon } from './Icon'
import { View } from './primitives'

export function Problem({ children, testID }: { children: string; testID?: string }): ReactNode {
  useEffect(() => announce(children), [children])
  return (
    <View role="alert" testID={testID} className="flex-row items-center gap-2 rounded-md bg-amber-soft p-3">
      <Icon name="notice" color="amber-deep" />
      <AppText>{children}</AppText>
    </View>
  )
}

const BOX = {
  minHeight: sizes.target,
  paddingHorizontal: spacing[3],
  paddingVertical: spacing[2],
  borderWidth: borders.side,
  borderRadius: radii.md,
  borderColor: colors.outline,
  backgroundColor: colors.white,
  color: colors.ink,
}

export function Field({
  label,
  problem,
  ...props
}: TextInputProps & { label: string; problem?: string }): ReactNode {
  const look = useAppearance()
  return (
    <View className="gap-1">
      <AppText heavy>{label}</AppText>
      <TextInput
        aria-label={label}
        allowFontScaling={false}
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="done"
        style={{ ...typeStyle(look, 'answer'), ...BOX }}
        {...props}
      />
      {problem && <Problem>{problem}</Problem>}
    </View>
  )
}
