import { fontSizeOf, isCramped, lineCount, useAppearance } from '@/components/appearance'
import { AppText } from '@/components/AppText'
import { ItalianText } from '@/components/ItalianText'
import { Unseen } from '@/components/Unseen'
import { Guide } from '@/features/guide/Guide'
import { plainText } from '@/i18n'
import { announce } from '@/services/access'
import { LINE_HEIGHT, sizes, spacing } from '@lapis/theme'
import { useEffect, type ReactNode } from 'react'
import type { Script } from './script'

interface Props {
  script: Script
  height: number
  onAskHint: () => void
}

export function Bubble({ script, height, onAskHint }: Props): ReactNode {
  const look = useAppearance()
  const all = script.lines.map((line) => ({
    ...line,
    text: 'key' in line ? plainText(line.key) : line.italian,
  }))
  const lineWidth = look.width - sizes.guide.small * look.zoom - spacing[6]
  const fit = (lines: typeof all, size: 'body' | 'label'): boolean => {
    const rows = lines
      .filter((line) => !line.unseen)
      .reduce((sum, line) => sum + lineCount(look, line.text, size, !!line.heavy, lineWidth), 0)
    return rows * fontSizeOf(look, size) * LINE_HEIGHT <= height - spacing[3]
  }
  const needed = all.filter((line) => !line.optional)
  const lines = needed.length < all.length && fit(all, 'body') ? all : needed
  const size = !isCramped(look) && fit(lines, 'label') ? 'label' : 'body'
  const news = needed.map(({ text }) => text).join(' ')
  useEffect(() => announce(news), [news])
  return (
    <Guide
      mood={script.mood}
      tone={script.tone}
      height={height}
      tap={{ label: plainText('session.askHint'), onPress: onAskHint }}
    >
      {lines.map((line, index) => {
        if (line.unseen) return <Unseen key={index} italian={line.text} />
        const Words = 'key' in line ? AppText : ItalianText
        return (
          <Words
            key={index}
            testID={line.testID}
            size={size}
            heavy={line.heavy}
            color={line.optional ? 'muted' : 'ink'}
          >
            {line.text}
          </Words>
        )
      })}
    </Guide>
  )
}
