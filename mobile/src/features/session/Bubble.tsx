import { fontSizeOf, isCramped, lineCount, useAppearance } from '@/components/appearance'
import { AppText } from '@/components/AppText'
import { ItalianText } from '@/components/ItalianText'
import { Unseen } from '@/components/Unseen'
import { Guide } from '@/features/guide/Guide'
import { announce } from '@/services/access'
import { LINE_HEIGHT, sizes, spacing } from '@lapis/theme'
import { useEffect, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { Line, Script } from './script'

interface Props {
  script: Script
  height: number
  onAskHint: () => void
}

export function Bubble({ script, height, onAskHint }: Props): ReactNode {
  const { t } = useTranslation()
  const look = useAppearance()
  const textOf = (line: Line): string => ('key' in line ? t(line.key) : line.italian)
  const lineWidth = look.width - sizes.guide.small * look.zoom - spacing[6]
  const fit = (lines: Line[], size: 'body' | 'label'): boolean => {
    const rows = lines.reduce(
      (sum, line) => sum + (line.unseen ? 0 : lineCount(look, textOf(line), size, !!line.heavy, lineWidth)),
      0,
    )
    return rows * fontSizeOf(look, size) * LINE_HEIGHT <= height - spacing[3]
  }
  const needed = script.lines.filter((line) => !line.optional)
  const lines = fit(script.lines, 'body') ? script.lines : needed
  const size = !isCramped(look) && fit(lines, 'label') ? 'label' : 'body'
  const news = needed.map(textOf).join(' ')
  useEffect(() => announce(news), [news])
  return (
    <Guide
      mood={script.mood}
      tone={script.tone}
      height={height}
      tap={{ label: t('session.askHint'), onPress: onAskHint }}
    >
      {lines.map((line, index) => {
        if (line.unseen) return <Unseen key={index} italian={textOf(line)} />
        const Words = 'key' in line ? AppText : ItalianText
        return (
          <Words
            key={index}
            testID={line.testID}
            size={size}
            heavy={line.heavy}
            color={line.optional ? 'muted' : 'ink'}
          >
            {textOf(line)}
          </Words>
        )
      })}
    </Guide>
  )
}
