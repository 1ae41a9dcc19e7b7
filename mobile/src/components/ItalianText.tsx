import { hyphenateSync } from 'hyphen/it'
import { memo, type ReactNode } from 'react'
import { textWidth, useAppearance } from './appearance'
import { AppText, type AppTextProps } from './AppText'

/** The borders and padding of the tile or bubble around the text. */
const SURROUND = 40

/** Italian content: marked as Italian, left to right, and with a word too wide for the screen broken at its syllables. */
export const ItalianText = memo(function ItalianText({
  children,
  size = 'answer',
  ...props
}: AppTextProps & { children: string }): ReactNode {
  const look = useAppearance()
  const text = children.replace(/\p{L}{7,}/gu, (word) =>
    textWidth(look, word, size, props.heavy) > look.width - SURROUND ? hyphenateSync(word) : word,
  )
  return (
    <AppText
      language="it"
      size={size}
      android_hyphenationFrequency={text === children ? 'none' : 'normal'}
      {...props}
    >
      {text}
    </AppText>
  )
})
