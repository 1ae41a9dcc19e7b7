import { lineHeightOf, useAppearance } from '@/components/appearance'
import { ItalianText } from '@/components/ItalianText'
import { View } from '@/components/primitives'
import type { Mark } from '@lapis/curriculum'
import { colors, signs, type TextSize } from '@lapis/theme'
import type { ReactNode } from 'react'

interface Props {
  size: TextSize
  width: number
  mark?: Mark
  /** What fills it, once the item is over. */
  text?: string
}

/** A gap that takes no tile: a line to write on, which keeps its size when it is filled. */
export function Blank({ size, width, mark, text }: Props): ReactNode {
  const look = useAppearance()
  const tint = mark && (mark.sign ? signs[mark.sign].tint : colors.marker)
  return (
    <View
      testID="blank"
      pointerEvents="none"
      className="own-colors max-w-full justify-center rounded-sm"
      style={{
        minWidth: width,
        minHeight: lineHeightOf(look, size),
        // An elided word stays close to the one that it leans on.
        alignItems: text?.endsWith("'") ? 'flex-end' : 'center',
        backgroundColor: tint ?? (text ? colors['green-soft'] : undefined),
      }}
    >
      <View className="absolute inset-x-0.5 bottom-1 h-0.5 rounded-pill bg-sky-deep" />
      {text && (
        <ItalianText aria-hidden size={size}>
          {text}
        </ItalianText>
      )}
    </View>
  )
}
