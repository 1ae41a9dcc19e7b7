import { colors, sizes, type ColorName } from '@lapis/theme'
import { memo, type ReactNode } from 'react'
import { useAppearance } from './appearance'
import { Drawing } from './Drawing'
import { ICONS, type IconName } from './icons'

interface Props {
  name: IconName
  size?: keyof typeof sizes.icon
  color?: ColorName
}

const MIRRORED: Partial<Record<IconName, IconName>> = { back: 'forward', forward: 'back' }

export const Icon = memo(function Icon({ name, size = 'normal', color = 'ink' }: Props): ReactNode {
  const { direction, zoom } = useAppearance()
  const [width, height, , , path] = ICONS[(direction === 'rtl' && MIRRORED[name]) || name].icon
  const svg = `<svg viewBox="0 0 ${width} ${height}"><path fill="${colors[color]}" d="${path}"/></svg>`
  return <Drawing svg={svg} size={sizes.icon[size] * zoom} />
})
