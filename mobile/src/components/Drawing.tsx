import { memo, type ReactNode } from 'react'
import { SvgXml } from 'react-native-svg'

export interface DrawingProps {
  /** A bundled, square SVG. Never anything that a user typed. */
  svg: string
  size: number
}

export const Drawing = memo(function Drawing({ svg, size }: DrawingProps): ReactNode {
  return <SvgXml xml={svg} width={size} height={size} aria-hidden pointerEvents="none" />
})
