import { colors, sizes, type ColorName } from '@lapis/theme'
import { memo, type ReactNode } from 'react'
import { useAppearance } from './appearance'
import { ICONS, type IconName } from './icons'
import { Path, Svg } from './primitives'

interface Props {
  name: IconName
  size?: keyof typeof sizes.icon
  color?: ColorName
}

const FIXED = { flexShrink: 0, pointerEvents: 'none' } as const
const MIRRORED: Partial<Record<IconName, IconName>> = { back: 'forward', forward: 'back' }

export const Icon = memo(function Icon({ name, size = 'normal', color = 'ink' }: Props): ReactNode {
  const { direction, zoom } = useAppearance()
  const [width, height, , , path] = ICONS[(direction === 'rtl' && MIRRORED[name]) || name].icon
  const side = sizes.icon[size] * zoom
  return (
    <Svg aria-hidden viewBox={`0 0 ${width} ${height}`} width={side} height={side} style={FIXED}>
      <Path fill={colors[color]} d={String(path)} />
    </Svg>
  )
})
