import { colors, sizes, type ColorName } from '@lapis/theme'
import { memo, type ReactNode } from 'react'
import { useAppearance } from './appearance'
import { ICONS, type IconName } from './icons'
import { Shape } from './primitives'

interface Props {
  name: IconName
  size?: keyof typeof sizes.icon
  color?: ColorName
}

const MIRRORED: Partial<Record<IconName, IconName>> = { back: 'forward', forward: 'back' }

export const Icon = memo(function Icon({ name, size = 'normal', color = 'ink' }: Props): ReactNode {
  const { direction, zoom } = useAppearance()
  const [width, height, , , path] = ICONS[(direction === 'rtl' && MIRRORED[name]) || name].icon
  const side = sizes.icon[size] * zoom
  return <Shape box={[width, height]} path={String(path)} side={side} color={colors[color]} />
})
